/** The storage contract. `npm run test:storage` sets the variable to run it against SeaweedFS. */
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../../dev/addresses';
import { getDevBucketConfig } from '../../../dev/bucket/dev-bucket-config';
import { startDevBucket } from '../../../dev/bucket/start-dev-bucket';
import { waitUntil } from '../../../tests/support/wait-until';
import { createS3MediaStore } from './s3-media-store';
import { PART_SIZE_BYTES } from './upload-parts';

const lifetimeMs = 60_000;
const CONTENT = new Blob(['0123456789'], { type: 'video/mp4' });

let directory, devBucket, config, store, key;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'briefcast-bucket-'));
  devBucket = await startDevBucket({ host: LOOPBACK_HOST, port: 0, directory });
  const origin =
    process.env.BRIEFCAST_STORAGE_ORIGIN ?? `http://${LOOPBACK_HOST}:${devBucket.port}`;
  config = getDevBucketConfig(origin);
  store = createS3MediaStore(config);
});

afterAll(async () => {
  await devBucket.close();
  await rm(directory, { recursive: true });
});

beforeEach(() => {
  key = `videos/contract/${crypto.randomUUID()}/video.mp4`;
});

async function putPart(upload, partNumber, body, sizeBytes = body.length) {
  const url = await store.getPartUrl(upload, { partNumber, sizeBytes, lifetimeMs });
  return fetch(url, { method: 'PUT', body });
}

describe('a stored object', () => {
  beforeEach(() => store.write(key, CONTENT));

  test('has a size', async () => {
    expect(await store.getSize(key)).toBe(10);
  });

  test('is read in a range that excludes its end', async () => {
    expect(String(await store.read(key, { start: 2, end: 5 }))).toBe('234');
  });

  test('is read to its end by a range that is longer', async () => {
    expect(String(await store.read(key, { start: 8, end: 100 }))).toBe('89');
  });

  test('is gone after a deletion, which can be repeated', async () => {
    await store.delete(key);
    await store.delete(key);

    expect(await store.getSize(key)).toBeNull();
  });

  test('is served with its type through a signed URL', async () => {
    const response = await fetch(await store.getUrl(key, { lifetimeMs }));

    expect(response.headers.get('Content-Type')).toBe('video/mp4');
    expect(await response.text()).toBe('0123456789');
  });

  test('answers a range request with 206', async () => {
    const url = await store.getUrl(key, { lifetimeMs });

    const response = await fetch(url, { headers: { Range: 'bytes=7-' } });

    expect([response.status, await response.text()]).toEqual([206, '789']);
  });

  test('is served with the signed response headers', async () => {
    const contentDisposition = `attachment; filename="Q3 #1 + 50%.pdf"; filename*=UTF-8''%D1%91.pdf`;
    const options = { lifetimeMs, contentType: 'application/pdf', contentDisposition };

    const { headers } = await fetch(await store.getUrl(key, options));

    expect(headers.get('Content-Type')).toBe('application/pdf');
    expect(headers.get('Content-Disposition')).toBe(contentDisposition);
  });

  test('is denied without a signature', async () => {
    expect((await fetch(`${config.bucketUrl}/${key}`)).status).toBe(403);
  });

  test('is denied with the signature of another key', async () => {
    const url = await store.getUrl(`${key}.other`, { lifetimeMs });

    expect((await fetch(url.replace('.other', ''))).status).toBe(403);
  });

  test('is denied once its URL has expired', async () => {
    const url = await store.getUrl(key, { lifetimeMs: 1_000 });

    await waitUntil(async () => expect((await fetch(url)).status).toBe(403));
  });

  test('cannot be read with the wrong secret', async () => {
    const otherStore = createS3MediaStore({ ...config, secretAccessKey: 'wrong' });

    await expect(otherStore.read(key)).rejects.toThrow('The bucket answered 403');
  });
});

describe('a multipart upload', () => {
  let upload;

  beforeEach(async () => {
    upload = await store.createUpload(key, 'image/jpeg');
  });

  async function completeUpload() {
    await store.completeUpload(upload, await store.listParts(upload));
  }

  test('starts with no parts', async () => {
    expect(await store.listParts(upload)).toEqual([]);
  });

  test('lists a part that was sent twice once', async () => {
    await putPart(upload, 2, Buffer.from('end'));
    await putPart(upload, 2, Buffer.from('end'));

    expect(await store.listParts(upload)).toMatchObject([{ partNumber: 2, sizeBytes: 3 }]);
  });

  test('rejects a part that differs from its signed length', async () => {
    expect((await putPart(upload, 1, Buffer.from('too long'), 3)).status).toBe(403);
  });

  test('joins parts that arrived out of order', async () => {
    const parts = [randomBytes(PART_SIZE_BYTES), Buffer.from('end')];
    await putPart(upload, 2, parts[1]);
    await putPart(upload, 1, parts[0]);

    await completeUpload();

    expect((await store.read(key)).equals(Buffer.concat(parts))).toBe(true);
  });

  test('keeps the type that it was created with', async () => {
    await putPart(upload, 1, Buffer.from('one'));
    await completeUpload();

    const { headers } = await fetch(await store.getUrl(key, { lifetimeMs }));

    expect(headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('cannot change the object after its completion', async () => {
    await putPart(upload, 1, Buffer.from('one'));
    await completeUpload();

    await putPart(upload, 1, Buffer.from('two'));

    expect(String(await store.read(key))).toBe('one');
  });

  test('is closed by its completion', async () => {
    await putPart(upload, 1, Buffer.from('one'));

    await completeUpload();

    expect(await store.listParts(upload)).toBeNull();
  });

  test('is closed by an abort, which can be repeated', async () => {
    await putPart(upload, 1, Buffer.from('one'));

    await store.abortUpload(upload);
    await store.abortUpload(upload);

    expect(await store.listParts(upload)).toBeNull();
  });
});
