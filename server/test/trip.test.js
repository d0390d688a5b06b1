import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { addDays, DAY, HOUR } from '@solferd/rules/dates.js';
import { startTestServer } from '@solferd/test/support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const later = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();

const delay = (flight, leg, ms) =>
  server.import('flight-status', [
    {
      flight,
      status: 'delayed',
      latest_dep: later(leg.scheduled_dep, ms),
      updated_at: server.clock.now().toISOString(),
    },
  ]);

test("the trip comes whole, in the caller's language", async () => {
  const traveller = await server.traveller({
    destination: 'crete',
    airport: 'CHQ',
    outstanding: 1_000_000,
  });
  const { booking, travellers, legs, hotel, destination } = traveller.trip;
  assert.equal(booking.status, 'deposit_paid');
  assert.equal(booking.total_amount - booking.paid_amount, 1_000_000);
  assert.equal(booking.departure_at, legs[0].scheduled_dep);
  assert.deepEqual(
    legs.map((leg) => `${leg.direction} ${leg.from_iata}`),
    ['out OSL', 'home CHQ'],
  );
  assert.deepEqual([travellers.length, hotel.id, destination.name], [2, booking.hotel_id, 'Crete']);
  assert.equal(
    (await traveller.get('/trip', { 'Accept-Language': 'nb-NO' })).body.destination.name,
    'Kreta',
  );
});

test('an unchanged trip is a 304, until its data, language or status changes', async () => {
  const traveller = await server.traveller({ departs_in_min: 60 });
  let etag = (await traveller.get('/trip')).headers.get('ETag');
  async function statusOfRefresh(headers) {
    const answer = await traveller.get('/trip', { 'If-None-Match': etag, ...headers });
    etag = answer.headers.get('ETag');
    return answer.status;
  }

  const changes = [
    () => delay(traveller.booking.out_flight, traveller.trip.legs[0], HOUR),
    () =>
      server.import('airports', [
        { iata: 'OSL', city_nb: 'Oslo lufthavn', time_zone: 'Europe/Oslo' },
      ]),
    () => server.clock.advance(3 * HOUR),
  ];
  for (const change of changes) {
    assert.equal(await statusOfRefresh(), 304);
    await change();
    assert.equal(await statusOfRefresh(), 200);
  }
  assert.equal(await statusOfRefresh({ 'Accept-Language': 'nb' }), 200);
});

test('a delay out moves the departure, and a delay home past the last day moves that', async () => {
  const { booking, trip, get } = await server.traveller();
  await delay(booking.out_flight, trip.legs[0], 2 * HOUR);
  await delay(booking.home_flight, trip.legs[1], DAY);
  const moved = (await get('/trip')).body.booking;
  assert.equal(moved.departure_at, later(trip.booking.departure_at, 2 * HOUR));
  assert.equal(moved.end_date, addDays(trip.booking.end_date, 1));
});

test("a trip ends on the date of landing at home, also after the destination's midnight", async () => {
  const landing = '2027-07-10T21:55:00.000Z';
  await server.import('flights', [
    {
      ref: 'late-return',
      flight_no: 'SF 203',
      from_iata: 'CHQ',
      to_iata: 'OSL',
      scheduled_dep: '2027-07-10T20:55:00+03:00',
      scheduled_arr: landing,
      updated_at: '2027-01-05T09:30:00Z',
    },
  ]);

  const { trip } = await server.traveller({
    destination: 'crete',
    out_flight: null,
    home_flight: 'late-return',
    start_date: '2027-07-03',
    end_date: '2027-07-10',
  });

  assert.deepEqual([trip.booking.end_date, trip.booking.ends_at], ['2027-07-10', landing]);
});

test("a hotel stay begins at check-in and ends at midnight, on the destination's clocks", async () => {
  const stay = {
    type: 'hotel',
    destination: 'crete',
    out_flight: null,
    home_flight: null,
    start_date: '2027-07-03',
    end_date: '2027-07-10',
  };
  const { booking, legs } = (await server.traveller(stay)).trip;
  assert.deepEqual(legs, []);
  assert.equal(booking.departure_at, '2027-07-03T12:00:00.000Z');
  assert.equal(booking.ends_at, '2027-07-10T21:00:00.000Z');
});
