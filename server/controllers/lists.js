import { MAX_LIST_ITEMS } from '@solferd/rules/limits.js';
import { afterEdit, POSITION_STEP } from '@solferd/rules/lists.js';
import { traitsOf } from '@solferd/rules/tripTraits.js';

import { transact } from '../database/pool.js';
import { touchBookings } from '../models/bookings.js';
import { idFor } from '../models/ids.js';
import {
  countItems,
  findItem,
  findUnseededTrip,
  insertMissingItems,
  saveEditedItem,
} from '../models/lists.js';
import { conflict, notFound } from '../refusal.js';
import { defaultItems } from '../texts/lists.js';

/** Runs before a booking's first session opens, so there is no phone to tell. */
export async function seedLists({ db }, bookingId) {
  const trip = await findUnseededTrip(db, bookingId);
  if (!trip) return;
  await insertMissingItems(
    db,
    defaultItems(traitsOf(trip), trip.language).map((item, at) => ({
      ...item,
      booking_id: bookingId,
      // Two first sign-ins at once make the same ids, and so one set of items.
      id: idFor('list_items', bookingId, at),
      position: at * POSITION_STEP,
    })),
  );
}

async function applyOnce(db, bookingId, { client_id, ...edit }) {
  const stored = await findItem(db, bookingId, edit.id, client_id);
  if (stored?.applied) return stored.item;
  if (!stored && edit.action !== 'add') throw notFound('Item');

  const item = { ...afterEdit(stored?.item, edit), booking_id: bookingId };
  const appears = edit.action === 'add' && (!stored || stored.item.deleted);
  if (appears && (await countItems(db, bookingId, item.list)) >= MAX_LIST_ITEMS) {
    throw conflict('list_full', `A list holds ${MAX_LIST_ITEMS} items`, { max: MAX_LIST_ITEMS });
  }
  await saveEditedItem(db, item, client_id);
  return item;
}

/** Answers the item as it is at the booking's new `revision`, or null if it is deleted. */
export const editList = (context, { session, body }) =>
  transact(context, async ({ db }) => {
    // This also locks the booking, so that its edits take turns.
    const [{ revision }] = await touchBookings(db, [session.booking_id]);
    const { deleted, ...item } = await applyOnce(db, session.booking_id, body);
    return { revision, id: item.id, item: deleted ? null : item };
  });
