import { fillList } from '../../support/lists.js';
import { openTile, shows, signedIn } from '../steps.js';

async function openLists(stage) {
  const { app } = stage;
  const language = (await app.page.evaluate('navigator.language')).slice(0, 2);
  await signedIn(stage, { language });
  await openTile(app, 'lists.name.check');
}

const editSecondItem = (app) =>
  app
    .button(app.t('lists.edit', { text: '' }))
    .nth(1)
    .click();

export const scenes = {
  async lists(stage) {
    const { app } = stage;
    await openLists(stage);
    await app.tab(app.t('lists.name.pack')).click();
    for (const row of [0, 1, 3]) await app.role('checkbox').nth(row).click();
  },

  async 'lists-editing'(stage) {
    await openLists(stage);
    await editSecondItem(stage.app);
    await shows(stage.app, 'common.done');
  },

  async 'lists-offline-undo'(stage) {
    const { app } = stage;
    await openLists(stage);
    await app.goOffline();
    await shows(app, 'lists.offline');
    await editSecondItem(app);
    await app.field(app.t('lists.delete')).click();
    await shows(app, 'lists.undo');
  },

  async 'lists-empty'({ app, server }) {
    const booking = await server.makeBooking();
    await fillList(server.context, booking, 'pack', ['Snorkel']);
    await app.signIn(booking);
    await openTile(app, 'lists.name.check');
    await shows(app, 'lists.empty.check');
  },

  async 'lists-not-sent'(stage) {
    const { app, server } = stage;
    await openLists(stage);
    await app.page.route(`${server.url}/lists/edits`, (route) =>
      route.fulfill({ status: 409, json: { error: { code: 'list_full', message: 'Full' } } }),
    );
    await app.field(app.t('lists.newItem')).fill('Snorkel\n');
    await shows(app, 'lists.notSent');
  },
};
