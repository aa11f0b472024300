import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Backend } from '@/services/backend';
import type { AppConfig, Services } from '@/services/services';

import { createBucketMediaStore } from './bucket-media-store';
import { expoCameraService } from './expo-camera-service';
import { createExpoFileStore } from './expo-file-store';
import { expoMediaLibrary } from './expo-media-library';
import { createExpoNetworkMonitor } from './expo-network-monitor';
import { expoPickers } from './expo-pickers';
import { nativeVideoEditor } from './native-video-editor';
import { createNotificationsPushService } from './notifications-push-service';

export function createNativeServices(config: AppConfig, backend: Backend): Services {
  const fileStore = createExpoFileStore();
  return {
    config,
    backend,
    storage: AsyncStorage,
    network: createExpoNetworkMonitor(),
    fileStore,
    mediaStore: createBucketMediaStore({ callFunction: backend.callFunction, fileStore }),
    pushService: createNotificationsPushService(),
    camera: expoCameraService,
    videoEditor: nativeVideoEditor,
    pickers: expoPickers,
    mediaLibrary: expoMediaLibrary,
    createUuid: randomUUID,
  };
}
