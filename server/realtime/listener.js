import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import { CHANNEL } from '../models/events.js';

const RETRY_AFTER = 500;

/** Hears every process's events, reconnecting until the function that it answers is called. */
export async function listenForEvents({ settings, log }, { onEvent, onResumed }) {
  const warn = (error) => log.warn({ err: error }, 'event listener lost');
  let client;
  let ended;
  let stopped = false;

  async function connect() {
    client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      application_name: 'solferd-listener',
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    ended = new Promise((resolve) => client.once('end', resolve));
    client.on('error', warn);
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  async function stayConnected() {
    for (await ended; !stopped; await sleep(RETRY_AFTER)) {
      try {
        await connect();
        await onResumed();
        await ended;
      } catch (error) {
        warn(error);
        await client.end();
      }
    }
  }

  await connect();
  stayConnected();
  return () => {
    stopped = true;
    return client.end();
  };
}
