import { z } from 'zod';

import { email, phone } from './contact.js';
import { amount, date, createUniquenessCheck, id, text } from './fields.js';
import { MAX_NAME_LENGTH, MAX_PARTY } from './limits.js';

const travellerName = text(MAX_NAME_LENGTH).regex(/\p{L}.*\p{L}/u, 'not_a_name');

export const travellerDetails = z.object({
  travellers: z
    .array(z.object({ name: travellerName, birth_date: date }))
    .min(1)
    .max(100),
});

export const contactDetails = z.object({ contact_email: email, contact_phone: phone });

export const checkoutRequest = z.object({
  departure_id: id,
  ...travellerDetails.shape,
  rooms: z
    .array(z.object({ room_id: id, count: z.int().min(1).max(100) }))
    .max(MAX_PARTY)
    .refine(createUniquenessCheck('room_id'), 'repeated')
    .default([]),
  ...contactDetails.shape,
  total: amount,
});
