import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config.js';

const LOCALES = { en: 'en-GB', nb: 'nb-NO' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { deviceOptions: { locale, viewport } },
    })),
  ),
});
