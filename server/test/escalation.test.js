import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { HOUR, MINUTE, msOf } from '@solferd/rules/dates.js';
import { EVENTS } from '@solferd/rules/events.js';
import { ask, makeResort, reply } from '@solferd/test/support/chat.js';
import { waitUntil } from '@solferd/test/support/waitUntil.js';
import { startTestServer } from '@solferd/test/support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());
afterEach(() => server.clock.reset());

async function isEscalatedAt(instant, traveller) {
  server.clock.set(instant);
  await Promise.all([server.sweep(), server.sweep()]);
  return Boolean((await traveller.get('/thread/messages')).body.thread.escalated_at);
}

// The server's own sweep may have taken the thread first, and not yet have committed.
const escalatesAt = (instant, traveller) =>
  waitUntil(async () => assert.ok(await isEscalatedAt(instant, traveller)));

const mailedAbout = ({ booking }) =>
  server.outbox.items
    .filter(
      ({ subject, text }) => /30 minut/.test(subject) && text.includes(booking.booking_number),
    )
    .map(({ to }) => to)
    .sort();

/** Gives the instant of a time of day on the trip's last day. */
const lastDayOf =
  ({ trip }) =>
  (hours, minutes = 0) =>
    msOf(trip.booking.ends_at) - (24 - hours) * HOUR + minutes * MINUTE;

test('case 19: a closed "Thanks" is never escalated, and two later questions are once', async () => {
  const resort = await makeResort(server);
  const traveller = await resort.traveller();
  const guides = [await resort.guide(), await resort.guide({ language: 'nb' })];
  const [phone, desk] = await Promise.all([traveller.connect(), guides[0].connect()]);
  const at = lastDayOf(traveller);

  server.clock.set(at(10));
  const { thread_id } = await ask(traveller, 'Thanks');
  server.clock.set(at(10, 5));
  await guides[0].post(`/threads/${thread_id}/close`, { seen_number: 1 });
  assert.equal(await isEscalatedAt(at(10, 31), traveller), false);

  server.clock.set(at(14));
  const { sent_at } = await ask(traveller, 'When does the bus leave?');
  server.clock.set(at(14, 10));
  await ask(traveller, 'And from where?');
  assert.equal(await isEscalatedAt(at(14, 29), traveller), false);
  await escalatesAt(msOf(sent_at) + 30 * MINUTE, traveller);
  await escalatesAt(at(15, 30), traveller);

  await Promise.all([phone, desk].map((socket) => socket.next(EVENTS.threadEscalated)));
  const addresses = guides.map(({ guide }) => guide.email).sort();
  await waitUntil(() => assert.deepEqual(mailedAbout(traveller), addresses));
  assert.equal(desk.frames.filter(({ type }) => type === EVENTS.threadEscalated).length, 1);
  assert.deepEqual(
    desk.frames.filter(({ type }) => type === EVENTS.alert).map(({ data }) => data.texts.en.title),
    [
      'Ingrid Solheim has a question',
      'Ingrid Solheim has a question',
      'Ingrid Solheim has waited 30 minutes',
    ],
  );
});

test("an early question counts from the trip's start, and with no guides goes to the duty address", async () => {
  const traveller = await (await makeResort(server)).traveller({ departs_in_min: 10_000 });
  await ask(traveller, 'Can we borrow a cot?');
  const start = msOf(traveller.trip.booking.starts_at);

  assert.equal(await isEscalatedAt(start + 29 * MINUTE, traveller), false);
  await escalatesAt(start + 30 * MINUTE, traveller);
  await waitUntil(() => assert.deepEqual(mailedAbout(traveller), ['duty@example.com']));
});

test('nothing is escalated after the last day, or for a cancelled booking', async () => {
  const resort = await makeResort(server);
  const [leaving, cancelled] = [
    await resort.traveller(),
    await resort.traveller({ cancelled: true }),
  ];
  const at = lastDayOf(leaving);

  await ask(cancelled, 'When do we get our money back?');
  assert.equal(await isEscalatedAt(at(23, 45), cancelled), false);
  await ask(leaving, 'We left a charger in the room');
  assert.equal(await isEscalatedAt(at(24, 16), leaving), false);
});

test("each wait is judged by itself, and today's share counts each once", async () => {
  const resort = await makeResort(server);
  const [traveller, guide] = [await resort.traveller(), await resort.guide()];
  const at = lastDayOf(traveller);
  const today = async () => (await guide.get('/inbox')).body.today;
  await reply(guide, await ask(traveller, 'Days ago'), 'In time');

  server.clock.set(at(9));
  assert.deepEqual(await today(), { promised: 0, kept: 0 });
  await reply(guide, await ask(traveller, 'First'), 'In time');
  const second = await ask(traveller, 'Second');
  await escalatesAt(at(9, 31), traveller);
  assert.equal((await reply(guide, second, 'Late')).thread.escalated_at, null);
  await ask(traveller, 'Third');
  await escalatesAt(at(10, 2), traveller);
  assert.deepEqual(await today(), { promised: 3, kept: 1 });
});
