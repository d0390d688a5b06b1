import { filmUrl } from '@solferd/dev/art/index.js';
import { idFor } from '@solferd/server/models/ids.js';

import { importProduct } from '../../support/catalogue.js';
import {
  createLinkScene,
  createLoadingScenes,
  openTile,
  pressButton,
  retryLoading,
  waitForText,
} from '../steps.js';

async function searchFor(app, text) {
  const response = app.page.waitForResponse(new RegExp(`q=${text}`));
  await app.field(app.t('explore.where')).fill(text);
  await response;
  await app.page.locator('[aria-busy=true]').first().waitFor({ state: 'detached' });
}

async function openSheet(app, key) {
  await openTile(app, key);
  await app.role('dialog').waitFor();
}

async function fetchRecommendedProducts({ server, app }) {
  const language = await app.page.evaluate('navigator.language');
  return (await server.visitor.get('/search', { 'Accept-Language': language })).body.items;
}

async function openProduct(stage) {
  const [{ id }] = await fetchRecommendedProducts(stage);
  await stage.app.open(`/product/${id}`);
}

export const sequences = [
  {
    ...createLoadingScenes('explore', '/{search,inspiration}*', ({ app }) => app.open('/explore')),

    async explore({ app }) {
      await retryLoading(app);
      await app.button(app.t('explore.seeTrips')).waitFor();
      await app.role('link').first().waitFor();
    },

    'explore-results': ({ app }) => searchFor(app, 'kreta'),
    'explore-dates': ({ app }) => openSheet(app, 'explore.dates'),

    async 'explore-party'({ app }) {
      await pressButton(app, 'common.close');
      await openSheet(app, 'explore.party');
    },

    async 'explore-sort'({ app }) {
      await pressButton(app, 'common.close');
      await openSheet(app, 'explore.sort');
    },

    async 'explore-empty'({ app }) {
      await pressButton(app, 'common.close');
      await searchFor(app, 'ulaanbaatar');
      await waitForText(app, 'explore.nothing');
    },

    async 'explore-shortlist-offline'(stage) {
      const { app } = stage;
      await pressButton(app, 'explore.startOver');
      for (const { name } of (await fetchRecommendedProducts(stage)).slice(0, 2))
        await pressButton(app, 'shortlist.add', { name });
      await app.button(app.t('explore.slide.next')).scrollIntoViewIfNeeded();
      await app.goOffline();
      await waitForText(app, 'explore.offline');
    },
  },
  {
    ...createLoadingScenes('product', '/products/*', openProduct),

    async product({ app }) {
      await retryLoading(app);
      await app.role('radiogroup', app.t('booking.departures')).waitFor();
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
      await waitForText(app, 'product.noDepartures');
    },

    'product-gone': createLinkScene(`/product/${idFor('products', 'gone')}`, 'product.gone'),

    async 'product-offline'(stage) {
      await stage.app.goOffline();
      await openProduct(stage);
      await waitForText(stage.app, 'product.offline');
      await waitForText(stage.app, 'common.noConnection');
    },
  },
];
