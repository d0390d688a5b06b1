import { MAX_LIST_ITEMS } from '@solferd/rules/limits.js';

import { openTile } from '../screenshots/steps.js';
import { expect, test } from '../support/fixtures.js';
import { fillList } from '../support/lists.js';
import { installRenderLog, takeRenderLog } from '../support/renderLog.js';

async function bookingWith(server, texts) {
  const booking = await server.makeBooking();
  await fillList(server.context, booking, 'check', texts);
  return booking;
}

async function openLists(app, booking) {
  await app.signIn(booking);
  await openTile(app, 'lists.name.check');
}

/** The rows from the top of the screen down, with a ✓ before each ticked one. */
const rowsOn = (app) => () =>
  app
    .role('checkbox')
    .evaluateAll((boxes) =>
      boxes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((box) => (box.ariaChecked === 'true' ? '✓ ' : '') + box.ariaLabel),
    );

async function rowsAtServer(server, booking) {
  const client = await server.signIn(booking);
  return async () =>
    (await client.get('/trip')).body.list_items.map(({ text, done }) => (done ? '✓ ' : '') + text);
}

async function add(app, text) {
  await app.field('New item').fill(text);
  await app.field('Add').click();
}

/** Presses `from` points right of where a row's text ends, and pulls by `dx` and `dy`. */
async function pull(app, text, { from, dx = 0, dy = 0, until }) {
  const row = app.field(`Edit ${text}`);
  await row.hover();
  const box = await row.boundingBox();
  const [x, y] = [box.x + box.width + from, box.y + box.height / 2];
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x + dx, y + dy, { steps: 40 });
  await until?.();
  await app.page.mouse.up();
}

test('acceptance 7: an item that is added, ticked, deleted and undone returns ticked', async ({
  app,
  server,
}) => {
  const booking = await bookingWith(server, ['Visa']);
  const atServer = await rowsAtServer(server, booking);
  await openLists(app, booking);
  await app.tab('Packing List').click();
  await expect(app.text('Nothing to pack yet')).toBeVisible();

  await add(app, 'Sunscreen');
  await app.role('checkbox', 'Sunscreen').click();
  await expect(app.text('1 of 1 packed')).toBeVisible();
  await pull(app, 'Sunscreen', { from: -20, dx: -160 });
  await expect(app.text('Nothing to pack yet')).toBeVisible();
  await app.button('Undo').click();

  await expect(app.role('checkbox', 'Sunscreen')).toBeChecked();
  await expect.poll(atServer).toEqual(['✓ Sunscreen', 'Visa']);
});

test('items move by drag or by tap, and an undo within 5 seconds restores the place', async ({
  isolatedApp: app,
  server,
}) => {
  const booking = await bookingWith(server, ['Visa', 'Taxi', 'Cash', 'Keys']);
  await app.page.clock.install();
  await openLists(app, booking);
  await app.field('Visa').hover();
  // Rows can be dragged a moment after they have been measured.
  await app.page.clock.runFor(500);

  const until = () => expect.poll(rowsOn(app)).toEqual(['Taxi', 'Cash', 'Visa', 'Keys']);
  await pull(app, 'Visa', { from: 27, dy: 135, until });
  await app.field('Edit Keys').click();
  await app.button('Move up').click();
  await app.button('Done').click();

  await app.field('Edit Cash').click();
  await app.field('Delete').click();
  await app.button('Undo').click();
  await expect.poll(rowsOn(app)).toEqual(['Taxi', 'Cash', 'Keys', 'Visa']);

  await app.field('Edit Taxi').click();
  await app.field('Delete').click();
  await expect(app.button('Undo')).toBeVisible();
  await app.page.clock.fastForward(5000);
  await expect(app.button('Undo')).toBeHidden({ timeout: 2000 });
  await expect.poll(await rowsAtServer(server, booking)).toEqual(['Cash', 'Keys', 'Visa']);
});

