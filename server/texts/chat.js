import { letter } from './letter.js';
import { truncateText } from './truncate.js';

const EXCERPT_LENGTH = 120;

const TEXTS = {
  en: {
    someone: 'A traveller',
    question: (name) => `${name} has a question`,
    reply: (name) => `${name} has answered`,
    notice: (name) => `Notice from ${name}`,
    overdue: (name) => `${name} has waited 30 minutes`,
    answerNow: 'Nobody has answered yet. Open the inbox in the Solferd app and reply now.',
    noGuides: 'Nobody has answered yet, and no guide is assigned to this destination.',
    destination: 'Destination',
    booking: 'Booking number',
    hotel: 'Hotel',
  },
  nb: {
    someone: 'En reisende',
    question: (name) => `${name} har et spørsmål`,
    reply: (name) => `${name} har svart`,
    notice: (name) => `Beskjed fra ${name}`,
    overdue: (name) => `${name} har ventet i 30 minutter`,
    answerNow: 'Ingen har svart ennå. Åpne innboksen i Solferd-appen og svar nå.',
    noGuides: 'Ingen har svart ennå, og reisemålet har ingen guide som kan svare.',
    destination: 'Reisemål',
    booking: 'Bestillingsnummer',
    hotel: 'Hotell',
  },
};

const headline = (kind, name, language) => TEXTS[language][kind](name ?? TEXTS[language].someone);

/** An alert's text. `kind` is 'question', 'reply' or 'notice'. */
export const messageAlert = (kind, name, text) => (language) => ({
  title: headline(kind, name, language),
  body: truncateText(text.replace(/\s+/g, ' '), EXCERPT_LENGTH),
});

export const escalationAlert = (name) => (language) => ({
  title: headline('overdue', name, language),
  body: TEXTS[language].answerNow,
});

/** The question itself stays out of the mail, where deleting one's data could not reach it. */
export function escalationMail(thread, { language, onDuty }) {
  const texts = TEXTS[language];
  const facts = [
    [texts.destination, thread.destination_name[language]],
    [texts.booking, thread.booking_number],
    [texts.hotel, thread.hotel_name],
  ];
  return letter(headline('overdue', thread.lead_name, language), [
    onDuty ? texts.noGuides : texts.answerNow,
    facts.filter(([, value]) => value),
  ]);
}
