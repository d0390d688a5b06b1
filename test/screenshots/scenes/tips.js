import { idFor } from '@solferd/server/models/ids.js';

import { breakDown, DAY_IN_MINUTES, openTile, shows, stall } from '../steps.js';

const PUBLISHED = '/destinations/*/tips*';
const REVIEW_QUEUE = '/review/tips*';
const TIP = {
  category: 'restaurant',
  text: 'Ask for the catch of the day at the blue house by the harbour. Go before seven, and you get a table on the quay.',
  author_label: 'Ingrid, Oslo',
};

const visit = (app) => app.open(`/tips/${idFor('destinations', 'gran-canaria')}`);

async function writer(server, tips) {
  const traveller = await server.traveller({ departs_in_min: -2 * DAY_IN_MINUTES });
  for (const tip of tips) await traveller.post('/tips', tip);
  return traveller.booking;
}

async function ownTips({ app, server }, tips) {
  await app.signIn(await writer(server, tips));
  await openTile(app, 'tips.title');
  await app.tab(app.t('tips.whose.own')).click();
}

async function review({ app, server }, destination) {
  await app.signInAsGuide(await server.makeGuide({ destination }));
  await app.tab(app.t('tabs.review')).click();
}

export const scenes = {
  async tips({ app }) {
    await visit(app);
    await app.role('article').first().waitFor();
  },

  async 'tips-loading'(stage) {
    await stall(stage, PUBLISHED);
    await visit(stage.app);
    await stage.app.role('progressbar').waitFor();
  },

  async 'tips-error'(stage) {
    await breakDown(stage, PUBLISHED);
    await visit(stage.app);
    await shows(stage.app, 'common.notLoaded');
  },

  async 'tips-own-offline'(stage) {
    await ownTips(stage, [TIP]);
    await shows(stage.app, 'tips.ownStatus.pending');
    await stage.app.goOffline();
    await shows(stage.app, 'tips.offline');
  },

  async 'tips-empty'(stage) {
    await ownTips(stage, []);
    await shows(stage.app, 'tips.noneOwn');
  },

  async 'tips-write'(stage) {
    const { app } = stage;
    await ownTips(stage, []);
    await app.button(app.t('tips.write')).click();
    await app.field(app.t('tips.text')).fill(TIP.text);
  },

  async 'tips-review'(stage) {
    await writer(stage.server, [TIP]);
    await review(stage, 'gran-canaria');
    await stage.app.role('article').first().waitFor();
  },

  async 'tips-review-empty-offline'(stage) {
    await review(stage, 'crete');
    await shows(stage.app, 'tips.none_pending');
    await stage.app.goOffline();
    await shows(stage.app, 'tips.offline');
  },

  async 'tips-review-loading'(stage) {
    await stall(stage, REVIEW_QUEUE);
    await review(stage, 'crete');
    await shows(stage.app, 'tips.title');
    await stage.app.role('progressbar').waitFor();
  },

  async 'tips-review-error'(stage) {
    await breakDown(stage, REVIEW_QUEUE);
    await review(stage, 'crete');
    await shows(stage.app, 'common.notLoaded');
  },
};
