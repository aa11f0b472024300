import type { NetworkMonitor, NetworkState } from '@/services/network-monitor';

/** A network that is always online. Airplane mode takes it offline. */
export function createConstantNetwork({ isWifi }: { isWifi: boolean }): NetworkMonitor {
  const state: NetworkState = { isOnline: true, isWifi };
  return { getState: () => state, subscribe: () => () => undefined };
}
