import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScreenState, SCREEN_STATES } from './support/screen-states.mjs';

const MIN_TARGET_SIZE = 48;
const DARK_BACKGROUND = 'rgb(18, 24, 21)';
const CONTROL_SELECTOR =
  'input, textarea, a, [role=button], [role=radio], [role=checkbox], [role=switch], [role=link], [role=slider]';

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            (control) =>
              control.checkVisibility({ visibilityProperty: true }) &&
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );
}

/** Counts the pixels with more green or blue, relative to red, than the red palette has. */
async function countNonRedPixels(page) {
  const screenshot = (await page.screenshot()).toString('base64');
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(
      await (await fetch(`data:image/png;base64,${base64}`)).blob(),
    );
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    let pixelCount = 0;
    for (let index = 0; index < data.length; index += 4) {
      if (Math.max(data[index + 1], data[index + 2]) > data[index] * 0.3 + 8) pixelCount += 1;
    }
    return pixelCount;
  }, screenshot);
}

/** The setting cannot be read in the first state; the others show a user's colour emoji. */
const STATES_WITHOUT_RED_CHECK = [
  'error-read',
  'shelf-long-text',
  'detail-missing-photo',
  'compare-one-site',
];

for (const stateName of Object.keys(SCREEN_STATES)) {
  test(`${stateName} is accessible in the light and dark themes`, async ({ page }) => {
    await openScreenState(page, stateName, 'light');
    expect.soft(await findSmallTargets(page)).toEqual([]);
    expect.soft(await findAxeViolations(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.locator('body')).toHaveCSS('background-color', DARK_BACKGROUND);
    expect.soft(await findAxeViolations(page)).toEqual([]);
  });

  test(`${stateName} is accessible and all red in the red theme`, async ({ page }) => {
    await openScreenState(page, stateName, 'red');
    expect.soft(await findAxeViolations(page)).toEqual([]);
    if (!STATES_WITHOUT_RED_CHECK.includes(stateName))
      expect.soft(await countNonRedPixels(page)).toBe(0);
  });
}
