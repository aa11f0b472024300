import { onSnapshot, type DocumentReference, type Unsubscribe } from 'firebase/firestore';

import type { LiveQuery } from './live-source';

export function createLiveDocument<Data>(
  reference: DocumentReference<Data>,
): LiveQuery<Data | null> {
  return {
    deniedData: null,
    createSource(observer) {
      let unsubscribe: Unsubscribe | undefined;
      return {
        start() {
          unsubscribe = onSnapshot(
            reference,
            { includeMetadataChanges: true },
            (snapshot) =>
              snapshot.metadata.fromCache
                ? observer.onUnconfirmed()
                : observer.onData(snapshot.data() ?? null),
            observer.onError,
          );
        },
        stop: () => unsubscribe?.(),
      };
    },
  };
}
