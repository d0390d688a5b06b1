import { addDays } from '@solferd/rules/dates.js';
import { idFor } from '@solferd/server/models/ids.js';

const PRICE = 64_900;

/** A booking with its own hotel, both pickups, and a boat trip bought for its fourth day. */
export async function plannedHoliday(server, options) {
  const ref = `plan-${crypto.randomUUID()}`;
  const destination = 'gran-canaria';
  await server.import('hotels', [
    {
      ref,
      destination,
      name: 'Casa Palmera',
      address: 'Calle Mayor 3',
      description_nb: 'Ved stranden.',
      description_en: 'By the beach.',
      lat: 27.76,
      lng: -15.58,
      check_in: '15:00',
      check_out: '11:00',
    },
  ]);
  await server.import('hotel-activities', [
    { ref, hotel: ref, kind: 'activity', title_nb: 'Yoga', time: '08:00', until: '09:00' },
  ]);

  const traveller = await server.traveller({ hotel: ref, ...options });
  const { booking } = traveller;
  const { booking_number, start_date, end_date } = booking;
  await server.import('transfers', [
    {
      booking_number,
      direction: 'out',
      date: start_date,
      time: '12:30',
      place_nb: 'Buss 14, utenfor ankomsthallen',
      place_en: 'Bus 14, outside arrivals',
    },
    {
      booking_number,
      direction: 'home',
      date: end_date,
      time: '04:00',
      place_nb: 'Resepsjonen',
      place_en: 'Reception',
    },
  ]);

  const date = addDays(start_date, 3);
  await server.import('excursions', [
    {
      ref,
      destination,
      name_nb: 'Delfinsafari',
      name_en: 'Dolphin safari',
      description_nb: 'Med katamaran.',
      description_en: 'By catamaran.',
      price: PRICE,
      duration_min: 180,
    },
  ]);
  await server.import('excursion-dates', [
    {
      excursion: ref,
      date,
      time: '10:00',
      meeting_place_nb: 'Havna',
      meeting_place_en: 'The harbour',
      capacity: 1,
    },
  ]);
  await traveller.pay({
    purpose: 'excursion',
    amount: PRICE,
    excursion_id: idFor('excursions', ref),
    date,
    participants: 1,
  });
  return booking;
}

/** Imports a status for a flight, as of now. */
export const reportFlight = (server, flight, columns) =>
  server.import('flight-status', [
    { flight, status: 'scheduled', updated_at: server.clock.now().toISOString(), ...columns },
  ]);
