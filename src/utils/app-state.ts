import { AppState } from 'react-native';

/** Returns a function that ends the subscription. */
export function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
