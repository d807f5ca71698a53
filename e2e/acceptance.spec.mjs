import { expect, test } from '@playwright/test';

import {
  dragDoor,
  getControl,
  getStoredPhotoSizes,
  getVisibleText,
  openScenario,
  openTab,
  pickJpeg,
  tapButtons,
  tapOption,
} from './support/app-page.mjs';

const GREEN = 'rgb(30, 107, 67)';
const RED = 'rgb(174, 50, 38)';

async function createFlatSite(page) {
  await tapButtons(page, 'New site', /^Name it/, 'Increase slope', 'Increase slope');
  await tapOption(page, '60–200 m');
  await tapButtons(page, 'Save');
  await getControl(page, 'Layout').waitFor();
}

function getScoreText(page, score) {
  return getControl(page, `Score ${score}`, 'img').getByText(String(score));
}

test('1. Empty start', async ({ page }) => {
  await openScenario(page, 'empty');
  await expect(getVisibleText(page, 'No sites yet')).toBeVisible();
  await expect(getControl(page, 'New site')).toBeVisible();
});

test('2. Flat, calm site', async ({ page }) => {
  await openScenario(page, 'empty');
  await createFlatSite(page);
  await expect(getScoreText(page, 100)).toHaveCSS('color', GREEN);
});

test('3. Penalties combine', async ({ page }) => {
  await openScenario(page, 'empty');
  await createFlatSite(page);
  await tapButtons(page, 'Edit', ...Array(6).fill('Increase slope'));
  await tapOption(page, 'Low point: yes');
  await tapOption(page, 'Dead trees: yes');
  await tapButtons(page, 'Save');
  await expect(page.getByRole('listitem')).toHaveText([
    /8° slope−20/,
    /Dead trees−20/,
    /Low point−15/,
  ]);
  await expect(getScoreText(page, 45)).toHaveCSS('color', RED);
});

test('4. Missing name', async ({ page }) => {
  await openScenario(page, 'empty');
  await tapButtons(page, 'New site');
  await page.getByLabel('Notes').scrollIntoViewIfNeeded();
  await tapButtons(page, 'Save');
  await expect(getVisibleText(page, 'Give this site a name.')).toBeInViewport();
  await page.reload();
  await expect(getVisibleText(page, 'No sites yet')).toBeVisible();
});

test('5. Door into the wind', async ({ page }) => {
  await openScenario(page, 'empty');
  await tapButtons(page, 'New site', /^Name it/, 'Wind from west', 'Save', 'Layout');
  await dragDoor(page, 0, -90);
  await expect(getVisibleText(page, 'Door faces into the wind')).toBeVisible();

  await page.reload();
  await tapButtons(page, /^Spot 1/, 'Layout');
  await expect(getVisibleText(page, '270° W')).toBeVisible();
  await dragDoor(page, 270, 90);
  await expect(getVisibleText(page, 'Door faces straight downwind – good')).toBeVisible();
});

test('6. Single active site', async ({ page }) => {
  await openScenario(page, 'sample');
  await tapButtons(page, /^Creek bend/, 'Set active', 'Back');
  await expect(getControl(page, /, Active$/)).toHaveText([/Creek bend/]);
  await tapButtons(page, 'Checklist');
  await expect(getVisibleText(page, 'Creek bend')).toBeVisible();
  await expect(getVisibleText(page, '0 of 15')).toBeVisible();
});

test('7. Checklist without an active site', async ({ page }) => {
  await openScenario(page, 'empty');
  await tapButtons(page, 'Checklist');
  await expect(getVisibleText(page, 'Mark a site active first')).toBeVisible();
});

test('8. Checklist persists', async ({ page }) => {
  await openScenario(page, 'sample');
  await tapButtons(page, /^Creek bend/, 'Set active', 'Checklist');
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).tap();
  await page.reload();
  await tapButtons(page, 'Checklist');
  await expect(getVisibleText(page, '3 of 15')).toBeVisible();
});

test('9. Area comparison', async ({ page }) => {
  await openScenario(page, 'empty');
  for (const [areaTag, ground] of [
    ['north fork', 'Snow'],
    ['north fork', 'Grass'],
    ['North Fork ', 'Mud'],
  ]) {
    await tapButtons(page, 'New site');
    await page.getByLabel('Name', { exact: true }).fill(ground);
    await page.getByLabel('Area', { exact: true }).fill(areaTag);
    await tapOption(page, ground);
    await tapButtons(page, 'Save', 'Back');
  }
  await tapOption(page, 'north fork, 3 sites');

  // The list recycles its rows, so their order on screen is not their order in the document.
  const getNamesFromTop = () =>
    getControl(page, /, score /).evaluateAll((cards) =>
      cards
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((card) => card.ariaLabel.split(',')[0]),
    );
  await expect.poll(getNamesFromTop).toEqual(['Grass', 'Snow', 'Mud']);
});

test('10. Camera denied', async ({ page }) => {
  await openScenario(page, 'camera-denied');
  await tapButtons(page, 'New site', 'Take photo with camera');
  await expect(getControl(page, 'Use the library')).toBeVisible();
  await tapButtons(page, /^Name it/, 'Save');
  await expect(getVisibleText(page, 'No photo')).toBeVisible();
});

test('11. Guide offline', async ({ page, context }) => {
  await openScenario(page, 'empty');
  await context.setOffline(true);
  await openTab(page, 'Field guide');
  await tapButtons(page, 'Frost hollows');
  await expect(getVisibleText(page, 'On the spot')).toBeVisible();
});

test('12. Delete the active site', async ({ page }) => {
  await openScenario(page, 'empty');
  await tapButtons(page, 'New site', /^Name it/);
  await pickJpeg(page);
  await getControl(page, 'Retake').waitFor();
  await tapButtons(page, 'Save', 'Set active', 'Delete site', 'Delete');
  await expect(getVisibleText(page, 'No sites yet')).toBeVisible();
  await expect.poll(() => getStoredPhotoSizes(page)).toEqual([]);
  await tapButtons(page, 'Checklist');
  await expect(getVisibleText(page, 'Mark a site active first')).toBeVisible();
});
