import type { KeyValueStorage } from '../services';

/** A storage key with this prefix outlives sign-out and is erased with the account. */
export function getAccountKeyPrefix(memberId: string): string {
  return `account/${memberId}/`;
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
