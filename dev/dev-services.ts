import { createBucketMediaStore } from '@/adapters/bucket-media-store';
import type { AppConfig, Services } from '@/services/services';

import { getFunctionUrl, type DevAddresses } from './addresses';
import { addAirplaneMode, type AirplaneMode } from './fakes/airplane-mode';
import { createFakeMediaStore, type FakeMediaStore } from './fakes/fake-media-store';

export interface DevServices extends Services {
  mediaStore: FakeMediaStore;
  airplaneMode: AirplaneMode;
}

export function createDevConfig(addresses: DevAddresses): AppConfig {
  return {
    version: 'development',
    shareBaseUrl: getFunctionUrl(addresses, 'share'),
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  };
}

/** Adds airplane mode, and the fake MediaStore in front of the real one. */
export function createDevServices(deviceServices: Omit<Services, 'mediaStore'>): DevServices {
  const connectedServices = addAirplaneMode(deviceServices);
  const { backend, fileStore } = connectedServices;
  const remoteStore = createBucketMediaStore({ callFunction: backend.callFunction, fileStore });
  return {
    ...deviceServices,
    ...connectedServices,
    mediaStore: createFakeMediaStore({ fileStore, remoteStore }),
  };
}
