import { screen } from '@testing-library/react-native';

import { hangingWindHintSource, throwingWindHintSource } from '@/dev/fakes/wind-hint-sources';

import { buildAppState, buildLayout, buildSite, buildWindHour, POSITION } from '../factories';
import { createFakeDevice } from '../fake-services';
import { advanceTime, launchApp, openSite, press, tap } from '../render-app';

const site = buildSite({ ...POSITION, windFromDeg: 270, windStrength: 'light' });
const cachedHint = {
  siteId: site.id,
  fetchedAt: '2026-09-18T22:30:00.000Z',
  hours: [buildWindHour('2026-09-19T02:00-07:00', 90)],
};

async function openLayout(notebook = {}, services = {}) {
  const device = createFakeDevice({
    notebook: {
      sites: [site],
      layouts: [buildLayout({ tentRotationDeg: 90 })],
      appState: [buildAppState({ windHintEnabled: true })],
      ...notebook,
    },
  });
  Object.assign(device.services, services);
  await launchApp(device);
  await openSite();
  await tap('Layout');
  return device;
}

test('it is off by default', async () => {
  await openLayout({ appState: [] });
  expect(screen.queryByText('Overnight wind')).toBeNull();
});

test('a fresh forecast is summarized in one sentence', async () => {
  await openLayout();
  expect(screen.getByText('Wind turns toward the door around 2 am')).toBeOnTheScreen();
});

test('speeds follow the unit setting', async () => {
  await openLayout({ appState: [buildAppState({ windHintEnabled: true, units: 'imperial' })] });
  expect(
    screen.getByRole('checkbox', { name: /^Preview 8\spm: from the west, 9 mph, Good/ }),
  ).toBeOnTheScreen();
});

test('selecting an hour previews it without changing the site', async () => {
  const device = await openLayout();
  await press(screen.getByRole('checkbox', { name: /^Preview 3\sam/ }));
  expect(screen.getByRole('img', { name: /wind from the east/ })).toBeOnTheScreen();
  expect(device.getRecords('sites')).toEqual([site]);
});

test('a hanging source loads for 8 s, then is unavailable', async () => {
  await openLayout({}, { windHintSource: hangingWindHintSource });
  expect(screen.getByText('Checking the forecast…')).toBeOnTheScreen();
  await advanceTime(8100);
  expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
});

test('a failure keeps the cached hint and gives its age', async () => {
  await openLayout({ windHints: [cachedHint] }, { windHintSource: throwingWindHintSource });
  expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Saved forecast from 3 hours ago')).toBeOnTheScreen();
});

test('past hours are not shown as a forecast', async () => {
  const pastHint = { ...cachedHint, hours: [buildWindHour('2026-09-18T02:00-07:00')] };
  await openLayout({ windHints: [pastHint] }, { windHintSource: throwingWindHintSource });
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('offline is explained', async () => {
  await openLayout({}, { network: { isOnline: async () => false } });
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});

test('a site without a position is explained', async () => {
  await openLayout({ sites: [buildSite()] });
  expect(screen.getByText('This site has no position')).toBeOnTheScreen();
});
