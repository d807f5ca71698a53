import { createPhotoUri } from '@/lib/photo-path';

import { collections } from '../collections';
import { readRecords, type Store } from '../store';

/** Stores a picked photo under a new name and returns its relative URI. */
export async function importPhoto({ services }: Store, sourceUri: string): Promise<string> {
  const photoUri = createPhotoUri(services.createId());
  await services.photoFiles.savePhoto(sourceUri, photoUri);
  return photoUri;
}

/** Deletes a photo that no site or draft refers to. A failure only leaves an unused file behind. */
export async function deleteUnreferencedPhoto(
  store: Store,
  photoUri: string | null | undefined,
): Promise<void> {
  if (!photoUri) return;
  const sites = await readRecords(store, collections.sites);
  const drafts = await readRecords(store, collections.draft);
  const isReferenced =
    sites.some((site) => site.photoUri === photoUri) ||
    drafts.some((draft) => draft.values.photoUri === photoUri);
  if (!isReferenced) await store.services.photoFiles.deletePhoto(photoUri).catch(() => {});
}
