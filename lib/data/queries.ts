import { useQuery, useSuspenseQueries, useSuspenseQuery } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';

import { DEFAULT_APP_STATE, type AppState } from '@/lib/app-state';
import { getAreas, type Area } from '@/lib/area-tag';
import { useServices } from '@/lib/services/context';
import type { Site } from '@/lib/site';
import { isDraftCurrent, type Draft } from '@/lib/site-form';
import type { Units } from '@/lib/units';

import { ALL_COLLECTIONS, collections, type Collection } from './collections';
import { getCachedRecords, getCollectionQuery } from './store';
import { useStore } from './use-store';

// Every collection is loaded before the first screen mounts, so these hooks never suspend.

/** Re-renders only when the result of `select` changes. */
function useRecords<Item, Result>(
  collection: Collection<Item>,
  select: (records: Item[]) => Result,
): Result {
  const query = getCollectionQuery(useStore(), collection);
  return useSuspenseQuery({ ...query, select: ({ records }) => select(records) }).data;
}

function useSiteRecord<Item extends { siteId: string }>(
  collection: Collection<Item>,
  siteId: string,
) {
  return useRecords(collection, (records) => records.find((record) => record.siteId === siteId));
}

/** Deferred, so that screens which sort or group every site do not delay the one that saved. */
export function useSites(): Site[] {
  return useDeferredValue(useRecords(collections.sites, (sites) => sites));
}

export function useAreas(): Area[] {
  return getAreas(useSites());
}

export function useArea(areaKey: string | null): Area | undefined {
  return useAreas().find((area) => area.key === areaKey);
}

export function useSite(siteId: string | null): Site | undefined {
  return useRecords(collections.sites, (sites) => sites.find((site) => site.id === siteId));
}

export function useSetting<Key extends keyof AppState>(key: Key): AppState[Key] {
  return useRecords(collections.appState, ([appState = DEFAULT_APP_STATE]) => appState[key]);
}

/** Also works on the storage error screen, where the settings may be what failed to load. */
export function useAppearance(): AppState['appearance'] | 'red' {
  const { data } = useQuery({
    ...getCollectionQuery(useStore(), collections.appState),
    select: ({ records: [appState = DEFAULT_APP_STATE] }) =>
      appState.redLightEnabled ? 'red' : appState.appearance,
  });
  return data ?? DEFAULT_APP_STATE.appearance;
}

/** An `activeSiteId` without a matching site reads as no active site. */
export function useActiveSite(): Site | undefined {
  return useSite(useSetting('activeSiteId'));
}

export function useUnits(): Units {
  const { locale } = useServices();
  return useSetting('units') ?? locale.getUnits();
}

export function useLayout(siteId: string) {
  return useSiteRecord(collections.layouts, siteId);
}

export function useChecklist(siteId: string) {
  return useSiteRecord(collections.checklists, siteId);
}

export function useCachedWindHint(siteId: string) {
  return useSiteRecord(collections.windHints, siteId);
}

/** The stored draft at the time of the call. The caller does not re-render when it changes. */
export function useInitialDraft(): { draft: Draft; site: Site | undefined } | null {
  const store = useStore();
  const [initialDraft] = useState(() => {
    const [draft] = getCachedRecords(store, collections.draft);
    const site = getCachedRecords(store, collections.sites).find(({ id }) => id === draft?.siteId);
    return draft && isDraftCurrent(draft, site) ? { draft, site } : null;
  });
  return initialDraft;
}

export function useInvalidRecordCount(): number {
  const store = useStore();
  return useSuspenseQueries({
    queries: ALL_COLLECTIONS.map((collection) => getCollectionQuery(store, collection)),
    combine: (results) =>
      results.reduce((count, { data }) => count + data.invalidRecords.length, 0),
  });
}
