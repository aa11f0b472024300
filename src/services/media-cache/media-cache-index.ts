import { MEGABYTE } from '@domain/limits';
import { parseMediaKey } from '@domain/media-keys';

export interface MediaCacheCapacity {
  thumbnailBytes: number;
  otherBytes: number;
}

/** 300 MB in all. Thumbnails have their own share, so that no video evicts the offline Inbox. */
export const MEDIA_CACHE_CAPACITY: MediaCacheCapacity = {
  thumbnailBytes: 30 * MEGABYTE,
  otherBytes: 270 * MEGABYTE,
};

/** The sizes of the cached files by media key, least recently used first. */
export type MediaCacheIndex = Map<string, number>;

function isThumbnailKey(key: string): boolean {
  return parseMediaKey(key)?.role === 'thumbnail';
}

export function markAsUsed(index: MediaCacheIndex, key: string, sizeBytes: number): void {
  index.delete(key);
  index.set(key, sizeBytes);
}

/** Returns the least recently used keys that must leave for the share of `addedKey` to fit. */
export function selectKeysToEvict(
  index: MediaCacheIndex,
  addedKey: string,
  capacity: MediaCacheCapacity,
): string[] {
  const isThumbnail = isThumbnailKey(addedKey);
  const entries = [...index].filter(([key]) => isThumbnailKey(key) === isThumbnail);
  const totalBytes = entries.reduce((sum, [, sizeBytes]) => sum + sizeBytes, 0);
  let excessBytes = totalBytes - (isThumbnail ? capacity.thumbnailBytes : capacity.otherBytes);

  const keys: string[] = [];
  for (const [key, sizeBytes] of entries) {
    if (excessBytes <= 0 || key === addedKey) break;
    keys.push(key);
    excessBytes -= sizeBytes;
  }
  return keys;
}
