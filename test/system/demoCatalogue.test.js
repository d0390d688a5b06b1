import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCatalogue } from '@solferd/dev/demo/catalogue/index.js';
import { readTable } from '@solferd/dev/demo/content/index.js';
import { PRODUCT_TYPES } from '@solferd/rules/booking.js';
import airportData from 'airport-data-js';
import { groupBy, keyBy, omit, uniq } from 'es-toolkit';

const NOW = new Date('2027-01-07T12:00Z');
const catalogue = await buildCatalogue(NOW);

const distinct = (rows, column) => uniq(rows.map((row) => row[column])).sort();
const rowsAt = (ref, kind) => catalogue[kind].filter(({ destination }) => destination === ref);

test('there are 200 destinations and 1,000 products, with departures all through a year', () => {
  assert.ok(distinct(catalogue.destinations, 'ref').length >= 200);
  assert.ok(catalogue.products.length >= 1000);
  assert.deepEqual(distinct(catalogue.departures, 'product'), distinct(catalogue.products, 'ref'));
  assert.ok(uniq(catalogue.departures.map(({ date }) => date.slice(0, 7))).length >= 12);
});

test('each destination lies within a transfer of its airport', async () => {
  const KM_PER_DEGREE = 111;
  for (const { ref, airport, lat, lng } of readTable('destinations')) {
    const [{ latitude, longitude }] = await airportData.getAirportByIata(airport);
    const degrees = Math.hypot(lat - latitude, (lng - longitude) * Math.cos((lat * Math.PI) / 180));
    assert.ok(degrees * KM_PER_DEGREE < 160, ref);
  }
});

test('all prose is written in both languages, and none of it mentions alcohol', () => {
  const prose = {
    destinations: ['tagline', 'roaming'],
    'guide-entries': ['text'],
    tips: ['text'],
    excursions: ['description'],
    hotels: ['description', 'facilities'],
    'hotel-activities': ['title'],
    products: ['facts'],
    rooms: ['description'],
    themes: ['name'],
  };
  for (const [kind, names] of Object.entries(prose)) {
    const pairs = catalogue[kind].flatMap((row) =>
      names.map((name) => [row[`${name}_nb`], row[`${name}_en`]]),
    );
    assert.deepEqual(
      pairs.filter(([nb, en]) => !nb || !en || String(nb) === String(en)),
      [],
      kind,
    );
  }
  const words = new Set(
    JSON.stringify(omit(catalogue, ['tax-free', 'flights', 'departures']))
      .toLowerCase()
      .split(/\P{L}+/u),
  );
  assert.deepEqual(
    ['wine', 'vin', 'beer', 'øl', 'bar', 'pub', 'cocktail'].filter((word) => words.has(word)),
    [],
  );
});

test('each of the twelve main destinations has every kind of content', () => {
  const main = catalogue.destinations.filter(({ featured_rank }) => featured_rank);
  assert.equal(main.length, 12);
  for (const { ref, guide_intro_nb, guide_intro_en } of main) {
    assert.ok(guide_intro_nb && guide_intro_en, ref);
    assert.deepEqual(distinct(rowsAt(ref, 'products'), 'type'), PRODUCT_TYPES.toSorted(), ref);
    assert.equal(distinct(rowsAt(ref, 'guide-entries'), 'section').length, 4, ref);
    assert.equal(distinct(rowsAt(ref, 'tips'), 'category').length, 4, ref);
    assert.ok(rowsAt(ref, 'excursions').length >= 3, ref);
  }
});

test('the products of a destination differ in name and in first picture', () => {
  for (const { ref } of catalogue.destinations) {
    const products = rowsAt(ref, 'products');
    assert.equal(distinct(products, 'name_nb').length, products.length, ref);
    assert.equal(
      uniq(products.map(({ media_urls }) => media_urls[0])).length,
      products.length,
      ref,
    );
  }
});

test('each type of product has the flights, rooms and fares that fit it', () => {
  const products = keyBy(catalogue.products, ({ ref }) => ref);
  const rooms = groupBy(catalogue.rooms, ({ product }) => product);
  const shapes = catalogue.departures.map(({ product, price, home_flight, start_time }) =>
    [
      `${products[product].type}:`,
      price > 0 && 'fare',
      home_flight && 'flights',
      start_time && 'start',
      rooms[product] && (rooms[product][0].price > 0 ? 'paid-room' : 'included-room'),
    ]
      .filter(Boolean)
      .join(' '),
  );
  assert.deepEqual(uniq(shapes).sort(), [
    'cruise: fare start included-room',
    'flight: fare flights',
    'hotel: start paid-room',
    'package: fare flights included-room',
  ]);
});

test('a catalogue has the size asked for, and is the same for the same seed', async () => {
  const build = (seed) =>
    buildCatalogue(NOW, { productCount: 1500, departuresPerProduct: 2, seed });
  const { products, departures } = await build(7);
  assert.deepEqual([products.length, departures.length], [1500, 3000]);
  assert.deepEqual((await build(7)).departures, departures);
  assert.notDeepEqual((await build(8)).products, products);
});
