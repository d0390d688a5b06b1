import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { testCard } from '@solferd/test/support/client.js';
import { goodsPurchase } from '@solferd/test/support/extras.js';

import { kinds } from '../../imports/kinds/index.js';
import { withdrawals } from '../../imports/withdrawals.js';
import { idFor } from '../../models/ids.js';
import { getRouteName, REQUEST_PARTS } from './routeRequests.js';
import { readSampleRows } from './sampleImports.js';
import { OUTSTANDING_AMOUNT } from './tenant.js';

const createMessage = () => ({ client_id: randomUUID(), text: 'Hello' });

async function createVerifyRequest({ server, booking }) {
  const { booking_number, contact_email: contact } = booking;
  const { body } = await server.visitor.post('/auth/start', { booking_number, contact });
  return { body: { challenge_id: body.challenge_id, code: server.codeSentTo(contact) } };
}

const createSearchRequests = ({ trip, product }) =>
  ['recommended', 'price'].flatMap((sort) => [
    { query: { sort, q: 'playa', type: 'package', travellers: 2, cursor: `0_${product.id}` } },
    { query: { sort, from: product.date, to: product.date } },
    { query: { sort, destination: trip.destination.id, theme: randomUUID() } },
  ]);

const createPaymentRequests = ({ ids, excursion }) =>
  [
    { purpose: 'trip', amount: OUTSTANDING_AMOUNT },
    {
      purpose: 'seat',
      amount: 0,
      leg_id: ids.leg,
      seats: [{ code: '6A', traveller_id: ids.traveller }],
    },
    excursion.purchase(),
    goodsPurchase({ id: ids.leg }, { 'test-wine': 1 }, { alcohol_for: ids.traveller }),
  ].map((purchase) => ({
    headers: { 'Idempotency-Key': randomUUID() },
    body: { ...purchase, card: testCard() },
  }));

const createListEditRequests = ({ ids }) =>
  [
    { action: 'change', text: 'Towel', done: true, position: 1 },
    { action: 'delete' },
    { action: 'add', list: 'check', text: 'Towel', done: false, position: 1 },
  ].map((edit) => ({ body: { ...edit, id: ids.listItem, client_id: randomUUID() } }));

const createImportFactories = (pathSegment, kindsByName) =>
  Object.fromEntries(
    Object.entries(kindsByName).map(([name, { columns }]) => [
      `POST /operator/${pathSegment}/${name}`,
      async () => {
        const [row] = await readSampleRows(name, columns);
        return { body: { rows: [row], dry_run: true } };
      },
    ]),
  );

/** By route name, a function from a tenant to one or more requests that succeed for that tenant. */
const REQUEST_FACTORIES = {
  'GET /search': createSearchRequests,
  'GET /products/:id': ({ product }) => ({ params: { id: product.id } }),
  'GET /products/:id/departures': ({ product }) => ({ params: { id: product.id } }),
  'GET /departures/:id': ({ product }) => ({ params: { id: product.departure_id } }),
  'GET /destinations/:id/weather': ({ trip }) => ({ params: { id: trip.destination.id } }),
  'GET /destinations/:id/tips': ({ trip, ids }) => [
    { params: { id: trip.destination.id }, query: { category: 'beach', limit: 5 } },
    { params: { id: trip.destination.id }, query: { cursor: ids.tip } },
  ],

  'POST /auth/start': ({ booking }) => ({
    body: { booking_number: booking.booking_number, contact: booking.contact_phone },
  }),
  'POST /auth/guide/start': ({ clients }) => ({ body: { email: clients.guide.guide.email } }),
  'POST /auth/verify': createVerifyRequest,
  'PUT /session/push': () => ({
    body: { token: randomUUID(), platform: 'ios', topics: ['replies'] },
  }),

  'POST /checkouts': ({ clients }) => ({ body: clients.checkout.request }),
  'POST /payments': createPaymentRequests,
  'GET /payments/:key': ({ ids }) => ({ params: { key: ids.paymentKey } }),
  'POST /payments/:key/cancel': ({ ids }) => ({ params: { key: ids.paymentKey } }),
  'GET /legs/:id/seats': ({ ids }) => ({ params: { id: ids.leg } }),
  'POST /excursion-bookings/:id/cancel': ({ ids }) => ({ params: { id: ids.excursionBooking } }),
  'GET /tax-free/products': ({ ids }) => ({ query: { alcohol_for: ids.traveller } }),
  'POST /tax-free/orders/:id/cancel': ({ ids }) => ({ params: { id: ids.taxFreeOrder } }),

  'GET /thread/messages': () => ({ query: { after: 0 } }),
  'POST /thread/messages': ({ ids }) => ({ body: { ...createMessage(), thread_id: ids.thread } }),
  'GET /threads': () => ({ query: { status: 'open', cursor: 0 } }),
  'GET /threads/:id/booking': ({ ids }) => ({ params: { id: ids.thread } }),
  'GET /threads/:id/messages': ({ ids }) => ({ params: { id: ids.thread }, query: { after: 0 } }),
  'POST /threads/:id/messages': ({ ids }) => ({
    params: { id: ids.thread },
    body: createMessage(),
  }),
  'POST /threads/:id/close': ({ ids }) => ({
    params: { id: ids.thread },
    body: { seen_number: 1_000_000 },
  }),
  'POST /notices': ({ trip, booking }) => [
    { body: createMessage() },
    { body: { ...createMessage(), hotel_id: trip.hotel.id } },
    { body: { ...createMessage(), flight_id: idFor('flights', booking.home_flight) } },
  ],

  'POST /lists/edits': createListEditRequests,
  'POST /tips': () => ({ body: { category: 'beach', text: 'Go early', author_label: 'Kari' } }),
  'DELETE /tips/:id': ({ ids }) => ({ params: { id: ids.tip } }),
  'GET /review/tips': ({ ids }) => [
    { query: { status: 'pending', limit: 5 } },
    { query: { cursor: ids.tip } },
  ],
  'PUT /review/tips/:id': ({ ids }) => ({
    params: { id: ids.tip },
    body: { from: 'pending', to: 'declined' },
  }),

  ...createImportFactories('imports', kinds),
  ...createImportFactories('withdrawals', withdrawals),
  'GET /operator/sales': () => ({ query: { after: 0, limit: 5 } }),
  'GET /operator/flights/:ref/tax-free-orders': ({ booking }) => ({
    params: { ref: booking.home_flight },
  }),
  'GET /operator/excursions/:ref/dates/:date/participants': ({ excursion }) => ({
    params: { ref: excursion.row.ref, date: excursion.dates[0].date },
  }),
};

/** Resolves to the route's valid `{ params, query, headers, body }` requests, with fresh keys. */
export async function createValidRequests(route, tenant) {
  if (!REQUEST_PARTS.some((part) => route[part])) return [{}];
  const routeName = getRouteName(route);
  assert.ok(REQUEST_FACTORIES[routeName], `Add "${routeName}" to REQUEST_FACTORIES`);
  return [await REQUEST_FACTORIES[routeName](tenant)].flat();
}
