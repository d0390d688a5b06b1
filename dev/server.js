import { stopOnSignal } from '@solferd/server/server.js';

import { ensureDatabase } from './database.js';
import { seedDemo } from './demo/index.js';
import { createOutbox } from './standIns/outbox.js';
import { DEV_SETTINGS, startWithStandIns } from './standIns/server.js';

const { DATABASE_URL = DEV_SETTINGS.DATABASE_URL, APP_PORT = 8081 } = process.env;

await ensureDatabase(DATABASE_URL).catch((error) => {
  console.error(
    `No PostgreSQL to use at ${new URL(DATABASE_URL).host} (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:port/solferd_dev`,
  );
  process.exit(1);
});

export const server = await startWithStandIns(
  { CORS_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`, ...process.env },
  {
    outbox: createOutbox(({ channel, to, subject, text }) =>
      console.log(`${channel} to ${to}: ${subject ?? text}`),
    ),
    prepare: seedDemo,
  },
);
stopOnSignal(server);
console.log(`API: ${server.url}\nDev desk: ${server.url}/dev`);
