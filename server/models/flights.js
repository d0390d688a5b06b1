import sql from 'sql-template-tag';

import { followsTrip } from './audience.js';
import { asRowsOf, upsertRows } from './rows.js';

const selectFlights = (ids) => sql`
  select f.id, f.flight_no, f.status, f.gate, f.scheduled_dep, f.rescheduled_at, f.latest_dep,
    f.latest_arr, f.reported_dep, f.reported_arr, f.terminal, f.seat_layout_id, f.from_iata,
    f.to_iata, origin.city as from_city, origin.time_zone as from_zone
  from flights f join airports origin on origin.iata = f.from_iata
  where f.id = any(${ids}) order by f.id`;

export const findFlights = (db, ids) => db.all(selectFlights(ids));

/** The row lock serialises imports of one flight, so that only one of them detects a change. */
export const lockFlights = (db, ids) => db.all(sql`${selectFlights(ids)} for no key update of f`);

export async function findFlightIdsByLayout(db, layoutIds) {
  const flights = await db.all(
    sql`select id from flights where seat_layout_id = any(${layoutIds})`,
  );
  return flights.map(({ id }) => id);
}

/** Passes over rows that are older than what is stored, and answers the ids that changed. */
export const upsertFlights = (db, records) =>
  upsertRows(
    db,
    'flights',
    records.map(({ updated_at, ...flight }) => ({ ...flight, schedule_updated_at: updated_at })),
    { when: sql`excluded.schedule_updated_at >= flights.schedule_updated_at` },
  );

/** Skips reports that are older than the stored status. Returns the ids of changed flights. */
export async function updateFlightStatus(db, reports) {
  const reportedValues = sql`(
    r.status, r.terminal, r.gate, r.updated_at, r.latest_dep,
    coalesce(r.latest_arr, r.latest_dep + (f.scheduled_arr - f.scheduled_dep)))`;
  const changed = await db.all(sql`
    update flights f
    set (status, terminal, gate, status_updated_at, reported_dep, reported_arr) = ${reportedValues}
    from ${asRowsOf('flights', reports)} r
    where f.id = r.id and (f.status_updated_at <= r.updated_at) is not false
      and (f.status, f.terminal, f.gate, f.status_updated_at, f.reported_dep, f.reported_arr)
        is distinct from ${reportedValues}
    returning f.id`);
  return changed.map(({ id }) => id);
}

/** A delay that was reported before the flight was rescheduled counted from the old time. */
export const dropOvertakenDelays = (db, ids) =>
  db.run(sql`
    update flights set status = 'scheduled', reported_dep = null, reported_arr = null
    where id = any(${ids}) and status_updated_at < rescheduled_at
      and status in ('scheduled', 'delayed')`);

/** Locked first, so that a booking whose two flights change at once is timed by both. */
export const lockBookingsOnFlights = (db, flightIds) =>
  db.all(sql`
    select l.flight_id, l.booking_id from flight_legs l join bookings b on b.id = l.booking_id
    where l.flight_id = any(${flightIds}) and not b.cancelled
    order by b.id for no key update of b`);

export const findFlightFollowers = (db, flightIds, now) =>
  db.all(sql`
    select l.flight_id, l.booking_id from flight_legs l join bookings b on b.id = l.booking_id
    where l.flight_id = any(${flightIds}) and ${followsTrip(now)}`);
