// An alert is `{ topic, path, text }`: the switch in Profile that silences it ('replies', 'travel'
// or 'questions'), the screen that a tap opens, and `text(language)`, giving `{ title, body }`.
// It goes out both by socket and by push under one id, so that the app can show it once.
import { randomUUID } from 'node:crypto';

import { HOUR } from '@solferd/rules/dates.js';
import { EVENTS } from '@solferd/rules/events.js';
import { mapValues } from 'es-toolkit';

import { publish, rooms } from '../models/events.js';
import { inEachLanguage } from '../texts/languages.js';
import { truncateText } from '../texts/truncate.js';
import { fromNow } from '../time.js';

// Keeps an alert within both NOTIFY's and Apple's size limits.
const MAX_CHARACTERS = 240;
// After an outage, news of a gate that has changed again since would mislead.
const WORTH_PUSHING_FOR = 2 * HOUR;

const truncateFields = (fields) =>
  mapValues(fields, (value) => truncateText(value, MAX_CHARACTERS));

/** Sends many alerts at once. Each also names its `booking_id`, or its guides' `destination_id`. */
export async function sendAlerts(context, alerts) {
  if (alerts.length === 0) return;
  const { db, queue, push } = context;
  const deliveries = alerts.map(({ booking_id, destination_id, topic, path, text }) => ({
    booking_id,
    destination_id,
    expires_at: fromNow(context, WORTH_PUSHING_FOR),
    alert: {
      id: randomUUID(),
      topic,
      path,
      texts: inEachLanguage((language) => truncateFields(text(language))),
    },
  }));
  await publish(
    db,
    deliveries.map(({ booking_id, destination_id, alert }) => ({
      rooms: [booking_id ? rooms.booking(booking_id) : rooms.guides(destination_id)],
      type: EVENTS.alert,
      data: alert,
    })),
  );
  if (push) await queue.add(db, 'push', deliveries);
}

export const alertBookings = (context, bookingIds, alert) =>
  sendAlerts(
    context,
    bookingIds.map((booking_id) => ({ ...alert, booking_id })),
  );

export const alertGuides = (context, destination_id, alert) =>
  sendAlerts(context, [{ ...alert, destination_id }]);
