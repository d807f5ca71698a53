import { screen, within } from '@testing-library/react-native';

import { palettes } from '@/constants/theme';

import { buildAppState, buildSite } from './factories';
import {
  choose,
  getButton,
  getListedSiteNames,
  getScoreText,
  openSite,
  openTab,
  renderApp,
  restartApp,
  setSlope,
  tap,
  tickItems,
  type,
} from './render-app';

const activeState = [buildAppState({ activeSiteId: 'Larch bench' })];

test('1. Empty start', async () => {
  await renderApp();
  expect(screen.getByText('No sites yet')).toBeOnTheScreen();
  expect(getButton('New site')).toBeOnTheScreen();
});

test('2. Flat, calm site', async () => {
  await renderApp();
  await tap('New site');
  await type('Name', 'Larch bench');
  await setSlope(2);
  await choose('Calm', 'Grass', '60–200 m');
  await tap('Save');
  expect(screen.getByRole('heading', { name: 'Larch bench' })).toBeOnTheScreen();
  expect(getScoreText(100)).toHaveStyle({ color: palettes.light.success });
});

test('3. Penalties combine', async () => {
  await renderApp({ notebook: { sites: [buildSite({ slopeDeg: 2 })] } });
  await openSite();
  await tap('Edit');
  await setSlope(8);
  await choose('Low point: yes', 'Dead trees: yes');
  await tap('Save');
  expect(getScoreText(45)).toHaveStyle({ color: palettes.light.error });
  expect(screen.getAllByRole('listitem')).toHaveLength(3);
});

test('4. Missing name', async () => {
  const device = await renderApp();
  await tap('New site', 'Save');
  expect(screen.getByText('Give this site a name.')).toBeOnTheScreen();
  expect(device.getRecords('sites')).toEqual([]);
});

test('5. Door into the wind', async () => {
  await renderApp({
    notebook: { sites: [buildSite({ windFromDeg: 270, windStrength: 'moderate' })] },
  });
  await openSite();
  await tap('Layout', ...Array(6).fill('Turn 15° left'));
  expect(screen.getByText('Door faces into the wind')).toBeOnTheScreen();

  await tap(...Array(12).fill('Turn 15° right'));
  expect(screen.getByText('Door faces straight downwind – good')).toBeOnTheScreen();
});

test('6. Single active site', async () => {
  await renderApp({
    notebook: {
      sites: [buildSite({ name: 'A' }), buildSite({ name: 'B' })],
      appState: [buildAppState({ activeSiteId: 'A' })],
    },
  });
  await openSite('B');
  await tap('Set active', 'Back');
  expect(screen.getAllByText('Active')).toHaveLength(1);
  expect(within(getButton(/^B, score/)).getByText('Active')).toBeOnTheScreen();

  await tap('Checklist');
  expect(screen.getByText('B')).toBeOnTheScreen();
  expect(screen.getByText('0 of 15')).toBeOnTheScreen();
});

test('7. Checklist without an active site', async () => {
  await renderApp({ notebook: { sites: [buildSite()] } });
  await tap('Checklist');
  expect(screen.getByText('Mark a site active first')).toBeOnTheScreen();
});

test('8. Checklist persists', async () => {
  const device = await renderApp({ notebook: { sites: [buildSite()], appState: activeState } });
  await tap('Checklist');
  await tickItems(0, 5, 10);
  await restartApp(device);
  await tap('Checklist');
  expect(screen.getByText('3 of 15')).toBeOnTheScreen();
});

test('9. Area comparison', async () => {
  const sites = [
    buildSite({ name: 'Middle', areaTag: 'north fork', ground: 'snow' }),
    buildSite({ name: 'Worst', areaTag: 'north fork', ground: 'mud' }),
    buildSite({ name: 'Elsewhere', areaTag: 'Tarn Basin' }),
    buildSite({ name: 'Best', areaTag: 'North Fork ' }),
  ];
  await renderApp({ notebook: { sites } });
  await choose(/^north fork, 3 sites/i);
  expect(getListedSiteNames()).toEqual(['Best', 'Middle', 'Worst']);
});

test('10. Camera denied', async () => {
  const device = await renderApp();
  device.services.photoPicker.takePhoto = () =>
    Promise.reject(new Error('Camera permission status is denied'));
  await tap('New site', 'Take photo with camera');
  expect(getButton('Use the library')).toBeOnTheScreen();

  await tap('Name it Spot 1', 'Save');
  expect(device.getRecords('sites')).toMatchObject([{ name: 'Spot 1', photoUri: null }]);
});

test('11. Guide offline', async () => {
  const device = await renderApp();
  device.services.network.isOnline = async () => false;
  await openTab('Field guide');
  await tap('Frost hollows');
  expect(screen.getByRole('heading', { name: 'Frost hollows' })).toBeOnTheScreen();
  expect(screen.getByText('On the spot')).toBeOnTheScreen();
});

test('12. Delete the active site', async () => {
  const device = await renderApp({
    notebook: { sites: [buildSite({ photoUri: 'photos/a.jpg' })], appState: activeState },
  });
  await openSite();
  await tap('Delete site', 'Delete');
  expect(screen.getByText('No sites yet')).toBeOnTheScreen();
  expect(device.getRecords('appState')).toMatchObject([{ activeSiteId: null }]);
  expect(device.photos.size).toBe(0);
});
