// The one way to pay: commit a hold and a pending payment, charge outside any transaction, and
// commit the result. The sweeps finish whatever is interrupted between those steps.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { MINUTE } from '@solferd/rules/dates.js';

import { transact } from '../../database/pool.js';
import { lockBooking } from '../../models/bookings.js';
import { findAttempts, findPaymentByKey } from '../../models/payments.js';
import { insertRows } from '../../models/rows.js';
import { conflict, notFound, Refusal, tooMany } from '../../refusal.js';
import { fromNow } from '../../time.js';
import { purposes } from '../purposes/index.js';
import { settleWith } from './settle.js';

export const HOLD = 15 * MINUTE;
// Longer than a charge may take, so that the sweep leaves a charge under way alone.
const FIRST_CHECK = MINUTE / 2;
// Within one hold's time. It keeps a booking from being used to try out stolen cards.
const MAX_DECLINES = 10;
const RETURN_URL = 'solferd://payment';

const answerFor = ({ id, status, reason = null, approval_url = null }) => ({
  id,
  status,
  reason,
  approval_url,
});

async function holdPurchase(tx, session, key, { purpose, amount, ...purchase }) {
  const booking = await lockBooking(tx.db, session.booking_id);
  if (!booking) throw conflict('hold_lapsed', 'The checkout has lapsed');

  const attempts = await findAttempts(tx.db, booking.id, key, fromNow(tx, -HOLD));
  const earlier = attempts.find((attempt) => attempt.idempotency_key === key);
  if (earlier) {
    const bought = [earlier.purpose, earlier.amount, earlier.purchase];
    if (isDeepStrictEqual(bought, [purpose, amount, purchase])) return earlier;
    throw new Refusal(422, 'key_reused', 'This idempotency key belongs to another purchase');
  }
  if (attempts.length >= MAX_DECLINES)
    throw tooMany('too_many_requests', 'Too many declines', HOLD);
  if (booking.cancelled) throw conflict('booking_cancelled', 'The booking is cancelled');
  if (session.role === 'checkout' && (purpose !== 'trip' || booking.booking_number)) {
    throw new Refusal(403, 'forbidden', "A checkout token makes only its booking's first payment");
  }

  const payment = {
    id: randomUUID(),
    booking_id: booking.id,
    purpose,
    amount,
    status: 'pending',
    idempotency_key: key,
    purchase,
    hold_until: fromNow(tx, HOLD),
    check_at: fromNow(tx, FIRST_CHECK),
    created_at: tx.clock.now(),
  };
  await insertRows(tx.db, 'payments', [payment]);
  const price = await purposes[purpose].hold(tx, { booking, payment });
  if (price !== amount) throw conflict('price_changed', 'The price has changed', { amount: price });
  return payment;
}

export async function pay(context, { session, headers, body: { card, ...order } }) {
  const key = headers['idempotency-key'];
  const payment = await transact(context, (tx) => holdPurchase(tx, session, key, order));
  const { id: reference, amount } = payment;

  // Repeating a charge is safe: the gateway takes each reference once.
  function charge(cards) {
    if (!payment.hold_until) return cards.cancel(reference);
    if (amount === 0) return { status: 'succeeded' };
    return cards.charge({ reference, amount, currency: 'NOK', card, return_url: RETURN_URL });
  }
  return answerFor(await settleWith(context, payment, charge));
}

async function settleByKey(context, { session, params }, ask) {
  const payment = await findPaymentByKey(context.db, session.booking_id, params.key);
  if (!payment) throw notFound('Payment');
  return answerFor(await settleWith(context, payment, (cards) => ask(cards, payment.id)));
}

export const showPayment = (context, call) =>
  settleByKey(context, call, (cards, reference) => cards.lookUp(reference));

export const abandonPayment = (context, call) =>
  settleByKey(context, call, (cards, reference) => cards.cancel(reference));
