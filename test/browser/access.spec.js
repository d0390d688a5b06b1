import { AxeBuilder } from '@axe-core/playwright';

import { scenes } from '../screenshots/scenes.js';
import { expect, test } from '../support/fixtures.js';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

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
  test(`${name} meets WCAG AA`, async ({ app, server }) => {
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    await openScene({ app, server });
    expect(await findViolations(app.page)).toEqual([]);
  });
}
