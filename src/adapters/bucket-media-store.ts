import pMap from 'p-map';

import type { UploadPart } from '@domain/callables';
import { createRefusal } from '@domain/refusals';

import type { CallFunction } from '@/services/backend';
import { SYSTEM_CLOCK, type Clock } from '@/services/clock';
import type { FileStore } from '@/services/file-store';
import type { MediaStore } from '@/services/media-store';
import { assertNotAborted, runWithStallTimeout } from '@/services/stall-timeout';

import { createMediaUrlCache } from './media-url-cache';

export interface BucketMediaStoreOptions {
  callFunction: CallFunction;
  fileStore: FileStore;
  clock?: Clock;
}

// A second part fills the link while the first one waits for its response. More would only raise
// the number of bytes that a lost connection wastes.
const PART_CONCURRENCY = 2;
const FORBIDDEN_STATUS = 403;

class ExpiredUrlError extends Error {}

/** Sends bytes straight to the bucket, with URLs that the functions sign. */
export function createBucketMediaStore(options: BucketMediaStoreOptions): MediaStore {
  const { callFunction, fileStore, clock = SYSTEM_CLOCK } = options;
  const urlCache = createMediaUrlCache(callFunction, clock);

  function uploadParts(
    uri: string,
    parts: UploadPart[],
    onRemainingBytes: (remainingBytes: number) => void,
    parentSignal: AbortSignal | undefined,
  ): Promise<unknown> {
    const remainingBytesByPart = parts.map((part) => part.sizeBytes);
    return runWithStallTimeout(clock, parentSignal, (signal, reportProgress) => {
      async function uploadPart(part: UploadPart, index: number): Promise<void> {
        function onProgress(sentBytes: number): void {
          reportProgress();
          remainingBytesByPart[index] = part.sizeBytes - sentBytes;
          onRemainingBytes(remainingBytesByPart.reduce((sum, bytes) => sum + bytes, 0));
        }

        const status = await fileStore.uploadRange({ ...part, uri, onProgress, signal });
        if (status < 200 || status >= 300) {
          const message = `PUT of the part at offset ${part.offset} returned status ${status}.`;
          throw status === FORBIDDEN_STATUS ? new ExpiredUrlError(message) : new Error(message);
        }
      }

      return pMap(parts, uploadPart, { concurrency: PART_CONCURRENCY });
    });
  }

  async function uploadFile(
    localUri: string,
    key: string,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    const sizeBytes = await fileStore.getSize(localUri);
    if (sizeBytes === null) throw createRefusal('localFileMissing');

    const onRemainingBytes = (bytes: number): void => onProgress(1 - bytes / sizeBytes);
    let previousMissingCount = Infinity;
    for (;;) {
      assertNotAborted(signal);
      const { isComplete, missingParts } = await callFunction('startUpload', { key, sizeBytes });
      if (isComplete) return onProgress(1);
      try {
        await uploadParts(localUri, missingParts, onRemainingBytes, signal);
        break;
      } catch (error) {
        // URLs are renewed only while each renewal gets at least one more part through.
        const canRenew =
          error instanceof ExpiredUrlError && missingParts.length < previousMissingCount;
        if (!canRenew) throw error;
        previousMissingCount = missingParts.length;
      }
    }
    assertNotAborted(signal);
    await callFunction('completeUpload', { key });
    onProgress(1);
  }

  return {
    upload: uploadFile,
    getUrl: urlCache.getUrl,
    clearUrlCache: urlCache.clear,
    async delete(key) {
      await callFunction('deleteUpload', { key });
    },
  };
}
