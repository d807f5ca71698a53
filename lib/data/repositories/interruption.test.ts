// A model-based test: random user actions run against the real repositories while storage and file
// calls fail or the app is killed. SEQUENCE_COUNT and SEED set the size and seed of the run.
import * as fc from 'fast-check';

import { DEFAULT_SITE_INPUT } from '@/lib/site';
import { createEditDraft, createEmptyDraft, isDraftCurrent } from '@/lib/site-form';
import { createStore } from '@/test/create-store';
import { buildLayout } from '@/test/factories';
import { createFakeDevice } from '@/test/fake-services';

import { collections } from '../collections';
import { readRecords } from '../store';
import { updateAppState } from './app-state';
import { toggleChecklistItem } from './checklists';
import { discardDraft, saveDraft } from './drafts';
import { saveLayout } from './layouts';
import { importPhoto } from './photos';
import { deleteSite, findSite, saveSite } from './sites';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 500);
const SEED = Number(process.env.SEED ?? 1);
const WRITE_METHODS = {
  storage: ['setItem', 'removeItem'],
  photoFiles: ['savePhoto', 'deletePhoto'],
};

const faultArbitrary = fc.option(
  fc.record({
    callIndex: fc.nat(5),
    kind: fc.constantFrom('failOnce', 'diskFull', 'killBefore', 'killAfter'),
  }),
  { freq: 2 },
);
const actionArbitrary = fc.record({
  kind: fc.constantFrom(
    'create',
    'create',
    'edit',
    'discardEdit',
    'delete',
    'setActive',
    'tick',
    'rotate',
    'restart',
  ),
  siteIndex: fc.nat(3),
  value: fc.nat(23),
  hasNewPhoto: fc.boolean(),
  fault: faultArbitrary,
});

/** A device whose write calls follow the fault that is armed for the current action. */
function createFaultyDevice() {
  const device = createFakeDevice();
  const faults = { armed: null, callCount: 0, isKilled: false };
  let timeMs = 0;
  device.services.clock = { getNow: () => new Date((timeMs += 1000)) };

  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const method = device.services[serviceName][methodName];
      device.services[serviceName][methodName] = async (...args) => {
        const kind = faults.armed?.kind;
        const offset = faults.callCount++ - faults.armed?.callIndex;
        if (offset === 0 && kind === 'killAfter') await method(...args);
        if (offset === 0 && kind.startsWith('kill')) faults.isKilled = true;
        if (faults.isKilled || offset === 0 || (offset > 0 && kind === 'diskFull'))
          throw new Error(`Injected ${kind}`);
        return method(...args);
      };
    }
  }
  return { device, faults };
}

/** The state that a user can see, in the shape of the model. */
async function readVisibleState(store) {
  const [sites, layouts, checklists, [appState]] = await Promise.all(
    [collections.sites, collections.layouts, collections.checklists, collections.appState].map(
      (collection) => readRecords(store, collection),
    ),
  );
  const entries = sites.map(({ id, notes }) => [
    id,
    {
      notes,
      rotationDeg: layouts.find(({ siteId }) => siteId === id)?.tentRotationDeg ?? 0,
      ticks: checklists.find(({ siteId }) => siteId === id)?.checkedItemIds ?? [],
      isActive: appState?.activeSiteId === id,
    },
  ]);
  return Object.fromEntries(entries);
}

/** Returns the model after `action` succeeds. */
function applyToModel(model, siteId, { kind, value }) {
  const updateSite = (changes) => ({ ...model, [siteId]: { ...model[siteId], ...changes } });
  const itemId = `item-${value % 3}`;
  switch (kind) {
    case 'create':
      return updateSite({ notes: `${value}`, rotationDeg: 0, ticks: [], isActive: false });
    case 'edit':
      return updateSite({ notes: `${value}` });
    case 'delete':
      return Object.fromEntries(Object.entries(model).filter(([id]) => id !== siteId));
    case 'setActive':
      return Object.fromEntries(
        Object.entries(model).map(([id, site]) => [id, { ...site, isActive: id === siteId }]),
      );
    case 'tick': {
      const { ticks } = model[siteId];
      return updateSite({
        ticks: ticks.includes(itemId) ? ticks.filter((id) => id !== itemId) : [...ticks, itemId],
      });
    }
    case 'rotate':
      return updateSite({ rotationDeg: value * 15 });
    default:
      return model;
  }
}

