import { getReactNativePersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { readDevAddresses } from '../../dev/addresses';
import { createDevConfig, createDevServices, type DevServices } from '../../dev/dev-services';
import { createEmulatorBackend } from '../../dev/emulator-backend';
import { createConstantNetwork } from '../../dev/fakes/constant-network';
import { createFakeMediaLibrary, type FakeMediaLibrary } from '../../dev/fakes/fake-media-library';
import { createFakePushService, type FakePushService } from '../../dev/fakes/fake-push-service';
import { createFakeVideoEditor, type FakeVideoEditor } from '../../dev/fakes/fake-video-editor';
import { createNodeFileStore, type NodeFileStore } from '../../dev/fakes/node-file-store';
import { createSampleCamera, type SampleCamera } from '../../dev/fakes/sample-camera';
import { getSamplePath } from '../../dev/samples/sample-path';
import { addFileCleanup, addTestCleanup } from './cleanup';
import { createFakePickers, type FakePickers } from './fake-pickers';
import { createMemoryStorage, type MemoryStorage } from './memory-storage';
import { enableStreamRecovery } from './stream-recovery';
import { closeBackend } from './test-backend';

/** A phone. Its storage, files and settings outlast a restart of the app. */
export interface TestDevice {
  storage: MemoryStorage;
  fileStore: NodeFileStore;
  camera: SampleCamera;
  videoEditor: FakeVideoEditor;
  pickers: FakePickers;
  pushService: FakePushService;
  mediaLibrary: FakeMediaLibrary;
  /** The services of the app's current process. */
  services: DevServices;
  setAirplaneMode(isEnabled: boolean): void;
  /** Ends the app's process and replaces `services` with those of a new one. */
  restartProcess(): Promise<void>;
}

/** On Wi-Fi the app prefetches unread videos, so the default is a mobile connection. */
export function createTestDevice({ isWifi = false } = {}): TestDevice {
  const addresses = readDevAddresses();
  const deviceId = randomUUID();
  const directory = mkdtempSync(path.join(tmpdir(), 'briefcast-device-'));
  const fileStore = createNodeFileStore(path.join(directory, 'container'));
  const storage = createMemoryStorage();

  async function writeTemporaryFile(bytes: Uint8Array, extension: string): Promise<string> {
    const uri = fileStore.resolveUri('cache', `temporary/${randomUUID()}.${extension}`);
    await mkdir(path.dirname(fileURLToPath(uri)), { recursive: true });
    await writeFile(fileURLToPath(uri), bytes);
    return uri;
  }

  const videoEditor = createFakeVideoEditor({
    writeTemporaryFile,
    readFile: async (uri) => new Uint8Array(await readFile(fileURLToPath(uri))),
    createThumbnail: async () =>
      writeTemporaryFile(await readFile(getSamplePath('camera.jpg')), 'jpg'),
  });
  const sampleUri = pathToFileURL(getSamplePath('camera.mp4')).href;
  const hardware = {
    storage,
    fileStore,
    videoEditor,
    camera: createSampleCamera({ createClip: (endMs) => videoEditor.trim(sampleUri, endMs) }),
    pickers: createFakePickers(writeTemporaryFile),
    pushService: createFakePushService(randomUUID, () => undefined),
    mediaLibrary: createFakeMediaLibrary(),
  };

  function startProcess(): DevServices {
    return createDevServices({
      ...hardware,
      config: createDevConfig(addresses),
      backend: createEmulatorBackend(addresses, getReactNativePersistence(storage), deviceId),
      network: createConstantNetwork({ isWifi }),
      createUuid: randomUUID,
    });
  }

  async function stopProcess({ airplaneMode, backend }: DevServices): Promise<void> {
    airplaneMode.setEnabled(true);
    await closeBackend(backend);
  }

  const device: TestDevice = {
    ...hardware,
    services: startProcess(),
    setAirplaneMode: (isEnabled) => device.services.airplaneMode.setEnabled(isEnabled),
    async restartProcess() {
      const { airplaneMode, mediaStore } = device.services;
      const isAirplaneModeEnabled = airplaneMode.isEnabled();
      await stopProcess(device.services);
      device.services = startProcess();
      device.services.mediaStore.setMode(mediaStore.getMode());
      device.setAirplaneMode(isAirplaneModeEnabled);
    },
  };

  addTestCleanup(() => stopProcess(device.services));
  enableStreamRecovery(() => {
    const { airplaneMode, backend } = device.services;
    return airplaneMode.isEnabled() ? null : backend.firestore;
  });
  addFileCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return device;
}
