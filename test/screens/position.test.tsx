import { screen } from '@testing-library/react-native';

import { buildSite, POSITION } from '../factories';
import {
  advanceTime,
  getButton,
  openSite,
  renderApp,
  restartApp,
  setAppState,
  tap,
} from '../render-app';

async function openNewForm(sensors, notebook) {
  const device = await renderApp({ sensors, notebook });
  await tap('New site');
  await advanceTime(300);
  return device;
}

test('a new site gets its position by itself', async () => {
  await openNewForm();
  expect(getButton('Position ±6 m. Remove')).toBeOnTheScreen();
});

test('without permission it waits for a tap', async () => {
  await openNewForm({ permission: 'undetermined' });
  await tap('Add position');
  await advanceTime(300);
  expect(getButton(/^Position ±/)).toBeOnTheScreen();
});

test('an edit never locates by itself', async () => {
  const device = await renderApp({ notebook: { sites: [buildSite()] } });
  await openSite();
  await tap('Edit');
  await advanceTime(300);
  await tap('Save');
  expect(device.getRecords('sites')).toMatchObject([{ lat: null }]);
});

test('a restored draft never locates by itself', async () => {
  const device = await openNewForm({ gps: 'silent' });
  await tap('Name it Spot 1');
  await advanceTime(500);
  device.simulator.updateState({ gps: 'working' });
  await restartApp(device);
  await advanceTime(300);
  expect(getButton('Add position')).toBeOnTheScreen();
});

test('a coarse fix is replaced by a better one', async () => {
  const device = await openNewForm({ accuracyM: 80 });
  device.simulator.updateState({ accuracyM: 9 });
  await advanceTime(300);
  expect(getButton(/^Position ±9 m/)).toBeOnTheScreen();
});

test.each([
  ['an equal', 80, 0],
  ['a late', 5, 16_000],
])('%s fix does not follow the user away', async (_, accuracyM, delayMs) => {
  const device = await openNewForm({ accuracyM: 80, lat: 37 });
  await advanceTime(delayMs);
  device.simulator.updateState({ accuracyM, lat: 38 });
  await advanceTime(300);
  await tap('Name it Spot 1', 'Save');
  expect(device.getRecords('sites')).toMatchObject([{ lat: 37 }]);
});

test('permission granted for a slope measurement also gives a position', async () => {
  await openNewForm({ permission: 'undetermined' });
  await tap('Lay phone down to measure');
  await advanceTime(4000);
  expect(getButton(/^Position ±/)).toBeOnTheScreen();
});

test('the way back stops locating on blur', async () => {
  const device = await renderApp({
    notebook: { sites: [buildSite(POSITION)] },
    sensors: { gps: 'silent' },
  });
  await openSite();
  await tap('Way back here', 'Layout');
  expect(device.simulator.getRunningSensorCount()).toBe(0);
});

test('a removed position does not return', async () => {
  await openNewForm({ accuracyM: 80 });
  await tap(/^Position ±80 m/);
  await advanceTime(1000);
  expect(getButton('Add position')).toBeOnTheScreen();
});

test('a stale fix is never attached', async () => {
  await openNewForm({ fixAgeMs: 600_000 });
  expect(getButton(/^Finding position/)).toBeOnTheScreen();
});

test('a fix long after the form was opened is not attached', async () => {
  const device = await openNewForm({ gps: 'silent' });
  await setAppState('background');
  jest.setSystemTime(Date.now() + 3_600_000);
  device.simulator.updateState({ gps: 'working' });
  await setAppState('active');
  await advanceTime(300);
  expect(getButton('Add position')).toBeOnTheScreen();
});

test('Save does not wait for a position', async () => {
  const device = await openNewForm({ gps: 'silent' });
  await tap('Name it Spot 1', 'Save');
  expect(device.getRecords('sites')).toMatchObject([{ lat: null, lon: null }]);
});

test.each([
  [{ permission: 'denied' }, 'Location is not allowed'],
  [{ isLocationEnabled: false }, 'Location is switched off'],
  [{ gps: 'silent' }, 'No position after 30 seconds'],
])('%j shows "%s"', async (sensors, expected) => {
  const device = await openNewForm({ permission: 'undetermined' });
  device.simulator.updateState(sensors);
  await tap('Add position');
  await advanceTime(30_000);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the area of a nearby site is the first suggestion', async () => {
  const sites = [
    buildSite({ name: 'Far', areaTag: 'Coast' }),
    buildSite({ areaTag: 'North Fork', ...POSITION }),
  ];
  await openNewForm({}, { sites });
  expect(screen.getAllByRole('button', { name: /^Area / })[0]).toHaveAccessibleName(
    'Area North Fork, nearby',
  );
});

test('Site detail gives the way back on request', async () => {
  await renderApp({
    notebook: { sites: [buildSite(POSITION)] },
    sensors: { lat: POSITION.lat - 0.003, lon: POSITION.lon },
  });
  await openSite();
  await tap('Way back here');
  await advanceTime(300);
  expect(screen.getByText('334 m to the north')).toBeOnTheScreen();
});
