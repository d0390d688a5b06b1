import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { runExpo } from '@solferd/dev/expo.js';
import express from 'express';

import { serve } from './serve.js';

const FOLDER = fileURLToPath(new URL('../output/web', import.meta.url));

/** Builds the app for the browser. `REUSE_BUILD=1` keeps the last build. */
export default async function buildWeb() {
  if (process.env.REUSE_BUILD) return;
  const [code] = await once(
    runExpo(['export', '--platform', 'web', '--output-dir', FOLDER]),
    'exit',
  );
  if (code !== 0) throw new Error('The app could not be built for the browser');
}

export const serveWeb = () =>
  serve(
    express().use(express.static(FOLDER), (_request, response) =>
      response.sendFile('index.html', { root: FOLDER }),
    ),
  );
