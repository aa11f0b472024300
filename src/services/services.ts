import type { Backend } from './backend';
import type { CameraService } from './camera-service';
import type { FileStore } from './file-store';
import type { MediaLibrary } from './media-library';
import type { MediaStore } from './media-store';
import type { NetworkMonitor } from './network-monitor';
import type { Pickers } from './pickers';
import type { PushService } from './push-service';
import type { VideoEditor } from './video-editor';

export interface AppConfig {
  version: string;
  /** A share link is this address, a slash and the token. */
  shareBaseUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Everything that an entry point hands to `createApp`. */
export interface Services {
  config: AppConfig;
  backend: Backend;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  fileStore: FileStore;
  mediaStore: MediaStore;
  pushService: PushService;
  camera: CameraService;
  videoEditor: VideoEditor;
  pickers: Pickers;
  mediaLibrary: MediaLibrary;
  createUuid(): string;
}
