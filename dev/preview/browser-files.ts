const FILE_SCHEME = 'file://';

// The Cache API is the browser's simplest persistent store of blobs. Its keys are page URLs.
const cachePromise = caches.open('briefcast-files');

function getCacheKey(uri: string): string {
  return uri.slice(FILE_SCHEME.length);
}

export function createFileUri(path: string): string {
  return `${FILE_SCHEME}/${path}`;
}

export async function findBlob(uri: string): Promise<Blob | undefined> {
  return (await (await cachePromise).match(getCacheKey(uri)))?.blob();
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`The file ${uri} does not exist.`);
  return blob;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await cachePromise).put(getCacheKey(uri), new Response(blob));
}

export async function writeTemporaryBlob(blob: Blob, extension: string): Promise<string> {
  const uri = createFileUri(`cache/temporary/${crypto.randomUUID()}.${extension}`);
  await writeBlob(uri, blob);
  return uri;
}

export async function deleteBlob(uri: string): Promise<void> {
  await (await cachePromise).delete(getCacheKey(uri));
}

/** Returns the paths of all files below `directoryUri`, relative to it. */
export async function listBlobPaths(directoryUri: string): Promise<string[]> {
  const prefix = getCacheKey(directoryUri).replace(/\/?$/, '/');
  const requests = await (await cachePromise).keys();
  return requests
    .map(({ url }) => new URL(url).pathname)
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length));
}
