import { createStore, type StoreApi } from 'zustand/vanilla';

import type { VideoDraft } from '../drafts/draft-types';
import type { OutboxItem } from '../outbox/outbox-types';
import type { KeyValueStorage } from '../services';
import { logIfRejected, runDeviceWrite } from './device-write';
import { getRecordKeyPrefix } from './storage-keys';
import { serializeRecord, type StoredRecord } from './stored-record';

export interface WriteOptions {
  /** If the write fails, the change still applies in memory and the promise resolves. */
  isBestEffort?: boolean;
}

export interface RecordTransaction {
  /** Stores `record`, then publishes it. Rejects with a Refusal if the write fails. */
  put(recordId: string, record: StoredRecord, options?: WriteOptions): Promise<void>;
  remove(recordId: string, options?: WriteOptions): Promise<void>;
}

export interface RecordStore {
  drafts: StoreApi<{ drafts: VideoDraft[] }>;
  items: StoreApi<{ items: OutboxItem[] }>;
  get(recordId: string): StoredRecord | undefined;
  findDraft(draftId: string): VideoDraft | null;
  findItem(localId: string): { recordId: string; item: OutboxItem } | null;
  /** Runs `change` after every earlier change has finished, so what it reads stays current. */
  transact<Result>(change: (transaction: RecordTransaction) => Promise<Result>): Promise<Result>;
}

export function createRecordStore(
  storage: KeyValueStorage,
  memberId: string,
  recordsById: Map<string, StoredRecord>,
): RecordStore {
  const keyPrefix = getRecordKeyPrefix(memberId);
  const storedTextsById = new Map<string, string>();
  const drafts = createStore(() => ({ drafts: listDrafts() }));
  const items = createStore(() => ({ items: listItems() }));
  let lastChange: Promise<unknown> = Promise.resolve();

  function listDrafts(): VideoDraft[] {
    return [...recordsById.values()]
      .flatMap((record) => (record.kind === 'draft' ? [record.draft] : []))
      .sort((first, second) => second.updatedAt - first.updatedAt);
  }

  function listItems(): OutboxItem[] {
    return [...recordsById.values()]
      .flatMap((record) => (record.kind === 'outboxItem' ? [record.item] : []))
      .sort((first, second) => first.created_at - second.created_at);
  }

  async function writeRecord(recordId: string, record: StoredRecord | null): Promise<void> {
    if (record === null) {
      await runDeviceWrite(() => storage.removeItem(keyPrefix + recordId));
      storedTextsById.delete(recordId);
      return;
    }
    const text = serializeRecord(record);
    if (text !== storedTextsById.get(recordId)) {
      await runDeviceWrite(() => storage.setItem(keyPrefix + recordId, text));
      storedTextsById.set(recordId, text);
    }
  }

  async function replaceRecord(
    recordId: string,
    record: StoredRecord | null,
    options: WriteOptions = {},
  ): Promise<void> {
    const write = writeRecord(recordId, record);
    await (options.isBestEffort ? logIfRejected(`Writing record ${recordId}`, write) : write);

    const changedKinds = [recordsById.get(recordId)?.kind, record?.kind];
    if (record) recordsById.set(recordId, record);
    else recordsById.delete(recordId);
    if (changedKinds.includes('outboxItem')) items.setState({ items: listItems() });
    if (changedKinds.includes('draft')) drafts.setState({ drafts: listDrafts() });
  }

  const transaction: RecordTransaction = {
    put: replaceRecord,
    remove: (recordId, options) => replaceRecord(recordId, null, options),
  };

  return {
    drafts,
    items,
    get: (recordId) => recordsById.get(recordId),
    findDraft(draftId) {
      const record = recordsById.get(draftId);
      return record?.kind === 'draft' ? record.draft : null;
    },
    findItem(localId) {
      for (const [recordId, record] of recordsById) {
        if (record.kind === 'outboxItem' && record.item.local_id === localId) {
          return { recordId, item: record.item };
        }
      }
      return null;
    },
    transact(change) {
      const result = lastChange.then(() => change(transaction));
      lastChange = Promise.allSettled([result]);
      return result;
    },
  };
}
