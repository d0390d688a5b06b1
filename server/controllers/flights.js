import { msOf } from '@solferd/rules/dates.js';
import { flightNews } from '@solferd/rules/flightNews.js';
import { isUndefined, keyBy, omitBy, uniq } from 'es-toolkit';

import { retimeBookings, touchBookings } from '../models/bookings.js';
import {
  dropOvertakenDelays,
  findFlightFollowers,
  lockBookingsOnFlights,
  lockFlights,
  updateFlightStatus,
  upsertFlights,
} from '../models/flights.js';
import { formatFlightNotice } from '../texts/travel.js';
import { sendAlerts } from './alerts.js';
import { cancelLostSeats, cancelUnavailableOutings } from './extras.js';
import { repriceDeparturesOnFlights } from './offers.js';

const getId = ({ id }) => id;

const lockFlightsById = async (db, ids) => keyBy(await lockFlights(db, ids), getId);

export const createFlightAlert = (bookingId, changeType, flight) => ({
  booking_id: bookingId,
  topic: 'travel',
  path: '/flights',
  text: (language) => formatFlightNotice(changeType, flight, language),
});

async function alertPassengers(tx, before, after) {
  const now = tx.clock.now();
  const getChangeType = (id) => flightNews(before[id], after[id], now);
  const followers = await findFlightFollowers(tx.db, Object.keys(after).filter(getChangeType), now);
  await sendAlerts(
    tx,
    followers.map(({ booking_id, flight_id }) =>
      createFlightAlert(booking_id, getChangeType(flight_id), after[flight_id]),
    ),
  );
}

/** Updates the bookings and departures on changed flights. `before` has the old rows by id. */
async function propagateChanges(tx, before, changedIds) {
  const flightIds = changedIds.filter((id) => before[id]);
  if (flightIds.length === 0) return;
  const { db } = tx;
  await dropOvertakenDelays(db, flightIds);
  const legs = await lockBookingsOnFlights(db, flightIds);
  const bookingIds = uniq(legs.map((leg) => leg.booking_id));
  await retimeBookings(db, bookingIds);
  await touchBookings(db, bookingIds);
  await alertPassengers(tx, before, await lockFlightsById(db, flightIds));
  await cancelUnavailableOutings(tx, bookingIds);
  await repriceDeparturesOnFlights(tx, flightIds);
}

function mergeSchedule(record, stored) {
  const isRescheduled = stored && msOf(stored.scheduled_dep) !== msOf(record.scheduled_dep);
  const { seat_layout_id = stored?.seat_layout_id ?? null } = record;
  return {
    ...record,
    seat_layout_id,
    rescheduled_at: isRescheduled ? record.updated_at : (stored?.rescheduled_at ?? null),
  };
}

export async function saveFlights(tx, records) {
  const before = await lockFlightsById(tx.db, records.map(getId));
  const flights = records.map((record) => mergeSchedule(record, before[record.id]));
  const changedIds = await upsertFlights(tx.db, flights);
  await propagateChanges(tx, before, changedIds);
  await cancelLostSeats(tx, changedIds);
  return changedIds;
}

/** Omitted columns keep their stored values, except that status 'scheduled' clears a delay. */
function mergeStatus(record, stored) {
  const keepsTimes = record.latest_dep === undefined && record.status !== 'scheduled';
  return {
    terminal: stored.terminal,
    gate: stored.gate,
    latest_dep: keepsTimes ? stored.reported_dep : null,
    latest_arr: keepsTimes ? stored.reported_arr : null,
    ...omitBy(record, isUndefined),
    id: stored.id,
  };
}

export async function saveFlightStatus(tx, records) {
  const flightIds = records.map((record) => record.flight_id);
  const before = await lockFlightsById(tx.db, flightIds);
  const reports = records.map((record) => mergeStatus(record, before[record.flight_id]));
  const changedIds = await updateFlightStatus(tx.db, reports);
  await propagateChanges(tx, before, changedIds);
  return changedIds;
}
