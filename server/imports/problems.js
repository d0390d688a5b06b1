import { formatMoney } from '@solferd/rules/money.js';
import { isNil, sortBy } from 'es-toolkit';

import { Refusal } from '../refusal.js';
import { truncateText } from '../texts/truncate.js';
import { keyColumnsOf, storedNameOf } from './columns.js';

const MAX_PROBLEMS = 100;
const MAX_QUOTE_LENGTH = 60;

/** Stands in for the value of a cell that can't be read. Its message is the cause. */
export class Unreadable extends Error {}

export const quoted = (value) => truncateText(JSON.stringify(value), MAX_QUOTE_LENGTH);

export const importRefused = (message, details) =>
  new Refusal(422, 'import_refused', message, details);

/** Keeps the first problem of each cell, and refuses the import at once when it is full. */
export function createProblemList() {
  const found = [];

  function refuse(complete) {
    const problems = sortBy(found, ['row']);
    const lines = problems.map(({ row, column, cause }) => `Row ${row}, ${column}: ${cause}.`);
    if (!complete) lines.push(`The check stopped at ${MAX_PROBLEMS} problems.`);
    throw importRefused(lines.join('\n'), { problems, complete });
  }

  return {
    add(row, column, cause) {
      if (found.some((problem) => problem.row === row && problem.column === column)) return;
      if (found.length === MAX_PROBLEMS) refuse(false);
      found.push({ row, column, cause });
    },
    hasRow: (row) => found.some((problem) => problem.row === row),
    refuseIfAny: () => found.length > 0 && refuse(true),
  };
}

const EXPECTED = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  needs_8_digits: 'a booking number of 8 digits',
  not_a_date: 'a date such as 2027-07-03, with the year in full',
  not_a_time: 'a time such as 06:05',
  not_an_instant: 'a date and time such as 2027-07-03T06:05:00+02:00',
  not_a_time_zone: 'a time zone such as Europe/Athens',
  not_an_airport_code: 'an airport code such as OSL',
  not_an_email: 'an e-mail address',
  not_a_phone_number: 'a phone number. A foreign one starts with + or 00',
  not_a_media_address: 'an address that starts with https:// or /media/',
  not_a_number_to_dial: 'a number to dial, such as 112',
  not_a_seat: 'a seat such as 12A',
  not_seat_letters: 'seat letters with a space for each aisle, such as ABC DEF',
  unreadable_character: 'text that can be stored',
};

const UNITS = { string: ' characters', array: ' items' };

const isBlank = (value) => isNil(value) || (typeof value === 'string' && value.trim() === '');

// Arrays and objects are not serialized: deep nesting overflows JSON.stringify's stack.
function describeValue(value) {
  if (Array.isArray(value)) return 'a list';
  return typeof value === 'object' ? 'an object' : quoted(value);
}

/** Returns the operator-facing message for a zod `issue` with the cell value `input`. */
export function describeIssue(issue, column, input) {
  const value = issue.path.length > 0 ? input[issue.path[0]] : input;
  if (isBlank(value)) return 'a value is missing';
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    const limit = issue.maximum ?? issue.minimum;
    const size = column.cell === 'money' ? formatMoney(limit, 'en') : limit;
    const bound = issue.code === 'too_big' ? 'at most' : 'at least';
    return `it must be ${issue.exact ? 'exactly' : bound} ${size}${UNITS[issue.origin] ?? ''}`;
  }
  const expected = issue.values
    ? `one of ${issue.values.join(', ')}`
    : (EXPECTED[issue.message] ?? EXPECTED[issue.expected] ?? 'in the form that the column takes');
  return `${describeValue(value)} is not ${expected}`;
}

const DATABASE_CAUSES = {
  22003: 'it makes a number too large to store',
  23503: 'it is still in use',
  23505: 'something else already has this value',
};

/** The column and cause of an error that PostgreSQL blames on the data, or else nothing. */
export function faultInDatabase({ code, constraint = '', message }, kind) {
  if (!/^2[23]/.test(code)) return undefined;
  const named = Object.entries(kind.columns).find(([name, column]) =>
    constraint.includes(`_${storedNameOf(name, column)}_`),
  );
  return {
    column: named?.[0] ?? keyColumnsOf(kind).join(' and '),
    cause: DATABASE_CAUSES[code] ?? `the database refuses the row (${message})`,
  };
}
