import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { MINUTE } from '@solferd/rules/dates.js';
import { EVENTS } from '@solferd/rules/events.js';
import { ask, lengthenThread, makeResort, reply, written } from '@solferd/test/support/chat.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { omit, range } from 'es-toolkit';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());
afterEach(() => server.clock.reset());

async function meet(options) {
  const resort = await makeResort(server);
  return { resort, traveller: await resort.traveller(options), guide: await resort.guide() };
}

const history = async (traveller, query = '') =>
  (await traveller.get(`/thread/messages${query}`)).body;
const listed = async (guide, query = '') =>
  (await guide.get(`/threads${query}`)).body.items.map(({ id }) => id);

test('a question reaches the guide at once, and the reply answers the thread', async () => {
  const { traveller, guide } = await meet();
  const [phone, desk] = await Promise.all([traveller.connect(), guide.connect()]);
  assert.deepEqual(await history(traveller), { thread: null, items: [] });

  const question = written(`Where's the <b>bus</b>? 🚌`);
  phone.send(EVENTS.messageSend, question);
  const { client_id, delivered, thread_id } = await phone.next(EVENTS.messageDelivered);
  assert.deepEqual([client_id, delivered], [question.client_id, true]);
  assert.equal((await desk.next(EVENTS.messageNew)).text, question.text);
  assert.equal((await desk.next(EVENTS.alert)).path, `/thread/${thread_id}`);
  await phone.next(EVENTS.messageNew);

  desk.send(EVENTS.messageSend, written('Outside at 9.', { thread_id }));
  const answer = await phone.next(EVENTS.messageNew);
  assert.deepEqual([answer.number, answer.sender_name], [2, 'Maja Lund']);
  const { thread } = await phone.next(EVENTS.threadAnswered);
  assert.deepEqual([thread.status, thread.first_unanswered_at], ['answered', null]);
  assert.deepEqual((await phone.next(EVENTS.alert)).texts.nb, {
    title: 'Maja Lund har svart',
    body: 'Outside at 9.',
  });
  assert.deepEqual(await listed(guide), []);
  assert.deepEqual(await listed(guide, '?status=answered'), [thread_id]);
});

test('case 12: a message that is sent again is stored once, and leaves the clock alone', async () => {
  const { traveller, guide } = await meet();
  const message = written('Is the pool heated?');
  const { body: first } = await traveller.post('/thread/messages', message);

  server.clock.advance(5 * MINUTE);
  const phone = await traveller.connect();
  phone.send(EVENTS.messageSend, message);
  assert.deepEqual(await phone.next(EVENTS.messageDelivered), first);

  await reply(guide, first, 'Yes.');
  const { body: late } = await traveller.post('/thread/messages', message);
  assert.deepEqual([late.id, late.thread.status], [first.id, 'answered']);
  assert.equal((await history(traveller)).items.length, 2);
});

test('messages that race each other and their own copies are numbered once, with no gap', async () => {
  const { traveller, guide } = await meet();
  const thrice = (client, path) =>
    range(10)
      .map((n) => written(`Message ${n}`))
      .flatMap((message) => range(3).map(() => client.post(path, message)));

  const first = await Promise.all(thrice(traveller, '/thread/messages'));
  const second = await Promise.all([
    ...thrice(traveller, '/thread/messages'),
    ...thrice(guide, `/threads/${first[0].body.thread_id}/messages`),
  ]);
  assert.ok([...first, ...second].every(({ status }) => status === 200));
  const { items } = await history(traveller);
  assert.deepEqual(
    items.map(({ number }) => number),
    range(1, 31),
  );
});

test('the longest message gets through whole, and a bad one is refused by name', async () => {
  const { traveller, guide } = await meet();
  const [phone, desk] = await Promise.all([traveller.connect(), guide.connect()]);
  for (const text of ['', '  ', 'a'.repeat(1001), 'a\0b', 7, undefined]) {
    const message = written(text);
    phone.send(EVENTS.messageSend, message);
    const { code, client_id, status } = await phone.next(EVENTS.error);
    assert.deepEqual([code, client_id, status], ['invalid_request', message.client_id, 400]);
  }
  desk.send(EVENTS.messageSend, written('To nobody'));
  assert.equal((await desk.next(EVENTS.error)).code, 'not_found');

  phone.send(EVENTS.messageSend, written('🌞'.repeat(1000)));
  assert.equal((await desk.next(EVENTS.messageNew)).text, '🌞'.repeat(1000));
  assert.equal((await desk.next(EVENTS.alert)).texts.en.body, `${'🌞'.repeat(119)}…`);
});

