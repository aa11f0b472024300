export type SupportedCodec = 'h264' | 'hevc';

/** Each operation leaves its input in place and returns the URI of a new temporary file. */
export interface VideoEditor {
  /** Returns null if the file is not a readable video. */
  measureDurationMs(uri: string): Promise<number | null>;
  /** Returns null if the video track has another codec or cannot be loaded. */
  detectCodec(uri: string): Promise<SupportedCodec | null>;
  /** Keeps the first `endMs` milliseconds. The result can be slightly longer. */
  trim(uri: string, endMs: number): Promise<string>;
  /** Opens the trim editor, limited to 45 seconds. Resolves with null if the member cancels. */
  openTrimEditor(uri: string): Promise<string | null>;
  /** Re-encodes to H.264 of at most 720p. A device without that encoder uses another codec. */
  convert(uri: string): Promise<string>;
  /** Writes a JPEG of an early frame. */
  createThumbnail(uri: string): Promise<string>;
}
