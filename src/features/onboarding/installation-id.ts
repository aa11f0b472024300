import type { Services } from '@/services/services';

const STORAGE_KEY = 'installationId';

/** A random id that the server counts wrong invite codes against. */
export async function getInstallationId({ storage, createUuid }: Services): Promise<string> {
  const storedId = await storage.getItem(STORAGE_KEY);
  if (storedId) return storedId;
  const installationId = createUuid();
  await storage.setItem(STORAGE_KEY, installationId);
  return installationId;
}
