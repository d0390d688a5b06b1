import { seatsIn } from '@solferd/rules/cabin.js';
import { addDays, HOUR, MINUTE, msOf } from '@solferd/rules/dates.js';
import { importRows } from '@solferd/server/imports/importRows.js';
import { chunk, keyBy, pick } from 'es-toolkit';
import moment from 'moment-timezone';

import { SEAT_LAYOUTS } from './basics.js';
import { START_TIMES } from './catalogue/departures.js';
import { createDice } from './catalogue/dice.js';
import { loadPlaces } from './catalogue/places.js';
import { flightRow, takeOff } from './catalogue/timetable.js';
import { flightStatusRow } from './flightStatus.js';
import { DEMO_BOOKINGS, DEMO_GUIDES } from './logins.js';
import { importBooking } from './makeBooking.js';

const USUAL_ROOM = ['Dobbeltrom', 'Double room'];

const onClocksOf = (place, instant) => moment.tz(instant, place.time_zone);
const dayAt = (place, instant) => onClocksOf(place, instant).format('YYYY-MM-DD');

// The refs stay the same when the dates move, so seats and orders follow their flights.
function flightsFor(demo, place, startDate, now) {
  const route = { place, home: place.homes[0] };
  const departs = {
    out: demo.inMinutes
      ? moment(now).startOf('minute').valueOf() + demo.inMinutes * MINUTE
      : takeOff(route, 'out', startDate),
    home: takeOff(route, 'home', addDays(startDate, demo.nights)),
  };
  return ['out', 'home'].map((direction) => ({
    ref: `demo-${demo.flightsOf ?? demo.booking_number}-${direction}`,
    ...flightRow(route, direction, departs[direction]),
    updated_at: now.toISOString(),
  }));
}

/** Couples in about a third of the cabin, in the same seats at every start. */
function soldSeatsOn(flight) {
  const dice = createDice(1);
  const seats = seatsIn(SEAT_LAYOUTS.find(({ ref }) => ref === flight.seat_layout));
  return chunk(seats, 2)
    .filter(() => dice.between(1, 3) === 1)
    .flat()
    .map(({ code }) => ({ flight: flight.ref, code }));
}

function transfersFor({ booking_number }, place, [out, home]) {
  const pickUp = (direction, instant, place_nb, place_en) => ({
    booking_number,
    direction,
    date: dayAt(place, instant),
    time: onClocksOf(place, instant).format('HH:mm'),
    place_nb,
    place_en,
  });
  const luggageInHand =
    Math.ceil(msOf(out.scheduled_arr) / (5 * MINUTE)) * 5 * MINUTE + 45 * MINUTE;
  return [
    pickUp('out', luggageInHand, 'Buss 4 utenfor ankomsthallen', 'Coach 4 outside arrivals'),
    pickUp('home', msOf(home.scheduled_dep) - 3 * HOUR, 'Hotellets resepsjon', 'Hotel reception'),
  ];
}

async function seedBooking(context, demo, place) {
  const { type = 'package', inDays = 0, inMinutes = 0, room = USUAL_ROOM, title = [] } = demo;
  const now = context.clock.now();
  const start_date = addDays(dayAt(place, msOf(now) + inMinutes * MINUTE), inDays);
  const flights = type in START_TIMES ? [] : flightsFor(demo, place, start_date, now);
  const [out, home] = flights;
  if (out) {
    await importRows(context, 'flights', flights);
    await importRows(context, 'sold-seats', flights.flatMap(soldSeatsOn));
    await importRows(context, 'flight-status', [
      flightStatusRow(out, now, demo.out),
      flightStatusRow(home, now, demo.home),
    ]);
  }

  await importBooking(context, {
    ...pick(demo, ['booking_number', 'contact_email', 'destination']),
    ...pick(demo, ['cancelled', 'is_group', 'is_special']),
    type,
    hotel: ['package', 'hotel'].includes(type) ? `${place.ref}-1` : null,
    title_nb: title[0],
    title_en: title[1],
    room_type_nb: room[0],
    room_type_en: room[1],
    start_date,
    start_time: START_TIMES[type],
    end_date: home ? dayAt(place.homes[0], home.scheduled_arr) : addDays(start_date, demo.nights),
    out_flight: out?.ref,
    home_flight: home?.ref,
    total_amount: demo.kroner * 100,
    outstanding: (demo.owedKroner ?? 0) * 100,
    travellers: Object.entries(demo.party).map(([name, years]) => ({
      name,
      birth_date: moment(now).subtract({ years, months: 4 }).format('YYYY-MM-12'),
    })),
  });
  if (type === 'package' && !demo.cancelled)
    await importRows(context, 'transfers', transfersFor(demo, place, flights));
}

/** The guides, and every demo booking dated from now. What else is stored for them stays. */
export async function seedLogins(context) {
  await importRows(context, 'guides', DEMO_GUIDES);
  const places = keyBy(await loadPlaces({ mainOnly: true }), ({ ref }) => ref);
  for (const demo of DEMO_BOOKINGS) await seedBooking(context, demo, places[demo.destination]);
}
