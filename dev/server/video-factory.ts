import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { AttachmentInput } from '@domain/attachments';
import { getAttachmentKey, getSourceKey, getThumbnailKey } from '@domain/media-keys';
import type { VideoIdentity } from '@domain/media-keys';
import type { VideoContent, VideoKind } from '@domain/videos';

import type { ClipName, SampleFileName } from '../samples/clips';
import { getSamplePath } from '../samples/sample-path';
import { uploadMedia } from '../upload-media';
import type { DevServer } from './dev-server';

type MemberReference = { id: string };

export type AttachmentOptions = { url: string } | { sample: SampleFileName; fileName?: string };

export interface VideoOptions {
  clip?: ClipName;
  title?: string;
  body?: string;
  attachments?: AttachmentOptions[];
}

export interface SendVideoOptions extends VideoOptions {
  recipients?: MemberReference[];
  hasShareLink?: boolean;
  replyTo?: string;
}

export interface UploadedVideo extends VideoIdentity {
  content: VideoContent;
}

export interface SentVideo extends UploadedVideo {
  shareToken: string | null;
}

export interface SendMessageOptions {
  recipient: MemberReference;
  text?: string;
  /** A video that has been sent before, or the options of a new one. */
  video?: { videoId: string } | VideoOptions;
}

async function uploadSample(
  server: DevServer,
  ownerId: string,
  key: string,
  sample: SampleFileName,
): Promise<void> {
  await uploadMedia(server.callAs({ id: ownerId }), key, await readFile(getSamplePath(sample)));
}

async function uploadAttachment(
  server: DevServer,
  video: VideoIdentity,
  options: AttachmentOptions,
): Promise<AttachmentInput> {
  const id = randomUUID();
  if ('url' in options) return { type: 'link', id, url: options.url };

  const { sample, fileName = sample } = options;
  const type = sample.endsWith('.jpg') ? 'image' : 'document';
  await uploadSample(server, video.ownerId, getAttachmentKey(video, { type, id }), sample);
  return { type, id, fileName };
}

/** Uploads and processes a sample clip with its attachments. The video is ready but not sent. */
export async function uploadVideo(
  server: DevServer,
  owner: MemberReference,
  options: VideoOptions & { kind?: VideoKind } = {},
): Promise<UploadedVideo> {
  const { clip = 'daniel', title = 'Weekly update', body = '', kind = 'message' } = options;
  const video = { ownerId: owner.id, videoId: randomUUID() };
  await uploadSample(server, owner.id, getSourceKey(video), `${clip}.mp4`);
  await uploadSample(server, owner.id, getThumbnailKey(video), `${clip}.jpg`);
  await server.callAs(owner)('processVideo', { videoId: video.videoId, kind });

  const attachments: AttachmentInput[] = [];
  for (const attachment of options.attachments ?? []) {
    attachments.push(await uploadAttachment(server, video, attachment));
  }
  return { ...video, content: { title, body, attachments } };
}

/** Without recipients, the video gets a share link. */
export async function sendVideo(
  server: DevServer,
  owner: MemberReference,
  options: SendVideoOptions = {},
): Promise<SentVideo> {
  const { recipients = [], hasShareLink = recipients.length === 0, replyTo = null } = options;
  const video = await uploadVideo(server, owner, options);
  const { shareToken } = await server.callAs(owner)('sendVideo', {
    videoId: video.videoId,
    content: video.content,
    recipientIds: recipients.map(({ id }) => id),
    hasShareLink,
    replyTo,
  });
  return { ...video, shareToken };
}

export async function publishProfileVideo(
  server: DevServer,
  owner: MemberReference,
  clip?: ClipName,
): Promise<VideoIdentity> {
  const { ownerId, videoId } = await uploadVideo(server, owner, { clip, kind: 'profile' });
  await server.callAs(owner)('setProfileVideo', { videoId });
  return { ownerId, videoId };
}

async function prepareMessageVideo(
  server: DevServer,
  sender: MemberReference,
  video: NonNullable<SendMessageOptions['video']>,
): Promise<{ videoId: string; content: VideoContent | null }> {
  if ('videoId' in video) return { videoId: video.videoId, content: null };
  const { videoId, content } = await uploadVideo(server, sender, video);
  return { videoId, content };
}

export async function sendMessage(
  server: DevServer,
  sender: MemberReference,
  options: SendMessageOptions,
): Promise<{ messageId: string; videoId: string | null }> {
  const messageId = randomUUID();
  const video = options.video ? await prepareMessageVideo(server, sender, options.video) : null;
  await server.callAs(sender)('sendMessage', {
    messageId,
    recipientId: options.recipient.id,
    text: options.text ?? '',
    video,
  });
  return { messageId, videoId: video?.videoId ?? null };
}
