import { splitMinutes } from '@solferd/rules/countdown.js';
import { formatDate } from '@solferd/rules/dateText.js';
import { formatMoney } from '@solferd/rules/money.js';
import { localDate, localTime } from '@solferd/rules/zones.js';
import { useTranslation } from 'react-i18next';

const phoneZoneAt = (instant) => [{ from: 0, offset: -new Date(instant).getTimezoneOffset() }];

const unbroken = (fact) => (fact.length > 14 ? fact : fact.replaceAll(' ', '\u00a0'));

export function wordsFor(t, language) {
  const date = (day, style) => formatDate(day, language, style);

  return {
    t,
    language,
    money: (amount) => formatMoney(amount, language),
    decimal: (number) => String(number).replace('.', language === 'nb' ? ',' : '.'),
    degrees: (celsius) => `${Math.round(celsius)}°`.replace('-', '−'),
    /** Short facts on one line, leaving out the empty ones. A line breaks between them, not within. */
    facts: (...parts) => parts.filter(Boolean).map(unbroken).join('\u00a0· '),
    date,
    dateRange: (from, to) => `${date(from, 'short')} – ${date(to, 'short')} ${to.slice(0, 4)}`,

    /** An instant on a zone's clocks, or with no zone, on the phone's own. */
    time: (instant, zone = phoneZoneAt(instant)) => localTime(zone, instant),
    day: (instant, zone = phoneZoneAt(instant)) => date(localDate(zone, instant)),
    dateTime: (instant, zone = phoneZoneAt(instant)) =>
      t('common.dateTime', {
        date: date(localDate(zone, instant), 'dayMonth'),
        time: localTime(zone, instant),
      }),

    /** "5 h 45 min", "4 h" or "20 min". */
    duration(total) {
      return Object.entries(splitMinutes(total))
        .filter(([unit, count]) => count > 0 || (total === 0 && unit === 'minutes'))
        .map(([unit, count]) => `${count}\u00a0${t(`units.${unit}`)}`)
        .join(' ');
    },

    /** What to tell the user about a problem from the API. Its details can be used in the text. */
    explain: (problem) => t([`errors.${problem.code}`, 'errors.unknown'], { replace: problem }),
  };
}

/** `t`, and the ways to write money, dates and problems, in the chosen language. */
export function useWords() {
  const { t, i18n } = useTranslation();
  return wordsFor(t, i18n.language);
}
