// A moment is `{ id, kind, path, at, date, time }` and the facts of its kind: `at` is an instant
// in ms, `date` and `time` are on the clocks where it happens, and `path` is the screen where one
// acts on it. One that lasts has `until`, and one with no set hour has a null `time`.
import { outstandingAmount } from './booking.js';
import { excursionRefundEndsAt, seatsCloseAt, taxFreeClosesAt } from './cutoffs.js';
import { addDays, datesFrom, HOUR, MINUTE, msOf, weekdayOf } from './dates.js';
import { dayMark, legTimes } from './flights.js';
import { HOME_ZONE, instantAt, localDate, localTime } from './zones.js';

const MILESTONE_DAYS = [100, 30, 7, 1];
const TO_THE_AIRPORT = 3 * HOUR;
const MAX_PICKUP_LEAD_TIME = 24 * HOUR;

const timed = (zone, instant) => ({
  at: msOf(instant),
  date: localDate(zone, instant),
  time: localTime(zone, instant),
});

const untimed = (zone, instant) => ({ ...timed(zone, instant), time: null });

const zoneThere = ({ zones, destination }) => zones[destination.time_zone];

const going = (direction, list) => list.find((item) => item.direction === direction);

function milestones({ booking, legs, zones }) {
  if (going('out', legs)?.status === 'cancelled') return [];
  const home = zones[HOME_ZONE];
  const leaves = localDate(home, booking.departure_at);
  return MILESTONE_DAYS.map((days) => ({
    ...timed(home, instantAt(home, addDays(leaves, -days), '12:00')),
    kind: 'milestone',
    key: days,
    path: '/trip',
    days,
  }));
}

function balance({ booking, zones }) {
  const home = zones[HOME_ZONE];
  const amount = outstandingAmount(booking);
  if (amount === 0) return [];
  const due = untimed(home, instantAt(home, booking.balance_due_date, '23:59'));
  return [{ ...due, kind: 'balance', path: '/payments', amount }];
}

function flight(leg, zones) {
  const moment = (kind, path, instant) => ({
    ...timed(zones[leg.from_zone], instant),
    kind,
    key: leg.direction,
    path,
    leg,
  });
  const { arrives, daysLater } = legTimes(leg, zones);
  const cancelled = leg.status === 'cancelled';
  return [
    !cancelled && moment('taxFree', '/tax-free', taxFreeClosesAt(leg)),
    !cancelled && leg.has_seat_map && moment('seats', '/seats', seatsCloseAt(leg)),
    {
      ...moment('flight', '/flights', leg.latest_dep),
      until: msOf(leg.latest_arr),
      arrives: arrives + dayMark(daysLater),
      cancelled,
    },
  ].filter(Boolean);
}

/** The instant that replaces `pickupAt` when it no longer fits `leg`, and otherwise undefined. */
function estimateMovedPickup(pickupAt, leg) {
  if (leg.direction === 'out') return pickupAt < msOf(leg.latest_arr) ? leg.latest_arr : undefined;
  const fitsFlight =
    pickupAt < msOf(leg.latest_dep) && pickupAt > msOf(leg.scheduled_dep) - MAX_PICKUP_LEAD_TIME;
  return fitsFlight ? undefined : msOf(leg.latest_dep) - TO_THE_AIRPORT;
}

/** A pickup follows a flight that has moved, with no `time`. A cancelled flight has none. */
function createPickup({ direction, date, time, place }, trip) {
  const leg = going(direction, trip.legs);
  if (leg?.status === 'cancelled') return [];
  const zone = zoneThere(trip);
  const pickupAt = instantAt(zone, date, time);
  const estimate = leg && estimateMovedPickup(pickupAt, leg);
  const timing = estimate ? untimed(zone, estimate) : timed(zone, pickupAt);
  return [{ ...timing, kind: 'transfer', key: direction, path: '/plan', direction, place }];
}

