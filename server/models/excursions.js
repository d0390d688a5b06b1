// Fragments know an excursion as `e`, its date as `x`, its destination as `d` and the booking as `b`.
import sql from 'sql-template-tag';

import { asArray, inLanguage } from './fragments.js';
import { asRowsOf } from './rows.js';

const DATE_COLUMNS = sql`id, excursion_id, date, time, meeting_place, capacity, cancelled`;

const startsAt = sql`((x.date + x.time::time) at time zone d.time_zone)`;

// Not cancelled, on one of the trip's days, and between its two flights.
const isAttendable = sql`
  not x.cancelled and x.date between b.start_date and b.end_date and not exists (
    select from flight_legs l join flights f on f.id = l.flight_id
    where l.booking_id = b.id and case l.direction
      when 'out' then ${startsAt} < f.latest_arr
      else ${startsAt} + e.duration_min * interval '1 minute' > f.latest_dep end)`;

const isBookable = (now) => sql`${isAttendable} and ${startsAt} > ${now}`;

const OFFERED = sql`
  bookings b
  join destinations d on d.id = b.destination_id
  join excursions e on e.destination_id = d.id`;

const BOOKED = sql`
  excursion_bookings o
  join excursion_dates x on (x.excursion_id, x.date) = (o.excursion_id, o.date)
  join excursions e on e.id = o.excursion_id
  join destinations d on d.id = e.destination_id`;

export const excursionBookingsOfTrip = (lang) => sql`
  select o.id, o.booking_id, o.excursion_id, o.date, o.participants, o.status, o.total,
    e.name ->> ${lang} as name, e.duration_min, e.photo_url, x.time, utc(${startsAt}) as starts_at,
    x.meeting_place ->> ${lang} as meeting_place
  from ${BOOKED} where o.booking_id = b.id and o.status <> 'pending' order by o.date, x.time, o.id`;

export function findExcursionsFor(db, bookingId, language, now) {
  const lang = inLanguage(language);
  const dates = sql`
    select x.date, x.time, utc(${startsAt}) as starts_at,
      x.meeting_place ->> ${lang} as meeting_place,
      greatest(x.capacity - x.places_taken, 0) as places_left
    from excursion_dates x where x.excursion_id = e.id and ${isBookable(now)} order by x.date`;
  return db.all(sql`
    select e.id, e.destination_id, e.name ->> ${lang} as name, e.price, e.duration_min, e.photo_url,
      e.description ->> ${lang} as description, ${asArray(dates)} as dates
    from ${OFFERED} where b.id = ${bookingId} order by e.ref`);
}

export const findOfferedDate = (db, bookingId, { excursion_id, date }, now) =>
  db.one(sql`
    select x.id, e.price, (select count(*) from travellers where booking_id = b.id) as party_size
    from ${OFFERED} join excursion_dates x on x.excursion_id = e.id
    where b.id = ${bookingId} and e.id = ${excursion_id} and x.date = ${date} and ${isBookable(now)}`);

/** Answers whether that many places were left. */
export const takePlaces = (db, dateId, count) =>
  db.run(sql`
    update excursion_dates set places_taken = places_taken + ${count}
    where id = ${dateId} and places_taken + ${count} <= capacity`);

export const returnPlaces = (db, { excursion_id, date, participants }) =>
  db.run(sql`
    update excursion_dates set places_taken = places_taken - ${participants}
    where excursion_id = ${excursion_id} and date = ${date}`);

const outings = (which) => sql`
  select o.*, e.ref as excursion_ref, ${startsAt} as starts_at
  from ${BOOKED} where ${which} order by x.id`;

export const findOuting = (db, bookingId, id) =>
  db.one(outings(sql`o.booking_id = ${bookingId} and o.id = ${id}`));

export const findOutingsOf = (db, bookingId) => db.all(outings(sql`o.booking_id = ${bookingId}`));

export const findUnavailableOutings = (db, bookingIds) =>
  db.all(
    outings(sql`
      o.booking_id = any(${bookingIds}) and not exists (
        select from bookings b
        where b.id = o.booking_id and b.destination_id = d.id and ${isAttendable})`),
  );

export const findOutingsOnDates = (db, dateIds) => db.all(outings(sql`x.id = any(${dateIds})`));

export const findChangedDates = (db, dates) =>
  db.all(sql`
    select ${DATE_COLUMNS} from ${asRowsOf('excursion_dates', dates)}
    except select ${DATE_COLUMNS} from excursion_dates where id = any(${dates.map(({ id }) => id)})`);

/** The outings whose time or meeting place these dates would change, as they would be. */
export const findOutingsMovedBy = (db, dates, now) =>
  db.all(sql`
    select distinct o.booking_id, e.name, given.date, given.time, given.meeting_place,
      o.status = 'confirmed' and ${startsAt} > ${now} as coming
    from ${BOOKED} join ${asRowsOf('excursion_dates', dates)} given on given.id = x.id
    where (given.time, given.meeting_place) <> (x.time, x.meeting_place)`);

export const setOutingStatus = (db, id, status) =>
  db.run(sql`update excursion_bookings set status = ${status} where id = ${id}`);

export const deletePendingOuting = (db, id) =>
  db.one(sql`delete from excursion_bookings where id = ${id} and status = 'pending' returning *`);

export async function findBookingsWithOutings(db, excursionIds) {
  const found = await db.all(sql`
    select distinct booking_id from excursion_bookings where excursion_id = any(${excursionIds})`);
  return found.map((row) => row.booking_id);
}
