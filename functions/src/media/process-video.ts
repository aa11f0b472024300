import { HttpsError } from 'firebase-functions/https';

import type { Video } from '@domain/documents';
import { getSourceKey, getVideoKey, type VideoIdentity } from '@domain/media-keys';
import { createRefusal, Refusal, type FixedReason } from '@domain/refusals';
import type { VideoKind } from '@domain/videos';

import { defineMemberCallable } from '../callable';
import { getSnapshots } from '../collections';
import type { ServerContext } from '../server-context';
import { assertOwnVideo } from '../videos/own-video';
import { addMediaFile, discardFiles, getMediaFileRef, removeDiscardedFiles } from './media-files';

/** Shorter than the client's series of retries, so that one of them takes over from a dead call. */
export const PROCESSING_DEADLINE_MS = 20_000;

function hasFinalResult(video: Video): boolean {
  return video.status === 'ready' || video.sent_at !== null || video.refusal_reason !== null;
}

function createStillProcessingError(videoId: string): HttpsError {
  return new HttpsError('unavailable', `Another call is processing video ${videoId}.`);
}

/** Sets the status to `processing`, or returns the video if an earlier call has finished it. */
function claimVideo(
  context: ServerContext,
  identity: VideoIdentity,
  kind: VideoKind,
): Promise<Video | null> {
  const videoRef = context.collections.videos.doc(identity.videoId);
  return context.firestore.runTransaction(async (transaction) => {
    const [videoSnapshot, sourceSnapshot] = await getSnapshots(
      transaction,
      videoRef,
      getMediaFileRef(context, getSourceKey(identity)),
    );
    const video = videoSnapshot.data();
    assertOwnVideo(video, identity.ownerId);
    if (hasFinalResult(video)) return video;

    const nowMs = context.getTimeMs();
    if (nowMs < (video.processing_deadline_at ?? 0)) throw createStillProcessingError(video.id);
    const source = sourceSnapshot.data();
    if (source?.status !== 'stored') throw createRefusal('uploadIncomplete');

    addMediaFile(context, transaction, { ...source, key: video.media_key, upload_id: null });
    transaction.update(videoRef, {
      kind,
      status: 'processing',
      processing_deadline_at: nowMs + PROCESSING_DEADLINE_MS,
    });
    return null;
  });
}

async function writeRemuxedVideo(
  { mediaStore }: ServerContext,
  identity: VideoIdentity,
): Promise<Partial<Video>> {
  const [{ remuxVideo }, source] = await Promise.all([
    import('./remux-video'),
    mediaStore.read(getSourceKey(identity)),
  ]);
  const { content, codec, durationMs, width, height } = await remuxVideo(source);
  await mediaStore.write(getVideoKey(identity), content);
  return { status: 'ready', codec, duration_ms: durationMs, width, height };
}

/** Commits `result` only from `processing`, so that a deletion during the remux wins. */
async function commitResult(
  context: ServerContext,
  identity: VideoIdentity,
  result: Partial<Video>,
): Promise<Video | undefined> {
  const videoRef = context.collections.videos.doc(identity.videoId);
  const { video, discardedFiles } = await context.firestore.runTransaction(async (transaction) => {
    const [videoSnapshot, sourceSnapshot] = await getSnapshots(
      transaction,
      videoRef,
      getMediaFileRef(context, getSourceKey(identity)),
    );
    const storedVideo = videoSnapshot.data();
    if (storedVideo?.status !== 'processing') return { video: storedVideo, discardedFiles: [] };

    const video = { ...storedVideo, ...result, processing_deadline_at: null };
    transaction.set(videoRef, video);
    const source = sourceSnapshot.data();
    const obsoleteFiles = source && hasFinalResult(video) ? [source] : [];
    return { video, discardedFiles: discardFiles(context, transaction, obsoleteFiles) };
  });
  await removeDiscardedFiles(context, discardedFiles);
  if (video?.status === 'deleted') await context.mediaStore.delete(video.media_key);
  return video;
}

async function runProcessing(
  context: ServerContext,
  identity: VideoIdentity,
): Promise<Video | undefined> {
  let result: Partial<Video>;
  try {
    result = await writeRemuxedVideo(context, identity);
  } catch (error) {
    const reason = error instanceof Refusal ? (error.reason as FixedReason) : null;
    const video = await commitResult(context, identity, {
      status: 'failed',
      refusal_reason: reason,
    });
    if (video && !hasFinalResult(video)) throw error;
    return video;
  }
  return commitResult(context, identity, result);
}

export const processVideo = defineMemberCallable(
  'processVideo',
  async (context, member, { videoId, kind }) => {
    const identity = { ownerId: member.id, videoId };
    const video =
      (await claimVideo(context, identity, kind)) ?? (await runProcessing(context, identity));

    assertOwnVideo(video, member.id);
    if (!hasFinalResult(video)) throw createStillProcessingError(videoId);
    if (video.status === 'failed') throw createRefusal(video.refusal_reason ?? 'videoUnreadable');
    return { durationMs: video.duration_ms };
  },
);
