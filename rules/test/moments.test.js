import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { DAY, MINUTE, msOf } from '../dates.js';
import { nextEntry, planDays, planEntries } from '../dayPlan.js';
import { tripReminders } from '../reminders.js';
import { localDate, localTime } from '../zones.js';

const SUMMER = msOf('2027-03-28T01:00Z');
const zone = (offset) => [
  { from: 0, offset },
  { from: SUMMER, offset: offset + 60 },
];
const [OSLO, CANARY] = ['Europe/Oslo', 'Atlantic/Canary'];
const zones = { [OSLO]: zone(60), [CANARY]: zone(0) };

const ACTIVITIES = [
  { id: 'yoga', weekday: null, time: '08:00', until: '09:00' },
  { id: 'disco', weekday: 1, time: '22:00', until: '01:00' },
];

function leg(direction, departs, { delay = 0, ...facts } = {}) {
  const [from_zone, to_zone] = direction === 'out' ? [OSLO, CANARY] : [CANARY, OSLO];
  const latest_dep = msOf(departs) + delay * MINUTE;
  const times = {
    scheduled_dep: departs,
    scheduled_arr: msOf(departs) + 345 * MINUTE,
    latest_dep,
    latest_arr: latest_dep + 345 * MINUTE,
  };
  return { direction, from_zone, to_zone, ...times, has_seat_map: true, seats: [], ...facts };
}

const out = (facts) => leg('out', '2027-03-26T06:00Z', facts);
const home = (facts) => leg('home', '2027-04-02T15:00Z', facts);

const trip = ({ booking, legs = [out(), home()], ...parts } = {}) => ({
  booking: {
    id: 'b',
    type: 'package',
    start_date: '2027-03-26',
    end_date: '2027-04-02',
    planned_end_date: '2027-04-02',
    departure_at: legs[0]?.latest_dep,
    total_amount: 100,
    paid_amount: 40,
    balance_due_date: '2027-02-19',
    ...booking,
  },
  destination: { time_zone: CANARY },
  hotel: { check_in: '15:00', check_out: '11:00', activities: ACTIVITIES },
  transfers: [],
  excursion_bookings: [],
  legs,
  zones,
  ...parts,
});

const lines = (parts, kinds, stars = []) =>
  planEntries(trip(parts), stars)
    .filter(({ kind }) => kinds.test(kind))
    .map(({ date, time, kind }) => `${date.slice(5)} ${time} ${kind}`);

test('the plan lists a package in order, on local clocks', () => {
  const outing = { starts_at: '2027-03-28T09:00Z', duration_min: 60 };
  const excursion_bookings = ['confirmed', 'cancelled'].map((status) => ({
    ...outing,
    id: status,
    status,
  }));
  assert.deepEqual(lines({ excursion_bookings }, /./), [
    '02-19 null balance',
    '03-24 07:00 taxFree',
    '03-25 07:00 seats',
    '03-26 07:00 flight',
    '03-26 15:00 checkIn',
    '03-27 09:00 excursionRefund',
    '03-28 10:00 excursion',
    '03-31 16:00 taxFree',
    '04-01 16:00 seats',
    '04-02 11:00 checkOut',
    '04-02 16:00 flight',
  ]);
});

test('a delay moves the flight and check-in, but neither a deadline nor check-out', () => {
  const legs = [out({ delay: 13 * 60 }), home({ delay: 20 * 60 })];
  assert.deepEqual(lines({ legs }, /flight|check/), [
    '03-26 20:00 flight',
    '03-27 null checkIn',
    '04-02 11:00 checkOut',
    '04-03 12:00 flight',
  ]);
  assert.deepEqual(lines({ legs }, /seats|taxFree/), lines({}, /seats|taxFree/));
});

test('an arrival pickup loses its time and follows a flight that lands after it', () => {
  const transfers = [{ direction: 'out', date: '2027-03-26', time: '12:30' }];
  const legs = [out({ delay: 24 * 60 })];
  assert.deepEqual(lines({ transfers, legs }, /flight|transfer|checkIn/), [
    '03-27 07:00 flight',
    '03-27 null transfer',
    '03-27 null checkIn',
  ]);
});

test('a return pickup loses its time and follows a flight on another day', () => {
  for (const date of ['2027-03-31', '2027-04-03']) {
    const transfers = [{ direction: 'home', date, time: '09:15' }];
    assert.deepEqual(lines({ transfers }, /transfer|checkOut/), [
      '04-02 11:00 checkOut',
      '04-02 null transfer',
    ]);
  }
});

