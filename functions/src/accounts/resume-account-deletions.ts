import pMap from 'p-map';

import type { ServerContext } from '../server-context';
import { eraseAccount } from './erase-account';

/** Finishes interrupted deletions. One that fails again does not hold up the others. */
export async function resumeAccountDeletions(context: ServerContext): Promise<void> {
  const { docs } = await context.collections.members.where('status', '==', 'deleting').get();
  await pMap(docs, ({ id }) => eraseAccount(context, id), { concurrency: 2, stopOnError: false });
}
