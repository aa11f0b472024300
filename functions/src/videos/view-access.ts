import { getDeliveryId } from '@domain/ids';

import type { ServerContext } from '../server-context';
import { isVideoPublished } from './own-video';

/** Mirrors the rule for `videos` in firestore.rules. A recipient costs one read. */
export async function canViewVideo(
  { collections }: ServerContext,
  memberId: string,
  videoId: string,
): Promise<boolean> {
  if ((await collections.deliveries.doc(getDeliveryId(videoId, memberId)).get()).exists) {
    return true;
  }
  const video = (await collections.videos.doc(videoId).get()).data();
  if (video?.owner_id === memberId) return video.status !== 'deleted';
  return isVideoPublished(video) && video.kind === 'profile';
}
