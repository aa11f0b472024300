import { createRefusal } from '@domain/refusals';

/** Turns a failed write, which usually means a full disk, into a Refusal that the member sees. */
export async function runDeviceWrite(write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (cause) {
    throw Object.assign(createRefusal('deviceWriteFailed'), { cause });
  }
}

/** For a step whose failure loses nothing, because a later launch or the server repeats it. */
export async function logIfRejected(description: string, step: Promise<unknown>): Promise<void> {
  try {
    await step;
  } catch (error) {
    console.warn(`${description} failed.`, error);
  }
}
