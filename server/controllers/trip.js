import { bookingStatus } from '@solferd/rules/booking.js';
import { HOME_ZONE } from '@solferd/rules/zones.js';

import { findTrip } from '../models/trip.js';
import { zonesAround } from '../time.js';

// Raise it when the answer's shape changes, so that phones fetch it anew.
const TRIP_FORMAT = 1;

export function tripVersion({ clock }, { session, language }) {
  const { booking_id, trip } = session;
  const status = bookingStatus(trip, clock.now());
  return [TRIP_FORMAT, booking_id, trip.revision, trip.content_revision, status, language].join(
    '.',
  );
}

export async function showTrip({ db, clock }, { session, language }) {
  const status = bookingStatus(session.trip, clock.now());
  const trip = await findTrip(db, session.booking_id, { status, language });
  const zones = zonesAround(trip.start_date, [HOME_ZONE, ...trip.zone_names]);
  // Inserts `zones` before the closing brace, which avoids parsing the trip's JSON.
  return `${trip.json.slice(0, -1)},"zones":${JSON.stringify(zones)}}`;
}
