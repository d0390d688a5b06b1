import { z } from 'zod';

import { date } from './fields.js';
import { MAX_PARTY } from './limits.js';

export const MAX_QUERY_LENGTH = 100;

export const SORTS = ['recommended', 'price', 'rating'];

/** The party that prices are for until the visitor names another. */
export const USUAL_PARTY = 2;

/** Who is going, and the first and last day that they can leave, as an address carries them. */
export const partyAndDates = z.object({
  from: date.optional(),
  to: date.optional(),
  travellers: z.coerce.number().int().min(1).max(MAX_PARTY).default(USUAL_PARTY),
});

const dateOrBlank = z.preprocess((typed) => typed || undefined, date.optional());

/** The same two days, as a form asks for them. */
export const departureDays = z
  .object({ from: dateOrBlank, to: dateOrBlank })
  .refine(({ from, to }) => !(from > to), { path: ['to'], error: 'before_earliest' });

export const isFilm = (url) => /\.(mp4|m4v|mov|webm|m3u8)([?#]|$)/i.test(url);
