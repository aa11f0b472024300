import { MAX_VIDEO_DURATION_MS, MIN_VIDEO_DURATION_MS } from '@domain/limits';
import { assertFileSize, createRefusal, Refusal } from '@domain/refusals';

import type { PreparedClip } from '../drafts/draft-types';
import type { Services } from '../services';
import type { VideoEditor } from '../video-editor';

export type ClipServices = Pick<Services, 'videoEditor' | 'fileStore'>;

/** A cut ends on a packet boundary, up to about 170 ms late, so each attempt aims lower. */
const TRIM_MARGINS_MS = [300, 800, 2_000];

/** Rejects with a Refusal if the file is not a video of at least 1 second. */
export async function measureClipMs(videoEditor: VideoEditor, uri: string): Promise<number> {
  const durationMs = await videoEditor.measureDurationMs(uri);
  if (durationMs === null) throw createRefusal('videoUnreadable');
  if (durationMs < MIN_VIDEO_DURATION_MS) throw createRefusal('videoTooShort');
  return durationMs;
}

async function trimOvershoot(
  { videoEditor, fileStore }: ClipServices,
  uri: string,
): Promise<{ uri: string; durationMs: number }> {
  const durationMs = await measureClipMs(videoEditor, uri);
  if (durationMs <= MAX_VIDEO_DURATION_MS) return { uri, durationMs };

  for (const marginMs of TRIM_MARGINS_MS) {
    const trimmedUri = await videoEditor.trim(uri, MAX_VIDEO_DURATION_MS - marginMs);
    const trimmedMs = await videoEditor.measureDurationMs(trimmedUri);
    if (trimmedMs !== null && trimmedMs <= MAX_VIDEO_DURATION_MS) {
      return { uri: trimmedUri, durationMs: trimmedMs };
    }
    await fileStore.remove(trimmedUri);
  }
  throw createRefusal('videoTooLong');
}

/**
 * Brings the temporary file at `sourceUri` within the limits and adds a thumbnail. The file is
 * consumed on success and on a Refusal. After any other error it remains, for another attempt.
 */
export async function prepareClip(
  services: ClipServices,
  sourceUri: string,
): Promise<PreparedClip> {
  const { videoEditor, fileStore } = services;
  let clipUri = sourceUri;
  try {
    const { uri, durationMs } = await trimOvershoot(services, sourceUri);
    clipUri = uri;
    assertFileSize('source', (await fileStore.getSize(uri)) ?? 0);
    const thumbnailUri = await videoEditor.createThumbnail(uri);
    if (uri !== sourceUri) await fileStore.remove(sourceUri);
    return { uri, thumbnailUri, durationMs };
  } catch (error) {
    if (clipUri !== sourceUri) await fileStore.remove(clipUri);
    if (error instanceof Refusal) await fileStore.remove(sourceUri);
    throw error;
  }
}
