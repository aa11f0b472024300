/** The production entry point. */
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { createCollections } from './collections';
import { createFunctions } from './create-functions';
import { parseDeployConfig } from './deploy-config';
import { createS3MediaStore } from './media/s3-media-store';
import { createGorushPushService } from './push/gorush-push-service';
import type { ServerContext } from './server-context';

const shareBaseUrl = defineString('SHARE_BASE_URL');
const bucketUrl = defineString('MEDIA_BUCKET_URL');
const bucketRegion = defineString('MEDIA_BUCKET_REGION', { default: 'us-east-1' });
const accessKeyId = defineString('MEDIA_ACCESS_KEY_ID');
const secretAccessKey = defineSecret('MEDIA_SECRET_ACCESS_KEY');
const gatewayUrl = defineString('PUSH_GATEWAY_URL', { default: '' });
const gatewaySecret = defineSecret('PUSH_GATEWAY_SECRET');
const iosBundleId = defineString('IOS_BUNDLE_ID');
const minInstances = defineInt('MIN_INSTANCES', { default: 1 });

function createProductionContext(): ServerContext {
  const config = parseDeployConfig({
    SHARE_BASE_URL: shareBaseUrl.value(),
    MEDIA_BUCKET_URL: bucketUrl.value(),
    MEDIA_BUCKET_REGION: bucketRegion.value(),
    MEDIA_ACCESS_KEY_ID: accessKeyId.value(),
    MEDIA_SECRET_ACCESS_KEY: secretAccessKey.value(),
    PUSH_GATEWAY_URL: gatewayUrl.value(),
    PUSH_GATEWAY_SECRET: gatewaySecret.value(),
    IOS_BUNDLE_ID: iosBundleId.value(),
  });
  const app = initializeApp();
  const firestore = getFirestore(app);
  return {
    auth: getAuth(app),
    firestore,
    collections: createCollections(firestore),
    mediaStore: createS3MediaStore({
      bucketUrl: config.MEDIA_BUCKET_URL,
      region: config.MEDIA_BUCKET_REGION,
      accessKeyId: config.MEDIA_ACCESS_KEY_ID,
      secretAccessKey: config.MEDIA_SECRET_ACCESS_KEY,
    }),
    pushService: createGorushPushService({
      firestore,
      gatewayUrl: config.PUSH_GATEWAY_URL,
      gatewaySecret: config.PUSH_GATEWAY_SECRET,
      iosBundleId: config.IOS_BUNDLE_ID,
    }),
    shareBaseUrl: config.SHARE_BASE_URL,
    getTimeMs: Date.now,
  };
}

setGlobalOptions({ secrets: [secretAccessKey, gatewaySecret] });

let context: ServerContext | undefined;

export = createFunctions(() => (context ??= createProductionContext()), { minInstances });
