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

/** Sets the times that follow from a booking's dates, its destination's zone and its flights. */
export const retimeBookings = (db, ids) =>
  db.run(sql`
    update bookings b set (departure_at, end_date, starts_at, ends_at) = (
      select leaves, last_day,
        least(leaves, b.start_date::timestamp at time zone d.time_zone),
        (last_day + 1 + case when is_home_cancelled then ${CANCELLED_RETURN_GRACE_DAYS} else 0 end)
          ::timestamp at time zone d.time_zone
      from destinations d
      left join hotels h on h.id = b.hotel_id,
      lateral (
        select max(f.latest_dep) filter (where l.direction = 'out') as takes_off,
          max(f.latest_arr) filter (where l.direction = 'home') as lands,
          bool_or(l.direction = 'home' and f.status = 'cancelled') as is_home_cancelled
        from flight_legs l join flights f on f.id = l.flight_id where l.booking_id = b.id) air,
      lateral (
        select greatest(b.planned_end_date, (lands at time zone d.time_zone)::date) as last_day,
          coalesce(takes_off,
            (b.start_date + coalesce(b.start_time, h.check_in, ${USUAL_START_TIME})::time)
              at time zone d.time_zone) as leaves) times
      where d.id = b.destination_id)
    where b.id = any(${ids})`);
