import { transact } from '../../database/pool.js';
import { lockBooking, touchBookings } from '../../models/bookings.js';
import { findPayment, saveOutcome } from '../../models/payments.js';
import { recordSale } from '../../models/sales.js';
import { Refusal } from '../../refusal.js';
import { purposes } from '../purposes/index.js';
import { refundUnfulfilled } from './refunds.js';

/** Runs `change` on the payment if it is still pending. Its booking's lock guards it. */
export const changePending = (context, { id, booking_id }, change) =>
  transact(context, async (tx) => {
    const booking = await lockBooking(tx.db, booking_id);
    const payment = await findPayment(tx.db, id);
    return payment.status === 'pending' ? change(tx, { booking, payment }) : payment;
  });

export async function releaseHold(tx, sale) {
  if (sale.payment.hold_until) await purposes[sale.payment.purpose].release(tx, sale);
}

/** Answers the code of what stood in the way, if anything did. */
async function fulfil(tx, sale) {
  if (sale.booking.cancelled) return 'booking_cancelled';
  if (!sale.payment.hold_until) return 'hold_lapsed';
  try {
    await purposes[sale.payment.purpose].fulfil(tx, sale);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
}

async function fail(tx, sale, { reason, provider_ref }) {
  await releaseHold(tx, sale);
  return saveOutcome(tx.db, sale.payment.id, { status: 'failed', reason, provider_ref });
}

async function takeMoney(tx, sale, { provider_ref }) {
  const { id, booking_id, purpose, amount } = sale.payment;
  const obstacle = await fulfil(tx, sale);
  await touchBookings(tx.db, [booking_id]);
  if (amount > 0) {
    const data = { payment_id: id, purpose, amount, provider_ref, fulfilled: !obstacle };
    await recordSale(tx.db, { kind: 'payment', bookingId: booking_id, data, at: tx.clock.now() });
  }
  if (!obstacle) return saveOutcome(tx.db, id, { status: 'succeeded', provider_ref });

  await refundUnfulfilled(tx, sale.payment, obstacle);
  return fail(tx, sale, { reason: obstacle, provider_ref });
}

function record(tx, sale, outcome) {
  const { payment } = sale;
  if (outcome.status === 'succeeded') return takeMoney(tx, sale, outcome);
  if (outcome.status === 'pending') {
    return saveOutcome(tx.db, payment.id, { ...outcome, hold_until: payment.hold_until });
  }
  const reason = payment.hold_until ? (outcome.reason ?? 'card_declined') : 'hold_lapsed';
  return fail(tx, sale, { ...outcome, reason });
}

/**
 * Asks the gateway about a pending payment, with `ask(cards)`, and records its answer. With no
 * answer the payment stays pending, since the card may or may not have been charged.
 */
export async function settleWith(context, payment, ask) {
  if (payment.status !== 'pending') return payment;
  let outcome = { status: 'unknown' };
  try {
    outcome = await ask(context.cards);
  } catch (error) {
    context.log.warn({ err: error, payment: payment.id }, 'card gateway gave no answer');
  }
  if (outcome.status === 'unknown') return payment;
  return changePending(context, payment, (tx, sale) => record(tx, sale, outcome));
}
