import { stopOnSignal } from '@solferd/server/server.js';
import { readSettings } from '@solferd/server/settings.js';

import { ensureDatabase } from './database.js';
import { seedDemo } from './demo/index.js';
import { createOutbox } from './standIns/outbox.js';
import { DEV_SETTINGS, startWithStandIns } from './standIns/server.js';
import { createProgressPrinter, giveUp, printLogins, requireFreePort } from './terminal.js';

const { APP_PORT = 8081 } = process.env;
const { DATABASE_URL, HOST, PORT } = readSettings({ ...DEV_SETTINGS, ...process.env });

await requireFreePort('PORT', PORT, HOST);
await ensureDatabase(DATABASE_URL).catch((error) =>
  giveUp(
    `No PostgreSQL to use at ${new URL(DATABASE_URL).host} (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:port/solferd_dev`,
  ),
);

export const server = await startWithStandIns(
  { CORS_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`, ...process.env },
  {
    outbox: createOutbox(({ channel, to, subject, text }) =>
      console.log(`${channel} to ${to}: ${subject ?? text}`),
    ),
    prepare: (context) => seedDemo(context, { onProgress: createProgressPrinter() }),
  },
);
stopOnSignal(server);
printLogins();
console.log(`\nAPI: ${server.url}\nDev desk: ${server.url}/dev`);
