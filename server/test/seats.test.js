import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { HOUR, MINUTE, msOf } from '@solferd/rules/dates.js';
import { FAMILY, LEGROOM_SEAT, seatPurchase, STANDARD_SEAT } from '@solferd/test/support/extras.js';
import { startTestServer } from '@solferd/test/support/server.js';
import moment from 'moment-timezone';

import { releaseLapsedHolds } from '../controllers/payments/sweeps.js';
import { refundsOf, refusal, salesOf, tripOf, waitAtBank } from './support/ledger.js';

let server;
before(async () => (server = await startTestServer()));
afterEach(() => server.clock.reset());
after(() => server.stop());

const buy = (traveller, codes, amount, options) =>
  traveller.pay(seatPurchase(traveller.trip, codes, amount), options);
const mapOf = (traveller) => traveller.get(`/legs/${traveller.trip.legs[0].id}/seats`);
const codesOf = (seats) => seats.map((seat) => seat.code);
const taken = async (traveller) =>
  codesOf((await mapOf(traveller)).body.seats.filter((seat) => seat.taken));
const owned = async (traveller) => codesOf((await tripOf(traveller)).legs[0].seats);

async function twoOnOneFlight() {
  const first = await server.traveller();
  return [first, await server.traveller({ same_flights_as: first.booking.booking_number })];
}

test('bought seats reach the trip and the feed, and others see only that they are taken', async () => {
  const [buyer, other] = await twoOnOneFlight();
  const { body: payment } = await buy(buyer, ['12A', '1C'], STANDARD_SEAT + LEGROOM_SEAT);

  const [first, second] = buyer.trip.travellers;
  assert.deepEqual((await tripOf(buyer)).legs[0].seats, [
    { code: '12A', traveller_id: first.id, class: 'standard', price: STANDARD_SEAT },
    { code: '1C', traveller_id: second.id, class: 'extra_legroom', price: LEGROOM_SEAT },
  ]);
  const { seats } = (await mapOf(other)).body;
  assert.equal(seats.length, 31 * 6);
  assert.deepEqual(
    seats.filter((seat) => seat.taken),
    [
      { code: '1C', class: 'extra_legroom', price: LEGROOM_SEAT, taken: true },
      { code: '12A', class: 'standard', price: STANDARD_SEAT, taken: true },
    ],
  );
  const [sale] = await salesOf(server, buyer, 'seat');
  assert.deepEqual([sale.payment_id, sale.flight], [payment.id, buyer.booking.out_flight]);
});

test('a taken seat is named in a 409 before any charge, and the other picks stay free', async () => {
  const [first, second] = await twoOnOneFlight();
  await buy(first, ['12A']);
  const charges = server.cards.ledger.charges.size;

  const answer = await buy(second, ['12B', '12A'], 2 * STANDARD_SEAT);
  assert.deepEqual(refusal(answer), [409, 'seat_taken']);
  assert.deepEqual(answer.body.error.codes, ['12A']);
  assert.equal(server.cards.ledger.charges.size, charges);
  assert.deepEqual(await taken(second), ['12A']);
});

test('a decline or a wrong amount leaves the seat free', async () => {
  const traveller = await server.traveller();
  const declined = await buy(traveller, ['12A'], STANDARD_SEAT, { card: 'declined' });
  assert.equal(declined.body.status, 'failed');
  assert.deepEqual(refusal(await buy(traveller, ['12A'], 0)), [409, 'price_changed']);
  assert.deepEqual(await taken(traveller), []);
});

test('a change keeps the old seat until the new is paid, and costs only a difference upwards', async () => {
  const traveller = await server.traveller();
  await buy(traveller, ['12A']);
  const upgrade = seatPurchase(traveller.trip, ['1A'], LEGROOM_SEAT - STANDARD_SEAT);

  const pending = await waitAtBank(server, traveller, upgrade);
  assert.deepEqual(await owned(traveller), ['12A']);
  assert.deepEqual(await taken(traveller), ['1A', '12A']);
  assert.deepEqual(refusal(await buy(traveller, ['20A'], 0)), [409, 'payment_under_way']);
  await pending.answer(true);
  assert.deepEqual(await taken(traveller), ['1A']);

  for (const code of ['20F', '15A']) {
    const free = seatPurchase(traveller.trip, [code], 0);
    await traveller.post('/payments', free, { 'Idempotency-Key': code });
    assert.deepEqual(await owned(traveller), [code]);
  }
  const sales = await salesOf(server, traveller, 'seat');
  assert.deepEqual(
    sales.map(({ seats }) => seats[0].replaces),
    [null, '12A', '1A', '20F'],
  );
});

test("travellers can swap seats, but can't take that of one who stays", async () => {
  const traveller = await server.traveller();
  await buy(traveller, ['12A', '1A'], STANDARD_SEAT + LEGROOM_SEAT);
  const difference = LEGROOM_SEAT - STANDARD_SEAT;

  assert.deepEqual(refusal(await buy(traveller, ['1A'], difference)), [409, 'seat_taken']);
  await buy(traveller, ['1A', '12A'], difference, { card: 'declined' });
  assert.deepEqual(await owned(traveller), ['12A', '1A']);
  await buy(traveller, ['1A', '12A'], difference);
  assert.deepEqual(await owned(traveller), ['1A', '12A']);
});

