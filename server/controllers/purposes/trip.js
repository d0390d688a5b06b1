import { outstandingAmount, paymentOptions } from '@solferd/rules/booking.js';

import { addPaidAmount, hasOtherHeldTripPayment } from '../../models/payments.js';
import { conflict } from '../../refusal.js';
import { todayAtHome } from '../../time.js';
import { confirmBooking } from '../confirmation.js';
import { returnStock, takeStock } from '../stock.js';

// Until its first payment, a booking from the wizard has no number and no stock of its own.
export const tripPurpose = {
  fields: {},

  async hold(tx, { booking, payment }) {
    const options = paymentOptions(booking, todayAtHome(tx));
    if (options.length === 0) throw conflict('already_paid', 'Nothing is owed');
    if (await hasOtherHeldTripPayment(tx.db, payment)) {
      throw conflict('payment_under_way', 'Another payment for this trip is under way');
    }
    if (!booking.booking_number) await takeStock(tx, booking.id);
    return (options.find(({ amount }) => amount === payment.amount) ?? options.at(-1)).amount;
  },

  async fulfil(tx, { booking, payment }) {
    // The operator may have booked a payment of their own while this one waited for the bank.
    if (payment.amount > outstandingAmount(booking)) throw conflict('already_paid', 'Already paid');
    await addPaidAmount(tx.db, booking.id, payment.amount);
    if (!booking.booking_number) await confirmBooking(tx, booking.id);
  },

  async release(tx, { booking }) {
    if (!booking.booking_number) await returnStock(tx, booking.id);
  },
};
