import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToAppState } from '@/utils/app-state';

// At launch the state can be `unknown` although the app is on screen.
function getIsForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsForeground);
}