test('pasted lines become one item each, and text that is refused or left is not lost', async ({
  app,
  server,
}) => {
  await openLists(app, await bookingWith(server, ['Visa']));
  await app.field('New item').fill('- Taxi\n\n- Cash');
  await expect.poll(rowsOn(app)).toEqual(['Taxi', 'Cash', 'Visa']);

  await add(app, '  ');
  await expect(app.text("An item can't be empty.")).toBeVisible();
  const tooLong = 'x'.repeat(121);
  await add(app, tooLong);
  await expect(app.text('An item can have up to 120 characters.')).toBeVisible();

  await app.field('Edit Visa').click();
  await app.field('Item text').fill('Visas');
  await app.field('Back').click();
  await openTile(app, 'lists.name.check');
  await expect(app.field('New item')).toHaveValue(tooLong);
  await expect.poll(rowsOn(app)).toEqual(['Taxi', 'Cash', 'Visas']);
});

test('case 22: two phones edit one list offline, and both end with all three changes', async ({
  newPhone,
  server,
}) => {
  const booking = await bookingWith(server, ['Visa', 'Taxi']);
  const phones = [await newPhone(), await newPhone()];
  const [ingrid, jonas] = phones;
  for (const phone of phones) {
    await openLists(phone, booking);
    await phone.goOffline();
  }

  await ingrid.role('checkbox', 'Visa').click();
  await jonas.field('Edit Visa').click();
  await jonas.field('Item text').fill('Visas for two');
  await jonas.button('Done').click();
  await add(jonas, 'Cash');
  await jonas.page.reload();
  await expect.poll(rowsOn(jonas)).toEqual(['Cash', 'Visas for two', 'Taxi']);

  for (const phone of phones) await phone.goOnline();
  for (const phone of phones)
    await expect.poll(rowsOn(phone)).toEqual(['Cash', '✓ Visas for two', 'Taxi']);
});

const things = (count) => Array.from({ length: count }, (_, at) => `Thing ${at}`);

test('a tick in a list of 500 redraws that row and the progress, and makes one call', async ({
  isolatedApp: app,
  server,
}) => {
  const booking = await bookingWith(server, things(MAX_LIST_ITEMS));
  await app.page.addInitScript(installRenderLog);
  await openLists(app, booking);
  await app.field('Thing 3').hover();
  expect(await app.role('checkbox').count()).toBeLessThan(50);

  const calls = [];
  app.page.on('request', (request) => calls.push(new URL(request.url()).pathname));
  await takeRenderLog(app.page);
  await app.field('Thing 3').click();
  await expect(app.text('1 of 500 done')).toBeVisible();
  const storedAnswers = async () => (await app.stored())[`solferd/${booking.id}/lists`];
  await expect.poll(storedAnswers).toContain('Thing 3');
  // A re-render of the list or the screen would log the text of every row.
  const renderedItems = (await takeRenderLog(app.page)).flatMap(
    (text) => text.match(/Thing \d+/g) ?? [],
  );
  expect(new Set(renderedItems)).toEqual(new Set(['Thing 3']));

  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.field('Thing 60')).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(calls.filter((path) => /^\/(lists|trip)/.test(path))).toEqual(['/lists/edits']);
});

test('an item that the server refuses shows as "Not sent", keeps its text and blocks nothing', async ({
  app,
  server,
}) => {
  const booking = await bookingWith(server, ['Visa']);
  await openLists(app, booking);
  await fillList(server.context, booking, 'check', things(MAX_LIST_ITEMS - 1));

  await add(app, 'One too many');
  await expect(app.role('alert')).toContainText(/Not sent.*The list is full.*One too many/);
  await app.field('Visa').click();
  await expect.poll(await rowsAtServer(server, booking)).toContain('✓ Visa');
  await app.button('Discard').click();
  await expect(app.text('Not sent')).toBeHidden();
});
