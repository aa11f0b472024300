import {
  countAttachments,
  fileNameSchema,
  linkUrlSchema,
  type AttachmentType,
} from '@domain/attachments';
import { MAX_ATTACHMENT_COUNTS } from '@domain/limits';
import { getAttachmentKey } from '@domain/media-keys';
import { assertFileSize, formatAttachmentLimitMessage, Refusal } from '@domain/refusals';

import type { AccountContext } from '../account-context';
import type { FileImport } from '../account-storage/account-files';
import { logIfRejected } from '../account-storage/device-write';
import { enqueueUploadDiscard } from '../outbox/outbox-records';
import { parseInput } from '../parse-input';
import type { BackgroundUploads } from './background-uploads';
import { getDraftFilePaths, getDraftFiles } from './draft-content';
import type {
  DraftAttachment,
  DraftFields,
  DraftStore,
  PreparedClip,
  StoredClip,
  VideoDraft,
} from './draft-types';
import type { DraftUploader } from './draft-uploader';

const EMPTY_FIELDS: DraftFields = {
  title: '',
  body: '',
  notes: '',
  recipientIds: [],
  hasShareLink: false,
  replyTo: null,
};

function assertAttachmentCapacity(draft: VideoDraft, type: AttachmentType): void {
  if (countAttachments(draft.attachments, type) >= MAX_ATTACHMENT_COUNTS[type]) {
    throw new Refusal('tooManyAttachments', formatAttachmentLimitMessage(type));
  }
}

function omitUndefined(fields: Partial<DraftFields>): Partial<DraftFields> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

export function createDraftStore(
  context: AccountContext,
  uploader: DraftUploader,
  backgroundUploads: BackgroundUploads,
): DraftStore {
  const { memberId, records, files, mediaStore, clock, createUuid } = context;

  /** Resolves with the draft as it was before the change, or with null if it no longer exists. */
  function changeDraft(
    draftId: string,
    getChanges: (draft: VideoDraft) => Partial<VideoDraft>,
    imports: FileImport[] = [],
  ): Promise<VideoDraft | null> {
    return records.transact(async (transaction) => {
      const previousDraft = records.findDraft(draftId);
      if (!previousDraft) return null;
      const changes = getChanges(previousDraft);
      const draft = { ...previousDraft, ...changes, updatedAt: clock.getTimeMs() };
      await files.importFiles(imports, () => transaction.put(draftId, { kind: 'draft', draft }));
      return previousDraft;
    });
  }

  function planClipImport(preparedClip: PreparedClip): { clip: StoredClip; imports: FileImport[] } {
    const { uri, thumbnailUri, durationMs } = preparedClip;
    const path = files.createPath(uri);
    const thumbnailPath = files.createPath(thumbnailUri);
    const imports = [
      { sourceUri: uri, path },
      { sourceUri: thumbnailUri, path: thumbnailPath },
    ];
    return { clip: { path, thumbnailPath, durationMs }, imports };
  }

  function addAttachment(
    draftId: string,
    attachment: DraftAttachment,
    imports?: FileImport[],
  ): Promise<unknown> {
    function getChanges(draft: VideoDraft): Partial<VideoDraft> {
      assertAttachmentCapacity(draft, attachment.type);
      return { attachments: [...draft.attachments, attachment] };
    }
    return changeDraft(draftId, getChanges, imports);
  }

  return {
    state: records.drafts,
    startUpload: backgroundUploads.start,

    create(preparedClip, destination, fields) {
      const { clip, imports } = planClipImport(preparedClip);
      const draft: VideoDraft = {
        ...EMPTY_FIELDS,
        ...omitUndefined(fields),
        id: createUuid(),
        videoId: createUuid(),
        destination,
        clip,
        attachments: [],
        updatedAt: clock.getTimeMs(),
      };
      return records.transact(async (transaction) => {
        await files.importFiles(imports, () => transaction.put(draft.id, { kind: 'draft', draft }));
        return draft;
      });
    },

    async update(draftId, fields) {
      await changeDraft(draftId, () => omitUndefined(fields));
    },

    async replaceClip(draftId, preparedClip) {
      const { clip, imports } = planClipImport(preparedClip);
      const previous = await changeDraft(draftId, () => ({ clip, videoId: createUuid() }), imports);
      if (!previous) return;
      uploader.removeVideo(previous.videoId);
      backgroundUploads.refresh(draftId);
      await files.remove([previous.clip.path, previous.clip.thumbnailPath]);
      await enqueueUploadDiscard(context, previous.videoId);
    },

    async addFile(draftId, type, { uri, fileName: pickedName, sizeBytes }) {
      const fileName = parseInput(fileNameSchema, pickedName);
      assertFileSize(type, sizeBytes, fileName);
      const path = files.createPath(uri);
      const file = { type, id: createUuid(), path, fileName, sizeBytes };
      await addAttachment(draftId, file, [{ sourceUri: uri, path }]);
      backgroundUploads.refresh(draftId);
    },

    async addLink(draftId, url) {
      const link = { type: 'link', id: createUuid(), url: parseInput(linkUrlSchema, url) } as const;
      await addAttachment(draftId, link);
    },

    async removeAttachment(draftId, attachmentId) {
      const previous = await changeDraft(draftId, ({ attachments }) => ({
        attachments: attachments.filter(({ id }) => id !== attachmentId),
      }));
      const file = previous && getDraftFiles(previous).find(({ id }) => id === attachmentId);
      if (!file) return;
      uploader.removeFile(file.id);
      // If this call is skipped or fails, the server removes the file when the video is sent.
      if (context.canReachServer()) {
        const key = getAttachmentKey({ ownerId: memberId, videoId: previous.videoId }, file);
        void logIfRejected(`Deleting ${key}`, mediaStore.delete(key));
      }
      await files.remove([file.path]);
    },

    async discard(draftId) {
      const removedDraft = await records.transact(async (transaction) => {
        const draft = records.findDraft(draftId);
        if (draft) await transaction.remove(draftId);
        return draft;
      });
      if (!removedDraft) return;
      uploader.removeVideo(removedDraft.videoId);
      // The files go first, so that a full disk has room for the next write.
      await files.remove(getDraftFilePaths(removedDraft));
      await enqueueUploadDiscard(context, removedDraft.videoId);
    },
  };
}
