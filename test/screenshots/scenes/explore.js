import { filmUrl } from '@solferd/dev/art/index.js';
import { idFor } from '@solferd/server/models/ids.js';

import { importProduct } from '../../support/catalogue.js';
import { breakDown, shows, stall } from '../steps.js';

const startingWith = (app, key) => app.button(new RegExp(`^${app.t(key)}`));

async function explore({ app }) {
  await app.open('/explore');
  await app.button(app.t('explore.seeTrips')).waitFor();
  await app.role('link').first().waitFor();
}

async function searchFor(stage, text) {
  await explore(stage);
  const answered = stage.app.page.waitForResponse(new RegExp(`q=${text}`));
  await stage.app.field(stage.app.t('explore.where')).fill(text);
  await answered;
  await stage.app.page.locator('[aria-busy=true]').first().waitFor({ state: 'detached' });
}

const openSheet = (key) => async (stage) => {
  await searchFor(stage, 'kreta');
  await startingWith(stage.app, key).click();
  await stage.app.role('dialog').waitFor();
};

async function recommended({ server, app }) {
  const language = await app.page.evaluate('navigator.language');
  return (await server.visitor.get('/search', { 'Accept-Language': language })).body.items;
}

async function openProduct(stage) {
  const [{ id }] = await recommended(stage);
  await stage.app.open(`/product/${id}`);
}

export const scenes = {
  explore,
  'explore-results': (stage) => searchFor(stage, 'kreta'),
  'explore-dates': openSheet('explore.dates'),
  'explore-party': openSheet('explore.party'),
  'explore-sort': openSheet('explore.sort'),

  async 'explore-empty'(stage) {
    await searchFor(stage, 'ulaanbaatar');
    await shows(stage.app, 'explore.nothing');
  },

  async 'explore-loading'(stage) {
    await stall(stage, '/{search,inspiration}*');
    await stage.app.open('/explore');
    await stage.app.role('progressbar').waitFor();
  },

  async 'explore-error'(stage) {
    await breakDown(stage, '/{search,inspiration}*');
    await stage.app.open('/explore');
    await shows(stage.app, 'common.notLoaded');
  },

  async 'explore-shortlist-offline'(stage) {
    const { app } = stage;
    await explore(stage);
    for (const { name } of (await recommended(stage)).slice(0, 2))
      await app.button(app.t('shortlist.add', { name })).click();
    await app.button(app.t('explore.slide.next')).scrollIntoViewIfNeeded();
    await app.goOffline();
    await shows(app, 'explore.offline');
  },

  async product(stage) {
    await openProduct(stage);
    await stage.app.role('radiogroup', stage.app.t('booking.departures')).waitFor();
  },

  async 'product-sold-out'({ app, server }) {
    const { id } = await importProduct(server, {
      ref: 'sold-out',
      name_nb: 'Casa del Faro',
      facts_en: 'Near the beach',
      media_urls: [filmUrl('beach')],
      departures: [{ places: 0 }],
    });
    await app.open(`/product/${id}`);
    await shows(app, 'product.noDepartures');
  },

  async 'product-gone'({ app }) {
    await app.open(`/product/${idFor('products', 'gone')}`);
    await shows(app, 'product.gone');
  },

  async 'product-loading'(stage) {
    await stall(stage, '/products/*');
    await openProduct(stage);
    await stage.app.role('progressbar').waitFor();
  },

  async 'product-error'(stage) {
    await breakDown(stage, '/products/*');
    await openProduct(stage);
    await shows(stage.app, 'common.notLoaded');
  },

  async 'product-offline'(stage) {
    await stage.app.goOffline();
    await openProduct(stage);
    await shows(stage.app, 'product.offline');
    await shows(stage.app, 'common.noConnection');
  },
};
