import { PRODUCT_TYPES } from '@solferd/rules/booking.js';
import { id, optionalText } from '@solferd/rules/fields.js';
import { MAX_QUERY_LENGTH, partyAndDates, SORTS } from '@solferd/rules/search.js';
import { z } from 'zod';

import { showProduct } from '../controllers/catalogue.js';
import { search } from '../controllers/search/search.js';
import { findInspiration } from '../models/catalogue.js';
import { idParam } from './params.js';

const cursor = z
  .string()
  .transform((text) => text.split('_'))
  .transform(([position, product]) => ({ position: Number(position), id: product }))
  .pipe(z.object({ position: z.int32(), id }));

export const catalogueRoutes = [
  {
    method: 'get',
    path: '/search',
    summary: 'What the party can book with a departure on the dates, and the least that each pays',
    access: 'public',
    query: z.object({
      q: optionalText(MAX_QUERY_LENGTH).default(''),
      type: z.enum(PRODUCT_TYPES).optional(),
      destination: id.optional(),
      theme: id.optional(),
      ...partyAndDates.shape,
      sort: z.enum(SORTS).default(SORTS[0]),
      cursor: cursor.optional(),
    }),
    handle: search,
  },
  {
    method: 'get',
    path: '/products/:id',
    summary: 'A product with its hotel, its destination and the least that each of two adults pays',
    access: 'public',
    params: idParam,
    handle: showProduct,
  },
  {
    method: 'get',
    path: '/inspiration',
    summary: 'Featured places and themes',
    access: 'public',
    handle: ({ db }, { language }) => findInspiration(db, language),
  },
];
