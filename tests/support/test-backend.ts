import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { terminate } from 'firebase/firestore';

import type { Backend } from '@/services/backend';

import { readDevAddresses } from '../../dev/addresses';
import { createEmulatorBackend } from '../../dev/emulator-backend';
import type { DevUser } from '../../dev/server/member-factory';
import { addTestCleanup } from './cleanup';
import { enableStreamRecovery } from './stream-recovery';

export async function closeBackend({ firestore }: Backend): Promise<void> {
  await terminate(firestore);
  await deleteApp(firestore.app);
}

/** The app's Backend on the emulators, signed in as `user` if given. It closes after the test. */
export async function createTestBackend(user?: DevUser): Promise<Backend> {
  const backend = createEmulatorBackend(
    readDevAddresses(),
    inMemoryPersistence,
    crypto.randomUUID(),
  );
  addTestCleanup(() => closeBackend(backend));
  enableStreamRecovery(() => backend.firestore);
  if (user) await signInWithEmailAndPassword(backend.auth, user.email, user.password);
  return backend;
}
