import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import {
  additions,
  latestRevision,
  moves,
  shownItems,
  skipsChanges,
} from '@solferd/rules/lists.js';
import { fillList } from '@solferd/test/support/lists.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { pick } from 'es-toolkit';
import fc from 'fast-check';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const fetchTrip = async (client) => (await client.get('/trip')).body;

/** A phone that keeps its lists by the app's rules, with each step of the network in our hands. */
async function openPhone(booking) {
  const client = await server.signIn(booking);
  let trip = await fetchTrip(client);
  const [answers, queue, sent, deleted, slowTrips] = [[], [], [], [], []];

  const items = () => shownItems(trip, answers, queue);
  const enqueue = (...edits) =>
    queue.push(...edits.map((edit) => ({ ...edit, client_id: randomUUID() })));
  const withItem = (act) => (n) => items().length > 0 && act(items()[n % items().length], n);
  const receive = (fetched) =>
    fetched.booking.revision >= trip.booking.revision && (trip = fetched);

  async function post(edit) {
    const { status, body } = await client.post('/lists/edits', edit);
    assert.equal(status, 200);
    sent.push(edit);
    return body;
  }

  async function send() {
    if (queue.length === 0) return;
    const answer = await post(queue.shift());
    if (skipsChanges(trip, answers, answer)) slowTrips.push(await fetchTrip(client));
    answers.push(answer);
  }

  const steps = {
    add: (n) => enqueue(...additions('pack', items(), [{ id: randomUUID(), text: `New ${n}` }])),
    tick: withItem(({ id, done }) => enqueue({ action: 'change', id, done: !done })),
    rename: withItem(({ id }, n) => enqueue({ action: 'change', id, text: `Renamed ${n}` })),
    move: withItem(({ id }, n) => enqueue(...moves(items(), id, (n >> 4) % items().length))),
    remove: withItem((item) => deleted.push(item) && enqueue({ action: 'delete', id: item.id })),
    undo: () => deleted.length > 0 && enqueue({ ...deleted.pop(), action: 'add' }),
    send,
    sendAndLoseAnswer: () => queue.length > 0 && post(queue[0]),
    repeatOldRequest: (n) => sent.length > 0 && post(sent[n % sent.length]),
    askForTrip: async () => slowTrips.push(await fetchTrip(client)),
    receiveTrip: (n) => slowTrips.splice(n % slowTrips.length, 1).forEach(receive),
  };

  return {
    steps,
    items,
    serverTrip: () => fetchTrip(client),
    async sendAll() {
      while (queue.length > 0) await send();
    },
    /** As the app does, it fetches the trip only if it doesn't have that revision already. */
    async hearOf(revision) {
      if (latestRevision(trip, answers) !== revision) receive(await fetchTrip(client));
      slowTrips.forEach(receive);
    },
  };
}

const asSeen = (items) => items.map((item) => pick(item, ['id', 'text', 'done']));

const EDITS = ['add', 'tick', 'rename', 'move', 'remove', 'undo'];
const MISHAPS = ['sendAndLoseAnswer', 'repeatOldRequest', 'askForTrip', 'receiveTrip'];

test("however two phones' edits interleave or repeat, both end with the server's list", async () => {
  const step = fc.oneof(
    fc.constantFrom(...EDITS),
    fc.constant('send'),
    fc.constantFrom(...MISHAPS),
  );
  const story = fc.array(fc.tuple(fc.nat(1), step, fc.nat(255)), { maxLength: 50, size: 'max' });

  await fc.assert(
    fc.asyncProperty(story, async (events) => {
      const booking = await server.makeBooking();
      await fillList(server.context, booking, 'pack', ['Hat', 'Towel', 'Book']);
      const phones = [await openPhone(booking), await openPhone(booking)];

      for (const [who, name, n] of events) await phones[who].steps[name](n);
      for (const phone of phones) await phone.sendAll();

      const truth = await phones[0].serverTrip();
      for (const phone of phones) {
        await phone.hearOf(truth.booking.revision);
        assert.deepEqual(asSeen(phone.items()), asSeen(truth.list_items));
      }
    }),
    { seed: 2027, numRuns: 25 },
  );
});
