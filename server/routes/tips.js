import { id } from '@solferd/rules/fields.js';
import { TIP_CATEGORIES, TIP_STATUSES, tipDraft } from '@solferd/rules/tips.js';
import { z } from 'zod';

import {
  judgeTip,
  listOwnTips,
  listTips,
  listTipsToReview,
  submitTip,
  withdrawTip,
} from '../controllers/tips.js';
import { idParam } from './params.js';

const status = z.enum(TIP_STATUSES);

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
  {
    method: 'get',
    path: '/tips',
    summary: "This booking's own tips, each with its status",
    access: ['traveller'],
    handle: listOwnTips,
  },
  {
    method: 'post',
    path: '/tips',
    summary: "Sends a tip to the destination's guides",
    access: ['traveller'],
    body: tipDraft,
    handle: submitTip,
  },
  {
    method: 'delete',
    path: '/tips/:id',
    summary: "Deletes one of this booking's tips",
    access: ['traveller'],
    params: idParam,
    handle: withdrawTip,
  },
  {
    method: 'get',
    path: '/review/tips',
    summary: "The tips of a guide's destination, newest first",
    access: ['guide'],
    query: page.extend({ status: status.default('pending') }),
    handle: listTipsToReview,
  },
  {
    method: 'put',
    path: '/review/tips/:id',
    summary: 'Publishes or declines a tip, if its status is still the one that the guide saw',
    access: ['guide'],
    params: idParam,
    body: z.object({ from: status, to: status.exclude(['pending']) }),
    handle: judgeTip,
  },
];
