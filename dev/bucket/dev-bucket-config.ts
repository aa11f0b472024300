import type { S3Config } from '../../functions/src/media/s3-media-store';

const DEV_BUCKET_NAME = 'briefcast';

export const DEV_BUCKET_CREDENTIALS = {
  region: 'us-east-1',
  accessKeyId: 'dev-access-key',
  secretAccessKey: 'dev-secret-key',
};

export function getDevBucketConfig(origin: string): S3Config {
  return { ...DEV_BUCKET_CREDENTIALS, bucketUrl: `${origin}/${DEV_BUCKET_NAME}` };
}
