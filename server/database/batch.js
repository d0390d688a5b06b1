import DataLoader from 'dataloader';
import sql, { raw } from 'sql-template-tag';

const LOADER_OPTIONS = {
  cache: false,
  // Runs after the event loop has read every waiting request, so a single call is not delayed.
  batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  // Smaller batches run in parallel, on several connections.
  maxBatchSize: 16,
};

/**
 * Returns `findValue(db, input)`, which evaluates the SQL `expression` for `input`. Concurrent
 * calls share one round trip. `inputColumns` declares the fields of `input`, such as 'id uuid', and
 * `expression` reads them as `input.id`. Validate them first: one bad value fails its whole batch.
 */
export function createBatchedQuery(inputColumns, expression) {
  const loadersByDatabase = new WeakMap();

  async function runBatch(db, inputs) {
    const inputRows = sql`json_to_recordset(${JSON.stringify(inputs)}) as (${raw(inputColumns)})`;
    const rows = await db.all(sql`
      select ${expression} as value
      from rows from (${inputRows}) with ordinality input order by ordinality`);
    return rows.map((row) => row.value);
  }

  return function findValue(db, input) {
    if (!loadersByDatabase.has(db))
      loadersByDatabase.set(db, new DataLoader((inputs) => runBatch(db, inputs), LOADER_OPTIONS));
    return loadersByDatabase.get(db).load(input);
  };
}
