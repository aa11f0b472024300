import { AppState } from 'react-native';

import { addTestCleanup } from './cleanup';

/** Moves the app to `appState`. React Native's Jest preset records the listeners but calls none. */
export function setAppState(appState) {
  const previousState = AppState.currentState;
  addTestCleanup(() => (AppState.currentState = previousState));
  AppState.currentState = appState;
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([eventName, listener], index) => {
    if (eventName === 'change' && results[index].value.remove.mock.calls.length === 0) {
      listener(appState);
    }
  });
}
