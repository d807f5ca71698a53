import { QueryClient, queryOptions } from '@tanstack/react-query';

import type { Services } from '@/lib/services/types';

import { readCollection, writeCollection } from './collection-storage';
import { ALL_COLLECTIONS, type Collection } from './collections';

/** The query cache holds the last confirmed content of each collection; storage is read once. */
export type Store = {
  services: Pick<Services, 'storage' | 'photoFiles' | 'clock' | 'createId'>;
  queryClient: QueryClient;
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode would pause local reads and writes while the phone is offline.
      queries: { networkMode: 'always', retry: false },
      // Mutations that share a scope run one at a time, in call order.
      mutations: { networkMode: 'always', scope: { id: 'storage' }, gcTime: 0 },
    },
  });
}

export function getCollectionQuery<Item>({ services }: Store, collection: Collection<Item>) {
  return queryOptions({
    queryKey: [collection.key],
    queryFn: () => readCollection(services.storage, collection),
    staleTime: 'static',
    gcTime: Infinity,
    // Updates keep the identity of unchanged records, so a deep comparison would gain nothing.
    structuralSharing: false,
  });
}

export async function loadCollections(store: Store): Promise<void> {
  await Promise.all(ALL_COLLECTIONS.map((collection) => readRecords(store, collection)));
}

export async function readRecords<Item>(
  store: Store,
  collection: Collection<Item>,
): Promise<Item[]> {
  const { records } = await store.queryClient.ensureQueryData(
    getCollectionQuery(store, collection),
  );
  return records;
}

export function getCachedRecords<Item>(store: Store, collection: Collection<Item>): Item[] {
  return (
    store.queryClient.getQueryData(getCollectionQuery(store, collection).queryKey)?.records ?? []
  );
}

/** Writes the result of `update`. The cache, and with it the UI, changes only after the write. */
export async function updateRecords<Item>(
  store: Store,
  collection: Collection<Item>,
  update: (records: Item[]) => Item[],
): Promise<void> {
  const query = getCollectionQuery(store, collection);
  const previousContent = await store.queryClient.ensureQueryData(query);
  const content = { ...previousContent, records: update(previousContent.records) };
  await writeCollection(store.services.storage, collection, content, previousContent);
  store.queryClient.setQueryData(query.queryKey, content);
}

export async function clearCollection(
  store: Store,
  collection: Collection<unknown>,
): Promise<void> {
  await store.services.storage.removeItem(collection.key);
  const { queryKey } = getCollectionQuery(store, collection);
  store.queryClient.setQueryData(queryKey, { records: [], invalidRecords: [] });
}

type SiteRecord = { siteId: string };

export async function findSiteRecord<Item extends SiteRecord>(
  store: Store,
  collection: Collection<Item>,
  siteId: string,
): Promise<Item | undefined> {
  return (await readRecords(store, collection)).find((record) => record.siteId === siteId);
}

export function omitSiteRecord<Item extends SiteRecord>(records: Item[], siteId: string): Item[] {
  return records.filter((record) => record.siteId !== siteId);
}

export async function deleteSiteRecord<Item extends SiteRecord>(
  store: Store,
  collection: Collection<Item>,
  siteId: string,
): Promise<void> {
  if (!(await findSiteRecord(store, collection, siteId))) return;
  await updateRecords(store, collection, (records) => omitSiteRecord(records, siteId));
}