test('a lap infant keeps one adult out of the exit rows, also across two purchases', async () => {
  const family = await server.traveller({ travellers: FAMILY });
  await buy(family, ['15A'], LEGROOM_SEAT);

  const response = await buy(family, [null, '15B'], LEGROOM_SEAT);

  assert.deepEqual(refusal(response), [422, 'infant_at_exit']);
});

test('exit rows take nobody under 16, infants get no seat, and seats must exist', async () => {
  const family = await server.traveller({ travellers: FAMILY });
  for (const [codes, expected] of [
    [
      [null, null, '15A'],
      [422, 'too_young_for_exit'],
    ],
    [
      [null, null, null, '12A'],
      [422, 'infant_on_lap'],
    ],
    [['13A'], [422, 'unknown_seat']],
    [['12G'], [422, 'unknown_seat']],
    [
      ['12A', '12a'],
      [400, 'invalid_request'],
    ],
    [[], [400, 'invalid_request']],
  ]) {
    assert.deepEqual(refusal(await buy(family, codes)), expected);
  }
});

test('case 23: a baby who turns 2 during the trip is seated on the flight out too', async () => {
  const birth_date = moment().add(33, 'days').subtract(2, 'years').format('YYYY-MM-DD');
  const family = await server.traveller({ travellers: [FAMILY[0], { name: 'Liv', birth_date }] });
  await buy(family, [null, '12B']);
  assert.deepEqual(await owned(family), ['12B']);
});

test("another booking's leg and travellers are out of reach", async () => {
  const [own, other] = await twoOnOneFlight();
  const { legs, travellers } = other.trip;
  const attempt = (parts) => own.pay(seatPurchase({ ...own.trip, ...parts }, ['12A']));
  assert.equal((await own.get(`/legs/${legs[0].id}/seats`)).status, 404);
  assert.equal((await attempt({ legs })).status, 404);
  assert.deepEqual(refusal(await attempt({ travellers })), [422, 'unknown_traveller']);
});

test('a flight with no layout has no seats to sell', async () => {
  const traveller = await server.traveller({ seat_layout: null });
  assert.equal((await mapOf(traveller)).status, 404);
  assert.equal((await buy(traveller, ['12A'])).status, 404);
});

test('seats close 24 h before the scheduled time, however late the flight is', async () => {
  const traveller = await server.traveller();
  const departs = msOf(traveller.trip.legs[0].scheduled_dep);
  const report = (status) =>
    server.import('flight-status', [
      {
        flight: traveller.booking.out_flight,
        status,
        latest_dep: new Date(departs + 9 * HOUR).toISOString(),
        updated_at: server.clock.now().toISOString(),
      },
    ]);
  await report('delayed');

  server.clock.set(departs - 24 * HOUR - MINUTE);
  assert.equal((await buy(traveller, ['12A'])).body.status, 'succeeded');
  server.clock.set(departs - 24 * HOUR);
  assert.deepEqual(refusal(await buy(traveller, ['12B'], 0)), [409, 'seats_closed']);
  await report('cancelled');
  assert.deepEqual(refusal(await buy(traveller, ['12B'], 0)), [409, 'flight_cancelled']);
});

test('case 9: when a hold lapses at the bank and another buys the seat, the first pays nothing and is told why', async () => {
  const [slow, quick] = await twoOnOneFlight();
  const pending = await waitAtBank(server, slow, seatPurchase(slow.trip, ['12A']));
  assert.deepEqual(refusal(await buy(quick, ['12A'])), [409, 'seat_taken']);

  server.clock.advance(15 * MINUTE);
  await releaseLapsedHolds(server.context);
  await buy(quick, ['12A']);
  const { status, reason } = await pending.answer(true);
  await server.sweep();

  assert.deepEqual([status, reason], ['failed', 'hold_lapsed']);
  assert.deepEqual([await owned(slow), await owned(quick)], [[], ['12A']]);
  assert.deepEqual(refundsOf(server, pending), [STANDARD_SEAT]);
});

test('seats sold elsewhere can be taken and freed, but never one that was sold in the app', async () => {
  const traveller = await server.traveller();
  await buy(traveller, ['12A']);
  const mark = (sold) =>
    server.import(
      'sold-seats',
      ['12A', '12b'].map((code) => ({ flight: traveller.booking.out_flight, code, sold })),
    );

  assert.equal((await mark(true)).changed, 1);
  assert.equal((await mark(true)).changed, 0);
  assert.deepEqual(refusal(await buy(traveller, [null, '12B'])), [409, 'seat_taken']);
  assert.equal((await mark(false)).changed, 1);
  assert.deepEqual([await taken(traveller), await owned(traveller)], [['12A'], ['12A']]);
});
