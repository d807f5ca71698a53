import type { Site } from '@/lib/site';
import type { WindHour } from '@/lib/wind-hint';

import { collections } from '../collections';
import { omitSiteRecord, updateRecords, type Store } from '../store';
import { findSite } from './sites';

const MAX_CACHED_HINT_COUNT = 50;

/** `site` is the site as it was when the request began. */
export async function saveWindHint(
  store: Store,
  { site, hours }: { site: Pick<Site, 'id' | 'lat' | 'lon'>; hours: WindHour[] },
): Promise<void> {
  const currentSite = await findSite(store, site.id);
  if (currentSite?.lat !== site.lat || currentSite.lon !== site.lon) return;

  const hint = { siteId: site.id, fetchedAt: store.services.clock.getNow().toISOString(), hours };
  await updateRecords(store, collections.windHints, (hints) =>
    [hint, ...omitSiteRecord(hints, site.id)].slice(0, MAX_CACHED_HINT_COUNT),
  );
}
