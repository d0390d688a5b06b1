import { MINUTE } from '@solferd/rules/dates.js';

import { claimDuePayments, findLapsedHolds, saveOutcome } from '../../models/payments.js';
import { fromNow } from '../../time.js';
import { changePending, releaseHold, settleWith } from './settle.js';

const CHECK_EVERY = MINUTE / 2;

/** Needs nothing of the gateway, so stock comes free on time even while that is down. */
export async function releaseLapsedHolds(context) {
  for (const payment of await findLapsedHolds(context.db, context.clock.now())) {
    await changePending(context, payment, async (tx, sale) => {
      await releaseHold(tx, sale);
      await saveOutcome(tx.db, payment.id, { status: 'pending' });
    });
  }
}

export async function settlePendingPayments(context) {
  const { db, clock } = context;

  // Cancelling a charge that never arrived makes sure that it can't arrive late.
  const settle = (payment) =>
    settleWith(context, payment, async (cards) => {
      const outcome = payment.hold_until && (await cards.lookUp(payment.id));
      return outcome && outcome.status !== 'unknown' ? outcome : cards.cancel(payment.id);
    });

  const began = clock.now();
  let due;
  do {
    due = await claimDuePayments(db, began, fromNow(context, CHECK_EVERY));
    await Promise.all(due.map(settle));
  } while (due.length > 0);
}
