import { touchBookings } from '../models/bookings.js';
import { markCancelled } from '../models/outsideBookings.js';
import { cancellationMail, cancellationNotice } from '../texts/cancellation.js';
import { alertBookings } from './alerts.js';
import { queueContactMessage } from './contactMessages.js';
import { cancelExtrasOf } from './extras.js';
import { returnStock } from './stock.js';

/** Answers the ids of those that weren't cancelled already. The trip's price is the operator's to settle. */
export async function cancelBookings(tx, bookingIds) {
  const cancelled = await markCancelled(tx.db, bookingIds);
  for (const booking of cancelled) {
    await returnStock(tx, booking.id);
    await cancelExtrasOf(tx, booking.id);
    await alertBookings(tx, [booking.id], {
      topic: 'travel',
      path: '/trip',
      text: (language) => cancellationNotice(booking, language),
    });
    await queueContactMessage(tx, booking, {
      mail: cancellationMail(booking),
      smsText: cancellationNotice(booking, booking.language).body,
    });
  }
  const ids = cancelled.map(({ id }) => id);
  await touchBookings(tx.db, ids);
  return ids;
}
