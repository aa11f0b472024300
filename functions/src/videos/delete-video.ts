import { defineMemberCallable } from '../callable';
import { eraseVideo } from './erase-video';
import { reserveOwnVideo } from './own-video';

export const deleteVideo = defineMemberCallable(
  'deleteVideo',
  async (context, member, { videoId }) => {
    await reserveOwnVideo(context, { ownerId: member.id, videoId });
    await eraseVideo(context, videoId);
  },
);
