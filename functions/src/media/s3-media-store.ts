import { AwsClient } from 'aws4fetch';
import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import type { MediaStore, MultipartUpload } from './media-store';

export interface S3Config {
  /** The bucket's own address, such as `https://media.example.com/briefcast`. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

type Query = Record<string, string | undefined>;

const RETRY_COUNT = 2;
const REQUEST_TIMEOUT_MS = 45_000;

const createdUploadSchema = z.object({
  InitiateMultipartUploadResult: z.object({ UploadId: z.string() }),
});
const partListSchema = z.object({
  ListPartsResult: z.object({
    Part: z
      .array(z.object({ PartNumber: z.coerce.number(), Size: z.coerce.number(), ETag: z.string() }))
      .default([]),
  }),
});
const uploadListSchema = z.object({
  ListMultipartUploadsResult: z.object({
    Upload: z.array(z.object({ UploadId: z.string() })).default([]),
  }),
});
// S3 can report a failed completion in the body of a 200 response.
const completedUploadSchema = z.object({ CompleteMultipartUploadResult: z.object({}) });

const xmlParser = new XMLParser({
  parseTagValue: false,
  // Go servers write the quotes of an ETag as `&#34;`.
  htmlEntities: true,
  isArray: (tagName) => tagName === 'Part' || tagName === 'Upload',
});

async function assertSuccess(response: Response): Promise<void> {
  if (!response.ok) {
    const { pathname } = new URL(response.url);
    const body = await response.text();
    throw new Error(`The bucket answered ${response.status} for ${pathname}: ${body}`);
  }
}

async function parseXml<Result>(response: Response, schema: z.ZodType<Result>): Promise<Result> {
  await assertSuccess(response);
  return schema.parse(xmlParser.parse(await response.text()));
}

/** `arrayBuffer()` would hold several copies of a 100 MB body at once. */
async function readBody(response: Response): Promise<Buffer> {
  const body = Buffer.alloc(Number(response.headers.get('Content-Length')));
  let offset = 0;
  await response.body?.pipeTo(
    new WritableStream({
      write(chunk) {
        body.set(chunk, offset);
        offset += chunk.length;
      },
    }),
  );
  return body;
}

export function createS3MediaStore({ bucketUrl, ...credentials }: S3Config): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });

  function buildUrl(key: string, query: Query): string {
    const url = new URL(`${bucketUrl.replace(/\/$/, '')}/${key}`);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, value);
    }
    return url.href;
  }

  function sendRequest(
    method: string,
    key: string,
    query: Query = {},
    init: RequestInit = {},
  ): Promise<Response> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    return client.fetch(buildUrl(key, query), { ...init, method, signal });
  }

  async function signUrl(
    key: string,
    query: Query,
    lifetimeMs: number,
    init: RequestInit = {},
  ): Promise<string> {
    const url = buildUrl(key, { ...query, 'X-Amz-Expires': String(lifetimeMs / 1000) });
    const request = await client.sign(url, { ...init, aws: { signQuery: true, allHeaders: true } });
    // URLSearchParams writes a space as `+`, which not every S3 server decodes.
    return request.url.replaceAll('+', '%20');
  }

  async function deleteResource(key: string, query?: Query): Promise<void> {
    const response = await sendRequest('DELETE', key, query);
    if (response.status !== 404) await assertSuccess(response);
  }

  async function isUploadOpen({ key, uploadId }: MultipartUpload): Promise<boolean> {
    const response = await sendRequest('GET', '', { uploads: '', prefix: key });
    const { ListMultipartUploadsResult } = await parseXml(response, uploadListSchema);
    return ListMultipartUploadsResult.Upload.some(({ UploadId }) => UploadId === uploadId);
  }

  return {
    getUrl(key, { lifetimeMs, contentType, contentDisposition }) {
      const query = {
        'response-content-type': contentType,
        'response-content-disposition': contentDisposition,
      };
      return signUrl(key, query, lifetimeMs);
    },

    delete: (key) => deleteResource(key),

    async getSize(key) {
      const response = await sendRequest('HEAD', key);
      if (response.status === 404) return null;
      await assertSuccess(response);
      return Number(response.headers.get('Content-Length'));
    },

    async read(key, range) {
      const headers = range && { Range: `bytes=${range.start}-${range.end - 1}` };
      const response = await sendRequest('GET', key, {}, { headers });
      await assertSuccess(response);
      return readBody(response);
    },

    async write(key, content) {
      const headers = { 'Content-Type': content.type };
      await assertSuccess(await sendRequest('PUT', key, {}, { headers, body: content }));
    },

    async createUpload(key, contentType): Promise<MultipartUpload> {
      const headers = { 'Content-Type': contentType };
      const response = await sendRequest('POST', key, { uploads: '' }, { headers });
      const result = await parseXml(response, createdUploadSchema);
      return { key, uploadId: result.InitiateMultipartUploadResult.UploadId };
    },

    getPartUrl({ key, uploadId }, { partNumber, sizeBytes, lifetimeMs }) {
      return signUrl(key, { partNumber: String(partNumber), uploadId }, lifetimeMs, {
        method: 'PUT',
        headers: { 'Content-Length': String(sizeBytes) },
      });
    },

    async listParts({ key, uploadId }) {
      const response = await sendRequest('GET', key, { uploadId });
      if (response.status === 404) return null;
      const parts = (await parseXml(response, partListSchema)).ListPartsResult.Part;
      // SeaweedFS answers with an empty list for a closed upload, and lists a resent part twice.
      if (parts.length === 0 && !(await isUploadOpen({ key, uploadId }))) return null;
      const uniqueParts = new Map(parts.map((part) => [part.PartNumber, part])).values();
      return Array.from(uniqueParts, ({ PartNumber, Size, ETag }) => ({
        partNumber: PartNumber,
        sizeBytes: Size,
        etag: ETag,
      }));
    },

    async completeUpload({ key, uploadId }, parts) {
      const Part = parts.map(({ partNumber, etag }) => ({ PartNumber: partNumber, ETag: etag }));
      const body = new XMLBuilder().build({ CompleteMultipartUpload: { Part } });
      const response = await sendRequest('POST', key, { uploadId }, { body });
      await parseXml(response, completedUploadSchema);
    },

    abortUpload: ({ key, uploadId }) => deleteResource(key, { uploadId }),
  };
}
