import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { DAY, msOf } from '@solferd/rules/dates.js';
import {
  GOODS,
  goodsPurchase,
  LEGROOM_SEAT,
  makeExcursion,
  seatPurchase,
  STANDARD_SEAT,
} from '@solferd/test/support/extras.js';
import { startTestServer } from '@solferd/test/support/server.js';
import sql from 'sql-template-tag';

import { cancelExtrasOf, cancelExtrasOnLegs } from '../controllers/extras.js';
import { transact } from '../database/pool.js';
import { refundsOf, salesOf, tripOf, waitAtBank } from './support/ledger.js';

let server;
before(async () => {
  server = await startTestServer();
  await server.import('tax-free', GOODS);
});
afterEach(() => server.clock.reset());
after(() => server.stop());

const toffee = (leg) => goodsPurchase(leg, { 'test-toffee': 1 });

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
  const cancel = () => transact(server.context, (tx) => cancelExtrasOf(tx, booking.id));
  await Promise.all([cancel(), cancel()]);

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

  await transact(server.context, async (tx) => {
    await cancelExtrasOnLegs(tx, [out.id]);
    await tx.db.run(sql`delete from flight_legs where id = ${out.id}`);
  });
  for (const payment of pending) {
    assert.equal((await payment.answer(true)).reason, 'flight_changed');
  }

  assert.deepEqual(await refunded(paid), [STANDARD_SEAT, upgrade, 8900]);
  assert.deepEqual(await refunded(pending), [STANDARD_SEAT, 8900]);
  assert.deepEqual(
    (await tripOf(traveller)).tax_free_orders.map(({ status }) => status),
    ['placed', 'cancelled'],
  );
  await payEach(other, [seatPurchase(other.trip, ['1A', '12B'], LEGROOM_SEAT + STANDARD_SEAT)]);
});
