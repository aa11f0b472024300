/** Editors trim by writing an edit list and keep the cut footage in the file. */
import { EncodedPacketSink, type EncodedPacket, type InputTrack } from 'mediabunny';

import { createRefusal } from '@domain/refusals';

import { readEdits, type Edit } from './mp4-boxes';

export interface VisibleTrack {
  track: InputTrack;
  endSeconds: number;
}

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

export async function measureTrack(file: Buffer, track: InputTrack): Promise<VisibleTrack> {
  const editEndSeconds = getEditEndSeconds(readEdits(file, track.id));
  return { track, endSeconds: Math.min(await track.computeDuration(), editEndSeconds) };
}

/**
 * Frames after a cut at the start depend on the cut frames, so the picture resumes at the next key
 * frame. A file in which that comes too late is refused.
 */
async function findStartPacket(
  sink: EncodedPacketSink,
  endSeconds: number,
): Promise<EncodedPacket> {
  const keyPacket = (await sink.getKeyPacket(0)) ?? (await sink.getFirstKeyPacket());
  if (!keyPacket || keyPacket.timestamp >= endSeconds) throw createRefusal('videoUnreadable');
  if (keyPacket.timestamp >= -ALIGNMENT_TOLERANCE_SECONDS) return keyPacket;

  const nextPacket = await sink.getNextKeyPacket(keyPacket);
  if (!nextPacket || nextPacket.timestamp >= Math.min(endSeconds, MAX_PICTURE_DELAY_SECONDS)) {
    throw createRefusal('videoEditUnsupported');
  }
  return nextPacket;
}

async function readPackets(
  sink: EncodedPacketSink,
  startPacket: EncodedPacket | undefined,
  endSeconds: number,
): Promise<EncodedPacket[]> {
  const packets: EncodedPacket[] = [];
  for await (const packet of sink.packets(startPacket)) {
    // Packets that follow in decoding order may depend on this one, so they are cut as well.
    if (packet.timestamp >= endSeconds) break;
    // The leading frames of an open group of pictures depend on the group before it.
    if (startPacket && packet.timestamp < startPacket.timestamp) continue;
    packets.push(
      packet.clone({ duration: Math.min(packet.duration, endSeconds - packet.timestamp) }),
    );
  }
  return packets;
}

/** Returns the packets in decoding order. The first frame is shown from the start of the sound. */
export async function readVisiblePackets({
  track,
  endSeconds,
}: VisibleTrack): Promise<EncodedPacket[]> {
  const sink = new EncodedPacketSink(track);
  if (track.isAudioTrack()) {
    // The packets just before 0 prime the decoder; the output's edit list hides them.
    const startPacket = await sink.getPacket(-ALIGNMENT_TOLERANCE_SECONDS);
    return readPackets(sink, startPacket ?? undefined, endSeconds);
  }
  const packets = await readPackets(sink, await findStartPacket(sink, endSeconds), endSeconds);
  return packets.map((packet, index) =>
    index === 0 && packet.timestamp > 0
      ? packet.clone({ timestamp: 0, duration: packet.timestamp + packet.duration })
      : packet,
  );
}
