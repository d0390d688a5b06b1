import { checkoutRequest } from '@solferd/rules/checkout.js';

import { collectSession, startCheckout } from '../controllers/checkout.js';
import { listDepartures, showDeparture } from '../controllers/departures.js';
import { idParam } from './params.js';

export const checkoutRoutes = [
  {
    method: 'get',
    path: '/products/:id/departures',
    summary: "A product's rooms and coming departures, with prices and what is left",
    access: 'public',
    params: idParam,
    handle: listDepartures,
  },
  {
    method: 'get',
    path: '/departures/:id',
    summary: 'One departure with its flights, rooms and payment terms',
    access: 'public',
    params: idParam,
    handle: showDeparture,
  },
  {
    method: 'post',
    path: '/checkouts',
    summary: 'Prices a new booking, and answers the token that pays for it',
    access: 'public',
    body: checkoutRequest,
    handle: startCheckout,
  },
  {
    method: 'post',
    path: '/checkout/session',
    summary: 'Trades the token of a paid checkout for a session',
    access: ['checkout'],
    handle: collectSession,
  },
];
