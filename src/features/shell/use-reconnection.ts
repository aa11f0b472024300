import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect } from 'react';

import { useLiveQueryRegistry } from '@/hooks/use-live-query';
import { useIsOnline } from '@/hooks/use-network-state';
import { useServices } from '@/hooks/use-services';

/**
 * Tells react-query and Firestore the phone's network state, which neither can see. Firestore would
 * otherwise wait out a backoff of up to a minute after the connection returns.
 */
export function useReconnection(): void {
  const { firestore } = useServices().backend;
  const registry = useLiveQueryRegistry();
  const isOnline = useIsOnline();

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (isOnline) {
      void enableNetwork(firestore);
      registry.restartFailed();
    } else {
      void disableNetwork(firestore);
    }
  }, [firestore, registry, isOnline]);
}
