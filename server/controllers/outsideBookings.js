// A change is `{ booking, stored }`: the merged booking, and its stored row if it already exists.
import { isDeepStrictEqual } from 'node:util';

import { FIRST_APP_BOOKING_NUMBER } from '@solferd/rules/limits.js';
import { omit, pick } from 'es-toolkit';

import { retimeBookings, touchBookings } from '../models/bookings.js';
import { expireCheckouts } from '../models/checkouts.js';
import {
  deleteChallengesOf,
  findStoredBookings,
  lockBookings,
  upsertHolders,
} from '../models/outsideBookings.js';
import { upsertRows } from '../models/rows.js';
import {
  CONTACT_FIELDS,
  isAppBooking,
  isStaleRecord,
  mergeBooking,
  USER_FIELDS,
} from './bookingMerge.js';
import { cancelBookings } from './cancellations.js';
import { cancelUnavailableOutings } from './extras.js';
import { FLIGHT_COLUMNS, saveFlightLegs, sendRebookingAlerts } from './flightLegs.js';
import { endSessionsOf } from './sessions.js';
import { reconcileBookingStock } from './stock.js';

/** Returns `[column, cause]` if the record must be rejected. */
function validateRecord(record, stored) {
  if (!stored && isAppBooking(record)) {
    const cause = `numbers from ${FIRST_APP_BOOKING_NUMBER} up are for bookings made in the app`;
    return ['booking_number', cause];
  }
  if (!record.contact_email && !record.contact_phone && !stored?.contacts_erased) {
    return ['contact_email', 'a booking needs an e-mail address or a phone number'];
  }
  return undefined;
}

const getBookingIds = (changes) => changes.map(({ booking }) => booking.id);
const getUserIds = (changes) => changes.map(({ booking }) => booking.user_id);

const hasChangedField = ({ booking, stored }, fields) =>
  fields.some((field) => !isDeepStrictEqual(booking[field], stored?.[field] ?? null));

/** Adding a contact, or dropping one of two, is not a replacement. */
function hasReplacedContact({ booking, stored }) {
  const commonFields = CONTACT_FIELDS.filter((field) => stored[field] && booking[field]);
  return commonFields.length === 0 || hasChangedField({ booking, stored }, commonFields);
}

const toUserRow = ({ booking }) => ({
  id: booking.user_id,
  role: 'traveller',
  ...pick(booking, USER_FIELDS),
});

function toBookingRow({ booking }) {
  const { end_date, ...row } = omit(booking, [...USER_FIELDS, ...Object.values(FLIGHT_COLUMNS)]);
  return { ...row, planned_end_date: end_date };
}

async function findChanges({ db, settings }, records, reject) {
  const bookingNumbers = records.map((record) => record.booking_number);
  const storedBookings = await findStoredBookings(db, bookingNumbers);
  const storedByNumber = new Map(storedBookings.map((stored) => [stored.booking_number, stored]));

  const changes = [];
  for (const record of records) {
    const stored = storedByNumber.get(record.booking_number);
    const error = validateRecord(record, stored);
    if (error) reject(record, ...error);
    if (error || isStaleRecord(record, stored)) continue;
    const change = { booking: mergeBooking(record, stored, settings), stored };
    if (hasChangedField(change, Object.keys(record))) changes.push(change);
  }
  return changes;
}

async function revokeOutdatedAccess(tx, updates) {
  const contactUpdates = updates.filter((update) => hasChangedField(update, CONTACT_FIELDS));
  const replacements = contactUpdates.filter(hasReplacedContact);
  const typeUpdates = updates.filter((update) =>
    hasChangedField(update, ['is_group', 'is_special']),
  );
  await deleteChallengesOf(tx.db, getUserIds(contactUpdates));
  await expireCheckouts(tx.db, getBookingIds(replacements));
  await endSessionsOf(tx, getUserIds([...replacements, ...typeUpdates]));
}

/** Unchanged bookings are not locked, so a nightly file blocks no traveller's request. */
export async function saveBookings(tx, records, reject) {
  const { db } = tx;
  const changes = await findChanges(tx, records, reject);
  const updates = changes.filter(({ stored }) => stored);
  const updatedIds = getBookingIds(updates);
  const cancellations = updates.filter((update) => hasChangedField(update, ['cancelled']));
  const moves = updates.filter((update) =>
    hasChangedField(update, ['start_date', 'destination_id']),
  );

  await lockBookings(db, updatedIds);
  await upsertHolders(db, changes.map(toUserRow));
  await cancelBookings(tx, getBookingIds(cancellations));
  await upsertRows(db, 'bookings', changes.map(toBookingRow));
  await saveFlightLegs(tx, changes);
  await retimeBookings(db, getBookingIds(changes));

  await revokeOutdatedAccess(tx, updates);
  await reconcileBookingStock(tx, getBookingIds(moves));
  await cancelUnavailableOutings(tx, updatedIds);
  await sendRebookingAlerts(tx, updates);
  await touchBookings(db, updatedIds);
  return getBookingIds(changes);
}
