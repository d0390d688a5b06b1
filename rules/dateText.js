import moment from 'moment';
import 'moment/locale/nb.js';

moment.updateLocale('nb', {
  weekdaysShort: ['søn.', 'man.', 'tir.', 'ons.', 'tor.', 'fre.', 'lør.'],
});
// Loading a locale makes it moment's default.
moment.locale('en');

const PATTERNS = {
  full: { en: 'D MMMM YYYY', nb: 'D. MMMM YYYY' },
  dayMonth: { en: 'D MMMM', nb: 'D. MMMM' },
  monthName: { en: 'MMMM', nb: 'MMMM' },
  short: { en: 'D MMM', nb: 'D. MMM' },
  shortWithYear: { en: 'D MMM YYYY', nb: 'D. MMM YYYY' },
  dayOfMonth: { en: 'D', nb: 'D.' },
  // These stand alone, and so begin with a capital in Bokmål too.
  heading: { en: 'dddd D MMMM', nb: 'dddd D. MMMM', capital: true },
  shortHeading: { en: 'ddd D MMM', nb: 'ddd D. MMM', capital: true },
  weekday: { en: 'dddd', nb: 'dddd', capital: true },
  month: { en: 'MMMM YYYY', nb: 'MMMM YYYY', capital: true },
};

/** A calendar date in words, such as `3. juli 2027`. */
export function formatDate(date, language, style = 'full') {
  const { [language]: pattern, capital } = PATTERNS[style];
  const words = moment.utc(date).locale(language).format(pattern);
  return capital ? words[0].toUpperCase() + words.slice(1) : words;
}

/** `3.–10. juli 2027` within one month, and otherwise `28. juni – 5. juli 2027`. */
export function formatDateRange(startDate, endDate, language) {
  const endText = formatDate(endDate, language, 'shortWithYear');
  if (startDate === endDate) return endText;
  if (moment.utc(startDate).isSame(moment.utc(endDate), 'month'))
    return `${formatDate(startDate, language, 'dayOfMonth')}–${endText}`;
  return `${formatDate(startDate, language, 'short')} – ${endText}`;
}
