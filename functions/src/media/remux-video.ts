import { BufferSource, Input, MP4, Mp4OutputFormat, QTFF, type InputAudioTrack } from 'mediabunny';

import { MAX_VIDEO_DURATION_MS, MIN_VIDEO_DURATION_MS } from '@domain/limits';
import { createRefusal, Refusal } from '@domain/refusals';

import { isContainerTruncated } from './mp4-boxes';
import { measureTrack } from './visible-range';
import { writeMp4 } from './write-mp4';

export interface RemuxedVideo {
  content: Blob;
  codec: 'avc' | 'hevc';
  durationMs: number;
  /** Display size, after rotation. */
  width: number;
  height: number;
}

/** Recent iPhones add a spatial audio track beside the stereo one. */
async function selectAudioTrack(input: Input): Promise<InputAudioTrack | null> {
  const copyableCodecs = new Mp4OutputFormat().getSupportedAudioCodecs();
  const tracks = await input.getAudioTracks();
  for (const track of tracks) {
    const codec = await track.getCodec();
    if (codec !== null && copyableCodecs.includes(codec)) return track;
  }
  if (tracks.length > 0) throw createRefusal('audioCodecUnsupported');
  return null;
}

async function remuxInput(input: Input, file: Buffer): Promise<RemuxedVideo> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) {
    const hasAudio = (await input.getAudioTracks()).length > 0;
    throw createRefusal(hasAudio ? 'videoAudioOnly' : 'videoUnreadable');
  }
  const codec = await videoTrack.getCodec();
  if (codec !== 'avc' && codec !== 'hevc') throw createRefusal('videoCodecUnsupported');
  const audioTrack = await selectAudioTrack(input);
  const tracks = audioTrack ? [videoTrack, audioTrack] : [videoTrack];

  const visibleTracks = await Promise.all(tracks.map((track) => measureTrack(file, track)));
  const durationMs = Math.round(
    Math.max(...visibleTracks.map(({ endSeconds }) => endSeconds)) * 1000,
  );
  if (durationMs > MAX_VIDEO_DURATION_MS) throw createRefusal('videoTooLong');
  if (durationMs < MIN_VIDEO_DURATION_MS) throw createRefusal('videoTooShort');

  return {
    content: await writeMp4(visibleTracks),
    codec,
    durationMs,
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
  };
}

/**
 * Copies the visible picture and sound of `file` into a faststart MP4, without its tags and
 * metadata tracks. Throws a Refusal that names the cause if the file is not acceptable.
 */
export async function remuxVideo(file: Buffer): Promise<RemuxedVideo> {
  if (isContainerTruncated(file)) throw createRefusal('videoTruncated');
  const input = new Input({ source: new BufferSource(file), formats: [MP4, QTFF] });
  try {
    return await remuxInput(input, file);
  } catch (error) {
    // The parser reads from memory, so only the content can make it throw.
    throw error instanceof Refusal ? error : createRefusal('videoUnreadable');
  } finally {
    input.dispose();
  }
}
