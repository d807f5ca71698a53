// Writes screenshots/<device>-<theme>/<state>.png for review. A state that scrolls also gets a
// <state>-full.png. Options: --states <regex>, --devices <list>, --themes <list>.
import { chromium } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { getLaunchOptions, PHONE_CONTEXT } from '../e2e/support/chromium.mjs';
import { startPreviewServer } from '../e2e/support/preview-server.mjs';
import { openScreenState, SCREEN_STATES } from '../e2e/support/screen-states.mjs';

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  enlarged: {
    viewport: { width: 340, height: 760 },
    insets: { top: 24, bottom: 16 },
    fontScale: 2,
  },
};

const { values: options } = parseArgs({
  options: {
    states: { type: 'string', default: '' },
    devices: { type: 'string', default: Object.keys(DEVICES).join() },
    themes: { type: 'string', default: 'light,dark,red' },
  },
});

/** Runs in the page. A browser has no system font scale, so this applies one as a phone would. */
function enlargeText(fontScale) {
  const getMaxScale = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    }
    return fontScale;
  };
  for (const element of document.querySelectorAll('[dir=auto]')) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxScale(element));
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Runs in the page. Returns the height of the content that is scrolled out of view. */
function measureOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

async function takeScreenshot(browser, baseURL, { stateName, deviceName, theme }) {
  const { viewport, insets, fontScale } = DEVICES[deviceName];
  const context = await browser.newContext({
    ...PHONE_CONTEXT,
    baseURL,
    viewport,
    deviceScaleFactor: 2,
  });
  const page = await context.newPage();
  const path = `screenshots/${deviceName}-${theme}/${stateName}`;
  try {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await openScreenState(page, stateName, theme);
    if (fontScale) {
      await page.evaluate(enlargeText, fontScale);
      await page.waitForTimeout(200);
    }
    await page.screenshot({ path: `${path}.png` });

    const overflow = await page.evaluate(measureOverflow);
    if (overflow === 0) return;
    await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
    await page.waitForTimeout(200);
    await page.screenshot({ path: `${path}-full.png` });
  } catch (error) {
    console.error(`${path}: ${error.message.split('\n').slice(0, 4).join('\n')}`);
    process.exitCode = 1;
  } finally {
    await context.close();
  }
}

const jobs = Object.keys(SCREEN_STATES)
  .filter((stateName) => new RegExp(options.states).test(stateName))
  .flatMap((stateName) =>
    options.devices
      .split(',')
      .flatMap((deviceName) =>
        options.themes.split(',').map((theme) => ({ stateName, deviceName, theme })),
      ),
  );
console.log(`Capturing ${jobs.length} states into screenshots/`);

const { baseURL, stopServer } = await startPreviewServer();
const browser = await chromium.launch(getLaunchOptions());
await Promise.all(
  Array.from({ length: availableParallelism() }, async () => {
    while (jobs.length > 0) await takeScreenshot(browser, baseURL, jobs.shift());
  }),
);
await browser.close();
stopServer();
