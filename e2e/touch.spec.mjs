import { expect, test } from '@playwright/test';

import {
  createArc,
  createLine,
  dragDoor,
  dragThrough,
  getCenter,
  getControl,
  getStoredPhotoSizes,
  getVisibleText,
  openScenario,
  pickJpeg,
  tapButtons,
} from './support/app-page.mjs';

test.describe('site form', () => {
  test.beforeEach(async ({ page }) => {
    await openScenario(page, 'empty');
    await tapButtons(page, 'New site');
  });

  test('a site with a JPEG survives a reload', async ({ page }) => {
    await pickJpeg(page);
    await getControl(page, 'Retake').waitFor();
    await tapButtons(page, /^Name it/, 'Save');
    await getControl(page, 'Layout').waitFor();
    await page.reload();
    await tapButtons(page, /^Spot 1/);
    await expect(getControl(page, 'Photo of the site', 'img')).toHaveJSProperty(
      'naturalWidth',
      1600,
    );
  });

  test('a photo is stored as a 1,600 px JPEG with a thumbnail', async ({ page }) => {
    await pickJpeg(page);
    await expect
      .poll(() => getStoredPhotoSizes(page))
      .toEqual(['image/jpeg 1600×1200', 'image/jpeg 360×270']);
  });

  test('saving works offline', async ({ page, context }) => {
    await context.setOffline(true);
    await tapButtons(page, /^Name it/, 'Save');
    await expect(getControl(page, 'Spot 1', 'heading')).toBeVisible();
  });

  test.describe('dial', () => {
    let field;
    let center;

    test.beforeEach(async ({ page }) => {
      field = page.getByLabel('Downhill, in degrees');
      await field.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      const [north, south] = [
        await getCenter(getControl(page, 'Downhill north')),
        await getCenter(getControl(page, 'Downhill south')),
      ];
      center = { x: north.x, y: (north.y + south.y) / 2 };
    });

    test('dragging the knob sets the bearing without scrolling', async ({ page }) => {
      const boxBefore = await field.boundingBox();
      await dragThrough(page, createArc(center, 88, 0, 127));
      await expect(field).toHaveValue('127');
      expect(await field.boundingBox()).toEqual(boxBefore);
    });

    test('a scroll that starts on it keeps the bearing', async ({ page }) => {
      const { y } = await field.boundingBox();
      await dragThrough(page, createLine({ x: center.x + 64, y: center.y }, 0, -150));
      expect((await field.boundingBox()).y).toBeLessThan(y);
      await expect(field).toHaveValue('0');
    });
  });
});

test.describe('layout', () => {
  test.beforeEach(async ({ page }) => {
    await openScenario(page, 'sample');
    await tapButtons(page, /^Larch bench/, 'Layout');
  });

  test('the hint changes during a drag', async ({ page }) => {
    await dragDoor(page, 120, 270, {
      onBeforeRelease: () => expect(getVisibleText(page, 'Door faces into the wind')).toBeVisible(),
    });
  });

  test('dragging the tent turns it', async ({ page }) => {
    const center = await getCenter(page.getByRole('img', { name: /^Plan of the site/ }));
    await dragThrough(page, createArc(center, 40, 300, 345));
    await expect(getVisibleText(page, '165° S')).toBeVisible();
  });

  test('the handle drags from its new side after a flip', async ({ page }) => {
    await tapButtons(page, 'Flip door');
    await dragDoor(page, 300, 390);
    await expect(getVisibleText(page, '30° NE')).toBeVisible();
  });

  test('a dragged tree is in its new position after a reload', async ({ page }) => {
    await dragThrough(
      page,
      createLine(await getCenter(getControl(page, 'Tree 3, north-east of the tent')), -170, 160),
    );
    await page.reload();
    await tapButtons(page, /^Larch bench/, 'Layout');
    await expect(getControl(page, 'Tree 3, south-west of the tent')).toBeVisible();
  });
});
