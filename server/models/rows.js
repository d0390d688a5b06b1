// Writes of many rows in one statement. Table and column names come from our code, never from
// input; the columns are the keys of the first row.
import sql, { join, raw } from 'sql-template-tag';

const listed = (columns, table) =>
  raw(columns.map((column) => (table ? `${table}."${column}"` : `"${column}"`)).join(', '));

/** The rows as a table to select from, with the column types of `table`. */
export const asRowsOf = (table, rows) =>
  sql`json_populate_recordset(null::${raw(table)}, ${JSON.stringify(rows)})`;

function insertion(table, rows) {
  const columns = listed(Object.keys(rows[0]));
  return sql`insert into ${raw(table)} (${columns}) select ${columns} from ${asRowsOf(table, rows)}`;
}

export async function insertRows(db, table, rows) {
  if (rows.length > 0) await db.run(insertion(table, rows));
}

/** Inserts `{ table: rows }` in one round trip. The rows may refer to each other. */
export function insertTables(db, rowsByTable) {
  const steps = Object.entries(rowsByTable)
    .filter(([, rows]) => rows.length > 0)
    .map(([table, rows]) => sql`${raw(`new_${table}`)} as (${insertion(table, rows)})`);
  return db.run(sql`with ${join(steps)} select`);
}

/**
 * Inserts the rows or brings them up to date, and answers the keys of those that were new or
 * changed. `when` is a further condition on the stored row and `excluded`, the incoming one.
 */
export async function upsertRows(db, table, rows, { key = 'id', when = sql`true` } = {}) {
  if (rows.length === 0) return [];
  const columns = Object.keys(rows[0]).filter((column) => column !== key);
  const incoming = sql`row(${listed(columns, 'excluded')})`;
  const changed = await db.all(sql`
    ${insertion(table, rows)}
    on conflict (${raw(key)}) do update set (${listed(columns)}) = ${incoming}
    where row(${listed(columns, table)}) is distinct from ${incoming} and (${when})
    returning ${raw(key)}`);
  return changed.map((row) => row[key]);
}
