import { transact } from '../database/pool.js';
import { touchBookings } from '../models/bookings.js';
import { publish } from '../models/events.js';
import {
  deleteUserContent,
  eraseContacts,
  findDueErasures,
  markErasureAsked,
} from '../models/privacy.js';
import { recordSale } from '../models/sales.js';
import { createGuideResyncEvent } from './chatEvents.js';
import { endSessionsOf } from './sessions.js';

const eraseUserData = (context, { booking_id, user_id }) =>
  transact(context, async (tx) => {
    const { db, clock } = tx;
    await touchBookings(db, [booking_id]);
    await endSessionsOf(tx, [user_id]);
    const deletedThread = await deleteUserContent(db, booking_id);
    if (deletedThread) await publish(db, [createGuideResyncEvent(deletedThread.destination_id)]);
    await eraseContacts(db, booking_id, clock.now());
  });

/** The contacts stay until the trip is over, since the operator must be able to reach the party. */
export const deleteMyData = (context, { session }) =>
  transact(context, async (tx) => {
    const at = tx.clock.now();
    await eraseUserData(tx, session);
    if (await markErasureAsked(tx.db, session.user_id, at)) {
      await recordSale(tx.db, { kind: 'erasure', bookingId: session.booking_id, data: {}, at });
    }
  });

/** It also takes what was written after a new sign-in, since nobody can sign in to ask again. */
export async function eraseDueContacts(context) {
  for (const due of await findDueErasures(context.db, context.clock.now()))
    await eraseUserData(context, due);
}
