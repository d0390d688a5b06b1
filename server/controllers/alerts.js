// An alert is `{ topic, path, text }`: the switch in Profile that silences it ('replies', 'travel'
// or 'questions'), the screen that a tap opens, and `text(language)`, giving `{ title, body }`.
// It goes out both by socket and by push under one id, so that the app can show it once.
import { randomUUID } from 'node:crypto';

import { EVENTS } from '@solferd/rules/events.js';

import { publish, rooms } from '../models/events.js';
import { inEachLanguage } from '../texts/languages.js';

async function send({ db, queue, push }, audiences, { topic, path, text }) {
  if (audiences.length === 0) return;
  const texts = inEachLanguage(text);
  const deliveries = audiences.map((audience) => ({
    ...audience,
    alert: { id: randomUUID(), topic, path, texts },
  }));
  await publish(
    db,
    deliveries.map(({ room, alert }) => ({ rooms: [room], type: EVENTS.alert, data: alert })),
  );
  if (push) await queue.add(db, 'push', deliveries);
}

export const alertBookings = (context, bookingIds, alert) =>
  send(
    context,
    bookingIds.map((id) => ({ booking_id: id, room: rooms.booking(id) })),
    alert,
  );

export const alertGuides = (context, destinationId, alert) =>
  send(context, [{ destination_id: destinationId, room: rooms.guides(destinationId) }], alert);
