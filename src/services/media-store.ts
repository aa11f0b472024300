export interface MediaStore {
  /** Resumes a partial upload of `key`. `onProgress` receives a fraction from 0 to 1. */
  upload(
    localUri: string,
    key: string,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Returns a URL that the signed-in member may read for a limited time. */
  getUrl(key: string): Promise<string>;
  /** Removes a file of a video that has not been sent. */
  delete(key: string): Promise<void>;
  /** Forgets the URLs that were issued to the signed-in member. */
  clearUrlCache(): void;
}
