import { bookIsland } from '../../support/guidebook.js';
import { breakDown, openTile, shows, signedIn, stall } from '../steps.js';

const downloadButton = (app) => app.button(/\d\s[kM]B/);

async function openGuidebook(stage, prepare) {
  await signedIn(stage);
  await prepare?.();
  await openTile(stage.app, 'guidebook.tile');
}

export const scenes = {
  async 'guide-offer'(stage) {
    await openGuidebook(stage);
    await downloadButton(stage.app).waitFor();
  },

  async 'guide-loading'(stage) {
    await openGuidebook(stage, () => stall(stage, '/guidebook'));
    await stage.app.role('progressbar', stage.app.t('common.loading')).waitFor();
  },

  async 'guide-error'(stage) {
    await openGuidebook(stage, () => breakDown(stage, '/guidebook'));
    await shows(stage.app, 'common.notLoaded');
  },

  async 'guide-offline'(stage) {
    await openGuidebook(stage, stage.app.goOffline);
    await shows(stage.app, 'common.noConnection');
  },

  async 'guide-downloading'(stage) {
    await openGuidebook(stage, () => stall(stage, '/guidebook/zip'));
    await downloadButton(stage.app).click();
    await shows(stage.app, 'common.cancel');
  },

  async guide(stage) {
    await openGuidebook(stage);
    await downloadButton(stage.app).click();
    await shows(stage.app, 'guidebook.delete');
  },

  async 'guide-facts-only'({ app, server }) {
    await app.signIn((await bookIsland(server, [])).booking);
    await openTile(app, 'guidebook.tile');
    await downloadButton(app).click();
    await shows(app, 'guidebook.goodToKnow');
  },
};
