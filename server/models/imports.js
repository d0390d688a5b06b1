import sql, { raw } from 'sql-template-tag';

const zoneOf = (iata) => sql`(select time_zone from airports where iata = ${raw(iata)})`;

// What a column's rules need to know of the row that it names.
const FACTS = {
  airports: sql`, time_zone`,
  hotels: sql`, destination_id`,
  flights: sql`, scheduled_dep, ${zoneOf('from_iata')} as from_zone, ${zoneOf('to_iata')} as to_zone`,
};

export const findReferenced = (db, { table, by, id }, refs) =>
  db.all(sql`
    select ${raw(by)} as ref, ${raw(id)} as id ${FACTS[table] ?? sql``}
    from ${raw(table)} where ${raw(by)} = any(${refs})`);

export const findRows = (db, table, ids) =>
  db.all(sql`select * from ${raw(table)} where id = any(${ids})`);

export const deleteRows = (db, table, ids) =>
  db.run(sql`delete from ${raw(table)} where id = any(${ids})`);

export const removeThemesFromProducts = (db, refs) =>
  db.run(sql`
    update products set themes = array(select ref from unnest(themes) ref where ref <> all(${refs}))
    where themes && ${refs}`);

/** Lets the transaction go on if `work` fails. */
export async function undoneOnFailure(db, work) {
  await db.run(sql`savepoint attempt`);
  try {
    return await work();
  } catch (error) {
    await db.run(sql`rollback to attempt`);
    throw error;
  } finally {
    await db.run(sql`release attempt`);
  }
}

/** Tells the planner about the tables in which this transaction has written at least `rows` rows. */
export async function refreshStatistics(db, rows) {
  const { tables } = await db.one(sql`
    select string_agg(relid::regclass::text, ', ') as tables from pg_stat_xact_user_tables
    where schemaname = current_schema and n_tup_ins + n_tup_upd + n_tup_del >= ${rows}`);
  if (tables) await db.executeSql(`analyze ${tables}`);
}