test('history comes a page at a time: the latest, or those after a number', async () => {
  const { traveller } = await meet();
  await lengthenThread(server, await ask(traveller, 'Hello'), 250);
  const numbers = async (query) =>
    (await history(traveller, query)).items.map(({ number }) => number);

  assert.deepEqual(await numbers(), range(151, 251));
  assert.deepEqual(await numbers('?after=0'), range(1, 101));
  assert.deepEqual(await numbers('?after=248'), [249, 250]);
  assert.deepEqual(await numbers('?after=1000000000'), []);
  assert.equal((await traveller.get('/thread/messages?after=1e12')).status, 400);
});

test('closing is refused over an unseen message, and a new message reopens the thread', async () => {
  const { traveller, guide } = await meet();
  const phone = await traveller.connect();
  const { thread_id } = await ask(traveller, 'Thanks');
  await ask(traveller, 'One more thing');
  const close = (seen_number) => guide.post(`/threads/${thread_id}/close`, { seen_number });

  assert.equal((await close(1)).body.error.code, 'unseen_message');
  assert.equal((await close(2)).body.thread.first_unanswered_at, null);
  assert.equal((await phone.next(EVENTS.threadClosed)).thread.status, 'closed');
  assert.deepEqual(await listed(guide, '?status=closed'), [thread_id]);
  assert.equal((await ask(traveller, 'And another')).thread.status, 'open');
});

test('the inbox puts the longest wait first, and those not on their trip last', async () => {
  const resort = await makeResort(server);
  const ids = [];
  for (const departs_in_min of [-30_000, 30_000, -3000, -4000]) {
    ids.push((await ask(await resort.traveller({ departs_in_min }), 'Hello')).thread_id);
    server.clock.advance(MINUTE);
  }
  const [home, notYetLeft, longest, latest] = ids;
  assert.deepEqual(await listed(await resort.guide()), [longest, latest, notYetLeft, home]);
});

test('a long inbox comes in pages, and its count covers them all', async () => {
  const resort = await makeResort(server);
  const guide = await resort.guide();
  await Promise.all(range(31).map(async () => ask(await resort.traveller(), 'Hello')));

  const first = (await guide.get('/threads')).body;
  const last = (await guide.get(`/threads?cursor=${first.next_cursor}`)).body;
  assert.deepEqual([last.items.length, last.next_cursor], [1, null]);
  assert.equal(new Set([...first.items, ...last.items].map(({ id }) => id)).size, 31);
  assert.equal((await guide.get('/inbox')).body.waiting, 31);
});

test('a guide sees nothing of another destination, nor a traveller of another booking', async () => {
  const { resort, traveller, guide } = await meet();
  const stranger = await (await makeResort(server)).guide();
  const neighbour = await resort.traveller();
  const [desk, ...others] = await Promise.all(
    [guide, stranger, neighbour].map((client) => client.connect()),
  );
  const { thread_id } = await ask(traveller, 'Our room is 214');
  await desk.next(EVENTS.messageNew);

  const path = `/threads/${thread_id}`;
  const tries = (client) =>
    Promise.all([
      client.get(`${path}/messages`),
      client.get(`${path}/booking`),
      client.post(`${path}/messages`, written('Hello')),
      client.post(`${path}/close`, { seen_number: 1 }),
    ]).then((answers) => answers.map(({ status }) => status));
  assert.deepEqual(await tries(stranger), [404, 404, 404, 404]);
  assert.deepEqual(await tries(neighbour), [403, 403, 403, 403]);
  assert.deepEqual(await listed(stranger), []);
  for (const { frames } of others) assert.equal(frames.length, 1);

  for (const socket of others) socket.send(EVENTS.messageSend, written('Hello', { thread_id }));
  assert.equal((await others[0].next(EVENTS.error)).code, 'not_found');
  assert.notEqual((await others[1].next(EVENTS.messageDelivered)).thread_id, thread_id);
  assert.equal((await history(traveller)).items.length, 1);
});

test('a thread follows its booking to another destination', async () => {
  const { traveller, guide } = await meet();
  const elsewhere = await makeResort(server);
  const { thread_id } = await ask(traveller, 'Hello');
  const { destination } = elsewhere;
  await server.import('bookings', [
    { ...omit(traveller.booking, ['id']), destination, hotel: `${destination}-1` },
  ]);
  assert.deepEqual(await listed(guide), []);
  assert.deepEqual(await listed(await elsewhere.guide()), [thread_id]);
});
