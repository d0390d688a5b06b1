import { filmUrl, renderMedia } from '@solferd/dev/art/index.js';
import { addDays } from '@solferd/rules/dates.js';
import { todayAtHome } from '@solferd/server/time.js';

import { importProduct } from '../support/catalogue.js';
import { expect, test } from '../support/fixtures.js';

const AIR = [-4, -3, 2, 8, 14, 19, 23, 21, 15, 9, 3, -2];
const SEA = [3, 2, 3, 6, 10, 15, 18, 18, 15, 11, 7, 4];

async function importPlace(server, name, columns) {
  const ref = name.toLowerCase();
  const place = {
    ref,
    name_nb: name,
    country_nb: 'Norge',
    country_en: 'Norway',
    lat: 59.05,
    lng: 10.9,
    time_zone: 'Europe/Oslo',
  };
  await server.import('destinations', [{ ...place, ...columns }]);
  return ref;
}

const nextYear = (server) => Number(todayAtHome(server.context).slice(0, 4)) + 1;

async function swipeLeft({ mouse }) {
  await mouse.move(340, 150);
  await mouse.down();
  await mouse.move(40, 150, { steps: 6 });
  await mouse.up();
}

const searchFor = (app, text) => app.field('Place, country or hotel').fill(text);

test('a search narrows by type, party and dates, and its price holds into the wizard', async ({
  app,
  server,
}) => {
  const destination = await importPlace(server, 'Hvaler');
  const [may, july] = ['05-10', '07-10'].map((day) => `${nextYear(server)}-${day}`);
  await importProduct(server, {
    ref: 'Bryggehuset',
    destination,
    rating: 4.8,
    departures: [
      { date: may, price: 100_000 },
      { date: july, price: 200_000 },
    ],
    rooms: [{ beds: 3, price: 60_000 }],
  });
  await importProduct(server, {
    ref: 'Fyrlykta',
    destination,
    departures: [{ date: july, places: 2 }],
  });
  await importProduct(server, {
    ref: 'Kystruta',
    destination,
    type: 'cruise',
    rating: 3,
    departures: [{ date: may, price: 500_000 }],
  });
  const cards = app.role('link');

  await app.open('/');
  await searchFor(app, 'hvaller');
  await expect(cards).toHaveText([/Bryggehuset.*4\.8.*3\s100\skr/, /Fyrlykta/, /Kystruta/]);
  await app.button('Sort by').click();
  await app.role('radio', 'Lowest price').click();
  await expect(cards).toHaveText([/Fyrlykta.*2\s800\skr/, /Bryggehuset/, /Kystruta/]);
  await app.role('radio', 'Hotel').click();
  await expect(cards).toHaveText([/Fyrlykta/, /Bryggehuset/]);

  await app.button('Party').click();
  await app.button('Travellers: one more').click();
  await app.button('Done').click();
  await app.button('Departure').click();
  await app.field('Earliest departure').fill(july);
  await app.field('Latest departure').fill(may);
  await app.button('Done').click();
  await expect(app.role('alert')).toContainText('on or after the earliest departure');
  await app.field('Latest departure').fill(addDays(july, 7));
  await app.button('Done').click();
  await expect(cards).toHaveText([/Bryggehuset.*3\s400\skr/]);

  await cards.click();
  await expect(app.role('radio', '10 Jul')).toHaveText(/3\s400\skr/);
  await app.button(/^Book$/).click();
  await expect(app.page).toHaveURL(/\/book\//);
  await expect(app.role('radio', /10 Jul.*3\s400\skr/)).toBeChecked();
  await app.button('Back').click();
  await app.button('Back').click();
  await expect(app.field('Place, country or hotel')).toHaveValue('hvaller');
});

test('a slow old answer never replaces a newer one, and more pages come by scrolling', async ({
  app,
  server,
}) => {
  const destination = await importPlace(server, 'Utsira');
  for (let number = 1; number <= 23; number += 1)
    await importProduct(server, { ref: `Rorbu ${number}`, destination, rating: 5 - number / 10 });
  await app.open('/explore');

  const held = new Promise((resolve) => app.page.route(/q=kreta/, resolve));
  await searchFor(app, 'kreta');
  const slow = await held;
  await searchFor(app, 'utsira');
  await expect(app.role('link').first()).toContainText('Rorbu 1');
  await Promise.all([app.page.waitForResponse(/q=kreta/), slow.continue()]);

  await expect(async () => {
    await app.role('link').last().scrollIntoViewIfNeeded({ timeout: 1000 });
    await expect(app.role('link', 'Rorbu 23')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  await expect(app.role('link', 'Crete')).toHaveCount(0);
});

test('a swipe shows the next featured place', async ({ app, server }) => {
  const { places } = (await server.visitor.get('/inspiration')).body;
  await app.open('/explore');
  await expect(app.role('heading', places[0].name)).toBeVisible();

  await swipeLeft(app.page);

  await expect(app.role('heading', places[1].name)).toBeVisible();
});

test('a featured place and a theme each lead to their trips', async ({ app, server }) => {
  const { places, themes } = (await server.visitor.get('/inspiration')).body;
  const getFirstResultName = async (query) =>
    (await server.visitor.get(`/search?${query}`)).body.items[0].name;
  await app.open('/explore');
  await expect(app.role('heading', places[0].name)).toBeVisible();
  await app.button('Next picture').click();
  await expect(app.role('heading', places[1].name)).toBeVisible();
  await app.button('See trips').click();
  await expect(app.role('link').first()).toContainText(
    await getFirstResultName(`destination=${places[1].id}`),
  );

  await app.button('Leave the search').click();
  await app.button(themes[1].name).first().click();
  await expect(app.role('heading', themes[1].name)).toBeVisible();
  await expect(app.role('link').first()).toContainText(
    await getFirstResultName(`theme=${themes[1].id}`),
  );
});

test('a hearted product stays on Explore offline, and its shared link opens it on another phone', async ({
  app,
  newPhone,
  server,
}) => {
  const { id } = await importProduct(server, { ref: 'Hjertero' });
  await app.open(`/product/${id}`);
  await app.button('Add Hjertero to your shortlist').click();
  await app.button('Share').click();
  const friend = await newPhone();
  await friend.open((await app.text(/^http/).textContent()).trim());
  await expect(friend.button('Add Hjertero to your shortlist')).toBeVisible();

  await app.goOffline();
  await app.open('/explore');
  await expect(app.text('You are offline. Connect to search.')).toBeVisible();
  await expect(app.button('Hjertero Gran Canaria')).toBeVisible();
  await app.goOnline();
  await expect(app.role('link').first()).toBeVisible();
  await app.button('Remove Hjertero from your shortlist').click();
  await expect(app.role('heading', 'Your shortlist')).toBeHidden();
});

test('a product shows its facts, hotel and place, and its film plays', async ({ app, server }) => {
  const media_urls = [filmUrl('beach')];
  await renderMedia(media_urls);
  const { id } = await importProduct(server, {
    ref: 'Filmet',
    hotel: 'gran-canaria-1',
    facts_en: 'Roof terrace\nAdults only',
    media_urls,
  });
  const { hotel } = (await server.visitor.get(`/products/${id}`)).body;

  const prices = new Promise((resolve) => app.page.route(/\/departures$/, resolve));
  await app.open(`/product/${id}?travellers=12&from=soon`);
  await expect(app.button(/^Book$/)).toBeDisabled();
  await (await prices).continue();
  await expect(app.button(/^Book$/)).toBeEnabled();
  await expect(app.role('listitem')).toHaveText([/Roof terrace/, /Adults only/]);
  await expect(app.button('Party: 2 travellers')).toBeVisible();
  for (const words of [hotel.description, hotel.activities[0].title, hotel.address])
    await expect(app.text(words).first()).toBeVisible();
  await app.button('Play the film').click();
  await expect
    .poll(() => app.page.locator('video').evaluate((film) => film.currentTime))
    .toBeGreaterThan(0);
});

test('typical weather marks the month of travel, on a product and for a trip far off', async ({
  app,
  server,
}) => {
  const destination = await importPlace(server, 'Lyngor', { air_c: AIR, sea_c: SEA });
  const date = `${nextYear(server)}-02-10`;
  const { id } = await importProduct(server, {
    ref: 'Vinterbad',
    destination,
    departures: [{ date }],
  });
  async function expectFebruary() {
    await expect(app.role('img', /July: Air 23°, Sea 18°/)).toBeVisible();
    for (const words of ['In February', 'Air −3°', 'Sea 2°'])
      await expect(app.text(words)).toBeVisible();
  }

  await app.open(`/product/${id}`);
  await expectFebruary();

  const departs_in_min = Math.round((new Date(date) - server.clock.now()) / 60_000);
  await app.signIn(await server.makeBooking({ destination, hotel: null, departs_in_min }));
  await app.button(/^Weather/).click();
  await expectFebruary();
});
