import { test } from '../support/fixtures.js';
import { scenes } from './scenes.js';

const LOCALES = { en: 'en-GB', nb: 'nb-NO' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const picturesLoaded = () =>
  [...document.images].every(
    (image) => image.complete || !image.checkVisibility() || image.loading === 'lazy',
  );

const hiddenHeight = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div:not([aria-hidden=true] *)')]
      .filter((box) => getComputedStyle(box).overflowY === 'auto')
      .map((box) => box.scrollHeight - box.clientHeight),
  );

for (const [name, reach] of Object.entries(scenes)) {
  for (const [language, locale] of Object.entries(LOCALES)) {
    for (const viewport of VIEWPORTS) {
      const variant = `${language}-${viewport.width}`;

      test(`${variant} ${name}`, async ({ newPhone, server }) => {
        const app = await newPhone({ locale, viewport, reducedMotion: 'reduce' });
        const { page } = app;
        async function capture(folder) {
          await page.waitForFunction(picturesLoaded);
          await page.waitForTimeout(250);
          await page.screenshot({ path: `output/screenshots/${folder}/${name}.png` });
        }

        await reach({ app, server });
        await capture(variant);

        const below = Math.min(2400, await page.evaluate(hiddenHeight));
        if (below < 40) return;
        await page.setViewportSize({ ...viewport, height: viewport.height + below });
        await capture(`${variant}-whole`);
      });
    }
  }
}
