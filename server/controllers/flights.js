import { uniq } from 'es-toolkit';

import { findBookingsOnFlights, retimeBookings, touchBookings } from '../models/bookings.js';
import { updateFlightStatus, upsertFlights } from '../models/flights.js';

async function followFlights({ db }, flightIds) {
  const bookingIds = uniq(
    (await findBookingsOnFlights(db, flightIds)).map((leg) => leg.booking_id),
  );
  await retimeBookings(db, bookingIds);
  await touchBookings(db, bookingIds);
  return flightIds;
}

export const saveFlights = async (tx, records) =>
  followFlights(tx, await upsertFlights(tx.db, records));

export const saveFlightStatus = async (tx, records) =>
  followFlights(tx, await updateFlightStatus(tx.db, records));