test('a cancelled flight has no pickup', () => {
  const transfers = [{ direction: 'out', date: '2027-03-26', time: '12:30' }];
  assert.deepEqual(lines({ transfers, legs: [out({ status: 'cancelled' })] }, /transfer/), []);
});

test('the plan ends on the day that a night flight home departs', () => {
  const legs = [out(), leg('home', '2027-04-02T21:00Z')];
  const nightTrip = trip({ legs, booking: { end_date: '2027-04-03' } });
  assert.equal(planDays(nightTrip.booking, planEntries(nightTrip, [])).at(-1).date, '2027-04-02');
});

test('an early pickup comes after checking out', () => {
  const transfers = [{ direction: 'home', date: '2027-04-02', time: '09:15' }];
  assert.deepEqual(lines({ transfers }, /transfer|checkOut/), [
    '04-02 null checkOut',
    '04-02 09:15 transfer',
  ]);
});

test('a starred activity recurs within the stay, and may end after midnight', () => {
  const yoga = lines({}, /activity/, ['yoga']);
  assert.deepEqual(
    [yoga.length, yoga[0], yoga.at(-1)],
    [7, '03-27 08:00 activity', '04-02 08:00 activity'],
  );
  const discos = planEntries(trip(), ['disco']).filter(({ kind }) => kind === 'activity');
  assert.deepEqual(
    discos.map(({ until }) => until),
    [msOf('2027-03-30T00:00Z')],
  );
});

test('what is paid or cancelled asks for nothing', () => {
  const grounded = trip({
    booking: { paid_amount: 100 },
    legs: [out({ status: 'cancelled' })],
    hotel: null,
  });
  const entries = planEntries(grounded, []);
  assert.deepEqual(
    entries.map(({ kind }) => kind),
    ['flight'],
  );
  assert.equal(nextEntry(entries, 0), undefined);
  assert.deepEqual(tripReminders(grounded, [], 0), []);
  assert.deepEqual(planEntries(trip({ booking: { cancelled: true } }), []), []);
});

test('a cruise has its embarkation, and every day of it is in the plan', () => {
  const cruise = {
    booking: { type: 'cruise', departure_at: '2027-03-26T16:00Z' },
    legs: [],
    hotel: null,
  };
  assert.deepEqual(lines(cruise, /./), ['02-19 null balance', '03-26 16:00 embarkation']);
  const days = planDays(trip().booking, planEntries(trip(cruise), []));
  assert.deepEqual(
    days.map(({ entries }) => entries.length),
    [1, 1, 0, 0, 0, 0, 0, 0, 0],
  );
});

test('reminders count down, and leave out seats that are already chosen', () => {
  const reminders = tripReminders(
    trip({ legs: [out({ seats: ['12A'] })], hotel: null }),
    [],
    msOf('2027-02-01'),
  );
  assert.deepEqual(
    reminders.map(
      ({ at, moment }) =>
        `${localDate(zones[OSLO], at)} ${localTime(zones[OSLO], at)} ${moment.kind}`,
    ),
    [
      '2027-02-14 10:00 balance',
      '2027-02-19 10:00 balance',
      '2027-02-24 12:00 milestone',
      '2027-03-19 12:00 milestone',
      '2027-03-23 07:00 taxFree',
      '2027-03-25 12:00 milestone',
      '2027-03-25 20:00 flight',
    ],
  );
});

test('whenever the flights go, a reminder comes by day and no later than its moment', () => {
  const minutes = fc.integer({ min: 0, max: (3 * DAY) / MINUTE });
  const property = fc.property(minutes, minutes, minutes, (outAfter, homeAfter, delay) => {
    const legs = [
      leg('out', msOf('2027-03-26') + outAfter * MINUTE, { delay }),
      leg('home', msOf('2027-04-02') + homeAfter * MINUTE),
    ];
    const reminders = tripReminders(trip({ legs }), ['yoga', 'disco'], 0);
    assert.equal(new Set(reminders.map(({ at, moment }) => moment.id + at)).size, reminders.length);
    for (const { at, moment } of reminders) {
      const time = localTime(zones[at < legs[0].latest_dep ? OSLO : CANARY], at);
      assert.ok(time >= '07:00' && time < '22:00' && at <= moment.at, `${moment.id} at ${time}`);
    }
  });
  fc.assert(property, { seed: 2027 });
});
