import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { addDays } from '@solferd/rules/dates.js';
import { importProduct } from '@solferd/test/support/catalogue.js';
import { createClient } from '@solferd/test/support/client.js';
import { startTestServer } from '@solferd/test/support/server.js';
import sql from 'sql-template-tag';

import { idFor } from '../models/ids.js';
import { todayAtHome } from '../time.js';

const place = (ref, name_nb, name_en, country_nb, country_en, more) => ({
  ref,
  name_nb,
  name_en,
  country_nb,
  country_en,
  lat: 40,
  lng: 10,
  time_zone: 'Europe/Oslo',
  ...more,
});
const PLACES = [
  place('malaga', 'Málaga', 'Málaga', 'Spania', 'Spain', { featured_rank: 2 }),
  place('mallorca', 'Mallorca', 'Mallorca', 'Spania', 'Spain', { aliases: ['Majorca'] }),
  place('tromso', 'Tromsø', 'Tromsø', 'Norge', 'Norway', { featured_rank: 1 }),
  place('alesund', 'Ålesund', 'Ålesund', 'Norge', 'Norway'),
  place('rhodes', 'Rhodos', 'Rhodes', 'Hellas', 'Greece'),
  place('crete', 'Kreta', 'Crete', 'Hellas', 'Greece'),
  place('new-york', 'New York', 'New York', 'USA', 'USA'),
];

let server;
let day;
before(async () => {
  server = await startTestServer();
  const today = todayAtHome(server.context);
  day = (days) => addDays(today, days);
  await server.import('destinations', PLACES);
  for (const { ref } of PLACES)
    await importProduct(server, { ref, name_nb: 'Ferie', destination: ref });
});
after(() => server.stop());

const search = (query) => server.visitor.get(`/search?${new URLSearchParams(query)}`);
const found = async (query, field) => (await search(query)).body.items.map((item) => item[field]);
const placesFor = async (q) => (await found({ q }, 'destination_name')).sort();

async function book(ref, total, card) {
  const { body } = await server.visitor.post('/checkouts', {
    departure_id: idFor('departures', `${ref}-0`),
    travellers: ['Kari Berg', 'Ola Berg'].map((name) => ({ name, birth_date: '1980-01-01' })),
    rooms: [{ room_id: idFor('rooms', `${ref}-0`), count: 1 }],
    contact_email: 'kari@example.com',
    contact_phone: '+4740000000',
    total,
  });
  return createClient(server.url, body.checkout_token).pay(
    { purpose: 'trip', amount: total },
    { card },
  );
}

test('case 15: search forgives accents, case, one typo and the other language', async () => {
  const cases = {
    malaga: 'Málaga',
    tromso: 'Tromsø',
    kreta: 'Crete',
    Crete: 'Crete',
    rodos: 'Rhodes',
    mallorka: 'Mallorca',
  };
  for (const [typed, name] of Object.entries(cases))
    assert.deepEqual(await placesFor(typed), [name], typed);
});

test('generic words around a place are ignored', async () => {
  for (const text of [
    'crete hotel',
    'hotell på Kreta',
    'ferie i Kreta',
    'fra Oslo til Kreta',
    'kreta hot',
  ])
    assert.deepEqual(await placesFor(text), ['Crete'], text);
});

test('a product type in the text filters by that type', async () => {
  await importProduct(server, { ref: 'zuvo-hotel', name_nb: 'Zuvo' });
  await importProduct(server, { ref: 'zuvo-flight', name_nb: 'Zuvo', type: 'flight' });

  assert.deepEqual(await found({ q: 'fly til Zuvo' }, 'type'), ['flight']);
});

test('a place is found by its beginning, country, alias and other spellings', async () => {
  const cases = {
    mal: ['Mallorca', 'Málaga'],
    mallork: ['Mallorca'],
    majorca: ['Mallorca'],
    TROMSØ: ['Tromsø'],
    tromsoe: ['Tromsø'],
    aalesund: ['Ålesund'],
    'Ma\u0301laga': ['Málaga'],
    newyork: ['New York'],
    hellas: ['Crete', 'Rhodes'],
    'kreta, greece': ['Crete'],
    "rhodos' & !(:*\\": ['Rhodes'],
    'kreta spania': [],
    mxllorka: [],
    '𝒜𝒜𝒜 東京都': [],
  };
  for (const [typed, names] of Object.entries(cases))
    assert.deepEqual(await placesFor(typed), names, typed);
});

test('any one letter may be wrong, missing, extra or swapped', async () => {
  const word = 'alesund';
  for (let at = 0; at < word.length; at += 1) {
    const [head, letter, tail] = [word.slice(0, at), word[at], word.slice(at + 1)];
    const swapped = tail.slice(0, 1) + letter + tail.slice(1);
    for (const end of [`x${tail}`, tail, `x${letter}${tail}`, swapped])
      assert.deepEqual(await placesFor(head + end), ['Ålesund'], head + end);
  }
});

