import { screen } from '@testing-library/react-native';

import { buildSite } from '../factories';
import { createFakeDevice } from '../fake-services';
import { getListedSiteNames, launchApp, renderApp, tap } from '../render-app';

const TRUNCATED = '{"version":1,"data":[{"id';

function launchWithValue(key, text) {
  const device = createFakeDevice({ notebook: { sites: [buildSite()] } });
  device.values.set(key, text);
  return launchApp(device);
}

test('a failed read shows an error, and Retry opens the notebook', async () => {
  const device = createFakeDevice({ notebook: { sites: [buildSite()] } });
  const getItem = jest
    .spyOn(device.services.storage, 'getItem')
    .mockRejectedValue(new Error('EIO'));
  await launchApp(device);
  expect(screen.getByText('Your notebook could not be opened')).toBeOnTheScreen();

  getItem.mockRestore();
  await tap('Retry');
  expect(getListedSiteNames()).toEqual(['Larch bench']);
});

test.each([TRUNCATED, '{"sites":[]}'])(
  'the corrupt value %s is an error, not an empty list',
  async (text) => {
    await launchWithValue('leeside.sites', text);
    expect(screen.getByText('Your sites could not be read')).toBeOnTheScreen();
  },
);

test.each(['layouts', 'appState'])(
  'corrupt %s can be set aside without losing anything',
  async (name) => {
    const device = await launchWithValue(`leeside.${name}`, TRUNCATED);
    await tap('Set aside and continue');
    expect(getListedSiteNames()).toEqual(['Larch bench']);
    expect([...device.values.values()]).toContain(TRUNCATED);
  },
);

test('a corrupt value stays in place when it cannot be copied', async () => {
  const device = await launchWithValue('leeside.sites', TRUNCATED);
  device.fillDisk();
  await tap('Set aside and continue');
  expect(device.values.get('leeside.sites')).toBe(TRUNCATED);
});

test('a newer version asks for an update and cannot be set aside', async () => {
  await launchWithValue('leeside.sites', '{"version":2,"data":[]}');
  expect(screen.getByText('Update Leeside to continue')).toBeOnTheScreen();
  expect(screen.queryByText('Set aside and continue')).toBeNull();
});

test('one bad record is reported while the others load', async () => {
  await renderApp({ notebook: { sites: [{ id: 'broken' }, buildSite()] } });
  expect(screen.getByText('1 saved item could not be read')).toBeOnTheScreen();
  expect(getListedSiteNames()).toEqual(['Larch bench']);
});

test('a render error shows a recovery screen that reopens the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await renderApp();
  device.services.locale.getUnits = () => {
    throw new Error('Injected getUnits failure');
  };
  await tap('New site', 'Reopen Leeside');
  expect(screen.getByRole('heading', { name: 'Shelf' })).toBeOnTheScreen();
});
