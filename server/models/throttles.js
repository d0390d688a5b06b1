import sql from 'sql-template-tag';

export const findThrottle = (db, key, now) =>
  db.one(sql`select count, resets_at from throttles where key = ${key} and resets_at > ${now}`);

/** Adds one to the key's count, which starts afresh, until `resetsAt`, once it has run out. */
export const countUse = (db, key, now, resetsAt) =>
  db.one(sql`
    insert into throttles as t values (${key}, 1, ${resetsAt})
    on conflict (key) do update set
      count = case when t.resets_at > ${now} then t.count + 1 else 1 end,
      resets_at = case when t.resets_at > ${now} then t.resets_at else excluded.resets_at end
    returning count, resets_at`);

export const extendThrottle = (db, key, resetsAt) =>
  db.run(sql`update throttles set resets_at = ${resetsAt} where key = ${key}`);

export const deleteSpentThrottles = (db, now) =>
  db.run(sql`delete from throttles where resets_at <= ${now}`);
