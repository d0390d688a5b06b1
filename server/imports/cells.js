// Turns what a file holds into the values that JSON would bring. Text that fits no form here is
// passed on as it is, for the column's schema to refuse.
import { formatDate } from '@solferd/rules/dateText.js';
import { LANGUAGES } from '@solferd/rules/languages.js';
import { memoize, round, uniq } from 'es-toolkit';
import moment from 'moment-timezone';

import { quoted, Unreadable } from './problems.js';

const NOTHING = /^(|-|NULL|\\N|N\/A)$/i;
// Formula errors in English and Norwegian Excel, a too narrow column, and a number cut short.
const MANGLED = /^(#(N\/A|I\/T|[A-Z/0]+[!?]|#+)|\d([.,]\d+)?E\+\d+)$/;

function refuse(text, why) {
  throw new Unreadable(`${quoted(text)} ${why}`);
}

const GROUPED = /^([+-]?)(\d*|[1-9]\d{0,2}([\s.,'’])\d{3}(?:\3\d{3})*)(?:([.,])(\d+))?$/;
const THOUSANDS_OR_DECIMALS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

function readDecimal(text) {
  const [, sign, whole, groupMark, mark, decimals = 0] =
    text.replace(/^[−–]/, '-').match(GROUPED) ?? [];
  if (mark ? mark === groupMark : !whole) return text;
  return Number(`${sign}${whole.replace(/\D/g, '')}.${decimals}`);
}

function readNumber(text, cell) {
  if (typeof cell === 'number') return cell;
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    refuse(
      text,
      'is ambiguous: its mark could be for thousands or decimals. Write thousands with a space',
    );
  }
  return readDecimal(text);
}

function readMoney(text, cell) {
  const kroner = readNumber(
    text.replace(/^(kr\.?|NOK)\s*|([.,][-–])?\s*(kr\.?|NOK)?$/gi, ''),
    cell,
  );
  if (typeof kroner !== 'number') refuse(text, 'is not an amount in kroner such as 12 345,50');
  const amount = round(kroner * 100, 4);
  return Number.isInteger(amount) ? amount : refuse(text, 'has more than two decimals');
}

const DATE_FORMS = [
  [/^\d{4}\W\d+\W\d+$/, ['YYYY M D']],
  [/^\d+\. ?\d+\. ?\d{4}$/, ['D M YYYY']],
  [/^\d+[/-]\d+[/-]\d{4}$/, ['D M YYYY', 'M D YYYY']],
  [/^(19|20)\d{6}$/, ['YYYYMMDD']],
  [/^\d\d?\W+[a-z]+\W+\d{4}$/i, ['D MMM YYYY']],
  [/^[a-z]+\W+\d\d?\W+\d{4}$/i, ['MMM D YYYY']],
];

// moment would take a month that it doesn't know for January.
function isWhole(date) {
  const { unusedTokens, unusedInput } = date.parsingFlags();
  return date.isValid() && unusedTokens.length === 0 && !/\d/.test(unusedInput.join(''));
}

const readDate = memoize((text) => {
  const day = text.replace(/[T ]0?0[:.]00([:.]00(\.0+)?)?$/, '');
  const [, formats = []] = DATE_FORMS.find(([shape]) => shape.test(day)) ?? [];
  const dates = uniq(
    formats
      .flatMap((format) => LANGUAGES.map((language) => moment.utc(day, format, language)))
      .filter(isWhole)
      .map((date) => date.format('YYYY-MM-DD')),
  );
  if (dates.length > 1) {
    const readings = dates.map((date) => formatDate(date, 'en')).join(' or ');
    refuse(day, `is ambiguous: it could be ${readings}. Write ${dates.join(' or ')}`);
  }
  return dates[0] ?? text;
});

const CLOCK = [
  'HH:mm',
  'H:mm',
  'HH:mm:ss',
  'H:mm:ss',
  'h:mm A',
  'hh:mm A',
  'h:mm:ss A',
  'hh:mm:ss A',
];

const readClock = memoize((text) => {
  const clock = moment.utc(text.replaceAll('.', ':').replace(/\s/, ' '), CLOCK, true);
  return clock.isValid() && !text.startsWith('24') ? clock.format('HH:mm:ss') : undefined;
});

// A spreadsheet keeps a time of day as a moment on its day zero.
const readTime = (text) =>
  readClock(text.replace(/^(kl\.? ?|(1899-12-3.|1904-01-01) )/i, ''))?.slice(0, 5) ?? text;

const INSTANT =
  /^(.{8,}?)(?:T|,? +(?:kl\.? ?)?)(\d\d?[:.]\d\d(?:[:.]\d\d)?(?:\s[AP]M)?)(\.\d+)? ?(?:(Z|UTC)|([+-]\d\d):?(\d\d)?)?$/i;

function readInstant(text) {
  const [, day, time, fraction = '', utc, hours, minutes = '00'] = text.match(INSTANT) ?? [];
  if (!time || !readClock(time)) return text;
  const offset = hours ? `${hours}:${minutes}` : '';
  return `${readDate(day)}T${readClock(time)}${fraction}${utc ? 'Z' : offset}`;
}

function readFlag(text) {
  if (/^(ja?|y(es)?|sann|t(rue)?|1|x)$/i.test(text)) return true;
  return /^(n(ei|o)?|usann|f(alse)?|0)$/i.test(text) ? false : refuse(text, 'is not yes or no');
}

const READERS = {
  text: (text, cell) =>
    cell instanceof Date
      ? refuse(text, 'is a date. Format the cell as text, and type it again')
      : text,
  word: (text) => text.toLowerCase(),
  number: readNumber,
  // None of these columns reaches a thousand, so one mark is always for decimals.
  decimal: readDecimal,
  money: readMoney,
  flag: readFlag,
  date: (text) => readDate(text),
  time: readTime,
  instant: readInstant,
  'booking number'(text) {
    const number = readDecimal(text.replace(/^'|\s/g, ''));
    return Number.isInteger(number) && number > 0 ? String(number).padStart(8, '0') : text;
  },
  list: (text, _cell, { item }) => text.split(/[|\n]/).flatMap((part) => read(item, part) ?? []),
};

/** A workbook's dates have no zone, and can be a millisecond off. */
const dateAsText = (date) => moment.utc(date).add(500, 'ms').format('YYYY-MM-DD HH:mm:ss');

export const textOf = (cell) =>
  cell instanceof Date
    ? dateAsText(cell)
    : String(cell ?? '')
        .trim()
        .normalize()
        .replace(/\r\n?/g, '\n');

function read(column, cell) {
  // `="007"` is how a CSV file keeps Excel from dropping the zeros.
  const text = textOf(cell).replace(/^="(.*)"$/, '$1');
  if (NOTHING.test(text)) return null;
  if (MANGLED.test(text)) refuse(text, 'is what a spreadsheet shows in place of the real value');
  return READERS[column.cell](text, cell, column);
}

/** The cell's JSON value, or an `Unreadable`. */
export function readCell(column, cell) {
  try {
    return read(column, cell);
  } catch (error) {
    if (error instanceof Unreadable) return error;
    throw error;
  }
}
