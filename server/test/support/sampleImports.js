import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import { mapValues } from 'es-toolkit';

import { readCell } from '../../imports/cells.js';
import { kinds } from '../../imports/kinds/index.js';

const SAMPLES_DIRECTORY = new URL('../../../dev/samples/', import.meta.url);

/** Reads a kind's sample file as JSON rows with exactly `columns`. An absent column is null. */
export async function readSampleRows(kindName, columns) {
  const csv = await readFile(new URL(`${kindName}.csv`, SAMPLES_DIRECTORY));
  return parse(csv, { columns: true, delimiter: ';', bom: true }).map((cells) =>
    mapValues(columns, (column, name) => readCell(column, cells[name])),
  );
}

export async function importSamples(server) {
  for (const [kindName, { columns }] of Object.entries(kinds)) {
    await server.import(kindName, await readSampleRows(kindName, columns));
  }
}
