import { EVENTS } from '@solferd/rules/events.js';
import { replyClock } from '@solferd/rules/replyClock.js';

import { transact } from '../database/pool.js';
import { publish } from '../models/events.js';
import {
  appendFollowUp,
  appendQuestion,
  appendReply,
  findEarlierCopy,
  findMessagePage,
} from '../models/messages.js';
import { insertRows } from '../models/rows.js';
import { lockThread, lockThreadsOf, threadOf } from '../models/threads.js';
import { notFound } from '../refusal.js';
import { messageAlert } from '../texts/chat.js';
import { alertBookings, alertGuides } from './alerts.js';
import { messageEvent, threadEvent } from './chatEvents.js';

export const messageFrom = ({ clock }, { session, body }) => ({
  client_id: body.client_id,
  text: body.text,
  sender_role: session.role,
  sender_name: session.role === 'guide' ? session.name : null,
  sent_at: clock.now(),
});

async function ask(context, which, message, bookingId) {
  const followUp = await appendFollowUp(context.db, which, message);
  if (followUp) {
    // Published apart, since transactions that notify must wait for the disk one at a time.
    await publish(context.db, [messageEvent(followUp)]);
    return followUp;
  }

  return transact(context, async (tx) => {
    const [before] = await lockThreadsOf(tx.db, [bookingId]);
    const question = await appendQuestion(tx.db, which, message);
    if (!question) return undefined;
    await publish(tx.db, [messageEvent(question)]);
    if (before.status !== 'open') {
      await alertGuides(tx, question.thread.destination_id, {
        topic: 'questions',
        path: `/thread/${question.thread_id}`,
        text: messageAlert('question', before.lead_name, message.text),
      });
    }
    return question;
  });
}

const answer = (context, which, message) =>
  transact(context, async (tx) => {
    const before = await lockThread(tx.db, which);
    if (!before) throw notFound('Thread');
    const reply = await appendReply(tx.db, which, message);
    if (!reply) return undefined;

    const { sent_at, sender_name, text } = message;
    const clock = replyClock(before, before.booking, sent_at);
    if (clock && !before.escalated_at) {
      await insertRows(tx.db, 'promise_outcomes', [
        { thread_id: before.id, decided_at: sent_at, kept: sent_at <= clock.promisedBy },
      ]);
    }
    await publish(tx.db, [messageEvent(reply), threadEvent(EVENTS.threadAnswered, before)]);
    await alertBookings(tx, [before.booking_id], {
      topic: 'replies',
      path: '/ask',
      text: messageAlert('reply', sender_name, text),
    });
    return reply;
  });

/** The process that stored it may have died before it told anyone, so phones are cued to look. */
async function repeatReceipt({ db }, which, message) {
  const copy = await findEarlierCopy(db, which, message);
  if (!copy) throw notFound('Thread');
  await publish(db, [threadEvent(EVENTS.threadChanged, copy.thread)]);
  return copy;
}

/** Stores a traveller's question or a guide's reply once, and answers it with its `thread`. */
export async function sendMessage(context, { session, params, body }) {
  const which = threadOf(session, params?.id ?? body.thread_id);
  const message = messageFrom(context, { session, body });
  const stored = session.booking_id
    ? await ask(context, which, message, session.booking_id)
    : await answer(context, which, message);
  return stored ?? repeatReceipt(context, which, message);
}

export async function listMessages({ db }, { session, params, query }) {
  const page = await findMessagePage(db, threadOf(session, params?.id), query.after);
  if (!page && !session.booking_id) throw notFound('Thread');
  return page ?? { thread: null, items: [] };
}
