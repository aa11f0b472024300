import { QueryClient } from '@tanstack/react-query';

import { getListQueryKey, getTransientListQueryKey } from './query-keys';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Listeners keep the data current, and what leaves memory would also leave storage.
      queries: { staleTime: Infinity, gcTime: Infinity, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
  // react-query matches list items by index, so a new first item would replace every row.
  // Live lists match them by id themselves.
  for (const listKeyPrefix of [getListQueryKey([]), getTransientListQueryKey([])]) {
    queryClient.setQueryDefaults(listKeyPrefix, { structuralSharing: false });
  }
  return queryClient;
}
