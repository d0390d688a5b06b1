import { DAY, HOUR } from '@solferd/rules/dates.js';

import { expect, test } from '../support/fixtures.js';
import { reportFlight } from '../support/holiday.js';

const toasts = (app) => app.role('complementary', 'From the phone').getByRole('button');

const answerTo = (app, method, path) =>
  app.page.waitForResponse(
    (response) => response.request().method() === method && response.url().endsWith(path),
  );

async function allow(app) {
  const registered = answerTo(app, 'PUT', '/session/push');
  await app.button('Turn on notifications').click();
  return (await registered).request().postDataJSON().token;
}

test('an imported flight status alerts once, leads to Flights, and changes it live', async ({
  app,
  server,
}) => {
  const booking = await server.makeBooking({ departs_in_min: 180 });
  await app.signIn(booking);
  await allow(app);

  const delay = { status: 'delayed', latest_dep: new Date(Date.now() + 5 * HOUR).toISOString() };
  await reportFlight(server, booking.out_flight, delay);
  await expect(toasts(app)).toHaveText([/New departure time for SF 612/]);
  await toasts(app).click();
  await expect(app.role('group', 'Outbound')).toContainText('Delayed');

  await reportFlight(server, booking.out_flight, { ...delay, gate: 'E9' });
  await expect(app.role('group', 'Outbound')).toContainText('E9');
  expect(await toasts(app).count()).toBe(0);
});

test("a reminder opens its own booking, even from a guide's Inbox", async ({
  isolatedApp: app,
  server,
}) => {
  await app.page.clock.install();
  const booking = await server.makeBooking({ departs_in_min: 50 * 24 * 60, outstanding: 123_400 });
  await app.signIn(booking);
  await allow(app);
  await app.signInAsGuide(await server.makeGuide());

  await app.page.clock.fastForward(12 * DAY);
  await toasts(app).filter({ hasText: 'Balance due' }).click();
  await expect(app.text(/1\s234/).first()).toBeVisible();
  await expect(app.page).toHaveURL('/payments');
  await app.button('Back').click();
  await expect(app.role('timer')).toBeVisible();
});

for (const how of ['online', 'offline']) {
  test(`case 14: after signing out ${how}, a guide's answer brings no push, and no reminder comes`, async ({
    isolatedApp: app,
    server,
  }) => {
    const partner = await server.traveller({ departs_in_min: 10 * 24 * 60 });
    await partner.put('/session/push', {
      token: partner.booking.id,
      platform: 'ios',
      topics: ['replies'],
    });
    const write = (client, path) =>
      client.post(path, { client_id: crypto.randomUUID(), text: 'Hello' });
    const { thread_id } = (await write(partner, '/thread/messages')).body;
    const guide = await server.guide();
    const pushesTo = (token) => server.outbox.items.filter(({ to }) => to === token).length;

    await app.page.clock.install();
    await app.signIn(partner.booking);
    const token = await allow(app);
    await write(guide, `/threads/${thread_id}/messages`);
    await expect.poll(() => pushesTo(token)).toBe(1);
    await app.page.clock.fastForward(5 * DAY);
    await expect(toasts(app)).toContainText(['7 days to go']);

    const ended = answerTo(app, 'DELETE', '/session');
    if (how === 'offline') await app.goOffline();
    await app.tab('Profile').click();
    await app.button('Sign out').click();
    await app.role('dialog').getByRole('button', { name: 'Sign out' }).click();
    await app.goOnline();
    await ended;

    await write(guide, `/threads/${thread_id}/messages`);
    await expect.poll(() => pushesTo(partner.booking.id)).toBe(2);
    expect(pushesTo(token)).toBe(1);
    await app.page.clock.fastForward(5 * DAY);
    expect(await toasts(app).count()).toBe(0);
  });
}
