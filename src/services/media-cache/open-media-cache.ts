import { MEGABYTE } from '@domain/limits';
import { parseMediaKey } from '@domain/media-keys';

import type { MediaStore } from '../media-store';
import { assertNotAborted, runWithStallTimeout } from '../stall-timeout';
import { openCachedFiles, type CachedFilesOptions } from './cached-files';
import type { MediaCache } from './media-cache';

export interface MediaCacheOptions extends CachedFilesOptions {
  mediaStore: MediaStore;
  createUuid(): string;
}

export interface OpenMediaCache extends MediaCache {
  /** Aborts the downloads. The cached files stay. */
  close(): void;
}

interface Download {
  controller: AbortController;
  fileUri: Promise<string>;
}

// Optional downloads stop here, so that the cache never takes the room that a recording needs.
const MIN_FREE_BYTES = 200 * MEGABYTE;

function isRemoteUrl(url: string): boolean {
  return /^https?:/.test(url);
}

export async function openMediaCache(options: MediaCacheOptions): Promise<OpenMediaCache> {
  const { fileStore, mediaStore, clock, createUuid } = options;
  const cachedFiles = await openCachedFiles(options);
  const downloadsByKey = new Map<string, Download>();
  const prefetchQueue = new Set<string>();
  let prefetchRun: Promise<void> | null = null;
  let isOpen = true;

  async function downloadFile(key: string, parentSignal: AbortSignal): Promise<string> {
    const url = await mediaStore.getUrl(key);
    const partialUri = cachedFiles.getPartialUri(createUuid());
    try {
      await runWithStallTimeout(clock, parentSignal, (signal, reportProgress) =>
        isRemoteUrl(url)
          ? fileStore.download(url, partialUri, signal, reportProgress)
          : fileStore.copy(url, partialUri),
      );
      assertNotAborted(parentSignal);
      return await cachedFiles.add(key, partialUri);
    } finally {
      await fileStore.remove(partialUri);
    }
  }

  function joinDownload(key: string): Promise<string> {
    const existingDownload = downloadsByKey.get(key);
    if (existingDownload) return existingDownload.fileUri;
    if (!isOpen) throw new Error(`The media cache is closed, so ${key} was not downloaded.`);
    const controller = new AbortController();
    const fileUri = downloadFile(key, controller.signal).finally(() => downloadsByKey.delete(key));
    downloadsByKey.set(key, { controller, fileUri });
    return fileUri;
  }

  function abortDownloads(shouldAbort: (key: string) => boolean): void {
    [...prefetchQueue].filter(shouldAbort).forEach((key) => prefetchQueue.delete(key));
    downloadsByKey.forEach(({ controller }, key) => shouldAbort(key) && controller.abort());
  }

  async function hasFreeSpace(): Promise<boolean> {
    return (await fileStore.getFreeBytes()) >= MIN_FREE_BYTES;
  }

  async function getFileUri(key: string): Promise<string> {
    return (await cachedFiles.findUri(key)) ?? joinDownload(key);
  }

  async function resolveSource(key: string): Promise<string> {
    const cachedUri = await cachedFiles.findUri(key);
    if (cachedUri) return cachedUri;
    const shouldStream = parseMediaKey(key)?.role === 'video' || !(await hasFreeSpace());
    return shouldStream ? mediaStore.getUrl(key) : joinDownload(key);
  }

  async function prefetchFile(key: string): Promise<void> {
    if ((await hasFreeSpace()) && prefetchQueue.has(key)) await getFileUri(key);
  }

  async function runPrefetchQueue(): Promise<void> {
    for (const key of prefetchQueue) {
      // A file that fails here is fetched again when the member opens it.
      await Promise.allSettled([prefetchFile(key)]);
      prefetchQueue.delete(key);
    }
    prefetchRun = null;
  }

  return {
    getFileUri,
    listKeys: cachedFiles.listKeys,
    async getDisplayUri(key) {
      const source = await resolveSource(key);
      return isRemoteUrl(source) ? source : fileStore.getDisplayUri(source);
    },
    async prefetch(keys) {
      keys.forEach((key) => prefetchQueue.add(key));
      if (prefetchQueue.size > 0) await (prefetchRun ??= runPrefetchQueue());
    },
    async addFile(key, sourceUri) {
      await cachedFiles.add(key, sourceUri);
    },
    async removeVideo(videoId) {
      const belongsToVideo = (key: string): boolean => parseMediaKey(key)?.videoId === videoId;
      abortDownloads(belongsToVideo);
      await cachedFiles.remove(cachedFiles.listKeys().filter(belongsToVideo));
    },
    async clear() {
      abortDownloads(() => true);
      mediaStore.clearUrlCache();
      await cachedFiles.clear();
    },
    close() {
      isOpen = false;
      abortDownloads(() => true);
      mediaStore.clearUrlCache();
      cachedFiles.saveOrder();
    },
  };
}
