import sql from 'sql-template-tag';

export const findStaff = (db) =>
  db.all(sql`
    select id, contact_email as email, guide_destination_id, active from users where role = 'guide'`);

export const suspendStaff = (db, ids) =>
  db.run(sql`update users set active = false where id = any(${ids})`);
