import { keyBy, partition, pick } from 'es-toolkit';

import { findFlights, findFollowedLegs } from '../models/flights.js';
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

async function sendRebookingAlerts(tx, legIds) {
  const legs = await findFollowedLegs(tx.db, legIds, tx.clock.now());
  const flightIds = legs.map((leg) => leg.flight_id);
  const flightsById = keyBy(await findFlights(tx.db, flightIds), ({ id }) => id);
  await sendAlerts(
    tx,
    legs.map((leg) => createFlightAlert(leg.booking_id, 'rebooked', flightsById[leg.flight_id])),
  );
}

/** Each of `changes` has the imported `booking`, and the `stored` one if it already existed. */
export async function saveFlightLegs(tx, changes) {
  const legs = changes.flatMap(getChangedLegs);
  const replacedLegIds = getIds(legs.filter((leg) => leg.previous_flight_id));
  const [keptLegs, removedLegs] = partition(legs, (leg) => leg.flight_id);
  const rows = keptLegs.map((leg) => pick(leg, ['id', 'booking_id', 'direction', 'flight_id']));

  await cancelExtrasOnLegs(tx, replacedLegIds);
  await deleteRows(tx.db, 'flight_legs', getIds(removedLegs));
  await upsertRows(tx.db, 'flight_legs', rows);
  await sendRebookingAlerts(tx, replacedLegIds);
}
