import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import { MINUTE } from '@solferd/rules/dates.js';
import { FAMILY, GOODS, goodsPurchase } from '@solferd/test/support/extras.js';
import { startTestServer } from '@solferd/test/support/server.js';

import { refundsOf, refusal, salesOf, tripOf } from './support/ledger.js';

let server;
before(async () => (server = await startTestServer()));
beforeEach(() => server.import('tax-free', GOODS));
afterEach(() => server.clock.reset());
after(() => server.stop());

const order = (traveller, quantities, more, options) =>
  traveller.pay(goodsPurchase(traveller.trip.legs[0], quantities, more), options);
const cancel = (traveller, { id }) => traveller.post(`/tax-free/orders/${id}/cancel`);
const ordersOf = async (traveller) => (await tripOf(traveller)).tax_free_orders;

test('an order names its leg, and keeps the price that was paid', async () => {
  const traveller = await server.traveller();
  await order(traveller, { 'test-toffee': 1 }, {}, { card: 'declined' });
  const { body: payment } = await order(traveller, { 'test-toffee': 10 });
  await server.import('tax-free', [{ ...GOODS[0], price: 9900 }]);

  const [{ leg_id, status, total, lines }, ...rest] = await ordersOf(traveller);
  assert.deepEqual(
    [leg_id, status, total, rest],
    [traveller.trip.legs[0].id, 'placed', 89_000, []],
  );
  assert.deepEqual(
    lines.map(({ name, qty, price }) => [name, qty, price]),
    [['Arctic toffee', 10, 8900]],
  );
  assert.deepEqual(await salesOf(server, traveller, 'taxfree'), [
    {
      payment_id: payment.id,
      flight: traveller.booking.out_flight,
      lines: [{ product: 'test-toffee', qty: 10, price: 8900 }],
      amount: 89_000,
    },
  ]);
  assert.deepEqual(refusal(await order(traveller, { 'test-toffee': 1 })), [409, 'price_changed']);
});

test('quantities are 1 to 10, on one line for each product that is on sale', async () => {
  const traveller = await server.traveller();
  for (const quantities of [
    { 'test-toffee': 0 },
    { 'test-toffee': 11 },
    { 'test-toffee': 1.5 },
    {},
  ]) {
    assert.equal((await order(traveller, quantities)).status, 400);
  }
  const [line] = goodsPurchase(traveller.trip.legs[0], { 'test-toffee': 10 }).lines;
  assert.equal(
    (await order(traveller, { 'test-toffee': 20 }, { lines: [line, line] })).status,
    400,
  );

  await server.import('tax-free', [{ ...GOODS[0], on_sale: false }]);
  assert.deepEqual(refusal(await order(traveller, { 'test-toffee': 1 })), [
    409,
    'goods_unavailable',
  ]);
  assert.deepEqual((await traveller.get('/tax-free/products')).body.items, []);
});

test('alcohol is listed and sold only to a traveller who asks: from 18, and spirits from 20', async () => {
  const family = await server.traveller({ travellers: FAMILY });
  const [forty, nineteen, eight] = family.trip.travellers;
  const [stranger] = (await server.traveller()).trip.travellers;

  for (const [asker, allowed] of [
    [undefined, 1],
    [stranger, 1],
    [eight, 1],
    [nineteen, 2],
    [forty, 3],
  ]) {
    const query = asker ? `?alcohol_for=${asker.id}` : '';
    const { items } = (await family.get(`/tax-free/products${query}`)).body;
    for (const [at, { ref, category }] of GOODS.entries()) {
      const answer = await order(family, { [ref]: 1 }, { alcohol_for: asker?.id });
      assert.equal(answer.status, at < allowed ? 200 : 422);
      assert.equal(
        items.some((item) => item.category === category),
        at < allowed,
      );
    }
  }
});

test('case 21: a cart filled 48 h 01 min before the leg and paid at 47 h 59 min is refused before any charge', async () => {
  const traveller = await server.traveller({ departs_in_min: 48 * 60 + 1 });
  const { body: inTime } = await order(traveller, { 'test-toffee': 1 });
  assert.equal(inTime.status, 'succeeded');
  const charges = server.cards.ledger.charges.size;

  server.clock.advance(2 * MINUTE);
  assert.deepEqual(refusal(await order(traveller, { 'test-toffee': 1 })), [409, 'tax_free_closed']);
  assert.equal(server.cards.ledger.charges.size, charges);
  assert.deepEqual(refusal(await cancel(traveller, inTime)), [409, 'too_late_to_cancel']);

  const home = await order(traveller, { 'test-toffee': 1 }, { leg_id: traveller.trip.legs[1].id });
  assert.equal(home.body.status, 'succeeded');
});

test('only its own booking can cancel an order, and it is refunded once', async () => {
  const traveller = await server.traveller();
  const { body: payment } = await order(traveller, { 'test-toffee': 2 });
  const [placed] = await ordersOf(traveller);
  assert.equal((await cancel(await server.traveller(), placed)).status, 404);

  await Promise.all([1, 2, 3].map(() => cancel(traveller, placed)));
  await server.sweep();
  assert.equal((await ordersOf(traveller))[0].status, 'cancelled');
  assert.deepEqual(refundsOf(server, payment), [17_800]);
  assert.equal((await salesOf(server, traveller, 'taxfree_cancelled')).length, 1);
});
