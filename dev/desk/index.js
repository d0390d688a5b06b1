import { text } from '@solferd/rules/fields.js';
import { parseInput } from '@solferd/server/refusal.js';
import express from 'express';
import { z } from 'zod';

import { makeBooking } from '../demo/makeBooking.js';
import { deskPage, MAX_DELAY_MINUTES } from './deskPage.js';
import { findBookedFlights, reportFlight } from './flights.js';

// The server's own policy would have browsers send these forms over https.
const PLAIN_HTTP_POLICY = "default-src 'self' data:; style-src 'unsafe-inline'";

const flightNews = z.object({
  ref: text(100),
  delayMinutes: z.coerce.number().int().min(0).max(MAX_DELAY_MINUTES),
  gate: text(10).or(z.literal('')),
});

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
    .use('/dev', (_request, response, next) => {
      response.set('Content-Security-Policy', PLAIN_HTTP_POLICY);
      next();
    })
    .get('/dev', async (_request, response) => {
      response.send(deskPage({ sent: outbox.items, flights: await findBookedFlights(context) }));
    })
    .post('/dev/flights', express.urlencoded(), async ({ body }, response) => {
      await reportFlight(context, parseInput(flightNews, body));
      response.redirect(303, '/dev#flights');
    })
    .get('/dev/outbox', (_request, response) => response.json({ items: outbox.items }))
    .post('/dev/bookings', express.json(), async ({ body }, response) => {
      response.json(await makeBooking(context, parseInput(bookingWish, body)));
    });
