import type { SupportedCodec } from '@/services/video-editor';

interface ModelClip {
  /** Null for a file that is not a video. */
  durationMs: number | null;
  codec?: SupportedCodec | null;
  sizeBytes?: number;
}

/** An editor over a table of files, for outcomes that only a phone's encoders produce. */
export function createModelClipServices() {
  const files = new Map<string, ModelClip>();

  function addFile(clip: ModelClip): string {
    const uri = `file:///${crypto.randomUUID()}`;
    files.set(uri, { codec: 'h264', sizeBytes: 1_000, ...clip });
    return uri;
  }

  const videoEditor = {
    measureDurationMs: async (uri) => files.get(uri).durationMs,
    detectCodec: async (uri) => files.get(uri).codec,
    trim: jest.fn(async (uri, endMs) => addFile({ ...files.get(uri), durationMs: endMs + 130 })),
    openTrimEditor: jest.fn(async () => addFile({ durationMs: 30_000 })),
    convert: jest.fn(async (uri) => addFile({ durationMs: files.get(uri).durationMs })),
    createThumbnail: jest.fn(async () => addFile({ durationMs: null })),
  };
  const fileStore = {
    getSize: async (uri) => files.get(uri)?.sizeBytes ?? null,
    remove: async (uri) => void files.delete(uri),
  };

  return { videoEditor, fileStore, files, addFile, listUris: () => [...files.keys()] };
}
