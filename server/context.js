import { createSecretKey } from 'node:crypto';

import { migrate } from './database/migrate.js';
import { openDatabase } from './database/pool.js';
import { openQueue } from './database/queue.js';
import { createLog } from './log.js';

/**
 * What every use case takes as its first argument: `settings`, `db`, `queue`, `log`, and the
 * parts handed in (`clock`, `mail`, `sms`, `cards`, and any of `pictures`, `forecasts` and `push`).
 */
export async function openContext({ settings, log = createLog(settings.LOG_LEVEL), ...parts }) {
  await migrate(settings.DATABASE_URL, log);
  const db = openDatabase(settings.DATABASE_URL, { size: settings.DATABASE_POOL_SIZE, log });
  const queue = await openQueue(db, log);
  const secret = settings.TOKEN_SECRET && createSecretKey(settings.TOKEN_SECRET, 'utf8');
  return { ...parts, settings, log, db, queue, secret };
}

export async function closeContext({ db, queue }) {
  await queue.stop();
  await db.close();
}
