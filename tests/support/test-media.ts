import { getAttachmentKey, getSourceKey } from '@domain/media-keys';
import { getDeliveryId } from '@domain/ids';

import { uploadMedia } from '../../dev/upload-media';
import { callAs, testContext } from './test-server';

const { collections, mediaStore } = testContext;

export const PDF_BYTES = Buffer.from('%PDF-1.7\nstartxref\n0\n%%EOF\n');

export function createVideoIdentity(owner) {
  return { ownerId: owner.id, videoId: crypto.randomUUID() };
}

/** Uploads `bytes` as a new video's source, without processing it. */
export async function uploadSource(owner, bytes) {
  const video = createVideoIdentity(owner);
  await uploadMedia(callAs(owner), getSourceKey(video), bytes);
  return video;
}

export async function uploadAttachment(video, { type = 'document', fileName, bytes = PDF_BYTES }) {
  const attachment = { type, id: crypto.randomUUID(), fileName };
  const key = getAttachmentKey(video, attachment);
  await uploadMedia(callAs({ id: video.ownerId }), key, bytes);
  return { key, attachment };
}

export function buildSendRequest({ videoId, content }, recipients, overrides = {}) {
  const recipientIds = recipients.map(({ id }) => id);
  return { videoId, content, recipientIds, hasShareLink: false, replyTo: null, ...overrides };
}

export async function readVideo({ videoId }) {
  return (await collections.videos.doc(videoId).get()).data();
}

export async function readDelivery({ videoId }, member) {
  return (await collections.deliveries.doc(getDeliveryId(videoId, member.id)).get()).data();
}

export async function readAttachments({ videoId }) {
  const snapshot = await collections.getAttachments(videoId).orderBy('position').get();
  return snapshot.docs.map((document) => document.data());
}

export async function readShareLink(token) {
  return (await collections.shareLinks.doc(token).get()).data();
}

export async function isObjectStored(key) {
  return (await mediaStore.getSize(key)) !== null;
}

/** Replaces the next call of a MediaStore method; `runOriginal` makes the real call. */
export function interceptMediaStore(methodName, interceptor) {
  const originalMethod = mediaStore[methodName];
  return jest
    .spyOn(mediaStore, methodName)
    .mockImplementationOnce((...args) => interceptor(() => originalMethod(...args)));
}

afterEach(() => jest.restoreAllMocks());
