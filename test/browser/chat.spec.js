import { MINUTE } from '@solferd/rules/dates.js';
import { EVENTS } from '@solferd/rules/events.js';

import { ask, lengthenThread, makeResort, reply } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';

const EXACT = { exact: true };

async function meet(server) {
  const resort = await makeResort(server);
  return { resort, traveller: await resort.traveller(), guide: await resort.guide() };
}

async function openAsk(app, { booking }) {
  await app.signIn(booking);
  await app.tab('Ask a Guide').click();
}

const textsOf = async (traveller) =>
  (await traveller.get('/thread/messages')).body.items.map(({ text }) => text);

const storedText = async (app, under = '') =>
  JSON.stringify(Object.entries(await app.stored()).filter(([key]) => key.includes(under)));

const blockSockets = ({ page }) => page.routeWebSocket(/\/realtime$/, (socket) => socket.close());

test('acceptance 8: a question shows in the Guide Inbox, and the reply answers the thread', async ({
  app,
  newPhone,
  server,
}) => {
  const { resort, traveller, guide } = await meet(server);
  const desk = await newPhone();
  await Promise.all([openAsk(app, traveller), desk.signInAsGuide(guide.guide)]);
  await expect(app.text('Answer within 30 minutes')).toBeVisible();
  await expect(desk.text('Nobody is waiting')).toBeVisible();

  await app.sendMessage('Is there a pharmacy nearby?');
  await expect(app.text('Delivered')).toBeVisible();
  await expect(app.text(/hear from us by \d\d:\d\d/)).toBeVisible();
  await app.role('textbox').fill('Half a thou');
  await app.tab('My Trip').click();

  await expect(desk.tab('Inbox, 1 new')).toBeVisible();
  await desk.button('Is there a pharmacy nearby?').click();
  await expect(desk.button(/Solferd Beach Club.*2.travellers.*SF.613/)).toBeVisible();
  await desk.sendMessage('Yes, across the street.');
  await expect(desk.text('Answered', EXACT)).toBeVisible();

  await expect(app.button(/^Ask a Guide.*1 new message/)).toBeVisible();
  await app.tab('Ask a Guide, 1 new').click();
  await expect(app.text('Yes, across the street.', EXACT).first()).toBeVisible();
  await expect(app.text('Maja Lund', EXACT)).toBeVisible();
  await expect(app.text('Answered', EXACT)).toBeVisible();
  await expect(app.role('textbox')).toHaveValue('Half a thou');
  await expect(app.tab('1 new')).toBeHidden();

  await desk.button('Close').click();
  await reply(await resort.guide({ name: 'Per Vik' }), await ask(traveller, 'Thanks!'), 'Any time');
  await desk.button('Close thread').click();
  await expect(desk.text('Read it before you close')).toBeVisible();
  await desk.button('Back to the thread').click();
  await expect(desk.text('Per Vik', EXACT)).toBeVisible();
  await desk.button('Close').click();
  await desk.button('Close thread').click();
  await expect(desk.text('Nobody is waiting')).toBeVisible();
  await expect(app.text('This conversation is closed')).toBeVisible();
});

test('case 11: messages written offline survive a restart and arrive in order', async ({
  app,
  newPhone,
  server,
}) => {
  const { traveller, guide } = await meet(server);
  const texts = ['Nr. 1 '.padEnd(1000, 'ø'), 'Nr. 2', 'Nr. 3'];
  await openAsk(app, traveller);
  await app.goOffline();

  await app.role('textbox').fill(`${texts[0]}!`);
  await expect(app.text('1001/1000')).toBeVisible();
  await expect(app.button('Send')).toBeDisabled();
  for (const text of texts) await app.sendMessage(text);
  await app.page.reload();
  await expect(app.text('Waiting to send')).toHaveCount(3);

  await app.goOnline();
  await expect(app.text('Delivered')).toHaveCount(3);
  const desk = await newPhone();
  await desk.signInAsGuide(guide.guide);
  await desk.button('Nr. 3').click();
  // The list is drawn from the bottom up.
  for (const side of [app, desk]) await expect(side.text(/^Nr\./)).toHaveText(texts.toReversed());
});

test('case 12: a message whose receipt is lost with the socket is delivered once', async ({
  isolatedApp: app,
  server,
}) => {
  const { traveller } = await meet(server);
  let lostReceipt;
  await app.page.routeWebSocket(/\/realtime$/, (socket) =>
    socket.connectToServer().onMessage((frame) => {
      const { type, data } = JSON.parse(frame);
      if (lostReceipt || type === EVENTS.ready) socket.send(frame);
      else if (type === EVENTS.messageDelivered) {
        lostReceipt = data;
        socket.close();
      }
    }),
  );
  await openAsk(app, traveller);
  const resent = app.page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/messages'),
  );
  await app.sendMessage('Is the pool heated?');

  expect(await (await resent).json()).toEqual(lostReceipt);
  await expect(app.text('Delivered')).toHaveCount(1);
  await expect(app.text('Is the pool heated?')).toHaveCount(1);
  expect(await textsOf(traveller)).toEqual(['Is the pool heated?']);
});

