// Every screen and state of the app, shared by the accessibility tests and the screenshot script.
import {
  getControl,
  openScenario,
  openTab,
  pickJpeg,
  tapButtons,
  tapOption,
  updateSimulator,
  updateStoredRecords,
} from './app-page.mjs';

const GUIDE_TOPICS = [
  'Wind corridors',
  'Frost hollows',
  'Night wind shifts',
  'Lightning',
  'Slope',
  'Water',
  'Leave-no-trace pitching',
  'Stakes and guylines',
  'The vestibule',
  'Morning breakdown',
];
const FIRST_SITE = /, score \d+.*Active$/;
const MEASURE = 'Lay phone down to measure';

// Each of these returns one step: a function of the page.
const tap =
  (...names) =>
  (page) =>
    tapButtons(page, ...names);
const choose = (name) => (page) => tapOption(page, name);
const goToTab = (name) => (page) => openTab(page, name);
const simulate = (changes) => (page) => updateSimulator(page, changes);
const type = (label, text) => (page) => page.getByLabel(label, { exact: true }).fill(text);
const skipTime = (durationMs) => (page) => page.clock.fastForward(durationMs);
const showText = (text) => (page) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoViewIfNeeded(true));
const patchRecords = (collectionName, changes) => (page) =>
  updateStoredRecords(page, collectionName, (records) =>
    records.map((record) => ({ ...record, ...changes })),
  );

const openLayout = tap(FIRST_SITE, 'Layout');

async function tickRemainingItems(page) {
  const unchecked = page.getByRole('checkbox', { checked: false });
  for (let count = await unchecked.count(); count > 0; count -= 1) {
    await unchecked.first().tap();
    await unchecked.nth(count - 1).waitFor({ state: 'detached' });
  }
}

async function cacheForecastAndGoOffline(page) {
  await showText('Updated')(page);
  await page.context().setOffline(true);
  await page.clock.fastForward('02:00:00');
  await tapButtons(page, 'Back', 'Layout');
}

