import { omit } from 'es-toolkit';

import { numberBooking } from '../models/checkouts.js';
import { recordSale } from '../models/sales.js';
import { confirmationMail } from '../texts/confirmation.js';

/** Makes a wizard booking real: its number, its place in the feed, and the e-mail. */
export async function confirmBooking({ db, queue, clock, settings }, bookingId) {
  const booking = await numberBooking(db, bookingId);
  // The payment has its own entry in the feed.
  const data = omit(booking, ['paid_amount']);
  await recordSale(db, { kind: 'booking', bookingId, data, at: clock.now() });
  await queue.add(db, 'mail', [
    { to: booking.contact_email, ...confirmationMail(booking, settings.TERMS_URL) },
  ]);
}
