import { test as base, expect } from '@playwright/test';
import { seedDemo } from '@solferd/dev/demo/index.js';
import sql from 'sql-template-tag';

import { attachApp } from './app.js';
import { PHONE } from './browser.js';
import { startTestServer } from './server.js';
import { serveWeb } from './webBuild.js';

export { expect };

const FOR_EACH_WORKER = { scope: 'worker', timeout: 180_000 };

/** Also deletes the forecasts and throttles, whose timestamps can now lie in the future. */
async function resetServerClock({ clock, context }) {
  clock.reset();
  await context.db.run(sql`delete from weather_days`);
  await context.db.run(sql`delete from throttles`);
}

export const test = base.extend({
  web: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const web = await serveWeb();
      await use(web);
      web.close();
    },
    FOR_EACH_WORKER,
  ],

  /** The worker's own server (see `startTestServer`), with the main demo destinations. */
  server: [
    async ({ web }, use) => {
      const server = await startTestServer({
        settings: { CORS_ORIGINS: web.url },
        prepare: (context) => seedDemo(context, { mainOnly: true }),
      });
      await use(server);
      await server.stop();
    },
    FOR_EACH_WORKER,
  ],

  /** Gives a freshly installed app on a phone of its own. It takes browser context options. */
  newPhone: async ({ browser, server, web }, use) => {
    const phones = [];
    await use(async (options) => {
      const phone = await attachApp(
        await browser.newContext({ baseURL: web.url, ...options }),
        server,
      );
      phones.push(phone);
      return phone;
    });
    await resetServerClock(server);
    const complaints = phones.flatMap((phone) => phone.complaints);
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(complaints, 'console errors and warnings').toEqual([]);
  },

  /** For tests that install a clock, an init script, a WebSocket route or a listener on the page. */
  isolatedApp: async ({ newPhone }, use) => use(await newPhone()),

  /** Browser context options for `app`, which override `PHONE`. */
  deviceOptions: [{}, { scope: 'worker', option: true }],

  workerApp: [
    async ({ browser, server, web, deviceOptions }, use) => {
      const context = await browser.newContext({ ...PHONE, ...deviceOptions, baseURL: web.url });
      await use(await attachApp(context, server));
      await context.close();
    },
    FOR_EACH_WORKER,
  ],

  /** A fresh install in the worker's own page, which saves compiling the app for every test. */
  app: async ({ workerApp, server }, use) => {
    await use(workerApp);
    const consoleErrors = workerApp.complaints.splice(0);
    await workerApp.resetDevice();
    await resetServerClock(server);
    expect(consoleErrors, 'console errors and warnings').toEqual([]);
  },
});
