import type { QueryKey } from '@tanstack/react-query';
import type { Query } from 'firebase/firestore';
import { useState } from 'react';

import { createLiveList } from '@/services/live-query/live-list';
import { getListQueryKey, getTransientListQueryKey } from '@/services/live-query/query-keys';

import { useLiveQuery, useLiveQueryRegistry } from './use-live-query';
import { useIsOnline } from './use-network-state';

interface LiveListOptions {
  pageSize?: number;
  /** Whether the first items are stored for offline reading. */
  isPersisted?: boolean;
  /** Shows the previous key's items while a new key loads, as a search should. */
  keepsPreviousItems?: boolean;
}

export interface LiveList<Item> {
  /** Undefined until the server or the stored cache has answered. */
  items: Item[] | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  isRefreshing: boolean;
  refresh(): void;
  /** Set only while there are no items to show. */
  error: Error | null;
  retry(): void;
}

/** `query` must have no limit, and `key` must identify it completely. */
export function useLiveList<Item>(
  key: QueryKey,
  query: Query<Item> | null,
  { pageSize = 20, isPersisted = true, keepsPreviousItems = false }: LiveListOptions = {},
): LiveList<Item> {
  const registry = useLiveQueryRegistry();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryKey = isPersisted ? getListQueryKey(key) : getTransientListQueryKey(key);
  const { data, error, retry } = useLiveQuery(
    queryKey,
    query && createLiveList(query, pageSize),
    keepsPreviousItems,
  );

  function refreshItems(): void {
    setIsRefreshing(true);
    void registry.restart(queryKey).then(() => setIsRefreshing(false));
  }

  return {
    items: data?.items,
    hasMore: data?.hasMore ?? false,
    isLoadingMore: isOnline && (data?.isLoadingMore ?? false),
    loadMore: () => registry.loadMore(queryKey),
    isRefreshing: isOnline && isRefreshing,
    refresh: refreshItems,
    error,
    retry,
  };
}
