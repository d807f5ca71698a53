import { DEFAULT_APP_STATE, type AppState } from '@/lib/app-state';

import { ALL_COLLECTIONS, collections, STORAGE_KEY_PREFIX } from '../collections';
import { clearCollection, updateRecords, type Store } from '../store';

export function updateAppState(store: Store, changes: Partial<AppState>): Promise<void> {
  return updateRecords(store, collections.appState, ([appState = DEFAULT_APP_STATE]) => [
    { ...appState, ...changes },
  ]);
}

/** Photos go last, so that an interruption never leaves a site without its photo. */
export async function deleteAllData(store: Store): Promise<void> {
  const { storage, photoFiles } = store.services;
  for (const collection of ALL_COLLECTIONS) await clearCollection(store, collection);

  const quarantineKeys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(STORAGE_KEY_PREFIX),
  );
  for (const key of quarantineKeys) await storage.removeItem(key);

  await photoFiles.deleteAllPhotos();
}
