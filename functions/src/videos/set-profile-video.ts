import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { getSnapshots } from '../collections';
import { discardFiles, removeDiscardedFiles } from '../media/media-files';
import { prepareVideoErasure } from './erase-video';
import { assertOwnVideo, assertVideoReady } from './own-video';
import { prepareAttachments } from './prepare-attachments';

/** Publishes the new video and deletes the old one in one transaction. */
export const setProfileVideo = defineMemberCallable(
  'setProfileVideo',
  async (context, member, { videoId }) => {
    const { videos, members } = context.collections;
    const discardedFiles = await context.firestore.runTransaction(async (transaction) => {
      const [videoSnapshot, memberSnapshot] = await getSnapshots(
        transaction,
        videos.doc(videoId),
        members.doc(member.id),
      );
      const video = videoSnapshot.data();
      assertOwnVideo(video, member.id);
      if (video.kind === 'profile' && video.sent_at !== null) return [];
      assertVideoReady(video);
      if (video.kind !== 'profile') throw createRefusal('notAllowed');

      const { unusedFiles } = await prepareAttachments(context, transaction, video, []);
      const oldVideoId = memberSnapshot.data()?.profile_video_id;
      const oldVideo = oldVideoId ? (await transaction.get(videos.doc(oldVideoId))).data() : null;
      const writeErasure = oldVideo && (await prepareVideoErasure(context, transaction, oldVideo));

      transaction.update(videos.doc(videoId), { sent_at: context.getTimeMs() });
      transaction.update(members.doc(member.id), { profile_video_id: videoId });
      return [...discardFiles(context, transaction, unusedFiles), ...(writeErasure?.() ?? [])];
    });
    await removeDiscardedFiles(context, discardedFiles);
  },
);
