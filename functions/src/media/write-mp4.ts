import {
  AppendOnlyStreamTarget,
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type InputTrack,
} from 'mediabunny';

import { readVisiblePackets, type VisibleTrack } from './visible-range';

type PacketWriter = (packet: EncodedPacket) => Promise<void>;

interface PendingWrite {
  /** Never decreases within a track, so sorting by it keeps the decoding order. */
  orderSeconds: number;
  write(): Promise<void>;
}

async function addTrack(output: Output, track: InputTrack): Promise<PacketWriter> {
  if (track.isVideoTrack()) {
    const [codec, decoderConfig] = await Promise.all([track.getCodec(), track.getDecoderConfig()]);
    if (codec && decoderConfig) {
      const source = new EncodedVideoPacketSource(codec);
      const [rotation, flip] = await Promise.all([track.getRotation(), track.getFlip()]);
      output.addVideoTrack(source, { rotation, flip });
      return (packet) => source.add(packet, { decoderConfig });
    }
  } else if (track.isAudioTrack()) {
    const [codec, decoderConfig] = await Promise.all([track.getCodec(), track.getDecoderConfig()]);
    if (codec && decoderConfig) {
      const source = new EncodedAudioPacketSource(codec);
      output.addAudioTrack(source);
      return (packet) => source.add(packet, { decoderConfig });
    }
  }
  throw new Error(`Track ${track.id} has no decoder configuration.`);
}

function planWrites(packets: EncodedPacket[], writePacket: PacketWriter): PendingWrite[] {
  let orderSeconds = -Infinity;
  return packets.map((packet) => {
    orderSeconds = Math.max(orderSeconds, packet.timestamp);
    return { orderSeconds, write: () => writePacket(packet) };
  });
}

/**
 * Writes the visible packets of `tracks` as an interleaved faststart MP4. mediabunny's `Conversion`
 * is not used, because it silently drops the picture if it cannot parse a key frame's bitstream.
 */
export async function writeMp4(tracks: VisibleTrack[]): Promise<Blob> {
  const chunks: Blob[] = [];
  const stream = new WritableStream<Uint8Array<ArrayBuffer>>({
    write: (chunk) => void chunks.push(new Blob([chunk])),
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new AppendOnlyStreamTarget(stream),
  });

  let writes: PendingWrite[] = [];
  for (const visibleTrack of tracks) {
    const packets = await readVisiblePackets(visibleTrack);
    writes = writes.concat(planWrites(packets, await addTrack(output, visibleTrack.track)));
  }
  writes.sort((first, second) => first.orderSeconds - second.orderSeconds);

  await output.start();
  for (const { write } of writes) await write();
  await output.finalize();
  return new Blob(chunks, { type: 'video/mp4' });
}
