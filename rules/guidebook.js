// A guidebook travels as a zip: `manifest.json`, and the pictures that it names.
import { z } from 'zod';

import { LANGUAGES } from './languages.js';

export const GUIDEBOOK_FORMAT = 1;
export const MAX_GUIDEBOOK_BYTES = 30_000_000;
export const MANIFEST = 'manifest.json';

export const GUIDEBOOK_SECTIONS = ['beaches', 'restaurants', 'excursions', 'facts'];

/** The sections that `hasEntries`, and Facts, which every destination has. */
export const sectionsWhere = (hasEntries) =>
  GUIDEBOOK_SECTIONS.filter((section) => section === 'facts' || hasEntries(section));

const PICTURE_FILE = /^pictures\/\w+\.\w+$/;

export const belongsInGuidebook = (name) => name === MANIFEST || PICTURE_FILE.test(name);

const maybeText = z.string().nullable();

export const guidebookManifest = z.object({
  format: z.literal(GUIDEBOOK_FORMAT),
  version: z.string(),
  language: z.enum(LANGUAGES),
  destination_id: z.string(),
  title: z.string(),
  country: z.string(),
  intro: maybeText,
  photo_url: maybeText,
  practical: z.object({
    currency: maybeText,
    plugs: maybeText,
    emergency_number: maybeText,
    roaming: maybeText,
  }),
  entries: z.array(
    z.object({
      id: z.string(),
      section: z.enum(GUIDEBOOK_SECTIONS),
      title: z.string(),
      text: z.string(),
      photo_url: maybeText,
    }),
  ),
  // The file in the zip for each `photo_url`.
  pictures: z.record(z.string(), z.string().regex(PICTURE_FILE)),
});

/** "640 kB" or "2,4 MB", rounded up so that the room it names is enough. */
export function formatSize(bytes, language) {
  const kilobytes = Math.ceil(bytes / 1000);
  if (kilobytes < 1000) return `${kilobytes}\u00a0kB`;
  const megabytes = String(Math.ceil(kilobytes / 100) / 10);
  return `${language === 'nb' ? megabytes.replace('.', ',') : megabytes}\u00a0MB`;
}
