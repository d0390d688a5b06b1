import { addDays, msOf } from '@solferd/rules/dates.js';
import { FIRST_APP_BOOKING_NUMBER } from '@solferd/rules/limits.js';
import { pick } from 'es-toolkit';

import { idFor } from '../models/ids.js';

export const CONTACT_FIELDS = ['contact_email', 'contact_phone'];
export const USER_FIELDS = [...CONTACT_FIELDS, 'language'];
const KEEP_IF_OMITTED_FIELDS = ['out_flight_id', 'home_flight_id'];
// The booking wizard sets these, and the reservation system may not know them.
const WIZARD_FIELDS = ['title', 'room_type', 'start_time', 'deposit_amount', 'language'];

export const isAppBooking = (booking) => booking.booking_number >= FIRST_APP_BOOKING_NUMBER;

export const isStaleRecord = (record, stored) =>
  Boolean(record.updated_at && stored?.updated_at) &&
  msOf(record.updated_at) < msOf(stored.updated_at);

/** Returns the imported `record` with defaults, and with the `stored` values that it must not erase. */
export function mergeBooking(record, stored, { BALANCE_DUE_DAYS }) {
  const booking = {
    ...record,
    id: stored?.id ?? record.id,
    user_id: stored?.user_id ?? idFor('users', record.id),
    updated_at: record.updated_at ? new Date(record.updated_at) : (stored?.updated_at ?? null),
  };
  for (const field of KEEP_IF_OMITTED_FIELDS) {
    if (record[field] === undefined) booking[field] = stored?.[field] ?? null;
  }
  if (isAppBooking(record)) {
    for (const field of WIZARD_FIELDS) booking[field] ??= stored[field];
    if (record.destination_id === stored.destination_id) booking.hotel_id ??= stored.hotel_id;
  }
  if (stored?.contacts_erased) Object.assign(booking, pick(stored, USER_FIELDS));
  if (stored?.cancelled) booking.cancelled = true;

  booking.language ??= 'nb';
  booking.deposit_amount ??= 0;
  booking.balance_due_date ??= addDays(record.start_date, -BALANCE_DUE_DAYS);
  return booking;
}
