import { GOODS, goodsPurchase } from '../../support/extras.js';
import {
  createLinkScene,
  createLoadingScenes,
  createOfflineScene,
  openTile,
  pressButton,
  reconnect,
  retryLoading,
  selectTab,
  signInToNewBooking,
  waitForText,
} from '../steps.js';

const API_PATH = '/tax-free/products';

async function openShop(stage) {
  await signInToNewBooking(stage);
  await openTile(stage.app, 'taxFree.title');
}

async function openCart(stage) {
  await signInToNewBooking(stage);
  await stage.app.open('/tax-free/cart');
}

export const sequences = [
  {
    ...createLoadingScenes('tax-free', API_PATH, openShop),

    async 'tax-free'({ app }) {
      await retryLoading(app);
      await pressButton(app, 'taxFree.add');
    },

    'tax-free-offline': createOfflineScene('taxFree.offline'),

    async 'tax-free-age'({ app }) {
      await reconnect(app, 'taxFree.offline');
      await selectTab(app, 'directions.home');
      await app.role('radio', app.t('taxFree.categories.alcohol')).click();
      await waitForText(app, 'taxFree.whoAsks');
    },

    async 'tax-free-cart'({ app }) {
      await pressButton(app, 'taxFree.showTo', { name: 'Ingrid' });
      await pressButton(app, 'taxFree.add');
      for (let quantity = 1; quantity < 5; quantity += 1)
        await pressButton(app, 'common.more', { label: '' });
      await pressButton(app, 'taxFree.toCart');
      await waitForText(app, 'taxFree.delivery');
    },

    'tax-free-cart-offline': createOfflineScene('taxFree.offline'),
  },
  {
    ...createLoadingScenes('tax-free-cart', API_PATH, openCart),

    async 'tax-free-cart-empty'({ app }) {
      await retryLoading(app);
      await waitForText(app, 'taxFree.emptyCart');
    },

    'tax-free-orders-empty': createLinkScene('/tax-free/orders', 'taxFree.noOrders'),

    async 'tax-free-empty'({ app, server }) {
      await app.page.route(server.url + API_PATH, (route) =>
        route.fulfill({ json: { items: [] } }),
      );
      await pressButton(app, 'taxFree.browse');
      await waitForText(app, 'taxFree.none');
    },
  },
  {
    async 'tax-free-orders'({ app, server }) {
      const { pay, post, trip, booking } = await server.traveller();
      await server.import('tax-free', GOODS);
      const { body } = await pay(goodsPurchase(trip.legs[0], { 'test-toffee': 1 }));
      await post(`/tax-free/orders/${body.id}/cancel`);
      const alcohol_for = trip.travellers[0].id;
      await pay(goodsPurchase(trip.legs[1], { 'test-toffee': 3, 'test-gin': 1 }, { alcohol_for }));

      await app.signIn(booking);
      await openTile(app, 'taxFree.title');
      await pressButton(app, 'taxFree.orders');
      await waitForText(app, 'taxFree.ageLimited');
    },
  },
];
