import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { EVENTS } from '@solferd/rules/events.js';
import { MAX_LIST_ITEMS } from '@solferd/rules/limits.js';
import { fillList } from '@solferd/test/support/lists.js';
import { startTestServer } from '@solferd/test/support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const edit = (client, fields) =>
  client.post('/lists/edits', { client_id: randomUUID(), ...fields });

const adding = (text, id = randomUUID()) => ({
  action: 'add',
  id,
  list: 'pack',
  text,
  done: false,
  position: -1,
});

const itemsOf = async (client) => (await client.get('/trip')).body.list_items;
const textsOf = (items) => items.map(({ text }) => text).join('\n');
const defaultsFor = async (options) => textsOf((await server.traveller(options)).trip.list_items);

test('the default items fit the party, the length and the language of the trip', async () => {
  const bornYearsAgo = (years) => `${new Date().getFullYear() - years}-01-01`;
  const travellers = [40, 7, 0].map((age) => ({ name: 'Kim Lie', birth_date: bornYearsAgo(age) }));
  const family = await defaultsFor({ travellers, nights: 14, language: 'nb' });
  for (const wanted of [/Solkrem/, /Bleier/, /Kosedyr/, /Vaskemiddel/])
    assert.match(family, wanted);

  const couple = await defaultsFor({ nights: 3 });
  assert.match(couple, /Sunscreen/);
  assert.doesNotMatch(couple, /Nappies|Cuddly toy|detergent|plants|Seasickness/);
  assert.match(await defaultsFor({ type: 'cruise', hotel: null }), /Seasickness/);
});

test('the default items fit the season', async () => {
  const place = { name_nb: 'Tromsø', country_nb: 'Norge', lng: 19, time_zone: 'Europe/Oslo' };
  await server.import('destinations', [
    { ...place, ref: 'measured', lat: 69, air_c: [-2, -2, 0, 3, 8, 13, 16, 14, 10, 5, 1, -1] },
    { ...place, ref: 'southern', lat: -40 },
  ]);
  await server.import(
    'hotels',
    ['measured', 'southern'].map((destination) => ({
      ref: `${destination}-1`,
      destination,
      name: 'Hotel Aurora',
      address: 'Storgata 1',
      description_nb: 'Ved havna.',
      lat: 69,
      lng: 19,
    })),
  );
  const year = new Date().getFullYear() + 1;
  const stay = (destination, month) =>
    defaultsFor({
      destination,
      type: 'hotel',
      out_flight: null,
      home_flight: null,
      start_date: `${year}-${month}-10`,
      end_date: `${year}-${month}-13`,
    });

  const winter = await stay('measured', '01');
  assert.match(winter, /Woollen underwear/);
  assert.match(winter, /Clothes for 4 days/);
  assert.doesNotMatch(winter, /Sunscreen|Passports|airport/);
  assert.match(await stay('measured', '07'), /rain jacket/);
  assert.match(await stay('southern', '01'), /Sunscreen/);
});

test('defaults are seeded once, and never come back once deleted', async () => {
  const traveller = await server.traveller();
  const seeded = traveller.trip.list_items;
  assert.deepEqual(await itemsOf(await server.signIn(traveller.booking)), seeded);

  for (const { id } of seeded) await edit(traveller, { action: 'delete', id });
  assert.deepEqual(await itemsOf(await server.signIn(traveller.booking)), []);
});

test("an edit answers the item and the new revision, which the partner's phone is told", async () => {
  const traveller = await server.traveller();
  const partner = await server.signIn(traveller.booking);
  const socket = await partner.connect();
  const [item] = traveller.trip.list_items;

  const { body } = await edit(traveller, { action: 'change', id: item.id, done: true });
  const revision = traveller.trip.booking.revision + 1;
  assert.deepEqual(body, { revision, id: item.id, item: { ...item, done: true } });
  assert.deepEqual(await socket.next(EVENTS.tripChanged), { revision });
  assert.deepEqual((await itemsOf(partner))[0], body.item);
  socket.close();
});

test('an edit that is sent again does not undo a later one', async () => {
  const traveller = await server.traveller();
  const add = { client_id: randomUUID(), ...adding('Snorkel') };
  const tick = { client_id: randomUUID(), action: 'change', id: add.id, done: true };
  const twice = await Promise.all([edit(traveller, add), edit(traveller, add)]);
  assert.deepEqual(twice[0].body.item, twice[1].body.item);

  await edit(traveller, tick);
  await edit(traveller, { action: 'change', id: add.id, done: false });
  assert.equal((await edit(traveller, tick)).body.item.done, false);

  await edit(traveller, { action: 'delete', id: add.id });
  assert.equal((await edit(traveller, add)).body.item, null);
});

test('undoing a delete keeps what the partner did to the item meanwhile', async () => {
  const traveller = await server.traveller();
  const item = traveller.trip.list_items[2];
  await edit(traveller, { action: 'delete', id: item.id });
  await edit(traveller, { action: 'change', id: item.id, done: true });
  await edit(traveller, { action: 'add', ...item });
  assert.deepEqual((await itemsOf(traveller))[2], { ...item, done: true });
});

test('text is 1 to 120 storable characters, and a position fits its column', async () => {
  const traveller = await server.traveller();
  const wrong = [{ text: ' ' }, { text: 'x'.repeat(121) }, { text: 'a\0' }, { position: 2 ** 31 }];
  for (const fields of [...wrong, { list: 'shop' }, { id: '7' }, { action: 'burn' }]) {
    const { status } = await edit(traveller, { ...adding('Hat'), ...fields });
    assert.equal(status, 400, JSON.stringify(fields));
  }
  const longest = `'); <b>🏖️ ${'x'.repeat(120)}`.slice(0, 120);
  assert.equal((await edit(traveller, adding(longest))).body.item.text, longest);
});

test("one booking's token changes nothing on another's lists", async () => {
  const [owner, stranger] = [await server.traveller(), await server.traveller()];
  const [{ id }] = owner.trip.list_items;
  assert.equal((await edit(stranger, { action: 'delete', id })).status, 404);
  assert.equal((await edit(stranger, adding('Mine', id))).body.item.text, 'Mine');
  assert.deepEqual(await itemsOf(owner), owner.trip.list_items);
});

test('of many adds at once to a list with one place left, one is taken', async () => {
  const booking = await server.makeBooking();
  const texts = Array.from({ length: MAX_LIST_ITEMS - 1 }, (_, at) => `Thing ${at}`);
  await fillList(server.context, booking, 'pack', texts);
  const traveller = await server.signIn(booking);

  const answers = await Promise.all(['a', 'b', 'c'].map((text) => edit(traveller, adding(text))));
  const refusals = answers.flatMap(({ body }) => body.error?.code ?? []);
  assert.deepEqual(refusals, ['list_full', 'list_full']);
  assert.equal((await edit(traveller, { ...adding('Visa'), list: 'check' })).status, 200);
});
