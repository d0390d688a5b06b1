import { outstandingAmount } from '@solferd/rules/booking.js';
import { formatDate } from '@solferd/rules/dateText.js';
import { timetableLine } from '@solferd/rules/flights.js';
import { formatMoney } from '@solferd/rules/money.js';

import { letter } from './letter.js';

const TEXTS = {
  en: {
    subject: (number) => `Your booking ${number} is confirmed`,
    thanks:
      'Thank you for booking with Solferd. Sign in to the app with the booking number and this e-mail address to follow your trip.',
    number: 'Booking number',
    trip: 'Trip',
    dates: 'Dates',
    room: 'Accommodation',
    travellers: 'Travellers',
    out: 'Outbound flight',
    home: 'Return flight',
    total: 'Total',
    paid: 'Paid',
    due: (date) => `Due ${date}`,
    terms: (url) => `Our terms of travel and your rights: ${url}`,
  },
  nb: {
    subject: (number) => `Bestilling ${number} er bekreftet`,
    thanks:
      'Takk for at du reiser med Solferd. Logg inn i appen med bestillingsnummeret og denne e-postadressen for å følge reisen.',
    number: 'Bestillingsnummer',
    trip: 'Reise',
    dates: 'Reiseperiode',
    room: 'Overnatting',
    travellers: 'Reisende',
    out: 'Utreise',
    home: 'Hjemreise',
    total: 'Totalpris',
    paid: 'Betalt',
    due: (date) => `Forfaller ${date}`,
    terms: (url) => `Reisevilkårene våre og rettighetene dine: ${url}`,
  },
};

export function confirmationMail(booking, termsUrl) {
  const texts = TEXTS[booking.language];
  const date = (day) => formatDate(day, booking.language);
  const money = (amount) => formatMoney(amount, booking.language);
  const owed = outstandingAmount(booking);
  const filled = (rows) => rows.filter(([, value]) => value);

  return letter(texts.subject(booking.booking_number), [
    texts.thanks,
    filled([
      [texts.number, booking.booking_number],
      [texts.trip, `${booking.title} (${booking.destination_name})`],
      [texts.dates, `${date(booking.start_date)} – ${date(booking.end_date)}`],
      ...booking.flights.map((flight) => [
        texts[flight.direction],
        `${date(flight.date)}, ${timetableLine(flight)}`,
      ]),
      [texts.room, booking.room_type],
      [texts.travellers, booking.travellers.map(({ name }) => name).join(', ')],
    ]),
    filled([
      [texts.total, money(booking.total_amount)],
      [texts.paid, money(booking.paid_amount)],
      [texts.due(date(booking.balance_due_date)), owed && money(owed)],
    ]),
    texts.terms(termsUrl),
  ]);
}
