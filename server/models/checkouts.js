import sql from 'sql-template-tag';

import { timetableOf } from './departures.js';
import { asArray } from './fragments.js';

/** Answers the checkout only if that changed it. */
export const setHoldsStock = (db, bookingId, holds) =>
  db.one(sql`
    update checkouts set holds_stock = ${holds}
    where booking_id = ${bookingId} and holds_stock <> ${holds}
    returning departure_id, heads, rooms, expires_at`);

export const findStockMismatches = (db, { bookingIds = [], departureIds = [] }) =>
  db.all(sql`
    select c.booking_id, c.holds_stock from checkouts c
    join bookings b on b.id = c.booking_id
    join departures d on d.id = c.departure_id
    join products p on p.id = d.product_id
    where (c.booking_id = any(${bookingIds}) or c.departure_id = any(${departureIds}))
      and b.booking_number is not null and not b.cancelled
      and c.holds_stock <> (b.start_date = d.date and b.destination_id = p.destination_id)`);

/** Stops these bookings' checkout tokens from opening sessions. */
export const expireCheckouts = (db, bookingIds) =>
  db.run(sql`update checkouts set expires_at = 'epoch' where booking_id = any(${bookingIds})`);

const travellers = sql`
  select position, name, birth_date from travellers where booking_id = b.id order by position`;

const flights = timetableOf(
  sql`select direction, flight_id from flight_legs where booking_id = b.id`,
);

const rooms = sql`
  select (select ref from rooms where id = room_id) as room, count
  from jsonb_to_recordset(c.rooms) as chosen (room_id uuid, count integer)`;

/** Gives the booking its number, and answers what its confirmation and the feed say of it. */
export const numberBooking = (db, bookingId) =>
  db.one(sql`
    update bookings b set booking_number = nextval('app_booking_numbers')
    from users u, checkouts c, destinations place
    where b.id = ${bookingId} and u.id = b.user_id and c.booking_id = b.id and place.id = b.destination_id
    returning b.booking_number, b.type, b.title ->> u.language as title,
      place.name ->> u.language as destination_name, b.room_type ->> u.language as room_type,
      (select ref from departures where id = c.departure_id) as departure, place.ref as destination,
      (select ref from hotels where id = b.hotel_id) as hotel,
      b.start_date, b.end_date, b.total_amount, b.paid_amount, b.balance_due_date,
      u.contact_email, u.contact_phone, u.language, ${asArray(rooms)} as rooms,
      ${asArray(travellers)} as travellers, ${asArray(flights)} as flights`);

/** A checkout token stops opening sessions after `since`, and once its data is deleted. */
export const findPaidCheckout = (db, bookingId, since) =>
  db.one(sql`
    select b.user_id from checkouts c
    join bookings b on b.id = c.booking_id
    join users u on u.id = b.user_id
    where c.booking_id = ${bookingId} and b.booking_number is not null
      and c.expires_at > ${since} and u.erasure_asked_at is null`);

/** Those that never took any money, with their names and contacts. */
export const deleteAbandonedCheckouts = (db, before) =>
  db.run(sql`
    delete from users where id in (
      select b.user_id from bookings b join checkouts c on c.booking_id = b.id
      where b.booking_number is null and c.expires_at < ${before}
        and not exists (select from payments where booking_id = b.id and status = 'pending')
        and not exists (select from sales where booking_id = b.id))`);
