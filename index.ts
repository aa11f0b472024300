import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createFirebaseClient } from '@/adapters/firebase-client';
import { createNativeServices } from '@/adapters/native-services';
import { parseReleaseConfig } from '@/adapters/release-config';
import { createApp } from '@/create-app';
import { createBackend } from '@/services/backend';

import { version } from './package.json';

const releaseConfig = parseReleaseConfig(Constants.expoConfig?.extra);

const { auth, firestore, functions } = createFirebaseClient({
  apiKey: releaseConfig.BRIEFCAST_FIREBASE_API_KEY,
  projectId: releaseConfig.BRIEFCAST_FIREBASE_PROJECT_ID,
  appId: releaseConfig.BRIEFCAST_FIREBASE_APP_ID,
});

const services = createNativeServices(
  {
    version,
    shareBaseUrl: releaseConfig.BRIEFCAST_SHARE_BASE_URL,
    termsUrl: releaseConfig.BRIEFCAST_TERMS_URL,
    privacyUrl: releaseConfig.BRIEFCAST_PRIVACY_URL,
  },
  createBackend(auth, firestore, functions),
);

registerRootComponent(createApp(services));
