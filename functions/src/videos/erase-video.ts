import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Delivery, Video } from '@domain/documents';
import { getDeliveryId } from '@domain/ids';

import {
  discardFiles,
  readVideoFiles,
  removeDiscardedFiles,
  type MediaFile,
} from '../media/media-files';
import type { DatabaseContext, ServerContext } from '../server-context';
import { readUnrevokedLink } from '../share/share-links';
import { getManifestRef } from './video-manifest';

/** What a later call about a video that was never sent is told. */
type UnsentReason = 'uploadExpired' | 'sendCancelled';

/** Longer than a `processVideo` call can run. */
const PROCESSING_WRITE_WINDOW_MS = 5 * 60 * 1000;

/** Does the reads. The returned function does the writes and returns the files to remove. */
export async function prepareVideoErasure(
  context: DatabaseContext,
  transaction: Transaction,
  video: Video,
  unsentReason: UnsentReason = 'uploadExpired',
): Promise<() => MediaFile[]> {
  const { collections } = context;
  const getDeliveryRef = (memberId: string): DocumentReference<Delivery, Delivery> =>
    collections.deliveries.doc(getDeliveryId(video.id, memberId));
  const [senderDelivery, attachmentRefs, link, files] = await Promise.all([
    transaction.get(getDeliveryRef(video.owner_id)),
    // Attachments are written only together with the video, which the caller has read.
    collections.getAttachments(video.id).listDocuments(),
    readUnrevokedLink(context, transaction, video.id),
    readVideoFiles(context, transaction, video.id),
  ]);

  return () => {
    transaction.update(collections.videos.doc(video.id), {
      status: 'deleted',
      title: '',
      body: '',
      processing_deadline_at: null,
      refusal_reason: video.sent_at === null ? unsentReason : 'videoUnavailable',
    });
    const memberIds = [video.owner_id, ...(senderDelivery.data()?.recipient_ids ?? [])];
    for (const ref of [...memberIds.map(getDeliveryRef), ...attachmentRefs])
      transaction.delete(ref);
    transaction.delete(getManifestRef(context, video.id));
    if (link) transaction.update(collections.shareLinks.doc(link.token), { revoked: true });

    // A running remux can still write its output, so the removal is repeated after it has ended.
    const delayMs = video.status === 'processing' ? PROCESSING_WRITE_WINDOW_MS : 0;
    return discardFiles(context, transaction, files, context.getTimeMs() + delayMs);
  };
}

/** The database half of `eraseVideo`. The scheduled job removes the files that it returns. */
export function eraseVideoDocuments(
  context: DatabaseContext,
  videoId: string,
): Promise<MediaFile[]> {
  const { videos, members } = context.collections;
  return context.firestore.runTransaction(async (transaction) => {
    const video = (await transaction.get(videos.doc(videoId))).data();
    if (!video || video.status === 'deleted') return [];

    const ownerRef = members.doc(video.owner_id);
    const owner = video.kind === 'profile' ? (await transaction.get(ownerRef)).data() : undefined;
    const writeErasure = await prepareVideoErasure(context, transaction, video);
    if (owner?.profile_video_id === videoId) {
      transaction.update(ownerRef, { profile_video_id: null });
    }
    return writeErasure();
  });
}

/** Deletes a video in any state, with its content, deliveries, link and media. Safe to repeat. */
export async function eraseVideo(context: ServerContext, videoId: string): Promise<void> {
  await removeDiscardedFiles(context, await eraseVideoDocuments(context, videoId));
}

/** Like `eraseVideo`, but a send that commits first wins. */
export async function eraseUnsentVideo(
  context: ServerContext,
  videoId: string,
  reason: UnsentReason,
): Promise<{ wasSent: boolean }> {
  const videoRef = context.collections.videos.doc(videoId);
  const { wasSent, files } = await context.firestore.runTransaction(async (transaction) => {
    const video = (await transaction.get(videoRef)).data();
    const wasSent = video !== undefined && video.sent_at !== null;
    if (!video || wasSent || video.status === 'deleted') return { wasSent, files: [] };

    const writeErasure = await prepareVideoErasure(context, transaction, video, reason);
    return { wasSent, files: writeErasure() };
  });
  await removeDiscardedFiles(context, files);
  return { wasSent };
}
