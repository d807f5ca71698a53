import { createQueryClient } from '@/lib/data/store';

/** The data layer of a freshly launched app, without its screens. */
export function createStore(device) {
  return { services: device.services, queryClient: createQueryClient() };
}
