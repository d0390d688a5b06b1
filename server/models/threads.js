import sql from 'sql-template-tag';

import { asObject } from './fragments.js';

/** The thread `t`, as the API shows it. */
export const threadFields = sql`
  t.id, t.booking_id, t.destination_id, t.status, utc(t.first_unanswered_at) as first_unanswered_at,
  utc(t.escalated_at) as escalated_at, t.last_number, t.asked_number, t.answered_number, t.revision`;

export const clockStopped = (now) =>
  sql`first_unanswered_at = null, escalated_at = null, handled_at = ${now}`;

/** A condition on `t`: a traveller has one thread, and a guide those of one destination. */
export const threadOf = ({ booking_id, destination_id }, id) =>
  booking_id
    ? sql`t.booking_id = ${booking_id}`
    : sql`t.id = ${id} and t.destination_id = ${destination_id}`;

export const findThread = (db, id) =>
  db.one(sql`select ${threadFields} from threads t where t.id = ${id}`);

/** The thread together with its booking's travel dates. */
export const lockThread = (db, which) =>
  db.one(sql`
    select ${threadFields}, ${asObject(sql`select b.starts_at, b.ends_at, b.cancelled`)} as booking
    from threads t join bookings b on b.id = t.booking_id
    where ${which} for no key update of t`);

/** The first traveller of the thread `t`, by whom the guides know it. */
export const leadName = sql`
  (select name from travellers where booking_id = t.booking_id order by position limit 1)`;

/** Locks these bookings' threads, always in the same order, and makes those that are missing. */
export const lockThreadsOf = (db, bookingIds) =>
  db.all(sql`
    insert into threads as t (booking_id, destination_id)
    select id, destination_id from bookings where id = any(${bookingIds}) order by id
    on conflict (booking_id) do update set revision = t.revision
    returning t.status, ${leadName} as lead_name`);

export const markClosed = (db, id, now) =>
  db.one(sql`
    update threads t set status = 'closed', ${clockStopped(now)}, revision = revision + 1
    where id = ${id} returning ${threadFields}`);

/** Marks up to `limit` threads whose clock has run since `since`. Each goes to one caller only. */
export const markEscalated = (db, { since, now, limit }) =>
  db.all(sql`
    with overdue as (
      select t.id, b.booking_number, (select name from hotels where id = b.hotel_id) as hotel_name
      from threads t join bookings b on b.id = t.booking_id
      where t.status = 'open' and t.escalated_at is null and t.first_unanswered_at <= ${since}
        and b.starts_at <= ${since} and b.ends_at > ${now} and not b.cancelled
      limit ${limit} for no key update of t skip locked)
    update threads t set escalated_at = ${now}, revision = revision + 1
    from overdue where t.id = overdue.id
    returning t.id, t.booking_id, t.destination_id, booking_number, hotel_name,
      ${leadName} as lead_name,
      (select name from destinations where id = t.destination_id) as destination_name`);
