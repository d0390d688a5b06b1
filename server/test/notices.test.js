import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { EVENTS } from '@solferd/rules/events.js';
import { ask, makeResort, written } from '@solferd/test/support/chat.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { omit, range } from 'es-toolkit';
import sql from 'sql-template-tag';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const history = async (traveller) => (await traveller.get('/thread/messages')).body;

test("a notice makes a colleague's app refetch its open thread", async () => {
  const resort = await makeResort(server);
  await resort.traveller();
  const sender = await resort.guide();
  const colleagueSocket = await (await resort.guide()).connect();

  await sender.post('/notices', written('The pool opens at nine.'));
  assert.deepEqual(await colleagueSocket.next(EVENTS.ready), {});
});

test('a notice to 300 bookings arrives once in each, and stops no reply clock', async () => {
  const resort = await makeResort(server);
  const [waiting, guide] = [await resort.traveller(), await resort.guide()];
  await server.import(
    'bookings',
    range(299).map((n) => ({
      ...omit(waiting.booking, ['id']),
      booking_number: String(10_000_000 + n),
    })),
  );
  const question = await ask(waiting, 'When is dinner?');
  const phone = await waiting.connect();

  const notice = written('The beach is closed today.');
  const answers = await Promise.all(range(3).map(() => guide.post('/notices', notice)));
  for (const { body } of answers) assert.deepEqual(body, { bookings: 300 });
  assert.deepEqual(
    await server.context.db.one(sql`
      select count(*) as copies, count(distinct thread_id) as threads
      from messages where client_id = ${notice.client_id}`),
    { copies: 300, threads: 300 },
  );

  const { text, is_notice, thread } = await phone.next(EVENTS.messageNew);
  assert.deepEqual([text, is_notice], [notice.text, true]);
  assert.deepEqual([thread.status, thread.first_unanswered_at], ['open', question.sent_at]);
  assert.equal((await phone.next(EVENTS.alert)).texts.en.title, 'Notice from Maja Lund');

  const { items } = (await guide.get('/threads')).body;
  assert.deepEqual(
    items.map(({ latest }) => latest.text),
    [question.text],
  );
  assert.deepEqual((await guide.get('/threads?status=closed')).body.items, []);
  assert.equal(phone.frames.filter(({ type }) => type === EVENTS.alert).length, 1);
});

test('a notice reaches those here now, at its hotel or on its flight, and nobody else', async () => {
  const [resort, elsewhere] = [await makeResort(server), await makeResort(server)];
  const guide = await resort.guide();
  const arriving = await resort.traveller({ departs_in_min: 3000 });
  const travellers = {
    arriving,
    beachClub: await resort.traveller(),
    villa: await resort.traveller({ hotel: `${resort.destination}-2` }),
    home: await resort.traveller({ departs_in_min: -30_000 }),
    cancelled: await resort.traveller({ cancelled: true }),
    sameFlight: await elsewhere.traveller({ same_flights_as: arriving.booking.booking_number }),
  };

  const { bookings, hotels, flights } = (await guide.get('/notices/audiences')).body;
  assert.deepEqual([bookings, hotels[1].name, flights[0].bookings], [2, 'Villa Mirador', 1]);
  const [toHotel, toFlight] = [{ hotel_id: hotels[1].id }, { flight_id: flights[0].id }];
  await guide.post('/notices', written('all'));
  await guide.post('/notices', written('hotel', toHotel));
  await guide.post('/notices', written('flight', toFlight));

  const both = await guide.post('/notices', written('both', { ...toHotel, ...toFlight }));
  assert.equal(both.status, 400);
  const foreign = await (await elsewhere.guide()).post('/notices', written('foreign', toHotel));
  assert.equal(foreign.body.error.code, 'no_recipients');

  const received = {};
  for (const [name, traveller] of Object.entries(travellers)) {
    received[name] = (await history(traveller)).items.map(({ text }) => text);
  }
  assert.deepEqual(received, {
    arriving: ['flight'],
    beachClub: ['all'],
    villa: ['all', 'hotel'],
    home: [],
    cancelled: [],
    sameFlight: [],
  });
});
