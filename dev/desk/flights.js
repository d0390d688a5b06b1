import { importRows } from '@solferd/server/imports/importRows.js';
import { notFound } from '@solferd/server/refusal.js';
import sql from 'sql-template-tag';

import { flightStatusRow } from '../demo/flightStatus.js';

/** Flights yet to land that have someone on board who can sign in. */
export const findBookedFlights = ({ db, clock }) =>
  db.all(sql`
    select f.*, a.time_zone, array_agg(b.booking_number order by b.booking_number) as bookings
    from flights f
    join airports a on a.iata = f.from_iata
    join flight_legs l on l.flight_id = f.id join bookings b on b.id = l.booking_id
    where f.latest_arr > ${clock.now()} and b.booking_number is not null
      and not (b.cancelled or b.is_group or b.is_special)
    group by f.id, a.time_zone order by f.scheduled_dep`);

export async function reportFlight(context, { ref, ...news }) {
  const flight = await context.db.one(sql`select * from flights where ref = ${ref}`);
  if (!flight) throw notFound('Flight');
  await importRows(context, 'flight-status', [flightStatusRow(flight, context.clock.now(), news)]);
}
