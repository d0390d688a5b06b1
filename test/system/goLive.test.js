import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { closeContext, openContext } from '@solferd/server/context.js';
import { importFile } from '@solferd/server/imports/importFile.js';
import { kinds } from '@solferd/server/imports/kinds/index.js';
import { readSomeSettings } from '@solferd/server/settings.js';
import { omit, pickBy } from 'es-toolkit';

import { createClient } from '../support/client.js';
import { createClock } from '../support/clock.js';
import { waitUntil } from '../support/waitUntil.js';
import { createTestDatabase } from '../support/server.js';
import { startCardGateway, startSmsServer, startSmtpServer } from '../support/services.js';

const cwd = new URL('../..', import.meta.url);

/** Calls the command's own `importFile`, since a process for each kind would take most of a minute. */
async function importRemainingSamples(DATABASE_URL) {
  const settingNames = ['DATABASE_URL', 'DATABASE_POOL_SIZE', 'BALANCE_DUE_DAYS', 'LOG_LEVEL'];
  const settings = readSomeSettings({ DATABASE_URL }, settingNames);
  const context = await openContext({ settings, clock: createClock() });
  try {
    for (const [kindName, kind] of Object.entries(omit(kinds, ['airports']))) {
      const bytes = await readFile(new URL(`dev/samples/${kindName}.csv`, cwd));
      const { rows, changed } = await importFile(context, kind, bytes);
      assert.equal(changed, rows, kindName);
    }
  } finally {
    await closeContext(context);
  }
}
const machine = {
  ...pickBy(process.env, (_value, name) => /^(PATH$|HOME$|PG)/.test(name)),
  npm_config_update_notifier: 'false',
};
const secret = () => randomBytes(32).toString('hex');

async function startProduction(settings) {
  // In a group of its own, since npm's shell passes no signal on.
  const npm = spawn('npm', ['start'], {
    cwd,
    env: { ...machine, ...settings },
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(npm, 'close');
  const url = await new Promise((resolve, reject) => {
    createInterface(npm.stdout).on(
      'line',
      (line) => line.includes('"listening"') && resolve(JSON.parse(line).url),
    );
    closed.then(() => reject(new Error('The server did not start')));
  });
  return { url, stop: () => process.kill(-npm.pid) && closed };
}

test('an operator goes from an empty database to a paid balance in the feed', async (t) => {
  const database = await createTestDatabase();
  const services = await Promise.all([startSmtpServer(), startSmsServer(), startCardGateway()]);
  const [smtp, sms, gateway] = services;
  const OPERATOR_KEY = secret();
  const starting = startProduction({
    ...smtp.settings,
    ...sms.settings,
    ...gateway.settings,
    DATABASE_URL: database.url,
    PORT: '0',
    TOKEN_SECRET: secret(),
    OPERATOR_KEY,
    DUTY_EMAIL: 'duty@example.com',
    TERMS_URL: 'https://example.com/terms',
  });
  t.after(async () => {
    await starting.then(
      ({ stop }) => stop(),
      () => {},
    );
    services.forEach(({ close }) => close());
    await database.drop();
  });
  const { url } = await starting;
  const visitor = createClient(url);
  assert.equal((await visitor.get('/health')).status, 200);
  assert.equal((await visitor.get('/dev/outbox')).status, 404);

  const runImport = (kind, ...flags) =>
    promisify(execFile)(
      'npm',
      ['run', '--silent', 'import', kind, `dev/samples/${kind}.csv`, ...flags],
      {
        cwd,
        env: { ...machine, DATABASE_URL: database.url },
      },
    );
  await assert.rejects(runImport('hotels'), {
    code: 1,
    stderr:
      /Nothing was imported.\nRow 2, destination: "skiathos" is not among the imported destinations/,
  });
  assert.match((await runImport('airports', '--dry-run')).stdout, /nothing was stored/);
  assert.match((await runImport('airports')).stdout, /^Rows read: (\d+)\. New or changed: \1\.$/m);
  await importRemainingSamples(database.url);

  const lastMailTo = (address) =>
    smtp.mails.findLast(({ recipients }) => recipients.includes(address)).raw;
  const contact = 'bjorn@example.com';
  const challenge = await visitor.post('/auth/start', { booking_number: '01234567', contact });
  const [, code] = lastMailTo(contact).match(/^Subject: (\d{6})/m);
  const session = await visitor.post('/auth/verify', { ...challenge.body, code });
  const traveller = createClient(url, session.body.token);

  const amount = 1_152_050;
  const payment = (await traveller.pay({ purpose: 'trip', amount })).body;
  assert.equal(payment.status, 'succeeded');
  const { booking } = (await traveller.get('/trip')).body;
  assert.equal(booking.paid_amount, booking.total_amount);

  const feed = await createClient(url, OPERATOR_KEY).get('/operator/sales');
  assert.deepEqual(
    feed.body.items.map(({ kind, booking_number, data }) => [
      kind,
      booking_number,
      data.payment_id,
      data.amount,
    ]),
    [['payment', '01234567', payment.id, amount]],
  );

  await visitor.post('/auth/start', { booking_number: '12345678', contact: '0046 700000002' });
  assert.deepEqual(
    sms.requests.map(({ to }) => to),
    ['+46700000002'],
  );
  await waitUntil(() =>
    assert.match(lastMailTo('kare@example.com'), /^Subject: Reisen din er avbestilt/m),
  );
});
