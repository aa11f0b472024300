import { defineMemberCallable } from '../callable';
import { cancelMessage } from '../messages/message-cancellation';
import { eraseUnsentVideo } from './erase-video';
import { reserveOwnVideo } from './own-video';

export const cancelSend = defineMemberCallable(
  'cancelSend',
  async (context, member, { videoId, message }) => {
    if (message && (await cancelMessage(context, member.id, message)) === 'alreadySent') {
      return { outcome: 'alreadySent' };
    }
    if (videoId === null) return { outcome: 'cancelled' };

    await reserveOwnVideo(context, { ownerId: member.id, videoId });
    const { wasSent } = await eraseUnsentVideo(context, videoId, 'sendCancelled');
    // A cancelled message may have carried a video that an earlier send delivered.
    return { outcome: wasSent && !message ? 'alreadySent' : 'cancelled' };
  },
);
