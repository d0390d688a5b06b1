import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase, siblingOf } from '@solferd/dev/database.js';
import { seedBasics } from '@solferd/dev/demo/basics.js';
import { makeBooking } from '@solferd/dev/demo/makeBooking.js';
import { DEV_SETTINGS, startWithStandIns } from '@solferd/dev/standIns/server.js';
import { importRows } from '@solferd/server/imports/importRows.js';
import { sweepOnce } from '@solferd/server/jobs/index.js';

import { createClient } from './client.js';
import { createClock } from './clock.js';

// Every test calls from the same address.
export const TEST_SETTINGS = {
  PORT: '0',
  DATABASE_POOL_SIZE: '8',
  LOG_LEVEL: 'error',
  REQUESTS_PER_MINUTE: '100000000',
  SIGN_INS_PER_HOUR: '100000000',
  CHECKOUTS_PER_HOUR: '100000000',
};

const unique = () => randomBytes(6).toString('hex');

/** An empty database beside the one in `DATABASE_URL`. */
export async function createTestDatabase() {
  const url = siblingOf(
    process.env.DATABASE_URL ?? DEV_SETTINGS.DATABASE_URL,
    `solferd_test_${unique()}`,
  );
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}

/**
 * The real server on a database of its own, with the dev stand-ins and a clock that can be moved.
 * `settings` adds to the environment, `prepare` seeds, and other options replace stand-ins.
 * `stop` does not drop a `database` that the caller passed in.
 */
export async function startTestServer({ settings, database, prepare = seedBasics, ...parts } = {}) {
  const ownDatabase = database ? undefined : await createTestDatabase();
  const clock = createClock();
  const server = await startWithStandIns(
    { ...TEST_SETTINGS, DATABASE_URL: (database ?? ownDatabase).url, ...settings },
    { clock, prepare, ...parts },
  ).catch(async (error) => {
    await ownDatabase?.drop();
    throw error;
  });
  const { context, outbox, url } = server;
  const visitor = createClient(url);

  const codeSentTo = (contact) =>
    outbox.items
      .findLast(({ to, text }) => to === contact && /\b\d{6}\b/.test(text))
      .text.match(/\b\d{6}\b/)[0];

  async function finishSignIn(started, contact) {
    const { challenge_id } = (await started).body;
    const { body } = await visitor.post('/auth/verify', {
      challenge_id,
      code: codeSentTo(contact),
    });
    return { ...createClient(url, body.token), account: body.account };
  }

  const signIn = ({ booking_number, contact_email: contact }) =>
    finishSignIn(visitor.post('/auth/start', { booking_number, contact }), contact);

  async function makeGuide(columns) {
    const ref = unique();
    const guide = {
      ref,
      name: 'Maja Lund',
      email: `${ref}@example.com`,
      destination: 'gran-canaria',
      language: 'en',
      ...columns,
    };
    await importRows(context, 'guides', [guide]);
    return guide;
  }

  return {
    ...server,
    clock,
    visitor,
    operator: createClient(url, context.settings.OPERATOR_KEY),
    codeSentTo,
    signIn,
    makeGuide,
    makeBooking: (options) => makeBooking(context, options),
    import: (kind, rows) => importRows(context, kind, rows),
    sweep: () => sweepOnce(context),

    /** A client signed in to a new booking, with that `booking` and its `trip`. */
    async traveller(options) {
      const booking = await makeBooking(context, options);
      const client = await signIn(booking);
      return { ...client, booking, trip: (await client.get('/trip')).body };
    },

    /** A client signed in as a new `guide`. */
    async guide(columns) {
      const guide = await makeGuide(columns);
      const { email } = guide;
      return {
        ...(await finishSignIn(visitor.post('/auth/guide/start', { email }), email)),
        guide,
      };
    },

    async stop() {
      await server.stop();
      await ownDatabase?.drop();
    },
  };
}
