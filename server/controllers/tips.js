import { bookingStatus } from '@solferd/rules/booking.js';
import { mayWriteTips } from '@solferd/rules/tips.js';

import { transact } from '../database/pool.js';
import { lockBooking } from '../models/bookings.js';
import { idFor } from '../models/ids.js';
import { insertRows } from '../models/rows.js';
import { changeTipStatus, deleteTip, findTips, findTipsOfBooking } from '../models/tips.js';
import { conflict, notFound, Refusal } from '../refusal.js';
import { inEachLanguage } from '../texts/languages.js';

const MAX_TIPS_PER_BOOKING = 10;

async function pageOfTips(db, { limit, ...filter }) {
  const tips = await findTips(db, { ...filter, limit: limit + 1 });
  const items = tips.slice(0, limit);
  return { items, next_cursor: tips.length > limit ? items.at(-1).id : null };
}

export const listTips = ({ db }, { params, query, language }) =>
  pageOfTips(db, { ...query, destinationId: params.id, status: 'published', language });

export const listTipsToReview = ({ db }, { session, query, language }) =>
  pageOfTips(db, { ...query, destinationId: session.destination_id, language });

export const listOwnTips = async ({ db }, { session, language }) => ({
  items: await findTipsOfBooking(db, session.booking_id, language),
});

export async function submitTip(context, { session, body, language }) {
  const { booking_id, destination_id, trip } = session;
  const now = context.clock.now();
  if (!mayWriteTips(bookingStatus(trip, now))) {
    throw new Refusal(403, 'not_been_there', 'Tips can be written once the trip has begun');
  }

  // The id follows from the words, so a tip that is sent again is still one tip.
  const id = idFor('tips', booking_id, JSON.stringify(body));
  await transact(context, async ({ db }) => {
    await lockBooking(db, booking_id);
    const written = await findTipsOfBooking(db, booking_id, language);
    if (written.some((tip) => tip.id === id)) return;
    if (written.length >= MAX_TIPS_PER_BOOKING) {
      throw conflict('too_many_tips', 'This booking has written all its tips', {
        limit: MAX_TIPS_PER_BOOKING,
      });
    }
    const text = inEachLanguage(() => body.text);
    await insertRows(db, 'tips', [
      { ...body, id, booking_id, destination_id, text, status: 'pending', created_at: now },
    ]);
  });
  return { id };
}

export async function withdrawTip({ db }, { session, params }) {
  await deleteTip(db, params.id, session.booking_id);
}

export async function judgeTip({ db }, { session, params, body }) {
  const tip = await changeTipStatus(db, params.id, session.destination_id, body);
  if (!tip) throw notFound('Tip');
  if (tip.status !== body.to) throw conflict('tip_judged', 'A colleague has judged this tip');
}
