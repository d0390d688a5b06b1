import { formatDate } from '@solferd/rules/dateText.js';

import { letter } from './letter.js';

const TEXTS = {
  en: {
    title: 'Your trip is cancelled',
    body: (number, place, date) =>
      `Your trip to ${place} on ${date} (booking ${number}) has been cancelled.`,
    money: 'Any refund follows our terms of travel. Contact us if you did not expect this.',
  },
  nb: {
    title: 'Reisen din er avbestilt',
    body: (number, place, date) =>
      `Reisen til ${place} ${date} (bestilling ${number}) er avbestilt.`,
    money:
      'Eventuell tilbakebetaling følger reisevilkårene våre. Ta kontakt med oss hvis dette kom uventet.',
  },
};

export function cancellationNotice({ booking_number, destination_name, start_date }, language) {
  const { title, body } = TEXTS[language];
  return {
    title,
    body: body(booking_number, destination_name[language], formatDate(start_date, language)),
  };
}

export function cancellationMail(booking) {
  const { title, body } = cancellationNotice(booking, booking.language);
  return letter(title, [body, TEXTS[booking.language].money]);
}
