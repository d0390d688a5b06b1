import { createHash } from 'node:crypto';

import { GUIDEBOOK_FORMAT, MANIFEST, MAX_GUIDEBOOK_BYTES } from '@solferd/rules/guidebook.js';
import { chunk, compact, uniq } from 'es-toolkit';
import JSZip from 'jszip';

import { loadPicture } from './pictures.js';

const LOADS_AT_ONCE = 8;
// More than a picture's zip headers and its line in the manifest take.
const BYTES_AROUND_PICTURE = 2000;
// With a fixed date, the same content gives the same bytes.
const FILE_OPTIONS = { date: new Date('2000-01-01T00:00:00Z'), createFolders: false };

export const hashOf = (data) => createHash('sha256').update(data).digest('hex').slice(0, 20);

/** As many of the pictures as fit in `room`, each with its `url`, `bytes` and `file` name. */
async function gatherPictures(context, urls, room) {
  const gathered = [];
  let left = room;
  for (const batch of chunk(urls, LOADS_AT_ONCE)) {
    const loaded = await Promise.all(
      batch.map(async (url) => ({ url, ...(await loadPicture(context, url)) })),
    );
    for (const { url, bytes, format } of loaded) {
      if (!bytes || bytes.length > left) continue;
      left -= bytes.length;
      gathered.push({ url, bytes, file: `pictures/${hashOf(bytes)}.${format}` });
    }
  }
  return gathered;
}

/** The `zip`, its `version`, and whether it is `complete`, with every picture. */
export async function buildZip(context, content) {
  const urls = uniq(compact([content, ...content.entries].map(({ photo_url }) => photo_url)));
  const words = Buffer.byteLength(JSON.stringify(content)) + urls.length * BYTES_AROUND_PICTURE;
  const gathered = await gatherPictures(context, urls, MAX_GUIDEBOOK_BYTES - words);

  const pictures = Object.fromEntries(gathered.map(({ url, file }) => [url, file]));
  const pictured = (part) => (part.photo_url in pictures ? part : { ...part, photo_url: null });
  const manifest = {
    format: GUIDEBOOK_FORMAT,
    ...pictured(content),
    entries: content.entries.map(pictured),
    pictures,
  };
  const version = hashOf(JSON.stringify(manifest));

  const archive = new JSZip();
  archive.file(MANIFEST, Buffer.from(JSON.stringify({ version, ...manifest })), FILE_OPTIONS);
  for (const { file, bytes } of gathered) archive.file(file, bytes, FILE_OPTIONS);
  // Pictures are compressed already. Uncompressed, the size is also the room that a phone needs.
  const zip = await archive.generateAsync({ type: 'nodebuffer', compression: 'STORE' });
  return { version, zip, complete: gathered.length === urls.length };
}
