import { languageFor } from '@solferd/rules/languages.js';
import { createInstance } from 'i18next';

import { testCard } from './client.js';
import { texts } from './texts.js';

// Chromium's own reports of failed requests and blocked vibration, which are not the app's.
const FROM_CHROMIUM =
  /^(Failed to load resource|WebSocket connection to|Blocked call to navigator\.vibrate)/;

const IGNORE_ROUTE_ERRORS = { behavior: 'ignoreErrors' };
const STORAGE_TYPES = 'local_storage,indexeddb';

/** The app in a browser context, with the things that a person does to it. */
export async function attachApp(context, server) {
  await context.addInitScript((url) => (globalThis.SOLFERD_API_URL = url), server.url);
  const page = await context.newPage();
  const language = languageFor(await page.evaluate('navigator.language'));
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: texts[language] } },
    interpolation: { escapeValue: false },
  });

  const complaints = [];
  page.on('pageerror', (error) => complaints.push(error.stack));
  page.on('console', (message) => {
    const serious = ['error', 'warning'].includes(message.type());
    if (serious && !FROM_CHROMIUM.test(message.text())) complaints.push(message.text());
  });

  let connected = true;
  const sockets = [];
  await context.routeWebSocket(/\/realtime$/, (socket) =>
    connected ? sockets.push(socket, socket.connectToServer()) : socket.close(),
  );
  const dropSockets = () => Promise.all(sockets.splice(0).map((socket) => socket.close()));
  const noticeNetwork = () =>
    page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");

  // Screens below the top one stay in the page, hidden.
  const shown = (locator) =>
    locator.and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });
  const role = (name, label) => page.getByRole(name, { name: label });
  const button = (name) => role('button', name);
  const field = (label, within = page) => shown(within.getByLabel(label, { exact: true }));

  async function enterCode(contact, home) {
    await button(t('signIn.sendCode')).click();
    await field(t('signIn.code')).waitFor();
    await field(t('signIn.code')).fill(server.codeSentTo(contact));
    await page.waitForURL(home);
  }

  /** Resolves once My Trip opens, which can be before its data has loaded. */
  async function submitSignIn({ booking_number, contact_email }) {
    await page.goto('/sign-in');
    await field(t('signIn.bookingNumber')).fill(booking_number);
    await field(t('signIn.contact')).fill(contact_email);
    await enterCode(contact_email, '/trip');
  }

  /** Fills in Payment with one of the stand-in's cards, and presses its button. */
  async function pay(cardName, clickOptions) {
    const { number, expiry, cvc } = testCard(cardName);
    await field(t('payment.cardNumber')).fill(number);
    await field(t('payment.expiry')).fill(expiry);
    await field(t('payment.cvc')).fill(cvc);
    await page.getByRole('button').last().click(clickOptions);
  }

  return {
    page,
    complaints,
    /** The app's own texts, in this phone's language. */
    t,
    role,
    button,
    field,
    tab: (name) => role('tab', name),
    text: (words, options) => shown(page.getByText(words, options)),
    open: (path = '/') => page.goto(path),
    dropSockets,
    submitSignIn,
    pay,

    async signIn(booking) {
      await submitSignIn(booking);
      await button(t('payment.status')).waitFor();
    },

    async signInAsGuide({ email }) {
      await page.goto('/staff-sign-in');
      await field(t('signIn.staffEmail')).fill(email);
      await enterCode(email, '/inbox');
    },

    /** Goes from an extra's screen through Payment and its confirmation. */
    async completePurchase() {
      await button(t('common.toPayment')).click();
      await pay();
      await button(t('common.done')).click();
    },

    async sendMessage(text) {
      await role('textbox').fill(text);
      await button(t('chat.send')).click();
    },

    /** Airplane mode: nothing reaches the server, but the app itself still starts, as on a phone. */
    async goOffline() {
      connected = false;
      await context.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
      await dropSockets();
      await noticeNetwork();
    },

    async goOnline() {
      connected = true;
      await context.unroute(`${server.url}/**`);
      await noticeNetwork();
    },

    /** Returns the page to a fresh install, with no routes, popups or stored data. */
    async resetDevice() {
      const popups = context.pages().filter((otherPage) => otherPage !== page);
      await Promise.all(popups.map((popup) => popup.close()));
      // A same-origin document stops the app, and keeps the renderer process and its code cache.
      await page.goto('/metadata.json');
      await Promise.all([page, context].map((target) => target.unrouteAll(IGNORE_ROUTE_ERRORS)));
      await page.emulateMedia({ reducedMotion: 'no-preference' });
      await dropSockets();
      connected = true;

      const devtools = await context.newCDPSession(page);
      const { origin } = new URL(page.url());
      await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: STORAGE_TYPES });
      await devtools.detach();
    },

    /** Everything in the phone's store and secure storage, by key. */
    stored: () => page.evaluate('({ ...localStorage })'),
  };
}
