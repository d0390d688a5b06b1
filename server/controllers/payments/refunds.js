import { MINUTE } from '@solferd/rules/dates.js';

import { transact } from '../../database/pool.js';
import { touchBookings } from '../../models/bookings.js';
import { claimDueRefunds, insertRefund, markRefunded } from '../../models/refunds.js';
import { recordSale } from '../../models/sales.js';
import { findContact } from '../../models/users.js';
import { refundMail, refundNotice } from '../../texts/refunds.js';
import { fromNow } from '../../time.js';
import { alertBookings } from '../alerts.js';
import { queueContactMessage } from '../contactMessages.js';

/** Owes the whole payment back, once however often it is asked. The sweep pays it. */
export const refundPayment = (tx, paymentId, reason) =>
  insertRefund(tx.db, paymentId, reason, tx.clock.now());

/** The same for money taken for something that could no longer be had, and says so. */
export async function refundUnfulfilled(tx, { id, booking_id, amount }, reason) {
  if (!(await refundPayment(tx, id, reason))) return;
  await alertBookings(tx, [booking_id], {
    topic: 'travel',
    path: '/payments',
    text: (language) => refundNotice({ amount, reason }, language),
  });
  const contact = await findContact(tx.db, booking_id);
  const mail = refundMail({ amount, reason }, contact.language);
  const { title, body } = refundNotice({ amount, reason }, contact.language);
  await queueContactMessage(tx, contact, { mail, smsText: `${title}. ${body}` });
}

async function payRefund(context, { id, payment_id, booking_id, amount, reason }) {
  const refund = { reference: id, charge_reference: payment_id, amount };
  const { provider_ref } = await context.cards.refund(refund);
  await transact(context, async ({ db, clock }) => {
    await touchBookings(db, [booking_id]);
    if (!(await markRefunded(db, id, provider_ref))) return;
    const data = { refund_id: id, payment_id, amount, reason, provider_ref };
    await recordSale(db, { kind: 'refund', bookingId: booking_id, data, at: clock.now() });
  });
}

/** A refund is a row, tried every minute until it is paid, and never given up. */
export async function payRefunds(context) {
  const { db, clock, log } = context;
  const due = await claimDueRefunds(db, clock.now(), fromNow(context, MINUTE));
  await Promise.all(
    due.map((refund) =>
      payRefund(context, refund).catch((err) =>
        log.warn({ err, refund: refund.id }, 'refund not paid'),
      ),
    ),
  );
}
