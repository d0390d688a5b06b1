import { MAX_PARTY } from '@solferd/rules/limits.js';

import { ADULTS, makeProduct } from '../../support/products.js';
import { wizardIn } from '../../support/wizard.js';
import { breakDown, DAY_IN_MINUTES, openTile, shows, signedIn, stall } from '../steps.js';

const FAMILY = [
  ...ADULTS,
  { name: 'Nora Berg', birth_date: `${new Date().getFullYear() - 6}-01-01` },
];

const wizardAt =
  (step) =>
  async ({ app, server }) =>
    wizardIn(app).fillUpTo(step, await makeProduct(server), { travellers: FAMILY });

const paidWith = (card, words) => async (stage) => {
  await wizardAt('payment')(stage);
  await stage.app.pay(card);
  await shows(stage.app, words);
};

async function openWizard({ app, server }) {
  await app.open(`/book/${(await makeProduct(server)).id}`);
}

export const scenes = {
  async 'wizard-departure'({ app, server }) {
    const { items } = (await server.visitor.get('/search?type=package&q=crete')).body;
    await wizardIn(app).fillUpTo('departure', items[0]);
  },
  'wizard-travellers': wizardAt('travellers'),
  'wizard-rooms': wizardAt('rooms'),
  'wizard-contact': wizardAt('contact'),
  'wizard-summary': wizardAt('summary'),

  async 'wizard-resume'(stage) {
    await wizardAt('travellers')(stage);
    await stage.app.open('/explore');
    await stage.app.button(stage.app.t('booking.resume')).scrollIntoViewIfNeeded();
  },

  async 'wizard-group'(stage) {
    await openWizard(stage);
    const wizard = wizardIn(stage.app);
    for (let partySize = ADULTS.length; partySize <= MAX_PARTY; partySize += 1)
      await wizard.addTraveller();
    await shows(stage.app, 'errors.group_booking');
  },

  async 'wizard-empty-offline'({ app, server }) {
    await app.open(`/book/${(await makeProduct(server, { places: 1 })).id}`);
    await shows(app, 'booking.noDepartures');
    await app.goOffline();
    await shows(app, 'booking.offline');
  },

  async 'wizard-loading'(stage) {
    await stall(stage, '/products/*/departures');
    await openWizard(stage);
    await stage.app.role('progressbar').waitFor();
  },

  async 'wizard-error'(stage) {
    await breakDown(stage, '/products/*/departures');
    await openWizard(stage);
    await shows(stage.app, 'common.notLoaded');
  },

  payment: wizardAt('payment'),
  'payment-declined': paidWith('declined', 'payment.failed'),
  'payment-bank': paidWith('asks_for_approval', 'payment.openBank'),
  'payment-done': paidWith('succeeds', 'payment.booked'),

  async 'payment-status'(stage) {
    await signedIn(stage, { departs_in_min: 100 * DAY_IN_MINUTES, outstanding: 1_000_000 });
    await openTile(stage.app, 'payment.status');
    await shows(stage.app, 'payment.receipts');
  },

  async 'payment-receipt'(stage) {
    await scenes['payment-status'](stage);
    await openTile(stage.app, 'payment.purposes.trip');
    await shows(stage.app, 'payment.reference');
  },

  async 'payment-status-empty-offline'(stage) {
    await signedIn(stage, { outstanding: 2_000_000 });
    await openTile(stage.app, 'payment.status');
    await shows(stage.app, 'payment.noReceipts');
    await stage.app.goOffline();
    await shows(stage.app, 'payment.offline');
  },

  async 'payment-checking'(stage) {
    await scenes['payment-status'](stage);
    await stage.app.button(stage.app.t('payment.payNow')).click();
    await breakDown(stage, '/payments{,/**}');
    await stage.app.pay();
    await shows(stage.app, 'payment.waiting');
  },

  async 'payment-offline'(stage) {
    await scenes['payment-status'](stage);
    await stage.app.button(stage.app.t('payment.payNow')).click();
    await stage.app.goOffline();
    await shows(stage.app, 'payment.offline');
  },
};
