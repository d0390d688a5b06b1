import { AxeBuilder } from '@axe-core/playwright';

import { scenes } from '../screenshots/scenes.js';
import { expect, test } from '../support/fixtures.js';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const [name, reach] of Object.entries(scenes)) {
  test(`${name} meets WCAG AA`, async ({ newPhone, server }) => {
    const app = await newPhone({ reducedMotion: 'reduce' });
    await reach({ app, server });
    const { violations } = await new AxeBuilder({ page: app.page })
      .withTags(WCAG_AA)
      .setLegacyMode()
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      ),
    ).toEqual([]);
  });
}
