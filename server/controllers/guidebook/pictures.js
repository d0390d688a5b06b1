import { readFile, realpath, stat } from 'node:fs/promises';
import { join, sep } from 'node:path';

import { MAX_PICTURE_BYTES, pictureFormat } from '@solferd/rules/pictures.js';

const MEDIA = /^\/media\/([^?#]*)/;

async function readMedia(mediaDir, name) {
  const folder = await realpath(mediaDir);
  const file = await realpath(join(folder, decodeURIComponent(name)));
  if (!file.startsWith(folder + sep)) throw new Error('It lies outside MEDIA_DIR');
  if ((await stat(file)).size > MAX_PICTURE_BYTES) throw new Error('It is too large');
  return readFile(file);
}

/** A picture's `bytes` and `format`. A guidebook does without one that can't be had. */
export async function loadPicture({ settings, pictures, log }, url) {
  try {
    const [, name] = url.match(MEDIA) ?? [];
    const bytes = await (name ? readMedia(settings.MEDIA_DIR, name) : pictures?.fetch(url));
    const format = bytes && pictureFormat(bytes);
    if (!format) throw new Error('It gave no picture');
    return { bytes, format };
  } catch (error) {
    log.warn({ err: error, url }, 'picture left out of guidebook');
    return undefined;
  }
}
