import { shows, signedIn } from '../steps.js';

async function askToDelete(stage) {
  const { app } = stage;
  await signedIn(stage);
  await app.tab(app.t('tabs.profile')).click();
  await app.button(app.t('privacy.title')).click();
  await shows(app, 'privacy.question');
}

export const scenes = {
  'delete-my-data': askToDelete,

  async 'delete-my-data-offline'(stage) {
    const { app } = stage;
    await askToDelete(stage);
    await app.goOffline();
    await app.button(app.t('privacy.confirm')).click();
    await shows(app, 'errors.unreachable');
  },
};
