import { partition } from 'es-toolkit';

import { touchBookings } from '../models/bookings.js';
import {
  findBookingsWithOutings,
  findChangedDates,
  findOutingsMovedBy,
  findOutingsOnDates,
} from '../models/excursions.js';
import { lockBookings } from '../models/outsideBookings.js';
import { upsertRows } from '../models/rows.js';
import { outingNotice } from '../texts/excursions.js';
import { sendAlerts } from './alerts.js';
import { undoOutings } from './extras.js';

const getBookingIds = (outings) => outings.map((outing) => outing.booking_id);

async function announceMovedDates(tx, dates) {
  const outings = await findOutingsMovedBy(tx.db, dates, tx.clock.now());
  await touchBookings(tx.db, getBookingIds(outings));
  const alerts = outings
    .filter((outing) => outing.coming)
    .map((outing) => ({
      booking_id: outing.booking_id,
      topic: 'travel',
      path: '/excursions',
      text: (language) => outingNotice(outing, language),
    }));
  await sendAlerts(tx, alerts);
}

async function refundCancelledDates(tx, dates) {
  const dateIds = dates.map(({ id }) => id);
  await lockBookings(tx.db, getBookingIds(await findOutingsOnDates(tx.db, dateIds)));
  // Read again: a status can change until its booking is locked.
  await undoOutings(tx, await findOutingsOnDates(tx.db, dateIds), 'excursion_cancelled');
}

/** Unchanged dates are not locked, so a nightly file blocks no purchase. */
export async function saveExcursionDates(tx, records) {
  const changedDates = await findChangedDates(tx.db, records);
  const [cancelledDates, activeDates] = partition(changedDates, (date) => date.cancelled);
  await announceMovedDates(tx, activeDates);
  const changedIds = await upsertRows(tx.db, 'excursion_dates', changedDates);
  await refundCancelledDates(tx, cancelledDates);
  return changedIds;
}

export const touchExcursionBookings = async ({ db }, excursionIds) =>
  touchBookings(db, await findBookingsWithOutings(db, excursionIds));
