import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';

import { MAX_AMOUNT } from '@solferd/rules/limits.js';
import { formatMoney } from '@solferd/rules/money.js';
import { startTestServer } from '@solferd/test/support/server.js';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import writeWorkbook from 'write-excel-file/node';

import { readCell } from '../imports/cells.js';
import * as column from '../imports/columns.js';
import { importFile } from '../imports/importFile.js';
import { kinds } from '../imports/kinds/index.js';
import { withdrawals } from '../imports/withdrawals.js';
import { tripOf } from './support/ledger.js';
import { problemsOf } from './support/operator.js';

async function importSamples(context) {
  const counts = {};
  for (const [name, kind] of Object.entries(kinds)) {
    const sample = await readFile(new URL(`../../dev/samples/${name}.csv`, import.meta.url));
    counts[name] = await importFile(context, kind, sample);
  }
  return counts;
}

let server;
let firstCounts;
before(async () => {
  server = await startTestServer({
    prepare: async (context) => (firstCounts = await importSamples(context)),
  });
});
after(() => server.stop());

const load = (kind, content, options) =>
  importFile(server.context, kinds[kind], Buffer.from(content), options);

test('the samples make a whole trip, and a second run changes nothing', async () => {
  for (const [kind, { rows, changed }] of Object.entries(await importSamples(server.context))) {
    assert.deepEqual([firstCounts[kind].changed, changed], [rows, 0], kind);
  }
  const { booking, legs, hotel } = await tripOf(
    await server.signIn({ booking_number: '01234567', contact_email: 'bjorn@example.com' }),
  );
  assert.deepEqual([booking.total_amount, booking.paid_amount], [1_552_050, 400_000]);
  assert.deepEqual(
    [legs[0].scheduled_dep, legs[0].scheduled_arr, booking.departure_at],
    ['2032-07-03T04:05:00.000Z', '2032-07-03T07:40:00.000Z', '2032-07-03T04:45:00.000Z'],
  );
  assert.deepEqual(hotel.facilities, ['Pool', 'Breakfast', 'Wi-Fi']);
});

test("every encoding and separator of Excel's gives the same rows", async () => {
  const guide = {
    ref: 'B',
    name: 'Åse Bø – Næss',
    email: 'b@example.com',
    destination: 'skiathos',
  };
  await server.import('guides', [guide]);
  const encodings = [
    ['windows-1252'],
    ['utf-8'],
    ['utf-8', true],
    ['utf-16le', true],
    ['utf-16be', true],
  ];
  for (const [encoding, addBOM] of encodings) {
    for (const separator of ';,\t') {
      const text = [Object.keys(guide), Object.values(guide)]
        .map((row) => row.join(separator))
        .join('\r\n');
      assert.deepEqual(
        await load('guides', iconv.encode(text, encoding, { addBOM })),
        { rows: 1, changed: 0 },
        encoding,
      );
    }
  }
});

test('a file with a title, empty rows, its own column and a dropped zero reads as the clean one', async () => {
  const file =
    'Innbetalinger, januar;;\n\nPaid on;AMOUNT;Booking Number; Ref ;Merknad\n;;;;\n4.1.2027;kr 4\u00a0000,-;1234567;GIRO-55012;"ringt; ok"\n\n';
  let ignored;
  assert.deepEqual(await load('payments', file, { onIgnored: (names) => (ignored = names) }), {
    rows: 1,
    changed: 0,
  });
  assert.deepEqual(ignored, ['merknad']);
});

test("a workbook's numbers, dates and times read as the text of a CSV file does", async () => {
  const day = { value: new Date('2032-07-03'), type: Date, format: 'dd.mm.yyyy' };
  const time = { value: 11.75 / 24, type: Number, format: 'hh:mm' };
  const data = [
    ['Transport'],
    [],
    ['booking_number', 'direction', 'date', 'time', 'place_nb', 'place_en'],
    [1234567, 'Out', day, time, 'Buss 2 utenfor ankomsthallen', 'Bus 2 outside arrivals'],
  ];
  const workbook = (sheets) =>
    writeWorkbook(
      Object.entries(sheets).map(([sheet, rows]) => ({ sheet, data: rows })),
    ).toBuffer();

  assert.deepEqual(await load('transfers', await workbook({ Om: [['Les meg']], Juli: data })), {
    rows: 1,
    changed: 0,
  });
  const two = await workbook({ Juli: data, August: [...data, data[3]] });
  assert.deepEqual(await problemsOf(load('transfers', two)), [
    'Choose a sheet with --sheet: Juli, August.',
  ]);
  assert.match(
    (await problemsOf(load('transfers', two, { sheet: 'August' })))[0],
    /^Row 5, .*: row 4 has the same/,
  );
  assert.match(
    (await problemsOf(load('transfers', two.subarray(0, 500))))[0],
    /not an xlsx workbook/,
  );
});

