import { FAMILY, GOODS, goodsPurchase, makeExcursion, seatPurchase } from '../../support/extras.js';
import { breakDown, DAY_IN_MINUTES, openTile, shows, signedIn, stall } from '../steps.js';

const SEATS = { tile: 'seats.tile', apiPath: '/legs/*/seats' };
const EXCURSIONS = { tile: 'excursions.title', apiPath: '/excursions' };
const TAX_FREE = { tile: 'taxFree.title', apiPath: '/tax-free/products' };
const UNKNOWN_EXCURSION_PATH = `/excursions/${crypto.randomUUID()}`;

/** Opens a feature on a new booking, after `prepare(traveller, server)`. */
async function open({ app, server }, { tile }, options, prepare) {
  const traveller = await server.traveller(options);
  await prepare?.(traveller, server);
  await app.signIn(traveller.booking);
  await openTile(app, tile);
}

async function openByLink(stage, screenPath, bookingOptions) {
  await signedIn(stage, bookingOptions);
  await stage.app.open(screenPath);
}

const createLoadingAndErrorScenes = (name, screenPath, { apiPath }) => ({
  async [`${name}-loading`](stage) {
    await stall(stage, apiPath);
    await openByLink(stage, screenPath);
    await stage.app.role('progressbar', stage.app.t('common.loading')).waitFor();
  },
  async [`${name}-error`](stage) {
    await breakDown(stage, apiPath);
    await openByLink(stage, screenPath);
    await shows(stage.app, 'common.notLoaded');
  },
});

const offline = (scene, banner) => async (stage) => {
  await scenes[scene](stage);
  await stage.app.goOffline();
  await shows(stage.app, banner);
};

const press = (app, key, values) => app.button(app.t(key, values)).first().click();

async function fillCabin({ get, trip, booking }, server) {
  const { seats } = (await get(`/legs/${trip.legs[0].id}/seats`)).body;
  const sold = seats.filter((_, at) => at % 17 < 3 || at % 23 > 19);
  await server.import(
    'sold-seats',
    sold.map(({ code }) => ({ flight: booking.out_flight, code })),
  );
}

