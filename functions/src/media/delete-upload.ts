import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { getSnapshots } from '../collections';
import { discardFiles, getMediaFileRef, removeDiscardedFiles } from './media-files';
import { parseUploadTarget } from './upload-target';

export const deleteUpload = defineMemberCallable(
  'deleteUpload',
  async (context, member, { key }) => {
    const { videoId } = parseUploadTarget(member, key);

    const discardedFiles = await context.firestore.runTransaction(async (transaction) => {
      const [videoSnapshot, fileSnapshot] = await getSnapshots(
        transaction,
        context.collections.videos.doc(videoId),
        getMediaFileRef(context, key),
      );
      const file = fileSnapshot.data();
      if (!file || file.status === 'discarded') return [];
      if (videoSnapshot.data()?.sent_at !== null) throw createRefusal('notAllowed');
      return discardFiles(context, transaction, [file]);
    });
    await removeDiscardedFiles(context, discardedFiles);
  },
);
