import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { addDays, HOUR, msOf } from '@solferd/rules/dates.js';
import { CLOSE_CODES, EVENTS } from '@solferd/rules/events.js';
import { MAX_AMOUNT } from '@solferd/rules/limits.js';
import { importProduct } from '@solferd/test/support/catalogue.js';
import { waitUntil } from '@solferd/test/support/waitUntil.js';
import { makeExcursion, seatPurchase, STANDARD_SEAT } from '@solferd/test/support/extras.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { omit, pick, range } from 'es-toolkit';

import { integer } from '../imports/columns.js';
import { importBatches, inBatches } from '../imports/importRows.js';
import { kinds } from '../imports/kinds/index.js';
import { refundsOf, refusal, salesOf, tripOf, waitAtBank } from './support/ledger.js';
import { bookInApp, problemsOf, rowOf } from './support/operator.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const refused = (kind, rows) => problemsOf(server.import(kind, rows));
const reimport = (booking, changes) => server.import('bookings', [rowOf(booking, changes)]);
const withdraw = async (kind, rows) =>
  (await server.operator.post(`/operator/withdrawals/${kind}`, { rows })).body;

const YOGA = {
  ref: 'yoga',
  hotel: 'gran-canaria-1',
  kind: 'activity',
  title_nb: 'Yoga',
  time: '08:00',
};

test('faults across columns and rows are all named at once', async () => {
  const booking = await server.makeBooking();
  const rows = [
    { end_date: addDays(booking.start_date, -1), hotel: 'crete-1' },
    { contact_email: null, contact_phone: null },
    { booking_number: '90000000' },
    { total_amount: '100', type: 'bus', colour: 'red' },
    { out_flight: booking.home_flight, home_flight: booking.out_flight, title_nb: 'a\0' },
    { total_amount: 2 ** 31 },
  ].map((changes, at) => rowOf(booking, { booking_number: `1000000${at}`, ...changes }));

  assert.deepEqual(await refused('bookings', rows), [
    'Row 1, hotel: "crete-1" is not at the destination "gran-canaria".',
    'Row 1, end_date: the trip ends before it starts.',
    'Row 2, contact_email: a booking needs an e-mail address or a phone number.',
    'Row 3, booking_number: numbers from 90000000 up are for bookings made in the app.',
    'Row 4, colour: there is no such column.',
    'Row 4, type: "bus" is not one of package, hotel, flight, cruise.',
    'Row 4, total_amount: "100" is not a number.',
    'Row 5, title_nb: "a\\u0000" is not text that can be stored.',
    'Row 5, home_flight: the flight home leaves before the flight out.',
    'Row 6, total_amount: it must be at most 20\u00a0000\u00a0000\u00a0kr.',
  ]);
});

test('a row that only the database refuses is found, and undoes the batches before it', async () => {
  const strict = kinds['hotel-activities'];
  const lax = { ...strict, columns: { ...strict.columns, weekday: integer(1, 99) } };
  const rows = range(2100).map((at) => ({ ...YOGA, ref: `a${at}`, weekday: at === 2050 ? 8 : 1 }));
  const problems = await problemsOf(importBatches(server.context, lax, inBatches(rows)));
  assert.match(problems.join('\n'), /^Row 2051, weekday: the database refuses the row .*$/);
  assert.equal((await withdraw('hotel-activities', [{ ref: 'a0' }])).changed, 0);
});

test('an object or a deeply nested array in a text column is rejected by its type', async () => {
  const nestedArray = JSON.parse('['.repeat(20_000) + ']'.repeat(20_000));
  assert.deepEqual(await refused('themes', [{ ref: { trim: 1 }, name_nb: nestedArray }]), [
    'Row 1, ref: an object is not text.',
    'Row 1, name_nb: a list is not text.',
  ]);
});

test('the check stops at 100 problems, and says so', async () => {
  const problems = await refused(
    'themes',
    range(150).map((at) => ({ ref: `t${at}` })),
  );
  assert.deepEqual(problems.slice(99), [
    'Row 100, name_nb: a value is missing.',
    'The check stopped at 100 problems.',
  ]);
});

