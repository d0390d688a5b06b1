// Both writes pass over a row that is older than what is stored, and answer the ids that changed.
import sql from 'sql-template-tag';

import { asRowsOf, upsertRows } from './rows.js';

export const upsertFlights = (db, records) =>
  upsertRows(
    db,
    'flights',
    records.map(({ updated_at, ...flight }) => ({ ...flight, schedule_updated_at: updated_at })),
    { when: sql`excluded.schedule_updated_at >= flights.schedule_updated_at` },
  );

export async function updateFlightStatus(db, records) {
  const reports = records.map((record) => ({ ...record, id: record.flight_id }));
  const changed = await db.all(sql`
    update flights f set status = r.status, terminal = r.terminal, gate = r.gate,
      reported_dep = r.latest_dep, status_updated_at = r.updated_at,
      reported_arr = coalesce(r.latest_arr, r.latest_dep + (f.scheduled_arr - f.scheduled_dep))
    from ${asRowsOf('flights', reports)} r
    where f.id = r.id and (f.status_updated_at < r.updated_at) is not false
    returning f.id`);
  return changed.map(({ id }) => id);
}
