import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Only the React Native build of the SDK exports this function, and the typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
