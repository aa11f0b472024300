import type { AccountFiles } from './account-storage/account-files';
import type { RecordStore } from './account-storage/record-store';
import type { CallFunction } from './backend';
import type { Clock } from './clock';
import type { MediaStore } from './media-store';

/** What the drafts and the outbox of one account share. */
export interface AccountContext {
  memberId: string;
  records: RecordStore;
  files: AccountFiles;
  mediaStore: MediaStore;
  clock: Clock;
  /** Rejects without a request unless `canReachServer()` is true. */
  callFunction: CallFunction;
  isOpen(): boolean;
  /** True while the session is open, the device is online and this account is signed in. */
  canReachServer(): boolean;
  createUuid(): string;
}
