import type { AccountContext } from '../account-context';
import type { WriteOptions } from '../account-storage/record-store';
import type { StoredRecord } from '../account-storage/stored-record';
import { getDraftFilePaths } from '../drafts/draft-content';
import type { OutboxItem, OutboxPayload } from './outbox-types';

/** Videos and messages are shown to the member. Read marks and discards are not. */
export function isSend({ payload }: OutboxItem): boolean {
  return payload.type === 'video' || payload.type === 'message';
}

/** Call this inside a transaction, so that `created_at` follows the last stored item. */
export function createItemRecord(context: AccountContext, payload: OutboxPayload): StoredRecord {
  // The device's clock can stand still or move back, and the order must survive a restart.
  const lastCreatedAt = context.records.items.getState().items.at(-1)?.created_at ?? 0;
  const item: OutboxItem = {
    local_id: context.createUuid(),
    payload,
    file_paths: payload.type === 'video' ? getDraftFilePaths(payload.draft) : [],
    state: 'queued',
    attempts: 0,
    failure_message: null,
    failure_reason: null,
    is_dispatched: false,
    created_at: Math.max(context.clock.getTimeMs(), lastCreatedAt + 1),
  };
  return { kind: 'outboxItem', item };
}

/** Does nothing if the item has left the outbox. */
export function updateItem(
  { records }: AccountContext,
  localId: string,
  getChanges: (item: OutboxItem) => Partial<OutboxItem>,
  options?: WriteOptions,
): Promise<void> {
  return records.transact(async (transaction) => {
    const found = records.findItem(localId);
    if (!found) return;
    const item = { ...found.item, ...getChanges(found.item) };
    await transaction.put(found.recordId, { kind: 'outboxItem', item }, options);
  });
}

/** Reads an item after every pending change has been applied. */
export function readItem({ records }: AccountContext, localId: string): Promise<OutboxItem | null> {
  return records.transact(async () => records.findItem(localId)?.item ?? null);
}

/** The write is best effort, because the server purges an unsent upload by itself. */
export function enqueueUploadDiscard(context: AccountContext, videoId: string): Promise<void> {
  return context.records.transact((transaction) => {
    const record = createItemRecord(context, { type: 'discardUpload', videoId });
    return transaction.put(`discard-${videoId}`, record, { isBestEffort: true });
  });
}
