import {
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';

import { MAX_VIDEO_DURATION_MS } from '@domain/limits';

import type { SupportedCodec, VideoEditor } from '@/services/video-editor';

const CODEC_NAMES: Partial<Record<string, SupportedCodec>> = { avc: 'h264', hevc: 'hevc' };

export interface FakeVideoEditor extends VideoEditor {
  settings: {
    /** Where the member ends the clip in the trim editor, or null if they cancel. */
    trimEditorEndMs: number | null;
  };
}

export interface FakeVideoEditorOptions {
  readFile(uri: string): Promise<Uint8Array>;
  /** Returns the URI of the new file. */
  writeTemporaryFile(bytes: Uint8Array<ArrayBuffer>, extension: string): Promise<string>;
  createThumbnail(uri: string): Promise<string>;
}

/** Measures and cuts real files without native code. It cannot re-encode, so `convert` remuxes. */
export function createFakeVideoEditor({
  readFile,
  writeTemporaryFile,
  createThumbnail,
}: FakeVideoEditorOptions): FakeVideoEditor {
  const settings: FakeVideoEditor['settings'] = { trimEditorEndMs: MAX_VIDEO_DURATION_MS - 1000 };

  async function openInput(uri: string): Promise<Input> {
    return new Input({ formats: [MP4, QTFF], source: new BufferSource(await readFile(uri)) });
  }

  async function readVideoTrack(
    uri: string,
  ): Promise<{ durationMs: number; codec: string } | null> {
    const input = await openInput(uri);
    const track = (await input.canRead()) ? await input.getPrimaryVideoTrack() : null;
    if (!track) return null;
    const durationMs = Math.round((await input.computeDuration()) * 1000);
    return { durationMs, codec: (await track.getCodec()) ?? 'unknown' };
  }

  async function copyClip(uri: string, endMs?: number): Promise<string> {
    const target = new BufferTarget();
    const conversion = await Conversion.init({
      input: await openInput(uri),
      output: new Output({ format: new Mp4OutputFormat(), target }),
      copy: { mode: 'forced' },
      trim: endMs === undefined ? undefined : { end: Math.max(endMs, 1) / 1000 },
    });
    await conversion.execute();
    return writeTemporaryFile(new Uint8Array(target.buffer ?? new ArrayBuffer(0)), 'mp4');
  }

  return {
    settings,
    createThumbnail,
    trim: copyClip,
    convert: (uri) => copyClip(uri),
    measureDurationMs: async (uri) => (await readVideoTrack(uri))?.durationMs ?? null,
    detectCodec: async (uri) => CODEC_NAMES[(await readVideoTrack(uri))?.codec ?? ''] ?? null,
    openTrimEditor: async (uri) =>
      settings.trimEditorEndMs === null ? null : copyClip(uri, settings.trimEditorEndMs),
  };
}
