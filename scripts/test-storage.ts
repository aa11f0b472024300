/** Runs the storage contract suite against a temporary SeaweedFS server on loopback. */
import { AwsClient } from 'aws4fetch';
import { spawnSync } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pRetry from 'p-retry';

import { LOOPBACK_HOST, readDevAddresses } from '../dev/addresses';
import { DEV_BUCKET_CREDENTIALS, getDevBucketConfig } from '../dev/bucket/dev-bucket-config';
import { BUILD_DIRECTORY } from './lib/paths';
import { runCommand } from './lib/run-command';
import { runScript } from './lib/run-script';
import { startServerProcess } from './lib/server-process';

const CONTRACT_SUITE_PATH = 'functions/src/media/s3-media-store.test.ts';
// Each component also listens for gRPC, 10,000 ports higher.
const BASE_PORTS = { master: 8_120, volume: 8_121, filer: 8_122, s3: 8_123 };

const { accessKeyId, secretAccessKey } = DEV_BUCKET_CREDENTIALS;
const IDENTITY = {
  name: 'briefcast',
  credentials: [{ accessKey: accessKeyId, secretKey: secretAccessKey }],
  actions: ['Admin', 'Read', 'Write', 'List'],
};

/** Resolves with the origin of the S3 API. */
async function startSeaweedFs(command: string, portOffset: number): Promise<string> {
  const directory = path.join(BUILD_DIRECTORY, 'seaweedfs', String(portOffset));
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [IDENTITY] }));

  await startServerProcess({
    name: 'SeaweedFS',
    command,
    args: [
      'server',
      '-dir=.',
      `-ip=${LOOPBACK_HOST}`,
      `-ip.bind=${LOOPBACK_HOST}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-volume.preStopSeconds=0',
      '-s3',
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
      ...Object.entries(BASE_PORTS).map(([name, port]) => `-${name}.port=${port + portOffset}`),
    ],
    workingDirectory: directory,
    variables: {},
    logPath: path.join(directory, 'seaweedfs.log'),
    readyPattern: /Start Seaweed S3 API Server/,
  });
  return `http://${LOOPBACK_HOST}:${BASE_PORTS.s3 + portOffset}`;
}

async function createBucket(origin: string): Promise<void> {
  const client = new AwsClient({ ...DEV_BUCKET_CREDENTIALS, service: 's3' });
  const response = await client.fetch(getDevBucketConfig(origin).bucketUrl, { method: 'PUT' });
  if (!response.ok) throw new Error(`Creating the bucket returned ${response.status}.`);
}

runScript(async () => {
  const command = process.env.WEED_PATH ?? 'weed';
  if (spawnSync(command, ['help']).error) {
    throw new Error('Install SeaweedFS, or set WEED_PATH to its "weed" executable.');
  }
  const origin = await startSeaweedFs(command, readDevAddresses().portOffset);
  // The server logs its start shortly before it accepts connections.
  await pRetry(() => createBucket(origin), { retries: 4 });
  return runCommand('jest', [CONTRACT_SUITE_PATH], { BRIEFCAST_STORAGE_ORIGIN: origin });
});
