import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { addDays, DAY } from '@solferd/rules/dates.js';
import { CLOSE_CODES } from '@solferd/rules/events.js';
import { createClient } from '@solferd/test/support/client.js';
import { makeProduct, startCheckout } from '@solferd/test/support/products.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { waitUntil } from '@solferd/test/support/waitUntil.js';
import { pick } from 'es-toolkit';

import { refusal, salesOf, tripOf } from './support/ledger.js';
import { rowOf } from './support/operator.js';

const REQUIRED_COLUMNS = [
  'booking_number',
  'type',
  'destination',
  'start_date',
  'end_date',
  'total_amount',
  'contact_email',
];

let server;
before(async () => (server = await startTestServer()));
afterEach(() => server.clock.reset());
after(() => server.stop());

/** Books a departure's only two places. `row` is the booking's feed entry as an import row. */
async function createAppBooking() {
  const product = await makeProduct(server, { places: 2 });
  const checkout = await startCheckout(server.url, product);
  await checkout.pay(checkout.purchase);
  const traveller = createClient(server.url, (await checkout.post('/checkout/session')).body.token);
  const [feedEntry] = await salesOf(server, await tripOf(traveller), 'booking');
  return { product, checkout, traveller, row: pick(feedEntry, REQUIRED_COLUMNS) };
}

test('a booking row with an older updated_at changes nothing', async () => {
  const booking = await server.makeBooking({ updated_at: '2027-01-02T10:00:00Z' });
  const staleRow = rowOf(booking, { out_flight: null, updated_at: '2027-01-01T10:00:00Z' });

  assert.equal((await server.import('bookings', [staleRow])).changed, 0);
});

test('a booking row with an updated_at changes nothing the second time', async () => {
  const booking = await server.makeBooking({ updated_at: '2027-01-02T10:00:00+01:00' });

  assert.equal((await server.import('bookings', [rowOf(booking)])).changed, 0);
});

test('an app booking imported without a hotel keeps its hotel', async () => {
  const { traveller, row } = await createAppBooking();
  const expectedHotelId = (await tripOf(traveller)).hotel.id;
  await server.import('bookings', [row]);

  assert.equal((await tripOf(traveller)).hotel.id, expectedHotelId);
});

test('moving an app booking and then its departure leaves the places sold', async () => {
  const { product, row } = await createAppBooking();
  const date = addDays(product.date, 1);
  await server.import('bookings', [{ ...row, start_date: date }]);
  await server.import('departures', [{ ...product.departure, date }]);

  const departure = (await server.visitor.get(`/departures/${product.departure_id}`)).body;
  assert.equal(departure.places_left, 0);
});

test('moving a departure before its app booking leaves the places sold', async () => {
  const { product } = await createAppBooking();
  await server.import('departures', [{ ...product.departure, date: addDays(product.date, 1) }]);

  const departure = (await server.visitor.get(`/departures/${product.departure_id}`)).body;
  assert.equal(departure.places_left, 0);
});

test('replacing a contact revokes the session and the checkout token', async () => {
  const { traveller, checkout, row } = await createAppBooking();
  await server.import('bookings', [{ ...row, contact_email: 'new.holder@example.com' }]);

  assert.deepEqual(refusal(await traveller.get('/trip')), [401, 'signed_out']);
  assert.deepEqual(refusal(await checkout.post('/checkout/session')), [409, 'no_session']);
});

test('adding a contact keeps the session', async () => {
  const traveller = await server.traveller({ contact_phone: null });
  await server.import('bookings', [rowOf(traveller.booking, { contact_phone: '411 11 111' })]);

  assert.equal((await traveller.get('/trip')).status, 200);
});

test('a booking with only a phone number gets its cancellation by SMS', async () => {
  const { booking_number, contact_phone } = await server.makeBooking({ contact_email: null });
  await server.import('cancellations', [{ booking_number }]);

  await waitUntil(() => {
    const sms = server.outbox.items.find(({ to }) => to === contact_phone);
    assert.match(sms.text, new RegExp(`booking ${booking_number}\\) has been cancelled`));
  });
});

test('a guide row without the active column does not restore a removed guide', async () => {
  const guide = await server.makeGuide();
  await server.import('guides', [{ ...guide, active: false }]);
  await server.import('guides', [guide]);

  const response = await server.visitor.post('/auth/guide/start', { email: guide.email });
  assert.deepEqual(refusal(response), [404, 'guide_not_found']);
});

test("an expired session's socket is closed", async () => {
  const socket = await (await server.guide()).connect();
  server.clock.advance(91 * DAY);
  await server.sweep();

  assert.equal(await socket.closed, CLOSE_CODES.signedOut);
});
