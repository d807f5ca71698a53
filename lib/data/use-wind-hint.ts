import { useQuery } from '@tanstack/react-query';

import { getSitePosition } from '@/lib/position';
import { useServices } from '@/lib/services/context';
import { fetchWindHint, type WindHintResult } from '@/lib/services/fetch-wind-hint';
import type { Site } from '@/lib/site';
import type { WindHint } from '@/lib/wind-hint';

import { enqueueWrite } from './mutations';
import { useCachedWindHint, useSetting } from './queries';
import { saveWindHint } from './repositories/wind-hints';
import { useStore } from './use-store';

export type WindHintState = {
  status: WindHintResult['status'] | 'loading';
  /** The fresh forecast, or else the cached one. */
  hint: Omit<WindHint, 'siteId'> | undefined;
  refresh: () => void;
};

export function useWindHint({ id, lat, lon }: Site): WindHintState {
  const services = useServices();
  const store = useStore();
  const isEnabled = useSetting('windHintEnabled');
  const cachedHint = useCachedWindHint(id);

  const { data, isFetching, refetch } = useQuery({
    queryKey: ['windHint', id, lat, lon, isEnabled],
    gcTime: 0,
    queryFn: async () => {
      const result = await fetchWindHint(services, isEnabled, getSitePosition({ lat, lon }));
      if (result.status !== 'fresh') return { status: result.status };
      // A forecast that cannot be cached is still shown.
      await enqueueWrite(store, saveWindHint, {
        site: { id, lat, lon },
        hours: result.hours,
      }).catch(() => {});
      return {
        status: result.status,
        hint: { hours: result.hours, fetchedAt: services.clock.getNow().toISOString() },
      };
    },
  });

  return {
    status: isFetching || !data ? 'loading' : data.status,
    hint: data?.hint ?? cachedHint,
    refresh: () => void refetch(),
  };
}
