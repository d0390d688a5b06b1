import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startTestServer } from '@solferd/test/support/server.js';
import { range } from 'es-toolkit';
import sql from 'sql-template-tag';

import { createBatchedQuery } from '../database/batch.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const findTimeZone = createBatchedQuery(
  'iata text',
  sql`(select time_zone from airports where iata = input.iata)`,
);
const findTimeZones = (db, codes) => Promise.all(codes.map((iata) => findTimeZone(db, { iata })));

test('each concurrent call gets the value for its own input', async () => {
  const zones = await findTimeZones(server.context.db, ['OSL', 'XXX', 'LPA', 'OSL']);

  assert.deepEqual(zones, ['Europe/Oslo', null, 'Atlantic/Canary', 'Europe/Oslo']);
});

test('an expression can bind its own parameters', async () => {
  const addSuffix = createBatchedQuery('word text', sql`input.word || ${'ferd'}`);

  assert.equal(await addSuffix(server.context.db, { word: 'Sol' }), 'Solferd');
});

test('concurrent calls share one statement', async (t) => {
  const db = { all: t.mock.fn(server.context.db.all) };

  await findTimeZones(db, ['OSL', 'LPA']);

  assert.equal(db.all.mock.callCount(), 1);
});

test("a transaction's uncommitted rows are visible only to its own calls", async () => {
  const { db } = server.context;

  const zones = await db.transaction(async (transaction) => {
    await transaction.run(sql`insert into airports values ('KEF', '{}', 'Atlantic/Reykjavik')`);
    return Promise.all([transaction, db].map((caller) => findTimeZone(caller, { iata: 'KEF' })));
  });

  assert.deepEqual(zones, ['Atlantic/Reykjavik', null]);
});

test('concurrent requests are each authenticated as their own session', async () => {
  const [signedOut, first, second] = await Promise.all(range(3).map(() => server.traveller()));
  await signedOut.delete('/session');
  const clients = range(20).flatMap(() => [first, signedOut, second]);

  const responses = await Promise.all(clients.map((client) => client.get('/session')));

  assert.deepEqual(
    responses.map(({ body }) => body.id ?? body.error.code),
    range(20).flatMap(() => [first.booking.id, 'signed_out', second.booking.id]),
  );
});
