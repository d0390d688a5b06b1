import { MINUTE } from '@solferd/rules/dates.js';
import { groupBy, keyBy, sortBy } from 'es-toolkit';

import { diffCounts } from './compare.js';
import { formatMailKey, getQueuedMailKeys } from './mail.js';

const REPLY_DEADLINE_MS = 30 * MINUTE;
const ESCALATION_SUBJECT = /has waited/;
// A sweep skips a locked thread, so a single sweep does not guarantee an escalation.
const MAX_SKIPPED_SWEEPS = 2;

/** Returns each period in which a thread was open, with `dueAt`, `endedAt` and `escalationTimes`. */
export function getWaits({ rows }) {
  const messagesByKey = keyBy(rows.messages, ({ thread_id, number }) => `${thread_id}/${number}`);
  const waits = [];
  for (const history of Object.values(groupBy(rows.thread_history, ({ id }) => id))) {
    let openWait;
    for (const thread of sortBy(history, ['revision'])) {
      if (thread.status === 'open' && !openWait) {
        const question = messagesByKey[`${thread.id}/${thread.last_number}`];
        const dueAt = question?.sent_at.getTime() + REPLY_DEADLINE_MS;
        openWait = { thread, dueAt, endedAt: Infinity, escalationTimes: new Set() };
        waits.push(openWait);
      } else if (thread.status !== 'open' && openWait) {
        openWait.endedAt = thread.handled_at.getTime();
        openWait = undefined;
      }
      if (thread.escalated_at) waits.at(-1).escalationTimes.add(thread.escalated_at.getTime());
    }
  }
  return waits;
}

function checkWait({ thread, dueAt, endedAt, escalationTimes }, sweeps) {
  const label = `wait from message ${thread.last_number} of thread ${thread.id}`;
  const overdueSweeps = sweeps.filter(
    ({ startedAt, finishedAt }) => startedAt > dueAt && finishedAt < endedAt,
  );
  const isEscalationRequired = endedAt === Infinity || overdueSweeps.length > MAX_SKIPPED_SWEEPS;

  if (escalationTimes.size > 1) return [`${label}: escalated ${escalationTimes.size} times`];
  if (escalationTimes.size === 0) return isEscalationRequired ? [`${label}: never escalated`] : [];
  const [escalatedAt] = escalationTimes;
  return escalatedAt < dueAt ? [`${label}: escalated ${dueAt - escalatedAt} ms early`] : [];
}

function getExpectedMailKeys({ rows, rowsById }, thread) {
  const { booking_number } = rowsById.bookings[thread.booking_id];
  return rows.users
    .filter((user) => user.guide_destination_id === thread.destination_id)
    .map((guide) => formatMailKey(booking_number, guide.contact_email));
}

export function checkEscalations(snapshot) {
  const waits = getWaits(snapshot);
  const expectedMailKeys = waits
    .filter(({ escalationTimes }) => escalationTimes.size > 0)
    .flatMap(({ thread }) => getExpectedMailKeys(snapshot, thread));
  return [
    ...waits.flatMap((wait) => checkWait(wait, snapshot.journal.sweeps)),
    ...diffCounts(expectedMailKeys, getQueuedMailKeys(snapshot, ESCALATION_SUBJECT)),
  ];
}
