import type { KeyValueStorage } from '../services';
import { getQuarantineKeyPrefix, getRecordKeyPrefix, listStorageKeys } from './storage-keys';
import { parseRecord, type StoredRecord } from './stored-record';

export interface LoadedRecords {
  recordsById: Map<string, StoredRecord>;
  /** The number of records that this call found unreadable. */
  unreadableCount: number;
  /** True if any record is unreadable, including one that an earlier launch quarantined. */
  hasUnreadableRecords: boolean;
}

/** Reads an account's records and moves each one that cannot be parsed to a quarantine key. */
export async function loadRecords(
  storage: KeyValueStorage,
  memberId: string,
): Promise<LoadedRecords> {
  const recordPrefix = getRecordKeyPrefix(memberId);
  const quarantinePrefix = getQuarantineKeyPrefix(memberId);
  const recordsById = new Map<string, StoredRecord>();

  async function loadRecord(key: string): Promise<void> {
    const recordId = key.slice(recordPrefix.length);
    const text = (await storage.getItem(key)) ?? '';
    try {
      recordsById.set(recordId, parseRecord(text));
    } catch {
      await storage.setItem(quarantinePrefix + recordId, text);
      await storage.removeItem(key);
    }
  }

  const keys = await listStorageKeys(storage, recordPrefix);
  // A record that storage itself fails on stays where it is, for the next launch to read.
  await Promise.allSettled(keys.map(loadRecord));

  const unreadableCount = keys.length - recordsById.size;
  const quarantineKeys = await listStorageKeys(storage, quarantinePrefix);
  const hasUnreadableRecords = unreadableCount > 0 || quarantineKeys.length > 0;
  return { recordsById, unreadableCount, hasUnreadableRecords };
}
