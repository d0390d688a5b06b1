import { randomUUID } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { transact } from '../database/pool.js';
import { publish, rooms, SESSION_ENDED } from '../models/events.js';
import { insertRows } from '../models/rows.js';
import {
  deleteOldSessions,
  deleteSession,
  deleteSessionsOf,
  findSession,
} from '../models/sessions.js';
import { Refusal } from '../refusal.js';
import { seedLists } from './lists.js';

const sign = ({ secret }, claims) => jwt.sign(claims, secret, { noTimestamp: true });

function claimsOf({ secret }, token) {
  try {
    return jwt.verify(token, secret, { algorithms: ['HS256'] });
  } catch {
    return {};
  }
}

/** Lets a visitor pay for one unpaid booking and collect its session, and nothing else. */
export const checkoutToken = (context, bookingId) => sign(context, { checkout: bookingId });

export async function sessionFor(context, token) {
  const { checkout, sid } = claimsOf(context, token);
  if (checkout) return { role: 'checkout', booking_id: checkout };
  return sid && findSession(context.db, { id: sid });
}

export const openSession = (context, userId, language) =>
  transact(context, async (tx) => {
    const id = randomUUID();
    await insertRows(tx.db, 'sessions', [
      { id, user_id: userId, language, created_at: tx.clock.now() },
    ]);
    const session = await findSession(tx.db, { id });
    if (!session) throw new Refusal(403, 'forbidden', 'This account can no longer sign in');

    if (session.booking_id) await seedLists(tx, session.booking_id);
    return { token: sign(tx, { sid: id }), account: showAccount(tx, { session }) };
  });

export function showAccount(_context, { session }) {
  const { booking_id, user_id, role, name, destination_id } = session;
  return { id: booking_id ?? user_id, role, name, destination_id };
}

function closeSockets(db, sessions) {
  const events = sessions.map(({ id }) => ({ rooms: [rooms.session(id)], type: SESSION_ENDED }));
  return publish(db, events);
}

export const endSession = (context, { session }) =>
  transact(context, async ({ db }) => {
    await deleteSession(db, session.id);
    await closeSockets(db, [session]);
  });

export const endExpiredSessions = (context, cutoffTime) =>
  transact(context, async ({ db }) => closeSockets(db, await deleteOldSessions(db, cutoffTime)));

/** Signs these users out on every phone, and voids the codes they were sent. */
export const endSessionsOf = (context, userIds) =>
  transact(context, async ({ db }) => closeSockets(db, await deleteSessionsOf(db, userIds)));
