// The fields that each extra adds to a payment.
import { z } from 'zod';

import { date, createUniquenessCheck, id, text } from './fields.js';
import { MAX_LINE_QUANTITY, MAX_PARTY } from './limits.js';

const MAX_ORDER_LINES = 200;

export const seatCode = text(3)
  .toUpperCase()
  .regex(/^[1-9]\d?[A-Z]$/, 'not_a_seat');

export const seatOrder = {
  leg_id: id,
  seats: z
    .array(z.object({ code: seatCode, traveller_id: id }))
    .min(1)
    .max(MAX_PARTY)
    .refine(createUniquenessCheck('code'), 'repeated')
    .refine(createUniquenessCheck('traveller_id'), 'repeated'),
};

export const excursionOrder = {
  excursion_id: id,
  date,
  participants: z.int().min(1).max(MAX_PARTY),
};

export const taxFreeOrder = {
  leg_id: id,
  lines: z
    .array(z.object({ product_id: id, qty: z.int().min(1).max(MAX_LINE_QUANTITY) }))
    .min(1)
    .max(MAX_ORDER_LINES)
    .refine(createUniquenessCheck('product_id'), 'repeated'),
  alcohol_for: id.optional(),
};
