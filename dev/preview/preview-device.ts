import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, type Href } from 'expo-router';
import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { APP_ADDRESSES } from '../app-addresses';
import { createDevConfig, createDevServices, type DevServices } from '../dev-services';
import { createEmulatorBackend } from '../emulator-backend';
import { createConstantNetwork } from '../fakes/constant-network';
import { createFakeMediaLibrary, type FakeMediaLibrary } from '../fakes/fake-media-library';
import { createFakePushService, type FakePushService } from '../fakes/fake-push-service';
import { createFakeVideoEditor, type FakeVideoEditor } from '../fakes/fake-video-editor';
import { createSampleCamera, type SampleCamera } from '../fakes/sample-camera';
import { renderSampleViewfinder, SAMPLE_CLIP } from '../fakes/sample-viewfinder';
import { DEV_PASSWORD } from '../logins';
import { browserFileStore, saveToDownloads } from './browser-file-store';
import { createFileUri, readBlob, writeTemporaryBlob } from './browser-files';
import { createBrowserThumbnail } from './browser-images';
import { browserPickers } from './browser-pickers';

export interface PreviewDevice extends DevServices {
  camera: SampleCamera;
  videoEditor: FakeVideoEditor;
  pushService: FakePushService;
  mediaLibrary: FakeMediaLibrary;
  signIn(email: string): Promise<void>;
  navigate(href: string): void;
}

declare global {
  /** For screenshot scenarios and the browser's console. */
  var previewDevice: PreviewDevice;
  /** A screenshot scenario defines this to set the device up before the app starts. */
  var preparePreviewDevice: ((device: PreviewDevice) => Promise<void>) | undefined;
}

export function createPreviewDevice(): PreviewDevice {
  const backend = createEmulatorBackend(APP_ADDRESSES, browserLocalPersistence);
  const videoEditor = createFakeVideoEditor({
    readFile: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    writeTemporaryFile: (bytes, extension) => writeTemporaryBlob(new Blob([bytes]), extension),
    createThumbnail: createBrowserThumbnail,
  });

  async function createClip(durationMs: number): Promise<string> {
    const sampleUri = createFileUri('cache/camera.mp4');
    await browserFileStore.download(SAMPLE_CLIP.uri, sampleUri);
    return videoEditor.trim(sampleUri, durationMs);
  }

  const fakes = {
    videoEditor,
    camera: createSampleCamera({ createClip, renderViewfinder: renderSampleViewfinder }),
    pushService: createFakePushService(() => crypto.randomUUID(), console.log),
    mediaLibrary: createFakeMediaLibrary(saveToDownloads),
  };
  const services = createDevServices({
    ...fakes,
    backend,
    config: createDevConfig(APP_ADDRESSES),
    storage: AsyncStorage,
    network: createConstantNetwork({ isWifi: true }),
    fileStore: browserFileStore,
    pickers: browserPickers,
    createUuid: () => crypto.randomUUID(),
  });

  return {
    ...services,
    ...fakes,
    async signIn(email) {
      await signInWithEmailAndPassword(backend.auth, email, DEV_PASSWORD);
    },
    navigate: (href) => router.navigate(href as Href),
  };
}
