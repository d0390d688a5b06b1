import sql from 'sql-template-tag';

import { asArray } from './fragments.js';
import { flightInShort } from './inbox.js';

// The destination's bookings that can be opened in the app, and aren't over.
const reachable = (destinationId, now) => sql`
  b.destination_id = ${destinationId} and b.ends_at > ${now} and b.booking_number is not null
  and not (b.cancelled or b.is_group or b.is_special)`;

/** A flight's passengers count also before their trip has begun. */
export function findRecipients(db, destinationId, { hotel_id, flight_id }, now) {
  const chosen = flight_id
    ? sql`b.id in (select booking_id from flight_legs where flight_id = ${flight_id})`
    : sql`b.starts_at <= ${now} and (${hotel_id}::uuid is null or b.hotel_id = ${hotel_id})`;
  return db.all(
    sql`select id from bookings b where ${reachable(destinationId, now)} and ${chosen}`,
  );
}

export const findAudiences = (db, destinationId, { now, flightsFrom, flightsUntil }) =>
  db.one(sql`
    with reached as (
      select id, hotel_id, starts_at <= ${now} as here from bookings b
      where ${reachable(destinationId, now)} and starts_at < ${flightsUntil})
    select (select count(*) from reached where here) as bookings,
      ${asArray(sql`
        select h.id, h.name, count(*) as bookings from reached join hotels h on h.id = hotel_id
        where here group by h.id order by h.name`)} as hotels,
      ${asArray(sql`
        select f.id, short.*, aboard.bookings
        from (
          select flight_id, count(*) as bookings from flight_legs
          where booking_id in (select id from reached) group by flight_id) aboard
        join flights f on f.id = flight_id, lateral (${flightInShort}) short
        where f.latest_arr > ${flightsFrom} and f.latest_dep < ${flightsUntil}
        order by f.latest_dep, f.id`)} as flights`);
