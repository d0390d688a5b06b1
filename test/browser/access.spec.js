import { getSequenceTitle, sequences } from '../screenshots/scenes.js';
import { expect, test } from '../support/fixtures.js';
import { AXE_SCRIPT_PATH } from '../support/webBuild.js';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

async function findViolations(page) {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  if (!isAxeLoaded) await page.addScriptTag({ url: AXE_SCRIPT_PATH });
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

test('the check reports text with too little contrast', async ({ app }) => {
  await app.open('/sign-in');
  await app.text('Booking number').evaluate((label) => (label.style.color = 'silver'));

  expect(await findViolations(app.page)).toEqual([expect.stringMatching(/^color-contrast: /)]);
});

for (const sequence of sequences) {
  test(`WCAG AA: ${getSequenceTitle(sequence)}`, async ({ app, server }) => {
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    for (const [sceneName, openScene] of Object.entries(sequence)) {
      await test.step(sceneName, async () => {
        await openScene({ app, server });
        expect.soft(await findViolations(app.page)).toEqual([]);
      });
    }
  });
}
