// An edition is a destination's guidebook in one language, as it was last built.
import { DAY, MINUTE } from '@solferd/rules/dates.js';
import { GUIDEBOOK_FORMAT, MAX_GUIDEBOOK_BYTES } from '@solferd/rules/guidebook.js';
import { LANGUAGES } from '@solferd/rules/languages.js';
import { countBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { touchContent } from '../../models/bookings.js';
import {
  findBookedDestinations,
  findGuidebook,
  findZip,
  recordGuidebookSize,
  saveEdition,
} from '../../models/guidebook.js';
import { fromNow } from '../../time.js';
import { buildZip, hashOf } from './zip.js';

const zipsByVersion = new LRUCache({
  maxSize: 2 * MAX_GUIDEBOOK_BYTES,
  sizeCalculation: (zip) => zip.length,
});

// A planeload that asks at the same moment shares one build.
const buildsUnderWay = new Map();

async function rebuild(context, content, source) {
  const { db } = context;
  const { destination_id, language } = content;
  const { version, zip, complete } = await buildZip(context, content);
  const rebuild_at = fromNow(context, complete ? DAY : 5 * MINUTE);
  await saveEdition(db, { destination_id, language, source, version, zip, rebuild_at });
  if (await recordGuidebookSize(db, destination_id)) await touchContent(db);
  return { version, size_bytes: zip.length };
}

async function currentEdition(context, destinationId, language) {
  const { content, stored } = await findGuidebook(context.db, destinationId, language);
  const source = hashOf(JSON.stringify([GUIDEBOOK_FORMAT, content]));
  const isCurrent = stored?.source === source && new Date(stored.rebuild_at) > context.clock.now();
  if (isCurrent) return { ...stored, content };

  if (!buildsUnderWay.has(source)) {
    const build = rebuild(context, content, source).finally(() => buildsUnderWay.delete(source));
    buildsUnderWay.set(source, build);
  }
  return { ...(await buildsUnderWay.get(source)), content };
}

export async function showGuidebook(context, { session: { destination_id }, language }) {
  const { version, size_bytes, content } = await currentEdition(context, destination_id, language);
  const sections = countBy(content.entries, ({ section }) => section);
  return { version, size_bytes, sections };
}

export async function sendGuidebook(context, { session: { destination_id }, language }) {
  const { version } = await currentEdition(context, destination_id, language);
  const name = `guidebook-${language}.zip`;
  if (zipsByVersion.has(version)) return { name, content: zipsByVersion.get(version) };

  const stored = await findZip(context.db, destination_id, language);
  zipsByVersion.set(stored.version, stored.zip);
  return { name, content: stored.zip };
}

/** Builds ahead for the places that people are going to, which keeps their sizes true as well. */
export async function refreshGuidebooks(context) {
  for (const { id } of await findBookedDestinations(context.db, context.clock.now())) {
    for (const language of LANGUAGES) await currentEdition(context, id, language);
  }
}
