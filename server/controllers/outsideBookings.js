import { isDeepStrictEqual } from 'node:util';

import { addDays } from '@solferd/rules/dates.js';
import { FIRST_APP_BOOKING_NUMBER } from '@solferd/rules/limits.js';
import { omit, pick } from 'es-toolkit';

import { retimeBookings, touchBookings } from '../models/bookings.js';
import { idFor } from '../models/ids.js';
import {
  deleteChallengesOf,
  findStoredBookings,
  lockBookings,
  upsertHolders,
} from '../models/outsideBookings.js';
import { upsertRows } from '../models/rows.js';
import { cancelBookings } from './cancellations.js';
import { cancelOutingsOutsideTrips } from './extras.js';
import { FLIGHT_COLUMNS, saveFlightLegs } from './flightLegs.js';
import { endSessionsOf } from './sessions.js';
import { returnStock } from './stock.js';

const CONTACTS = ['contact_email', 'contact_phone'];
const USER_FIELDS = [...CONTACTS, 'language'];
// The wizard settled these, and a reservation system needn't know them.
const KEPT_FROM_APP = ['title', 'room_type', 'start_time', 'deposit_amount', 'language'];

const isFromApp = (booking) => booking.booking_number >= FIRST_APP_BOOKING_NUMBER;

function faultOf(record, stored) {
  if (!stored && isFromApp(record)) {
    return [
      'booking_number',
      `numbers from ${FIRST_APP_BOOKING_NUMBER} up are for bookings made in the app`,
    ];
  }
  if (!record.contact_email && !record.contact_phone && !stored?.contacts_erased) {
    return ['contact_email', 'a booking needs an e-mail address or a phone number'];
  }
  return undefined;
}

/** The booking as it should be from now on. */
function merged(record, stored, { BALANCE_DUE_DAYS }) {
  const booking = { ...record, id: stored?.id ?? record.id };
  booking.user_id = stored?.user_id ?? idFor('users', record.id);
  if (isFromApp(record)) for (const name of KEPT_FROM_APP) booking[name] ??= stored[name];
  if (stored?.contacts_erased) Object.assign(booking, pick(stored, USER_FIELDS));
  for (const name of Object.values(FLIGHT_COLUMNS)) {
    if (record[name] === undefined) booking[name] = stored?.[name] ?? null;
  }
  if (stored?.cancelled) booking.cancelled = true;
  booking.language ??= 'nb';
  booking.deposit_amount ??= 0;
  booking.balance_due_date ??= addDays(record.start_date, -BALANCE_DUE_DAYS);
  return booking;
}

const each = (name, changes) => changes.map(({ booking }) => booking[name]);

const differs = ({ booking, stored }, names) =>
  names.some((name) => !isDeepStrictEqual(booking[name], stored?.[name] ?? null));

const holderOf = ({ booking }) => ({
  id: booking.user_id,
  role: 'traveller',
  ...pick(booking, USER_FIELDS),
});

function rowOf({ booking }) {
  const { end_date, ...row } = omit(booking, [...USER_FIELDS, ...Object.values(FLIGHT_COLUMNS)]);
  return { ...row, planned_end_date: end_date };
}

/** What a change to a booking that was already there sets off. */
async function followUp(tx, updates) {
  const changedIn = (...names) => updates.filter((update) => differs(update, names));
  await cancelBookings(tx, each('id', changedIn('cancelled')));
  for (const { booking, stored } of changedIn('start_date', 'destination_id')) {
    const stays =
      booking.start_date === stored.allotment_date &&
      booking.destination_id === stored.destination_id;
    if (stored.allotment_date && !stays) await returnStock(tx, booking.id);
  }
  await deleteChallengesOf(tx.db, each('user_id', changedIn(...CONTACTS)));
  await endSessionsOf(tx, each('user_id', changedIn('is_group', 'is_special')));
  await touchBookings(tx.db, each('id', updates));
}

/** Bookings that stay the same aren't even locked, so a nightly file holds up no traveller. */
export async function saveBookings(tx, records, reject) {
  const found = await findStoredBookings(
    tx.db,
    records.map((record) => record.booking_number),
  );
  const byNumber = new Map(found.map((stored) => [stored.booking_number, stored]));
  const changes = [];
  for (const record of records) {
    const stored = byNumber.get(record.booking_number);
    const fault = faultOf(record, stored);
    if (fault) reject(record, ...fault);
    else {
      const change = { booking: merged(record, stored, tx.settings), stored };
      if (differs(change, Object.keys(record))) changes.push(change);
    }
  }

  const updates = changes.filter(({ stored }) => stored);
  await lockBookings(tx.db, each('id', updates));
  await upsertHolders(tx.db, changes.map(holderOf));
  if (updates.length > 0) await followUp(tx, updates);
  await upsertRows(tx.db, 'bookings', changes.map(rowOf));
  await saveFlightLegs(tx, changes);
  const ids = each('id', changes);
  await retimeBookings(tx.db, ids);
  await cancelOutingsOutsideTrips(tx, each('id', updates));
  return ids;
}
