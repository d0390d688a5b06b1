// What becomes of extras when the operator cancels a booking, or changes its dates or flights. A
// payment that is pending meanwhile finds its hold gone, and is refunded if it goes through.
import { seatsIn } from '@solferd/rules/cabin.js';
import { groupBy, keyBy, uniq } from 'es-toolkit';

import { lockBooking, touchBookings } from '../models/bookings.js';
import { findOutingsOf, findUnavailableOutings } from '../models/excursions.js';
import { lockLegsById, lockLegsOf } from '../models/extras.js';
import { findPayment } from '../models/payments.js';
import { recordSale } from '../models/sales.js';
import { findSeatedLegs, freeSeatsOnLegs } from '../models/seats.js';
import { takeOrdersOffLegs } from '../models/taxFree.js';
import { concludeOuting, releaseOuting } from './excursions.js';
import { refundUnfulfilled } from './payments/refunds.js';
import { concludeOrder } from './taxFree.js';

const refund = async (tx, paymentId, reason) =>
  refundUnfulfilled(tx, await findPayment(tx.db, paymentId), reason);

/** Takes rows off the legs with `take`, and answers `[leg, rows]` for each leg not yet flown. */
async function unload({ db }, legs, take) {
  const legsById = keyBy(legs, (leg) => leg.id);
  const taken = groupBy(await take(db, Object.keys(legsById)), (row) => row.leg_id);
  const loads = Object.entries(taken).map(([id, rows]) => [legsById[id], rows]);
  await touchBookings(
    db,
    loads.map(([leg]) => leg.booking_id),
  );
  return loads.filter(([leg]) => !leg.flown);
}

async function undoSeats(tx, legs, reason) {
  for (const [leg, freed] of await unload(tx, legs, freeSeatsOnLegs)) {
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
}

async function undoOrders(tx, legs, reason) {
  for (const [{ flight_ref }, orders] of await unload(tx, legs, takeOrdersOffLegs)) {
    for (const order of orders.filter(({ status }) => status === 'placed')) {
      await concludeOrder(tx, { ...order, flight_ref }, 'cancelled');
      await refund(tx, order.id, reason);
    }
  }
}

const filterUnusedOutings = ({ clock }, outings) =>
  outings.filter(({ status, starts_at }) => status === 'pending' || starts_at > clock.now());

/** Releases pending outings and refunds confirmed ones. The caller holds their bookings' locks. */
export async function undoOutings(tx, outings, reason) {
  for (const outing of outings) {
    if (outing.status === 'pending') await releaseOuting(tx, outing.id);
    if (outing.status !== 'confirmed') continue;
    await concludeOuting(tx, outing, 'cancelled');
    await refund(tx, outing.id, reason);
    await touchBookings(tx.db, [outing.booking_id]);
  }
}

export async function cancelExtrasOf(tx, bookingId) {
  await lockBooking(tx.db, bookingId);
  const legs = await lockLegsOf(tx.db, bookingId, tx.clock.now());
  await undoSeats(tx, legs, 'trip_cancelled');
  await undoOrders(tx, legs, 'trip_cancelled');
  const outings = await findOutingsOf(tx.db, bookingId);
  await undoOutings(tx, filterUnusedOutings(tx, outings), 'trip_cancelled');
}

/** Call it before the legs move to other flights or are deleted. */
export async function cancelExtrasOnLegs(tx, legIds) {
  const legs = await lockLegsById(tx.db, legIds, tx.clock.now());
  await undoSeats(tx, legs, 'flight_changed');
  await undoOrders(tx, legs, 'flight_changed');
}

/** Call it with the bookings locked, after their dates, destinations or flights have changed. */
export async function cancelUnavailableOutings(tx, bookingIds) {
  const outings = await findUnavailableOutings(tx.db, bookingIds);
  await undoOutings(tx, filterUnusedOutings(tx, outings), 'trip_changed');
}

/** After a change of aircraft, a party that has lost a seat or its legroom is refunded, to choose anew. */
export async function cancelLostSeats(tx, flightIds) {
  const losers = (await findSeatedLegs(tx.db, flightIds)).filter(({ layout, seats }) => {
    const cabin = layout ? seatsIn(layout) : [];
    const remains = (own) =>
      cabin.some((seat) => seat.code === own.code && [seat.class, 'standard'].includes(own.class));
    return !seats.every(remains);
  });
  if (losers.length === 0) return;
  const legIds = losers.map(({ id }) => id);
  await undoSeats(tx, await lockLegsById(tx.db, legIds, tx.clock.now()), 'aircraft_changed');
}
