import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

/** Processes that start together take turns, and the later ones find nothing to do. */
export const migrate = (databaseUrl, log) =>
  runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
