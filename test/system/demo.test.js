import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { seedLogins } from '@solferd/dev/demo/bookings.js';
import { buildCatalogue, importCatalogue } from '@solferd/dev/demo/catalogue/index.js';
import { seedDemo } from '@solferd/dev/demo/index.js';
import { DEMO_BOOKINGS, DEMO_GUIDES } from '@solferd/dev/demo/logins.js';
import { TEST_CARDS } from '@solferd/dev/standIns/cards.js';
import { bookingStatus, outstandingAmount } from '@solferd/rules/booking.js';
import { ageOn, DAY, MINUTE, msOf } from '@solferd/rules/dates.js';
import sql from 'sql-template-tag';

import { seatPurchase } from '../support/extras.js';
import { startTestServer } from '../support/server.js';

let server;
before(async () => (server = await startTestServer({ prepare: () => {} })));
after(() => server.stop());

async function seed() {
  await seedDemo(server.context, { mainOnly: true });
  await seedLogins(server.context);
}

const demo = (name) =>
  DEMO_BOOKINGS.find((booking) => booking.contact_email === `${name}@example.com`);
const readTrip = async (client) => (await client.get('/trip')).body;
const tripOf = async (name) => readTrip(await server.signIn(demo(name)));
const minutesUntil = (instant) => Math.ceil((msOf(instant) - server.clock.now()) / MINUTE);

test('seeding finishes what an interrupted one began, and once more adds nothing', async () => {
  const { context } = server;
  const stored = async () => (await context.db.one(sql`select count(*) from departures`)).count;
  const catalogue = await buildCatalogue(context.clock.now(), { mainOnly: true });
  const interrupt = (done, total) => assert.ok(done < total - 1, 'interrupted');
  await assert.rejects(importCatalogue(context, catalogue, interrupt), /interrupted/);
  assert.ok((await stored()) < catalogue.departures.length);

  await importCatalogue(context, catalogue);
  assert.equal(await stored(), catalogue.departures.length);
  await importCatalogue(context, catalogue);
  assert.equal(await stored(), catalogue.departures.length);
});

describe('the demo', () => {
  before(seed);

  test('has something of each type to book, with its picture', async () => {
    for (const type of ['package', 'hotel', 'flight', 'cruise']) {
      const [product] = (await server.visitor.get(`/search?q=Majorca&type=${type}`)).body.items;
      const picture = await server.visitor.get(product.photo_url);
      assert.equal(picture.headers.get('Content-Type'), 'image/jpeg', type);
    }
  });

  test('gives each booking the outcome that its story tells of', async () => {
    const outcomes = {};
    for (const { booking_number, contact_email: contact } of DEMO_BOOKINGS) {
      const [name] = contact.split('@');
      const { body } = await server.visitor.post('/auth/start', { booking_number, contact });
      outcomes[name] =
        body.error?.code ?? bookingStatus((await tripOf(name)).booking, server.clock.now());
    }
    assert.deepEqual(outcomes, {
      soon: 'paid',
      family: 'deposit_paid',
      friends: 'paid',
      far: 'paid',
      away: 'travelling',
      home: 'completed',
      hotel: 'paid',
      cruise: 'paid',
      flight: 'paid',
      cancelled: 'cancelled',
      group: 'unsupported_booking',
      special: 'unsupported_booking',
    });

    const family = await tripOf('family');
    assert.equal(outstandingAmount(family.booking), 1_000_000);
    const ages = family.travellers.map(({ birth_date }) =>
      ageOn(birth_date, family.booking.end_date),
    );
    assert.deepEqual(ages, [36, 37, 7, 0]);
    assert.deepEqual(
      (await tripOf('away')).legs.map(({ status }) => status),
      ['landed', 'delayed'],
    );
    assert.deepEqual((await tripOf('cruise')).legs, []);
  });

  test('lets every guide into an inbox', async () => {
    for (const { email } of DEMO_GUIDES) {
      const { body } = await server.visitor.post('/auth/guide/start', { email });
      const verified = await server.visitor.post('/auth/verify', {
        ...body,
        code: server.codeSentTo(email),
      });
      const inbox = await server.visitor.get('/inbox', {
        Authorization: `Bearer ${verified.body.token}`,
      });
      assert.equal(inbox.status, 200, email);
    }
  });

  test('moves the dates at a restart, and keeps messages, lists and purchases', async () => {
    const client = await server.signIn(demo('soon'));
    const trip = await readTrip(client);
    const [item] = trip.list_items;
    const [, home] = trip.legs;
    const { seats } = (await client.get(`/legs/${home.id}/seats`)).body;
    assert.ok(seats.filter(({ taken }) => taken).length > 30);
    const { code } = seats.findLast(({ taken }) => !taken);
    await client.pay(seatPurchase({ ...trip, legs: [home] }, [code]));
    await client.post('/thread/messages', { client_id: randomUUID(), text: 'Is there a cot?' });
    await client.post('/lists/edits', { client_id: randomUUID(), action: 'delete', id: item.id });

    server.clock.advance(9 * DAY);
    await seed();

    const later = await readTrip(client);
    assert.ok([124, 125].includes(minutesUntil(later.booking.departure_at)));
    assert.equal(later.legs[0].gate, 'E12');
    assert.equal(later.booking.paid_amount, trip.booking.paid_amount);
    assert.ok(JSON.stringify(later).includes(`"${code}"`));
    assert.equal(later.list_items.length, trip.list_items.length - 1);
    assert.equal((await client.get('/thread/messages')).body.items[0].text, 'Is there a cot?');
  });

  describe('has a desk that', () => {
    const readDesk = async () => String((await server.visitor.get('/dev')).body);
    const report = (fields) =>
      fetch(`${server.url}/dev/flights`, {
        method: 'POST',
        body: new URLSearchParams({
          ref: 'demo-10000002-out',
          delayMinutes: 0,
          gate: '',
          ...fields,
        }),
      });

    test('lists the logins, the cards, and the outbox as text with the newest first', async () => {
      await server.outbox.sms.send({ to: '+4740000000', text: 'Older <b>' });
      await server.outbox.sms.send({ to: '+4740000000', text: 'Your code is 042917' });
      const desk = await readDesk();
      for (const wanted of ['10000001', 'maja@example.com', ...Object.values(TEST_CARDS)])
        assert.ok(desk.includes(wanted), wanted);
      assert.match(desk, /<code>042917<\/code>.*Older &lt;b&gt;/s);
    });

    test('delays a flight and changes its gate for everyone on it, and can undo both', async () => {
      const flightOut = async () => {
        const [leg] = (await tripOf('friends')).legs;
        return [leg.status, (msOf(leg.latest_dep) - msOf(leg.scheduled_dep)) / MINUTE, leg.gate];
      };
      await report({ delayMinutes: 40, gate: 'D7' });
      assert.deepEqual(await flightOut(), ['delayed', 40, 'D7']);
      await report();
      assert.deepEqual(await flightOut(), ['scheduled', 0, null]);
    });

    test('refuses an unknown flight and a delay that is no number', async () => {
      assert.equal((await report({ ref: 'nothing' })).status, 404);
      assert.equal((await report({ delayMinutes: 'soon' })).status, 400);
    });
  });
});

test('the dev server says in one line that its port is in use', async () => {
  const { port } = new URL(server.url);
  const entry = fileURLToPath(import.meta.resolve('@solferd/dev/server.js'));
  await assert.rejects(promisify(execFile)(process.execPath, [entry], { env: { PORT: port } }), {
    code: 1,
    stderr: `Port ${port} is in use. Free it, or choose another with PORT.\n`,
  });
});
