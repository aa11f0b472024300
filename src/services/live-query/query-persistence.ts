import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../services';
import type { ListData } from './live-list';
import { isListKey, isPersistedKey } from './query-keys';

type StoredQuery = PersistedClient['clientState']['queries'][number];

const STORAGE_KEY = 'query-cache';
/** Raise this when a document's shape changes; the cache is then read from the server again. */
const CACHE_VERSION = 1;

// Android's AsyncStorage holds 2 MB per value and 6 MB in all, and a character takes up to 3 bytes.
export const MAX_STORED_CHARACTER_COUNT = 600_000;
const MAX_STORED_ITEM_COUNT = 50;

function truncateList(storedQuery: StoredQuery): StoredQuery {
  if (!isListKey(storedQuery.queryKey)) {
    return storedQuery;
  }
  const { items, hasMore } = storedQuery.state.data as ListData<unknown>;
  const data: ListData<unknown> = {
    items: items.slice(0, MAX_STORED_ITEM_COUNT),
    hasMore: hasMore || items.length > MAX_STORED_ITEM_COUNT,
    isLoadingMore: false,
  };
  return { ...storedQuery, state: { ...storedQuery.state, data } };
}

/** Keeps what is on screen first, then what was read most recently, up to the size limit. */
function selectQueriesToStore(queryClient: QueryClient, queries: StoredQuery[]): StoredQuery[] {
  function getPriority({ queryHash, state }: StoredQuery): number {
    const isOnScreen = Boolean(queryClient.getQueryCache().get(queryHash)?.getObserversCount());
    return isOnScreen ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  }

  const selectedQueries: StoredQuery[] = [];
  let characterCount = 0;
  const sortedQueries = [...queries].sort((left, right) => getPriority(right) - getPriority(left));
  for (const storedQuery of sortedQueries.map(truncateList)) {
    const queryLength = JSON.stringify(storedQuery).length;
    if (characterCount + queryLength <= MAX_STORED_CHARACTER_COUNT) {
      characterCount += queryLength;
      selectedQueries.push(storedQuery);
    }
  }
  return selectedQueries;
}

/**
 * Restores the stored cache if it belongs to `memberId`, then keeps storing it.
 * Resolves with a function that stops storing.
 */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  memberId: string,
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can come due after sign-out.
      setItem: async (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
    serialize: (client) => {
      const queries = selectQueriesToStore(queryClient, client.clientState.queries);
      return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
    },
  });
  const options = { queryClient, persister, buster: `${CACHE_VERSION}:${memberId}` };

  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch((error: unknown) =>
    console.warn(`Discarded the unreadable value of ${STORAGE_KEY}`, error),
  );
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.status === 'success' && isPersistedKey(queryKey),
    },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export async function eraseQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  queryClient.removeQueries();
  await storage.removeItem(STORAGE_KEY);
}
