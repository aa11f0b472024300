import { skipToken, useQuery } from '@tanstack/react-query';

import { parseMediaKey } from '@domain/media-keys';

import { useAccountSession } from './use-account-session';

export interface MediaUriResult {
  /** Null while loading and after an error. */
  uri: string | null;
  error: Error | null;
  /** Resolves the key again, which also renews an expired URL. */
  retry(): void;
}

// A row that scrolls back into view shows its thumbnail in the first frame.
const THUMBNAIL_RETENTION_MS = 5 * 60_000;

/** Resolves a media key to a cached file or a signed URL. The URI is stable while mounted. */
export function useMediaUri(key: string | null): MediaUriResult {
  const { mediaCache } = useAccountSession();
  const isThumbnail = key !== null && parseMediaKey(key)?.role === 'thumbnail';
  const { data, error, refetch } = useQuery({
    queryKey: ['mediaUri', key],
    queryFn: key === null ? skipToken : () => mediaCache.getDisplayUri(key),
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    staleTime: Infinity,
    gcTime: isThumbnail ? THUMBNAIL_RETENTION_MS : 0,
  });
  return { uri: data ?? null, error, retry: () => void refetch() };
}
