import { screen } from '@testing-library/react-native';

import { palettes } from '@/constants/theme';

import { buildAppState, buildSite } from '../factories';
import { createFakeDevice } from '../fake-services';
import { choose, launchApp, openTab, press, renderApp, restartApp, tap } from '../render-app';

async function openSettings(notebook) {
  const device = createFakeDevice({ notebook });
  device.services.locale.getUnits = () => 'imperial';
  await launchApp(device);
  await openTab('Settings');
  return device;
}

test('units follow the locale until the user chooses', async () => {
  await openSettings();
  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

test('chosen units survive a restart', async () => {
  const device = await openSettings();
  await choose('Metric');
  await restartApp(device);
  await openTab('Settings');
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('the wind hint can be switched on', async () => {
  const device = await openSettings();
  await press(screen.getByRole('switch', { checked: false }));
  expect(device.getRecords('appState')).toMatchObject([{ windHintEnabled: true }]);
});

test('the red light also darkens the native keyboard', async () => {
  const device = await openSettings();
  await choose(/Red light/);
  expect(device.services.system.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the red light on the Shelf returns to the earlier appearance', async () => {
  await renderApp({ notebook: { appState: [buildAppState({ appearance: 'dark' })] } });
  await tap('Turn red light on');
  expect(screen.getByText('No sites yet')).toHaveStyle({ color: palettes.red.onSurface });
  await tap('Turn red light off');
  expect(screen.getByText('No sites yet')).toHaveStyle({ color: palettes.dark.onSurface });
});

describe('Delete all data', () => {
  const notebook = {
    sites: [buildSite({ photoUri: 'photos/a.jpg' }), buildSite({ name: 'Other' })],
  };

  test('says how much will go', async () => {
    await openSettings(notebook);
    await tap('Delete all data');
    expect(screen.getByText(/^2 sites and 1 photo will go/)).toBeOnTheScreen();
  });

  test('empties the Shelf', async () => {
    await openSettings(notebook);
    await tap('Delete all data', 'Delete everything');
    await openTab('Shelf');
    expect(screen.getByText('No sites yet')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const device = await openSettings(notebook);
    device.services.photoFiles.deleteAllPhotos = () => Promise.reject(new Error('EIO'));
    await tap('Delete all data', 'Delete everything');
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  });
});
