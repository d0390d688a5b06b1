import { Mutex, retry } from 'es-toolkit';

import { importBatches, inBatches } from '../imports/importRows.js';
import { findSales, numberSales } from '../models/feed.js';

// Imports take turns in the database too, but there each would wait holding a connection.
const importing = new Mutex();
// An import that locks many bookings can meet a payment that comes the other way.
const AFTER_DEADLOCK = { retries: 3, shouldRetry: (error) => error.code === '40P01' };

export const importOf =
  (kind) =>
  async (context, { body }) => {
    await importing.acquire();
    try {
      return await retry(
        () => importBatches(context, kind, inBatches(body.rows), { dryRun: body.dry_run }),
        AFTER_DEADLOCK,
      );
    } finally {
      importing.release();
    }
  };

export async function listSales({ db }, { query: { after, limit } }) {
  await numberSales(db, limit);
  const items = await findSales(db, after, limit);
  return { items, last_position: items.at(-1)?.position ?? after };
}