/** Makes the calls that the form makes, which carries on after a failed photo or draft. */
async function submitForm(store, siteId, { kind, value, hasNewPhoto }) {
  const site = await findSite(store, siteId);
  const baseDraft = site ? createEditDraft(site) : createEmptyDraft(siteId);
  const oldPhotoUri = baseDraft.values.photoUri;
  const photoUri = hasNewPhoto
    ? await importPhoto(store, 'file:///picked.jpg').catch(() => oldPhotoUri)
    : oldPhotoUri;
  const draft = { ...baseDraft, values: { ...baseDraft.values, photoUri, notes: `${value}` } };
  await saveDraft(store, draft).catch(() => {});
  if (kind === 'discardEdit') return discardDraft(store, draft);
  return saveSite(store, {
    siteId,
    input: { ...DEFAULT_SITE_INPUT, name: siteId, photoUri, notes: `${value}` },
  });
}

function applyToStore(store, siteId, action) {
  switch (action.kind) {
    case 'delete':
      return deleteSite(store, siteId);
    case 'setActive':
      return updateAppState(store, { activeSiteId: siteId });
    case 'tick':
      return toggleChecklistItem(store, { siteId, itemId: `item-${action.value % 3}` });
    case 'rotate':
      return saveLayout(store, buildLayout({ siteId, tentRotationDeg: action.value * 15 }));
    default:
      return submitForm(store, siteId, action);
  }
}

function expectNoPhotoLostOrSiteRevived(device, deletedIds) {
  const sites = device.getRecords('sites');
  const restorableDrafts = device.getRecords('draft').filter((draft) =>
    isDraftCurrent(
      draft,
      sites.find(({ id }) => id === draft.siteId),
    ),
  );
  const photoUris = [...sites, ...restorableDrafts.map((draft) => draft.values)].map(
    ({ photoUri }) => photoUri,
  );

  expect(photoUris.filter((photoUri) => photoUri && !device.photos.has(photoUri))).toEqual([]);
  expect(restorableDrafts.filter(({ siteId }) => deletedIds.has(siteId))).toEqual([]);
}

async function runSequence(actions) {
  const { device, faults } = createFaultyDevice();
  const deletedIds = new Set();
  let store = createStore(device);
  let model = {};

  for (const action of actions) {
    const siteIds = Object.keys(model);
    const siteId =
      action.kind === 'create'
        ? device.services.createId()
        : siteIds[action.siteIndex % siteIds.length];
    if (action.kind === 'restart') store = createStore(device);
    if (action.kind === 'restart' || !siteId) continue;

    Object.assign(faults, { armed: action.fault, callCount: 0, isKilled: false });
    const isConfirmed = await applyToStore(store, siteId, action).then(
      () => true,
      () => false,
    );
    if (!action.fault) expect(isConfirmed).toBe(true);
    if (faults.isKilled) store = createStore(device);

    // A confirmed action took effect and a refused one did not. A killed one did either, but wholly.
    const nextModel = applyToModel(model, siteId, action);
    const allowedStates =
      faults.isKilled && !isConfirmed ? [model, nextModel] : [isConfirmed ? nextModel : model];
    const storedState = await readVisibleState(createStore(device));
    expect(allowedStates).toContainEqual(storedState);
    expect(await readVisibleState(store)).toEqual(storedState);

    model = storedState;
    if (action.kind === 'delete' && !model[siteId]) deletedIds.add(siteId);
    expectNoPhotoLostOrSiteRevived(device, deletedIds);
  }
}

test(
  'no failure or interruption loses confirmed data or revives deleted data',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 25, size: 'max' }), runSequence),
      { seed: SEED, numRuns: SEQUENCE_COUNT },
    ),
  SEQUENCE_COUNT * 200,
);
