import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { addDays, DAY, MINUTE } from '@solferd/rules/dates.js';
import { createClient } from '@solferd/test/support/client.js';
import { waitUntil } from '@solferd/test/support/waitUntil.js';
import { ADULTS, checkoutFor, makeProduct, startCheckout } from '@solferd/test/support/products.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { countBy, range } from 'es-toolkit';
import sql from 'sql-template-tag';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function leftOf({ departure_id }) {
  const { places_left, rooms } = (await server.visitor.get(`/departures/${departure_id}`)).body;
  return [places_left, ...rooms.map(({ left }) => left)];
}

const outcomeOf = ({ body }) => body.status ?? body.error.code;

async function race(product) {
  const checkouts = await Promise.all(range(50).map(() => startCheckout(server.url, product)));
  return countBy(await Promise.all(checkouts.map(({ pay, purchase }) => pay(purchase))), outcomeOf);
}

test('a deposit books the trip, signs the visitor in and mails a confirmation in their language', async () => {
  const product = await makeProduct(server);
  const request = await checkoutFor(server.url, product);
  const started = await server.visitor.post('/checkouts', request, { 'Accept-Language': 'nb' });
  const checkout = createClient(server.url, started.body.checkout_token);
  assert.equal((await checkout.post('/checkout/session')).body.error.code, 'no_session');

  assert.equal(outcomeOf(await checkout.pay({ purpose: 'trip', amount: 400_000 })), 'succeeded');
  const { token } = (await checkout.post('/checkout/session')).body;
  const { booking, legs } = (await createClient(server.url, token).get('/trip')).body;
  assert.match(booking.booking_number, /^9\d{7}$/);
  assert.deepEqual(
    [booking.status, booking.total_amount, legs.length],
    ['deposit_paid', 1_200_000, 2],
  );
  assert.equal(booking.balance_due_date, addDays(product.date, -35));
  assert.deepEqual(await leftOf(product), [38, 9, 2]);

  const { subject, text } = await waitUntil(
    () => server.outbox.items.find(({ to }) => to === request.contact_email) ?? assert.fail(),
  );
  assert.equal(subject, `Bestilling ${booking.booking_number} er bekreftet`);
  assert.match(text, /Kari Berg, Åsmund Berg.*Totalpris: 12\s000\skr.*Forfaller .*: 8\s000\skr/s);
  assert.equal((await checkout.pay({ purpose: 'trip', amount: 800_000 })).status, 403);
});

test('near departure only the full amount will do', async () => {
  const { pay, purchase } = await startCheckout(
    server.url,
    await makeProduct(server, { inDays: 20 }),
  );
  assert.equal(outcomeOf(await pay({ ...purchase, amount: 400_000 })), 'price_changed');
  assert.equal(outcomeOf(await pay(purchase)), 'succeeded');
});

test('the server refuses what the wizard would', async () => {
  const product = await makeProduct(server);
  const refusalOf = async (changes) =>
    (await server.visitor.post('/checkouts', await checkoutFor(server.url, product, changes))).body
      .error;

  assert.equal(
    (await refusalOf({ travellers: Array(12).fill(ADULTS[0]) })).message,
    'Group bookings cannot be made in the app',
  );
  assert.equal(
    (
      await refusalOf({
        travellers: [{ name: 'Ung', birth_date: addDays(product.date, -16 * 365) }],
      })
    ).code,
    'needs_adult',
  );
  assert.equal((await refusalOf({ rooms: [] })).code, 'too_few_beds');
  assert.equal(
    (await refusalOf({ rooms: [{ room_id: product.id, count: 1 }], total: 1 })).code,
    'rooms_sold_out',
  );
  assert.equal((await refusalOf({ total: 100 })).code, 'price_changed');
  assert.deepEqual((await refusalOf({ contact_phone: '12' })).fields, [
    { field: 'contact_phone', problem: 'not_a_phone_number' },
  ]);
});

test('50 parties racing for the last places or rooms never oversell', async () => {
  const fewPlaces = await makeProduct(server, { places: 7 });
  assert.deepEqual(await race(fewPlaces), { succeeded: 3, sold_out: 47 });
  assert.deepEqual(await leftOf(fewPlaces), [1, 7, 2]);

  const fewRooms = await makeProduct(server, { doubles: 4 });
  assert.deepEqual(await race(fewRooms), { succeeded: 4, rooms_sold_out: 46 });
  assert.deepEqual(await leftOf(fewRooms), [32, 0, 2]);
});

test('a decline gives the stock back', async () => {
  const product = await makeProduct(server);
  const { pay, purchase } = await startCheckout(server.url, product);
  assert.equal(outcomeOf(await pay(purchase, { card: 'declined' })), 'failed');
  assert.deepEqual(await leftOf(product), [40, 10, 2]);
});

test('an unpaid booking lapses with its hold, and is deleted a day later', async () => {
  const product = await makeProduct(server);
  const { pay, purchase, request } = await startCheckout(server.url, product);
  await pay(purchase, { card: 'asks_for_approval' });
  assert.deepEqual(await leftOf(product), [38, 9, 2]);

  server.clock.advance(15 * MINUTE);
  await server.sweep();
  assert.deepEqual(await leftOf(product), [40, 10, 2]);
  assert.equal(outcomeOf(await pay(purchase)), 'hold_lapsed');

  server.clock.advance(DAY + MINUTE);
  await server.sweep();
  assert.equal(
    await server.context.db.run(
      sql`select from users where contact_email = ${request.contact_email}`,
    ),
    0,
  );
});

test("a departure's end_date is the date of landing at the home airport", async () => {
  const { departure, departure_id, date } = await makeProduct(server);
  const lastDate = addDays(date, 7);
  await server.import('flights', [
    {
      ref: departure.home_flight,
      flight_no: 'SF 613',
      from_iata: 'LPA',
      to_iata: 'OSL',
      scheduled_dep: `${lastDate}T18:00:00`,
      scheduled_arr: `${addDays(lastDate, 1)}T00:30:00`,
      updated_at: server.clock.now().toISOString(),
    },
  ]);

  const { body } = await server.visitor.get(`/departures/${departure_id}`);

  assert.equal(body.end_date, addDays(lastDate, 1));
});
