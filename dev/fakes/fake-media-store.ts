import { getSourceKey, getVideoKey, parseMediaKey } from '@domain/media-keys';
import { createRefusal, Refusal } from '@domain/refusals';

import { SYSTEM_CLOCK, type Clock } from '@/services/clock';
import type { FileStore } from '@/services/file-store';
import type { MediaStore } from '@/services/media-store';
import { assertNotAborted } from '@/services/stall-timeout';

export const FAKE_MEDIA_STORE_MODES = ['normal', 'slow', 'failing', 'refusing'] as const;
export type FakeMediaStoreMode = (typeof FAKE_MEDIA_STORE_MODES)[number];

export const FAKE_REFUSAL_MESSAGE = 'The media store refused this file.';

export interface FakeMediaStore extends MediaStore {
  getMode(): FakeMediaStoreMode;
  /** Applies to uploads, including those under way. */
  setMode(mode: FakeMediaStoreMode): void;
}

export interface FakeMediaStoreOptions {
  fileStore: FileStore;
  /** Receives every file too, so that the functions, other phones and the share page see it. */
  remoteStore?: MediaStore;
  clock?: Clock;
}

const SLOW_STEP_COUNT = 40;
const SLOW_STEP_MS = 500;

/** Keeps files in the app's directory and returns file URIs. */
export function createFakeMediaStore(options: FakeMediaStoreOptions): FakeMediaStore {
  const { fileStore, remoteStore, clock = SYSTEM_CLOCK } = options;
  let mode: FakeMediaStoreMode = 'normal';

  // Nothing processes a local file, so the raw upload also serves as the playable one.
  function getFileUri(key: string): string {
    const video = parseMediaKey(key);
    const storedKey = video && key === getSourceKey(video) ? getVideoKey(video) : key;
    return fileStore.resolveUri('document', `fake-media-store/${storedKey}`);
  }

  async function uploadFile(
    localUri: string,
    key: string,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    let simulatedFraction = 0;
    for (let step = 1; mode === 'slow' && step < SLOW_STEP_COUNT; step += 1) {
      await new Promise<void>((resolve) => clock.startTimer(resolve, SLOW_STEP_MS));
      assertNotAborted(signal);
      simulatedFraction = step / SLOW_STEP_COUNT;
      onProgress(simulatedFraction);
    }
    if (mode === 'failing') throw new Error(`The upload of ${key} failed in mode "failing".`);
    if (mode === 'refusing') throw new Refusal('notAllowed', FAKE_REFUSAL_MESSAGE);

    const onRemoteProgress = (fraction: number): void =>
      onProgress(Math.max(fraction, simulatedFraction));
    await remoteStore?.upload(localUri, key, onRemoteProgress, signal);
    await fileStore.copy(localUri, getFileUri(key));
    onProgress(1);
  }

  return {
    upload: uploadFile,
    getMode: () => mode,
    setMode(newMode) {
      mode = newMode;
    },
    async getUrl(key) {
      const uri = getFileUri(key);
      if ((await fileStore.getSize(uri)) !== null) return uri;
      if (!remoteStore) throw createRefusal('videoUnavailable');
      return remoteStore.getUrl(key);
    },
    async delete(key) {
      await remoteStore?.delete(key);
      await fileStore.remove(getFileUri(key));
    },
    clearUrlCache: () => remoteStore?.clearUrlCache(),
  };
}
