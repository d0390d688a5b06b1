import sql from 'sql-template-tag';

import { inLanguage } from './fragments.js';

export const taxFreeOrdersOfTrip = (lang) => sql`
  select o.id, o.booking_id, o.leg_id, o.total, o.status, utc(o.created_at) as created_at,
    (select jsonb_agg(jsonb_set(line - 'ref', '{name}', line -> 'name' -> ${lang}))
      from jsonb_array_elements(o.lines) line) as lines
  from tax_free_orders o where o.booking_id = b.id and o.status <> 'pending'
  order by o.created_at desc`;

export const findGoods = (db, language) =>
  db.all(sql`
    select id, name ->> ${inLanguage(language)} as name, category, price, image_url, volume_ml,
      alcohol_percent
    from tax_free_products where on_sale order by name`);

/** What an order keeps of each product, so that a later change to the catalogue leaves it alone. */
export const findGoodsToOrder = (db, ids) =>
  db.all(sql`
    select id as product_id, ref, name, category, price, volume_ml, alcohol_percent
    from tax_free_products where on_sale and id = any(${ids})`);

export const findOrder = (db, bookingId, id) =>
  db.one(sql`
    select o.*, f.ref as flight_ref, f.scheduled_dep
    from tax_free_orders o
    left join flight_legs l on l.id = o.leg_id
    left join flights f on f.id = l.flight_id
    where o.id = ${id} and o.booking_id = ${bookingId}`);

export const setOrderStatus = (db, id, status) =>
  db.run(sql`update tax_free_orders set status = ${status} where id = ${id}`);

export const deletePendingOrder = (db, id) =>
  db.run(sql`delete from tax_free_orders where id = ${id} and status = 'pending'`);

/** Answers the orders as they were. */
export const takeOrdersOffLegs = (db, legIds) =>
  db.all(sql`
    update tax_free_orders o set leg_id = null from tax_free_orders was
    where was.id = o.id and was.leg_id = any(${legIds}) returning was.*`);
