import { MAX_MEDIA_URL_BATCH_SIZE } from '@domain/limits';
import { createRefusal } from '@domain/refusals';

import type { CallFunction } from '@/services/backend';
import type { Clock } from '@/services/clock';

export interface MediaUrlCache {
  getUrl(key: string): Promise<string>;
  clear(): void;
}

interface SignedUrls {
  urls: Record<string, string>;
  renewAtMs: number;
}

interface Batch {
  keys: string[];
  response: Promise<SignedUrls>;
  /** Infinity while the response is pending. */
  renewAtMs: number;
}

/** Signs the keys that are requested in one turn of the event loop with one call. */
export function createMediaUrlCache(callFunction: CallFunction, clock: Clock): MediaUrlCache {
  const batchesByKey = new Map<string, Batch>();
  let openBatch: Batch | null = null;

  async function requestUrls(keys: string[]): Promise<SignedUrls> {
    await new Promise((resolve) => setTimeout(resolve));
    if (openBatch?.keys === keys) openBatch = null;
    const requestedAtMs = clock.getTimeMs();
    const { urls, lifetimeMs } = await callFunction('getMediaUrls', { keys });
    // A URL that is handed out has at least half of its lifetime left.
    return { urls, renewAtMs: requestedAtMs + lifetimeMs / 2 };
  }

  function removeExpiredBatches(): void {
    const nowMs = clock.getTimeMs();
    for (const [key, batch] of batchesByKey) {
      if (batch.renewAtMs <= nowMs) batchesByKey.delete(key);
    }
  }

  function addToBatch(key: string): Batch {
    if (!openBatch || openBatch.keys.length === MAX_MEDIA_URL_BATCH_SIZE) {
      removeExpiredBatches();
      const keys: string[] = [];
      openBatch = { keys, response: requestUrls(keys), renewAtMs: Infinity };
    }
    openBatch.keys.push(key);
    batchesByKey.set(key, openBatch);
    return openBatch;
  }

  async function getUrl(key: string): Promise<string> {
    const cachedBatch = batchesByKey.get(key);
    const batch =
      cachedBatch && cachedBatch.renewAtMs > clock.getTimeMs() ? cachedBatch : addToBatch(key);
    try {
      const { urls, renewAtMs } = await batch.response;
      batch.renewAtMs = renewAtMs;
      const url = urls[key];
      if (url === undefined) throw createRefusal('videoUnavailable');
      return url;
    } catch (error) {
      if (batchesByKey.get(key) === batch) batchesByKey.delete(key);
      throw error;
    }
  }

  function clearUrls(): void {
    batchesByKey.clear();
    openBatch = null;
  }

  return { getUrl, clear: clearUrls };
}
