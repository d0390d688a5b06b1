import { randomUUID } from 'node:crypto';

import { addDays } from '@solferd/rules/dates.js';
import { idFor } from '@solferd/server/models/ids.js';

export const STANDARD_SEAT = 14_900;
export const LEGROOM_SEAT = 39_900;

/** A birth date that makes someone this old, and half a year more, on a trip in the next months. */
const bornYearsAgo = (years) => addDays(new Date(), -Math.round((years + 0.5) * 365.25));

export const FAMILY = [
  { name: 'Ingrid Solheim', birth_date: bornYearsAgo(40) },
  { name: 'Jonas Solheim', birth_date: bornYearsAgo(19) },
  { name: 'Emma Solheim', birth_date: bornYearsAgo(8) },
  { name: 'Oskar Solheim', birth_date: bornYearsAgo(0) },
];

/** The purchase of seats on the flight out. `codes` follow the order of the trip's travellers. */
export const seatPurchase = ({ legs, travellers }, codes, amount = STANDARD_SEAT) => ({
  purpose: 'seat',
  amount,
  leg_id: legs[0].id,
  seats: codes.flatMap((code, at) => (code ? { code, traveller_id: travellers[at].id } : [])),
});

/** Imports an excursion on the given days of the booking's trip, counted from 0. */
export async function makeExcursion(server, booking, { days = [2], capacity = 20, ...more } = {}) {
  const ref = randomUUID();
  const excursion = {
    ref,
    destination: booking.destination,
    name_nb: 'Seiltur i solnedgang',
    name_en: 'Sunset sailing',
    description_nb: 'En rolig tur langs kysten, med badestopp.',
    description_en: 'A calm sail along the coast, with a stop for a swim.',
    price: 59_000,
    duration_min: 210,
    ...more,
  };
  const dates = days.map((day) => ({
    excursion: ref,
    date: addDays(booking.start_date, day),
    time: '17:30',
    meeting_place_nb: 'Brygge 3',
    meeting_place_en: 'Pier 3',
    capacity,
  }));
  await server.import('excursions', [excursion]);
  await server.import('excursion-dates', dates);

  const id = idFor('excursions', ref);
  const purchase = (participants = 1, date = dates[0].date) => ({
    purpose: 'excursion',
    amount: participants * excursion.price,
    excursion_id: id,
    date,
    participants,
  });
  return { id, row: excursion, dates, purchase };
}

const drink = (category, volume_ml, alcohol_percent) => ({ category, volume_ml, alcohol_percent });

export const GOODS = [
  {
    ref: 'test-toffee',
    name_nb: 'Arktisk karamell',
    name_en: 'Arctic toffee',
    category: 'sweets',
    price: 8900,
  },
  {
    ref: 'test-wine',
    name_nb: 'Alto rødvin',
    name_en: 'Alto red',
    price: 25_900,
    ...drink('wine', 3000, 13),
  },
  { ref: 'test-gin', name_nb: 'Alta gin', price: 22_900, ...drink('spirits', 1000, 40) },
];

const goodsId = (ref) => idFor('tax_free_products', ref);

/** The purchase of `{ ref: quantity }` from `GOODS`, for delivery on the leg. */
export function goodsPurchase(leg, quantities, more) {
  const wanted = GOODS.filter(({ ref }) => ref in quantities);
  return {
    purpose: 'taxfree',
    amount: wanted.reduce((total, { ref, price }) => total + price * quantities[ref], 0),
    leg_id: leg.id,
    lines: wanted.map(({ ref }) => ({ product_id: goodsId(ref), qty: quantities[ref] })),
    ...more,
  };
}
