import { test } from '../support/fixtures.js';
import { scenes } from './scenes.js';

const SETTLE_DELAY_MS = 250;
const MIN_OVERFLOW_HEIGHT = 40;
const MAX_OVERFLOW_HEIGHT = 2400;

const hasLoadedImages = () =>
  [...document.images].every(
    (image) => image.complete || !image.checkVisibility() || image.loading === 'lazy',
  );

const measureOverflowHeight = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div:not([aria-hidden=true] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight),
  );

async function saveScreenshot(page, directory, sceneName) {
  await page.waitForFunction(hasLoadedImages);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `output/screenshots/${directory}/${sceneName}.png` });
}

for (const [sceneName, openScene] of Object.entries(scenes)) {
  test(sceneName, async ({ app, server, deviceOptions: { viewport } }, { project }) => {
    const { page } = app;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openScene({ app, server });
    await saveScreenshot(page, project.name, sceneName);

    const overflowHeight = await page.evaluate(measureOverflowHeight);
    if (overflowHeight < MIN_OVERFLOW_HEIGHT) return;
    const height = viewport.height + Math.min(overflowHeight, MAX_OVERFLOW_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
    await saveScreenshot(page, `${project.name}-whole`, sceneName);
  });
}
