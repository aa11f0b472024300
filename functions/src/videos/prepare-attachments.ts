import type { Transaction } from 'firebase-admin/firestore';

import type { AttachmentInput } from '@domain/attachments';
import type { Attachment, Video } from '@domain/documents';
import { getAttachmentKey } from '@domain/media-keys';
import { createRefusal } from '@domain/refusals';

import { readVideoFiles, type MediaFile } from '../media/media-files';
import { getAttachmentMime } from '../media/verify-attachment';
import type { ServerContext } from '../server-context';
import { getVideoIdentity } from './own-video';

async function buildAttachment(
  context: ServerContext,
  video: Video,
  files: MediaFile[],
  input: AttachmentInput,
  position: number,
): Promise<Attachment> {
  const base = { id: input.id, video_id: video.id, position };
  if (input.type === 'link') return { ...base, type: 'link', url: input.url };

  const key = getAttachmentKey(getVideoIdentity(video), input);
  const file = files.find((candidate) => candidate.key === key);
  if (file?.status !== 'stored') throw createRefusal('uploadIncomplete');
  return {
    ...base,
    type: input.type,
    media_key: key,
    file_name: input.fileName,
    mime: await getAttachmentMime(context, file, input),
    size_bytes: file.size_bytes,
  };
}

/** Builds the attachments from the stored files, and lists the files that nothing refers to. */
export async function prepareAttachments(
  context: ServerContext,
  transaction: Transaction,
  video: Video,
  inputs: AttachmentInput[],
): Promise<{ attachments: Attachment[]; unusedFiles: MediaFile[] }> {
  const files = await readVideoFiles(context, transaction, video.id);
  if (files.some(({ key, status }) => key === video.thumb_key && status === 'uploading')) {
    throw createRefusal('uploadIncomplete');
  }
  const uniqueInputs = [...new Map(inputs.map((input) => [input.id, input])).values()];
  const attachments = await Promise.all(
    uniqueInputs.map((input, position) => buildAttachment(context, video, files, input, position)),
  );
  const usedKeys = [
    video.media_key,
    video.thumb_key,
    ...attachments.flatMap((attachment) =>
      attachment.type === 'link' ? [] : attachment.media_key,
    ),
  ];
  return { attachments, unusedFiles: files.filter(({ key }) => !usedKeys.includes(key)) };
}
