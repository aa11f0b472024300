import { signOut } from 'firebase/auth';

import { unregisterDevice } from '@/services/device-registration';

import { useServices } from './use-services';

/** The session provider clears the caches once Auth reports the change. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  return async () => {
    await unregisterDevice(services);
    await signOut(services.backend.auth);
  };
}
