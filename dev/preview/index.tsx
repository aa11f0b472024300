import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';

import { DevOverlay } from '../dev-overlay';
import { createPreviewDevice } from './preview-device';

/** On a phone a multiline TextInput grows with its text; a textarea has a fixed number of rows. */
function enableTextareaAutoSize(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}

async function startPreview(): Promise<void> {
  enableTextareaAutoSize();
  const device = createPreviewDevice();
  globalThis.previewDevice = device;
  await globalThis.preparePreviewDevice?.(device);
  registerRootComponent(createApp(device, <DevOverlay services={device} />));
}

void startPreview();
