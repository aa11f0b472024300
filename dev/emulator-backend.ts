import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { createBackend, type Backend } from '@/services/backend';

import { DEV_PROJECT_ID, getOrigin, type DevAddresses } from './addresses';

/** `appName` is part of the key under which `persistence` stores the session. */
export function createEmulatorBackend(
  addresses: DevAddresses,
  persistence: Persistence,
  appName?: string,
): Backend {
  const { host, ports } = addresses;
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, getOrigin(addresses, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return createBackend(auth, firestore, functions);
}
