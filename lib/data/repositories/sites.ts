import { calculateScore } from '@/lib/score';
import type { Site, SiteInput } from '@/lib/site';

import { collections } from '../collections';
import { deleteSiteRecord, readRecords, updateRecords, type Store } from '../store';
import { updateAppState } from './app-state';
import { deleteDraft } from './drafts';
import { deleteUnreferencedPhoto } from './photos';

export async function findSite(store: Store, siteId: string): Promise<Site | undefined> {
  return (await readRecords(store, collections.sites)).find((site) => site.id === siteId);
}

/** Creates or replaces the site with `siteId`, so a repeated call cannot create a second site. */
export async function saveSite(
  store: Store,
  { siteId, input }: { siteId: string; input: SiteInput },
): Promise<void> {
  const previousSite = await findSite(store, siteId);
  const now = store.services.clock.getNow().toISOString();
  const site: Site = {
    id: siteId,
    ...input,
    score: calculateScore(input).score,
    createdAt: previousSite?.createdAt ?? now,
    updatedAt: now,
  };

  if (previousSite && (previousSite.lat !== site.lat || previousSite.lon !== site.lon)) {
    await deleteSiteRecord(store, collections.windHints, siteId);
  }
  await updateRecords(store, collections.sites, (sites) =>
    previousSite ? sites.map((other) => (other === previousSite ? site : other)) : [site, ...sites],
  );
  // The site is saved. If this fails, the remaining draft is outdated and is never restored.
  await deleteDraft(store, siteId).catch(() => {});
  await deleteUnreferencedPhoto(store, previousSite?.photoUri);
}

export async function deleteSite(store: Store, siteId: string): Promise<void> {
  const site = await findSite(store, siteId);
  // The draft goes first: restored without its site, it would bring the site back.
  await deleteDraft(store, siteId);
  await updateRecords(store, collections.sites, (sites) => sites.filter((other) => other !== site));

  // The site is deleted. If a step below fails, it leaves data that nothing can reach.
  const [appState] = await readRecords(store, collections.appState);
  await Promise.allSettled([
    appState?.activeSiteId === siteId && updateAppState(store, { activeSiteId: null }),
    deleteSiteRecord(store, collections.layouts, siteId),
    deleteSiteRecord(store, collections.checklists, siteId),
    deleteSiteRecord(store, collections.windHints, siteId),
    deleteUnreferencedPhoto(store, site?.photoUri),
  ]);
}
