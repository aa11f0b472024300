import { logIfRejected } from '../account-storage/device-write';
import { getMediaCacheIndexKey } from '../account-storage/storage-keys';
import type { Clock } from '../clock';
import type { FileStore } from '../file-store';
import type { KeyValueStorage } from '../services';
import {
  markAsUsed,
  selectKeysToEvict,
  type MediaCacheCapacity,
  type MediaCacheIndex,
} from './media-cache-index';

/** The directory of cached files and the order in which they were used. */
export interface CachedFiles {
  /** Returns null if the file is not cached. */
  findUri(key: string): Promise<string | null>;
  /** Moves a complete file in, evicts others if necessary, and resolves with its new URI. */
  add(key: string, sourceUri: string): Promise<string>;
  /** Returns a location for a download in progress. */
  getPartialUri(name: string): string;
  listKeys(): string[];
  remove(keys: string[]): Promise<void>;
  clear(): Promise<void>;
  /** Stores the order of use now, if it has changed. */
  saveOrder(): void;
}

export interface CachedFilesOptions {
  memberId: string;
  fileStore: FileStore;
  storage: KeyValueStorage;
  clock: Clock;
  capacity: MediaCacheCapacity;
}

const ORDER_SAVE_DELAY_MS = 5_000;
// The order shares AsyncStorage with the outbox. Older keys are evicted in any order.
const MAX_SAVED_KEY_COUNT = 1_000;

export function getMediaCacheDirectoryPath(memberId: string): string {
  return `media/${memberId}`;
}

// No part of a media key contains an underscore.
const convertKeyToFileName = (key: string): string => key.replaceAll('/', '_');
const convertFileNameToKey = (fileName: string): string => fileName.replaceAll('_', '/');

export async function openCachedFiles(options: CachedFilesOptions): Promise<CachedFiles> {
  const { memberId, fileStore, storage, clock, capacity } = options;
  const orderKey = getMediaCacheIndexKey(memberId);
  const directoryPath = getMediaCacheDirectoryPath(memberId);
  const resolveUri = (path: string): string =>
    fileStore.resolveUri('cache', `${directoryPath}/${path}`);
  const getFileUri = (key: string): string => resolveUri(`files/${convertKeyToFileName(key)}`);
  const index: MediaCacheIndex = new Map();
  let cancelOrderSave: (() => void) | null = null;

  // The directory says what exists, because the operating system may purge it at any time.
  async function loadIndex(): Promise<void> {
    await fileStore.remove(resolveUri('partial'));
    for (const { name, sizeBytes } of await fileStore.listFiles(resolveUri('files'))) {
      index.set(convertFileNameToKey(name), sizeBytes);
    }
    for (const key of (await storage.getItem(orderKey))?.split('\n') ?? []) {
      const sizeBytes = index.get(key);
      if (sizeBytes !== undefined) markAsUsed(index, key, sizeBytes);
    }
  }

  function saveOrder(): void {
    if (!cancelOrderSave) return;
    cancelOrderSave();
    cancelOrderSave = null;
    const order = [...index.keys()].slice(-MAX_SAVED_KEY_COUNT).join('\n');
    void logIfRejected('Saving the media cache order', storage.setItem(orderKey, order));
  }

  async function findUri(key: string): Promise<string | null> {
    const uri = getFileUri(key);
    const sizeBytes = await fileStore.getSize(uri);
    if (sizeBytes === null) {
      index.delete(key);
      return null;
    }
    markAsUsed(index, key, sizeBytes);
    cancelOrderSave ??= clock.startTimer(saveOrder, ORDER_SAVE_DELAY_MS);
    return uri;
  }

  async function removeFiles(keys: string[]): Promise<void> {
    keys.forEach((key) => index.delete(key));
    await Promise.all(keys.map((key) => fileStore.remove(getFileUri(key))));
  }

  await logIfRejected('Loading the media cache index', loadIndex());

  return {
    findUri,
    remove: removeFiles,
    saveOrder,
    getPartialUri: (name) => resolveUri(`partial/${name}`),
    listKeys: () => [...index.keys()],
    async add(key, sourceUri) {
      await fileStore.move(sourceUri, getFileUri(key));
      await findUri(key);
      await removeFiles(selectKeysToEvict(index, key, capacity));
      return getFileUri(key);
    },
    async clear() {
      cancelOrderSave?.();
      cancelOrderSave = null;
      index.clear();
      await fileStore.remove(fileStore.resolveUri('cache', directoryPath));
      await storage.removeItem(orderKey);
    },
  };
}
