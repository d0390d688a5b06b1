import { shows, signedIn } from '../steps.js';

export const scenes = {
  async 'notifications-switches'(stage) {
    const { app } = stage;
    await signedIn(stage);
    await app.button(app.t('notifications.turnOn')).click();
    await app.tab(app.t('tabs.profile')).click();
    await app.role('switch').last().click();
  },

  async 'notifications-refused'(stage) {
    const { app } = stage;
    await signedIn(stage);
    await app.page.evaluate(() => localStorage.setItem('phone/notifications', 'refused'));
    await app.open('/profile');
    await shows(app, 'notifications.refused');
  },
};
