import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { createCardGateway } from '@solferd/server/gateways/cards.js';
import { countBy, range } from 'es-toolkit';

import { createClient } from '../support/client.js';
import { waitUntil } from '../support/waitUntil.js';
import { makeExcursion, seatPurchase, STANDARD_SEAT } from '../support/extras.js';
import { startTestServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startCardGateway } from '../support/services.js';

const BUYERS = 24;

let gateway;
let server;
let processes;
let buyers;

const through = (at, traveller) => ({
  ...traveller,
  ...createClient(processes[at % 2].url, traveller.token),
});

before(async () => {
  gateway = await startCardGateway();
  server = await startTestServer({ cards: createCardGateway(gateway.settings) });
  const start = () => startServerProcess(server.context.settings.DATABASE_URL, gateway.settings);
  processes = await Promise.all([start(), start()]);
  const { booking_number: same_flights_as } = await server.makeBooking();
  buyers = [];
  for (const at of range(BUYERS))
    buyers.push(through(at, await server.traveller({ same_flights_as })));
});

after(async () => {
  await Promise.all(processes.map((one) => one.stop()));
  await server.stop();
  gateway.close();
});

const tripOf = async (buyer) => (await buyer.get('/trip')).body;

/** Lets all pay at once, and answers the one winner. `owns(trip)` tells who got what was sold. */
async function race(purchaseOf, refusal, owns) {
  const { charges } = gateway.cards.ledger;
  const before = charges.size;
  const answers = await Promise.all(buyers.map((buyer, at) => buyer.pay(purchaseOf(buyer, at))));
  const outcomes = answers.map(({ body }) => body.status ?? body.error.code);

  assert.deepEqual({ ...countBy(outcomes, String) }, { succeeded: 1, [refusal]: BUYERS - 1 });
  assert.equal(charges.size - before, 1);
  assert.deepEqual(
    (await Promise.all(buyers.map(tripOf))).map(owns),
    outcomes.map((outcome) => outcome === 'succeeded'),
  );
  return buyers[outcomes.indexOf('succeeded')];
}

const seatedOn = (leg) => (trip) => trip.legs[leg].seats.length > 0;

test('many bookings paying for one seat through two processes give one owner and one charge', () =>
  race(({ trip }) => seatPurchase(trip, ['12A']), 'seat_taken', seatedOn(0)));

test('two seats wanted in either order go to one booking, with no deadlock', () =>
  race(
    ({ trip }, at) => ({
      ...seatPurchase(trip, at % 4 < 2 ? ['20A', '20B'] : ['20B', '20A'], 2 * STANDARD_SEAT),
      leg_id: trip.legs[1].id,
    }),
    'seat_taken',
    seatedOn(1),
  ));

test("an excursion's last place is sold once, and refunded once though both processes are asked", async () => {
  const excursion = await makeExcursion(server, buyers[0].booking, { capacity: 1 });
  const booked = (trip) => trip.excursion_bookings.length > 0;
  const winner = await race(() => excursion.purchase(), 'excursion_full', booked);

  const [{ id, total }] = (await tripOf(winner)).excursion_bookings;
  await Promise.all(
    range(10).map((at) => through(at, winner).post(`/excursion-bookings/${id}/cancel`)),
  );
  await Promise.all([server.sweep(), server.sweep()]);
  await waitUntil(() =>
    assert.deepEqual(
      [...gateway.cards.ledger.refunds.values()].map(({ amount }) => amount),
      [total],
    ),
  );
  assert.equal((await winner.get('/excursions')).body.items[0].dates[0].places_left, 1);
});
