import { useQuery } from '@tanstack/react-query';

import { loadCollections } from './store';
import { useStore } from './use-store';

/** Reads every collection into the cache. */
export function useCollectionLoad() {
  const store = useStore();
  const { data, refetch } = useQuery({
    queryKey: ['collectionLoad'],
    staleTime: Infinity,
    structuralSharing: false,
    // The error is returned as data, so that the error screen stays up during a reload.
    queryFn: () =>
      loadCollections(store).then(
        () => ({ error: null }),
        (error: Error) => ({ error }),
      ),
  });

  return {
    isPending: data === undefined,
    error: data?.error ?? null,
    reload: () => void refetch(),
  };
}
