import { Readable } from 'node:stream';

import { TextDecoder } from '@exodus/bytes/encoding.js';
import { parse } from 'csv-parse';
import { ensureString } from 'ensure-string';
import { maxBy, range } from 'es-toolkit';
import readWorkbook from 'read-excel-file/node';

import { textOf } from './cells.js';
import { importRefused } from './problems.js';

// Polyfill: Node 20's TextDecoder maps Windows-1252 bytes 0x80–0x9F (€, –, ’) to control characters.
globalThis.TextDecoder = TextDecoder;

const HEADER_WITHIN = 50;
const DELIMITERS = [';', ',', '\t', '|'];
const PIECE = 65_536;
const SIGNATURES = { xlsx: '504b0304', xls: 'd0cf11e0' };

/** `Booking number` names the column `booking_number`. */
export const columnNameOf = (heading) =>
  (
    textOf(heading)
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? []
  ).join('_');

/** The top row that names the most of `names`: its index and how many it names. */
function findHeader(rows, names) {
  const hits = rows
    .slice(0, HEADER_WITHIN)
    .map((cells) => cells.filter((cell) => names.includes(columnNameOf(cell))).length);
  const most = Math.max(0, ...hits);
  return { at: hits.indexOf(most), hits: most };
}

async function* csvRows(utf8, options) {
  // In pieces, so that only the rows being stored are in memory.
  const pieces = range(0, utf8.length, PIECE).map((at) => utf8.subarray(at, at + PIECE));
  const parser = parse({
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    ...options,
  });
  try {
    yield* Readable.from(pieces).pipe(parser);
  } catch (error) {
    throw importRefused(
      `Row ${error.records + 1}, column ${error.index + 1}: a quotation mark is unmatched.`,
    );
  }
}

async function openCsv(bytes, names) {
  const utf8 = Buffer.from(ensureString(bytes));
  const readings = DELIMITERS.map(async (delimiter) => {
    const top = csvRows(utf8.subarray(0, PIECE), {
      delimiter,
      to: HEADER_WITHIN,
      trim: false,
      skip_records_with_error: true,
    });
    return {
      ...findHeader(await Readable.from(top).toArray(), names),
      rows: csvRows(utf8, { delimiter }),
    };
  });
  return maxBy(await Promise.all(readings), ({ hits }) => hits);
}

async function openWorkbook(bytes, { names, required }, chosen) {
  const workbook = await readWorkbook(bytes).catch((error) => {
    throw importRefused(`The file is not an xlsx workbook that can be read (${error.message}).`);
  });
  const fitting = workbook.filter(({ sheet, data }) =>
    chosen ? sheet === chosen : findHeader(data, required).hits === required.length,
  );
  const sheets = fitting.length > 0 ? fitting : workbook;
  if (sheets.length > 1 || (chosen && fitting.length === 0)) {
    throw importRefused(
      `Choose a sheet with --sheet: ${sheets.map(({ sheet }) => sheet).join(', ')}.`,
    );
  }
  return { ...findHeader(sheets[0].data, names), rows: sheets[0].data };
}

/** The `rows` of a CSV file or a workbook, each a list of cells, and the number of its `headerRow`. */
export async function openSheet(bytes, columns, sheetName) {
  const names = Object.keys(columns);
  const required = names.filter((name) => !columns[name].optional);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === SIGNATURES.xls) {
    throw importRefused(
      'The workbook is in the old xls format, or has a password. Save it as xlsx or CSV.',
    );
  }
  const { rows, at, hits } = await (signature === SIGNATURES.xlsx
    ? openWorkbook(bytes, { names, required }, sheetName)
    : openCsv(bytes, names));
  if (hits === 0) {
    throw importRefused(
      `None of the first ${HEADER_WITHIN} rows is a header with ${required.join(', ')}.`,
    );
  }
  return { rows, headerRow: at + 1 };
}
