import type { DraftStore, TransferStore } from './drafts/draft-types';
import type { MediaCache } from './media-cache/media-cache';
import type { LocalOutbox } from './outbox/outbox-types';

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
