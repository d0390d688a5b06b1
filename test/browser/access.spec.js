import { AxeBuilder } from '@axe-core/playwright';

import { scenes } from '../screenshots/scenes.js';
import { attachApp } from '../support/app.js';
import { PHONE } from '../support/browser.js';
import { test as baseTest, expect } from '../support/fixtures.js';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const test = baseTest.extend({
  // Compiling the app in a new browser context takes longer than most scenes do.
  sharedApp: [
    async ({ browser, server, web }, use) => {
      const options = { ...PHONE, baseURL: web.url, reducedMotion: 'reduce' };
      const context = await browser.newContext(options);
      await use(await attachApp(context, server));
      await context.close();
    },
    { scope: 'worker' },
  ],
});

test.afterEach(async ({ sharedApp, server }) => {
  const consoleErrors = sharedApp.complaints.splice(0);
  server.clock.reset();
  await sharedApp.resetDevice();
  expect(consoleErrors, 'console errors and warnings').toEqual([]);
});

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_AA_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

for (const [name, openScene] of Object.entries(scenes)) {
  test(`${name} meets WCAG AA`, async ({ sharedApp, server }) => {
    await openScene({ app: sharedApp, server });
    expect(await findViolations(sharedApp.page)).toEqual([]);
  });
}
