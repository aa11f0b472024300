/** Editors trim by writing an edit list and keep the cut footage in the file. */
import { EncodedPacketSink, type InputTrack, type InputVideoTrack } from 'mediabunny';

import { createRefusal } from '@domain/refusals';

import { readEdits, type Edit } from './mp4-boxes';

/** Cameras hide up to a few frames to align their tracks; that is not a trim. */
const ALIGNMENT_TOLERANCE_SECONDS = 0.1;
const MAX_PICTURE_DELAY_SECONDS = 2;

/** Returns the end of the edits on the timeline. Refuses edits that are not one continuous span. */
function getEditEndSeconds(edits: Edit[]): number {
  let timelineSeconds = 0;
  let endSeconds = Infinity;
  let firstOffsetSeconds: number | undefined;
  for (const { mediaStartSeconds, durationSeconds, rate } of edits) {
    if (mediaStartSeconds !== null) {
      const offsetSeconds = mediaStartSeconds - timelineSeconds;
      firstOffsetSeconds ??= offsetSeconds;
      if (
        rate !== 1 ||
        Math.abs(offsetSeconds - firstOffsetSeconds) > ALIGNMENT_TOLERANCE_SECONDS
      ) {
        throw createRefusal('videoEditUnsupported');
      }
      // A duration of 0 stands for the rest of the track.
      endSeconds = durationSeconds > 0 ? timelineSeconds + durationSeconds : Infinity;
    }
    timelineSeconds += durationSeconds;
  }
  return endSeconds;
}

export async function findVisibleEndSeconds(file: Buffer, tracks: InputTrack[]): Promise<number> {
  const spans = await Promise.all(
    tracks.map(async (track) => {
      const mediaEnd = await track.computeDuration();
      const end = Math.min(mediaEnd, getEditEndSeconds(readEdits(file, track.id)));
      return { end, isTrimmed: mediaEnd - end > ALIGNMENT_TOLERANCE_SECONDS };
    }),
  );
  const trimmedEnds = spans.filter(({ isTrimmed }) => isTrimmed).map(({ end }) => end);
  return Math.min(Math.max(...spans.map(({ end }) => end)), ...trimmedEnds);
}

/**
 * Returns the time from which to copy. Frames after a cut at the start depend on the cut frames, so
 * the picture resumes at the next key frame; a file in which that comes too late is refused.
 */
export async function findCopyStartSeconds(
  track: InputVideoTrack,
  endSeconds: number,
): Promise<number> {
  const sink = new EncodedPacketSink(track);
  const options = { verifyKeyPackets: true };
  const keyPacket = await sink.getKeyPacket(0, options);
  if (!keyPacket) return 0;
  if (keyPacket.timestamp >= -ALIGNMENT_TOLERANCE_SECONDS) return keyPacket.timestamp;

  const nextKeySeconds = (await sink.getNextKeyPacket(keyPacket, options))?.timestamp ?? Infinity;
  if (nextKeySeconds >= Math.min(endSeconds, MAX_PICTURE_DELAY_SECONDS)) {
    throw createRefusal('videoEditUnsupported');
  }
  return 0;
}
