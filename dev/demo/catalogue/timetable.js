import { MINUTE } from '@solferd/rules/dates.js';
import moment from 'moment-timezone';

import { inTurn } from './dice.js';
import { HOME_CITIES } from './places.js';

const LONG_HAUL_KM = 5000;
const TAKE_OFF_TIMES = ['07:00', '15:40', '06:25', '14:15', '09:10', '08:05', '11:30'];
const LONG_HAUL_TAKE_OFF = { east: '17:45', west: '10:20' };
const AIRCRAFT = {
  narrow: { kmPerMinute: 13.2, turnaroundMinutes: 60 },
  wide: { kmPerMinute: 14, turnaroundMinutes: 120 },
};
const MINUTES_TO_CLIMB_AND_LAND = 35;

const layoutFor = (km) => (km > LONG_HAUL_KM ? 'wide' : 'narrow');

export const isLongHaul = (place) => place.homes[0].km > LONG_HAUL_KM;

export const flightMinutes = (km) =>
  MINUTES_TO_CLIMB_AND_LAND + Math.round(km / AIRCRAFT[layoutFor(km)].kmPerMinute / 5) * 5;

/** A row of `flights`, less its ref and stamp, that takes off at `departs` (in milliseconds). */
export function flightRow({ place, home }, direction, departs) {
  const ends = [home.iata, place.airport.iata];
  const [from_iata, to_iata] = direction === 'out' ? ends : ends.reverse();
  const series = Object.keys(HOME_CITIES).indexOf(home.iata) * 1000 + 200;
  return {
    flight_no: `SF ${series + place.index * 2 + (direction === 'out' ? 0 : 1)}`,
    from_iata,
    to_iata,
    scheduled_dep: new Date(departs).toISOString(),
    scheduled_arr: new Date(departs + flightMinutes(home.km) * MINUTE).toISOString(),
    seat_layout: layoutFor(home.km),
  };
}

/** The aircraft leaves Norway on `date`, and flies home as soon as it has been turned around. */
export function takeOff({ place, home }, direction, date) {
  const time = isLongHaul(place)
    ? LONG_HAUL_TAKE_OFF[place.lng > 0 ? 'east' : 'west']
    : inTurn(TAKE_OFF_TIMES, place.index);
  const leavesNorway = moment.tz(`${date}T${time}`, home.time_zone).valueOf();
  const minutesAway = flightMinutes(home.km) + AIRCRAFT[layoutFor(home.km)].turnaroundMinutes;
  return direction === 'out' ? leavesNorway : leavesNorway + minutesAway * MINUTE;
}

/** Collects the flights that departures ask for. Places with the same airport share them. */
export function createTimetable(places, now) {
  const flights = new Map();
  const updated_at = now.toISOString();
  return {
    rows: () => [...flights.values()],

    flightOn(date, home, { iata }, direction) {
      const ref = `${home.iata}-${iata}-${date}-${direction}`;
      if (!flights.has(ref)) {
        const route = { home, place: places.find(({ airport }) => airport.iata === iata) };
        const departs = takeOff(route, direction, date);
        flights.set(ref, { ref, ...flightRow(route, direction, departs), updated_at });
      }
      return ref;
    },
  };
}
