import { MAX_VIDEO_DURATION_MS } from '@domain/limits';
import { createRefusal } from '@domain/refusals';

import type { PreparedClip } from '../drafts/draft-types';
import type { VideoEditor } from '../video-editor';
import { measureClipMs, prepareClip, type ClipServices } from './prepare-clip';

async function assertCodecSupported(videoEditor: VideoEditor, uri: string): Promise<void> {
  if ((await videoEditor.detectCodec(uri)) === null) throw createRefusal('videoCodecUnsupported');
}

/** Returns null if the device cannot produce a file that the server accepts. */
async function convertIfPossible(
  { videoEditor, fileStore }: ClipServices,
  uri: string,
): Promise<string | null> {
  const convertedUri = await videoEditor.convert(uri).catch(() => null);
  if (convertedUri === null || (await videoEditor.detectCodec(convertedUri)) !== null) {
    return convertedUri;
  }
  await fileStore.remove(convertedUri);
  return null;
}

/** Runs `produceClip`, then removes each of its temporary files that is not the result. */
async function cleanUpAfter(
  { fileStore }: ClipServices,
  produceClip: (temporaryUris: string[]) => Promise<PreparedClip | null>,
): Promise<PreparedClip | null> {
  const temporaryUris: string[] = [];
  let clip: PreparedClip | null = null;
  try {
    clip = await produceClip(temporaryUris);
    return clip;
  } finally {
    const unusedUris = temporaryUris.filter((uri) => uri !== clip?.uri);
    await Promise.all(unusedUris.map((uri) => fileStore.remove(uri)));
  }
}

/**
 * Prepares and consumes a temporary file from the photo library or the system camera. A video of
 * more than 45 seconds opens in the trim editor; the result is null if the member cancels there.
 */
export function importClip(
  services: ClipServices,
  sourceUri: string,
): Promise<PreparedClip | null> {
  const { videoEditor } = services;
  return cleanUpAfter(services, async (temporaryUris) => {
    temporaryUris.push(sourceUri);
    const isTooLong = (await measureClipMs(videoEditor, sourceUri)) > MAX_VIDEO_DURATION_MS;
    const selectionUri = isTooLong ? await videoEditor.openTrimEditor(sourceUri) : sourceUri;
    if (selectionUri === null) return null;
    temporaryUris.push(selectionUri);

    const convertedUri = await convertIfPossible(services, selectionUri);
    if (convertedUri === null) await assertCodecSupported(videoEditor, selectionUri);
    else temporaryUris.push(convertedUri);
    return prepareClip(services, convertedUri ?? selectionUri);
  });
}

/** Opens the trim editor on a stored clip, which stays as it is. Null means cancelled. */
export function trimStoredClip(
  services: ClipServices,
  storedUri: string,
): Promise<PreparedClip | null> {
  return cleanUpAfter(services, async (temporaryUris) => {
    const trimmedUri = await services.videoEditor.openTrimEditor(storedUri);
    if (trimmedUri === null) return null;
    temporaryUris.push(trimmedUri);
    // The editor re-encodes, and Android can fall back to a codec that the server refuses.
    await assertCodecSupported(services.videoEditor, trimmedUri);
    return prepareClip(services, trimmedUri);
  });
}
