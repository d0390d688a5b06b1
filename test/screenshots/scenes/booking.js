import { MAX_PARTY } from '@solferd/rules/limits.js';

import { ADULTS, makeProduct } from '../../support/products.js';
import { wizardIn } from '../../support/wizard.js';
import {
  createLoadingScenes,
  DAY_IN_MINUTES,
  failRequests,
  openTile,
  pressButton,
  reconnect,
  retryLoading,
  signInToNewBooking,
  waitForText,
} from '../steps.js';

const FAMILY = [
  ...ADULTS,
  { name: 'Nora Berg', birth_date: `${new Date().getFullYear() - 6}-01-01` },
];

async function openSoldOutWizard({ app, server }) {
  const product = await makeProduct(server, { places: 1 });
  await app.open(`/book/${product.id}`);
}

export const sequences = [
  {
    ...createLoadingScenes('wizard', '/products/*/departures', openSoldOutWizard),

    async 'wizard-empty-offline'({ app }) {
      await retryLoading(app);
      await waitForText(app, 'booking.noDepartures');
      await app.goOffline();
      await waitForText(app, 'booking.offline');
    },

    async 'wizard-group'({ app }) {
      await reconnect(app, 'booking.offline');
      for (let partySize = ADULTS.length; partySize <= MAX_PARTY; partySize += 1)
        await wizardIn(app).addTraveller();
      await waitForText(app, 'errors.group_booking');
    },
  },
  {
    async 'wizard-departure'({ app, server }) {
      const { items } = (await server.visitor.get('/search?type=package&q=crete')).body;
      await wizardIn(app).fillUpTo('departure', items[0]);
    },

    async 'wizard-resume'({ app }) {
      await wizardIn(app).next();
      await waitForText(app, 'booking.steps.travellers');
      await app.open('/explore');
      await app.button(app.t('booking.resume')).scrollIntoViewIfNeeded();
    },
  },
  {
    async 'wizard-travellers'({ app, server }) {
      await wizardIn(app).fillUpTo('travellers', await makeProduct(server), { travellers: FAMILY });
    },

    async 'wizard-rooms'({ app }) {
      await wizardIn(app).next();
      await waitForText(app, 'booking.everyoneSleeps');
    },

    async 'wizard-contact'({ app }) {
      await wizardIn(app).next();
      await wizardIn(app).enterContact();
    },

    async 'wizard-summary'({ app }) {
      await wizardIn(app).next();
      await waitForText(app, 'booking.steps.summary');
    },

    async payment({ app }) {
      await pressButton(app, 'common.toPayment');
      await waitForText(app, 'payment.notStored');
    },

    async 'payment-declined'({ app }) {
      await app.pay('declined');
      await waitForText(app, 'payment.failed');
    },

    async 'payment-bank'({ app }) {
      await app.pay('asks_for_approval');
      await waitForText(app, 'payment.openBank');
    },

    async 'payment-done'({ app }) {
      await pressButton(app, 'payment.giveUp');
      await app.pay();
      await waitForText(app, 'payment.booked');
    },
  },
  {
    async 'payment-status'(stage) {
      const departs_in_min = 100 * DAY_IN_MINUTES;
      await signInToNewBooking(stage, { departs_in_min, outstanding: 1_000_000 });
      await openTile(stage.app, 'payment.status');
      await waitForText(stage.app, 'payment.receipts');
    },

    async 'payment-receipt'({ app }) {
      await openTile(app, 'payment.purposes.trip');
      await waitForText(app, 'payment.reference');
    },

    async 'payment-offline'({ app }) {
      await pressButton(app, 'common.close');
      await pressButton(app, 'payment.payNow');
      await app.goOffline();
      await waitForText(app, 'payment.offline');
    },

    async 'payment-checking'(stage) {
      await reconnect(stage.app, 'payment.offline');
      await failRequests(stage, '/payments{,/**}');
      await stage.app.pay();
      await waitForText(stage.app, 'payment.waiting');
    },

    async 'payment-blocking'({ app }) {
      await pressButton(app, 'common.back');
      await pressButton(app, 'payment.payNow');
      await waitForText(app, 'payment.finishFirst', { title: 'Gran Canaria' });
    },
  },
  {
    async 'payment-status-empty-offline'(stage) {
      await signInToNewBooking(stage, { outstanding: 2_000_000 });
      await openTile(stage.app, 'payment.status');
      await waitForText(stage.app, 'payment.noReceipts');
      await stage.app.goOffline();
      await waitForText(stage.app, 'payment.offline');
    },
  },
];
