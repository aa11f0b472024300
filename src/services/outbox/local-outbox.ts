import type { AccountContext } from '../account-context';
import type { DraftUploader } from '../drafts/draft-uploader';
import { createItemWithdrawal } from './item-withdrawal';
import type { OutboxEvents } from './outbox-events';
import { createItemRecord, readItem, updateItem } from './outbox-records';
import type { OutboxScheduler } from './outbox-scheduler';
import type { LocalOutbox, MessageInput, OutboxItem, OutboxPayload } from './outbox-types';
import { assertDraftSendable, parseMessage } from './send-validation';

export interface LocalOutboxOptions {
  scheduler: OutboxScheduler;
  uploader: DraftUploader;
  events: OutboxEvents;
}

export function createLocalOutbox(
  context: AccountContext,
  { scheduler, uploader, events }: LocalOutboxOptions,
): LocalOutbox {
  const { memberId, records, createUuid } = context;
  const pendingMessageWrites = new Map<string, Promise<void>>();

  function sendDraft(draftId: string): Promise<void> {
    return records.transact(async (transaction) => {
      const draft = records.findDraft(draftId);
      if (!draft) return;
      assertDraftSendable(memberId, draft);
      await transaction.put(draftId, createItemRecord(context, { type: 'video', draft }));
    });
  }

  // The composer clears once the write resolves, so an equal message before then is a double tap.
  async function sendMessage(input: MessageInput): Promise<void> {
    const message = parseMessage(memberId, input);
    const fingerprint = JSON.stringify(message);
    const write =
      pendingMessageWrites.get(fingerprint) ??
      records
        .transact((transaction) =>
          transaction.put(createUuid(), createItemRecord(context, { type: 'message', ...message })),
        )
        .finally(() => pendingMessageWrites.delete(fingerprint));
    pendingMessageWrites.set(fingerprint, write);
    return write;
  }

  /** Each video and conversation has one record, so that read marks cannot pile up offline. */
  function enqueueReadMark(
    recordId: string,
    payload: OutboxPayload,
    isCoveredBy: (queuedPayload: OutboxPayload) => boolean,
  ): Promise<void> {
    return records.transact(async (transaction) => {
      const queued = records.get(recordId);
      if (queued?.kind === 'outboxItem' && isCoveredBy(queued.item.payload)) return;
      await transaction.put(recordId, createItemRecord(context, payload), { isBestEffort: true });
    });
  }

  /** A Cancel whose reply was lost has reserved the old ids, so they can never be delivered. */
  function renewIds({ payload }: OutboxItem, localId: string): Partial<OutboxItem> {
    const changes = { local_id: localId, is_dispatched: false };
    if (payload.type !== 'video') return changes;
    uploader.removeVideo(payload.draft.videoId);
    const draft = { ...payload.draft, videoId: createUuid() };
    return { ...changes, payload: { type: 'video', draft } };
  }

  async function retryItem(localId: string): Promise<void> {
    const item = await readItem(context, localId);
    if (item?.state !== 'failed') return;
    if (item.failure_reason !== 'sendCancelled') return scheduler.restart(localId);
    const newLocalId = createUuid();
    await updateItem(context, localId, (current) => renewIds(current, newLocalId));
    await scheduler.restart(newLocalId);
  }

  return {
    ...createItemWithdrawal(context, scheduler, uploader),
    state: records.items,
    sendDraft,
    sendMessage,
    retry: retryItem,
    flush: scheduler.flush,
    subscribeToEvents: events.subscribe,
    markVideoViewed: (videoId) =>
      enqueueReadMark(`viewed-${videoId}`, { type: 'videoViewed', videoId }, () => true),
    markConversationRead: (otherMemberId, throughMs) =>
      enqueueReadMark(
        `read-${otherMemberId}`,
        { type: 'conversationRead', memberId: otherMemberId, throughMs },
        (queued) => queued.type === 'conversationRead' && queued.throughMs >= throughMs,
      ),
  };
}
