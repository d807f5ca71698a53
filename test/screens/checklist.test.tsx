import { fireEvent, screen } from '@testing-library/react-native';

import { getHoursAgo } from '@/dev/sample-data/records';

import { buildAppState, buildSite, NOW } from '../factories';
import { advanceTime, renderApp, tap, tickItems } from '../render-app';

async function openChecklist({ checkedItemIds = [], ageHours = 0, siteId = 'Larch bench' } = {}) {
  const device = await renderApp({
    notebook: {
      sites: [buildSite({ slopeDeg: 5, slopeHeadingDeg: 135 })],
      appState: [buildAppState({ activeSiteId: 'Larch bench' })],
      checklists: [{ siteId, checkedItemIds, updatedAt: getHoursAgo(NOW, ageHours) }],
    },
  });
  await tap('Checklist');
  return device;
}

test('rapid ticks all persist on slow storage', async () => {
  const device = await openChecklist();
  const { setItem } = device.services.storage;
  device.services.storage.setItem = (...args) =>
    new Promise((resolve) => setTimeout(resolve, 40)).then(() => setItem(...args));
  screen.getAllByRole('checkbox').forEach((checkbox) => fireEvent.press(checkbox));
  await advanceTime(1000);
  expect(device.getRecords('checklists')[0].checkedItemIds).toHaveLength(15);
});

test('ticking everything shows the finished state', async () => {
  await openChecklist();
  await tickItems(...Array(15).keys());
  expect(screen.getByText('Ready for the night')).toBeOnTheScreen();
});

test('a second tap removes the tick', async () => {
  await openChecklist();
  await tickItems(0, 0);
  expect(screen.getByText('0 of 15')).toBeOnTheScreen();
});

test('a tick that fails to save is not shown as ticked', async () => {
  const device = await openChecklist();
  device.fillDisk();
  await tickItems(0);
  expect(screen.getByText('That change was not saved')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')[0]).not.toBeChecked();
});

test.each([
  ['Cancel', '1 of 15'],
  ['Clear ticks', '0 of 15'],
])('Reset, then %s, leaves %s', async (choice, expected) => {
  await openChecklist({ checkedItemIds: ['vents'] });
  await tap('Reset', choice);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('unknown item ids are not counted', async () => {
  await openChecklist({ checkedItemIds: ['vents', 'retired'] });
  expect(screen.getByText('1 of 15')).toBeOnTheScreen();
});

test('ticks of another site are not counted', async () => {
  await openChecklist({ checkedItemIds: ['vents'], siteId: 'Other' });
  expect(screen.getByText('0 of 15')).toBeOnTheScreen();
});

test('ticks older than 18 hours show their age and offer a reset', async () => {
  await openChecklist({ checkedItemIds: ['vents'], ageHours: 19 });
  expect(screen.getByText('Ticked 19 hours ago')).toBeOnTheScreen();
  await tap('Start fresh');
  expect(screen.getByText('0 of 15')).toBeOnTheScreen();
});

test('a new tick does not make old ticks current', async () => {
  await openChecklist({ checkedItemIds: ['vents'], ageHours: 19 });
  await tickItems(0);
  expect(screen.getByText('Ticked 19 hours ago')).toBeOnTheScreen();
});

test('a later tick withdraws the Retry of a failed Reset', async () => {
  const device = await openChecklist({ checkedItemIds: ['vents'] });
  const freeDisk = device.fillDisk();
  await tap('Reset', 'Clear ticks');
  freeDisk();
  await tickItems(0);
  expect(screen.queryByText('Retry')).toBeNull();
});

test('ticks from 17 hours ago are current', async () => {
  await openChecklist({ checkedItemIds: ['vents'], ageHours: 17 });
  expect(screen.queryByText(/^Ticked/)).toBeNull();
});

test('an item carries a line from the site', async () => {
  await openChecklist();
  expect(screen.getByText('This site falls 5° to the south-east')).toBeOnTheScreen();
});

test('without an active site, the link returns to the Shelf', async () => {
  await renderApp();
  await tap('Checklist', 'Go to the Shelf');
  expect(screen.getByRole('heading', { name: 'Shelf' })).toBeOnTheScreen();
});
