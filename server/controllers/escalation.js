import { EVENTS } from '@solferd/rules/events.js';
import { REPLY_WITHIN } from '@solferd/rules/replyClock.js';

import { transact } from '../database/pool.js';
import { publish } from '../models/events.js';
import { findGuidesOf } from '../models/inbox.js';
import { insertRows } from '../models/rows.js';
import { markEscalated } from '../models/threads.js';
import { escalationAlert, escalationMail } from '../texts/chat.js';
import { fromNow } from '../time.js';
import { alertGuides } from './alerts.js';
import { threadEvent } from './chatEvents.js';

const BATCH_SIZE = 20;

async function raiseAlarm(tx, thread) {
  const guides = await findGuidesOf(tx.db, thread.destination_id);
  const duty = { contact_email: tx.settings.DUTY_EMAIL, language: 'nb', onDuty: true };
  const mails = (guides.length > 0 ? guides : [duty]).map((reader) => ({
    to: reader.contact_email,
    ...escalationMail(thread, reader),
  }));
  await tx.queue.add(tx.db, 'mail', mails);
  await publish(tx.db, [threadEvent(EVENTS.threadEscalated, thread)]);
  await alertGuides(tx, thread.destination_id, {
    topic: 'questions',
    path: `/thread/${thread.id}`,
    text: escalationAlert(thread.lead_name),
  });
}

/** The mark and what it sets off commit together, so each wait is escalated exactly once. */
export async function escalateOverdue(context) {
  const escalated = await transact(context, async (tx) => {
    const now = tx.clock.now();
    const since = fromNow(tx, -REPLY_WITHIN);
    const threads = await markEscalated(tx.db, { since, now, limit: BATCH_SIZE });
    await insertRows(
      tx.db,
      'promise_outcomes',
      threads.map(({ id }) => ({ thread_id: id, decided_at: now, kept: false })),
    );
    for (const thread of threads) await raiseAlarm(tx, thread);
    return threads.length;
  });
  if (escalated === BATCH_SIZE) await escalateOverdue(context);
}
