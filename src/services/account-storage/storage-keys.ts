import type { KeyValueStorage } from '../services';

/** Every storage key of an account's drafts, outbox and media cache has this prefix. */
export function getAccountKeyPrefix(memberId: string): string {
  return `accounts/${memberId}/`;
}

export function getRecordKeyPrefix(memberId: string): string {
  return `${getAccountKeyPrefix(memberId)}records/`;
}

export function getQuarantineKeyPrefix(memberId: string): string {
  return `${getAccountKeyPrefix(memberId)}quarantine/`;
}

export function getMediaCacheIndexKey(memberId: string): string {
  return `${getAccountKeyPrefix(memberId)}media-cache-index`;
}

export async function listStorageKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
