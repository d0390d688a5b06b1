import 'intl-pluralrules';

import { languageFor, LANGUAGES } from '@solferd/rules/languages.js';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import booking from './texts/booking.json';
import chat from './texts/chat.json';
import common from './texts/common.json';
import excursions from './texts/excursions.json';
import explore from './texts/explore.json';
import guidebook from './texts/guidebook.json';
import lists from './texts/lists.json';
import notifications from './texts/notifications.json';
import payment from './texts/payment.json';
import plan from './texts/plan.json';
import privacy from './texts/privacy.json';
import profile from './texts/profile.json';
import seats from './texts/seats.json';
import signIn from './texts/signIn.json';
import taxFree from './texts/taxFree.json';
import tips from './texts/tips.json';
import trip from './texts/trip.json';

// Each file has a feature's texts in both languages. Their `errors` and `invalid` groups merge.
const TEXTS = [
  booking,
  chat,
  common,
  excursions,
  explore,
  guidebook,
  lists,
  notifications,
  payment,
  plan,
  privacy,
  profile,
  seats,
  signIn,
  taxFree,
  tips,
  trip,
];

export const phoneLanguage = languageFor(getLocales()[0].languageTag);

export const i18n = createInstance().use(initReactI18next);

i18n.init({
  lng: phoneLanguage,
  fallbackLng: false,
  resources: {},
  interpolation: { escapeValue: false },
});

for (const texts of TEXTS) {
  for (const language of LANGUAGES)
    i18n.addResourceBundle(language, 'translation', texts[language], true);
}
