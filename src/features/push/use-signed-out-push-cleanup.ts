import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-network-state';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { unregisterDevice } from '@/services/device-registration';

/** Stops pushes after a sign-out that was offline or that the server forced. */
export function useSignedOutPushCleanup(): void {
  const services = useServices();
  const isSignedOut = useSession().status === 'signedOut';
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isSignedOut && isOnline) {
      void unregisterDevice(services);
    }
  }, [services, isSignedOut, isOnline]);
}
