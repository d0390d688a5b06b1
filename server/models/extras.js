import sql from 'sql-template-tag';

import { asArray, asObject } from './fragments.js';
import { layoutOfFlight } from './seats.js';

const party = sql`select id, position, birth_date from travellers where booking_id = l.booking_id`;

/** One of the booking's legs, with all that selling something on it depends on. */
export const findLegForSale = (db, bookingId, legId) =>
  db.one(sql`
    select l.id, l.flight_id, f.ref as flight_ref, f.scheduled_dep, f.status,
      (f.scheduled_dep at time zone origin.time_zone)::date as date,
      ${asObject(layoutOfFlight)} as layout, ${asArray(party)} as travellers
    from flight_legs l
    join flights f on f.id = l.flight_id
    join airports origin on origin.iata = f.from_iata
    where l.id = ${legId} and l.booking_id = ${bookingId}`);

export const findTraveller = (db, bookingId, id) =>
  db.one(sql`select birth_date from travellers where id = ${id} and booking_id = ${bookingId}`);

// A flight may never get a final status, so 'delayed' and 'boarding' are trusted for one day only.
const hasDeparted = (now) => sql`
  case when f.status = 'cancelled' then false
    when f.status in ('delayed', 'boarding') then f.latest_dep + interval '1 day' <= ${now}
    else f.latest_dep <= ${now} end`;

const lockLegs = (db, which, now) =>
  db.all(sql`
    select l.id, l.booking_id, f.ref as flight_ref, ${hasDeparted(now)} as flown
    from flight_legs l
    join flights f on f.id = l.flight_id
    join bookings b on b.id = l.booking_id
    where ${which} order by b.id for no key update of b`);

// Both lock the legs' bookings.
export const lockLegsById = (db, ids, now) => lockLegs(db, sql`l.id = any(${ids})`, now);

export const lockLegsOf = (db, bookingId, now) => lockLegs(db, sql`b.id = ${bookingId}`, now);
