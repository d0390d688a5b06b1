import { taxFreeOrder } from '@solferd/rules/extras.js';
import { z } from 'zod';

import { cancelOuting, listExcursions } from '../controllers/excursions.js';
import { showSeatMap } from '../controllers/seats.js';
import { cancelOrder, listGoods } from '../controllers/taxFree.js';
import { idParam } from './params.js';

export const extrasRoutes = [
  {
    method: 'get',
    path: '/legs/:id/seats',
    summary: "The cabin of one of the booking's flights, and which seats are taken",
    access: ['traveller'],
    params: idParam,
    handle: showSeatMap,
  },
  {
    method: 'get',
    path: '/excursions',
    summary: "The destination's excursions, with the dates that fit the trip",
    access: ['traveller'],
    handle: listExcursions,
  },
  {
    method: 'post',
    path: '/excursion-bookings/:id/cancel',
    summary: 'Cancels a booked excursion and refunds it',
    access: ['traveller'],
    params: idParam,
    handle: cancelOuting,
  },
  {
    method: 'get',
    path: '/tax-free/products',
    summary: 'The tax-free catalogue, with alcohol only for a traveller of age who asks',
    access: ['traveller'],
    query: z.object({ alcohol_for: taxFreeOrder.alcohol_for }),
    handle: listGoods,
  },
  {
    method: 'post',
    path: '/tax-free/orders/:id/cancel',
    summary: 'Cancels a tax-free order and refunds it',
    access: ['traveller'],
    params: idParam,
    handle: cancelOrder,
  },
];
