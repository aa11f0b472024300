import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Input,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { readFile } from 'node:fs/promises';

import { getSamplePath } from '../../dev/samples/sample-path';

const FRAME_MS = 100;
const AUDIO_CONFIG = {
  codec: 'mp4a.40.2',
  sampleRate: 48_000,
  numberOfChannels: 1,
  description: new Uint8Array([0x11, 0x88]),
};

interface Mp4Options {
  /** The length of the media, including what the edit list hides. */
  durationMs?: number;
  hiddenStartMs?: number;
  /** Needs `hiddenStartMs`, without which the muxer writes no edit list. */
  visibleDurationMs?: number;
  keyFrameIntervalMs?: number;
  tracks?: ('video' | 'audio')[];
  container?: 'mp4' | 'mov';
  fastStart?: false | 'in-memory' | 'fragmented';
  rotation?: 0 | 90;
  location?: string;
}

/** The text in the packet of `track` that starts at `mediaTimeMs`. */
export function getPacketMarker(track: 'video' | 'audio', mediaTimeMs: number) {
  return `<${track} ${mediaTimeMs}>`;
}

async function readSampleDecoderConfig() {
  const source = new BufferSource(await readFile(getSamplePath('daniel.mp4')));
  const track = await new Input({ source, formats: [MP4] }).getPrimaryVideoTrack();
  return track.getDecoderConfig();
}

function setEditDurations(file: Buffer, durationMs: number) {
  const movieTimescale = file.readUInt32BE(file.indexOf('mvhd') + 16);
  for (let index = file.indexOf('elst'); index >= 0; index = file.indexOf('elst', index + 1)) {
    file.writeUInt32BE((durationMs * movieTimescale) / 1000, index + 12);
  }
}

/** Builds a valid 540×960 container whose packets hold markers in place of picture and sound. */
export async function createMp4(options: Mp4Options = {}) {
  const { durationMs = 3_000, hiddenStartMs = 0, keyFrameIntervalMs = 1_000 } = options;
  const { tracks = ['video', 'audio'], fastStart = false, rotation, location } = options;
  const Format = options.container === 'mov' ? MovOutputFormat : Mp4OutputFormat;
  const output = new Output({ format: new Format({ fastStart }), target: new BufferTarget() });
  const sources = {
    video: new EncodedVideoPacketSource('avc'),
    audio: new EncodedAudioPacketSource('aac'),
  };
  const configs = { video: await readSampleDecoderConfig(), audio: AUDIO_CONFIG };
  if (tracks.includes('video')) output.addVideoTrack(sources.video, { rotation });
  if (tracks.includes('audio')) output.addAudioTrack(sources.audio);
  if (location) output.setMetadataTags({ raw: { '©xyz': location } });

  await output.start();
  for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_MS) {
    for (const track of tracks) {
      const packet = new EncodedPacket(
        new TextEncoder().encode(getPacketMarker(track, timeMs).padEnd(200)),
        track === 'audio' || timeMs % keyFrameIntervalMs === 0 ? 'key' : 'delta',
        (timeMs - hiddenStartMs) / 1000,
        Math.min(FRAME_MS, durationMs - timeMs) / 1000,
      );
      await sources[track].add(packet, { decoderConfig: configs[track] });
    }
  }
  await output.finalize();

  const file = Buffer.from(output.target.buffer);
  if (options.visibleDurationMs) setEditDurations(file, options.visibleDurationMs);
  return file;
}

export function replaceBoxTypes(file: Buffer, pattern: RegExp, replacement: string) {
  return Buffer.from(file.toString('latin1').replaceAll(pattern, replacement), 'latin1');
}