test('a local time that the clocks skip or repeat is refused, as is landing before take-off', async () => {
  const rows = [
    ['2027-03-28T02:30', '2027-03-28T09:00'],
    ['2027-10-31T02:30', '2027-10-31T09:00'],
    ['2027-07-03T06:00', '2027-07-03T06:30'],
    ['2027-10-31T02:30:00+01:00', '2027-10-31T09:00'],
  ].map(([scheduled_dep, scheduled_arr]) => ({
    ref: scheduled_dep,
    flight_no: 'SF 1',
    from_iata: 'OSL',
    to_iata: 'CHQ',
    scheduled_dep,
    scheduled_arr,
    updated_at: '2027-01-01T00:00:00Z',
  }));
  assert.deepEqual(await refused('flights', rows), [
    'Row 1, scheduled_dep: 2027-03-28T02:30 never shows on the clocks of Europe/Oslo. Add its offset from UTC.',
    'Row 2, scheduled_dep: 2027-10-31T02:30 is ambiguous, as it shows twice on the clocks of Europe/Oslo. Add its offset from UTC.',
    'Row 3, scheduled_arr: the arrival is not after the departure.',
  ]);
});

test('a stale schedule or status rewinds no flight', async () => {
  const traveller = await server.traveller();
  const [leg] = traveller.trip.legs;
  const flight = traveller.booking.out_flight;
  const shifted = (instant, hours) => new Date(msOf(instant) + hours * HOUR).toISOString();
  const latest_dep = shifted(leg.scheduled_dep, 2);
  await server.import('flight-status', [
    { flight, status: 'delayed', latest_dep, updated_at: shifted(leg.updated_at, 1) },
  ]);
  const current = await tripOf(traveller);

  const updated_at = shifted(leg.updated_at, -1);
  const route = pick(leg, ['flight_no', 'from_iata', 'to_iata', 'scheduled_arr']);
  await server.import('flight-status', [{ flight, status: 'scheduled', updated_at }]);
  await server.import('flights', [
    { ref: flight, ...route, scheduled_dep: shifted(leg.scheduled_dep, -3), updated_at },
  ]);
  await reimport(traveller.booking);
  assert.equal(current.booking.departure_at, latest_dep);
  assert.deepEqual(await tripOf(traveller), current);
});

test('outside payments count once, can be corrected, and leave those of the app alone', async () => {
  const traveller = await server.traveller({
    total_amount: 1_000_000,
    outstanding: 1_000_000,
    deposit_amount: 400_000,
    departs_in_min: 100_000,
  });
  const { booking_number } = traveller.booking;
  const paid = async () => (await tripOf(traveller)).booking.paid_amount;
  const giro = { ref: 'giro', booking_number, amount: 100_000, paid_on: '2027-01-04' };
  const inApp = (await traveller.pay({ purpose: 'trip', amount: 400_000 })).body;

  await Promise.all(range(3).map(() => server.import('payments', [giro])));
  await server.import('payments', [{ ...giro, ref: inApp.id, amount: 400_000 }]);
  await reimport(traveller.booking, { room_type_nb: 'Suite' });
  assert.equal(await paid(), 500_000);

  await server.import('payments', [{ ...giro, amount: 10_000 }]);
  assert.equal(await paid(), 410_000);
  const huge = ['a', 'b'].map((ref) => ({ ...giro, ref, amount: MAX_AMOUNT * 0.6 }));
  assert.match(
    (await refused('payments', huge)).join(),
    /^Row 2, amount: the booking's payments would pass/,
  );
  await withdraw('payments', [{ ref: 'giro' }, { ref: inApp.id }]);
  assert.equal(await paid(), 400_000);
});

