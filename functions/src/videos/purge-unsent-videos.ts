import pMap from 'p-map';

import type { VideoStatus } from '@domain/documents';
import { DAY_MS, UNSENT_UPLOAD_LIFETIME_DAYS } from '@domain/limits';

import type { ServerContext } from '../server-context';
import { eraseUnsentVideo } from './erase-video';

const UNDELETED_STATUSES: VideoStatus[] = ['uploading', 'processing', 'ready', 'failed'];
const BATCH_SIZE = 2_000;
const CONCURRENCY = 8;

/** Erases one batch; the next run takes the rest. */
export async function purgeUnsentVideos(context: ServerContext): Promise<void> {
  const snapshot = await context.collections.videos
    .where('sent_at', '==', null)
    .where('status', 'in', UNDELETED_STATUSES)
    .where('created_at', '<', context.getTimeMs() - UNSENT_UPLOAD_LIFETIME_DAYS * DAY_MS)
    .limit(BATCH_SIZE)
    .select()
    .get();
  await pMap(snapshot.docs, ({ id }) => eraseUnsentVideo(context, id, 'uploadExpired'), {
    concurrency: CONCURRENCY,
    stopOnError: false,
  });
}
