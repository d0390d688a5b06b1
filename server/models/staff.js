import sql from 'sql-template-tag';

export const findActiveStaff = (db) =>
  db.all(sql`
    select id, contact_email as email, guide_destination_id from users where role = 'guide' and active`);

export const suspendStaff = (db, ids) =>
  db.run(sql`update users set active = false where id = any(${ids})`);
