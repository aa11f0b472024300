import type { Attachment, Member, ShareLink, Video } from '@domain/documents';
import { isShareLinkActive, shareTokenSchema } from '@domain/share-links';

import type { ServerContext } from '../server-context';
import { isVideoPublished } from '../videos/own-video';

/** Everything that a link viewer may see. It holds nothing about the recipients. */
export interface SharedVideo {
  link: ShareLink;
  video: Video & { sent_at: number };
  owner: Member;
  attachments: Attachment[];
}

/** Returns null alike for an unknown, revoked or expired link, a deleted video, an inactive owner. */
export async function readSharedVideo(
  { collections, getTimeMs }: ServerContext,
  token: string,
): Promise<SharedVideo | null> {
  if (!shareTokenSchema.safeParse(token).success) return null;
  const link = (await collections.shareLinks.doc(token).get()).data();
  if (!link || !isShareLinkActive(link, getTimeMs())) return null;

  const [videoSnapshot, ownerSnapshot, attachmentsSnapshot] = await Promise.all([
    collections.videos.doc(link.video_id).get(),
    collections.members.doc(link.owner_id).get(),
    collections.getAttachments(link.video_id).orderBy('position').get(),
  ]);
  const video = videoSnapshot.data();
  const owner = ownerSnapshot.data();
  if (!isVideoPublished(video) || owner?.status !== 'active') return null;
  const attachments = attachmentsSnapshot.docs.map((document) => document.data());
  return { link, video, owner, attachments };
}

/** A profile video has no title of its own. */
export function getSharedTitle({ video, owner }: SharedVideo): string {
  return video.kind === 'profile' ? `Meet ${owner.display_name}` : video.title;
}
