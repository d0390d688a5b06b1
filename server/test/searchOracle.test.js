import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { PRODUCT_TYPES } from '@solferd/rules/booking.js';
import { addDays } from '@solferd/rules/dates.js';
import { lowestPriceEach } from '@solferd/rules/pricing.js';
import { SORTS } from '@solferd/rules/search.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { omit, pickBy, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { idFor } from '../models/ids.js';

const TODAY = '2031-03-01';
const PLACES = ['gran-canaria', 'crete'];
const THEMES = ['sun', 'city'];
// Some words are common and some rare, since search reads the two kinds differently.
const NAMES = ['Playa', 'Playa', 'Playa Vista', 'Playa Vista', 'Plaza', 'Vista', 'Villa Oliva'];
const TYPE_BONUS = { package: 3, cruise: 2, hotel: 1, flight: -5 };

const between = (min, max, unit = 1) => fc.noBias(fc.integer({ min, max })).map((n) => n * unit);
const oneOf = (values) => fc.noBias(fc.constantFrom(...values));
const sometimes = (value) => fc.oneof(value, fc.constant(), fc.constant());
const day = between(-3, 60).map((days) => addDays(TODAY, days));

const anyProduct = fc.record({
  type: oneOf(PRODUCT_TYPES),
  destination: oneOf(PLACES),
  name_nb: oneOf(NAMES),
  rating: between(30, 50).map((tenths) => tenths / 10),
  themes: fc.subarray(THEMES),
  on_sale: between(0, 9).map(Boolean),
  rooms: fc.array(
    fc.record({ beds: between(1, 5), price: between(1, 9, 10_050), stock: between(0, 5) }),
    { maxLength: 3 },
  ),
  departures: fc.array(
    fc.record({
      date: day,
      nights: between(1, 7),
      price: between(1, 30, 20_000),
      places: between(0, 20),
    }),
    { maxLength: 24, size: 'max' },
  ),
});

const anyQuery = fc.record({
  q: sometimes(oneOf(['pla', 'playa', 'vi', 'playa vista', 'oliva'])),
  type: sometimes(oneOf(PRODUCT_TYPES)),
  destination: sometimes(sometimes(oneOf(PLACES).map((ref) => idFor('destinations', ref)))),
  theme: sometimes(sometimes(oneOf(THEMES).map((ref) => idFor('themes', ref)))),
  from: sometimes(day),
  to: sometimes(day),
  travellers: fc.oneof(between(1, 2), between(1, 9)),
  sort: oneOf([...SORTS, 'price']),
});

let server;
before(async () => {
  server = await startTestServer();
  server.clock.set(`${TODAY}T10:00:00Z`);
});
after(() => server.stop());

async function importAll(products) {
  const parts = (name, more) =>
    products.flatMap(({ ref, [name]: rows }) =>
      rows.map((row, at) => ({ ref: `${ref}-${at}`, product: ref, ...row, ...more })),
    );
  await server.import(
    'products',
    products.map((product) => ({ ...omit(product, ['rooms', 'departures']), facts_nb: 'Fakta' })),
  );
  await server.import('departures', parts('departures'));
  await server.import('rooms', parts('rooms', { name_nb: 'Rom' }));
}

function isWanted(product, { q = '', type, destination, theme }) {
  const words = product.name_nb.toLowerCase().split(' ');
  return (
    product.on_sale &&
    q.split(' ').every((typed) => words.some((word) => word.startsWith(typed))) &&
    (!type || type === product.type) &&
    (!destination || destination === idFor('destinations', product.destination)) &&
    (!theme || product.themes.some((ref) => theme === idFor('themes', ref)))
  );
}

function priceOf({ type, departures, ...product }, { from = '0', to = '9', travellers }) {
  const rooms = product.rooms.map((room, id) => ({ ...room, id, left: room.stock }));
  const prices = departures
    .filter(({ date }) => date > TODAY && date >= from && date <= to)
    .map((row) => lowestPriceEach(type, { ...row, rooms, places_left: row.places }, travellers));
  return Math.min(...prices.filter(Boolean));
}

function bruteForce(products, query) {
  const cards = products
    .filter((product) => isWanted(product, query))
    .map((product) => ({
      id: idFor('products', product.ref),
      price: priceOf(product, query),
      rating: -product.rating,
      recommended: -Math.round(product.rating * 10) - TYPE_BONUS[product.type],
    }))
    .filter(({ price }) => price < Infinity);
  return sortBy(cards, [query.sort, 'id']).map(({ id, price }) => [id, price]);
}

async function everyPage(query, cursor) {
  const params = new URLSearchParams(pickBy({ ...query, cursor }, Boolean));
  const { items, next_cursor } = (await server.visitor.get(`/search?${params}`)).body;
  const rest = next_cursor ? await everyPage(query, next_cursor) : [];
  return [...items.map((item) => [item.id, item.price_from]), ...rest];
}

const agreesOn = (products, numRuns) =>
  fc.assert(
    fc.asyncProperty(anyQuery, async (query) =>
      assert.deepEqual(await everyPage(query), bruteForce(products, query)),
    ),
    { seed: 2027, numRuns },
  );

test('every page of any search agrees with brute force, also after the catalogue changes', async () => {
  const products = fc
    .sample(anyProduct, { seed: 2027, numRuns: 200 })
    .map((product, at) => ({ ...product, ref: `p${at}` }));
  await importAll(products);
  await agreesOn(products, 150);

  const changed = products.map(({ ref, rooms, departures }, at) => ({
    ...products.at(at - 1),
    ref,
    rooms: rooms.map((room) => (at % 3 ? room : { ...room, stock: 5 - room.stock })),
    departures: departures.map((row) => (at % 4 ? row : { ...row, price: 700_000 - row.price })),
  }));
  await importAll(changed);
  await agreesOn(changed, 60);
});
