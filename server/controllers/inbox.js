import { ageOn } from '@solferd/rules/dates.js';
import { EVENTS } from '@solferd/rules/events.js';

import { transact } from '../database/pool.js';
import { publish } from '../models/events.js';
import { findInboxSummary, findThreadBooking, findThreads } from '../models/inbox.js';
import { lockThread, markClosed, threadOf } from '../models/threads.js';
import { conflict, notFound } from '../refusal.js';
import { todayAtHome } from '../time.js';
import { threadEvent } from './chatEvents.js';

const THREADS_PER_PAGE = 30;

export const showInbox = ({ db, clock }, { session, language }) =>
  findInboxSummary(db, session.destination_id, clock.now(), language);

export async function listThreads({ db, clock }, { session, query: { status, cursor } }) {
  const found = await findThreads(db, session.destination_id, {
    status,
    now: clock.now(),
    offset: cursor,
    limit: THREADS_PER_PAGE + 1,
  });
  return {
    items: found.slice(0, THREADS_PER_PAGE),
    next_cursor: found.length > THREADS_PER_PAGE ? String(cursor + THREADS_PER_PAGE) : null,
  };
}

export async function showThreadBooking(context, { session, params, language }) {
  const booking = await findThreadBooking(context.db, threadOf(session, params.id), language);
  if (!booking) throw notFound('Thread');
  const today = todayAtHome(context);
  return {
    ...booking,
    party: booking.party.map(({ name, birth_date }) => ({ name, age: ageOn(birth_date, today) })),
  };
}

export const closeThread = (context, { session, params, body }) =>
  transact(context, async ({ db, clock }) => {
    const before = await lockThread(db, threadOf(session, params.id));
    if (!before) throw notFound('Thread');
    if (body.seen_number < Math.max(before.asked_number, before.answered_number)) {
      throw conflict('unseen_message', 'A message has come that you have not seen');
    }
    const thread = await markClosed(db, before.id, clock.now());
    await publish(db, [threadEvent(EVENTS.threadClosed, thread)]);
    return { thread };
  });
