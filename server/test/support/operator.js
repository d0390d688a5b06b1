import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { importProduct } from '@solferd/test/support/catalogue.js';
import { createClient } from '@solferd/test/support/client.js';

import { idFor } from '../../models/ids.js';
import { tripOf } from './ledger.js';

/** A booking from `makeBooking` as a row to import again. */
export const rowOf = ({ id: _id, ...row }, changes) => ({ ...row, ...changes });

/** The lines with which an import is refused. */
export async function problemsOf(importing) {
  const error = await importing.then(
    () => assert.fail('The import went through'),
    (refusal) => refusal,
  );
  assert.equal(error.code, 'import_refused', error.stack);
  return error.message.split('\n');
}

/** A traveller who has booked and paid for a new hotel's only room, in the app. */
export async function bookInApp(server) {
  const ref = randomUUID();
  const product = { ref, hotel: 'gran-canaria-1', rooms: [{ stock: 1 }] };
  await importProduct(server, product);
  const [departure_id, room_id] = ['departures', 'rooms'].map((table) => idFor(table, `${ref}-0`));
  const contacts = { contact_email: `${ref}@example.com`, contact_phone: '+4740000000' };
  const total = 7 * 80_000;
  const travellers = [{ name: 'Kari Nordmann', birth_date: '1980-01-01' }];
  const order = { departure_id, rooms: [{ room_id, count: 1 }], travellers, total, ...contacts };
  const checkout = await server.visitor.post('/checkouts', order, { 'Accept-Language': 'en' });
  const buyer = createClient(server.url, checkout.body.checkout_token);
  await buyer.pay({ purpose: 'trip', amount: total });

  const client = createClient(server.url, (await buyer.post('/checkout/session')).body.token);
  return {
    ...client,
    product,
    booking: { ...(await tripOf(client)).booking, ...contacts },
    roomsLeft: async () => (await client.get(`/departures/${departure_id}`)).body.rooms[0].left,
  };
}
