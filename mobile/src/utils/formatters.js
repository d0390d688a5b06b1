import { splitMinutes } from '@solferd/rules/countdown.js';
import { daysBetween } from '@solferd/rules/dates.js';
import { formatDate, formatDateRange } from '@solferd/rules/dateText.js';
import { formatMoney } from '@solferd/rules/money.js';
import { localDate, localTime } from '@solferd/rules/zones.js';

const getDeviceZone = (instant) => [{ from: 0, offset: -new Date(instant).getTimezoneOffset() }];

const MAX_NO_WRAP_LENGTH = 14;

const preventWrap = (fact) =>
  fact.length > MAX_NO_WRAP_LENGTH ? fact : fact.replaceAll(' ', '\u00a0');

const joinDayToMonth = (dateText) => dateText.replace(/(\d\.?) /, '$1\u00a0');

/** `t`, and the formatters of money, dates and problems for `language`. */
export function createFormatters(t, language) {
  const date = (day, style) => joinDayToMonth(formatDate(day, language, style));

  return {
    t,
    language,
    money: (amount) => formatMoney(amount, language),
    decimal: (number) => String(number).replace('.', language === 'nb' ? ',' : '.'),
    degrees: (celsius) => `${Math.round(celsius)}°`.replace('-', '−'),
    /** Joins the non-empty `parts` with dots. A part up to MAX_NO_WRAP_LENGTH never wraps. */
    facts: (...parts) => parts.filter(Boolean).map(preventWrap).join('\u00a0· '),
    date,
    dateRange: (from, to) => formatDateRange(from, to, language),

    /** These three format `instant` in `zone`, which defaults to the device's time zone. */
    time: (instant, zone = getDeviceZone(instant)) => localTime(zone, instant),
    day: (instant, zone = getDeviceZone(instant)) => date(localDate(zone, instant)),
    dateTime: (instant, zone = getDeviceZone(instant)) =>
      t('common.dateTime', {
        date: date(localDate(zone, instant), 'dayMonth'),
        time: localTime(zone, instant),
      }),

    /** "Today" or "Tomorrow", or undefined for any other `day`. */
    formatRelativeDay(day, today) {
      const key = ['common.today', 'common.tomorrow'][daysBetween(today, day)];
      return key && t(key);
    },

    /** "5 h 45 min", "4 h" or "20 min". */
    duration(totalMinutes) {
      return Object.entries(splitMinutes(totalMinutes))
        .filter(([unit, count]) => count > 0 || (totalMinutes === 0 && unit === 'minutes'))
        .map(([unit, count]) => `${count}\u00a0${t(`units.${unit}`)}`)
        .join(' ');
    },

    /** The user-facing message for `problem.code`, interpolated with the fields of `problem`. */
    explain: (problem) => t([`errors.${problem.code}`, 'errors.unknown'], { replace: problem }),
  };
}
