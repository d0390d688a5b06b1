import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './support/browser.js';

export default defineConfig({
  globalSetup: './support/webBuild.js',
  testDir: 'browser',
  outputDir: 'output/results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
