import { readdirSync, readFileSync } from 'node:fs';

import { merge } from 'es-toolkit';

const FOLDER = new URL('../../mobile/src/i18n/texts/', import.meta.url);

export const textFiles = readdirSync(FOLDER).map((file) =>
  JSON.parse(readFileSync(new URL(file, FOLDER))),
);

/** All of the app's texts, by language. */
export const texts = textFiles.reduce((all, file) => merge(all, structuredClone(file)), {});
