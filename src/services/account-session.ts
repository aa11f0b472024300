import type { AccountContext } from './account-context';
import { createAccountFiles, getAccountDirectoryPath } from './account-storage/account-files';
import { logIfRejected } from './account-storage/device-write';
import { loadRecords } from './account-storage/load-records';
import { createRecordStore } from './account-storage/record-store';
import { getAccountKeyPrefix, listStorageKeys } from './account-storage/storage-keys';
import type { StoredRecord } from './account-storage/stored-record';
import type { CallFunction } from './backend';
import { SYSTEM_CLOCK, type Clock } from './clock';
import { ConnectionError } from './connection-error';
import { createBackgroundUploads } from './drafts/background-uploads';
import { getDraftFilePaths } from './drafts/draft-content';
import { createDraftStore } from './drafts/draft-store';
import type { DraftStore, TransferStore } from './drafts/draft-types';
import { createDraftUploader } from './drafts/draft-uploader';
import { getMediaCacheDirectoryPath } from './media-cache/cached-files';
import type { MediaCache } from './media-cache/media-cache';
import { MEDIA_CACHE_CAPACITY } from './media-cache/media-cache-index';
import { openMediaCache } from './media-cache/open-media-cache';
import { createItemSender } from './outbox/item-sender';
import { createLocalOutbox } from './outbox/local-outbox';
import { createOutboxEvents } from './outbox/outbox-events';
import { createOutboxScheduler } from './outbox/outbox-scheduler';
import type { LocalOutbox } from './outbox/outbox-types';
import type { Services } from './services';

/** The device state of one signed-in account. */
export interface AccountSession {
  memberId: string;
  drafts: DraftStore;
  transfers: TransferStore;
  outbox: LocalOutbox;
  mediaCache: MediaCache;
  /** Stops all work. Drafts and queued sends stay stored for the next session. */
  close(): void;
}

/** The part of Services that a session uses. */
export interface AccountSessionServices extends Pick<
  Services,
  'storage' | 'network' | 'fileStore' | 'mediaStore' | 'createUuid'
> {
  backend: { callFunction: CallFunction; auth: { readonly currentUser: { uid: string } | null } };
}

function getRecordFilePaths(record: StoredRecord): string[] {
  return record.kind === 'draft' ? getDraftFilePaths(record.draft) : record.item.file_paths;
}

/** Loads the account's drafts and outbox, and starts sending what is queued. */
export async function openAccountSession(
  services: AccountSessionServices,
  memberId: string,
  clock: Clock = SYSTEM_CLOCK,
): Promise<AccountSession> {
  const { backend, storage, network, fileStore, mediaStore, createUuid } = services;
  const [loaded, mediaCache] = await Promise.all([
    loadRecords(storage, memberId),
    openMediaCache({ ...services, memberId, clock, capacity: MEDIA_CACHE_CAPACITY }),
  ]);
  const files = createAccountFiles(fileStore, memberId, createUuid);
  // The files of an unreadable record are unknown, so every file stays while there is one.
  if (!loaded.hasUnreadableRecords) {
    const usedPaths = new Set([...loaded.recordsById.values()].flatMap(getRecordFilePaths));
    await logIfRejected('Removing unused files', files.removeAllExcept(usedPaths));
  }

  let isOpen = true;
  const context: AccountContext = {
    memberId,
    files,
    mediaStore,
    clock,
    createUuid,
    records: createRecordStore(storage, memberId, loaded.recordsById),
    isOpen: () => isOpen,
    canReachServer: () =>
      isOpen && network.getState().isOnline && backend.auth.currentUser?.uid === memberId,
    async callFunction(name, request) {
      if (!context.canReachServer()) throw new ConnectionError();
      return backend.callFunction(name, request);
    },
  };

  const events = createOutboxEvents();
  const uploader = createDraftUploader(context);
  const backgroundUploads = createBackgroundUploads(context, uploader);
  const sendItem = createItemSender(context, { uploader, mediaCache, events });
  const scheduler = createOutboxScheduler(context, sendItem);

  function interruptWork(): void {
    scheduler.interruptAll();
    backgroundUploads.cancelRetries();
    uploader.abortUnfinished();
  }

  const unsubscribeFromNetwork = network.subscribe(() => {
    if (!network.getState().isOnline) return interruptWork();
    scheduler.flush();
    backgroundUploads.refreshAll();
  });

  if (loaded.unreadableCount > 0) {
    events.emit({ type: 'recordsQuarantined', count: loaded.unreadableCount });
  }
  scheduler.flush();

  return {
    memberId,
    mediaCache,
    drafts: createDraftStore(context, uploader, backgroundUploads),
    transfers: uploader.transfers,
    outbox: createLocalOutbox(context, { scheduler, uploader, events }),
    close() {
      isOpen = false;
      unsubscribeFromNetwork();
      interruptWork();
      mediaCache.close();
    },
  };
}

/** Removes a deleted account's drafts, queued sends and cached media from the device. */
export async function eraseAccountData(
  { storage, fileStore }: Pick<Services, 'storage' | 'fileStore'>,
  memberId: string,
): Promise<void> {
  const keys = await listStorageKeys(storage, getAccountKeyPrefix(memberId));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
  await fileStore.remove(fileStore.resolveUri('document', getAccountDirectoryPath(memberId)));
  await fileStore.remove(fileStore.resolveUri('cache', getMediaCacheDirectoryPath(memberId)));
}
