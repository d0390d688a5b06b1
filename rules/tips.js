import { z } from 'zod';

import { text } from './fields.js';
import { MAX_TIP_LENGTH } from './limits.js';

export const TIP_CATEGORIES = ['beach', 'restaurant', 'excursion', 'general'];
export const TIP_STATUSES = ['pending', 'published', 'declined'];
export const MAX_SIGNATURE_LENGTH = 60;

export const tipDraft = z.object({
  category: z.enum(TIP_CATEGORIES),
  text: text(MAX_TIP_LENGTH),
  author_label: text(MAX_SIGNATURE_LENGTH),
});

/** Tips come from those who are, or have been, there. */
export const mayWriteTips = (bookingStatus) => ['travelling', 'completed'].includes(bookingStatus);
