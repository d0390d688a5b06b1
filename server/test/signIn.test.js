import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { DAY, MINUTE } from '@solferd/rules/dates.js';
import { captureLog } from '@solferd/test/support/logs.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { countBy, range } from 'es-toolkit';
import sql from 'sql-template-tag';

const { lines, log } = captureLog();
let server;
before(async () => (server = await startTestServer({ log })));
after(() => server.stop());

const start = (booking_number, contact) =>
  server.visitor.post('/auth/start', { booking_number, contact });
const verify = (challenge_id, code) => server.visitor.post('/auth/verify', { challenge_id, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function challenge({ booking_number, contact_email }) {
  const { body } = await start(booking_number, contact_email);
  return { id: body.challenge_id, code: server.codeSentTo(contact_email) };
}

test('a wrong number and a wrong contact give the same answer', async () => {
  const { booking_number, contact_email } = await server.makeBooking();
  for (const answer of [
    await start('10000000', contact_email),
    await start(booking_number, '99887766'),
  ]) {
    assert.equal(answer.status, 404);
    assert.deepEqual(answer.body, {
      error: { code: 'booking_not_found', message: 'Booking not found' },
    });
  }
});

test("case 6: a phone number matches however it is typed, but not with another country's code", async () => {
  const { booking_number } = await server.makeBooking({ contact_phone: '+4740000000' });
  assert.equal((await start(booking_number, '400 00 000')).status, 200);
  assert.equal(
    (await start(` ${booking_number.replace(/\d{4}/, '$& ')}`, '0047 40000000')).status,
    200,
  );
  assert.deepEqual(
    server.outbox.items.slice(-2).map(({ channel, to }) => `${channel} ${to}`),
    ['sms +4740000000', 'sms +4740000000'],
  );
  assert.equal(
    (await start(booking_number, '+46 40000000')).body.error.message,
    'Booking not found',
  );
});

test('group and special bookings are refused, but only once the contact has matched', async () => {
  for (const type of ['group', 'special']) {
    const { booking_number, contact_email } = await server.makeBooking({ [`is_${type}`]: true });
    assert.equal((await start(booking_number, 'someone@example.com')).status, 404);
    const { status, body } = await start(booking_number, contact_email);
    assert.deepEqual(
      [status, body.error.code, body.error.type],
      [403, 'unsupported_booking', type],
    );
    assert.ok(!server.outbox.items.some(({ to }) => to === contact_email));
  }
});

test('five failures lock a number for 15 minutes, whether or not it exists', async () => {
  const traveller = await server.traveller();
  const { booking_number, contact_email } = traveller.booking;
  for (const number of [booking_number, '10000001']) {
    for (const _try of range(5))
      assert.equal((await start(number, 'wrong@example.com')).status, 404);
    const locked = await start(number, contact_email);
    assert.deepEqual([locked.status, locked.body.error.code], [429, 'locked']);
    assert.equal(Math.round(locked.headers.get('Retry-After') / 60), 15);
  }
  assert.equal((await traveller.get('/trip')).status, 200);

  server.clock.advance(14 * MINUTE);
  assert.equal((await start(booking_number, contact_email)).status, 429);
  server.clock.advance(MINUTE);
  assert.equal((await start(booking_number, contact_email)).status, 200);
});

test('guesses sent together get five tries in all, and a new code resets nothing', async () => {
  const booking = await server.makeBooking();
  const first = await challenge(booking);
  await verify(first.id, otherThan(first.code));
  const { id, code } = await challenge(booking);
  const answers = await Promise.all(range(20).map(() => verify(id, otherThan(code))));
  assert.deepEqual(
    countBy(answers, ({ status }) => status),
    { 400: 4, 429: 16 },
  );
  assert.equal((await verify(id, code)).status, 429);
});

test('a code is good once, for its own challenge, for ten minutes', async () => {
  const booking = await server.makeBooking();
  const [one, other] = [await challenge(booking), await challenge(booking)];
  if (one.code !== other.code)
    assert.equal((await verify(other.id, one.code)).body.error.code, 'wrong_code');

  server.clock.advance(9 * MINUTE);
  const answers = await Promise.all([verify(one.id, one.code), verify(one.id, ` ${one.code} `)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);

  server.clock.advance(MINUTE);
  assert.equal((await verify(other.id, other.code)).body.error.code, 'code_expired');
});

test('one contact gets at most ten codes an hour', async () => {
  const { booking_number, contact_email } = await server.makeBooking();
  const answers = await Promise.all(range(12).map(() => start(booking_number, contact_email)));
  assert.deepEqual(
    countBy(answers, ({ status }) => status),
    { 200: 10, 429: 2 },
  );
});

test('neither the log nor the database holds a code or token, and the log no contact', async () => {
  const booking = await server.makeBooking();
  const { id, code } = await challenge(booking);
  const stored = await server.context.db.one(
    sql`select * from sign_in_challenges where id = ${id}`,
  );
  const { token } = (await verify(id, code)).body;

  assert.ok(!Object.values(stored).includes(code));
  assert.match(lines.join(''), /"route":"\/auth\/start"/);
  for (const secret of [`"${code}"`, token, booking.contact_email])
    assert.ok(!lines.join('').includes(secret));
});

test("signing out ends that phone's session alone", async () => {
  const phone = await server.traveller();
  const partner = await server.signIn(phone.booking);
  assert.equal((await phone.delete('/session')).status, 204);
  assert.equal((await phone.get('/trip')).body.error.code, 'signed_out');
  assert.equal((await partner.get('/trip')).status, 200);
});

test('a session outlasts a trip that is a year away, and ends 90 days after it', async () => {
  const traveller = await server.traveller({ departs_in_min: 365 * 24 * 60 });
  server.clock.advance(400 * DAY);
  await server.sweep();
  assert.equal((await traveller.get('/trip')).body.booking.status, 'completed');
  server.clock.advance(70 * DAY);
  await server.sweep();
  assert.equal((await traveller.get('/trip')).status, 401);
});
