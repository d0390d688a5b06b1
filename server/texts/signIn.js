import { letter } from './letter.js';

const TEXTS = {
  en: {
    subject: (code) => `${code} is your Solferd code`,
    message: (code) => `Your Solferd code is ${code}. It is valid for 10 minutes.`,
    caution:
      'If you did not ask for it, you can ignore this e-mail. Never give the code to anyone.',
  },
  nb: {
    subject: (code) => `${code} er Solferd-koden din`,
    message: (code) => `Solferd-koden din er ${code}. Den er gyldig i 10 minutter.`,
    caution: 'Har du ikke bedt om den, kan du se bort fra denne e-posten. Ikke gi koden til andre.',
  },
};

export const codeSms = (code, language) => TEXTS[language].message(code);

export function codeMail(code, language) {
  const { subject, message, caution } = TEXTS[language];
  return letter(subject(code), [message(code), caution]);
}
