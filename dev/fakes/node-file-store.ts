import { createReadStream, createWriteStream } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { request as createRequest, type Agent, type IncomingMessage } from 'node:http';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileEntry, FileRangeUpload, FileStore } from '@/services/file-store';

export interface NodeFileStore extends FileStore {
  /** The calls to `share`, oldest first. */
  sharedFiles: { uri: string; mimeType: string }[];
  /** Moves every file, as iOS can do with an app's container during an update. */
  moveRoot(newRootDirectory: string): Promise<void>;
}

async function resolveIfExists<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

async function prepareTargetPath(uri: string): Promise<string> {
  const path = fileURLToPath(uri);
  await mkdir(dirname(path), { recursive: true });
  return path;
}

async function getSize(uri: string): Promise<number | null> {
  return (await resolveIfExists(stat(fileURLToPath(uri))))?.size ?? null;
}

async function listFiles(directoryUri: string): Promise<FileEntry[]> {
  const directory = fileURLToPath(directoryUri);
  const files: FileEntry[] = [];
  for (const name of (await resolveIfExists(readdir(directory))) ?? []) {
    const stats = await resolveIfExists(stat(join(directory, name)));
    if (stats?.isFile()) files.push({ name, sizeBytes: stats.size });
  }
  return files;
}

async function downloadFile(
  agent: Agent | undefined,
  url: string,
  targetUri: string,
  signal?: AbortSignal,
  onProgress?: () => void,
): Promise<void> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    createRequest(url, { agent, signal }, resolve).on('error', reject).end();
  });
  if (response.statusCode !== 200) {
    response.resume();
    throw new Error(`GET ${url} returned status ${response.statusCode}.`);
  }
  const file = createWriteStream(await prepareTargetPath(targetUri));
  response.on('data', () => onProgress?.());
  await pipeline(response, file);
}

function uploadRange(agent: Agent | undefined, upload: FileRangeUpload): Promise<number> {
  const { uri, offset, sizeBytes, url, onProgress, signal } = upload;
  return new Promise((resolve, reject) => {
    const headers = { 'Content-Length': sizeBytes };
    const request = createRequest(url, { method: 'PUT', agent, headers, signal }, (response) => {
      response.resume();
      resolve(response.statusCode ?? 0);
    }).on('error', reject);
    const body = createReadStream(fileURLToPath(uri), {
      start: offset,
      end: offset + sizeBytes - 1,
    });
    body.on('data', () => onProgress(body.bytesRead));
    pipeline(body, request).catch(reject);
  });
}

/** A FileStore on the computer's disk, for tests and benchmarks. It speaks plain HTTP only. */
export function createNodeFileStore(initialRootDirectory: string, agent?: Agent): NodeFileStore {
  let rootDirectory = initialRootDirectory;
  const sharedFiles: NodeFileStore['sharedFiles'] = [];

  return {
    sharedFiles,
    getSize,
    listFiles,
    download: (...parameters) => downloadFile(agent, ...parameters),
    uploadRange: (upload) => uploadRange(agent, upload),
    resolveUri: (area, relativePath) => pathToFileURL(join(rootDirectory, area, relativePath)).href,
    getDisplayUri: async (uri) => uri,
    remove: (uri) => rm(fileURLToPath(uri), { recursive: true, force: true }),
    async getFreeBytes() {
      await mkdir(rootDirectory, { recursive: true });
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
    async copy(sourceUri, targetUri) {
      await copyFile(fileURLToPath(sourceUri), await prepareTargetPath(targetUri));
    },
    async move(sourceUri, targetUri) {
      await rename(fileURLToPath(sourceUri), await prepareTargetPath(targetUri));
    },
    async share(uri, mimeType) {
      sharedFiles.push({ uri, mimeType });
    },
    async moveRoot(newRootDirectory) {
      await rename(rootDirectory, newRootDirectory);
      rootDirectory = newRootDirectory;
    },
  };
}
