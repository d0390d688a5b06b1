import sql from 'sql-template-tag';

/** Waits for other transactions that named `key`, and keeps them out until this one ends. */
export const takeTurn = (db, key) =>
  db.run(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
