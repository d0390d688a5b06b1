import { ADULTS } from './products.js';

/** The Booking Wizard's steps, in the app's language. */
export function wizardIn(app) {
  const { t } = app;
  const next = () => app.button(t('common.continue')).click();
  const addTraveller = () =>
    app.button(t('common.more', { label: t('common.travellers') })).click();

  async function chooseDeparture(product) {
    await app.open(`/book/${product.id}`);
    await app.role('radiogroup', t('booking.departures')).getByRole('radio').first().click();
  }

  async function enterTravellers(travellers = ADULTS) {
    for (const [at, { name, birth_date }] of travellers.entries()) {
      if (at >= ADULTS.length) await addTraveller();
      const card = app.role('group', t('booking.traveller', { number: at + 1 }));
      await app.field(t('booking.name'), card).fill(name);
      await app.field(t('booking.birthDate'), card).fill(birth_date);
    }
  }

  async function enterContact(email = 'kari.berg@example.com') {
    await app.field(t('booking.email')).fill(email);
    await app.field(t('booking.phone')).fill('400 00 000');
  }

  return {
    next,
    addTraveller,
    enterTravellers,
    enterContact,

    /** Fills in every step up to and including `last`, and stays on it. */
    async fillUpTo(last, product, { travellers, email, skipRooms, afterEach } = {}) {
      const steps = {
        departure: () => chooseDeparture(product),
        travellers: () => next().then(() => enterTravellers(travellers)),
        rooms: () =>
          skipRooms || next().then(() => app.text(t('booking.everyoneSleeps')).waitFor()),
        contact: () => next().then(() => enterContact(email)),
        summary: () => next().then(() => app.button(t('common.toPayment')).waitFor()),
        payment: () =>
          app
            .button(t('common.toPayment'))
            .click()
            .then(() => app.field(t('payment.cardNumber')).waitFor()),
      };
      for (const [name, fill] of Object.entries(steps)) {
        await fill();
        await afterEach?.();
        if (name === last) return;
      }
    },
  };
}
