import { addDays } from '@solferd/rules/dates.js';
import { omit, pick } from 'es-toolkit';
import sql from 'sql-template-tag';

import { retimeBookings, touchBookings } from '../models/bookings.js';
import { idFor } from '../models/ids.js';
import { addPaidAmount } from '../models/payments.js';
import { upsertRows } from '../models/rows.js';

const USER_FIELDS = ['contact_email', 'contact_phone', 'language'];

export async function saveBookings({ db, settings }, records) {
  const userId = (record) => idFor('users', record.id);
  await upsertRows(
    db,
    'users',
    records.map((record) => ({
      id: userId(record),
      role: 'traveller',
      ...pick(record, USER_FIELDS),
    })),
  );
  const changed = await upsertRows(
    db,
    'bookings',
    records.map((record) => ({
      ...omit(record, [...USER_FIELDS, 'end_date', 'out_flight_id', 'home_flight_id']),
      user_id: userId(record),
      planned_end_date: record.end_date,
      balance_due_date:
        record.balance_due_date ?? addDays(record.start_date, -settings.BALANCE_DUE_DAYS),
    })),
  );
  const legs = records.flatMap((record) =>
    ['out', 'home'].map((direction) => ({
      id: idFor('flight_legs', record.id, direction),
      booking_id: record.id,
      direction,
      flight_id: record[`${direction}_flight_id`],
    })),
  );
  await upsertRows(
    db,
    'flight_legs',
    legs.filter((leg) => leg.flight_id),
  );
  await retimeBookings(
    db,
    records.map(({ id }) => id),
  );
  await touchBookings(db, changed);
  return changed;
}

export async function saveTravellers({ db }, records) {
  const changed = await upsertRows(db, 'travellers', records);
  await touchBookings(
    db,
    records.filter(({ id }) => changed.includes(id)).map((record) => record.booking_id),
  );
  return changed;
}

export async function saveOutsidePayments({ db }, records) {
  const payments = records.map(({ ref, paid_on, ...payment }) => ({
    ...payment,
    purpose: 'trip',
    status: 'succeeded',
    provider_ref: ref,
    created_at: `${paid_on}T12:00Z`,
  }));
  const added = await upsertRows(db, 'payments', payments, { when: sql`false` });
  for (const { booking_id, amount } of payments.filter(({ id }) => added.includes(id))) {
    await addPaidAmount(db, booking_id, amount);
    await touchBookings(db, [booking_id]);
  }
  return added;
}
