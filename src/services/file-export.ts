import { getPortableFileName } from '@/utils/portable-file-name';

import type { FileStore } from './file-store';
import type { MediaCache } from './media-cache/media-cache';

const EXPORT_DIRECTORY = 'export';

interface FileExport {
  videoId: string;
  key: string;
  fileName: string;
  /** The extension of the file's true type, without the dot. */
  extension: string;
}

/**
 * Copies a media file to a path that ends in its own name, which is the name that other apps
 * show. The copy is not removed afterwards, because Android reads it after the sheet closes.
 */
export async function exportMediaFile(
  fileStore: FileStore,
  mediaCache: MediaCache,
  { videoId, key, fileName, extension }: FileExport,
): Promise<string> {
  const path = `${EXPORT_DIRECTORY}/${videoId}/${getPortableFileName(fileName, extension)}`;
  const exportUri = fileStore.resolveUri('cache', path);
  await fileStore.copy(await mediaCache.getFileUri(key), exportUri);
  return exportUri;
}

/** Removes the copies of one video, or of all videos if `videoId` is omitted. */
export function removeExportedFiles(fileStore: FileStore, videoId?: string): Promise<void> {
  const path = videoId ? `${EXPORT_DIRECTORY}/${videoId}` : EXPORT_DIRECTORY;
  return fileStore.remove(fileStore.resolveUri('cache', path));
}
