import type { CallFunction } from '@/services/backend';

/** Leaves the upload open. */
export async function uploadParts(
  call: CallFunction,
  key: string,
  bytes: Uint8Array,
): Promise<void> {
  const { missingParts } = await call('startUpload', { key, sizeBytes: bytes.length });
  for (const { url, offset, sizeBytes } of missingParts) {
    const body = new Uint8Array(bytes.subarray(offset, offset + sizeBytes));
    const response = await fetch(url, { method: 'PUT', body });
    if (!response.ok) {
      throw new Error(`The PUT of ${key} at offset ${offset} returned ${response.status}.`);
    }
  }
}

/** Stores `bytes` under `key` through the calls and signed URLs that the app uses. */
export async function uploadMedia(
  call: CallFunction,
  key: string,
  bytes: Uint8Array,
): Promise<void> {
  await uploadParts(call, key, bytes);
  await call('completeUpload', { key });
}
