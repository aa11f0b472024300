import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState as ExpoNetworkState,
} from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor, NetworkState } from '@/services/network-monitor';

export function createExpoNetworkMonitor(): NetworkMonitor {
  // Online until the first reading, so that the Offline banner does not flash at each launch.
  const store = createStore<NetworkState>(() => ({ isOnline: true, isWifi: false }));
  let eventCount = 0;

  // `isInternetReachable` is ignored: iOS only repeats `isConnected`, and Android reports false on
  // any network that blocks its connectivity check, even if the backend is reachable.
  function applyState({ isConnected, type }: ExpoNetworkState): void {
    const next = { isOnline: isConnected !== false, isWifi: type === NetworkStateType.WIFI };
    const current = store.getState();
    if (next.isOnline !== current.isOnline || next.isWifi !== current.isWifi) {
      store.setState(next);
    }
  }

  function refreshState(): void {
    const eventCountAtStart = eventCount;
    getNetworkStateAsync().then(
      (state) => {
        if (eventCount === eventCountAtStart) applyState(state);
      },
      (error: unknown) => console.warn('Reading the network state failed.', error),
    );
  }

  addNetworkStateListener((state) => {
    eventCount += 1;
    applyState(state);
  });
  // Android reports no connection while Doze or Data Saver blocks a background app, and
  // expo-network emits no event when the block ends.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshState();
  });
  refreshState();

  return { getState: store.getState, subscribe: store.subscribe };
}
