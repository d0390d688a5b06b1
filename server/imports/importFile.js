import { readCell, textOf } from './cells.js';
import { BATCH_SIZE, importBatches } from './importRows.js';
import { createProblemList, quoted, Unreadable } from './problems.js';
import { columnNameOf, openSheet } from './sheets.js';

/** A column that we don't know is refused, since it may be a misspelt one that we do. */
function checkHeader(row, names, columns, ignored) {
  const problems = createProblemList();
  names.forEach((name, at) => {
    if (!name || ignored.includes(name)) return;
    if (names.indexOf(name) < at) problems.add(row, name, 'the header has this column twice');
    if (!Object.hasOwn(columns, name)) {
      problems.add(row, name, `there is no such column. Rename it, or add --ignore ${name}`);
    }
  });
  for (const [name, { optional }] of Object.entries(columns)) {
    if (!optional && !names.includes(name)) problems.add(row, name, 'the header lacks this column');
  }
  problems.refuseIfAny();
}

function valuesOf(cells, names, columns, ignored) {
  const values = {};
  cells.forEach((cell, at) => {
    const name = names[at];
    if (ignored.includes(name)) return;
    if (name) values[name] = readCell(columns[name], cell);
    else if (textOf(cell)) {
      values[`column ${at + 1}`] = new Unreadable(
        `${quoted(textOf(cell))} stands under no heading`,
      );
    }
  });
  return values;
}

async function* batchesOf({ rows, headerRow }, columns, ignored) {
  let [row, names, batch] = [0, [], []];
  for await (const cells of rows) {
    row += 1;
    if (row === headerRow) {
      names = cells.map(columnNameOf);
      checkHeader(row, names, columns, ignored);
    } else if (row > headerRow && cells.some(textOf)) {
      batch.push({ row, values: valuesOf(cells, names, columns, ignored) });
    }
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/** Imports the bytes of a CSV file, or of a workbook's `sheet`, less the columns in `ignore`. */
export async function importFile(context, kind, bytes, { sheet, ignore = [], ...options } = {}) {
  const table = await openSheet(bytes, kind.columns, sheet);
  const batches = batchesOf(table, kind.columns, ignore.map(columnNameOf));
  return importBatches(context, kind, batches, options);
}