test("every problem is named by the file's own row, and nothing is stored", async () => {
  const header = 'Innbetalinger\n\nref;booking_number;amount;paid_on';
  const good = 'A;1234567;100;03.07.2027';
  const rows = [
    'B;1234567;1.500;03/07/2027',
    '',
    'C;7654321;;31.02.2027',
    good,
    'D;1234567;1;03.07.27;50',
  ];
  assert.deepEqual(await problemsOf(load('payments', [header, good, ...rows].join('\n'))), [
    'Row 5, amount: "1.500" is ambiguous: its mark could be for thousands or decimals. Write thousands with a space.',
    'Row 5, paid_on: "03/07/2027" is ambiguous: it could be 3 July 2027 or 7 March 2027. Write 2027-07-03 or 2027-03-07.',
    'Row 7, amount: a value is missing.',
    'Row 7, paid_on: "31.02.2027" is not a date such as 2027-07-03, with the year in full.',
    'Row 7, booking_number: "07654321" is not among the imported bookings.',
    'Row 8, ref: row 4 has the same ref.',
    'Row 9, column 5: "50" stands under no heading.',
    'Row 9, paid_on: "03.07.27" is not a date such as 2027-07-03, with the year in full.',
  ]);
  assert.equal((await load('payments', `${header}\n${good}`, { dryRun: true })).changed, 1);
});

test('a file with a faulty header or broken quoting says so', async () => {
  const cases = {
    'iata;city_nb;city_eng;iata': [
      'Row 1, iata: the header has this column twice.',
      'Row 1, city_eng: rename it if it is city_en, or else add --ignore city_eng.',
      'Row 1, time_zone: the header lacks this column.',
    ],
    '': ['None of the first 50 rows is a header with iata, city_nb, time_zone.'],
    'iata;city_nb;time_zone\n\nBOO;"Bodø;Europe/Oslo': [
      'Row 3, column 2: a quotation mark is unmatched.',
    ],
  };
  for (const [file, expected] of Object.entries(cases)) {
    assert.deepEqual(await problemsOf(load('airports', file)), expected);
  }
  const file = 'iata;city_nb;City Eng;time_zone\nBOO;Bodø;x;Europe/Oslo';
  assert.equal((await load('airports', file, { ignore: ['City Eng'] })).changed, 1);
});

test('cells are read as people write them', () => {
  const spellings = [
    [
      column.money,
      1_234_550,
      ['12 345,50', '12345.5', '12.345,50', '12,345.50', 'NOK 12345,5', 12345.5],
    ],
    [column.decimal(-90, 90), -15.581, ['-15,581', '−15.581']],
    [
      column.date,
      '2027-07-23',
      [
        '23.7.2027',
        '23/07/2027',
        '7/23/2027',
        '23. juli 2027',
        'July 23, 2027',
        '20270723',
        '2027-07-23 00:00:00',
      ],
    ],
    [column.date, '2027-05-03', ['03.05.2027', '3. mai 2027', '3 May 2027']],
    [column.time, '18:05', ['18.05', 'kl. 18.05', '18:05:00', '6:05 PM']],
    [column.instant, '2027-07-03T06:05:00', ['03.07.2027 06:05', '3.7.2027 kl. 6.05']],
    [
      column.instant,
      '2027-07-03T06:05:00+02:00',
      ['2027-07-03 06:05:00+02', '03.07.2027 06:05 +0200'],
    ],
    [column.flag, false, ['Nei', 'USANN', 0, false]],
    [column.bookingNumber, '01234567', [1234567, '1234567.0', '0123 4567', '="01234567"']],
    [column.listOf(column.integer(1, 99)), [15, 16], ['15|16', '15 | 16 |']],
    [column.ref, null, ['', ' ', 'NULL']],
  ];
  for (const [type, value, cells] of spellings) {
    for (const cell of cells) assert.deepEqual(readCell(type, cell), value, String(cell));
  }
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT), (amount) =>
      [formatMoney(amount, 'nb'), formatMoney(amount, 'en'), amount / 100].every(
        (cell) => readCell(column.money, cell) === amount,
      ),
    ),
    { seed: 2027, numRuns: 2000 },
  );
});

test('a cell that could be misread is refused', () => {
  const doubtful = [
    [column.money, ['12,345', '12 34', '1,2345', '€100', '1,5E+06', '-5']],
    [
      column.date,
      ['07.13.2027', '03-07-2027', '3. xyz 2027', '2027-07-03 23:00', '2027-07-033', 46571],
    ],
    [column.time, ['24:00', '6', '6.5']],
    [column.instant, ['03.07.2027', '03/07/2027 06:05', '03.07.2027 06:05 CET']],
    [column.ref, ['1,23457E+11', '#I/T', '#VERDI!', new Date(0)]],
  ];
  for (const [type, cells] of doubtful) {
    for (const cell of cells)
      assert.ok(type.schema.safeParse(readCell(type, cell)).error, String(cell));
  }
});

test("the docs list each kind's key and columns, in the order of import", async () => {
  const page = await readFile(new URL('../../docs/importing.md', import.meta.url), 'utf8');
  const tableUnder = (heading) =>
    page
      .split(`\n## ${heading}\n`)[1]
      .split('\n#')[0]
      .match(/^\| `.*/gm)
      .map((row) =>
        row
          .split('|')
          .slice(1, -1)
          .map((cell) => cell.match(/(?<=`)[\w-]+(?=`)/g) ?? []),
      );

  const expected = Object.entries(kinds).map(([name, kind]) => {
    const key = column.keyColumnsOf(kind);
    const rest = Object.keys(kind.columns).filter((other) => !key.includes(other));
    const isOptional = (other) => kind.columns[other].optional;
    return [[name], key, rest.filter((other) => !isOptional(other)), rest.filter(isOptional)];
  });
  assert.deepEqual(tableUnder('Kinds'), expected);
  assert.deepEqual(
    tableUnder('Withdrawing')
      .flatMap(([names]) => names)
      .sort(),
    Object.keys(withdrawals).sort(),
  );
});
