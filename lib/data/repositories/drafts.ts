import type { Draft } from '@/lib/site-form';

import { collections } from '../collections';
import { deleteSiteRecord, findSiteRecord, readRecords, updateRecords, type Store } from '../store';
import { deleteUnreferencedPhoto } from './photos';

export async function saveDraft(store: Store, draft: Draft): Promise<void> {
  const [previousDraft] = await readRecords(store, collections.draft);
  await updateRecords(store, collections.draft, () => [draft]);
  await deleteUnreferencedPhoto(store, previousDraft?.values.photoUri);
}

export async function deleteDraft(store: Store, siteId: string): Promise<void> {
  const draft = await findSiteRecord(store, collections.draft, siteId);
  await deleteSiteRecord(store, collections.draft, siteId);
  await deleteUnreferencedPhoto(store, draft?.values.photoUri);
}

/** `draft` has the form's latest values, whose photo the stored draft may not refer to yet. */
export async function discardDraft(store: Store, draft: Draft): Promise<void> {
  await deleteDraft(store, draft.siteId);
  await deleteUnreferencedPhoto(store, draft.values.photoUri);
}
