import { makeExcursion } from '../../support/extras.js';
import {
  createLoadingScenes,
  createOfflineScene,
  DAY_IN_MINUTES,
  openTile,
  pressButton,
  reconnect,
  retryLoading,
  signInToNewBooking,
  waitForText,
} from '../steps.js';

async function openExcursions(stage, bookingOptions) {
  await signInToNewBooking(stage, bookingOptions);
  await openTile(stage.app, 'excursions.title');
}

const openUnknownExcursion = ({ app }) => app.open(`/excursions/${crypto.randomUUID()}`);

export const sequences = [
  {
    ...createLoadingScenes('excursions', '/excursions', openExcursions),

    async excursions({ app }) {
      await retryLoading(app);
      await waitForText(app, 'excursions.each');
    },

    async excursion({ app }) {
      await pressButton(app, 'excursions.each');
      await waitForText(app, 'excursions.participants');
    },

    'excursion-offline': createOfflineScene('excursions.offline'),

    async 'excursion-payment'({ app }) {
      await reconnect(app, 'excursions.offline');
      await pressButton(app, 'common.toPayment');
      await waitForText(app, 'payment.notStored');
    },
  },
  {
    async 'excursions-booked'({ app, server }) {
      const { get, pay, booking } = await server.traveller();
      const { photo_url } = (await get('/excursions')).body.items.find((item) => item.photo_url);
      await pay((await makeExcursion(server, booking, { photo_url })).purchase(2));
      await app.signIn(booking);
      await openTile(app, 'excursions.title');
      await waitForText(app, 'excursions.status.confirmed');
    },

    'excursions-offline': createOfflineScene('excursions.offline'),

    async 'excursions-cancel'({ app }) {
      await reconnect(app, 'excursions.offline');
      await pressButton(app, 'excursions.cancel');
      await waitForText(app, 'excursions.cancelQuestion');
    },
  },
  {
    async 'excursions-empty'(stage) {
      await openExcursions(stage, { departs_in_min: 900 * DAY_IN_MINUTES });
      await waitForText(stage.app, 'excursions.none');
    },

    ...createLoadingScenes('excursion', '/excursions', openUnknownExcursion),

    async 'excursion-empty'({ app }) {
      await retryLoading(app);
      await waitForText(app, 'excursions.gone');
    },
  },
];
