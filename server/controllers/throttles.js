import { HOUR, MINUTE } from '@solferd/rules/dates.js';

import { transact } from '../database/pool.js';
import { takeTurn } from '../models/locks.js';
import { countUse, extendThrottle, findThrottle } from '../models/throttles.js';
import { tooMany } from '../refusal.js';
import { fromNow } from '../time.js';

const MAX_FAILURES = 5;
const LOCK_OUT = 15 * MINUTE;

/** Counts one use of `key` across all processes, and refuses it past `limit` in an hour. */
export async function limitHourly(context, key, limit) {
  const now = context.clock.now();
  const { count, resets_at } = await countUse(context.db, key, now, fromNow(context, HOUR));
  if (count > limit) throw tooMany('too_many_requests', 'Too many requests', resets_at - now);
}

/** Gives what `attempt` finds, and counts a failure against `key` if it finds nothing. */
export const underLockOut = (context, key, attempt) =>
  transact(context, async (tx) => {
    // One at a time, or guesses sent together would all pass the count.
    await takeTurn(tx.db, key);
    const now = tx.clock.now();
    const failures = await findThrottle(tx.db, key, now);
    if (failures?.count >= MAX_FAILURES) {
      throw tooMany('locked', 'Too many failed tries', failures.resets_at - now);
    }

    const found = await attempt(tx);
    if (!found) {
      const until = fromNow(tx, LOCK_OUT);
      await countUse(tx.db, key, now, until);
      await extendThrottle(tx.db, key, until);
    }
    return found;
  });
