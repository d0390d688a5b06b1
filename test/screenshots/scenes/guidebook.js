import { bookIsland } from '../../support/guidebook.js';
import {
  createLoadingScenes,
  openTile,
  pressButton,
  reconnect,
  retryLoading,
  signInToNewBooking,
  waitForText,
} from '../steps.js';

const getDownloadButton = (app) => app.button(/\d\s[kM]B/);

async function openGuidebook(stage) {
  await signInToNewBooking(stage);
  await openTile(stage.app, 'guidebook.tile');
}

export const sequences = [
  {
    ...createLoadingScenes('guide', '/guidebook', openGuidebook),

    async 'guide-offer'({ app }) {
      await retryLoading(app);
      await getDownloadButton(app).waitFor();
    },

    async 'guide-downloading'({ app, server }) {
      await app.page.route(`${server.url}/guidebook/zip`, () => {});
      await getDownloadButton(app).click();
      await waitForText(app, 'common.cancel');
    },

    async guide({ app }) {
      await pressButton(app, 'common.cancel');
      await app.page.unrouteAll();
      await getDownloadButton(app).click();
      await waitForText(app, 'guidebook.delete');
    },
  },
  {
    async 'guide-offline'({ app, server }) {
      await app.signIn((await bookIsland(server, [])).booking);
      await app.goOffline();
      await openTile(app, 'guidebook.tile');
      await waitForText(app, 'guidebook.offline');
      await waitForText(app, 'common.noConnection');
    },

    async 'guide-facts-only'({ app }) {
      await reconnect(app, 'guidebook.offline');
      await getDownloadButton(app).click();
      await waitForText(app, 'guidebook.goodToKnow');
    },
  },
];
