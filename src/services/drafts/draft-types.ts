import type { StoreApi } from 'zustand/vanilla';

import type { PickedFile } from '../pickers';

export type VideoDestination =
  { type: 'inbox' } | { type: 'conversation'; memberId: string } | { type: 'profile' };

/** Paths are relative to the document area of the FileStore. */
export interface StoredClip {
  path: string;
  thumbnailPath: string;
  durationMs: number;
}

export interface DraftFile {
  type: 'image' | 'document';
  id: string;
  path: string;
  fileName: string;
  sizeBytes: number;
}

export interface DraftLink {
  type: 'link';
  id: string;
  url: string;
}

export type DraftAttachment = DraftFile | DraftLink;

export interface DraftFields {
  title: string;
  body: string;
  notes: string;
  recipientIds: string[];
  hasShareLink: boolean;
  /** The id of the video that this one answers. */
  replyTo: string | null;
}

export interface VideoDraft extends DraftFields {
  id: string;
  /** The id on the server. It changes with the clip, and when the upload has been purged. */
  videoId: string;
  destination: VideoDestination;
  clip: StoredClip;
  attachments: DraftAttachment[];
  updatedAt: number;
}

/** Temporary files that are within the limits. The draft store takes them over. */
export interface PreparedClip {
  uri: string;
  thumbnailUri: string;
  durationMs: number;
}

/** Each method resolves once the change is stored, and rejects with a Refusal past a limit. */
export interface DraftStore {
  /** Newest first. */
  state: StoreApi<{ drafts: VideoDraft[] }>;
  create(
    clip: PreparedClip,
    destination: VideoDestination,
    fields: Partial<DraftFields>,
  ): Promise<VideoDraft>;
  /** Text is stored at any length and checked at Send. A sent or discarded draft is ignored. */
  update(draftId: string, fields: Partial<DraftFields>): Promise<void>;
  /** Discards the upload that had begun. */
  replaceClip(draftId: string, clip: PreparedClip): Promise<void>;
  addFile(draftId: string, type: DraftFile['type'], file: PickedFile): Promise<void>;
  addLink(draftId: string, url: string): Promise<void>;
  removeAttachment(draftId: string, attachmentId: string): Promise<void>;
  /** Uploads and processes the clip, and each file as it is added, ahead of Send. */
  startUpload(draftId: string): void;
  /** Removes the local files now and the uploaded media as soon as the device is online. */
  discard(draftId: string): Promise<void>;
}

/** `failed` is a refusal. A transfer that waits for a connection or a retry has no status. */
export type TransferStatus =
  | { phase: 'uploading'; fraction: number }
  | { phase: 'processing' }
  | { phase: 'ready'; mime: string | null }
  | { phase: 'failed'; message: string };

/** Kept in memory only. A clip's key is its `videoId`; a file's key is its attachment `id`. */
export type TransferStore = StoreApi<Record<string, TransferStatus | undefined>>;
