import type { CallableRequest } from '@domain/callables';
import { createRefusal } from '@domain/refusals';

import type { AccountContext } from '../account-context';
import type { DraftUploader } from '../drafts/draft-uploader';
import { enqueueUploadDiscard, readItem } from './outbox-records';
import type { OutboxScheduler } from './outbox-scheduler';
import type { CancelOutcome, EditResult, LocalOutbox, OutboxItem } from './outbox-types';

function createCancelRequest({ local_id, payload }: OutboxItem): CallableRequest<'cancelSend'> {
  if (payload.type === 'message') {
    return { videoId: null, message: { messageId: local_id, recipientId: payload.recipientId } };
  }
  if (payload.type !== 'video') {
    throw new Error(`An outbox item of type ${payload.type} cannot be cancelled.`);
  }
  const { videoId, destination } = payload.draft;
  const message =
    destination.type === 'conversation'
      ? { messageId: local_id, recipientId: destination.memberId }
      : null;
  return { videoId, message };
}

export function createItemWithdrawal(
  context: AccountContext,
  scheduler: OutboxScheduler,
  uploader: DraftUploader,
): Pick<LocalOutbox, 'cancel' | 'edit'> {
  const { records, files } = context;
  // A repeated Cancel or Edit must not mistake the missing item for a sent one.
  const cancellationsByLocalId = new Map<string, Promise<CancelOutcome>>();
  const editsByLocalId = new Map<string, Promise<EditResult>>();

  /** Resolves with the item once it can no longer be delivered, or with null if it has been. */
  async function preventDelivery(localId: string): Promise<OutboxItem | null> {
    const item = await readItem(context, localId);
    if (!item?.is_dispatched) return item;
    if (!context.canReachServer()) throw createRefusal('cancelNeedsConnection');

    const { outcome } = await context.callFunction('cancelSend', createCancelRequest(item));
    if (outcome === 'cancelled') return item;
    // Repeating the call completes the item with the response that was lost.
    await scheduler.restart(localId);
    return null;
  }

  function removeRecord(localId: string): Promise<void> {
    return records.transact(async (transaction) => {
      const found = records.findItem(localId);
      if (found) await transaction.remove(found.recordId);
    });
  }

  async function cancelItem(localId: string): Promise<CancelOutcome> {
    const item = await preventDelivery(localId);
    if (!item) return 'alreadySent';
    await removeRecord(localId);
    if (item.payload.type === 'video') {
      const { videoId } = item.payload.draft;
      uploader.removeVideo(videoId);
      await files.remove(item.file_paths);
      if (!item.is_dispatched) await enqueueUploadDiscard(context, videoId);
    }
    return 'cancelled';
  }

  async function editItem(localId: string): Promise<EditResult> {
    const item = await preventDelivery(localId);
    if (!item) return { outcome: 'alreadySent' };
    const { payload } = item;
    if (payload.type === 'message') {
      await removeRecord(localId);
      const { recipientId, text, videoId } = payload;
      return { outcome: 'restoredMessage', message: { recipientId, text, videoId } };
    }
    if (payload.type !== 'video') {
      throw new Error(`An outbox item of type ${payload.type} cannot be edited.`);
    }

    // An id that was never dispatched is still usable, and so is its upload.
    const videoId = item.is_dispatched ? context.createUuid() : payload.draft.videoId;
    const draft = { ...payload.draft, videoId, updatedAt: context.clock.getTimeMs() };
    await records.transact((transaction) => transaction.put(draft.id, { kind: 'draft', draft }));
    if (item.is_dispatched) uploader.removeVideo(payload.draft.videoId);
    return { outcome: 'restoredDraft', draftId: draft.id };
  }

  function withdrawOnce<Result>(
    results: Map<string, Promise<Result>>,
    localId: string,
    withdraw: (localId: string) => Promise<Result>,
  ): Promise<Result> {
    const existingResult = results.get(localId);
    if (existingResult) return existingResult;
    const resume = scheduler.suspend(localId);
    const result = withdraw(localId)
      .catch((error: unknown) => {
        results.delete(localId);
        throw error;
      })
      .finally(resume);
    results.set(localId, result);
    return result;
  }

  return {
    cancel: (localId) => withdrawOnce(cancellationsByLocalId, localId, cancelItem),
    edit: (localId) => withdrawOnce(editsByLocalId, localId, editItem),
  };
}
