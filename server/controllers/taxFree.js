import { isOpen, taxFreeClosesAt } from '@solferd/rules/cutoffs.js';
import { mayBeOffered } from '@solferd/rules/taxFree.js';

import { transact } from '../database/pool.js';
import { lockBooking, touchBookings } from '../models/bookings.js';
import { findTraveller } from '../models/extras.js';
import { recordSale } from '../models/sales.js';
import { findGoods, findOrder, setOrderStatus } from '../models/taxFree.js';
import { conflict, notFound } from '../refusal.js';
import { todayAtHome } from '../time.js';
import { refundPayment } from './payments/refunds.js';

export async function listGoods(context, { session, query, language }) {
  const { db } = context;
  const asker =
    query.alcohol_for && (await findTraveller(db, session.booking_id, query.alcohol_for));
  const today = todayAtHome(context);
  const goods = await findGoods(db, language);
  return { items: goods.filter((product) => mayBeOffered(product, asker, today)) };
}

/** Makes an order 'placed' or 'cancelled', and tells the operator. */
export async function concludeOrder({ db, clock }, order, status) {
  const lines = order.lines.map(({ ref, qty, price }) => ({ product: ref, qty, price }));
  await setOrderStatus(db, order.id, status);
  await recordSale(db, {
    kind: status === 'cancelled' ? 'taxfree_cancelled' : 'taxfree',
    bookingId: order.booking_id,
    data: { payment_id: order.id, flight: order.flight_ref, lines, amount: order.total },
    at: clock.now(),
  });
}

export const cancelOrder = (context, { session, params }) =>
  transact(context, async (tx) => {
    await lockBooking(tx.db, session.booking_id);
    const order = await findOrder(tx.db, session.booking_id, params.id);
    if (order?.status === 'cancelled') return;
    if (order?.status !== 'placed') throw notFound('Order');
    if (!order.leg_id || !isOpen(taxFreeClosesAt(order), tx.clock.now())) {
      throw conflict('too_late_to_cancel', 'Ordering has closed for this flight');
    }
    await concludeOrder(tx, order, 'cancelled');
    await refundPayment(tx, order.id, 'cancelled_by_traveller');
    await touchBookings(tx.db, [session.booking_id]);
  });
