import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Delivery, ShareLink, Video } from '@domain/documents';
import { getDeliveryId } from '@domain/ids';
import { DAY_MS, SHARE_TOKEN_LENGTH } from '@domain/limits';
import type { ExpiryDays } from '@domain/share-links';

import { generateRandomString } from '../random-string';
import type { DatabaseContext } from '../server-context';
import { getManifestRef } from '../videos/video-manifest';

const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export function getExpiryTimeMs(context: DatabaseContext, expiryDays: ExpiryDays): number | null {
  return expiryDays === null ? null : context.getTimeMs() + expiryDays * DAY_MS;
}

/** A video has at most one. It may have expired. */
export async function readUnrevokedLink(
  context: DatabaseContext,
  transaction: Transaction,
  videoId: string,
): Promise<ShareLink | undefined> {
  const token = (await transaction.get(getManifestRef(context, videoId))).data()?.share_token;
  if (token === undefined) return undefined;
  const link = (await transaction.get(context.collections.shareLinks.doc(token))).data();
  return link?.revoked ? undefined : link;
}

/** Returns the new link's token. */
export function writeShareLink(
  context: DatabaseContext,
  transaction: Transaction,
  video: Video,
  expiryDays: ExpiryDays,
): string {
  const token = generateRandomString(TOKEN_ALPHABET, SHARE_TOKEN_LENGTH);
  transaction.create(context.collections.shareLinks.doc(token), {
    token,
    video_id: video.id,
    owner_id: video.owner_id,
    created_at: context.getTimeMs(),
    expires_at: getExpiryTimeMs(context, expiryDays),
    revoked: false,
    view_count: 0,
  });
  transaction.set(getManifestRef(context, video.id), { share_token: token }, { merge: true });
  return token;
}

/** The Inbox row that shows the link's view count. A profile video has none. */
export function getSenderDeliveryRef(
  { collections }: DatabaseContext,
  video: Video,
): DocumentReference<Delivery, Delivery> | null {
  const deliveryId = getDeliveryId(video.id, video.owner_id);
  return video.kind === 'message' ? collections.deliveries.doc(deliveryId) : null;
}
