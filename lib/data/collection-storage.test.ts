import { CHECKLIST_ITEMS } from '@/constants/checklist-items';
import { countCheckedItems } from '@/lib/checklist';
import { createStore } from '@/test/create-store';
import { buildSite } from '@/test/factories';
import { createFakeDevice } from '@/test/fake-services';

import { MAX_VALUE_BYTES } from './collection-storage';
import { collections } from './collections';
import { readRecords, updateRecords } from './store';

const { sites } = collections;

function createStoreWithValue(text) {
  const device = createFakeDevice();
  device.values.set(sites.key, text);
  return { device, store: createStore(device) };
}

function loadFixture(name) {
  return jest.requireActual(`@/test/fixtures/version-1/${name}.json`);
}

test.each(Object.keys(collections))('the version 1 fixture of %s opens whole', async (name) => {
  const device = createFakeDevice();
  device.values.set(`leeside.${name}`, JSON.stringify(loadFixture(name)));
  expect(await readRecords(createStore(device), collections[name])).toEqual(loadFixture(name).data);
});

test('every tick of version 1 still counts', () => {
  expect(countCheckedItems(loadFixture('checklists').data[0])).toBe(CHECKLIST_ITEMS.length);
});

describe.each([
  ['truncated JSON', '{"version":1,"data":[{"id"', 'corrupt'],
  ['an empty string', '', 'corrupt'],
  ['a bare array', '[]', 'corrupt'],
  ['data of the wrong shape', '{"version":1,"data":{}}', 'corrupt'],
  ['a newer version', '{"version":2,"records":{}}', 'newerVersion'],
])('%s', (_, text, reason) => {
  test(`fails to read as ${reason}`, async () => {
    await expect(readRecords(createStoreWithValue(text).store, sites)).rejects.toMatchObject({
      reason,
    });
  });

  test('is never written over', async () => {
    const { device, store } = createStoreWithValue(text);
    await expect(updateRecords(store, sites, () => [buildSite()])).rejects.toThrow();
    expect(device.values.get(sites.key)).toBe(text);
  });
});

describe('one invalid record', () => {
  const invalidRecord = { id: 'broken', slopeDeg: 'steep' };
  const text = JSON.stringify({ version: 1, data: [invalidRecord, buildSite()] });

  test('does not hide the others', async () => {
    expect(await readRecords(createStoreWithValue(text).store, sites)).toEqual([buildSite()]);
  });

  test('survives a write', async () => {
    const { device, store } = createStoreWithValue(text);
    await updateRecords(store, sites, () => []);
    expect(device.getRecords('sites')).toEqual([invalidRecord]);
  });
});

describe('size limit', () => {
  function buildSiteOfSize(byteCount) {
    const emptySize = JSON.stringify({ version: 1, data: [buildSite()] }).length;
    return buildSite({ notes: 'x'.repeat(byteCount - emptySize) });
  }

  async function replaceSites(storedSites, nextSites) {
    const device = createFakeDevice({ notebook: { sites: storedSites } });
    await updateRecords(createStore(device), sites, () => nextSites);
    return device.values.get(sites.key).length;
  }

  test('a value of exactly 1.8 MB is written', async () => {
    expect(await replaceSites([], [buildSiteOfSize(MAX_VALUE_BYTES)])).toBe(1_800_000);
  });

  test('one more byte is refused', async () => {
    await expect(replaceSites([], [buildSiteOfSize(MAX_VALUE_BYTES + 1)])).rejects.toMatchObject({
      reason: 'tooLarge',
    });
  });

  test('the limit counts UTF-8 bytes', async () => {
    await expect(
      replaceSites([], [buildSite({ notes: '森'.repeat(600_000) })]),
    ).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('an oversized value may shrink', async () => {
    expect(await replaceSites([buildSiteOfSize(1_900_000)], [buildSiteOfSize(1_850_000)])).toBe(
      1_850_000,
    );
  });

  test('1,000 sites with full-length English text fit', async () => {
    const fullSite = {
      ...loadFixture('sites').data[0],
      name: 'n'.repeat(60),
      areaTag: 'a'.repeat(40),
      notes: 'x'.repeat(1000),
    };
    expect(await replaceSites([], Array(1000).fill(fullSite))).toBeGreaterThan(1_500_000);
  });
});

test('a failed write leaves the loaded records unchanged', async () => {
  const device = createFakeDevice({ notebook: { sites: [buildSite()] } });
  const store = createStore(device);
  device.fillDisk();
  await expect(updateRecords(store, sites, () => [])).rejects.toThrow();
  expect(await readRecords(store, sites)).toEqual([buildSite()]);
});