function embarkation(trip) {
  const { booking, legs } = trip;
  if (booking.type !== 'cruise' || going('out', legs)) return [];
  const boards = timed(zoneThere(trip), booking.departure_at);
  return [{ ...boards, kind: 'embarkation', path: '/plan', cruise: booking.title }];
}

function excursion(outing, zone) {
  const shared = { key: outing.id, path: '/excursions', outing };
  const until = msOf(outing.starts_at) + outing.duration_min * MINUTE;
  return [
    { ...timed(zone, excursionRefundEndsAt(outing)), ...shared, kind: 'excursionRefund' },
    { ...timed(zone, outing.starts_at), ...shared, kind: 'excursion', until },
  ];
}

/** The hotel's hours hold, unless the party arrives after them or must leave before. */
function checkInAndOut(trip, pickups) {
  const { booking, hotel, legs } = trip;
  const zone = zoneThere(trip);
  const [out, home] = [going('out', legs), going('home', legs)];

  const opens = instantAt(zone, booking.start_date, hotel.check_in);
  const arrives = Math.max(out ? msOf(out.latest_arr) : 0, going('out', pickups)?.at ?? 0);

  const setsOff = (departure) => (home ? msOf(home[departure]) - TO_THE_AIRPORT : Infinity);
  const leaves = going('home', pickups)?.at ?? setsOff('latest_dep');
  // A delay adds no night to the stay.
  const lastDay = localDate(
    zone,
    Math.min(instantAt(zone, booking.planned_end_date, '12:00'), leaves, setsOff('scheduled_dep')),
  );
  const closes = instantAt(zone, lastDay, hotel.check_out);

  return [
    { ...(arrives <= opens ? timed(zone, opens) : untimed(zone, arrives)), kind: 'checkIn' },
    { ...(closes <= leaves ? timed(zone, closes) : untimed(zone, leaves)), kind: 'checkOut' },
  ];
}

function occurrences(activity, zone, [checkIn, checkOut]) {
  const { id, weekday, time, until } = activity;
  return datesFrom(checkIn.date, checkOut.date)
    .filter((date) => !weekday || weekdayOf(date) === weekday)
    .map((date) => ({
      ...timed(zone, instantAt(zone, date, time)),
      kind: 'activity',
      key: `${id}.${date}`,
      until: until ? instantAt(zone, addDays(date, until < time ? 1 : 0), until) : undefined,
      activity,
    }))
    .filter(({ at }) => at >= checkIn.at && at < checkOut.at);
}

function stay(trip, pickups, starredIds) {
  const { hotel } = trip;
  if (!hotel) return [];
  const ends = checkInAndOut(trip, pickups);
  const starred = hotel.activities.filter(({ id }) => starredIds.includes(id));
  return [
    ...ends,
    ...starred.flatMap((activity) => occurrences(activity, zoneThere(trip), ends)),
  ].map((moment) => ({ ...moment, path: '/hotel', hotel }));
}

// Of things at one instant, checking out comes first and checking in last.
const rank = ({ kind }) => ({ checkOut: -1, checkIn: 1 })[kind] ?? 0;

/** All that happens or falls due on a trip, in order. Reminders and the day plan both read it. */
export function tripMoments(trip, starredIds) {
  if (trip.booking.cancelled) return [];
  const zone = zoneThere(trip);
  const pickups = trip.transfers.flatMap((transfer) => createPickup(transfer, trip));
  return [
    ...milestones(trip),
    ...balance(trip),
    ...trip.legs.flatMap((leg) => flight(leg, trip.zones)),
    ...pickups,
    ...embarkation(trip),
    ...stay(trip, pickups, starredIds),
    ...trip.excursion_bookings
      .filter(({ status }) => status === 'confirmed')
      .flatMap((outing) => excursion(outing, zone)),
  ]
    .map(({ key, ...moment }) => ({
      ...moment,
      id: [trip.booking.id, moment.kind, key].filter(Boolean).join('.'),
    }))
    .sort((a, b) => a.at - b.at || rank(a) - rank(b));
}
