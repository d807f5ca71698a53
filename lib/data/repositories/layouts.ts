import type { Layout } from '@/lib/layout';

import { collections } from '../collections';
import { omitSiteRecord, updateRecords, type Store } from '../store';
import { findSite } from './sites';

export async function saveLayout(store: Store, layout: Layout): Promise<void> {
  // A retry can run after the site was deleted.
  if (!(await findSite(store, layout.siteId))) return;
  await updateRecords(store, collections.layouts, (layouts) => [
    layout,
    ...omitSiteRecord(layouts, layout.siteId),
  ]);
}
