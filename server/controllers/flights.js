import { msOf } from '@solferd/rules/dates.js';
import { flightNews } from '@solferd/rules/flightNews.js';
import { keyBy, uniq } from 'es-toolkit';

import { retimeBookings, touchBookings } from '../models/bookings.js';
import {
  dropOvertakenDelays,
  findFlightFollowers,
  lockBookingsOnFlights,
  lockFlights,
  updateFlightStatus,
  upsertFlights,
} from '../models/flights.js';
import { flightNotice } from '../texts/travel.js';
import { sendAlerts } from './alerts.js';
import { cancelLostSeats } from './extras.js';

const idOf = ({ id }) => id;

const flightsById = async (db, ids) => keyBy(await lockFlights(db, ids), idOf);

export const createFlightAlert = (bookingId, changeType, flight) => ({
  booking_id: bookingId,
  topic: 'travel',
  path: '/flights',
  text: (language) => flightNotice(changeType, flight, language),
});

async function alertPassengers(tx, before, after) {
  const now = tx.clock.now();
  const getChangeType = (id) => before[id] && flightNews(before[id], after[id], now);
  const followers = await findFlightFollowers(tx.db, Object.keys(after).filter(getChangeType), now);
  await sendAlerts(
    tx,
    followers.map(({ booking_id, flight_id }) =>
      createFlightAlert(booking_id, getChangeType(flight_id), after[flight_id]),
    ),
  );
}

async function followChanges(tx, before, changedIds) {
  if (changedIds.length === 0) return changedIds;
  const { db } = tx;
  await dropOvertakenDelays(db, changedIds);
  const legs = await lockBookingsOnFlights(db, changedIds);
  const bookingIds = uniq(legs.map((leg) => leg.booking_id));
  await retimeBookings(db, bookingIds);
  await touchBookings(db, bookingIds);
  await alertPassengers(tx, before, await flightsById(db, uniq(legs.map((leg) => leg.flight_id))));
  return changedIds;
}

export async function saveFlights(tx, records) {
  const before = await flightsById(tx.db, records.map(idOf));
  const flights = records.map((flight) => {
    const stored = before[flight.id];
    const isRescheduled = stored && msOf(stored.scheduled_dep) !== msOf(flight.scheduled_dep);
    const { seat_layout_id = stored?.seat_layout_id ?? null } = flight;
    return {
      ...flight,
      seat_layout_id,
      rescheduled_at: isRescheduled ? flight.updated_at : (stored?.rescheduled_at ?? null),
    };
  });
  const changedIds = await followChanges(tx, before, await upsertFlights(tx.db, flights));
  await cancelLostSeats(tx, changedIds);
  return changedIds;
}

export async function saveFlightStatus(tx, records) {
  const reports = records.map((record) => ({ ...record, id: record.flight_id }));
  const before = await flightsById(tx.db, reports.map(idOf));
  return followChanges(tx, before, await updateFlightStatus(tx.db, reports));
}
