import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { startWithStandIns } from '@solferd/dev/standIns/server.js';
import {
  createTestDatabase,
  startTestServer,
  TEST_SETTINGS,
} from '@solferd/test/support/server.js';
import { range } from 'es-toolkit';

test('production refuses to start, and names each missing or wrong setting', async () => {
  const entry = fileURLToPath(new URL('../index.js', import.meta.url));
  const { code, stderr } = await promisify(execFile)(process.execPath, [entry], {
    cwd: tmpdir(),
    env: { TOKEN_SECRET: 'short', SMS_URL: '' },
  }).catch((error) => error);
  assert.equal(code, 1);
  assert.match(stderr, /TOKEN_SECRET: needs at least 32 characters/);
  for (const name of ['DATABASE_URL', 'OPERATOR_KEY', 'SMTP_URL', 'SMS_URL', 'CARD_GATEWAY_URL']) {
    assert.match(stderr, new RegExp(`${name}: is missing`));
  }
});

test('several servers can start at once on an empty database', async (t) => {
  const database = await createTestDatabase();
  const servers = await Promise.all(
    range(3).map(() => startWithStandIns({ ...TEST_SETTINGS, DATABASE_URL: database.url })),
  );
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(database.drop));
  for (const { url } of servers) assert.equal((await fetch(`${url}/health`)).status, 200);
});

test('every error has one format', async (t) => {
  const server = await startTestServer();
  t.after(server.stop);
  const answers = [
    await server.visitor.get('/nowhere'),
    await server.visitor.get('/trip'),
    await server.visitor.get('/destinations/%E0/weather'),
    await server.visitor.post('/auth/start', { booking_number: 12 }),
    await server.visitor.post('/auth/start', { contact: 'x'.repeat(40_000) }),
  ];
  assert.deepEqual(
    answers.map(({ status, body }) =>
      [status, body.error.code, typeof body.error.message].join(' '),
    ),
    [
      '404 not_found string',
      '401 signed_out string',
      '400 invalid_request string',
      '400 invalid_request string',
      '413 too_large string',
    ],
  );
});

test('an address that floods is told when to come back', async (t) => {
  const server = await startTestServer({ settings: { REQUESTS_PER_MINUTE: '3' } });
  t.after(server.stop);
  const answers = await Promise.all(range(5).map(() => server.visitor.get('/trip')));
  const refused = answers.filter(({ status }) => status === 429);
  assert.equal(refused.length, 2);
  assert.ok(refused[0].headers.get('Retry-After') > 0);
});

test('stopping lets a request under way finish', async () => {
  let stopped;
  const sms = {
    send() {
      stopped = server.stop();
      return sleep(100);
    },
  };
  const server = await startTestServer({ sms });
  const { booking_number, contact_phone: contact } = await server.makeBooking();
  assert.equal((await server.visitor.post('/auth/start', { booking_number, contact })).status, 200);
  await stopped;
  await assert.rejects(server.visitor.get('/health'));
});
