// Renders the app icons in assets/ from the drawing below.
import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../e2e/support/chromium.mjs';

const PINE = '#14503C';
const PAPER = '#FAF8F2';

/** Wind passes over a tent whose door is on the lee side. Drawn in a 100×100 box. */
function drawMark({ wind, tent, shade }) {
  return `
    <g fill="none" stroke="${wind}" stroke-width="3.4" stroke-linecap="round">
      <path d="M15 47C29 47 33 27 53 27C63 27 69 32 76 32a5 5 0 1 0-4.6-7"/>
      <path d="M15 56h5c4 0 6-1.5 8.5-4.5"/>
      <path d="M18 75H84"/>
    </g>
    <path fill="${shade}" d="M25 70.5L43 41.5L60 38L42 70.5Z"/>
    <path fill="${tent}" d="M42 70.5L60 38L80 70.5H67.5L60.5 54L54 70.5Z"/>`;
}

const COLOR_MARK = drawMark({ wind: PAPER, tent: '#E8803F', shade: '#C4571F' });
const MONOCHROME_MARK = drawMark({ wind: '#000', tent: '#000', shade: '#0009' });

function scaleMark(mark, scale) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -49)">${mark}</g>`;
}

const ICONS = {
  'icon.png': `<rect width="100" height="100" fill="${PINE}"/>${scaleMark(COLOR_MARK, 1)}`,
  // Android crops an adaptive icon to a circle of 61% of its width.
  'adaptive-icon.png': scaleMark(COLOR_MARK, 0.66),
  'adaptive-icon-monochrome.png': scaleMark(MONOCHROME_MARK, 0.66),
  'splash-icon.png': `<circle cx="50" cy="50" r="50" fill="${PINE}"/>${scaleMark(COLOR_MARK, 0.92)}`,
};

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [fileName, drawing] of Object.entries(ICONS)) {
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
  );
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: fileName !== 'icon.png' });
}
await browser.close();
