import { useEffect, useRef } from 'react';

import { useAccountSession } from '@/hooks/use-account-session';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-network-state';
import { useServices } from '@/hooks/use-services';
import { registerDevice } from '@/services/device-registration';
import type { OutboxItem } from '@/services/outbox/outbox-types';
import type { Services } from '@/services/services';

// Android allows a second prompt after a denial, so the first prompt is recorded.
const PROMPTED_STORAGE_KEY = 'push-prompted';

function isSend({ payload }: OutboxItem): boolean {
  return (
    payload.type === 'message' ||
    (payload.type === 'video' && payload.draft.destination.type !== 'profile')
  );
}

async function promptOnce(services: Services): Promise<void> {
  const { pushService, storage } = services;
  const hasPrompted = (await storage.getItem(PROMPTED_STORAGE_KEY)) !== null;
  if (!hasPrompted && (await pushService.getPermission()) === 'undetermined') {
    await storage.setItem(PROMPTED_STORAGE_KEY, 'true');
    await registerDevice(services);
  }
}

async function registerIfGranted(services: Services): Promise<boolean> {
  const isGranted = (await services.pushService.getPermission()) === 'granted';
  return isGranted && (await registerDevice(services)) === 'registered';
}

function logFailure(error: unknown): void {
  console.warn('Push registration failed; it is repeated on the next foreground', error);
}

/** Asks for permission after the first send, and renews the token once per launch. */
export function useDeviceRegistration(): void {
  const services = useServices();
  const { outbox } = useAccountSession();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isRegistered = useRef(false);

  // Runs on each foreground until it succeeds: permission can be granted in the system settings.
  useEffect(() => {
    if (isOnline && isForeground && !isRegistered.current) {
      registerIfGranted(services).then((result) => (isRegistered.current = result), logFailure);
    }
  }, [services, isOnline, isForeground]);

  useEffect(() => {
    const unsubscribe = outbox.state.subscribe(({ items }, previousState) => {
      if (items.filter(isSend).length > previousState.items.filter(isSend).length) {
        unsubscribe();
        promptOnce(services).catch(logFailure);
      }
    });
    return unsubscribe;
  }, [services, outbox]);
}
