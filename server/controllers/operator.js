import { Mutex } from 'es-toolkit';

import { importBatches, inBatches } from '../imports/importRows.js';
import { findSales, numberSales } from '../models/feed.js';

// Imports take turns in the database too, but there each would wait holding a connection.
const importing = new Mutex();

export const importOf =
  (kind) =>
  async (context, { body }) => {
    await importing.acquire();
    try {
      return await importBatches(context, kind, inBatches(body.rows), { dryRun: body.dry_run });
    } finally {
      importing.release();
    }
  };

export async function listSales({ db }, { query: { after, limit } }) {
  await numberSales(db, limit);
  const items = await findSales(db, after, limit);
  return { items, last_position: items.at(-1)?.position ?? after };
}