test('cancelling refunds extras and tells the traveller once, and no import revives it', async () => {
  const traveller = await server.traveller();
  const { booking } = traveller;
  const seat = (await traveller.pay(seatPurchase(traveller.trip, ['12A']))).body;
  const phone = await traveller.connect();

  await reimport(booking, { cancelled: true });
  assert.equal((await reimport(booking)).changed, 0);
  assert.equal(
    (await server.import('cancellations', [pick(booking, ['booking_number'])])).changed,
    0,
  );

  await server.sweep();
  assert.equal((await tripOf(traveller)).booking.status, 'cancelled');
  assert.deepEqual(refundsOf(server, seat), [STANDARD_SEAT]);
  const title = 'Your trip is cancelled';
  await waitUntil(() => {
    assert.equal(
      server.outbox.items.filter(
        ({ to, subject }) => to === booking.contact_email && subject === title,
      ).length,
      1,
    );
    assert.equal(
      phone.frames.filter(
        ({ type, data }) => type === EVENTS.alert && data.texts.en.title === title,
      ).length,
      1,
    );
  });
});

test('a booking made in the app keeps its room through imports, until it is moved or cancelled', async () => {
  const [mover, leaver] = [await bookInApp(server), await bookInApp(server)];
  const row = {
    ...pick(mover.booking, ['booking_number', 'type', 'start_date', 'end_date', 'contact_email']),
    destination: 'gran-canaria',
    total_amount: 600_000,
  };
  await importProduct(server, {
    ...mover.product,
    rooms: [{ stock: 3 }],
    departures: [{ places: 30 }],
  });
  await reimport(row);
  assert.equal(await mover.roomsLeft(), 2);

  const start_date = addDays(row.start_date, 2);
  await reimport(row, { start_date });
  assert.equal(await mover.roomsLeft(), 3);
  const kept = ['id', 'user_id', 'title', 'room_type', 'paid_amount', 'deposit_amount'];
  assert.deepEqual(pick((await tripOf(mover)).booking, [...kept, 'start_date', 'total_amount']), {
    ...pick(mover.booking, kept),
    start_date,
    total_amount: 600_000,
  });

  assert.equal(await leaver.roomsLeft(), 0);
  await server.import('cancellations', [pick(leaver.booking, ['booking_number'])]);
  assert.equal(await leaver.roomsLeft(), 1);
});

test('a leg that is moved or removed gives up its seats, and one that is left out stays', async () => {
  const traveller = await server.traveller();
  const other = await server.makeBooking({ departs_in_min: 30 * 24 * 60 + 90 });
  const seat = (await traveller.pay(seatPurchase(traveller.trip, ['12A']))).body;
  assert.equal((await reimport(omit(traveller.booking, ['out_flight', 'home_flight']))).changed, 0);

  await reimport(traveller.booking, { out_flight: other.out_flight, home_flight: null });
  await server.sweep();
  const { booking, legs } = await tripOf(traveller);
  assert.deepEqual(
    legs.map((leg) => [leg.direction, leg.seats, leg.latest_dep]),
    [['out', [], booking.departure_at]],
  );
  assert.notEqual(booking.departure_at, traveller.trip.booking.departure_at);
  assert.deepEqual(refundsOf(server, seat), [STANDARD_SEAT]);
});

test('a changed contact voids the codes that were sent to the old one', async () => {
  const booking = await server.makeBooking();
  const { booking_number, contact_email: contact } = booking;
  const { body } = await server.visitor.post('/auth/start', { booking_number, contact });
  await reimport(booking, { contact_email: 'right@example.com' });
  const answer = await server.visitor.post('/auth/verify', {
    ...body,
    code: server.codeSentTo(contact),
  });
  assert.deepEqual(refusal(answer), [400, 'code_expired']);
});

test("a hotel's check-in and a destination's zone retime their bookings", async () => {
  const place = { ref: 'north', name_nb: 'Nord', country_nb: 'Island', lat: 64, lng: -21 };
  const hotel = {
    ref: 'north-1',
    destination: 'north',
    name: 'Nord',
    address: 'Gata 1',
    description_nb: 'Lunt',
    lat: 64,
    lng: -21,
  };
  await server.import('destinations', [{ ...place, time_zone: 'Atlantic/Reykjavik' }]);
  await server.import('hotels', [hotel]);
  const traveller = await server.traveller({
    destination: 'north',
    type: 'hotel',
    out_flight: null,
    home_flight: null,
  });
  const checksIn = async () => (await tripOf(traveller)).booking.departure_at.slice(11, 16);

  await server.import('hotels', [{ ...hotel, check_in: '17:00' }]);
  assert.equal(await checksIn(), '17:00');
  await server.import('destinations', [{ ...place, time_zone: 'Asia/Bangkok' }]);
  assert.equal(await checksIn(), '10:00');
});

