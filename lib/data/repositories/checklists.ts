import { isChecklistStale } from '@/lib/checklist';

import { collections } from '../collections';
import {
  deleteSiteRecord,
  findSiteRecord,
  omitSiteRecord,
  updateRecords,
  type Store,
} from '../store';
import { findSite } from './sites';

export async function toggleChecklistItem(
  store: Store,
  { siteId, itemId }: { siteId: string; itemId: string },
): Promise<void> {
  // A retry can run after the site was deleted.
  if (!(await findSite(store, siteId))) return;
  const previous = await findSiteRecord(store, collections.checklists, siteId);
  const previousIds = previous?.checkedItemIds ?? [];
  const checkedItemIds = previousIds.includes(itemId)
    ? previousIds.filter((id) => id !== itemId)
    : [...previousIds, itemId];
  const now = store.services.clock.getNow();
  // A stale checklist stays stale until it is reset, or its old items would pass as tonight's.
  const updatedAt =
    previous && isChecklistStale(previous, now) ? previous.updatedAt : now.toISOString();

  await updateRecords(store, collections.checklists, (checklists) => [
    { siteId, checkedItemIds, updatedAt },
    ...omitSiteRecord(checklists, siteId),
  ]);
}

export function resetChecklist(store: Store, siteId: string): Promise<void> {
  return deleteSiteRecord(store, collections.checklists, siteId);
}
