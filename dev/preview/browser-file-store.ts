import type { FileEntry, FileRangeUpload, FileStore } from '@/services/file-store';

import {
  createFileUri,
  deleteBlob,
  findBlob,
  listBlobPaths,
  readBlob,
  writeBlob,
} from './browser-files';

function joinUri(directoryUri: string, path: string): string {
  return `${directoryUri.replace(/\/$/, '')}/${path}`;
}

async function listFiles(directoryUri: string): Promise<FileEntry[]> {
  const files: FileEntry[] = [];
  for (const name of await listBlobPaths(directoryUri)) {
    const blob = name.includes('/') ? undefined : await findBlob(joinUri(directoryUri, name));
    if (blob) files.push({ name, sizeBytes: blob.size });
  }
  return files;
}

// `fetch` reports no upload progress.
async function uploadRange(upload: FileRangeUpload): Promise<number> {
  const { uri, offset, sizeBytes, url, onProgress, signal } = upload;
  const body = (await readBlob(uri)).slice(offset, offset + sizeBytes);
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    signal.addEventListener('abort', () => request.abort());
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve(request.status);
    request.onerror = () => reject(new TypeError(`PUT ${url} failed.`));
    request.onabort = () => reject(signal.reason);
    request.open('PUT', url);
    request.send(body);
  });
}

async function getDisplayUri(uri: string): Promise<string> {
  return URL.createObjectURL(await readBlob(uri));
}

export async function saveToDownloads(uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = await getDisplayUri(uri);
  link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  link.click();
}

export const browserFileStore: FileStore = {
  listFiles,
  uploadRange,
  getDisplayUri,
  share: saveToDownloads,
  resolveUri: (area, relativePath) =>
    createFileUri([area, ...relativePath.split('/')].map(encodeURIComponent).join('/')),
  getSize: async (uri) => (await findBlob(uri))?.size ?? null,
  copy: async (sourceUri, targetUri) => writeBlob(targetUri, await readBlob(sourceUri)),
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async move(sourceUri, targetUri) {
    await writeBlob(targetUri, await readBlob(sourceUri));
    await deleteBlob(sourceUri);
  },
  async remove(uri) {
    const paths = await listBlobPaths(uri);
    await Promise.all([uri, ...paths.map((path) => joinUri(uri, path))].map(deleteBlob));
  },
  async download(url, targetUri, signal) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
    await writeBlob(targetUri, await response.blob());
  },
};
