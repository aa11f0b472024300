import type { Services } from './services';

type RegistrationServices = Pick<Services, 'backend' | 'pushService' | 'storage'>;

/** Holds the token for as long as this device may still receive the account's pushes. */
const TOKEN_STORAGE_KEY = 'push-token';
const UNREGISTER_TIMEOUT_MS = 2_000;

/** Asks for permission if it is undetermined, then gives the token to the signed-in account. */
export async function registerDevice({
  backend,
  pushService,
  storage,
}: RegistrationServices): Promise<'registered' | 'denied'> {
  const registration = await pushService.register();
  if (!registration) {
    return 'denied';
  }
  await storage.setItem(TOKEN_STORAGE_KEY, registration.token);
  await backend.callFunction('registerPushToken', registration);
  return 'registered';
}

async function removeToken({ backend, pushService, storage }: RegistrationServices): Promise<void> {
  const token = await storage.getItem(TOKEN_STORAGE_KEY);
  if (token === null) {
    return;
  }
  const removals = [pushService.unregister().then(() => storage.removeItem(TOKEN_STORAGE_KEY))];
  if (backend.auth.currentUser) {
    removals.push(backend.callFunction('unregisterPushToken', { token }));
  }
  // Either removal stops the pushes. Android's needs a connection, so the token stays stored until
  // it succeeds, and a later call repeats it.
  await Promise.allSettled(removals);
}

/** Stops pushes to this device. Resolves within UNREGISTER_TIMEOUT_MS, also when offline. */
export async function unregisterDevice(services: RegistrationServices): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, UNREGISTER_TIMEOUT_MS);
  });
  await Promise.race([removeToken(services), timeout]);
  clearTimeout(timer);
}
