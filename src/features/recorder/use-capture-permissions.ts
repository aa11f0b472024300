import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';
import type { CapturePermissions } from '@/services/camera-service';

interface CapturePermissionState {
  /** Null until the member has answered the system's prompts. */
  permissions: CapturePermissions | null;
  requestPermissions(): void;
}

function isUndetermined({ camera, microphone }: CapturePermissions): boolean {
  return camera.status === 'undetermined' || microphone.status === 'undetermined';
}

export function areBothGranted({ camera, microphone }: CapturePermissions): boolean {
  return camera.status === 'granted' && microphone.status === 'granted';
}

/** Asks on first use, and checks again whenever the app returns from Settings. */
export function useCapturePermissions(): CapturePermissionState {
  const { camera } = useServices();
  const [permissions, setPermissions] = useState<CapturePermissions | null>(null);

  useEffect(() => {
    void camera
      .getPermissions()
      .then((current) => (isUndetermined(current) ? camera.requestPermissions() : current))
      .then(setPermissions);

    // The app also becomes active between the two prompts, while one is still undetermined.
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState !== 'active') return;
      const current = await camera.getPermissions();
      if (!isUndetermined(current)) setPermissions(current);
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    permissions,
    requestPermissions: () => void camera.requestPermissions().then(setPermissions),
  };
}
