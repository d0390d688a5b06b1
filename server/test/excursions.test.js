import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { HOUR, MINUTE, msOf } from '@solferd/rules/dates.js';
import { makeExcursion } from '@solferd/test/support/extras.js';
import { startTestServer } from '@solferd/test/support/server.js';
import moment from 'moment-timezone';

import { refundsOf, refusal, salesOf, tripOf, waitAtBank } from './support/ledger.js';

let server;
before(async () => (server = await startTestServer()));
afterEach(() => server.clock.reset());
after(() => server.stop());

async function offered(traveller, { id }) {
  const { items } = (await traveller.get('/excursions')).body;
  return items.find((item) => item.id === id)?.dates;
}
const placesLeft = async (traveller, excursion) =>
  (await offered(traveller, excursion))[0].places_left;
const cancel = (traveller, { id }) => traveller.post(`/excursion-bookings/${id}/cancel`);

async function booked() {
  const traveller = await server.traveller();
  const excursion = await makeExcursion(server, traveller.booking);
  const { body: payment } = await traveller.pay(excursion.purchase(2));
  const [outing] = (await tripOf(traveller)).excursion_bookings;
  return { traveller, excursion, payment, outing };
}

test('a paid excursion takes its places, and its confirmation is part of the trip', async () => {
  const { traveller, excursion, payment, outing } = await booked();
  const { date } = excursion.dates[0];

  assert.deepEqual(
    [outing.name, outing.status, outing.participants, outing.total, outing.meeting_place],
    ['Sunset sailing', 'confirmed', 2, 118_000, 'Pier 3'],
  );
  assert.equal(outing.starts_at, moment.tz(`${date} 17:30`, 'Atlantic/Canary').toISOString());
  assert.equal(await placesLeft(traveller, excursion), 18);
  assert.deepEqual(await salesOf(server, traveller, 'excursion'), [
    {
      payment_id: payment.id,
      excursion: excursion.row.ref,
      date,
      participants: 2,
      amount: 118_000,
    },
  ]);
});

test('only dates between the flights, still to come and at the destination are offered or sold', async () => {
  // Both flights leave at 14:00, so 17:30 is spent in the air on the first day and the last.
  server.clock.set('2031-01-10T14:00Z');
  const traveller = await server.traveller();
  const excursion = await makeExcursion(server, traveller.booking, { days: [-1, 0, 1, 3, 7, 8] });
  const elsewhere = await makeExcursion(server, traveller.booking, { destination: 'crete' });
  const dates = excursion.dates.map(({ date }) => date);
  server.clock.set(`${dates[2]}T17:30Z`);

  const [only, ...rest] = await offered(traveller, excursion);
  assert.deepEqual([only.date, rest], [dates[3], []]);
  assert.equal(await offered(traveller, elsewhere), undefined);
  const unfit = dates
    .filter((date) => date !== only.date)
    .map((date) => excursion.purchase(1, date));
  for (const purchase of [...unfit, elsewhere.purchase()]) {
    assert.deepEqual(refusal(await traveller.pay(purchase)), [409, 'excursion_unavailable']);
  }
});

test('places are held while the bank is asked, and come back when it says no', async () => {
  const traveller = await server.traveller();
  const excursion = await makeExcursion(server, traveller.booking, { capacity: 3 });
  const pay = (participants) => traveller.pay(excursion.purchase(participants));
  assert.deepEqual(refusal(await pay(3)), [422, 'too_many_participants']);

  const pending = await waitAtBank(server, traveller, excursion.purchase(2));
  assert.deepEqual(refusal(await pay(2)), [409, 'excursion_full']);
  assert.equal((await cancel(traveller, pending)).status, 404);
  assert.deepEqual((await tripOf(traveller)).excursion_bookings, []);
  await pending.answer(false);
  assert.equal(await placesLeft(traveller, excursion), 3);
});

test('a refund is paid once, however often it is asked for or retried', async (t) => {
  const { traveller, excursion, payment, outing } = await booked();
  const { refund } = server.cards;
  const gateway = t.mock.method(server.cards, 'refund');
  gateway.mock.mockImplementationOnce(async (request) => {
    await refund(request);
    throw new Error('The answer was lost');
  });

  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => cancel(traveller, outing)));
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([204]));
  for (let round = 0; round < 3; round += 1) {
    await server.sweep();
    server.clock.advance(2 * MINUTE);
  }

  assert.equal(gateway.mock.callCount(), 2);
  assert.deepEqual(refundsOf(server, payment), [118_000]);
  assert.equal(await placesLeft(traveller, excursion), 20);
  assert.equal((await salesOf(server, traveller, 'excursion_cancelled')).length, 1);
  assert.equal((await tripOf(traveller)).excursion_bookings[0].status, 'cancelled');
});

test('only its own booking can cancel an excursion, and only until 24 h before', async () => {
  const { traveller, outing } = await booked();
  assert.equal((await cancel(await server.traveller(), outing)).status, 404);

  server.clock.set(msOf(outing.starts_at) - 24 * HOUR);
  assert.deepEqual(refusal(await cancel(traveller, outing)), [409, 'too_late_to_cancel']);
  server.clock.advance(-MINUTE);
  assert.equal((await cancel(traveller, outing)).status, 204);
});

test('a changed excursion or date reaches the trips that booked it', async () => {
  const { traveller, excursion } = await booked();
  async function afterImport(kind, row) {
    const etag = (await traveller.get('/trip')).headers.get('ETag');
    await server.import(kind, [row]);
    return (await traveller.get('/trip', { 'If-None-Match': etag })).body.excursion_bookings[0];
  }

  const renamed = await afterImport('excursions', { ...excursion.row, name_en: 'Evening sail' });
  const moved = await afterImport('excursion-dates', { ...excursion.dates[0], time: '18:00' });
  assert.deepEqual([renamed.name, moved.time], ['Evening sail', '18:00']);
  assert.equal(await placesLeft(traveller, excursion), 18);
});

test('a new meeting place is announced, and a new capacity is not', async (t) => {
  const { traveller, excursion } = await booked();
  const queued = t.mock.method(server.context.queue, 'add');
  for (const change of [{ capacity: 30 }, { meeting_place_en: 'Pier 5' }]) {
    await server.import('excursion-dates', [{ ...excursion.dates[0], ...change }]);
  }

  const [push, ...others] = queued.mock.calls.flatMap((call) => call.arguments[2]);
  assert.deepEqual([push.booking_id, others], [traveller.booking.id, []]);
  assert.match(push.alert.texts.en.body, /at 17:30\. Place: Pier 5$/);
});
