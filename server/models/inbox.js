import sql from 'sql-template-tag';

import { asArray, asObject, inLanguage } from './fragments.js';
import { leadName, threadFields } from './threads.js';

const bookingFields = sql`
  b.booking_number, ${leadName} as lead_name, b.start_date, b.end_date,
  utc(b.starts_at) as starts_at, utc(b.ends_at) as ends_at, b.cancelled,
  (select name from hotels where id = b.hotel_id) as hotel_name`;

const latestWord = sql`
  select text, sender_name from messages
  where thread_id = t.id and number = greatest(t.asked_number, t.answered_number)`;

// Those on their trip come first, then those before it, and each of them by how long they've waited.
const byWaitingTime = (now) => sql`
  b.cancelled or b.ends_at <= ${now}, b.starts_at > ${now},
  greatest(t.first_unanswered_at, case when b.starts_at <= ${now} then b.starts_at end),
  t.first_unanswered_at`;

/** A thread that holds only notices is in no list. */
export const findThreads = (db, destinationId, { status, now, offset, limit }) =>
  db.all(sql`
    select ${threadFields}, utc(t.handled_at) as handled_at,
      ${asObject(sql`select ${bookingFields}`)} as booking, ${asObject(latestWord)} as latest
    from threads t join bookings b on b.id = t.booking_id
    where t.destination_id = ${destinationId} and t.status = ${status}
    ${
      status === 'open'
        ? sql`order by ${byWaitingTime(now)}, t.id`
        : sql`and t.handled_at is not null order by t.handled_at desc, t.id`
    }
    offset ${offset} limit ${limit}`);

export const findInboxSummary = (db, destinationId, now, language) =>
  db.one(sql`
    select d.name ->> ${inLanguage(language)} as destination_name,
      (select count(*) from threads where destination_id = d.id and status = 'open') as waiting,
      ${asObject(sql`
        select count(*) as promised, count(*) filter (where o.kept) as kept
        from promise_outcomes o join threads t on t.id = o.thread_id
        where t.destination_id = d.id
          and o.decided_at >= date_trunc('day', ${now}::timestamptz, d.time_zone)`)} as today
    from destinations d where d.id = ${destinationId}`);

/** The flight `f` in short, leaving at a `date` and `time` on its own airport's clocks. */
export const flightInShort = sql`
  select f.flight_no, f.from_iata, f.to_iata,
    (f.latest_dep at time zone time_zone)::date as date,
    to_char(f.latest_dep at time zone time_zone, 'HH24:MI') as time
  from airports where iata = f.from_iata`;

export const findThreadBooking = (db, which, language) =>
  db.one(sql`
    select ${bookingFields}, b.room_type ->> ${inLanguage(language)} as room_type,
      ${asArray(sql`
        select name, birth_date from travellers where booking_id = b.id order by position`)} as party,
      ${asArray(sql`
        select l.direction, short.* from flight_legs l join flights f on f.id = l.flight_id,
          lateral (${flightInShort}) short
        where l.booking_id = b.id order by l.direction desc`)} as legs
    from threads t join bookings b on b.id = t.booking_id where ${which}`);

export const findGuidesOf = (db, destinationId) =>
  db.all(sql`
    select contact_email, language from users
    where role = 'guide' and active and guide_destination_id = ${destinationId}`);
