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
  const recordsById = keyBy(records, ({ id }) => id);
  const activeGuides = storedGuides.filter(({ active }) => active);
  const revokedIds = activeGuides
    .filter((before) => recordsById[before.id] && !keepsAccess(before, recordsById[before.id]))
    .map(({ id }) => id);
  const guideIdsByEmail = new Map(
    activeGuides.filter(({ id }) => !revokedIds.includes(id)).map(({ email, id }) => [email, id]),
  );

  const acceptedGuides = records.filter((guide) => {
    if (!guide.active) return true;
    if (!guideIdsByEmail.has(guide.email)) guideIdsByEmail.set(guide.email, guide.id);
    const ownsEmail = guideIdsByEmail.get(guide.email) === guide.id;
    if (!ownsEmail) reject(guide, 'email', `another active guide has the address ${guide.email}`);
    return ownsEmail;
  });

  // Suspending first releases their e-mail addresses for other rows of the same import.
  await suspendStaff(tx.db, revokedIds);
  await endSessionsOf(tx, revokedIds);
  const savedIds = await upsertRows(
    tx.db,
    'users',
    acceptedGuides.map(({ ref: _ref, email, ...guide }) => ({
      ...guide,
      role: 'guide',
      contact_email: email,
    })),
  );
  return [...new Set([...revokedIds, ...savedIds])];
}
