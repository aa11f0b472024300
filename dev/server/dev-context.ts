import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createCollections } from '../../functions/src/collections';
import { createS3MediaStore } from '../../functions/src/media/s3-media-store';
import type { ServerContext } from '../../functions/src/server-context';
import { getFunctionUrl, getOrigin, readDevAddresses } from '../addresses';
import { getDevBucketConfig } from '../bucket/dev-bucket-config';
import { createFakePushService, type SentPush } from './fake-push-service';

/** The real services on the emulators and the dev bucket, with the fake PushService. */
export function createDevContext(
  app: App,
  getTimeMs: () => number,
  onPush: (push: SentPush) => void,
): ServerContext {
  const addresses = readDevAddresses();
  const firestore = getFirestore(app);
  const collections = createCollections(firestore);
  return {
    auth: getAuth(app),
    firestore,
    collections,
    mediaStore: createS3MediaStore(getDevBucketConfig(getOrigin(addresses, 'bucket'))),
    pushService: createFakePushService(collections, onPush),
    shareBaseUrl: getFunctionUrl(addresses, 'share'),
    getTimeMs,
  };
}
