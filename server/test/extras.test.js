import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { addDays, DAY, msOf } from '@solferd/rules/dates.js';
import {
  GOODS,
  goodsPurchase,
  LEGROOM_SEAT,
  makeExcursion,
  seatPurchase,
  STANDARD_SEAT,
} from '@solferd/test/support/extras.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { pick } from 'es-toolkit';

import { refundsOf, salesOf, tripOf, waitAtBank } from './support/ledger.js';

let server;
before(async () => {
  server = await startTestServer();
  await server.import('tax-free', GOODS);
});
afterEach(() => server.clock.reset());
after(() => server.stop());

const toffee = (leg) => goodsPurchase(leg, { 'test-toffee': 1 });

const change = ({ id: _id, ...booking }, changes) =>
  server.import('bookings', [{ ...booking, ...changes }]);

const getSchedule = (leg) =>
  pick(leg, ['flight_no', 'from_iata', 'to_iata', 'scheduled_dep', 'scheduled_arr', 'updated_at']);

async function payEach(traveller, purchases) {
  const payments = [];
  for (const purchase of purchases) payments.push((await traveller.pay(purchase)).body);
  assert.ok(payments.every(({ status }) => status === 'succeeded'));
  return payments;
}

async function refunded(payments) {
  await server.sweep();
  return payments.flatMap((payment) => refundsOf(server, payment));
}

test('a booking cancelled mid-trip gets back what it has not yet used, once', async () => {
  const traveller = await server.traveller();
  const { trip, booking } = traveller;
  const excursion = await makeExcursion(server, booking, { days: [1, 5] });
  const extrasFor = (at) => [
    { ...seatPurchase(trip, ['12A']), leg_id: trip.legs[at].id },
    toffee(trip.legs[at]),
    excursion.purchase(1, excursion.dates[at].date),
  ];
  const used = await payEach(traveller, extrasFor(0));
  const unused = await payEach(traveller, extrasFor(1));

  server.clock.set(msOf(trip.booking.departure_at) + 3 * DAY);
  await change(booking, { cancelled: true });
  await change(booking, { cancelled: true });

  assert.deepEqual(await refunded(used), []);
  assert.deepEqual(await refunded(unused), [STANDARD_SEAT, 8900, 59_000]);
  for (const kind of ['seat_cancelled', 'taxfree_cancelled', 'excursion_cancelled']) {
    assert.equal((await salesOf(server, traveller, kind)).length, 1, kind);
  }
  const { items } = (await traveller.get('/excursions')).body;
  assert.equal(items.find(({ id }) => id === excursion.id).dates[0].places_left, 20);
});

test('a leg that leaves its flight frees its seats and refunds all paid for it, pending payments too', async () => {
  const traveller = await server.traveller();
  const other = await server.traveller({ same_flights_as: traveller.booking.booking_number });
  const { trip } = traveller;
  const [out, home] = trip.legs;
  const upgrade = LEGROOM_SEAT - STANDARD_SEAT;
  const paid = await payEach(traveller, [
    seatPurchase(trip, ['12A']),
    seatPurchase(trip, ['1A'], upgrade),
    toffee(out),
    toffee(home),
  ]);
  const pending = [
    await waitAtBank(server, traveller, seatPurchase(trip, [null, '12B'])),
    await waitAtBank(server, traveller, toffee(out)),
  ];

  await change(traveller.booking, { out_flight: null });
  assert.equal((await pending[0].answer(true)).reason, 'seat_unavailable');
  assert.equal((await pending[1].answer(true)).reason, 'flight_changed');

  assert.deepEqual(await refunded(paid), [STANDARD_SEAT, upgrade, 8900]);
  assert.deepEqual(await refunded(pending), [STANDARD_SEAT, 8900]);
  assert.deepEqual(
    (await tripOf(traveller)).tax_free_orders.map(({ status }) => status),
    ['placed', 'cancelled'],
  );
  await payEach(other, [seatPurchase(other.trip, ['1A', '12B'], LEGROOM_SEAT + STANDARD_SEAT)]);
});

test('a trip that is moved is refunded the excursions that fall outside it', async () => {
  const traveller = await server.traveller({ out_flight: null, home_flight: null, type: 'hotel' });
  const { booking } = traveller;
  const { dates, purchase } = await makeExcursion(server, booking, { days: [1, 5] });
  const paid = await payEach(traveller, [purchase(1, dates[0].date), purchase(2, dates[1].date)]);

  await change(booking, { start_date: addDays(booking.start_date, 2) });
  assert.deepEqual(await refunded(paid), [59_000]);
});

test('a smaller aircraft refunds the seats that it lacks, or that lose their legroom', async () => {
  const { booking_number: same_flights_as, out_flight } = await server.makeBooking({
    seat_layout: 'wide',
  });
  const paid = [];
  let leg;
  for (const [code, price] of [
    ['12A', 24_900],
    ['40J', 24_900],
    ['9A', 69_900],
  ]) {
    const traveller = await server.traveller({ same_flights_as });
    paid.push(...(await payEach(traveller, [seatPurchase(traveller.trip, [code], price)])));
    [leg] = traveller.trip.legs;
  }

  await server.import('flights', [{ ...getSchedule(leg), ref: out_flight, seat_layout: 'narrow' }]);
  assert.deepEqual(await refunded(paid.slice(0, 1)), []);
  assert.deepEqual(await refunded(paid), [24_900, 69_900]);
});

test('a flight imported without the seat_layout column keeps its sold seats', async () => {
  const traveller = await server.traveller();
  const { trip, booking } = traveller;
  await payEach(traveller, [seatPurchase(trip, ['12A'])]);

  await server.import('flights', [{ ...getSchedule(trip.legs[0]), ref: booking.out_flight }]);
  const [leg] = (await tripOf(traveller)).legs;
  assert.equal(leg.seats[0].code, '12A');
});

test('removing a row from a seat layout refunds the seats sold in it', async () => {
  const layout = {
    ref: 'refitted',
    aircraft: 'Airbus A320',
    letters: 'ABC DEF',
    row_count: 30,
    standard_price: STANDARD_SEAT,
    legroom_price: LEGROOM_SEAT,
  };
  await server.import('seat-layouts', [layout]);
  const traveller = await server.traveller({ seat_layout: layout.ref });
  const payments = await payEach(traveller, [seatPurchase(traveller.trip, ['30A'])]);

  await server.import('seat-layouts', [{ ...layout, row_count: 29 }]);
  assert.deepEqual(await refunded(payments), [STANDARD_SEAT]);
});
