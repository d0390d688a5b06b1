import { excursionOrder } from '@solferd/rules/extras.js';

import { findOfferedDate, findOuting, takePlaces } from '../../models/excursions.js';
import { insertRows } from '../../models/rows.js';
import { conflict, Refusal } from '../../refusal.js';
import { concludeOuting, releaseOuting } from '../excursions.js';

const unavailable = () =>
  conflict('excursion_unavailable', 'The excursion is not on offer on that day of the trip');

export const excursionPurpose = {
  fields: excursionOrder,

  async hold({ db, clock }, { booking, payment: { id, amount, purchase } }) {
    const offer = await findOfferedDate(db, booking.id, purchase, clock.now());
    if (!offer) throw unavailable();
    if (purchase.participants > offer.party_size) {
      throw new Refusal(422, 'too_many_participants', 'The booking has fewer travellers than that');
    }
    if (!(await takePlaces(db, offer.id, purchase.participants))) {
      throw conflict('excursion_full', 'Too few places are left');
    }
    await insertRows(db, 'excursion_bookings', [
      { id, booking_id: booking.id, ...purchase, total: amount, status: 'pending' },
    ]);
    return offer.price * purchase.participants;
  },

  async fulfil(tx, { booking, payment }) {
    const outing = await findOuting(tx.db, booking.id, payment.id);
    if (!outing) throw unavailable();
    await concludeOuting(tx, outing, 'confirmed');
  },

  release: (tx, { payment }) => releaseOuting(tx, payment.id),
};
