import { test } from '../support/fixtures.js';
import { getSequenceTitle, sequences } from './scenes.js';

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

/** Saves the viewport, and for a screen that scrolls also its full height. */
async function captureScene(page, directory, sceneName) {
  await saveScreenshot(page, directory, sceneName);

  const overflowHeight = await page.evaluate(measureOverflowHeight);
  if (overflowHeight < MIN_OVERFLOW_HEIGHT) return;
  const viewport = page.viewportSize();
  const height = viewport.height + Math.min(overflowHeight, MAX_OVERFLOW_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await saveScreenshot(page, `${directory}-whole`, sceneName);
  await page.setViewportSize(viewport);
}

for (const sequence of sequences) {
  test(getSequenceTitle(sequence), async ({ app, server }, { project }) => {
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    for (const [sceneName, openScene] of Object.entries(sequence)) {
      await test.step(sceneName, () => openScene({ app, server }));
      await captureScene(app.page, project.name, sceneName);
    }
  });
}
