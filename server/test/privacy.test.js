import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { DAY, msOf } from '@solferd/rules/dates.js';
import { CLOSE_CODES, EVENTS } from '@solferd/rules/events.js';
import { fillList } from '@solferd/test/support/lists.js';
import { startTestServer } from '@solferd/test/support/server.js';
import sql from 'sql-template-tag';

import { refusal, salesOf, tripOf } from './support/ledger.js';
import { bookInApp, rowOf } from './support/operator.js';

let server;
before(async () => (server = await startTestServer()));
afterEach(() => server.clock.reset());
after(() => server.stop());

async function tablesHolding(text) {
  const tables = await server.context.db.all(sql`
    select tablename from pg_tables where schemaname = 'public'
      and strpos(table_to_xml(tablename::regclass, false, false, '')::text, ${text}) > 0 order by 1`);
  return tables.map(({ tablename }) => tablename);
}

async function leaveTraces(text) {
  const traveller = await server.traveller({ departs_in_min: -3000 });
  await traveller.post('/thread/messages', { client_id: 'a', text });
  await traveller.post('/tips', { category: 'beach', author_label: 'Ingrid', text });
  await traveller.put('/session/push', { token: text, platform: 'ios', topics: [] });
  await fillList(server.context, traveller.booking, 'pack', [text]);
  return traveller;
}

test("deleting my data makes the guide's app refetch its inbox", async () => {
  const traveller = await leaveTraces('a-question');
  const guideSocket = await (await server.guide()).connect();

  await traveller.delete('/my-data');
  assert.deepEqual(await guideSocket.next(EVENTS.ready), {});
});

test('deleting my data ends every session, and takes my words and push token at once', async () => {
  const traveller = await leaveTraces('my-words');
  await leaveTraces('their-words');
  const second = await server.signIn(traveller.booking);
  const phone = await second.connect();

  assert.equal((await traveller.delete('/my-data')).status, 204);
  assert.deepEqual(refusal(await second.get('/trip')), [401, 'signed_out']);
  assert.equal(await phone.closed, CLOSE_CODES.signedOut);
  assert.deepEqual(await tablesHolding('my-words'), []);
  assert.deepEqual(await tablesHolding('their-words'), [
    'list_items',
    'messages',
    'sessions',
    'tips',
  ]);

  await server.sweep();
  const again = await server.signIn(traveller.booking);
  assert.deepEqual((await tripOf(again)).payments, traveller.trip.payments);
  await again.delete('/my-data');
  assert.equal((await salesOf(server, traveller, 'erasure')).length, 1);
});

test('contacts go when the trip is over, from the feed too', async () => {
  const [traveller, other] = [await bookInApp(server), await bookInApp(server)];
  const { contact_email, ends_at } = traveller.booking;
  await traveller.delete('/my-data');
  const again = await server.signIn(traveller.booking);

  server.clock.set(ends_at);
  await server.sweep();
  assert.deepEqual(await tablesHolding(contact_email), []);
  assert.equal((await salesOf(server, traveller, 'booking'))[0].contact_phone, null);
  assert.deepEqual(await tablesHolding(other.booking.contact_email), ['sales', 'users']);
  assert.equal((await again.get('/trip')).status, 401);
});

test('after the trip contacts go at once, and no import brings them back', async () => {
  const { booking, ...traveller } = await server.traveller({ departs_in_min: -20_000 });
  await traveller.delete('/my-data');

  assert.equal((await server.import('bookings', [rowOf(booking, { total_amount: 1 })])).changed, 1);
  const scrubbed = rowOf(booking, { total_amount: 1, contact_email: null, contact_phone: null });
  assert.equal((await server.import('bookings', [scrubbed])).changed, 0);
  assert.deepEqual(await tablesHolding(booking.contact_email), []);
  assert.deepEqual(await tablesHolding(booking.contact_phone), []);
});

test('expired codes are cleared, and sessions 90 days after the trip', async () => {
  const traveller = await server.traveller();
  const { booking_number, contact_email: contact } = traveller.booking;
  const { body } = await server.visitor.post('/auth/start', { booking_number, contact });
  async function statusAfter(days) {
    server.clock.set(msOf(traveller.trip.booking.ends_at) + days * DAY);
    await server.sweep();
    return (await traveller.get('/session')).status;
  }

  assert.deepEqual(await tablesHolding(body.challenge_id), ['sign_in_challenges']);
  assert.equal(await statusAfter(89), 200);
  assert.deepEqual(await tablesHolding(body.challenge_id), []);
  assert.equal(await statusAfter(91), 401);
});
