import { chunk, mapValues, uniq } from 'es-toolkit';
import sql, { raw } from 'sql-template-tag';
import { z } from 'zod';

import { transact } from '../database/pool.js';
import { idFor } from '../models/ids.js';
import { upsertRows } from '../models/rows.js';
import { Refusal } from '../refusal.js';
import { kinds } from './kinds/index.js';

const BATCH_SIZE = 2000;

function refuse(problems) {
  const lines = problems.map(({ row, column, cause }) => `Row ${row}, ${column}: ${cause}`);
  throw new Refusal(422, 'import_refused', lines.slice(0, 20).join('\n'), { problems });
}

async function resolveReferences(db, columns, rows) {
  for (const [name, { references }] of Object.entries(columns)) {
    if (!references) continue;
    const { table, as, by, id } = references;
    const found = await db.all(sql`
      select ${raw(by)} as ref, ${raw(id)} as id from ${raw(table)}
      where ${raw(by)} = any(${uniq(rows.map(({ record }) => record[name]))})`);
    const ids = new Map(found.map((row) => [row.ref, row.id]));
    for (const { row, record } of rows) {
      const ref = record[name];
      if (ref !== null && !ids.has(ref))
        refuse([{ row, column: name, cause: `"${ref}" is not among the ${table}` }]);
      delete record[name];
      record[as] = ids.get(ref) ?? null;
    }
  }
}

function joinLanguages(record, names) {
  for (const name of names) {
    const [nb, en] = [record[`${name}_nb`], record[`${name}_en`]];
    record[name] = (nb ?? en) && { nb: nb ?? en, en: en ?? nb };
    delete record[`${name}_nb`];
    delete record[`${name}_en`];
  }
}

/** Stores all the rows of one kind, or none. Answers how many there were, and how many changed. */
export function importRows(context, kindName, values) {
  const { table, columns, key = ['ref'], save, after } = kinds[kindName];
  const schema = z.strictObject(mapValues(columns, (column) => column.schema));
  const translated = uniq(Object.values(columns).flatMap((column) => column.translates ?? []));
  const rows = values.map((value, at) => {
    const { data, error } = schema.safeParse(value);
    if (error)
      refuse(
        error.issues.map(({ path, message }) => ({ row: at + 1, column: path[0], cause: message })),
      );
    joinLanguages(data, translated);
    return { row: at + 1, record: data };
  });

  return transact(context, async (tx) => {
    let changed = 0;
    for (const batch of chunk(rows, BATCH_SIZE)) {
      await resolveReferences(tx.db, columns, batch);
      const records = batch.map(({ record }) => ({
        id: idFor(table, ...key.map((name) => record[name])),
        ...record,
      }));
      const ids = await (save ? save(tx, records) : upsertRows(tx.db, table, records));
      if (ids.length > 0) await after?.(tx, ids);
      changed += ids.length;
    }
    return { rows: rows.length, changed };
  });
}
