import type { StoreApi } from 'zustand/vanilla';

import type { VideoDraft } from '../drafts/draft-types';

export interface MessageInput {
  recipientId: string;
  text: string;
  /** One of the member's videos that has been sent before. */
  videoId: string | null;
}

export type OutboxPayload =
  // `draft.destination` selects sendVideo, sendMessage or setProfileVideo.
  | { type: 'video'; draft: VideoDraft }
  | ({ type: 'message' } & MessageInput)
  | { type: 'videoViewed'; videoId: string }
  | { type: 'conversationRead'; memberId: string; throughMs: number }
  | { type: 'discardUpload'; videoId: string };

export interface OutboxItem {
  /** For a send to a conversation, this is also the id of the Message. */
  local_id: string;
  payload: OutboxPayload;
  file_paths: string[];
  state: 'queued' | 'sending' | 'failed';
  attempts: number;
  /** Text for the member while `state` is `failed`. */
  failure_message: string | null;
  /** The reason of the Refusal, if one is the cause of the failure. */
  failure_reason: string | null;
  /** True once the call that delivers the item may have reached the server. */
  is_dispatched: boolean;
  /** Strictly increasing within the outbox. */
  created_at: number;
}

/** `sent` is emitted just before the item leaves the list. */
export type OutboxEvent =
  | { type: 'sent'; item: OutboxItem; undeliveredIds: string[]; shareToken: string | null }
  | { type: 'recordsQuarantined'; count: number };

export type CancelOutcome = 'cancelled' | 'alreadySent';

export type EditResult =
  | { outcome: 'alreadySent' }
  | { outcome: 'restoredDraft'; draftId: string }
  | { outcome: 'restoredMessage'; message: MessageInput };

/** Each send is stored before its promise resolves. Invalid input rejects with a Refusal. */
export interface LocalOutbox {
  /** Oldest first. An item leaves the list once the server has confirmed it. */
  state: StoreApi<{ items: OutboxItem[] }>;
  /** Moves the draft into the outbox. Repeating the call for one draft sends it once. */
  sendDraft(draftId: string): Promise<void>;
  sendMessage(message: MessageInput): Promise<void>;
  markVideoViewed(videoId: string): Promise<void>;
  markConversationRead(memberId: string, throughMs: number): Promise<void>;
  /** Starts a new series of attempts. */
  retry(localId: string): Promise<void>;
  /** Needs a connection only if the item may already have reached the server. */
  cancel(localId: string): Promise<CancelOutcome>;
  /** Cancels the send and hands its content back for editing. */
  edit(localId: string): Promise<EditResult>;
  flush(): void;
  /** Events that occur before the first listener subscribes are delivered to it. */
  subscribeToEvents(listener: (event: OutboxEvent) => void): () => void;
}
