import { MINUTE, msOf } from '@solferd/rules/dates.js';

/** A row of the `flight-status` import, as the airline would report it at `now`. */
export function flightStatusRow(flight, now, { delayMinutes = 0, gate } = {}) {
  const delay = delayMinutes * MINUTE;
  const expected = delay > 0 ? 'delayed' : 'scheduled';
  return {
    flight: flight.ref,
    status: msOf(flight.scheduled_arr) + delay < msOf(now) ? 'landed' : expected,
    latest_dep: new Date(msOf(flight.scheduled_dep) + delay).toISOString(),
    terminal: flight.terminal,
    gate: gate || null,
    updated_at: now.toISOString(),
  };
}
