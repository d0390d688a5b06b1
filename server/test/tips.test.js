import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startTestServer } from '@solferd/test/support/server.js';

import { idFor } from '../models/ids.js';

const THERE = { departs_in_min: -24 * 60 };
const TIP = {
  category: 'beach',
  text: "Go early; it's <b>full</b> by ten 🏖",
  author_label: 'Kari',
};

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const tipsOf = (destination, query = '') =>
  `/destinations/${idFor('destinations', destination)}/tips?${query}`;
const find = async (client, path, id) =>
  (await client.get(path)).body.items.find((tip) => tip.id === id);
const findPublished = (id) => find(server.visitor, tipsOf('gran-canaria'), id);

async function written() {
  const traveller = await server.traveller(THERE);
  return { traveller, id: (await traveller.post('/tips', TIP)).body.id };
}

test('a visitor pages through imported tips by category, in their own language', async () => {
  const rows = Array.from({ length: 7 }, (_, at) => ({
    ref: `tip-${at}`,
    destination: 'crete',
    category: at < 5 ? 'beach' : 'restaurant',
    author_label: 'Ola',
    text_nb: `Tips ${at}`,
    text_en: `Tip ${at}`,
    created_at: `2026-06-0${at === 4 ? 2 : 1}T10:00:00Z`,
  }));
  await server.import('tips', rows);

  const texts = [];
  for (let cursor = ''; cursor !== null;) {
    const query = `category=beach&limit=2${cursor && `&cursor=${cursor}`}`;
    const { body } = await server.visitor.get(tipsOf('crete', query), { 'Accept-Language': 'nb' });
    texts.push(...body.items.map((tip) => tip.text));
    cursor = body.next_cursor;
  }
  assert.equal(texts[0], 'Tips 4');
  assert.deepEqual(texts.sort(), ['Tips 0', 'Tips 1', 'Tips 2', 'Tips 3', 'Tips 4']);
});

test("a traveller's tip shows only once their guide has published it, and names no booking", async () => {
  const { traveller, id } = await written();
  const guide = await server.guide();
  assert.equal(await findPublished(id), undefined);
  assert.equal((await find(traveller, '/tips', id)).status, 'pending');
  assert.ok(await find(guide, '/review/tips', id));

  await guide.put(`/review/tips/${id}`, { from: 'pending', to: 'published' });
  const tip = await findPublished(id);
  assert.equal(tip.text, TIP.text);
  assert.ok(!JSON.stringify(tip).includes(traveller.booking.id));
  assert.equal(await find(guide, '/review/tips', id), undefined);
});

test("a guide can't unknowingly overrule a colleague, nor judge another destination's tip", async () => {
  const { traveller, id } = await written();
  const [first, second] = [await server.guide(), await server.guide()];
  const stranger = await server.guide({ destination: 'crete' });
  const judge = async (guide, to) =>
    (await guide.put(`/review/tips/${id}`, { from: 'pending', to })).status;

  assert.equal(await find(stranger, '/review/tips', id), undefined);
  assert.equal(await judge(stranger, 'published'), 404);
  assert.equal(await judge(traveller, 'published'), 403);
  assert.equal(await judge(first, 'declined'), 204);
  assert.equal(await judge(first, 'declined'), 204);
  assert.equal(await judge(second, 'published'), 409);
  assert.equal(await findPublished(id), undefined);
});

test('only those who are or have been there can write', async () => {
  const statusFor = async (options) =>
    (await (await server.traveller(options)).post('/tips', TIP)).status;
  assert.equal((await server.visitor.post('/tips', TIP)).status, 401);
  assert.equal(await statusFor({}), 403);
  assert.equal(await statusFor({ ...THERE, cancelled: true }), 403);
  assert.equal(await statusFor({ departs_in_min: -30 * 24 * 60 }), 200);
});

test('a tip sent twice is one, and a booking writes ten at most', async () => {
  const { traveller, id } = await written();
  assert.equal((await traveller.post('/tips', TIP)).body.id, id);

  const answers = await Promise.all(
    Array.from({ length: 12 }, (_, at) => traveller.post('/tips', { ...TIP, text: `Tip ${at}` })),
  );
  assert.equal(answers.filter(({ body }) => body.error?.code === 'too_many_tips').length, 3);
  assert.equal((await traveller.get('/tips')).body.items.length, 10);
});

test('only its writer can delete a tip', async () => {
  const { traveller, id } = await written();
  await (await server.traveller(THERE)).delete(`/tips/${id}`);
  assert.ok(await find(traveller, '/tips', id));
  await traveller.delete(`/tips/${id}`);
  assert.equal(await find(traveller, '/tips', id), undefined);
});

test('bad input is refused', async () => {
  const traveller = await server.traveller(THERE);
  const faults = [
    { text: '  ' },
    { text: 'a'.repeat(501) },
    { text: 'a\0' },
    { category: 'bar' },
    { author_label: '' },
  ];
  for (const fault of faults) {
    assert.equal((await traveller.post('/tips', { ...TIP, ...fault })).status, 400);
  }
  for (const query of ['cursor=x', 'limit=0', 'limit=1e9', 'category=bar']) {
    assert.equal((await server.visitor.get(tipsOf('crete', query))).status, 400);
  }
});
