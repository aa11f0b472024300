import { onLog } from 'firebase/app';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { addTestCleanup } from './cleanup';

// The emulator sometimes corrupts a gRPC listen stream (firebase/firebase-tools#8654). The SDK reads
// that as an exhausted quota and waits a minute. Phones use WebChannel, so only tests meet this.
const CORRUPTED_STREAM_MESSAGE = 'Received message larger than max';

const onlineClientGetters = new Set<() => Firestore | null>();

async function reconnectClient(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

// The log does not say which client failed, so every client that is online reconnects.
onLog(
  ({ message }) => {
    if (!message.includes(CORRUPTED_STREAM_MESSAGE)) return;
    for (const getOnlineClient of onlineClientGetters) {
      const firestore = getOnlineClient();
      if (firestore) void reconnectClient(firestore);
    }
  },
  { level: 'error' },
);

/** Until the test ends, reconnects the client at once if the emulator corrupts its stream. */
export function enableStreamRecovery(getOnlineClient: () => Firestore | null): void {
  onlineClientGetters.add(getOnlineClient);
  addTestCleanup(async () => onlineClientGetters.delete(getOnlineClient));
}