export const scenes = {
  async seats(stage) {
    await open(stage, SEATS, { travellers: FAMILY.slice(0, 3) }, fillCabin);
    await stage.app.role('checkbox', /^2A,/).click();
  },

  async 'seats-wide'(stage) {
    await open(stage, SEATS, { travellers: FAMILY, seat_layout: 'wide' }, fillCabin);
    await press(stage.app, 'seats.together');
    await shows(stage.app, 'seats.count', { count: 3 });
    await stage.app.page.getByLabel(/^42J,/).waitFor();
  },

  async 'seats-offline'(stage) {
    await open(stage, SEATS, {}, ({ pay, trip }) => pay(seatPurchase(trip, ['2A'])));
    await stage.app.button(stage.app.t('seats.together')).waitFor();
    await stage.app.goOffline();
    await shows(stage.app, 'seats.offline');
  },

  async 'seats-closed'(stage) {
    await open(stage, SEATS, { departs_in_min: 600, home_flight: null }, fillCabin);
    await shows(stage.app, 'seats.looks.taken');
  },

  async 'seats-empty'(stage) {
    await openByLink(stage, '/seats', { seat_layout: null });
    await shows(stage.app, 'seats.none');
  },

  ...createLoadingAndErrorScenes('seats', '/seats', SEATS),

  async excursions(stage) {
    await open(stage, EXCURSIONS);
    await shows(stage.app, 'excursions.each');
  },

  async excursion(stage) {
    await scenes.excursions(stage);
    await press(stage.app, 'excursions.each');
    await shows(stage.app, 'excursions.participants');
  },

  'excursion-offline': offline('excursion', 'excursions.offline'),

  async 'excursion-empty'(stage) {
    await openByLink(stage, UNKNOWN_EXCURSION_PATH);
    await shows(stage.app, 'excursions.gone');
  },

  ...createLoadingAndErrorScenes('excursion', UNKNOWN_EXCURSION_PATH, EXCURSIONS),

  async 'excursion-payment'(stage) {
    await scenes.excursion(stage);
    await press(stage.app, 'common.toPayment');
    await shows(stage.app, 'payment.notStored');
  },

  async 'excursions-cancel'(stage) {
    await scenes['excursions-booked'](stage);
    await press(stage.app, 'excursions.cancel');
    await shows(stage.app, 'excursions.cancelQuestion');
  },

  async 'excursions-booked'(stage) {
    await open(stage, EXCURSIONS, {}, async ({ get, pay, booking }, server) => {
      const { photo_url } = (await get('/excursions')).body.items.find((item) => item.photo_url);
      await pay((await makeExcursion(server, booking, { photo_url })).purchase(2));
    });
    await shows(stage.app, 'excursions.status.confirmed');
  },

  'excursions-offline': offline('excursions-booked', 'excursions.offline'),

  async 'excursions-empty'(stage) {
    await open(stage, EXCURSIONS, { departs_in_min: 900 * DAY_IN_MINUTES });
    await shows(stage.app, 'excursions.none');
  },

  ...createLoadingAndErrorScenes('excursions', '/excursions', EXCURSIONS),

  async 'tax-free'(stage) {
    await open(stage, TAX_FREE);
    await press(stage.app, 'taxFree.add');
  },

  async 'tax-free-age'(stage) {
    const { app } = stage;
    await scenes['tax-free'](stage);
    await app.tab(app.t('directions.home')).click();
    await app.role('radio', app.t('taxFree.categories.alcohol')).click();
    await shows(app, 'taxFree.whoAsks');
  },

  async 'tax-free-cart'(stage) {
    const { app } = stage;
    await scenes['tax-free-age'](stage);
    await press(app, 'taxFree.showTo', { name: 'Ingrid' });
    await press(app, 'taxFree.add');
    for (let more = 0; more < 4; more += 1) await press(app, 'common.more', { label: '' });
    await press(app, 'taxFree.toCart');
    await shows(app, 'taxFree.delivery');
  },

  'tax-free-cart-offline': offline('tax-free-cart', 'taxFree.offline'),

  ...createLoadingAndErrorScenes('tax-free-cart', '/tax-free/cart', TAX_FREE),

  async 'tax-free-cart-empty'(stage) {
    await openByLink(stage, '/tax-free/cart');
    await shows(stage.app, 'taxFree.emptyCart');
  },

  async 'tax-free-orders'(stage) {
    await open(stage, TAX_FREE, {}, async ({ pay, post, trip }, server) => {
      await server.import('tax-free', GOODS);
      const { body } = await pay(goodsPurchase(trip.legs[0], { 'test-toffee': 1 }));
      await post(`/tax-free/orders/${body.id}/cancel`);
      const asked = { alcohol_for: trip.travellers[0].id };
      await pay(goodsPurchase(trip.legs[1], { 'test-toffee': 3, 'test-gin': 1 }, asked));
    });
    await press(stage.app, 'taxFree.orders');
    await shows(stage.app, 'taxFree.ageLimited');
  },

  async 'tax-free-orders-empty'(stage) {
    await openByLink(stage, '/tax-free/orders');
    await shows(stage.app, 'taxFree.noOrders');
  },

  async 'tax-free-empty'(stage) {
    await stage.app.page.route(stage.server.url + TAX_FREE.apiPath, (route) =>
      route.fulfill({ json: { items: [] } }),
    );
    await open(stage, TAX_FREE);
    await shows(stage.app, 'taxFree.none');
  },

  'tax-free-offline': offline('tax-free', 'taxFree.offline'),

  ...createLoadingAndErrorScenes('tax-free', '/tax-free', TAX_FREE),
};
