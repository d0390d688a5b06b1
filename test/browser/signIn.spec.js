import { createHmac } from 'node:crypto';

import sql from 'sql-template-tag';

import { expect, test } from '../support/fixtures.js';

async function askForCode(app, number, contact) {
  await app.field('Booking number').fill(number);
  await app.field('E-mail or phone number').fill(contact);
  const [answer] = await Promise.all([
    app.page.waitForResponse('**/auth/start'),
    app.button('Send me a code').click(),
  ]);
  return answer.json();
}

const sessionsOf = (server, booking) =>
  server.context.db.run(
    sql`select from sessions join bookings b using (user_id) where b.id = ${booking.id}`,
  );

const tokensIn = (stored) =>
  Object.entries(stored).filter(([, value]) => /eyJ[\w-]+\.eyJ/.test(value));

test('acceptance 1: a booking number, its e-mail and the code lead to the countdown', async ({
  app,
  server,
}) => {
  const booking = await server.makeBooking({ departs_in_min: 12 * 24 * 60 + 150 });
  await app.open();
  await app.tab('My Trip').click();
  await askForCode(app, booking.booking_number, ` ${booking.contact_email.toUpperCase()} `);
  await app.field('6-digit code').fill(server.codeSentTo(booking.contact_email));

  await expect(app.role('timer')).toHaveText(/^12\sd\s2\sh\s\d\d\smin/);
  await expect(app.text(booking.booking_number)).toBeVisible();
  expect(tokensIn(await app.stored()).map(([key]) => key)).toEqual([
    expect.stringMatching(/^secret\//),
  ]);
});

test('acceptance 2: the wrong phone number gives "Booking not found", and five tries the lock', async ({
  isolatedApp: app,
  server,
}) => {
  const booking = await server.makeBooking();
  await app.page.clock.install();
  await app.open('/sign-in');
  for (let tries = 0; tries < 5; tries += 1) {
    await askForCode(app, booking.booking_number, '+46 40000000');
    await expect(app.text('Booking not found')).toBeVisible();
  }
  await askForCode(app, booking.booking_number, booking.contact_phone);
  await expect(app.text('You can try again in 15 minutes.')).toBeVisible();
  await app.page.clock.fastForward('01:00');
  await expect(app.text('You can try again in 14 minutes.')).toBeVisible();
});

test('acceptance 3: a group booking is refused, and gets no session', async ({ app, server }) => {
  const booking = await server.makeBooking({ is_group: true });
  await app.open('/sign-in');
  await askForCode(app, booking.booking_number, booking.contact_email);
  await expect(app.text("This booking type isn't supported in the app yet")).toBeVisible();
  expect(await sessionsOf(server, booking)).toBe(0);
  expect(tokensIn(await app.stored())).toEqual([]);
});

for (const typed of ['042917', ' 042 917 ']) {
  test(`case 7: the code "${typed}" keeps its zero and is verified once`, async ({
    isolatedApp: app,
    server,
  }) => {
    const booking = await server.makeBooking();
    await app.open('/sign-in');
    const { challenge_id } = await askForCode(app, booking.booking_number, booking.contact_phone);
    const hash = createHmac('sha256', server.context.secret)
      .update(`${challenge_id}042917`)
      .digest('hex');
    await server.context.db.run(
      sql`update sign_in_challenges set code_hash = ${hash} where id = ${challenge_id}`,
    );

    const codes = [];
    app.page.on(
      'request',
      (request) =>
        request.url().endsWith('/auth/verify') && codes.push(request.postDataJSON().code),
    );
    await app.field('6-digit code').fill(typed);
    await expect(app.role('timer')).toBeVisible();
    expect(codes).toEqual(['042917']);
  });
}

test('a wrong code can be corrected with a new one, and going back keeps what was typed', async ({
  app,
  server,
}) => {
  const { booking_number, contact_email } = await server.makeBooking();
  await app.open('/sign-in');
  await askForCode(app, booking_number, contact_email);
  await app.field('6-digit code').waitFor();
  await app.button('Back').click();
  await expect(app.field('Booking number')).toHaveValue(booking_number);
  await askForCode(app, booking_number, contact_email);

  await app
    .field('6-digit code')
    .fill(server.codeSentTo(contact_email) === '111111' ? '222222' : '111111');
  await expect(app.text("That code isn't right")).toBeVisible();
  await app.button('Send a new code').click();
  await expect(app.text('A new code is on its way.')).toBeVisible();
  await app.field('6-digit code').fill(server.codeSentTo(contact_email));
  await expect(app.role('timer')).toBeVisible();
});

test('case 20: a token that outlived a reinstall gives a fresh install, and is revoked', async ({
  isolatedApp: app,
  server,
}) => {
  const booking = await server.makeBooking();
  await app.signIn(booking);
  await app.page.addInitScript(() =>
    Object.keys(localStorage).forEach(
      (key) => key.startsWith('solferd/') && localStorage.removeItem(key),
    ),
  );
  await app.open('/trip');

  await expect(app.field('Booking number')).toBeVisible();
  await expect.poll(async () => tokensIn(await app.stored())).toEqual([]);
  expect(await sessionsOf(server, booking)).toBe(0);
});

test('a phone keeps two bookings, switches offline, and signs out of one', async ({
  app,
  server,
}) => {
  const [crete, canary] = [
    await server.makeBooking({ destination: 'crete', airport: 'CHQ' }),
    await server.makeBooking(),
  ];
  await app.signIn(crete);
  await app.signIn(canary);
  await app.goOffline();

  await app.tab('Profile').click();
  await app.role('radio', 'Crete').click();
  await app.tab('My Trip').click();
  await expect(app.text(crete.booking_number)).toBeVisible();

  await app.tab('Profile').click();
  await app.button('Sign out').click();
  await app.role('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.role('radio', 'Gran Canaria')).toBeChecked();
  await expect.poll(async () => JSON.stringify(await app.stored())).not.toContain(crete.id);
  expect(await sessionsOf(server, crete)).toBe(1);

  await app.goOnline();
  await expect.poll(() => sessionsOf(server, crete)).toBe(0);
  await expect.poll(async () => tokensIn(await app.stored()).length).toBe(1);
});

test('the language changes at once, for the trip too, and is remembered', async ({
  app,
  server,
}) => {
  await app.signIn(await server.makeBooking({ destination: 'crete', airport: 'CHQ' }));
  await app.tab('Profile').click();
  await app.role('radio', 'Norsk bokmål').click();
  await expect(app.role('radio', 'Kreta')).toBeVisible();
  await app.tab('Min reise').click();
  await expect(app.text('Avreise om')).toBeVisible();
  await app.page.reload();
  await expect(app.text('Avreise om')).toBeVisible();
});
