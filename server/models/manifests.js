import sql from 'sql-template-tag';

import { asArray } from './fragments.js';

const names = sql`
  select string_agg(name, ' / ' order by position) from travellers where booking_id = b.id`;

const orderLines = sql`
  select b.booking_number, (${names}) as travellers,
    (select string_agg(code, ' ' order by code) from seats
      where leg_id = l.id and traveller_id is not null) as seats,
    o.id as order_id, line.ref as product, line.name ->> 'nb' as name, line.qty as quantity, line.price
  from flight_legs l
  join bookings b on b.id = l.booking_id
  join tax_free_orders o on o.leg_id = l.id,
  jsonb_to_recordset(o.lines) as line (ref text, name jsonb, qty integer, price integer)
  where l.flight_id = f.id and o.status = 'placed'
  order by b.booking_number, o.created_at, line.ref`;

export const findOrdersOnFlight = (db, ref) =>
  db.one(sql`select ${asArray(orderLines)} as rows from flights f where f.ref = ${ref}`);

const parties = sql`
  select b.booking_number, (${names}) as travellers, sum(x.participants) as participants,
    (select name from hotels where id = b.hotel_id) as hotel,
    (select contact_phone from users where id = b.user_id) as phone
  from excursion_bookings x join bookings b on b.id = x.booking_id
  where (x.excursion_id, x.date) = (d.excursion_id, d.date) and x.status = 'confirmed'
  group by b.id order by hotel, b.booking_number`;

export const findParticipants = (db, ref, date) =>
  db.one(sql`
    select ${asArray(parties)} as rows
    from excursions e join excursion_dates d on d.excursion_id = e.id
    where e.ref = ${ref} and d.date = ${date}`);
