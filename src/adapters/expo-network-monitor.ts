import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState as ExpoNetworkState,
} from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor, NetworkState } from '@/services/network-monitor';

export function createExpoNetworkMonitor(): NetworkMonitor {
  // Online until the first reading, so that the Offline banner does not flash at each launch.
  const store = createStore<NetworkState>(() => ({ isOnline: true, isWifi: false }));
  let hasReceivedEvent = false;

  // `isInternetReachable` is ignored: iOS only repeats `isConnected`, and Android reports false on
  // any network that blocks its connectivity check, even if the backend is reachable.
  function applyState({ isConnected, type }: ExpoNetworkState): void {
    const next = { isOnline: isConnected !== false, isWifi: type === NetworkStateType.WIFI };
    const current = store.getState();
    if (next.isOnline !== current.isOnline || next.isWifi !== current.isWifi) {
      store.setState(next);
    }
  }

  addNetworkStateListener((state) => {
    hasReceivedEvent = true;
    applyState(state);
  });
  getNetworkStateAsync().then(
    (state) => {
      if (!hasReceivedEvent) applyState(state);
    },
    (error: unknown) => console.warn('Reading the initial network state failed.', error),
  );

  return { getState: store.getState, subscribe: store.subscribe };
}
