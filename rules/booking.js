import { msOf } from './dates.js';

export const PRODUCT_TYPES = ['package', 'hotel', 'flight', 'cruise'];

export const outstandingAmount = (booking) =>
  booking.cancelled ? 0 : Math.max(0, booking.total_amount - booking.paid_amount);

/** `ends_at` is the midnight that ends `end_date` at the destination, or the landing if later. */
export function bookingStatus(booking, now) {
  if (booking.cancelled) return 'cancelled';
  if (msOf(now) >= msOf(booking.ends_at)) return 'completed';
  if (msOf(now) >= msOf(booking.departure_at)) return 'travelling';
  if (outstandingAmount(booking) === 0) return 'paid';
  return booking.paid_amount > 0 ? 'deposit_paid' : 'pending_payment';
}

/** What may be paid on the date `today`: all that is owed, and early enough, just the deposit. */
export function paymentOptions(booking, today) {
  const full = outstandingAmount(booking);
  if (full === 0) return [];
  const deposit = booking.deposit_amount - booking.paid_amount;
  const depositOffered = deposit > 0 && deposit < full && today < booking.balance_due_date;
  return [
    ...(depositOffered ? [{ kind: 'deposit', amount: deposit }] : []),
    { kind: 'full', amount: full },
  ];
}
