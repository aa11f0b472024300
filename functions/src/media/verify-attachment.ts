import { createFileTypeRefusal, createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import type { ServerContext } from '../server-context';
import { getMediaFileRef, type MediaFile } from './media-files';
import { parseUploadTarget, readUpload } from './upload-target';

/** Returns the type of the stored bytes, or throws a Refusal that names the file. */
export async function getAttachmentMime(
  { mediaStore }: ServerContext,
  file: MediaFile,
  { type, fileName }: { type: 'image' | 'document'; fileName: string },
): Promise<string> {
  if (file.mime !== null) return file.mime;

  const { detectDocumentMime, detectImageMime, SNIFF_LENGTH_BYTES } = await import('./detect-mime');
  const mime =
    type === 'image'
      ? await detectImageMime(
          await mediaStore.read(file.key, { start: 0, end: SNIFF_LENGTH_BYTES }),
        )
      : await detectDocumentMime(await mediaStore.read(file.key), fileName);
  if (mime === null) throw createFileTypeRefusal(type, fileName);
  return mime;
}

export const verifyAttachment = defineMemberCallable(
  'verifyAttachment',
  async (context, member, { key, fileName }) => {
    const target = parseUploadTarget(member, key);
    const { role } = target;
    if (role !== 'image' && role !== 'document') throw createRefusal('notAllowed');

    const { video, file } = await readUpload(context, target);
    if (file?.status !== 'stored') {
      throw createRefusal(video.status === 'deleted' ? 'videoUnavailable' : 'uploadIncomplete');
    }
    const mime = await getAttachmentMime(context, file, { type: role, fileName });
    await getMediaFileRef(context, key).update({ mime });
    return { mime };
  },
);
