import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileArea, FileEntry, FileRangeUpload, FileStore } from '@/services/file-store';

const PARTS_DIRECTORY_NAME = 'upload-parts';

// `Paths.join` leaves these characters unescaped, and Android's URI parser rejects them.
function resolveUri(area: FileArea, relativePath: string): string {
  return Paths.join(Paths[area], relativePath).replace(/[[\]^|]/g, encodeURIComponent);
}

function prepareTargetFile(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeEntry(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) {
    (isDirectory ? new Directory(uri) : new File(uri)).delete();
  }
}

async function listFiles(directoryUri: string): Promise<FileEntry[]> {
  const directory = new Directory(directoryUri);
  return (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof File)
    .map((file) => ({ name: file.name, sizeBytes: file.size }));
}

// `File.slice` would read the whole file.
function readRange(file: File, offset: number, sizeBytes: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(sizeBytes);
  } finally {
    handle.close();
  }
}

async function uploadFile(file: File, upload: FileRangeUpload): Promise<number> {
  const { status } = await file.upload(upload.url, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': 'application/octet-stream' },
    // The default background session of iOS retries forever while offline, and after a kill its
    // orphaned task can block new uploads.
    sessionType: 'foreground',
    signal: upload.signal,
    onProgress: ({ bytesSent }) => upload.onProgress(bytesSent),
  });
  return status;
}

/** The native upload sends whole files only, so a range goes through a temporary file. */
async function uploadRange(upload: FileRangeUpload): Promise<number> {
  const file = new File(upload.uri);
  if (upload.sizeBytes === file.size) {
    return uploadFile(file, upload);
  }
  const partFile = prepareTargetFile(Paths.join(Paths.cache, PARTS_DIRECTORY_NAME, randomUUID()));
  try {
    partFile.write(readRange(file, upload.offset, upload.sizeBytes));
    return await uploadFile(partFile, upload);
  } finally {
    removeEntry(partFile.uri);
  }
}

export function createExpoFileStore(): FileStore {
  // A kill during an upload leaves its part behind.
  removeEntry(Paths.join(Paths.cache, PARTS_DIRECTORY_NAME));

  return {
    listFiles,
    uploadRange,
    resolveUri,
    getFreeBytes: async () => Paths.availableDiskSpace,
    getDisplayUri: async (uri) => uri,
    remove: async (uri) => removeEntry(uri),
    share: (uri, mimeType) => shareAsync(uri, { mimeType }),
    async getSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    async copy(sourceUri, targetUri) {
      await new File(sourceUri).copy(prepareTargetFile(targetUri), { overwrite: true });
    },
    async move(sourceUri, targetUri) {
      await new File(sourceUri).move(prepareTargetFile(targetUri), { overwrite: true });
    },
    async download(url, targetUri, signal, onProgress) {
      const options = { idempotent: true, signal, onProgress };
      await File.downloadFileAsync(url, prepareTargetFile(targetUri), options);
    },
  };
}
