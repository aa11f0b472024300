import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect } from 'react';

import { useLiveQueryRegistry } from '@/hooks/use-live-query';
import { useIsOnline } from '@/hooks/use-network-state';
import { useServices } from '@/hooks/use-services';

/**
 * Firestore cannot see the phone's network state and would wait out a backoff of up to a minute,
 * so it is switched off and on with the network.
 */
export function useReconnection(): void {
  const { firestore } = useServices().backend;
  const registry = useLiveQueryRegistry();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      void enableNetwork(firestore);
      registry.restartFailed();
    } else {
      void disableNetwork(firestore);
    }
  }, [firestore, registry, isOnline]);
}
