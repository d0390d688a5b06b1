import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { MINUTE } from '@solferd/rules/dates.js';
import { GOODS, goodsPurchase, makeExcursion, seatPurchase } from '@solferd/test/support/extras.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';

import { showReadiness } from '../controllers/monitoring.js';
import { openDatabase } from '../database/pool.js';
import { recordSale } from '../models/sales.js';
import { routes } from '../routes/index.js';
import { refusal, waitAtBank } from './support/ledger.js';
import { bookInApp } from './support/operator.js';

let server;
before(async () => {
  server = await startTestServer();
  await server.import('tax-free', GOODS);
});
afterEach(() => server.clock.reset());
after(() => server.stop());

/** A reader at the feed's present end. Each call answers what has come since the last. */
async function followFeed(limit = 3) {
  let position = 0;
  async function readOn() {
    const { body } = await server.operator.get(`/operator/sales?after=${position}&limit=${limit}`);
    position = body.last_position;
    return body.items.length === 0 ? [] : [...body.items, ...(await readOn())];
  }
  await readOn();
  return readOn;
}

test('the API imports rows, tries them without storing, and lists what is wrong', async () => {
  const send = (body, query = '') =>
    server.operator.post(`/operator/imports/airports${query}`, body);
  const rows = [{ iata: 'boo', city_nb: 'Bodø', time_zone: 'Europe/Oslo' }];
  const faulty = await send({ rows: [...rows, { ...rows[0], iata: 'AES', time_zone: 'Oslo' }] });
  assert.equal(faulty.status, 422);
  assert.deepEqual(faulty.body.error.problems, [
    { row: 2, column: 'time_zone', cause: '"Oslo" is not a time zone such as Europe/Athens' },
  ]);
  for (const attempt of [
    send({ rows: [null] }),
    send({ rows, dryRun: true }),
    send({ rows }, '?dry_run=true'),
  ]) {
    assert.deepEqual(refusal(await attempt), [400, 'invalid_request']);
  }

  assert.deepEqual((await send({ rows, dry_run: true })).body, { rows: 1, changed: 1 });
  assert.deepEqual((await send({ rows })).body, { rows: 1, changed: 1 });
  assert.deepEqual((await send({ rows })).body, { rows: 1, changed: 0 });
});

test('nothing of the operator opens without its key', async () => {
  const callers = [server.visitor, await server.traveller(), await server.guide()];
  for (const { method, path } of routes.filter((route) =>
    /^\/(operator|metrics)/.test(route.path),
  )) {
    for (const caller of callers) {
      assert.deepEqual(refusal(await caller.send(method, path)), [401, 'wrong_operator_key'], path);
    }
  }
});

test('the feed tells every kind of sale in order, with its booking number', async () => {
  const readOn = await followFeed();
  const buyer = await bookInApp(server);
  const traveller = await server.traveller();
  const { trip, booking } = traveller;
  await traveller.pay(seatPurchase(trip, ['12A']));
  await traveller.pay(goodsPurchase(trip.legs[0], { 'test-toffee': 1 }));
  await traveller.pay((await makeExcursion(server, booking)).purchase());
  await server.import('cancellations', [{ booking_number: booking.booking_number }]);
  await server.sweep();

  const entries = await readOn();
  const kindsFor = (client) =>
    entries
      .filter((entry) => entry.booking_number === client.booking.booking_number)
      .map(({ kind }) => kind)
      .join(' ');
  assert.equal(kindsFor(buyer), 'booking payment');
  assert.equal(
    kindsFor(traveller),
    'seat payment taxfree payment excursion payment seat_cancelled taxfree_cancelled excursion_cancelled refund refund refund',
  );
});

test('readers of the feed miss no sale that commits late or while they read', async () => {
  const { db, clock } = server.context;
  const { id: bookingId } = await server.makeBooking();
  const sell = (on, serial) =>
    recordSale(on, { kind: 'payment', bookingId, data: { serial }, at: clock.now() });
  const readers = await Promise.all(
    [2, 7, 50].map(async (limit) => ({ readOn: await followFeed(limit), seen: [] })),
  );
  const catchUp = () =>
    Promise.all(readers.map(async ({ readOn, seen }) => seen.push(...(await readOn()))));

  await db.transaction(async (slow) => {
    await sell(slow, 100);
    for (const round of range(0, 100, 20)) {
      await Promise.all([
        catchUp(),
        ...range(round, round + 20).map((serial) => db.transaction((tx) => sell(tx, serial))),
      ]);
    }
  });
  await catchUp();

  const [{ seen }] = readers;
  assert.deepEqual(
    seen.map(({ data }) => data.serial).sort((a, b) => a - b),
    range(101),
  );
  assert.deepEqual(
    seen.map(({ position }) => position - seen[0].position),
    range(101),
  );
  for (const reader of readers) assert.deepEqual(reader.seen, seen);
});

