import { DAY, MINUTE, msOf } from '@solferd/rules/dates.js';
import { compact, uniq } from 'es-toolkit';
import moment from 'moment-timezone';

import { idFor } from '../models/ids.js';
import { findReferenced } from '../models/imports.js';
import { keyColumnsOf, storedNameOf } from './columns.js';
import { describeIssue, quoted, Unreadable } from './problems.js';

const HAS_OFFSET = /T.*[Z+-]/;

/** Two in the hour that the clocks show twice, and none in the hour that they skip. */
function instantsAt(localTime, zoneName) {
  const zone = moment.tz.zone(zoneName);
  const wall = msOf(`${localTime}Z`);
  const byOffsetAt = (instant) => wall + zone.utcOffset(instant) * MINUTE;
  return uniq([wall - DAY, wall + DAY].map(byOffsetAt)).filter((at) => byOffsetAt(at) === at);
}

/**
 * Answers a function that turns a batch of `{ row, values }` into `{ row, record }`, ready to
 * store. It leaves out the rows at fault, and adds all that is wrong with them to `problems`.
 */
export function createRecordReader(db, kind, problems) {
  const columns = Object.entries(kind.columns);
  const having = (trait) => columns.filter(([, column]) => column[trait]);
  const [zoned, checked] = [having('zoneOf'), having('fault')];
  const keyColumns = keyColumnsOf(kind).join(' and ');
  const firstRowOf = new Map();

  function parse({ row, values }) {
    const parsed = {};
    for (const [name, value] of Object.entries(values)) {
      if (value instanceof Unreadable) problems.add(row, name, value.message);
      else if (!Object.hasOwn(kind.columns, name))
        problems.add(row, name, 'there is no such column');
    }
    for (const [name, column] of columns) {
      const { data, error } = column.schema.safeParse(values[name]);
      if (error) problems.add(row, name, describeIssue(error.issues[0], column, values[name]));
      parsed[name] = data;
    }
    return { row, parsed, related: {} };
  }

  async function relate(entries, name, references) {
    const refs = uniq(compact(entries.map(({ parsed }) => parsed[name])));
    if (refs.length === 0) return;
    const rows = await findReferenced(db, references, refs);
    const found = new Map(rows.map((row) => [row.ref, row]));
    const among = references.table.replaceAll('_', ' ');
    for (const { row, parsed, related } of entries) {
      related[name] = found.get(parsed[name]);
      if (parsed[name] && !related[name]) {
        problems.add(row, name, `${quoted(parsed[name])} is not among the imported ${among}`);
      }
    }
  }

  function placeInTime({ row, parsed, related }) {
    for (const [name, { zoneOf }] of zoned) {
      const time = parsed[name];
      if (!time || HAS_OFFSET.test(time)) continue;
      const zone = zoneOf(related);
      const instants = zone ? instantsAt(time, zone) : [];
      parsed[name] = instants.length === 1 ? new Date(instants[0]).toISOString() : undefined;
      if (!zone || parsed[name]) continue;
      const what = instants.length === 0 ? 'never shows' : 'is ambiguous, as it shows twice';
      problems.add(row, name, `${time} ${what} on the clocks of ${zone}. Add its offset from UTC`);
    }
  }

  function check({ row, parsed, related }) {
    for (const [name, { references, fault }] of checked) {
      const cause = (references ? related : parsed)[name] && fault(parsed, related);
      if (cause) problems.add(row, name, cause);
    }
  }

  function toRecord({ parsed, related }) {
    const record = {};
    for (const [name, column] of columns) {
      const stored = storedNameOf(name, column);
      if (column.references) record[stored] = related[name]?.id ?? parsed[name];
      else if (column.translates) {
        const [nb, en] = [parsed[`${stored}_nb`], parsed[`${stored}_en`]];
        record[stored] = (nb ?? en) && { nb: nb ?? en, en: en ?? nb };
      } else record[stored] = parsed[name];
    }
    return record;
  }

  function identify(row, record) {
    const key = (kind.key ?? ['ref']).map((name) => record[name] ?? null);
    if (key.includes(null)) return;
    record.id = idFor(kind.table, ...key);
    const first = firstRowOf.get(record.id);
    if (first) problems.add(row, keyColumns, `row ${first} has the same ${keyColumns}`);
    else firstRowOf.set(record.id, row);
  }

  return async (batch) => {
    const entries = batch.map(parse);
    for (const [name, { references }] of having('references'))
      await relate(entries, name, references);
    return entries.flatMap((entry) => {
      placeInTime(entry);
      check(entry);
      const record = toRecord(entry);
      identify(entry.row, record);
      return problems.hasRow(entry.row) ? [] : { row: entry.row, record };
    });
  };
}
