import { AwsV4Signer } from 'aws4fetch';
import { parseISO } from 'date-fns/parseISO';
import type { Request } from 'express';

import { DEV_BUCKET_CREDENTIALS } from './dev-bucket-config';

const AUTHORIZATION_PATTERN = /SignedHeaders=([^,]+), ?Signature=(\w+)$/;

/** Signs the request again as it arrived, so a changed URL, method or length does not match. */
export async function hasValidSignature(request: Request): Promise<boolean> {
  const url = new URL(request.originalUrl, `http://${request.get('host')}`);
  const query = url.searchParams;
  const isPresigned = query.has('X-Amz-Signature');
  const [signedHeaders, signature] = isPresigned
    ? [query.get('X-Amz-SignedHeaders'), query.get('X-Amz-Signature')]
    : (AUTHORIZATION_PATTERN.exec(request.get('authorization') ?? '')?.slice(1) ?? []);
  const datetime = query.get('X-Amz-Date') ?? request.get('x-amz-date');
  if (!signedHeaders || !datetime) return false;

  const expiresAtMs = parseISO(datetime).getTime() + Number(query.get('X-Amz-Expires')) * 1000;
  if (isPresigned && Date.now() > expiresAtMs) return false;

  query.delete('X-Amz-Signature');
  const signer = new AwsV4Signer({
    ...DEV_BUCKET_CREDENTIALS,
    service: 's3',
    method: request.method,
    url: url.href,
    headers: signedHeaders
      .split(';')
      .map((name): [string, string] => [name, request.get(name) ?? '']),
    datetime,
    signQuery: isPresigned,
    allHeaders: true,
  });
  return signature === (await signer.signature());
}
