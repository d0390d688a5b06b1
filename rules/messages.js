import { z } from 'zod';

import { id, text } from './fields.js';
import { MAX_MESSAGE_LENGTH } from './limits.js';

export const THREAD_STATUSES = ['open', 'answered', 'closed'];

export const MESSAGES_PER_PAGE = 100;

export const messageDraft = z.object({ text: text(MAX_MESSAGE_LENGTH) });

/** Sent again with the same `client_id`, it is still stored only once. */
export const newMessage = messageDraft.extend({ client_id: text(100) });

/** With neither a hotel nor a flight, it is for everyone now at the destination. */
export const newNotice = newMessage
  .extend({ hotel_id: id.optional(), flight_id: id.optional() })
  .refine((notice) => !(notice.hotel_id && notice.flight_id), 'hotel_or_flight');

/**
 * What to fetch `after` so as to fill the newest gap in a thread of `lastNumber` messages, or null
 * if there is none. `held` is newest first.
 */
export function nextGap(held, lastNumber) {
  const mismatch = held.findIndex(({ number }, at) => number !== lastNumber - at);
  const unbroken = mismatch < 0 ? held.length : mismatch;
  const missing = lastNumber - unbroken;
  return missing > 0 ? Math.max(held[unbroken]?.number ?? 0, missing - MESSAGES_PER_PAGE) : null;
}
