import { MEGABYTE } from '@domain/limits';
import { Refusal } from '@domain/refusals';

import type { FileStore } from '../file-store';

/** Room for a full recording, its trimmed copy, and the 50 MB below which CameraX stops. */
const MIN_FREE_BYTES = 80 * MEGABYTE;

export const STORAGE_FULL_MESSAGE = 'Your phone is out of storage. Free up space, then try again.';

export async function isStorageFull(fileStore: FileStore): Promise<boolean> {
  return (await fileStore.getFreeBytes()) < MIN_FREE_BYTES;
}

/**
 * Returns the text for a failed operation on local media. The native modules report a full disk
 * as an unspecific error, so the free space is checked before `fallbackMessage` is used.
 */
export async function getDeviceFailureMessage(
  fileStore: FileStore,
  error: unknown,
  fallbackMessage: string,
): Promise<string> {
  if (error instanceof Refusal) return error.message;
  return (await isStorageFull(fileStore)) ? STORAGE_FULL_MESSAGE : fallbackMessage;
}
