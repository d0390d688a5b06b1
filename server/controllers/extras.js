// What becomes of extras when the operator cancels a booking or changes its flights. A payment
// that is pending meanwhile finds its hold gone, and is refunded if it goes through.
import { groupBy, keyBy, uniq } from 'es-toolkit';

import { lockBooking, touchBookings } from '../models/bookings.js';
import { findOutingsOf } from '../models/excursions.js';
import { lockLegsById, lockLegsOf } from '../models/extras.js';
import { findPayment } from '../models/payments.js';
import { recordSale } from '../models/sales.js';
import { freeSeatsOnLegs } from '../models/seats.js';
import { takeOrdersOffLegs } from '../models/taxFree.js';
import { concludeOuting, releaseOuting } from './excursions.js';
import { refundUnfulfilled } from './payments/refunds.js';
import { concludeOrder } from './taxFree.js';

const refund = async (tx, paymentId, reason) =>
  refundUnfulfilled(tx, await findPayment(tx.db, paymentId), reason);

async function undoSeats(tx, leg, freed, reason) {
  const payment_ids = uniq(freed.flatMap((seat) => seat.paid_by));
  const seats = freed.map(({ code, traveller }) => ({ code, traveller }));
  await recordSale(tx.db, {
    kind: 'seat_cancelled',
    bookingId: leg.booking_id,
    data: { payment_id: payment_ids[0], payment_ids, flight: leg.flight_ref, seats },
    at: tx.clock.now(),
  });
  for (const id of payment_ids) await refund(tx, id, reason);
}

async function clearLegs(tx, legs, reason) {
  const legsById = keyBy(legs, (leg) => leg.id);
  const seats = await freeSeatsOnLegs(tx.db, Object.keys(legsById));
  const orders = await takeOrdersOffLegs(tx.db, Object.keys(legsById));
  const unused = (extras) => extras.filter(({ leg_id }) => !legsById[leg_id].flown);

  for (const [id, freed] of Object.entries(groupBy(unused(seats), (seat) => seat.leg_id))) {
    await undoSeats(tx, legsById[id], freed, reason);
  }
  for (const order of unused(orders).filter(({ status }) => status === 'placed')) {
    const { flight_ref } = legsById[order.leg_id];
    await concludeOrder(tx, { ...order, flight_ref }, 'cancelled');
    await refund(tx, order.id, reason);
  }
  const bookingIds = [...seats, ...orders].map(({ leg_id }) => legsById[leg_id].booking_id);
  await touchBookings(tx.db, uniq(bookingIds));
}

/** Call it before the legs move to other flights or are deleted. */
export async function cancelExtrasOnLegs(tx, legIds) {
  if (legIds.length === 0) return;
  await clearLegs(tx, await lockLegsById(tx.db, legIds, tx.clock.now()), 'flight_changed');
}

export async function cancelExtrasOf(tx, bookingId) {
  const now = tx.clock.now();
  await lockBooking(tx.db, bookingId);
  await clearLegs(tx, await lockLegsOf(tx.db, bookingId, now), 'trip_cancelled');

  for (const outing of await findOutingsOf(tx.db, bookingId)) {
    if (outing.status === 'pending') await releaseOuting(tx, outing.id);
    if (outing.status !== 'confirmed' || outing.starts_at <= now) continue;
    await concludeOuting(tx, outing, 'cancelled');
    await refund(tx, outing.id, 'trip_cancelled');
    await touchBookings(tx.db, [bookingId]);
  }
}
