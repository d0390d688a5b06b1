import { randomInt } from 'node:crypto';

import { importRows } from '@solferd/server/imports/importRows.js';
import { idFor } from '@solferd/server/models/ids.js';
import { notFound } from '@solferd/server/refusal.js';
import moment from 'moment-timezone';
import sql from 'sql-template-tag';

const FLIGHT_MINUTES = 345;
const TWO_ADULTS = [
  { name: 'Ingrid Solheim', birth_date: '1986-04-12' },
  { name: 'Jonas Solheim', birth_date: '1984-09-30' },
];

async function makeFlights(context, number, { departs_in_min, nights, seat_layout, airport }) {
  const now = context.clock.now();
  const flight = (direction, flight_no, [from_iata, to_iata], minutes) => ({
    ref: `${number}-${direction}`,
    flight_no,
    from_iata,
    to_iata,
    scheduled_dep: moment(now).add(minutes, 'minutes').toISOString(),
    scheduled_arr: moment(now)
      .add(minutes + FLIGHT_MINUTES, 'minutes')
      .toISOString(),
    seat_layout,
    updated_at: now.toISOString(),
  });
  await importRows(context, 'flights', [
    flight('out', 'SF 612', ['OSL', airport], departs_in_min),
    flight('home', 'SF 613', [airport, 'OSL'], departs_in_min + nights * 24 * 60),
  ]);
  return [`${number}-out`, `${number}-home`];
}

async function flightsOf({ db }, number) {
  const flights = await db.all(sql`
    select f.ref from bookings b
    join flight_legs l on l.booking_id = b.id join flights f on f.id = l.flight_id
    where b.booking_number = ${number} order by f.scheduled_dep`);
  if (flights.length < 2) throw notFound('A booking with flights by that number was');
  return flights.map(({ ref }) => ref);
}

const datesOf = ({ db }, flights, destination) =>
  db.one(sql`
    select min(f.scheduled_dep at time zone d.time_zone)::date as start_date,
      max(f.scheduled_arr at time zone a.time_zone)::date as end_date
    from flights f join airports a on a.iata = f.to_iata, destinations d
    where f.ref = any(${flights}) and d.ref = ${destination}`);

/** Imports a booking with its travellers, and a payment of all that isn't `outstanding`. */
export async function importBooking(context, { travellers, outstanding, ...columns }) {
  const { booking_number } = columns;
  const booking = {
    contact_email: `traveller.${booking_number}@example.com`,
    contact_phone: `+474${booking_number.slice(1)}`,
    language: 'en',
    ...columns,
  };
  await importRows(context, 'bookings', [booking]);
  await importRows(
    context,
    'travellers',
    travellers.map((traveller, at) => ({ booking_number, position: at + 1, ...traveller })),
  );

  const paid_on = moment(context.clock.now()).subtract(45, 'days').format('YYYY-MM-DD');
  const amount = booking.total_amount - outstanding;
  if (amount > 0)
    await importRows(context, 'payments', [
      { ref: `P${booking_number}`, booking_number, amount, paid_on },
    ]);
  return { ...booking, id: idFor('bookings', booking_number) };
}

/**
 * Imports a package booking, by default a paid week on Gran Canaria for two adults in a month.
 * Options that aren't named here are columns of the `bookings` import.
 */
export async function makeBooking(context, options = {}) {
  const {
    booking_number = String(randomInt(20_000_000, 90_000_000)),
    departs_in_min = 30 * 24 * 60,
    nights = 7,
    airport = 'LPA',
    seat_layout = 'narrow',
    same_flights_as,
    outstanding = 0,
    travellers = TWO_ADULTS,
    destination = 'gran-canaria',
    ...columns
  } = options;

  const flights = same_flights_as
    ? await flightsOf(context, same_flights_as)
    : await makeFlights(context, booking_number, { departs_in_min, nights, seat_layout, airport });
  return importBooking(context, {
    booking_number,
    type: 'package',
    destination,
    hotel: `${destination}-1`,
    room_type_nb: 'Dobbeltrom med havutsikt',
    room_type_en: 'Double room with sea view',
    ...(await datesOf(context, flights, destination)),
    out_flight: flights[0],
    home_flight: flights[1],
    total_amount: Math.max(1_899_000, outstanding),
    outstanding,
    travellers,
    ...columns,
  });
}
