import { EVENTS } from '@solferd/rules/events.js';
import sql from 'sql-template-tag';

import { publish, rooms } from './events.js';

const USUAL_START_TIME = '15:00';
// While the flight home is cancelled, the trip and its reply deadline stay active this much longer.
const CANCELLED_RETURN_GRACE_DAYS = 7;

/** Whatever changes a booking's money or stock locks it first, and so in the same order. */
export const lockBooking = (db, id) =>
  db.one(sql`
    select id, booking_number, user_id, type, destination_id, hotel_id, start_date, end_date,
      departure_at, starts_at, ends_at, total_amount, deposit_amount, paid_amount,
      balance_due_date, cancelled, revision
    from bookings where id = ${id} for no key update`);

/**
 * Call it with every change to what `GET /trip` answers for these bookings: it changes their
 * ETags and tells their phones. Answers each one's `id` and new `revision`.
 */
export async function touchBookings(db, ids) {
  if (ids.length === 0) return [];
  const touched = await db.all(sql`
    update bookings set revision = revision + 1 where id = any(${ids})
    returning id, revision, exists (select from sessions where user_id = bookings.user_id) as open`);
  await publish(
    db,
    touched
      .filter(({ open }) => open)
      .map(({ id, revision }) => ({
        rooms: [rooms.booking(id)],
        type: EVENTS.tripChanged,
        data: { revision },
      })),
  );
  return touched;
}

/** The same for what many trips share, such as a hotel. Phones find out at their next refresh. */
export const touchContent = (db) =>
  db.run(sql`update content_revision set revision = revision + 1`);

/**
 * Sets the times that follow from a booking's dates, its destination's zone and its flights.
 * The return flight's arrival date is local to its arrival airport, and can move `end_date`.
 */
export const retimeBookings = (db, ids) =>
  db.run(sql`
    update bookings b set (departure_at, end_date, starts_at, ends_at) = (
      select departure_time, last_date,
        least(departure_time, b.start_date::timestamp at time zone d.time_zone),
        greatest(return_time, (last_date + 1 + grace_days)::timestamp at time zone d.time_zone)
      from destinations d
      left join hotels h on h.id = b.hotel_id,
      lateral (
        select max(f.latest_dep) filter (where l.direction = 'out') as takeoff_time,
          max(f.latest_arr) filter (where l.direction = 'home') as return_time,
          max(f.latest_arr at time zone a.time_zone) filter (where l.direction = 'home')::date
            as return_date,
          bool_or(l.direction = 'home' and f.status = 'cancelled') as is_home_cancelled
        from flight_legs l
        join flights f on f.id = l.flight_id
        join airports a on a.iata = f.to_iata
        where l.booking_id = b.id) flight_times,
      lateral (
        select greatest(b.planned_end_date, return_date) as last_date,
          case when is_home_cancelled then ${CANCELLED_RETURN_GRACE_DAYS} else 0 end as grace_days,
          coalesce(takeoff_time,
            (b.start_date + coalesce(b.start_time, h.check_in, ${USUAL_START_TIME})::time)
              at time zone d.time_zone) as departure_time) trip_times
      where d.id = b.destination_id)
    where b.id = any(${ids})`);
