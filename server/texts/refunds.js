import { formatMoney } from '@solferd/rules/money.js';

import { letter } from './letter.js';

const TEXTS = {
  en: {
    title: (amount) => `We are refunding ${amount}`,
    hold_lapsed: 'The payment came through after the 15 minutes that we could hold your choice.',
    already_paid: 'The trip had already been paid for when this payment came through.',
    booking_cancelled: 'The booking was cancelled before this payment came through.',
    flight_changed: 'Your flight has changed, so what you ordered for the old one is cancelled.',
    aircraft_changed:
      'The aircraft has changed, and your seats are not on the new one. Please choose again.',
    trip_changed: 'Your trip has changed, so an excursion that no longer fits it is cancelled.',
    excursion_cancelled: 'We have had to cancel an excursion that you had booked.',
    trip_cancelled: 'Your trip is cancelled, and so are the extras you had ordered.',
    other: 'What you paid for was no longer available when the payment came through.',
    next: 'The whole amount goes back to your card.',
  },
  nb: {
    title: (amount) => `Vi betaler tilbake ${amount}`,
    hold_lapsed: 'Betalingen gikk gjennom etter de 15 minuttene vi kunne holde av valget ditt.',
    already_paid: 'Reisen var allerede betalt da denne betalingen gikk gjennom.',
    booking_cancelled: 'Reisen ble avbestilt før denne betalingen gikk gjennom.',
    flight_changed: 'Du har fått et annet fly, så det du bestilte til det forrige, er avbestilt.',
    aircraft_changed:
      'Vi har byttet flytype, og setene du valgte, finnes ikke lenger. Velg gjerne nye.',
    trip_changed: 'Reisen er endret, så en utflukt som ikke lenger passer, er avbestilt.',
    excursion_cancelled: 'Vi har dessverre måttet avlyse en utflukt du hadde bestilt.',
    trip_cancelled: 'Reisen er avbestilt, så vi har også avbestilt tilleggene dine.',
    other: 'Det du betalte for, var ikke lenger tilgjengelig da betalingen gikk gjennom.',
    next: 'Hele beløpet går tilbake til kortet ditt.',
  },
};

export function refundNotice({ amount, reason }, language) {
  const texts = TEXTS[language];
  return {
    title: texts.title(formatMoney(amount, language)),
    body: `${texts[reason] ?? texts.other} ${texts.next}`,
  };
}

export function refundMail(refund, language) {
  const { title, body } = refundNotice(refund, language);
  return letter(title, [body]);
}
