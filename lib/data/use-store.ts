import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';

import type { Store } from './store';

export function useStore(): Store {
  return { services: useServices(), queryClient: useQueryClient() };
}
