import { expect, test } from '../support/fixtures.js';
import { makeProduct } from '../support/products.js';
import { wizardIn } from '../support/wizard.js';

// A browser has no system text size, so this doubles every text, with none of the phones' caps.
function doubleText() {
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input')].filter(
    (text) => !text.dataset.doubled && !text.closest('[aria-hidden=true]'),
  );
  const sizes = texts
    .map((text) => getComputedStyle(text))
    .map(({ fontSize, lineHeight }) => [fontSize, lineHeight]);
  texts.forEach((text, at) => {
    [text.style.fontSize, text.style.lineHeight] = sizes[at].map(
      (size) => `${parseFloat(size) * 2}px`,
    );
    text.dataset.doubled = 'true';
  });
}

const cutOff = () =>
  [...document.querySelectorAll('[data-doubled]:not(input):not([aria-hidden=true] *)')]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const clippedAmount =
        /\d\skr/.test(text.textContent) && text.scrollWidth > text.clientWidth + 1;
      return (
        clippedAmount || (!text.closest('[role=radiogroup]') && (left < 0 || right > innerWidth))
      );
    })
    .map((text) => text.textContent);

async function expectUsable({ page }) {
  await page.evaluate(doubleText);
  expect(await page.evaluate(cutOff)).toEqual([]);
  for (const role of ['textbox', 'radio', 'link', 'button']) {
    for (const control of await page.getByRole(role, { disabled: false }).all())
      await control.click({ trial: true });
  }
}

test('case 16: Sign In, the wizard and Payment work at 320 × 568 with text at 200 %', async ({
  newPhone,
  server,
}) => {
  const app = await newPhone({ viewport: { width: 320, height: 568 }, locale: 'nb-NO' });
  await app.open('/trip');
  await app.button(app.t('signIn.sendCode')).waitFor();
  await expectUsable(app);

  await wizardIn(app).fillUpTo('payment', await makeProduct(server), {
    afterEach: () => expectUsable(app),
  });
  await app.pay();
  await expect(app.button(app.t('payment.toMyTrip'))).toBeVisible();
});
