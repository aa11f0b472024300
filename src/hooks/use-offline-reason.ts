import { useIsOnline } from './use-network-state';

/** The `disabledReason` of an action that needs the server, or undefined while online. */
export function useOfflineReason(): string | undefined {
  return useIsOnline() ? undefined : 'Needs a connection';
}
