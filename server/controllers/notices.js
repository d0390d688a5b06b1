import { DAY, HOUR } from '@solferd/rules/dates.js';

import { transact } from '../database/pool.js';
import { publish, rooms } from '../models/events.js';
import { appendNotice } from '../models/messages.js';
import { findAudiences, findRecipients } from '../models/notices.js';
import { lockThreadsOf } from '../models/threads.js';
import { conflict } from '../refusal.js';
import { messageAlert } from '../texts/chat.js';
import { fromNow } from '../time.js';
import { alertBookings } from './alerts.js';
import { createGuideResyncEvent, messageEvent } from './chatEvents.js';
import { messageFrom } from './messages.js';

const JUST_LANDED = 6 * HOUR;
const FLIGHTS_AHEAD = 7 * DAY;

export const listAudiences = (context, { session }) =>
  findAudiences(context.db, session.destination_id, {
    now: context.clock.now(),
    flightsFrom: fromNow(context, -JUST_LANDED),
    flightsUntil: fromNow(context, FLIGHTS_AHEAD),
  });

/** A notice is no answer to anything, so it leaves each thread's status and clock as they are. */
export const sendNotice = (context, { session, body }) =>
  transact(context, async (tx) => {
    const notice = messageFrom(tx, { session, body });
    const recipients = await findRecipients(tx.db, session.destination_id, body, notice.sent_at);
    if (recipients.length === 0) throw conflict('no_recipients', 'It would reach nobody');

    const bookingIds = recipients.map(({ id }) => id);
    await lockThreadsOf(tx.db, bookingIds);
    const copies = await appendNotice(tx.db, bookingIds, notice);
    const travellerEvents = copies.map((copy) => ({
      ...messageEvent(copy),
      rooms: [rooms.booking(copy.thread.booking_id)],
    }));
    // Guides get one event in total, not one per copy.
    await publish(tx.db, [...travellerEvents, createGuideResyncEvent(session.destination_id)]);
    await alertBookings(
      tx,
      copies.map(({ thread }) => thread.booking_id),
      { topic: 'replies', path: '/ask', text: messageAlert('notice', session.name, body.text) },
    );
    return { bookings: bookingIds.length };
  });
