import {
  belongsInGuidebook,
  guidebookManifest,
  MANIFEST,
  MAX_GUIDEBOOK_BYTES,
} from '@solferd/rules/guidebook.js';
import JSZip from 'jszip';

import { failure } from '../../api/client';

export const DAMAGED = { code: 'guidebook_damaged' };
export const REFUSED = { code: 'guidebook_refused' };

/** An entry's true size, which a zip can lie about. Counting stops once it is past `limit`. */
const measure = (entry, limit) =>
  new Promise((resolve, reject) => {
    let size = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      size += chunk.length;
      if (size <= limit) return;
      stream.pause();
      resolve(size);
    });
    stream.on('end', () => resolve(size));
    stream.on('error', reject);
    stream.resume();
  });

async function check(bytes) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const entries = Object.values(zip.files).filter(({ dir }) => !dir);
  let room = MAX_GUIDEBOOK_BYTES;
  for (const entry of entries) {
    room -= await measure(entry, room);
    if (room < 0 || !belongsInGuidebook(entry.unsafeOriginalName)) throw failure(REFUSED);
  }

  const manifest = guidebookManifest.parse(JSON.parse(await zip.file(MANIFEST).async('string')));
  if (!Object.values(manifest.pictures).every((name) => zip.file(name))) throw failure(DAMAGED);
  return { manifest, entries };
}

/** A guidebook's `manifest` and jszip `entries`, once all of it has been checked. */
export const openZip = (bytes) =>
  check(bytes).catch((error) => {
    throw failure(error.problem ?? DAMAGED);
  });
