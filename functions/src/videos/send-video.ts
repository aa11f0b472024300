import type { Transaction } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '@domain/callables';
import type { Member, Video } from '@domain/documents';
import { getDeliveryId } from '@domain/ids';
import type { PushPayload } from '@domain/push';
import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { getReachableMemberIds } from '../members/reachable-members';
import { sendPushes } from '../push/send-pushes';
import { enforceRateLimit } from '../rate-limits/rate-limiter';
import type { ServerContext } from '../server-context';
import { readUnrevokedLink, writeShareLink } from '../share/share-links';
import { assertOwnVideo } from './own-video';
import { prepareVideoDelivery, type VideoDeliveryRequest } from './prepare-video-delivery';
import { canViewVideo } from './view-access';

type SendRequest = CallableRequest<'sendVideo'>;

interface SendResult {
  response: CallableResponse<'sendVideo'>;
  /** Empty for a repeated call. */
  notifiedIds: string[];
}

/** An original that was deleted while the reply waited in the outbox does not stop the reply. */
async function resolveReplyTo(
  context: ServerContext,
  senderId: string,
  videoId: string | null,
): Promise<VideoDeliveryRequest['replyTo']> {
  if (videoId === null) return null;
  const canView = await canViewVideo(context, senderId, videoId);
  const original = (await context.collections.videos.doc(videoId).get()).data();
  if (!original) return null;
  if (!canView && original.status !== 'deleted') throw createRefusal('notAllowed');
  return { videoId, ownerId: original.owner_id };
}

async function readEarlierResult(
  context: ServerContext,
  transaction: Transaction,
  video: Video,
  { recipientIds, hasShareLink }: SendRequest,
): Promise<SendResult> {
  const senderRef = context.collections.deliveries.doc(getDeliveryId(video.id, video.owner_id));
  const [senderSnapshot, link] = await Promise.all([
    transaction.get(senderRef),
    hasShareLink ? readUnrevokedLink(context, transaction, video.id) : undefined,
  ]);
  const deliveredIds = senderSnapshot.data()?.recipient_ids ?? recipientIds;
  const undeliveredIds = recipientIds.filter((id) => !deliveredIds.includes(id));
  return { response: { undeliveredIds, shareToken: link?.token ?? null }, notifiedIds: [] };
}

async function commitSend(
  context: ServerContext,
  transaction: Transaction,
  sender: Member,
  request: SendRequest,
  replyTo: VideoDeliveryRequest['replyTo'],
): Promise<SendResult> {
  const { videoId, content, recipientIds, hasShareLink } = request;
  const [videoSnapshot, reachableIds] = await Promise.all([
    transaction.get(context.collections.videos.doc(videoId)),
    getReachableMemberIds(context, sender.id, recipientIds, transaction),
  ]);
  const video = videoSnapshot.data();
  assertOwnVideo(video, sender.id);
  if (video.sent_at !== null && video.kind === 'message') {
    return readEarlierResult(context, transaction, video, request);
  }

  const delivery = await prepareVideoDelivery(
    context,
    transaction,
    { sender, videoId, content, recipientIds: reachableIds, replyTo, hasShareLink },
    video,
  );
  if (reachableIds.length === 0 && !hasShareLink) throw createRefusal('undeliverable');

  delivery.write();
  const shareToken = hasShareLink ? writeShareLink(context, transaction, video, null) : null;
  const undeliveredIds = recipientIds.filter((id) => !reachableIds.includes(id));
  return { response: { undeliveredIds, shareToken }, notifiedIds: reachableIds };
}

function buildPush(sender: Member, request: SendRequest, recipientId: string): PushPayload {
  const action = request.replyTo === null ? 'Sent you a video' : 'Replied with a video';
  return {
    title: sender.display_name,
    body: `${action}: ${request.content.title}`,
    target: { type: 'video', recipientId, videoId: request.videoId },
  };
}

export const sendVideo = defineMemberCallable('sendVideo', async (context, sender, rawRequest) => {
  const request = { ...rawRequest, recipientIds: [...new Set(rawRequest.recipientIds)] };
  if (request.recipientIds.includes(sender.id)) throw createRefusal('recipientIsSender');

  const [replyTo] = await Promise.all([
    resolveReplyTo(context, sender.id, request.replyTo),
    enforceRateLimit(context, 'send', sender.id),
  ]);
  const { response, notifiedIds } = await context.firestore.runTransaction((transaction) =>
    commitSend(context, transaction, sender, request, replyTo),
  );
  const pushes = notifiedIds.map((recipientId) => buildPush(sender, request, recipientId));
  await sendPushes(context, pushes);
  return response;
});
