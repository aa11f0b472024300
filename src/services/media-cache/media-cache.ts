/** Media files on the device, by media key. The least recently used leave first. */
export interface MediaCache {
  /**
   * Returns a URI for a player or an image view. An image is downloaded first, so that it shows
   * offline later; a video that is not cached streams from a signed URL.
   */
  getDisplayUri(key: string): Promise<string>;
  /** Returns the FileStore URI of the cached file, and downloads it first if necessary. */
  getFileUri(key: string): Promise<string>;
  /** Downloads the files that are missing, one at a time. A failure skips that file. */
  prefetch(keys: string[]): Promise<void>;
  /** Moves the file at `sourceUri` into the cache. */
  addFile(key: string, sourceUri: string): Promise<void>;
  listKeys(): string[];
  /** Removes the clip, the thumbnail and the attachments of one video. */
  removeVideo(videoId: string): Promise<void>;
  clear(): Promise<void>;
}
