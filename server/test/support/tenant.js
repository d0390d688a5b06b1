import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { ask, makeResort, reply } from '@solferd/test/support/chat.js';
import { GOODS, goodsPurchase, makeExcursion, seatPurchase } from '@solferd/test/support/extras.js';
import { makeProduct, startCheckout } from '@solferd/test/support/products.js';

export const OUTSTANDING_AMOUNT = 1_000_000;

const createUniqueText = (label) => `${label} ${randomUUID()}`;

async function getSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

async function createPurchases(traveller, homeLeg, excursion) {
  const payAndGetId = async (purchase, options) =>
    (await getSuccessBody(traveller.pay(purchase, options))).id;
  const paymentKey = randomUUID();
  return {
    seatPayment: await payAndGetId(seatPurchase({ ...traveller.trip, legs: [homeLeg] }, ['5A'])),
    excursionBooking: await payAndGetId(excursion.purchase()),
    taxFreeOrder: await payAndGetId(goodsPurchase(homeLeg, { 'test-toffee': 1 })),
    pendingPayment: await payAndGetId(excursion.purchase(), {
      card: 'asks_for_approval',
      key: paymentKey,
    }),
    paymentKey,
  };
}

async function createContent(traveller, guide, texts) {
  const question = await ask(traveller, texts.question);
  await reply(guide, question, texts.reply);
  await ask(traveller, texts.question);

  const listItem = { id: randomUUID(), list: 'pack', text: texts.item, done: false, position: 0 };
  const listEdit = { action: 'add', client_id: randomUUID(), ...listItem };
  await getSuccessBody(traveller.post('/lists/edits', listEdit));

  const tipDraft = { category: 'beach', text: texts.tip, author_label: 'Kari' };
  const tip = await getSuccessBody(traveller.post('/tips', tipDraft));
  return { thread: question.thread_id, listItem: listItem.id, tip: tip.id };
}

/**
 * Creates a destination with a guide, a paid checkout, and a mid-trip booking that owns one of every
 * kind of record. `privateValues` are the strings that no other tenant may ever receive.
 */
export async function createTenant(server) {
  const texts = {
    name: createUniqueText('Traveller'),
    question: createUniqueText('Question'),
    reply: createUniqueText('Reply'),
    item: createUniqueText('Item'),
    tip: createUniqueText('Tip'),
  };
  const resort = await makeResort(server);
  const guide = await resort.guide();
  const traveller = await resort.traveller({
    nights: 14,
    outstanding: OUTSTANDING_AMOUNT,
    travellers: [{ name: texts.name, birth_date: '1986-04-12' }],
  });
  const { booking, trip } = traveller;
  const homeLeg = trip.legs.find(({ direction }) => direction === 'home');

  await server.import('tax-free', GOODS);
  const excursion = await makeExcursion(server, booking, { days: [8], capacity: 100_000 });
  const product = await makeProduct(server);
  const checkout = await startCheckout(server.url, product);
  await getSuccessBody(checkout.pay(checkout.purchase));

  const ids = {
    booking: booking.id,
    user: trip.booking.user_id,
    traveller: trip.travellers[0].id,
    leg: homeLeg.id,
    ...(await createPurchases(traveller, homeLeg, excursion)),
    ...(await createContent(traveller, guide, texts)),
  };
  return {
    server,
    clients: { traveller, guide, checkout },
    booking,
    trip,
    excursion,
    product,
    ids,
    privateValues: [
      ...Object.values(ids),
      ...Object.values(texts),
      booking.booking_number,
      booking.contact_email,
      booking.contact_phone,
    ],
  };
}

/** Returns the tenant's private values in `responseText`, except echoes of `requestText`. */
export const findLeakedValues = (tenant, requestText, responseText) =>
  tenant.privateValues.filter(
    (value) => responseText.includes(value) && !requestText.includes(value),
  );

/** Reads the rows of the tenant's booking from every table, including tables added later. */
export async function readTenantRows({ server, ids }) {
  const { db } = server.context;
  const tables = await db.executeSql("select tablename from pg_tables where schemaname = 'public'");
  // The sweeps update `check_at` in the background.
  const selects = tables.rows.map(
    ({ tablename }) =>
      `select '${tablename}' as table_name, to_jsonb(t) - 'check_at' as data from ${tablename} t`,
  );
  const { rows } = await db.executeSql(
    `select * from (${selects.join(' union all ')}) all_rows
    where coalesce(data ->> 'booking_id', data ->> 'user_id', data ->> 'thread_id',
      data ->> 'leg_id', data ->> 'payment_id', data ->> 'id') = any($1)
    order by table_name, data`,
    [Object.values(ids)],
  );
  return rows;
}
