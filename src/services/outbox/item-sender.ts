import { getAttachmentKey, getThumbnailKey, getVideoKey } from '@domain/media-keys';
import { Refusal } from '@domain/refusals';

import type { AccountContext } from '../account-context';
import { logIfRejected } from '../account-storage/device-write';
import { getDraftFiles } from '../drafts/draft-content';
import type { VideoDraft } from '../drafts/draft-types';
import type { DraftUploader } from '../drafts/draft-uploader';
import type { MediaCache } from '../media-cache/media-cache';
import { assertNotAborted } from '../stall-timeout';
import { dispatchItem, type DispatchResponse } from './dispatch-item';
import { isRefusalFor } from './failure-kinds';
import type { OutboxEvents } from './outbox-events';
import { isSend, readItem, updateItem } from './outbox-records';
import type { OutboxItem } from './outbox-types';

/** Makes one attempt. Resolves once the item has been delivered and has left the outbox. */
export type SendItem = (localId: string, signal: AbortSignal) => Promise<void>;

export interface ItemSenderOptions {
  uploader: DraftUploader;
  mediaCache: MediaCache;
  events: OutboxEvents;
}

export function createItemSender(context: AccountContext, options: ItemSenderOptions): SendItem {
  const { memberId, records, files } = context;
  const { uploader, mediaCache, events } = options;

  async function moveFilesToCache(draft: VideoDraft): Promise<void> {
    const video = { ownerId: memberId, videoId: draft.videoId };
    const entries = [
      { key: getThumbnailKey(video), path: draft.clip.thumbnailPath },
      { key: getVideoKey(video), path: draft.clip.path },
      ...getDraftFiles(draft).map((file) => ({ ...file, key: getAttachmentKey(video, file) })),
    ];
    for (const { key, path } of entries) {
      await logIfRejected(`Caching ${key}`, mediaCache.addFile(key, files.resolveUri(path)));
    }
  }

  // If the removal is not stored, the next launch repeats the call, which needs no local file.
  function completeItem(localId: string, response: DispatchResponse): Promise<void> {
    return records.transact(async (transaction) => {
      const found = records.findItem(localId);
      if (!found) return;
      const { recordId, item } = found;
      if (item.payload.type === 'video') await moveFilesToCache(item.payload.draft);
      if (isSend(item)) {
        const { undeliveredIds = [], shareToken = null } = response ?? {};
        events.emit({ type: 'sent', item, undeliveredIds, shareToken });
      }
      await transaction.remove(recordId, { isBestEffort: true });
      if (item.payload.type === 'video') uploader.removeVideo(item.payload.draft.videoId);
      await files.remove(item.file_paths);
    });
  }

  async function dispatchFirstTime(
    item: OutboxItem,
    signal: AbortSignal,
  ): Promise<DispatchResponse> {
    if (item.payload.type === 'video') {
      uploader.clearRefusals(item.payload.draft.videoId);
      await uploader.upload(item.payload.draft);
    }
    assertNotAborted(signal);
    // Cancel and Edit trust this flag, so it must be stored before the request can leave.
    await updateItem(context, item.local_id, () => ({ is_dispatched: true }));
    assertNotAborted(signal);
    try {
      return await dispatchItem(context.callFunction, item);
    } catch (error) {
      // A refusal of the only call so far proves that nothing was delivered.
      if (error instanceof Refusal && !signal.aborted) {
        const clearFlag = (): Partial<OutboxItem> => ({ is_dispatched: false });
        await updateItem(context, item.local_id, clearFlag, { isBestEffort: true });
      }
      throw error;
    }
  }

  async function deliverItem(localId: string, signal: AbortSignal): Promise<void> {
    const item = await readItem(context, localId);
    if (!item) return;
    assertNotAborted(signal);
    const response = await (isSend(item) && !item.is_dispatched
      ? dispatchFirstTime(item, signal)
      : dispatchItem(context.callFunction, item));
    // After sign-out, the next session of this account owns the record.
    if (context.isOpen()) await completeItem(localId, response);
  }

  /** The server has purged the upload, so its id can never be delivered. */
  function renewVideoId(localId: string): Promise<void> {
    return updateItem(context, localId, ({ payload }) => {
      if (payload.type !== 'video') return {};
      uploader.removeVideo(payload.draft.videoId);
      const draft = { ...payload.draft, videoId: context.createUuid() };
      return { payload: { type: 'video', draft }, is_dispatched: false };
    });
  }

  return async function sendItem(localId, signal) {
    try {
      await deliverItem(localId, signal);
    } catch (error) {
      if (signal.aborted || !isRefusalFor(error, 'uploadExpired')) throw error;
      await renewVideoId(localId);
      await deliverItem(localId, signal);
    }
  };
}
