import { shows, signedIn } from '../steps.js';

async function askForCode(app, { booking_number, contact_email }) {
  await app.open('/trip');
  await app.field(app.t('signIn.bookingNumber')).fill(booking_number);
  await app.field(app.t('signIn.contact')).fill(contact_email);
  await app.button(app.t('signIn.sendCode')).click();
}

export const scenes = {
  async 'sign-in'({ app }) {
    await app.open('/trip');
    await shows(app, 'signIn.sendCode');
  },

  async 'sign-in-offline'({ app }) {
    await app.goOffline();
    await askForCode(app, { booking_number: '12345678', contact_email: 'kari@example.com' });
    await shows(app, 'signIn.offline');
  },

  async 'sign-in-refused'({ app, server }) {
    await askForCode(app, await server.makeBooking({ is_group: true }));
    await shows(app, 'errors.unsupported_booking');
  },

  async 'sign-in-code'({ app, server }) {
    await askForCode(app, await server.makeBooking());
    await shows(app, 'signIn.resend');
  },

  async 'sign-in-staff'({ app }) {
    await app.open('/staff-sign-in');
    await shows(app, 'signIn.staffEmail');
  },

  async 'profile-visitor'({ app }) {
    await app.open('/profile');
    await shows(app, 'profile.booked');
  },

  async profile(stage) {
    await signedIn(stage, { destination: 'crete', airport: 'CHQ' });
    await signedIn(stage);
    await stage.app.tab(stage.app.t('tabs.profile')).click();
    await shows(stage.app, 'profile.addBooking');
  },

  async 'profile-guide'({ app, server }) {
    await app.signInAsGuide(await server.makeGuide());
    await app.tab(app.t('tabs.profile')).click();
    await shows(app, 'profile.roles.guide');
  },

  async 'profile-sign-out'(stage) {
    await signedIn(stage);
    await stage.app.tab(stage.app.t('tabs.profile')).click();
    await stage.app.button(stage.app.t('profile.signOut')).click();
    await shows(stage.app, 'profile.signOutQuestion');
  },
};
