import { parseInput } from '@solferd/server/refusal.js';
import express from 'express';
import { z } from 'zod';

import { makeBooking } from '../demo/makeBooking.js';

const bookingWish = z
  .strictObject({
    contact_email: z.string(),
    contact_phone: z.string(),
    departs_in_min: z.number().min(-500_000).max(500_000),
    outstanding: z.int().min(0).max(100_000_000),
    is_group: z.boolean(),
    is_special: z.boolean(),
    same_flights_as: z.string().regex(/^\d{8}$/),
  })
  .partial()
  .default({});

export const deskRoutes = (context, outbox) =>
  express
    .Router()
    .get('/dev/outbox', (_request, response) => response.json({ items: outbox.items }))
    .post('/dev/bookings', express.json(), async ({ body }, response) => {
      response.json(await makeBooking(context, parseInput(bookingWish, body)));
    });
