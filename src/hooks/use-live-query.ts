import {
  hashKey,
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { ConnectionError } from '@/services/connection-error';
import type { LiveQueryRegistry } from '@/services/live-query/live-query-registry';
import type { LiveQuery } from '@/services/live-query/live-source';

import { useIsOnline } from './use-network-state';

export const LiveQueryContext = createContext<LiveQueryRegistry | null>(null);

export function useLiveQueryRegistry(): LiveQueryRegistry {
  const registry = use(LiveQueryContext);
  if (!registry) {
    throw new Error('useLiveQueryRegistry was called outside LiveQueryContext');
  }
  return registry;
}

export interface LiveResult<Data> {
  /** Undefined until the server or the stored cache has answered. */
  data: Data | undefined;
  /** Set only while there is no data to show. */
  error: Error | null;
  retry(): void;
}

const OFFLINE_ERROR = new ConnectionError();

/** Runs `liveQuery` while the component is mounted. `queryKey` must identify it completely. */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  liveQuery: LiveQuery<Data> | null,
  keepsPreviousData = false,
): LiveResult<Data> {
  const registry = useLiveQueryRegistry();
  const isOnline = useIsOnline();
  const activeHash = liveQuery ? hashKey(queryKey) : null;

  // React 19.2 never updates a `useEffectEvent` in a `memo` component, such as a recycled row.
  const latestArguments = useRef({ queryKey, liveQuery });
  useEffect(() => {
    latestArguments.current = { queryKey, liveQuery };
  });
  useEffect(() => {
    const latest = latestArguments.current;
    return latest.liveQuery ? registry.subscribe(latest.queryKey, latest.liveQuery) : undefined;
  }, [registry, activeHash]);

  const { data, isPlaceholderData } = useQuery<Data>({
    queryKey: liveQuery ? queryKey : ['disabled'],
    queryFn: skipToken,
    placeholderData: keepsPreviousData && liveQuery ? keepPreviousData : undefined,
  });
  const isWaiting = activeHash !== null && (data === undefined || isPlaceholderData);
  const error = useStore(registry.failures, (failures) => {
    if (!isWaiting) {
      return null;
    }
    return isOnline ? (failures.get(activeHash) ?? null) : OFFLINE_ERROR;
  });

  return { data: error ? undefined : data, error, retry: () => registry.restartFailed() };
}
