import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { MINUTE } from '@solferd/rules/dates.js';
import { CLOSE_CODES, EVENTS } from '@solferd/rules/events.js';
import sql from 'sql-template-tag';

import { ask, makeResort, written } from '../support/chat.js';
import { createClient } from '../support/client.js';
import { waitUntil } from '../support/waitUntil.js';
import { startTestServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;
let first;
let second;

const startProcess = () => startServerProcess(server.context.settings.DATABASE_URL);
const through = ({ url }, { token }) => createClient(url, token);

before(async () => {
  server = await startTestServer();
  [first, second] = await Promise.all([startProcess(), startProcess()]);
});

after(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await server.stop();
});

const cutListeners = (db) =>
  db.run(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'solferd-listener'`);

test('two processes deliver to each other, also after their listeners are cut', async () => {
  const resort = await makeResort(server);
  const traveller = through(first, await resort.traveller());
  const guide = through(second, await resort.guide());
  const [phone, desk] = await Promise.all([traveller.connect(), guide.connect()]);

  phone.send(EVENTS.messageSend, written('Before the cut'));
  const { text, thread_id } = await desk.next(EVENTS.messageNew);
  assert.equal(text, 'Before the cut');

  assert.equal(await cutListeners(server.context.db), 3);
  await ask(traveller, 'During the cut');
  await Promise.all([phone.next(EVENTS.ready), desk.next(EVENTS.ready)]);
  const missed = await guide.get(`/threads/${thread_id}/messages?after=1`);
  assert.equal(missed.body.items[0].text, 'During the cut');

  desk.send(EVENTS.messageSend, written('After the cut', { thread_id }));
  await phone.next(EVENTS.threadAnswered);
  const latest = phone.frames.findLast(({ type }) => type === EVENTS.messageNew);
  assert.equal(latest.data.text, 'After the cut');
});

test('a session whose end went unheard loses its socket when the listener is back', async () => {
  const guide = await server.guide();
  const { closed } = await through(first, guide).connect();
  const { db } = server.context;
  await db.run(sql`delete from sessions where user_id = ${guide.account.id}`);
  await cutListeners(db);
  assert.equal(await closed, CLOSE_CODES.signedOut);
});

test('a wait outlives its process, and is escalated once among several', async () => {
  const resort = await makeResort(server);
  const guide = await resort.guide();
  await ask(through(first, await resort.traveller()), 'Is anyone there?');
  await first.stop('SIGKILL');
  first = await startProcess();
  const desk = await through(first, guide).connect();

  server.clock.advance(31 * MINUTE);
  for (const child of [first, second]) await child.setClock(server.clock.now());
  await desk.next(EVENTS.threadEscalated);
  await server.sweep();

  const mails = () =>
    [...first.sent, ...second.sent, ...server.outbox.items].filter(
      ({ to, subject }) => to === guide.guide.email && subject.includes('waited 30 minutes'),
    );
  await waitUntil(() => assert.equal(mails().length, 1));
  assert.deepEqual((await guide.get('/inbox')).body.today, { promised: 1, kept: 0 });
  assert.equal(desk.frames.filter(({ type }) => type === EVENTS.threadEscalated).length, 1);
});
