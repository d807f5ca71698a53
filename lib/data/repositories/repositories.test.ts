import { createStore } from '@/test/create-store';
import {
  buildAppState,
  buildLayout,
  buildSite,
  buildWindHour,
  NOW,
  POSITION,
} from '@/test/factories';
import { createFakeDevice } from '@/test/fake-services';

import { deleteAllData } from './app-state';
import { saveLayout } from './layouts';
import { deleteSite, saveSite } from './sites';
import { saveWindHint } from './wind-hints';

const site = buildSite({ ...POSITION, photoUri: 'photos/old.jpg' });
const { id: siteId, score, createdAt, updatedAt, ...input } = site;
const hours = [buildWindHour(NOW)];
const notebook = {
  sites: [site],
  layouts: [buildLayout()],
  checklists: [{ siteId, checkedItemIds: ['vents'], updatedAt }],
  windHints: [{ siteId, fetchedAt: updatedAt, hours }],
  appState: [buildAppState({ activeSiteId: siteId })],
};

let device;
let store;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  device = createFakeDevice({ notebook });
  store = createStore(device);
});

test('an edit keeps createdAt and updates the score and updatedAt', async () => {
  await saveSite(store, { siteId, input: { ...input, lowPoint: true } });
  expect(device.getRecords('sites')).toMatchObject([
    { createdAt, score: score - 15, updatedAt: NOW.toISOString() },
  ]);
});

test.each(['layouts', 'checklists', 'windHints'])('an edit keeps the %s', async (name) => {
  await saveSite(store, { siteId, input: { ...input, name: 'Renamed' } });
  expect(device.getRecords(name)).toEqual(notebook[name]);
});

test('a replaced photo is deleted after the save', async () => {
  await saveSite(store, { siteId, input: { ...input, photoUri: null } });
  expect(device.photos.size).toBe(0);
});

test('a replaced photo is kept when the save fails', async () => {
  device.fillDisk();
  await expect(saveSite(store, { siteId, input: { ...input, photoUri: null } })).rejects.toThrow();
  expect(device.photos).toContain('photos/old.jpg');
});

test('a changed position drops the cached wind hint', async () => {
  await saveSite(store, { siteId, input: { ...input, lat: 40 } });
  expect(device.getRecords('windHints')).toEqual([]);
});

test('a forecast for an earlier position is not cached', async () => {
  await saveSite(store, { siteId, input: { ...input, lat: 40 } });
  await saveWindHint(store, { site, hours });
  expect(device.getRecords('windHints')).toEqual([]);
});

test('a fresh forecast replaces the cached one', async () => {
  const freshHours = [buildWindHour(NOW, 10)];
  await saveWindHint(store, { site, hours: freshHours });
  expect(device.getRecords('windHints')).toEqual([
    { siteId, fetchedAt: NOW.toISOString(), hours: freshHours },
  ]);
});

test('only the 50 most recent forecasts are kept', async () => {
  const sites = Array.from({ length: 51 }, (_, index) =>
    buildSite({ name: `Site ${index}`, ...POSITION }),
  );
  device = createFakeDevice({ notebook: { sites } });
  store = createStore(device);
  for (const other of sites) await saveWindHint(store, { site: other, hours });
  expect(
    device
      .getRecords('windHints')
      .map((hint) => hint.siteId)
      .reverse(),
  ).toEqual(sites.slice(1).map(({ id }) => id));
});

test.each(['layouts', 'checklists', 'windHints'])(
  'deleting a site removes its %s',
  async (name) => {
    await deleteSite(store, siteId);
    expect(device.getRecords(name)).toEqual([]);
  },
);

test('a layout for a deleted site is not stored', async () => {
  await deleteSite(store, siteId);
  await saveLayout(store, buildLayout());
  expect(device.getRecords('layouts')).toEqual([]);
});

test('deleting all data leaves no value or photo, quarantined values included', async () => {
  device.values.set('leeside.sites.quarantine.2026-01-01', '{');
  await deleteAllData(store);
  expect([...device.values.keys(), ...device.photos]).toEqual([]);
});
