import { card } from '@solferd/rules/card.js';
import { amount, text } from '@solferd/rules/fields.js';
import { z } from 'zod';

import { abandonPayment, pay, showPayment } from '../controllers/payments/pay.js';
import { purposes } from '../controllers/purposes/index.js';

const PAYERS = ['traveller', 'checkout'];

const key = text(100);

const purchase = z.discriminatedUnion(
  'purpose',
  Object.entries(purposes).map(([name, { fields }]) =>
    z.object({ purpose: z.literal(name), amount, card: card.optional(), ...fields }),
  ),
);

export const paymentRoutes = [
  {
    method: 'post',
    path: '/payments',
    summary: 'Pays for the trip, seats, an excursion or tax-free goods',
    access: PAYERS,
    headers: z.object({ 'idempotency-key': key }),
    body: purchase.refine((body) => body.card || body.amount === 0, {
      path: ['card'],
      error: 'required',
    }),
    handle: pay,
  },
  {
    method: 'get',
    path: '/payments/:key',
    summary: 'What became of the payment with this idempotency key',
    access: PAYERS,
    params: z.object({ key }),
    handle: showPayment,
  },
  {
    method: 'post',
    path: '/payments/:key/cancel',
    summary: 'Gives up a pending payment, unless it has gone through meanwhile',
    access: PAYERS,
    params: z.object({ key }),
    handle: abandonPayment,
  },
];
