import { chunk } from 'es-toolkit';

import { transact } from '../database/pool.js';
import { refreshStatistics, undoneOnFailure } from '../models/imports.js';
import { takeTurn } from '../models/locks.js';
import { upsertRows } from '../models/rows.js';
import { kinds } from './kinds/index.js';
import { createProblemList, faultInDatabase } from './problems.js';
import { createRecordReader } from './records.js';

export const BATCH_SIZE = 2000;

class DryRunOver extends Error {}

/** Returns the changed row count. After a data error it bisects `entries` to find the failing rows. */
async function storeBatch(tx, kind, entries, problems) {
  if (entries.length === 0) return 0;
  const { table, save = ({ db }, records) => upsertRows(db, table, records), after } = kind;
  const records = entries.map(({ record }) => record);
  const rowNumbersById = new Map(entries.map(({ record, row }) => [record.id, row]));
  const reject = ({ id }, column, cause) => problems.add(rowNumbersById.get(id), column, cause);

  try {
    return await undoneOnFailure(tx.db, async () => {
      const ids = await save(tx, records, reject);
      if (ids.length > 0) await after?.(tx, ids);
      return ids.length;
    });
  } catch (error) {
    const fault = faultInDatabase(error, kind);
    if (!fault) throw error;
    if (entries.length === 1) {
      problems.add(entries[0].row, fault.column, fault.cause);
      return 0;
    }
    const [first, second] = chunk(entries, Math.ceil(entries.length / 2));
    return (
      (await storeBatch(tx, kind, first, problems)) + (await storeBatch(tx, kind, second, problems))
    );
  }
}

async function storeAll(tx, kind, batches, onProgress) {
  // Or a flight's delay could pass by the bookings that another import is just adding to it.
  await takeTurn(tx.db, 'import');
  const problems = createProblemList();
  const readRecords = createRecordReader(tx.db, kind, problems);
  const count = { rows: 0, changed: 0 };
  let surveyed = 0;

  async function survey() {
    if (count.changed - surveyed < BATCH_SIZE) return;
    await refreshStatistics(tx.db, BATCH_SIZE);
    surveyed = count.changed;
  }

  for await (const batch of batches) {
    count.changed += await storeBatch(tx, kind, await readRecords(batch), problems);
    count.rows += batch.length;
    onProgress?.(count.rows);
    // A plan that was made for a small table would read all of it for every row.
    if (count.changed >= 10 * surveyed) await survey();
  }
  problems.refuseIfAny();
  await survey();
  return count;
}

/**
 * Stores every batch of `{ row, values }`, or nothing. Answers how many rows there were, and how
 * many of them changed anything.
 */
export async function importBatches(context, kind, batches, { dryRun, onProgress } = {}) {
  let count;
  await transact(context, async (tx) => {
    count = await storeAll(tx, kind, batches, onProgress);
    if (dryRun) throw new DryRunOver();
  }).catch((error) => {
    if (!(error instanceof DryRunOver)) throw error;
  });
  return count;
}

export const inBatches = (rows) =>
  chunk(
    rows.map((values, at) => ({ row: at + 1, values })),
    BATCH_SIZE,
  );

export const importRows = (context, kindName, rows) =>
  importBatches(context, kinds[kindName], inBatches(rows));
