export interface MediaLibrary {
  /** Asks for write-only access on first use. */
  saveVideo(uri: string): Promise<'saved' | 'denied'>;
}
