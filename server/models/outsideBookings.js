import sql, { raw } from 'sql-template-tag';

import { asRowsOf, upsertRows } from './rows.js';

const flightOf = (direction) =>
  sql`(select flight_id from flight_legs where booking_id = b.id and direction = ${direction})`;

/** What is stored of these bookings, under the names that an import gives it. */
export const findStoredBookings = (db, numbers) =>
  db.all(sql`
    select b.id, b.user_id, b.booking_number, b.type, b.destination_id, b.hotel_id, b.title,
      b.room_type, b.start_date, b.planned_end_date as end_date, b.start_time, b.total_amount,
      b.deposit_amount, b.balance_due_date, b.is_group, b.is_special, b.cancelled,
      ${flightOf('out')} as out_flight_id, ${flightOf('home')} as home_flight_id,
      b.updated_at, u.contact_email, u.contact_phone, u.language, u.contacts_erased
    from bookings b join users u on u.id = b.user_id
    where b.booking_number = any(${numbers})`);

/** Contacts may have been erased since the import read them. */
export const upsertHolders = (db, users) =>
  upsertRows(db, 'users', users, { when: sql`not users.contacts_erased` });

export const lockBookings = (db, ids) =>
  db.all(sql`
    select id, paid_amount from bookings where id = any(${ids}) order by id for no key update`);

/** Answers those that weren't cancelled already, with what is needed to tell their travellers. */
export const markCancelled = (db, ids) =>
  db.all(sql`
    update bookings b set cancelled = true from users u, destinations d
    where b.id = any(${ids}) and not b.cancelled and u.id = b.user_id and d.id = b.destination_id
    returning b.id, b.booking_number, b.start_date, d.name as destination_name,
      u.contact_email, u.contact_phone, u.language`);

/** The bookings at those of `places` whose column `clock` is about to change. */
export async function findBookingsToRetime(db, { table, link, clock }, places) {
  const bookings = await db.all(sql`
    select id from bookings where ${raw(link)} = any(array(
      select id from ${asRowsOf(table, places)} incoming
      where ${raw(clock)} <> (select ${raw(clock)} from ${raw(table)} where id = incoming.id)))
    order by id for no key update`);
  return bookings.map(({ id }) => id);
}

export const findPaymentsByIds = (db, ids) =>
  db.all(sql`select id, booking_id, amount, created_at from payments where id = any(${ids})`);

export const findAppPayments = (db, bookingIds) =>
  db.all(sql`
    select id, booking_id, provider_ref from payments
    where booking_id = any(${bookingIds}) and idempotency_key is not null`);

/** Each change is `{ booking_id, amount }`. */
export const addPaidAmounts = (db, changes) =>
  db.run(sql`
    update bookings b set paid_amount = paid_amount + change.amount
    from (select booking_id, sum(amount) as amount from ${asRowsOf('payments', changes)} group by 1) change
    where b.id = change.booking_id and b.id = any(${changes.map((change) => change.booking_id)})`);

export const deleteChallengesOf = (db, userIds) =>
  db.run(sql`delete from sign_in_challenges where user_id = any(${userIds})`);

/** Answers the seats that they owned. A payment that loses a hold here is refunded if it goes through. */
export async function freeSeatsOf(db, travellerIds) {
  await db.run(sql`
    with unsold as (
      delete from seats
      where held_by is not null and held_for = any(${travellerIds}) and traveller_id is null)
    update seats set held_by = null, held_for = null, held_price = null
    where held_by is not null and held_for = any(${travellerIds}) and traveller_id is not null`);
  return db.all(sql`
    delete from seats s using travellers t, flights f
    where s.traveller_id = any(${travellerIds}) and t.id = s.traveller_id and f.id = s.flight_id
    returning t.booking_id, f.ref as flight, s.paid_by, s.code, t.position as traveller`);
}
