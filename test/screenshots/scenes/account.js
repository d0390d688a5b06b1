import {
  createLinkScene,
  pressButton,
  selectTab,
  signInToNewBooking,
  waitForText,
} from '../steps.js';

async function requestCode(app, { booking_number, contact_email }) {
  await app.field(app.t('signIn.bookingNumber')).fill(booking_number);
  await app.field(app.t('signIn.contact')).fill(contact_email);
  await pressButton(app, 'signIn.sendCode');
}

export const sequences = [
  {
    'profile-visitor': createLinkScene('/profile', 'profile.booked'),

    async 'sign-in'({ app }) {
      await selectTab(app, 'tabs.trip');
      await waitForText(app, 'signIn.sendCode');
    },

    async 'sign-in-staff'({ app }) {
      await pressButton(app, 'signIn.toStaff');
      await waitForText(app, 'signIn.staffEmail');
    },

    async 'sign-in-refused'({ app, server }) {
      await pressButton(app, 'common.back');
      await requestCode(app, await server.makeBooking({ is_group: true }));
      await waitForText(app, 'errors.unsupported_booking');
    },

    async 'sign-in-code'({ app, server }) {
      await requestCode(app, await server.makeBooking());
      await waitForText(app, 'signIn.resend');
    },

    async 'sign-in-offline'({ app }) {
      await pressButton(app, 'common.back');
      await app.goOffline();
      await waitForText(app, 'signIn.offline');
    },
  },
  {
    async profile(stage) {
      await signInToNewBooking(stage, { destination: 'crete', airport: 'CHQ' });
      await signInToNewBooking(stage);
      await selectTab(stage.app, 'tabs.profile');
      await waitForText(stage.app, 'profile.addBooking');
    },

    async 'notifications-switches'({ app }) {
      await pressButton(app, 'notifications.turnOn');
      await app.role('switch').last().click();
    },

    async 'notifications-refused'({ app }) {
      await app.page.evaluate(() => localStorage.setItem('phone/notifications', 'refused'));
      await app.page.reload();
      await waitForText(app, 'notifications.refused');
    },

    async 'profile-sign-out'({ app }) {
      await pressButton(app, 'profile.signOut');
      await waitForText(app, 'profile.signOutQuestion');
    },

    async 'delete-my-data'({ app }) {
      await pressButton(app, 'common.cancel');
      await pressButton(app, 'privacy.title');
      await waitForText(app, 'privacy.question');
    },

    async 'delete-my-data-offline'({ app }) {
      await app.goOffline();
      await pressButton(app, 'privacy.confirm');
      await waitForText(app, 'errors.unreachable');
    },
  },
  {
    async 'profile-guide'({ app, server }) {
      await app.signInAsGuide(await server.makeGuide());
      await selectTab(app, 'tabs.profile');
      await waitForText(app, 'profile.roles.guide');
    },
  },
];
