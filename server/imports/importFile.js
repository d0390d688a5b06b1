import { compact, difference, intersection, partition } from 'es-toolkit';

import { readCell, textOf } from './cells.js';
import { BATCH_SIZE, importBatches } from './importRows.js';
import { createProblemList, quoted, Unreadable } from './problems.js';
import { columnNameOf, openSheet } from './sheets.js';

const stemsOf = (name) => name.split('_').map((word) => word.slice(0, 3));

/** Answers the headings to pass over. One that may be a misspelt column of ours is refused. */
function checkHeader(row, names, columns, ignore) {
  const problems = createProblemList();
  const [known, foreign] = partition(compact(names), (name) => Object.hasOwn(columns, name));
  const absent = difference(Object.keys(columns), known);
  known.forEach((name, at) => {
    if (known.indexOf(name) < at) problems.add(row, name, 'the header has this column twice');
  });
  for (const name of difference(foreign, ignore)) {
    const alike = absent.filter((ours) => intersection(stemsOf(ours), stemsOf(name)).length > 0);
    if (alike.length === 0) continue;
    problems.add(
      row,
      name,
      `rename it if it is ${alike.join(' or ')}, or else add --ignore ${name}`,
    );
  }
  for (const name of absent) {
    if (!columns[name].optional) problems.add(row, name, 'the header lacks this column');
  }
  problems.refuseIfAny();
  return foreign;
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

async function* batchesOf({ rows, headerRow }, columns, { ignore = [], onIgnored }) {
  let [row, names, ignored, batch] = [0, [], [], []];
  for await (const cells of rows) {
    row += 1;
    if (row === headerRow) {
      names = cells.map(columnNameOf);
      ignored = checkHeader(row, names, columns, ignore.map(columnNameOf));
      if (ignored.length > 0) onIgnored?.(ignored);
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

/** Imports a CSV file or a workbook. `options` are the command's, and its two callbacks. */
export async function importFile(context, kind, bytes, options = {}) {
  const sheet = await openSheet(bytes, kind.columns, options.sheet);
  return importBatches(context, kind, batchesOf(sheet, kind.columns, options), options);
}
