import { fillList } from '../../support/lists.js';
import { openTile, pressButton, selectTab, signInToNewBooking, waitForText } from '../steps.js';

export const sequences = [
  {
    async lists(stage) {
      const { app } = stage;
      const language = (await app.page.evaluate('navigator.language')).slice(0, 2);
      await signInToNewBooking(stage, { language });
      await openTile(app, 'lists.name.check');
      await selectTab(app, 'lists.name.pack');
      for (const rowIndex of [0, 1, 3]) await app.role('checkbox').nth(rowIndex).click();
    },

    async 'lists-editing'({ app }) {
      await selectTab(app, 'lists.name.check');
      await pressButton(app, 'lists.edit', { text: '' });
      await waitForText(app, 'common.done');
    },

    async 'lists-offline-undo'({ app }) {
      await app.goOffline();
      await waitForText(app, 'lists.offline');
      await app.field(app.t('lists.delete')).click();
      await waitForText(app, 'lists.undo');
    },
  },
  {
    async 'lists-empty'({ app, server }) {
      const booking = await server.makeBooking();
      await fillList(server.context, booking, 'pack', ['Snorkel']);
      await app.signIn(booking);
      await openTile(app, 'lists.name.check');
      await waitForText(app, 'lists.empty.check');
    },

    async 'lists-not-sent'({ app, server }) {
      await app.page.route(`${server.url}/lists/edits`, (route) =>
        route.fulfill({ status: 409, json: { error: { code: 'list_full', message: 'Full' } } }),
      );
      await app.field(app.t('lists.newItem')).fill('Snorkel\n');
      await waitForText(app, 'lists.notSent');
    },
  },
];