test('a guide who is removed, moved or given another address is signed out at once', async () => {
  for (const change of [
    { active: false },
    { destination: 'crete' },
    { email: 'new@example.com' },
  ]) {
    const client = await server.guide();
    const phone = await client.connect();
    await server.import('guides', [{ ...client.guide, name: 'Maja Berg' }]);
    assert.equal((await client.get('/session')).status, 200);

    await server.import('guides', [{ ...client.guide, ...change }]);
    assert.equal((await client.get('/session')).status, 401);
    assert.equal(await phone.closed, CLOSE_CODES.signedOut);
  }
});

test('two guides cannot share an address, but one can take it over', async () => {
  const first = await server.makeGuide({ email: 'desk@example.com' });
  const second = { ...first, ref: 'second' };
  assert.deepEqual(await refused('guides', [second]), [
    'Row 1, email: another active guide has the address desk@example.com.',
  ]);
  assert.equal((await server.import('guides', [second, { ...first, active: false }])).changed, 2);
});

test('what is withdrawn leaves the trip, and a traveller takes their seats along', async () => {
  const traveller = await server.traveller();
  const { booking_number, start_date: date } = traveller.booking;
  const pickup = { booking_number, direction: 'out' };
  await server.import('hotel-activities', [YOGA]);
  await server.import('transfers', [{ ...pickup, date, time: '12:00', place_nb: 'Buss 2' }]);
  const seat = seatPurchase(traveller.trip, [null, '12B']);
  await traveller.pay(seat);
  const pending = await waitAtBank(server, traveller, {
    ...seat,
    leg_id: traveller.trip.legs[1].id,
  });

  const keys = {
    'hotel-activities': { ref: 'yoga' },
    transfers: pickup,
    travellers: { booking_number, position: 2 },
  };
  for (const [kind, key] of Object.entries(keys)) {
    const etag = (await traveller.get('/trip')).headers.get('ETag');
    assert.deepEqual(
      [(await withdraw(kind, [key])).changed, (await withdraw(kind, [key])).changed],
      [1, 0],
    );
    assert.equal((await traveller.get('/trip', { 'If-None-Match': etag })).status, 200, kind);
  }
  const { hotel, transfers, travellers, legs } = await tripOf(traveller);
  assert.deepEqual(
    [hotel.activities, transfers, legs[0].seats, travellers.length],
    [[], [], [], 1],
  );
  assert.deepEqual((await salesOf(server, traveller, 'seat_cancelled'))[0].seats, [
    { code: '12B', traveller: 2 },
  ]);
  assert.equal((await pending.answer(true)).status, 'failed');
});

test('a withdrawn theme leaves Explore, and an excursion date with bookings stays', async () => {
  const offered = async () =>
    JSON.stringify((await server.visitor.get('/inspiration')).body).includes('Vandring');
  await server.import('themes', [{ ref: 'walks', name_nb: 'Vandring' }]);
  await importProduct(server, { ref: 'walk', themes: ['walks'] });
  assert.ok(await offered());
  await withdraw('themes', [{ ref: 'walks' }]);
  assert.ok(!(await offered()));

  const traveller = await server.traveller();
  const excursion = await makeExcursion(server, traveller.booking, { days: [2, 3] });
  await traveller.pay(excursion.purchase());
  const [booked, free] = excursion.dates.map((row) => pick(row, ['excursion', 'date']));
  assert.match(
    (await withdraw('excursion-dates', [free, booked])).error.message,
    /^Row 2, .*still in use/,
  );
  assert.equal((await withdraw('excursion-dates', [free])).changed, 1);
});
