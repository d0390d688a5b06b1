import { randomUUID } from 'node:crypto';

import { EVENTS } from '@solferd/rules/events.js';
import { formatSize } from '@solferd/rules/guidebook.js';

import { openTile } from '../screenshots/steps.js';
import { expect, test } from '../support/fixtures.js';
import { bookIsland, ENTRIES } from '../support/guidebook.js';

async function download(app) {
  await openTile(app, 'guidebook.tile');
  await app.button(/^Download/).click();
  await expect(app.text('Red Beach')).toBeVisible();
}

/** How many of this screen's pictures have loaded from the phone's own files. */
const keptPicturesOn = (app) => () =>
  app.page
    .locator('img[src^="blob:"]')
    .filter({ visible: true })
    .evaluateAll((pictures) => pictures.filter(({ naturalWidth }) => naturalWidth > 0).length);

async function readEverySection(app) {
  await expect.poll(keptPicturesOn(app)).toBe(2);
  for (const { section, text_nb } of ENTRIES) {
    await app.role('radio', section).click();
    await expect(app.text(text_nb)).toBeVisible();
  }
  for (const fact of ['112', 'Euro', '1 h ahead of Norway', 'C, F', 'As at home'])
    await expect(app.text(fact, { exact: true })).toBeVisible();
}

test('acceptance 11: a downloaded guide can be read offline, section by section', async ({
  app,
  server,
}) => {
  const { booking } = await bookIsland(server);
  const zip = (await (await server.signIn(booking)).get('/guidebook/zip')).body;
  await app.signIn(booking);
  await openTile(app, 'guidebook.tile');
  await app.button(`Download (${formatSize(zip.length, 'en')})`).click();
  await app.text('Red Beach').waitFor();
  await app.field('Back').click();

  await app.goOffline();
  await openTile(app, 'guidebook.tile');
  await readEverySection(app);
});

test('an update is offered and can be cancelled, and the download can be deleted', async ({
  app,
  server,
}) => {
  const { booking, publish } = await bookIsland(server);
  await app.signIn(booking);
  await download(app);
  await expect(app.button(/^Update/)).toBeHidden();

  await publish([{ ...ENTRIES[0], title_nb: 'White Beach' }]);
  await app.page.reload();
  await app.page.route(`${server.url}/guidebook/zip`, () => {});
  await app.button(/^Update/).click();
  await expect(app.role('progressbar', 'Downloading')).toBeVisible();
  await app.button('Cancel').click();
  await expect(app.text('Red Beach')).toBeVisible();

  await app.page.unrouteAll();
  await app.button(/^Update/).click();
  await expect(app.text('White Beach')).toBeVisible();
  await expect(app.button(/^Update/)).toBeHidden();

  await app.button('Delete download').click();
  await app.button(/^Delete$/).click();
  await expect(app.button(/^Download/)).toBeVisible();
});

test('from a cold start with no server, screens that were never opened can all be read', async ({
  app,
  server,
}) => {
  const { booking } = await bookIsland(server);
  const socket = await (await server.signIn(booking)).connect();
  socket.send(EVENTS.messageSend, { client_id: randomUUID(), text: 'Is there a bakery?' });
  await socket.next(EVENTS.messageDelivered);
  socket.close();

  await app.signIn(booking);
  await download(app);
  await app.goOffline();
  await app.open('/trip');

  await expect(app.role('heading', 'Kimolos')).toBeVisible();
  await expect.poll(keptPicturesOn(app)).toBe(1);

  async function visit(tile, read) {
    await openTile(app, tile);
    await read();
    await app.field('Back').click();
  }
  await visit('flights.title', () => expect(app.text('SF 613')).toBeVisible());
  await visit('hotel.title', async () => {
    await expect(app.text('White rooms above the harbour.')).toBeVisible();
    await expect.poll(keptPicturesOn(app)).toBe(1);
  });
  await visit('lists.name.check', async () => {
    await expect(app.text('Check the travel insurance')).toBeVisible();
    await app.tab('Packing List').click();
    await expect(app.text('Phone chargers')).toBeVisible();
  });
  await visit('guidebook.tile', () => readEverySection(app));
  await app.tab('Ask a Guide').click();
  await expect(app.text('Is there a bakery?')).toBeVisible();
});
