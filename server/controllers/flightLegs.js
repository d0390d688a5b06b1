// Each of `changes` is `{ booking, stored }`, as defined in `outsideBookings.js`.
import { keyBy, partition, pick } from 'es-toolkit';

import { findNotifiableBookingIds } from '../models/audience.js';
import { findFlights } from '../models/flights.js';
import { idFor } from '../models/ids.js';
import { deleteRows } from '../models/imports.js';
import { upsertRows } from '../models/rows.js';
import { sendAlerts } from './alerts.js';
import { cancelExtrasOnLegs } from './extras.js';
import { createFlightAlert } from './flights.js';

export const FLIGHT_COLUMNS = { out: 'out_flight_id', home: 'home_flight_id' };

const getIds = (legs) => legs.map(({ id }) => id);

function getChangedLegs({ booking, stored }) {
  return Object.entries(FLIGHT_COLUMNS)
    .map(([direction, column]) => ({
      id: idFor('flight_legs', booking.id, direction),
      booking_id: booking.id,
      direction,
      flight_id: booking[column],
      previous_flight_id: stored?.[column] ?? null,
    }))
    .filter((leg) => leg.flight_id !== leg.previous_flight_id);
}

export async function saveFlightLegs(tx, changes) {
  const legs = changes.flatMap(getChangedLegs);
  const [assignedLegs, removedLegs] = partition(legs, (leg) => leg.flight_id);
  const rows = assignedLegs.map((leg) => pick(leg, ['id', 'booking_id', 'direction', 'flight_id']));

  await cancelExtrasOnLegs(tx, getIds(legs.filter((leg) => leg.previous_flight_id)));
  await deleteRows(tx.db, 'flight_legs', getIds(removedLegs));
  await upsertRows(tx.db, 'flight_legs', rows);
}

export async function sendRebookingAlerts(tx, changes) {
  const legs = changes.flatMap(getChangedLegs);
  const getFlightId = (leg) => leg.flight_id ?? leg.previous_flight_id;
  const flightsById = keyBy(await findFlights(tx.db, legs.map(getFlightId)), ({ id }) => id);
  const bookingIds = legs.map((leg) => leg.booking_id);
  const notifiableIds = new Set(await findNotifiableBookingIds(tx.db, bookingIds, tx.clock.now()));

  const alerts = legs
    .filter((leg) => notifiableIds.has(leg.booking_id))
    .map((leg) => {
      const changeType = leg.flight_id ? 'rebooked' : 'removed';
      return createFlightAlert(leg.booking_id, changeType, flightsById[getFlightId(leg)]);
    });
  await sendAlerts(tx, alerts);
}
