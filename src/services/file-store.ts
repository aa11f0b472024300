/** `document` is permanent; the operating system may purge `cache`. */
export type FileArea = 'document' | 'cache';

export interface FileEntry {
  name: string;
  sizeBytes: number;
}

export interface FileRangeUpload {
  uri: string;
  offset: number;
  sizeBytes: number;
  url: string;
  onProgress(sentBytes: number): void;
  signal: AbortSignal;
}

/** Files on the device. Writing operations create parent directories and replace the target. */
export interface FileStore {
  /** Store `relativePath`, never the result: an area's location can change between launches. */
  resolveUri(area: FileArea, relativePath: string): string;
  /** Returns null if the file does not exist. */
  getSize(uri: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Returns an empty list if the directory does not exist. */
  listFiles(directoryUri: string): Promise<FileEntry[]>;
  copy(sourceUri: string, targetUri: string): Promise<void>;
  move(sourceUri: string, targetUri: string): Promise<void>;
  /** Removes a file or a directory tree. A missing one is not an error. */
  remove(uri: string): Promise<void>;
  /** Rejects on a status other than 2xx. */
  download(
    url: string,
    targetUri: string,
    signal?: AbortSignal,
    onProgress?: () => void,
  ): Promise<void>;
  /** Sends a byte range with HTTP PUT and resolves with the response status. */
  uploadRange(upload: FileRangeUpload): Promise<number>;
  /** Returns a URI that a player or an image view accepts for the file at `uri`. */
  getDisplayUri(uri: string): Promise<string>;
  /** Opens the file in the system share sheet. */
  share(uri: string, mimeType: string): Promise<void>;
}
