import { LANGUAGES } from '@solferd/rules/languages.js';

export const inEachLanguage = (write) =>
  Object.fromEntries(LANGUAGES.map((language) => [language, write(language)]));
