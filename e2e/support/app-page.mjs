import { Buffer } from 'node:buffer';

/** An evening 48 minutes before dark at the sample sites. */
const EVENING = new Date('2026-09-18T18:39:00-07:00');

/** Opens a development scenario in `theme`, with the clock running from a fixed evening. */
export async function openScenario(page, scenario, theme = 'light') {
  await page.clock.install({ time: EVENING });
  await page.emulateMedia({ colorScheme: theme === 'light' ? 'light' : 'dark' });
  await page.goto(`/?scenario=${scenario}`);
  await page.getByRole('heading').first().waitFor();
  if (theme === 'red') {
    await updateStoredRecords(page, 'appState', ([appState]) => [
      {
        activeSiteId: null,
        units: null,
        windHintEnabled: false,
        appearance: 'system',
        levelBias: null,
        ...appState,
        redLightEnabled: true,
      },
    ]);
  }
}

/** Rewrites a stored collection of the open scenario, then reloads the app. */
export async function updateStoredRecords(page, collectionName, update) {
  const key = await page.evaluate(
    (name) =>
      `${Object.keys(localStorage).find((storedKey) => !storedKey.includes('/'))}/leeside.${name}`,
    collectionName,
  );
  const text = await page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
  const data = update(text ? JSON.parse(text).data : []);
  await page.evaluate(
    (entry) => localStorage.setItem(...entry),
    [key, JSON.stringify({ version: 1, data })],
  );
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

/** Finds a control on the focused screen. A string `name` must match exactly. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Taps buttons in order. */
export async function tapButtons(page, ...names) {
  for (const name of names) await getControl(page, name).first().tap();
}

export async function tapOption(page, name) {
  await getControl(page, name, 'radio').tap();
}

export async function openTab(page, name) {
  await page.getByRole('tablist').getByLabel(name).tap();
}

export async function updateSimulator(page, changes) {
  await page.evaluate((state) => window.simulator.updateState(state), changes);
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns points on a circle around `center`, from one bearing to another. */
export function createArc(center, radius, fromDeg, toDeg, pointCount = 30) {
  return Array.from({ length: pointCount + 1 }, (_, index) => {
    const radians = ((fromDeg + ((toDeg - fromDeg) * index) / pointCount) * Math.PI) / 180;
    return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
  });
}

export function createLine(start, deltaX, deltaY, pointCount = 15) {
  return Array.from({ length: pointCount + 1 }, (_, index) => ({
    x: start.x + (deltaX * index) / pointCount,
    y: start.y + (deltaY * index) / pointCount,
  }));
}

/** Drags one finger through `points` with real touch events. */
export async function dragThrough(page, [start, ...points], onBeforeRelease) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [start]);
  for (const point of points) await dispatchTouch('touchMove', [point]);
  await onBeforeRelease?.();
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

/** Drags the door handle around the plan, starting from its current bearing `fromDeg`. */
export async function dragDoor(page, fromDeg, toDeg, { pointCount, onBeforeRelease } = {}) {
  const center = await getCenter(page.getByRole('img', { name: /^Plan of the site/ }));
  const handle = await getCenter(getControl(page, 'Door direction', 'slider'));
  const radius = Math.hypot(handle.x - center.x, handle.y - center.y);
  await dragThrough(page, createArc(center, radius, fromDeg, toDeg, pointCount), onBeforeRelease);
}

/** Picks a 2400×1800 JPEG through the button named `buttonName`. */
export async function pickJpeg(page, buttonName = 'Choose from library') {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    const context = canvas.getContext('2d');
    ['#CBD9DB', '#7F9C83', '#B9C08F'].forEach((color, index) => {
      context.fillStyle = color;
      context.fillRect(0, index * 600, 2400, 600);
    });
    return canvas.toDataURL('image/jpeg');
  });
  const fileChooser = page.waitForEvent('filechooser');
  await tapButtons(page, buttonName);
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  await (await fileChooser).setFiles({ name: 'clearing.jpg', mimeType: 'image/jpeg', buffer });
}

/** Returns the pixel size of each stored photo file, largest first. */
export function getStoredPhotoSizes(page) {
  return page.evaluate(async () => {
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('keyval-store'));
    const blobs = await awaitRequest(database.transaction('keyval').objectStore('keyval').getAll());
    blobs.sort((first, second) => second.size - first.size);
    const images = await Promise.all(blobs.map((blob) => createImageBitmap(blob)));
    return images.map(({ width, height }, index) => `${blobs[index].type} ${width}×${height}`);
  });
}