test("case 13: one booking's slow fetch and queued message never land under another", async ({
  isolatedApp: app,
  server,
}) => {
  const { traveller: a, guide } = await meet(server);
  const b = await server.traveller({ destination: 'crete', airport: 'CHQ' });
  await reply(guide, await ask(a, 'Secret question'), 'Secret answer');
  await blockSockets(app);
  await app.signIn(b.booking);

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await app.page.route(`${server.url}/thread/messages*`, (route) =>
    released.then(() => route.fallback()),
  );
  await openAsk(app, a);
  await app.sendMessage('Secret on its way');
  await app.sendMessage('Secret in the queue');
  await expect(app.text(/^(Sent|Waiting to send)$/)).toHaveText(['Waiting to send', 'Sent']);

  await app.tab('Profile').click();
  await app.role('radio', 'Crete').click();
  await app.tab('Ask a Guide').click();
  release();
  await expect.poll(() => storedText(app, a.booking.id)).toContain('Secret answer');
  await expect.poll(() => textsOf(a)).toHaveLength(4);

  await expect(app.text('What can we help with?')).toBeVisible();
  await expect(app.text('Secret')).toHaveCount(0);
  expect(await storedText(app, b.booking.id)).not.toContain('Secret');
  expect(await textsOf(b)).toEqual([]);
});

test('where sockets are blocked, messages still come and go, and a refused one keeps its text', async ({
  isolatedApp: app,
  server,
}) => {
  const { traveller, guide } = await meet(server);
  await blockSockets(app);
  await app.page.route(`${server.url}/thread/messages`, (route) =>
    route.request().postDataJSON()?.text === 'Refuse me'
      ? route.fulfill({ status: 400, json: { error: { code: 'invalid_request' } } })
      : route.fallback(),
  );
  await openAsk(app, traveller);
  await app.sendMessage('Refuse me');
  await app.sendMessage('Let me through');
  await expect(app.text('Not sent', EXACT)).toBeVisible();
  await expect(app.text('Delivered')).toBeVisible();

  await reply(guide, (await traveller.get('/thread/messages')).body.items[0], 'We hear you');
  await expect(app.text('We hear you', EXACT)).toBeVisible({ timeout: 35_000 });
  await app.button('Edit').click();
  await expect(app.role('textbox')).toHaveValue('Refuse me');
});

test('a thread of 5,000 is kept without being opened, and reads offline', async ({
  app,
  server,
}) => {
  const { traveller } = await meet(server);
  await lengthenThread(server, await ask(traveller, 'The very first'), 5000);
  await app.signIn(traveller.booking);
  await expect.poll(() => storedText(app, 'messagePages/own/1')).toContain('The very first');

  await app.goOffline();
  await app.open('/ask');
  await expect(app.text('Message 5000')).toBeInViewport();
  await expect(app.text('You are offline')).toBeVisible();
  expect(await app.text(/^Message \d+$/).count()).toBeLessThan(100);

  await app.text('Message 5000').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, -500);
    await expect(app.text('Message 4960')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await app.sendMessage('The very last');
  await expect(app.text('Waiting to send')).toBeInViewport();
});

test('a wait turns urgent at 20 minutes, and both sides see it escalated at 30', async ({
  app,
  newPhone,
  server,
}) => {
  const { traveller, guide } = await meet(server);
  await ask(traveller, 'Is anyone there?');
  const desk = await newPhone();
  await desk.page.clock.install();
  await Promise.all([openAsk(app, traveller), desk.signInAsGuide(guide.guide)]);
  await expect(desk.text(/^Waiting \d.min/)).toBeVisible();
  await desk.page.clock.fastForward(20 * MINUTE);
  await expect(desk.text(/^Urgent · 2\d.min/)).toBeVisible();

  server.clock.advance(30 * MINUTE);
  await server.sweep();
  await expect(desk.text('Escalated', EXACT)).toBeVisible();
  await expect(app.text('Sorry for the wait')).toBeVisible();
});

test("a guide's notice to one hotel reaches its guests, whose question goes on waiting", async ({
  app,
  newPhone,
  server,
}) => {
  const { resort, traveller: elsewhere, guide } = await meet(server);
  const guest = await resort.traveller({ hotel: `${resort.destination}-2` });
  await ask(guest, 'When is dinner?');
  const desk = await newPhone();
  await Promise.all([openAsk(app, guest), desk.signInAsGuide(guide.guide)]);

  await desk.button('Notice').click();
  await desk.field('Your notice').fill('The water is off until noon.');
  await expect(desk.button('Send to 2 bookings')).toBeEnabled();
  await desk.tab('A hotel').click();
  await desk.role('radio', 'Villa Mirador').click();
  await desk.button('Send to 1 booking').click();
  await desk.button('Done').click();

  await expect(app.text('The water is off until noon.').first()).toBeVisible();
  await expect(app.text('Delivered')).toBeVisible();
  await expect(app.text(/hear from us by/)).toBeVisible();
  await expect(desk.button(/When is dinner\?.*Waiting/)).toBeVisible();
  expect(await textsOf(elsewhere)).toEqual([]);
});

test("a guide's unsent draft survives a restart", async ({ app, server }) => {
  const { traveller, guide } = await meet(server);
  await ask(traveller, 'Is the pool heated?');
  await app.signInAsGuide(guide.guide);
  await app.button('Is the pool heated?').click();
  await app.role('textbox').fill('Yes, to 26');

  await app.page.reload();

  await expect(app.role('textbox')).toHaveValue('Yes, to 26');
});
