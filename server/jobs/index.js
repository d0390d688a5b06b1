import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@solferd/rules/dates.js';

import { escalateOverdue } from '../controllers/escalation.js';
import { refreshGuidebooks } from '../controllers/guidebook/editions.js';
import { clearExpired } from '../controllers/housekeeping.js';
import { releaseLapsedHolds, settlePendingPayments } from '../controllers/payments/sweeps.js';
import { payRefunds } from '../controllers/payments/refunds.js';
import { eraseDueContacts } from '../controllers/privacy.js';
import { deliverPush } from '../controllers/push.js';

// Deadlines live in rows and every process sweeps them, so a killed process loses none.
const SWEEPS = [
  { run: releaseLapsedHolds, every: 5000 },
  { run: settlePendingPayments, every: 5000 },
  { run: payRefunds, every: 5000 },
  { run: escalateOverdue, every: 5000 },
  { run: eraseDueContacts, every: 10 * MINUTE },
  { run: refreshGuidebooks, every: 10 * MINUTE },
  { run: clearExpired, every: 10 * MINUTE },
];

export async function sweepOnce(context) {
  for (const { run } of SWEEPS) await run(context);
}

async function repeat(context, { run, every }, signal) {
  while (await sleep(every, true, { signal }).catch(() => false)) {
    await run(context).catch((error) =>
      context.log.error({ err: error, sweep: run.name }, 'sweep failed'),
    );
  }
}

/** Starts the deliveries and the sweeps, and answers a function that stops the sweeps. */
export function startJobs(context) {
  context.queue.work('mail', (mail) => context.mail.send(mail));
  context.queue.work('sms', (sms) => context.sms.send(sms));
  if (context.push) context.queue.work('push', (delivery) => deliverPush(context, delivery));

  const stopper = new AbortController();
  const loops = SWEEPS.map((sweep) => repeat(context, sweep, stopper.signal));
  return () => {
    stopper.abort();
    return Promise.all(loops);
  };
}
