export interface MultipartUpload {
  key: string;
  uploadId: string;
}

export interface StoredPart {
  /** Starts at 1. */
  partNumber: number;
  sizeBytes: number;
  etag: string;
}

export interface ReadUrlOptions {
  lifetimeMs: number;
  /** Replaces the stored Content-Type in the response. */
  contentType?: string;
  contentDisposition?: string;
}

export interface PartUrlOptions {
  partNumber: number;
  /** The bucket rejects a body of any other length. */
  sizeBytes: number;
  lifetimeMs: number;
}

/** The server half of MediaStore: a private bucket. */
export interface MediaStore {
  /** Returns a signed URL, whether or not the object exists. */
  getUrl(key: string, options: ReadUrlOptions): Promise<string>;
  /** Succeeds if the object does not exist. */
  delete(key: string): Promise<void>;
  /** Returns null if the object does not exist. */
  getSize(key: string): Promise<number | null>;
  /** Reads the whole object, or the bytes from `range.start` up to and excluding `range.end`. */
  read(key: string, range?: { start: number; end: number }): Promise<Buffer>;
  write(key: string, content: Blob): Promise<void>;

  createUpload(key: string, contentType: string): Promise<MultipartUpload>;
  getPartUrl(upload: MultipartUpload, options: PartUrlOptions): Promise<string>;
  /** Returns null if the upload has been completed or aborted. */
  listParts(upload: MultipartUpload): Promise<StoredPart[] | null>;
  completeUpload(upload: MultipartUpload, parts: StoredPart[]): Promise<void>;
  /** Succeeds if the upload has been completed or aborted. */
  abortUpload(upload: MultipartUpload): Promise<void>;
}
