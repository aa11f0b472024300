import type { Transaction } from 'firebase-admin/firestore';

import type { Delivery, Member, Video } from '@domain/documents';
import { getDeliveryId } from '@domain/ids';
import { createRefusal } from '@domain/refusals';
import { buildSearchTerms } from '@domain/search-terms';
import type { VideoContent } from '@domain/videos';

import { discardFiles } from '../media/media-files';
import type { ServerContext } from '../server-context';
import { assertOwnVideo, assertVideoReady } from './own-video';
import { prepareAttachments } from './prepare-attachments';

export interface VideoDeliveryRequest {
  sender: Member;
  videoId: string;
  /** Ignored for a video that has been sent before, and required for any other. */
  content: VideoContent | null;
  /** The caller has checked that these members can be reached. */
  recipientIds: string[];
  replyTo: { videoId: string; ownerId: string } | null;
  hasShareLink?: boolean;
}

export interface PreparedDelivery {
  title: string;
  /** Adds the writes to the transaction, after which it can no longer read. */
  write(): void;
}

function writeDelivery(context: ServerContext, transaction: Transaction, delivery: Delivery): void {
  const deliveryId = getDeliveryId(delivery.video_id, delivery.recipient_id);
  transaction.set(context.collections.deliveries.doc(deliveryId), delivery);
}

/** A recipient learns only of the recipients of their own send. */
function buildRecipientDeliveries(
  senderDelivery: Delivery,
  recipientIds: string[],
  nowMs: number,
): Delivery[] {
  return recipientIds.map((recipientId) => ({
    ...senderDelivery,
    recipient_id: recipientId,
    recipient_ids: recipientIds,
    created_at: nowMs,
    viewed_at: null,
    in_inbox: true,
    watched_count: 0,
    link_view_count: null,
  }));
}

async function prepareFirstDelivery(
  context: ServerContext,
  transaction: Transaction,
  video: Video,
  { sender, content, recipientIds, replyTo, hasShareLink }: VideoDeliveryRequest,
): Promise<PreparedDelivery> {
  if (!content) throw createRefusal('videoNotReady');
  const { title, body } = content;
  const { attachments, unusedFiles } = await prepareAttachments(
    context,
    transaction,
    video,
    content.attachments,
  );
  const nowMs = context.getTimeMs();
  const senderDelivery: Delivery = {
    video_id: video.id,
    recipient_id: sender.id,
    owner_id: sender.id,
    created_at: nowMs,
    viewed_at: nowMs,
    in_inbox: true,
    reaction: null,
    reply_to: replyTo?.videoId ?? null,
    reply_to_owner_id: replyTo?.ownerId ?? null,
    recipient_ids: recipientIds,
    owner_name: sender.display_name,
    title,
    duration_ms: video.duration_ms,
    attachment_count: attachments.length,
    search_terms: buildSearchTerms(title, sender.display_name),
    watched_count: 0,
    link_view_count: hasShareLink ? 0 : null,
  };

  function addWrites(): void {
    const { collections } = context;
    const published = { title, body, reply_to: senderDelivery.reply_to, sent_at: nowMs };
    transaction.update(collections.videos.doc(video.id), published);
    for (const attachment of attachments) {
      transaction.create(collections.getAttachments(video.id).doc(attachment.id), attachment);
    }
    const recipientDeliveries = buildRecipientDeliveries(senderDelivery, recipientIds, nowMs);
    for (const delivery of [senderDelivery, ...recipientDeliveries]) {
      writeDelivery(context, transaction, delivery);
    }
    discardFiles(context, transaction, unusedFiles);
  }
  return { title, write: addWrites };
}

/** A member who has the video already keeps their delivery, with its viewed time and reaction. */
async function prepareFurtherDelivery(
  context: ServerContext,
  transaction: Transaction,
  video: Video,
  recipientIds: string[],
): Promise<PreparedDelivery> {
  const senderRef = context.collections.deliveries.doc(getDeliveryId(video.id, video.owner_id));
  const senderDelivery = (await transaction.get(senderRef)).data();
  if (!senderDelivery) throw createRefusal('videoUnavailable');
  const earlierIds = senderDelivery.recipient_ids;
  const addedIds = recipientIds.filter((recipientId) => !earlierIds.includes(recipientId));
  const deliveries = buildRecipientDeliveries(senderDelivery, addedIds, context.getTimeMs());

  function addWrites(): void {
    transaction.update(senderRef, { recipient_ids: [...earlierIds, ...addedIds] });
    for (const delivery of deliveries) writeDelivery(context, transaction, delivery);
  }
  return { title: video.title, write: addWrites };
}

/** Reads and checks everything that delivering the sender's video needs. It sends no push. */
export async function prepareVideoDelivery(
  context: ServerContext,
  transaction: Transaction,
  request: VideoDeliveryRequest,
  /** The video, if the caller has read it in `transaction`. */
  knownVideo?: Video,
): Promise<PreparedDelivery> {
  const videoRef = context.collections.videos.doc(request.videoId);
  const video = knownVideo ?? (await transaction.get(videoRef)).data();
  assertOwnVideo(video, request.sender.id);
  if (video.kind === 'profile') throw createRefusal('profileVideoNotSendable');
  assertVideoReady(video);

  return video.sent_at === null
    ? prepareFirstDelivery(context, transaction, video, request)
    : prepareFurtherDelivery(context, transaction, video, request.recipientIds);
}