test("a hotel's new name is found, and its old one no longer", async () => {
  const hotel = {
    ref: 'h',
    destination: 'gran-canaria',
    address: '1',
    description_nb: 'Fint',
    lat: 1,
    lng: 1,
  };
  await server.import('hotels', [{ ...hotel, name: 'Flamingo' }]);
  const { id } = await importProduct(server, { ref: 'renamed', hotel: 'h' });
  assert.deepEqual(await found({ q: 'flamingo' }, 'id'), [id]);
  await server.import('hotels', [{ ...hotel, name: 'Pelikan' }]);
  assert.deepEqual(await found({ q: 'flamingo' }, 'id'), []);
  assert.deepEqual(await found({ q: 'pelikan' }, 'id'), [id]);
});

test('"from" follows the stock: a declined card leaves it, and a sold room raises it', async () => {
  const { id } = await importProduct(server, {
    ref: 'lastroom',
    rooms: [
      { price: 20_000, stock: 1 },
      { price: 60_000, stock: 1 },
    ],
    departures: [{ price: 300_000 }],
  });
  const prices = async () => [
    ...(await found({ q: 'lastroom', sort: 'price' }, 'price_from')),
    (await server.visitor.get(`/products/${id}`)).body.price_from,
  ];
  assert.equal((await book('lastroom', 740_000, 'declined')).body.status, 'failed');
  assert.deepEqual(await prices(), [370_000, 370_000]);
  assert.deepEqual(await found({ q: 'lastroom', travellers: 4 }, 'price_from'), [440_000]);

  assert.equal((await book('lastroom', 740_000)).body.status, 'succeeded');
  assert.deepEqual(await prices(), [510_000, 510_000]);
  assert.deepEqual(await found({ q: 'lastroom', travellers: 4 }, 'id'), []);
});

test('bookings that race with imports all go through, and leave the right price', async () => {
  const product = (round) => ({
    ref: 'raced',
    rating: round / 2,
    rooms: [{ price: 20_000, stock: 6 }, { price: 60_000 + round * 200 }],
    departures: [{ price: 300_000, places: 40 + round }],
  });
  await importProduct(server, product(0));
  const importing = async () => {
    for (let round = 1; round <= 6; round += 1) await importProduct(server, product(round));
  };
  const [, ...payments] = await Promise.all([
    importing(),
    ...Array.from({ length: 6 }, () => book('raced', 740_000)),
  ]);
  assert.deepEqual(
    payments.map(({ body }) => body.status),
    Array(6).fill('succeeded'),
  );
  assert.deepEqual(await found({ q: 'raced' }, 'price_from'), [300_000 + (61_200 * 7) / 2]);
});

test('a room that moves to another product is no longer offered by the first', async () => {
  await importProduct(server, { ref: 'emptied' });
  await server.import('rooms', [
    { ref: 'emptied-0', product: 'crete', name_nb: 'Rom', beds: 2, price: 90_000, stock: 1 },
  ]);
  assert.deepEqual(await found({ q: 'emptied' }, 'id'), []);
});

test('a departure is on sale until the day before, and later leaves the list price', async () => {
  const { id } = await importProduct(server, {
    ref: 'leaving',
    rooms: [{ price: 0 }],
    departures: [-1, 0, 2].map((days) => ({ date: day(days), price: 200_000 + days * 10_000 })),
  });
  assert.deepEqual(await found({ q: 'leaving', from: day(-5) }, 'price_from'), [220_000]);
  await server.sweep();
  const stored = await server.context.db.one(sql`select price_from from products where id = ${id}`);
  assert.ok(stored.price_from >= 200_000);
});

test('a product comes with its hotel and destination, and its card with a picture', async () => {
  const media_urls = ['/media/tour.mp4', '/media/pool.webp'];
  const { id } = await importProduct(server, {
    ref: 'filmed',
    hotel: 'gran-canaria-1',
    media_urls,
  });
  const { body } = await server.visitor.get(`/products/${id}`, { 'Accept-Language': 'nb' });
  assert.deepEqual(body.media_urls, media_urls);
  assert.equal(body.hotel.name, 'Solferd Beach Club');
  assert.equal(body.destination.country, 'Spania');
  assert.deepEqual(await found({ q: 'filmed' }, 'photo_url'), ['/media/pool.webp']);
  assert.equal((await server.visitor.get(`/products/${idFor('products', 'none')}`)).status, 404);
});

test('inspiration has the featured places in order, and no theme that is empty', async () => {
  await server.import('themes', [
    { ref: 'sun', name_nb: 'Sol' },
    { ref: 'ski', name_nb: 'Ski' },
  ]);
  const { id } = await importProduct(server, { ref: 'sunny', themes: ['sun'] });
  const { places, themes } = (await server.visitor.get('/inspiration')).body;
  assert.deepEqual(
    [...places, ...themes].map(({ name }) => name),
    ['Tromsø', 'Málaga', 'Sol'],
  );
  assert.deepEqual(await found({ theme: themes[0].id }, 'id'), [id]);
  assert.deepEqual(await found({ theme: idFor('themes', 'ski') }, 'id'), []);
});

test('a search that makes no sense is refused', async () => {
  const queries = [
    'travellers=10',
    'travellers=0',
    'from=2027-02-30',
    'sort=name',
    'type=bus',
    'q=%00',
    'q=a&q=b',
    'cursor=x',
    `cursor=9999999999_${idFor('products', 'crete')}`,
  ];
  for (const query of queries) assert.equal((await search(query)).status, 400, query);
});
