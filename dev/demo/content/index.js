import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

const LISTS =
  /^(aliases|airport_city|also_from|air_c|sea_c|facilities|facts_..|months|names|scenes|settings|streets|themes|weekdays|words)$/;
const DIGITS_AS_TEXT = 'emergency_number';

const read = (file) => readFileSync(new URL(file, import.meta.url), 'utf8');
const typed = (text) => (/^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text);

function cast(text, { header, column }) {
  if (header || column === DIGITS_AS_TEXT) return text;
  if (text === '') return undefined;
  return LISTS.test(column) ? text.split('|').map(typed) : typed(text);
}

/** The rows of a CSV file in this folder. An empty English cell means "as in Bokmål". */
export const readTable = (name) =>
  parse(read(`${name}.csv`), { delimiter: ';', columns: true, cast });

export const readJson = (name) => JSON.parse(read(`${name}.json`));
