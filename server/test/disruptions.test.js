import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { addDays, HOUR, msOf } from '@solferd/rules/dates.js';
import { makeExcursion, seatPurchase, STANDARD_SEAT } from '@solferd/test/support/extras.js';
import { reportFlight } from '@solferd/test/support/holiday.js';
import { makeProduct, startCheckout } from '@solferd/test/support/products.js';
import { startTestServer } from '@solferd/test/support/server.js';

import { refundsOf, refusal, tripOf, waitAtBank } from './support/ledger.js';
import { rowOf } from './support/operator.js';

let server;
before(async () => (server = await startTestServer()));
afterEach(() => server.clock.reset());
after(() => server.stop());

async function isInSearchResults(product) {
  const { items } = (await server.visitor.get('/search')).body;
  return items.some(({ id }) => id === product.id);
}

async function getRefundAmounts(payment) {
  await server.sweep();
  return refundsOf(server, payment);
}

async function buyExcursion(tripDayIndex) {
  const traveller = await server.traveller();
  const excursion = await makeExcursion(server, traveller.booking, { days: [tripDayIndex] });
  const payment = (await traveller.pay(excursion.purchase())).body;
  return { traveller, excursion, payment };
}

test('a trip stays under way past its last day while the flight home is cancelled', async () => {
  const traveller = await server.traveller();
  await reportFlight(server, traveller.booking.home_flight, { status: 'cancelled' });

  server.clock.set(msOf(traveller.trip.booking.ends_at) + HOUR);
  assert.equal((await tripOf(traveller)).booking.status, 'travelling');
});

test('search lists a departure only while its flight is not cancelled', async () => {
  const product = await makeProduct(server);
  await reportFlight(server, product.departure.home_flight, { status: 'cancelled' });
  assert.equal(await isInSearchResults(product), false);

  await reportFlight(server, product.departure.home_flight, { status: 'scheduled' });
  assert.equal(await isInSearchResults(product), true);
});

test('a checkout cannot be paid after its flight is cancelled', async () => {
  const product = await makeProduct(server);
  const checkout = await startCheckout(server.url, product);
  await reportFlight(server, product.departure.out_flight, { status: 'cancelled' });

  assert.deepEqual(refusal(await checkout.pay(checkout.purchase)), [409, 'sold_out']);
});

test("a departure dated tomorrow goes off sale when today's flight has left", async () => {
  const product = await makeProduct(server);
  await server.import('departures', [{ ...product.departure, date: addDays(product.date, 1) }]);

  server.clock.set(`${product.date}T07:00:00Z`);
  await server.sweep();
  assert.equal((await server.visitor.get(`/departures/${product.departure_id}`)).status, 404);
  assert.equal(await isInSearchResults(product), false);
});

test('a status row with only a gate keeps the delay and the terminal', async () => {
  const traveller = await server.traveller();
  const { out_flight } = traveller.booking;
  const latest_dep = new Date(msOf(traveller.trip.legs[0].scheduled_dep) + HOUR).toISOString();
  await reportFlight(server, out_flight, { status: 'delayed', latest_dep, terminal: '2' });
  await reportFlight(server, out_flight, { status: 'delayed', gate: 'D4' });

  const [leg] = (await tripOf(traveller)).legs;
  assert.deepEqual([leg.latest_dep, leg.terminal, leg.gate], [latest_dep, '2', 'D4']);
});

test('a different status with the same updated_at is stored', async () => {
  const traveller = await server.traveller();
  const updated_at = server.clock.now().toISOString();
  await reportFlight(server, traveller.booking.out_flight, { gate: 'D4', updated_at });
  await reportFlight(server, traveller.booking.out_flight, { status: 'cancelled', updated_at });

  assert.equal((await tripOf(traveller)).legs[0].status, 'cancelled');
});

test('rebooking during a delay with no new time refunds the seats', async () => {
  const { booking, trip, pay } = await server.traveller();
  const payment = (await pay(seatPurchase(trip, ['20A']))).body;
  server.clock.set(msOf(trip.legs[0].scheduled_dep) + HOUR);
  await reportFlight(server, booking.out_flight, { status: 'delayed' });

  const { out_flight } = await server.makeBooking({ departs_in_min: 180 });
  await server.import('bookings', [rowOf(booking, { out_flight })]);
  assert.deepEqual(await getRefundAmounts(payment), [STANDARD_SEAT]);
});

test('a seat sold elsewhere during bank approval is refunded, not sold twice', async () => {
  const traveller = await server.traveller();
  const payment = await waitAtBank(server, traveller, seatPurchase(traveller.trip, ['20A']));
  await server.import('sold-seats', [{ flight: traveller.booking.out_flight, code: '20A' }]);

  assert.equal((await payment.answer(true)).reason, 'seat_unavailable');
  assert.deepEqual(await getRefundAmounts(payment), [STANDARD_SEAT]);
});

test('a delay that lands after an excursion starts refunds the excursion', async () => {
  const { traveller, excursion, payment } = await buyExcursion(2);
  const latest_dep = `${excursion.dates[0].date}T16:00:00Z`;
  await reportFlight(server, traveller.booking.out_flight, { status: 'delayed', latest_dep });

  assert.deepEqual(await getRefundAmounts(payment), [excursion.row.price]);
});

test('cancelling an excursion date refunds its participants', async () => {
  const { excursion, payment } = await buyExcursion(2);
  await server.import('excursion-dates', [{ ...excursion.dates[0], cancelled: true }]);

  assert.deepEqual(await getRefundAmounts(payment), [excursion.row.price]);
});

test('a cancelled excursion date cannot be bought', async () => {
  const { traveller, excursion } = await buyExcursion(2);
  await server.import('excursion-dates', [{ ...excursion.dates[0], cancelled: true }]);

  const response = await traveller.pay(excursion.purchase());
  assert.deepEqual(refusal(response), [409, 'excursion_unavailable']);
});
