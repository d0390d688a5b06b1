import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { runExpo } from '@solferd/dev/expo.js';
import express from 'express';

import { serve } from './serve.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../output/web', import.meta.url));
const AXE_DIRECTORY = fileURLToPath(new URL('.', import.meta.resolve('axe-core')));
const CACHE_OPTIONS = { immutable: true, maxAge: '1h' };

export const AXE_SCRIPT_PATH = '/axe.min.js';

/** Builds the app for the browser. `REUSE_BUILD=1` keeps the last build. */
export default async function buildWeb() {
  if (process.env.REUSE_BUILD) return;
  const options = ['--output-dir', OUTPUT_DIRECTORY, '--max-workers', availableParallelism()];
  const [exitCode] = await once(runExpo(['export', '--platform', 'web', ...options]), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

/** Serves the build and axe as cacheable files, so that Chromium compiles each only once. */
export const serveWeb = () =>
  serve(
    express().use(
      express.static(OUTPUT_DIRECTORY, CACHE_OPTIONS),
      express.static(AXE_DIRECTORY, CACHE_OPTIONS),
      (_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }),
    ),
  );
