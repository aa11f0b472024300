/** The subset of the S3 protocol that `createS3MediaStore` uses. */
import express, { type NextFunction, type Request, type Response } from 'express';
import { XMLBuilder } from 'fast-xml-parser';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { DiskStorage } from './disk-storage';
import { hasValidSignature } from './verify-signature';

export interface DevBucketOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  directory: string;
}

export interface DevBucket {
  port: number;
  close(): Promise<void>;
}

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': '*',
};

function sendXml(response: Response, document: object): void {
  response.type('xml').send(new XMLBuilder().build(document));
}

function sendError(response: Response, status: number, code: string): void {
  sendXml(response.status(status), { Error: { Code: code } });
}

function getQueryValue(request: Request, name: string): string | undefined {
  const value = request.query[name];
  return typeof value === 'string' ? value : undefined;
}

async function handleUploadRequest(
  storage: DiskStorage,
  uploadId: string,
  request: Request,
  response: Response,
): Promise<void> {
  if (!storage.hasUpload(uploadId)) {
    sendError(response, 404, 'NoSuchUpload');
  } else if (request.method === 'PUT') {
    await storage.writePart(uploadId, Number(request.query.partNumber), request);
    response.end();
  } else if (request.method === 'POST') {
    await storage.completeUpload(request.path, uploadId);
    sendXml(response, { CompleteMultipartUploadResult: { Key: request.path } });
  } else if (request.method === 'DELETE') {
    await storage.deleteUpload(uploadId);
    response.status(204).end();
  } else {
    const Part = (await storage.listParts(uploadId)).map(({ partNumber, sizeBytes }) => ({
      PartNumber: partNumber,
      Size: sizeBytes,
      ETag: `"${partNumber}"`,
    }));
    sendXml(response, { ListPartsResult: { UploadId: uploadId, Part } });
  }
}

async function sendObject(
  storage: DiskStorage,
  request: Request,
  response: Response,
): Promise<void> {
  const storedType = await storage.getContentType(request.path);
  if (storedType === null) {
    sendError(response, 404, 'NoSuchKey');
    return;
  }
  const disposition = getQueryValue(request, 'response-content-disposition');
  if (disposition) response.setHeader('Content-Disposition', disposition);
  response.setHeader('Content-Type', getQueryValue(request, 'response-content-type') ?? storedType);
  response.sendFile(storage.getObjectPath(request.path), { dotfiles: 'allow' });
}

async function handleObjectRequest(
  storage: DiskStorage,
  request: Request,
  response: Response,
): Promise<void> {
  const contentType = request.get('content-type') ?? 'application/octet-stream';
  if (request.method === 'PUT') {
    await storage.writeObject(request.path, contentType, request);
    response.end();
  } else if (request.method === 'POST') {
    const UploadId = await storage.createUpload(contentType);
    sendXml(response, { InitiateMultipartUploadResult: { UploadId } });
  } else if (request.method === 'DELETE') {
    await storage.deleteObject(request.path);
    response.status(204).end();
  } else if ('uploads' in request.query) {
    const Upload = (await storage.listUploadIds()).map((UploadId) => ({ UploadId }));
    sendXml(response, { ListMultipartUploadsResult: { IsTruncated: false, Upload } });
  } else {
    await sendObject(storage, request, response);
  }
}

/** A client that drops its connection is routine, so Express's stack trace is left out. */
function handleError(error: Error, request: Request, _: Response, next: NextFunction): void {
  if (!request.socket.destroyed) next(error);
}

export async function startDevBucket({
  host,
  port,
  directory,
}: DevBucketOptions): Promise<DevBucket> {
  await mkdir(directory, { recursive: true });
  const storage = new DiskStorage(directory);

  const app = express();
  app.use(async (request, response) => {
    response.set(CORS_HEADERS);
    const uploadId = getQueryValue(request, 'uploadId');
    if (request.method === 'OPTIONS') {
      response.status(204).end();
    } else if (!(await hasValidSignature(request))) {
      sendError(response, 403, 'AccessDenied');
    } else if (uploadId === undefined) {
      await handleObjectRequest(storage, request, response);
    } else {
      await handleUploadRequest(storage, uploadId, request, response);
    }
  });
  app.use(handleError);

  const server = createServer(app).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
