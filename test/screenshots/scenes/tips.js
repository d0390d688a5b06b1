import { idFor } from '@solferd/server/models/ids.js';

import {
  createLoadingScenes,
  DAY_IN_MINUTES,
  openTile,
  pressButton,
  retryLoading,
  selectTab,
  signInToNewBooking,
  waitForText,
} from '../steps.js';

const MID_TRIP = { departs_in_min: -2 * DAY_IN_MINUTES };
const TIP = {
  category: 'restaurant',
  text: 'Ask for the catch of the day at the blue house by the harbour. Go before seven, and you get a table on the quay.',
  author_label: 'Ingrid, Oslo',
};

const openPublishedTips = ({ app }) => app.open(`/tips/${idFor('destinations', 'gran-canaria')}`);

async function openReviewQueue({ app, server }) {
  const traveller = await server.traveller({ ...MID_TRIP, destination: 'crete', airport: 'CHQ' });
  await traveller.post('/tips', TIP);
  await app.signInAsGuide(await server.makeGuide({ destination: 'crete' }));
  await selectTab(app, 'tabs.review');
  await waitForText(app, 'tips.title');
}

async function loadTips({ app }) {
  await retryLoading(app);
  await app.role('article').first().waitFor();
}

export const sequences = [
  { ...createLoadingScenes('tips', '/destinations/*/tips*', openPublishedTips), tips: loadTips },
  {
    async 'tips-empty'(stage) {
      await signInToNewBooking(stage, MID_TRIP);
      await openTile(stage.app, 'tips.title');
      await selectTab(stage.app, 'tips.whose.own');
      await waitForText(stage.app, 'tips.noneOwn');
    },

    async 'tips-write'({ app }) {
      await pressButton(app, 'tips.write');
      await app.field(app.t('tips.text')).fill(TIP.text);
    },

    async 'tips-own-offline'({ app }) {
      await app.field(app.t('tips.signature')).fill(TIP.author_label);
      await pressButton(app, 'tips.send');
      await app.role('article').waitFor();
      await app.goOffline();
      await waitForText(app, 'tips.offline');
    },
  },
  {
    ...createLoadingScenes('tips-review', '/review/tips*', openReviewQueue),
    'tips-review': loadTips,

    async 'tips-review-empty-offline'({ app }) {
      await pressButton(app, 'tips.verdict.declined');
      await waitForText(app, 'tips.none_pending');
      await app.goOffline();
      await waitForText(app, 'tips.offline');
    },
  },
];
