import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { isDevice } from 'expo-device';
import { getReactNativePersistence } from 'firebase/auth';

import { createNativeServices } from '@/adapters/native-services';
import { createApp } from '@/create-app';

import { APP_ADDRESSES } from './app-addresses';
import { DevOverlay } from './dev-overlay';
import { createDevConfig, createDevServices } from './dev-services';
import { createEmulatorBackend } from './emulator-backend';
import { createFakePushService } from './fakes/fake-push-service';
import { createSampleCamera } from './fakes/sample-camera';
import { renderSampleViewfinder, SAMPLE_CLIP } from './fakes/sample-viewfinder';

const backend = createEmulatorBackend(APP_ADDRESSES, getReactNativePersistence(AsyncStorage));
const nativeServices = createNativeServices(createDevConfig(APP_ADDRESSES), backend);

const sampleCamera = createSampleCamera({
  renderViewfinder: renderSampleViewfinder,
  async createClip(durationMs) {
    const { localUri, uri } = await SAMPLE_CLIP.downloadAsync();
    return nativeServices.videoEditor.trim(localUri ?? uri, durationMs);
  },
});

const services = createDevServices({
  ...nativeServices,
  camera: isDevice ? nativeServices.camera : sampleCamera,
  pushService: createFakePushService(randomUUID, console.log),
});

registerRootComponent(createApp(services, <DevOverlay services={services} />));
