/** Sends each file of `DIRECTORY/manifest.json` through the real upload and send path. */
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import type { CallFunction } from '@/services/backend';
import type { AttachmentInput } from '@domain/attachments';
import { getAttachmentKey, getSourceKey } from '@domain/media-keys';
import { Refusal } from '@domain/refusals';

import { selectTestAddresses } from '../dev/addresses';
import { getSamplePath } from '../dev/samples/sample-path';
import { createDevServer, type DevServer } from '../dev/server/dev-server';
import { createMember } from '../dev/server/member-factory';
import { uploadMedia } from '../dev/upload-media';
import { startEmulators } from './lib/emulators';
import { addCleanup, runScript } from './lib/run-script';

const manifestSchema = z.array(
  z.object({
    file: z.string(),
    kind: z.enum(['video', 'image', 'document']),
    expected: z.enum(['accepted', 'refused']).optional(),
  }),
);
type ManifestEntry = z.infer<typeof manifestSchema>[number];

interface FileResult {
  file: string;
  result: 'accepted' | 'refused';
  message: string | null;
  /** The duration that the server measured, for an accepted video. */
  duration_ms: number | null;
}

/** Returns the video's duration. An image or a document is attached to a sample clip. */
async function sendFile(
  call: CallFunction,
  { ownerId, recipientId }: { ownerId: string; recipientId: string },
  { file, kind }: ManifestEntry,
  bytes: Buffer,
): Promise<number> {
  const videoId = randomUUID();
  const video = { ownerId, videoId };
  const clip = kind === 'video' ? bytes : await readFile(getSamplePath('daniel.mp4'));
  await uploadMedia(call, getSourceKey(video), clip);
  const { durationMs } = await call('processVideo', { videoId, kind: 'message' });

  const attachments: AttachmentInput[] = [];
  if (kind !== 'video') {
    const attachment = { type: kind, id: randomUUID(), fileName: path.basename(file) };
    const key = getAttachmentKey(video, attachment);
    await uploadMedia(call, key, bytes);
    await call('verifyAttachment', { key, fileName: attachment.fileName });
    attachments.push(attachment);
  }
  await call('sendVideo', {
    videoId,
    content: { title: 'File check', body: '', attachments },
    recipientIds: [recipientId],
    hasShareLink: false,
    replyTo: null,
  });
  return durationMs;
}

async function checkFile(
  server: DevServer,
  directory: string,
  entry: ManifestEntry,
): Promise<FileResult> {
  const { file, kind } = entry;
  const bytes = await readFile(path.join(directory, file));
  // New members keep a long manifest within the rate limits.
  const [owner, recipient] = await Promise.all([createMember(server), createMember(server)]);
  try {
    const members = { ownerId: owner.id, recipientId: recipient.id };
    const durationMs = await sendFile(server.callAs(owner), members, entry, bytes);
    const duration_ms = kind === 'video' ? durationMs : null;
    return { file, result: 'accepted', message: null, duration_ms };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { file, result: 'refused', message: error.message, duration_ms: null };
  }
}

runScript(async () => {
  const directory = process.argv[2];
  if (!directory) throw new Error('Usage: npm run check:files -- DIRECTORY');
  const manifestText = await readFile(path.join(directory, 'manifest.json'), 'utf8');
  const entries = manifestSchema.parse(JSON.parse(manifestText));

  await startEmulators({ addresses: selectTestAddresses() });
  const server = createDevServer();
  addCleanup(server.close);

  const mismatchedFiles: string[] = [];
  for (const entry of entries) {
    const fileResult = await checkFile(server, directory, entry);
    console.log(JSON.stringify(fileResult));
    if (entry.expected && entry.expected !== fileResult.result) mismatchedFiles.push(entry.file);
  }
  if (mismatchedFiles.length > 0) {
    throw new Error(`The result differs from "expected" for: ${mismatchedFiles.join(', ')}`);
  }
});
