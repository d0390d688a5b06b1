import { formatDate } from '@solferd/rules/dateText.js';

import { letter } from './letter.js';

const TEXTS = {
  en: {
    title: 'Your trip is cancelled',
    body: (number, place, date) => `Booking ${number}, to ${place} on ${date}, has been cancelled.`,
    money:
      'What you have paid for the trip is settled by our terms of travel. Contact us if you did not expect this.',
  },
  nb: {
    title: 'Reisen din er avbestilt',
    body: (number, place, date) => `Bestilling ${number}, til ${place} ${date}, er avbestilt.`,
    money:
      'Det du har betalt for reisen, gjøres opp etter reisevilkårene våre. Ta kontakt med oss hvis dette kom uventet.',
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
