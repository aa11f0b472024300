import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';

import { DevOverlay } from '../dev-overlay';
import { createPreviewDevice } from './preview-device';

async function startPreview(): Promise<void> {
  const device = createPreviewDevice();
  globalThis.previewDevice = device;
  await globalThis.preparePreviewDevice?.(device);
  registerRootComponent(createApp(device, <DevOverlay services={device} />));
}

void startPreview();
