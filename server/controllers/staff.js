import { keyBy } from 'es-toolkit';

import { upsertRows } from '../models/rows.js';
import { findStaff, suspendStaff } from '../models/staff.js';
import { endSessionsOf } from './sessions.js';

const keepsAccess = (before, guide) =>
  guide.active &&
  guide.email === before.email &&
  guide.guide_destination_id === before.guide_destination_id;

export async function saveGuides(tx, importedRecords, reject) {
  const storedGuides = await findStaff(tx.db);
  const storedById = keyBy(storedGuides, ({ id }) => id);
  // A removed guide regains access only through an explicit `active: true`.
  const records = importedRecords.map((record) => ({
    ...record,
    active: record.active ?? storedById[record.id]?.active ?? true,
  }));
  const incoming = keyBy(records, ({ id }) => id);
  const staff = storedGuides.filter(({ active }) => active);
  const leaving = staff
    .filter((before) => incoming[before.id] && !keepsAccess(before, incoming[before.id]))
    .map(({ id }) => id);
  const owners = new Map(
    staff.filter(({ id }) => !leaving.includes(id)).map(({ email, id }) => [email, id]),
  );

  const guides = records.filter((guide) => {
    if (!guide.active) return true;
    if (!owners.has(guide.email)) owners.set(guide.email, guide.id);
    const isOwn = owners.get(guide.email) === guide.id;
    if (!isOwn) reject(guide, 'email', `another active guide has the address ${guide.email}`);
    return isOwn;
  });

  // Their addresses come free first, so that others in the same import can take them over.
  await suspendStaff(tx.db, leaving);
  await endSessionsOf(tx, leaving);
  const saved = await upsertRows(
    tx.db,
    'users',
    guides.map(({ ref: _ref, email, ...guide }) => ({
      ...guide,
      role: 'guide',
      contact_email: email,
    })),
  );
  return [...new Set([...leaving, ...saved])];
}
