import { useSyncExternalStore } from 'react';

import type { NetworkState } from '@/services/network-monitor';

import { useServices } from './use-services';

export function useNetworkState(): NetworkState {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.getState);
}

export function useIsOnline(): boolean {
  return useNetworkState().isOnline;
}
