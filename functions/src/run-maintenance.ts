import pMap from 'p-map';

import { resumeAccountDeletions } from './accounts/resume-account-deletions';
import { retryFileRemovals } from './media/media-files';
import type { ServerContext } from './server-context';
import { purgeUnsentVideos } from './videos/purge-unsent-videos';

const JOBS = [purgeUnsentVideos, retryFileRemovals, resumeAccountDeletions];

/** Runs every job to its end, and then rejects if any of them failed. */
export async function runMaintenance(context: ServerContext): Promise<void> {
  await pMap(JOBS, (runJob) => runJob(context), { stopOnError: false });
}
