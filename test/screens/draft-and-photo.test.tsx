import { screen } from '@testing-library/react-native';

import { buildSite } from '../factories';
import {
  advanceTime,
  getButton,
  openSite,
  renderApp,
  restartApp,
  setAppState,
  tap,
  type,
} from '../render-app';

describe('leaving the form', () => {
  test('asks first when there are changes', async () => {
    await renderApp();
    await tap('New site', 'Name it Spot 1', 'Cancel', 'Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spot 1');
  });

  test('does not ask when only the automatic position arrived', async () => {
    await renderApp();
    await tap('New site');
    await advanceTime(500);
    await tap('Cancel');
    expect(screen.getByText('No sites yet')).toBeOnTheScreen();
  });

  test('Discard removes the draft and its photo', async () => {
    const device = await renderApp();
    await tap('New site', 'Choose from library', 'Cancel', 'Discard');
    await advanceTime(1000);
    expect([...device.getRecords('draft'), ...device.photos]).toEqual([]);
  });

  test('a discarded edit keeps the original photo only', async () => {
    const device = await renderApp({
      notebook: { sites: [buildSite({ photoUri: 'photos/old.jpg' })] },
    });
    await openSite();
    await tap('Edit', 'Retake', 'Cancel', 'Discard');
    expect([...device.photos]).toEqual(['photos/old.jpg']);
  });
});

describe('after the app is killed', () => {
  test('the draft returns with its photo', async () => {
    const device = await renderApp();
    await tap('New site', 'Choose from library');
    await type('Name', 'Half written');
    await advanceTime(500);
    await restartApp(device);
    await tap('Save');
    expect(device.getRecords('sites')).toMatchObject([
      { name: 'Half written', photoUri: [...device.photos][0] },
    ]);
  });

  test('the last keystroke before the background is kept', async () => {
    const device = await renderApp();
    await tap('New site');
    await type('Notes', 'Last word');
    await setAppState('background');
    await restartApp(device);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Last word');
  });

  test('a photo taken meanwhile is collected', async () => {
    const device = await renderApp();
    device.services.photoPicker.takePhoto = () => new Promise(() => {});
    device.services.photoPicker.getPendingPhoto = async () => 'file:///cache/pending.jpg';
    await tap('New site', 'Take photo with camera');
    await restartApp(device);
    expect(getButton('Retake')).toBeOnTheScreen();
  });

  test('a restored edit saves to the same site', async () => {
    const device = await renderApp({ notebook: { sites: [buildSite()] } });
    await openSite();
    await tap('Edit');
    await type('Name', 'Renamed');
    await advanceTime(500);
    await restartApp(device);
    await tap('Save');
    expect(screen.getByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
    expect(device.getRecords('sites')).toHaveLength(1);
  });

  test.each([
    ['an untouched form', []],
    ['a saved form', ['Name it Spot 1', 'Save']],
  ])('%s does not reopen', async (_, buttonNames) => {
    const device = await renderApp();
    await tap('New site', ...buttonNames);
    await advanceTime(1000);
    await restartApp(device);
    expect(screen.getByRole('heading', { name: 'Shelf' })).toBeOnTheScreen();
  });
});

describe('photo', () => {
  test('a failed copy says "Photo not saved" and the site still saves', async () => {
    const device = await renderApp();
    device.services.photoFiles.savePhoto = () => Promise.reject(new Error('ENOSPC'));
    await tap('New site', 'Name it Spot 1', 'Choose from library');
    expect(screen.getByText('Photo not saved')).toBeOnTheScreen();
    await tap('Save');
    expect(device.getRecords('sites')).toMatchObject([{ name: 'Spot 1', photoUri: null }]);
  });

  test.each([
    ['photoPicker', 'choosePhoto'],
    ['photoFiles', 'savePhoto'],
  ])('Save waits for %s.%s', async (serviceName, methodName) => {
    const device = await renderApp();
    device.services[serviceName][methodName] = () => new Promise(() => {});
    await tap('New site', 'Choose from library');
    expect(getButton('Save')).toBeDisabled();
  });

  test('retaking leaves one file', async () => {
    const device = await renderApp({
      notebook: { sites: [buildSite({ photoUri: 'photos/old.jpg' })] },
    });
    await openSite();
    await tap('Edit', 'Retake', 'Retake', 'Save');
    expect([...device.photos]).toEqual([device.getRecords('sites')[0].photoUri]);
  });
});