/** Each value is a scenario name followed by the steps that reach the state. */
export const SCREEN_STATES = {
  'shelf-empty': ['empty'],
  shelf: ['sample'],
  'shelf-filtered': ['sample', choose(/^North Fork/)],
  'shelf-no-match': ['sample', type('Search sites', 'glacier')],
  'shelf-after-dark': ['sample', skipTime('03:00:00')],
  'shelf-no-position': ['sample', patchRecords('sites', { lat: null, lon: null })],
  'shelf-long-text': ['long-text'],
  'shelf-bad-record': ['bad-record'],
  'form-new': ['sample', tap('New site')],
  'form-edit': ['sample', tap(FIRST_SITE, 'Edit')],
  'form-wind': ['sample', tap(FIRST_SITE, 'Edit'), showText('How sheltered')],
  'form-long-text': ['long-text', tap(FIRST_SITE, 'Edit')],
  'form-errors': [
    'empty',
    tap('New site'),
    type('Area', 'x'.repeat(45)),
    choose('Strong'),
    type('Downhill, in degrees', '400'),
    choose('Dead trees: yes'),
    tap('Save'),
  ],
  'form-camera-denied': ['camera-denied', tap('New site', 'Take photo with camera')],
  'form-location-denied': [
    'location-denied',
    tap('New site', 'Add position'),
    showText('not allowed'),
  ],
  'form-location-off': ['location-off', tap('New site'), showText('switched off')],
  'form-location-timeout': [
    'silent-sensors',
    tap('New site'),
    showText('Finding position'),
    skipTime(31_000),
    showText('No position'),
  ],
  'form-compass-poor': ['poor-compass', tap('New site', 'Use compass'), showText('Low compass')],
  'form-compass-missing': ['no-sensors', tap('New site', 'Use compass'), showText('No compass')],
  'form-disk-full': [
    'disk-full',
    tap('New site', /^Name it/),
    pickJpeg,
    showText('Photo not saved'),
    tap('Save'),
  ],
  'form-discard': ['empty', tap('New site', /^Name it/, 'Cancel')],
  measure: [
    'empty',
    simulate({ posture: 'handHeld' }),
    tap('New site', MEASURE),
    showText('Falls to'),
  ],
  'measure-face-down': [
    'empty',
    simulate({ posture: 'faceDown' }),
    tap('New site', MEASURE),
    showText('Turn the phone'),
  ],
  'measure-too-steep': [
    'poor-compass',
    simulate({ slopeDeg: 52 }),
    tap('New site', MEASURE),
    showText('Over 45°'),
  ],
  'measure-replace': ['empty', tap('New site', 'Increase slope', MEASURE), showText('Got it')],
  'measure-no-compass': [
    'location-denied',
    tap('New site', MEASURE),
    showText('without a compass'),
  ],
  'measure-no-sensor': ['no-sensors', tap('New site', MEASURE)],
  calibrate: ['empty', goToTab('Settings'), tap(/Calibrate the level/), showText('Turn it half')],
  'calibrate-done': [
    'empty',
    goToTab('Settings'),
    tap(/Calibrate the level/),
    showText('Turn it half'),
    simulate({ headingDeg: 320 }),
    tap('I have turned it'),
    showText('Level calibrated'),
  ],
  detail: ['sample', tap(FIRST_SITE)],
  'detail-danger': ['sample', choose(/^Côte/), tap(/^Headland/)],
  'detail-no-photo': ['sample', choose(/^Côte/), tap(/^Dune hollow/)],
  'detail-capped': ['sample', choose(/^Tarn/), tap(/^Heather/)],
  'detail-long-text': ['long-text', tap(FIRST_SITE)],
  'detail-missing-photo': ['long-text', type('Search sites', 'family'), tap(/Family spot/)],
  'detail-way-back': ['sample', tap(FIRST_SITE, 'Way back here'), showText('A straight line')],
  'detail-delete': ['long-text', tap(FIRST_SITE, 'Delete site')],
  photo: ['sample', tap(FIRST_SITE, 'View photo')],
  layout: ['sample', openLayout],
  'layout-warning': ['sample', openLayout, tap('Flip door')],
  'layout-best-door': ['sample', openLayout, tap('Best door')],
  'layout-marker': ['sample', openLayout, tap(/^Tree 3/)],
  'layout-calm-level': ['sample', choose(/^Tarn/), tap(/^Heather/, 'Layout', 'Water')],
  'layout-20-trees': ['sample', openLayout, tap(...Array(17).fill('Add tree'))],
  'layout-save-failed': ['disk-full', openLayout, tap('Turn 15° left')],
  ...Object.fromEntries(
    ['grass', 'duff', 'sand', 'gravel', 'rock', 'snow', 'mud', 'grass'].map((ground, index) => [
      `layout-wind-${index * 45}`,
      [
        'sample',
        patchRecords('sites', {
          windFromDeg: index * 45,
          ground,
          windStrength: ['light', 'moderate', 'strong'][index % 3],
          waterType: ['stream', 'lake', 'pond'][index % 3],
        }),
        openLayout,
      ],
    ]),
  ),
  'wind-form': ['sample', openLayout, tap('Set wind')],
  forecast: ['forecast', openLayout, showText('Updated')],
  'forecast-preview': [
    'forecast',
    openLayout,
    (page) => getControl(page, /^Preview 2\sa/, 'checkbox').tap(),
  ],
  'forecast-loading': ['forecast-timeout', openLayout, showText('Checking')],
  'forecast-unavailable': ['forecast-error', openLayout, showText('Forecast unavailable')],
  'forecast-cached-offline': [
    'forecast',
    openLayout,
    cacheForecastAndGoOffline,
    showText('Saved forecast'),
  ],
  'forecast-no-position': [
    'forecast',
    choose(/^Tarn/),
    tap(/^Heather/, 'Layout'),
    showText('no position'),
  ],
  align: ['sample', openLayout, tap('Line it up'), showText('Turn 20')],
  'align-done': [
    'poor-compass',
    simulate({ headingDeg: 122 }),
    openLayout,
    tap('Line it up'),
    showText('Lined up'),
  ],
  'align-denied': ['location-denied', openLayout, tap('Line it up')],
  compare: ['sample', choose(/^North Fork/), tap('Compare')],
  'compare-long-text': ['long-text', choose(/^Upper Middle/), tap('Compare')],
  'compare-one-site': ['long-text', choose(/^وادي/), tap('Compare')],
  'compare-20-sites': [
    'large&sites=20',
    patchRecords('sites', { areaTag: 'Long Valley' }),
    choose(/^Long Valley/),
    tap('Compare'),
  ],
  checklist: ['sample', tap('Checklist')],
  'checklist-no-site': ['empty', tap('Checklist')],
  'checklist-finished': ['sample', tap('Checklist'), tickRemainingItems],
  'checklist-stale': ['sample', skipTime('23:00:00'), tap('Checklist')],
  'checklist-reset': ['sample', tap('Checklist', 'Reset')],
  guide: ['empty', goToTab('Field guide')],
  ...Object.fromEntries(
    GUIDE_TOPICS.map((title, index) => [
      `guide-topic-${index}`,
      ['empty', goToTab('Field guide'), tap(title)],
    ]),
  ),
  settings: ['sample', goToTab('Settings')],
  'settings-delete-all': ['sample', goToTab('Settings'), tap('Delete all data')],
  'error-read': ['storage-error'],
  'error-corrupt': ['corrupt'],
  'error-newer-version': ['newer-version'],
  'error-render': ['render-error', tap('New site')],
};

const ANIMATION_SETTLE_MS = 600;

export async function openScreenState(page, stateName, theme) {
  const [scenario, ...steps] = SCREEN_STATES[stateName];
  await openScenario(page, scenario, theme);
  for (const runStep of steps) await runStep(page);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
}
