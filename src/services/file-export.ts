import { getPortableFileName } from '@/utils/portable-file-name';

import type { FileStore } from './file-store';
import type { MediaCache } from './media-cache/media-cache';

const EXPORT_DIRECTORY = 'export';

interface FileExport {
  key: string;
  fileName: string;
  /** The extension of the file's true type, without the dot. */
  extension: string;
}

/**
 * Copies a media file to a path that ends in its own name, which is the name that other apps
 * show. The copy lasts until the next export, because Android reads it after the sheet closes.
 */
export async function exportMediaFile(
  fileStore: FileStore,
  mediaCache: MediaCache,
  { key, fileName, extension }: FileExport,
): Promise<string> {
  const cachedUri = await mediaCache.getFileUri(key);
  const path = `${EXPORT_DIRECTORY}/${getPortableFileName(fileName, extension)}`;
  const exportUri = fileStore.resolveUri('cache', path);
  await removeExportedFile(fileStore);
  await fileStore.copy(cachedUri, exportUri);
  return exportUri;
}

export function removeExportedFile(fileStore: FileStore): Promise<void> {
  return fileStore.remove(fileStore.resolveUri('cache', EXPORT_DIRECTORY));
}
