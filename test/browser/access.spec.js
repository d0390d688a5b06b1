import { scenes } from '../screenshots/scenes.js';
import { expect, test } from '../support/fixtures.js';
import { AXE_SCRIPT_PATH } from '../support/webBuild.js';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

async function findViolations(page) {
  await page.addScriptTag({ url: AXE_SCRIPT_PATH });
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

test('the check reports text with too little contrast', async ({ app, server }) => {
  await scenes['sign-in']({ app, server });
  await app.text('Booking number').evaluate((label) => (label.style.color = 'silver'));

  expect(await findViolations(app.page)).toEqual([expect.stringMatching(/^color-contrast: /)]);
});

for (const [name, openScene] of Object.entries(scenes)) {
  test(`${name} meets WCAG AA`, async ({ app, server }) => {
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    await openScene({ app, server });
    expect(await findViolations(app.page)).toEqual([]);
  });
}
