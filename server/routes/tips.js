import { id } from '@solferd/rules/fields.js';
import { TIP_CATEGORIES } from '@solferd/rules/tips.js';
import { z } from 'zod';

import { listTips } from '../controllers/tips.js';
import { idParam } from './params.js';

const page = z.object({
  cursor: id.optional(),
  limit: z.coerce.number().int().min(1).max(50).default(20),
});

export const tipRoutes = [
  {
    method: 'get',
    path: '/destinations/:id/tips',
    summary: 'Published tips, newest first',
    access: 'public',
    params: idParam,
    query: page.extend({ category: z.enum(TIP_CATEGORIES).optional() }),
    handle: listTips,
  },
];
