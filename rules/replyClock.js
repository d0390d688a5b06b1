// The 30-minute promise. `starts_at` and `ends_at` bound a booking's travel dates.
import { MINUTE, msOf } from './dates.js';

export const REPLY_WITHIN = 30 * MINUTE;
const URGENT_AFTER = 20 * MINUTE;

/** 'before', 'during' or 'after' the travel dates. The promise holds only during them. */
export function tripPhase({ cancelled, starts_at, ends_at }, now) {
  if (cancelled || msOf(now) >= msOf(ends_at)) return 'after';
  return msOf(now) < msOf(starts_at) ? 'before' : 'during';
}

/**
 * The thread's running clock as `{ since, promisedBy, urgent }`, with the instants in ms. It is
 * null while nothing waits, and outside the travel dates.
 */
export function replyClock({ first_unanswered_at }, booking, now) {
  if (!first_unanswered_at || tripPhase(booking, now) !== 'during') return null;
  const since = Math.max(msOf(first_unanswered_at), msOf(booking.starts_at));
  return { since, promisedBy: since + REPLY_WITHIN, urgent: msOf(now) - since >= URGENT_AFTER };
}