test('the lists hold what is paid for, and no cell of theirs runs as a formula', async () => {
  const travellers = ['=1+1', 'Åse,@SUM(A1);"x"'].map((name) => ({
    name,
    birth_date: '1980-01-01',
  }));
  const traveller = await server.traveller({ travellers });
  const { trip, booking } = traveller;
  const excursion = await makeExcursion(server, booking);
  const toffee = goodsPurchase(trip.legs[0], { 'test-toffee': 2 });
  const order = (await traveller.pay(toffee)).body;
  await traveller.pay(seatPurchase(trip, ['12A']));
  await traveller.pay(excursion.purchase());
  await waitAtBank(server, traveller, toffee);
  await waitAtBank(server, traveller, excursion.purchase());

  const list = async (path) =>
    parse((await server.operator.get(path)).body, { bom: true, delimiter: ';', from: 2 });
  const party = [booking.booking_number, `'=1+1 / Åse,'@SUM(A1);"x"`];
  assert.deepEqual(await list(`/operator/flights/${booking.out_flight}/tax-free-orders`), [
    [...party, '12A', order.id, 'test-toffee', 'Arktisk karamell', '2', '89,00'],
  ]);
  assert.deepEqual(await list(`/operator/flights/${booking.home_flight}/tax-free-orders`), []);
  assert.deepEqual(
    await list(
      `/operator/excursions/${excursion.row.ref}/dates/${excursion.dates[0].date}/participants`,
    ),
    [[...party, '1', trip.hotel.name, `'${booking.contact_phone}`]],
  );
  assert.equal((await server.operator.get('/operator/flights/none/tax-free-orders')).status, 404);
});

test('the metrics tell latency by route, the longest wait and what is unsettled', async () => {
  async function figure(name) {
    const lines = String((await server.operator.get('/metrics')).body).split('\n');
    return Number(lines.find((line) => line.startsWith(`solferd_${name} `)).split(' ')[1]);
  }
  const traveller = await server.traveller({ departs_in_min: -3000, outstanding: 100_000 });
  const unsettled = await figure('unsettled_payments');
  assert.equal(await figure('oldest_waiting_question_seconds'), 0);
  await traveller.post('/thread/messages', { client_id: 'a', text: 'Where is the bus?' });
  await waitAtBank(server, traveller, { purpose: 'trip', amount: 100_000 });
  server.clock.advance(10 * MINUTE);

  assert.equal(Math.floor((await figure('oldest_waiting_question_seconds')) / 60), 10);
  assert.equal(await figure('unsettled_payments'), unsettled + 1);
  assert.equal(
    await figure(
      'request_duration_seconds_count{method="POST",route="/thread/messages",status="200"}',
    ),
    1,
  );
  assert.equal(await figure('failed_jobs'), 0);
});

test('a process is ready only while its database answers', async () => {
  assert.deepEqual((await server.visitor.get('/health')).body, { status: 'ready' });
  const { settings, log } = server.context;
  const db = openDatabase(settings.DATABASE_URL, { size: 1, log });
  await db.close();
  await assert.rejects(showReadiness({ db, log }), { status: 503, code: 'not_ready' });
});

test('only a trusted proxy may say who is calling', async (t) => {
  for (const [TRUSTED_PROXIES, expected] of [
    ['127.0.0.1', 200],
    ['', 429],
  ]) {
    const guarded = await startTestServer({
      settings: { TRUSTED_PROXIES, REQUESTS_PER_MINUTE: '1' },
      prepare: null,
    });
    t.after(() => guarded.stop());
    const callFor = (address) =>
      guarded.visitor.get('/inspiration', { 'X-Forwarded-For': address });
    await callFor('192.0.2.1');
    assert.equal((await callFor('192.0.2.2')).status, expected);
  }
});

test("the OpenAPI document has every route, with its schemas' own limits", async () => {
  const { paths } = (await server.visitor.get('/openapi.json')).body;
  assert.equal(Object.values(paths).flatMap(Object.keys).length, routes.length);
  const bodyOf = (path) => paths[path].post.requestBody.content['application/json'].schema;
  assert.deepEqual(bodyOf('/auth/start').required, ['booking_number', 'contact']);
  assert.equal(bodyOf('/operator/imports/rooms').properties.rows.items.properties.beds.maximum, 9);
  assert.deepEqual(paths['/legs/{id}/seats'].get.security, [{ traveller: [] }]);
});
