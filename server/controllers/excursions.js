// An "outing" is one booking's places on one excursion date.
import { excursionRefundEndsAt, isOpen } from '@solferd/rules/cutoffs.js';

import { transact } from '../database/pool.js';
import { lockBooking, touchBookings } from '../models/bookings.js';
import {
  deletePendingOuting,
  findExcursionsFor,
  findOuting,
  returnPlaces,
  setOutingStatus,
} from '../models/excursions.js';
import { recordSale } from '../models/sales.js';
import { conflict, notFound } from '../refusal.js';
import { refundPayment } from './payments/refunds.js';

export async function listExcursions({ db, clock }, { session, language }) {
  const excursions = await findExcursionsFor(db, session.booking_id, language, clock.now());
  return { items: excursions.filter(({ dates }) => dates.length > 0) };
}

/** Makes an outing 'confirmed' or 'cancelled', and tells the operator. */
export async function concludeOuting({ db, clock }, outing, status) {
  const { id, booking_id, excursion_ref, date, participants, total } = outing;
  await setOutingStatus(db, id, status);
  if (status === 'cancelled') await returnPlaces(db, outing);
  await recordSale(db, {
    kind: status === 'cancelled' ? 'excursion_cancelled' : 'excursion',
    bookingId: booking_id,
    data: { payment_id: id, excursion: excursion_ref, date, participants, amount: total },
    at: clock.now(),
  });
}

export async function releaseOuting({ db }, id) {
  const outing = await deletePendingOuting(db, id);
  if (outing) await returnPlaces(db, outing);
}

export const cancelOuting = (context, { session, params }) =>
  transact(context, async (tx) => {
    await lockBooking(tx.db, session.booking_id);
    const outing = await findOuting(tx.db, session.booking_id, params.id);
    if (outing?.status === 'cancelled') return;
    if (outing?.status !== 'confirmed') throw notFound('Excursion booking');
    if (!isOpen(excursionRefundEndsAt(outing), tx.clock.now())) {
      throw conflict('too_late_to_cancel', 'The excursion starts in less than 24 hours');
    }
    await concludeOuting(tx, outing, 'cancelled');
    await refundPayment(tx, outing.id, 'cancelled_by_traveller');
    await touchBookings(tx.db, [session.booking_id]);
  });
