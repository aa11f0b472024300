import type { PushPayload, PushTarget } from '@domain/push';

import type { PushPermission, PushService } from '@/services/push-service';

export interface FakePushService extends PushService {
  settings: {
    permission: PushPermission;
    /** What the member chooses in the permission dialog. */
    permissionAnswer: 'granted' | 'denied';
  };
  /** Null while the device is not registered. */
  getToken(): string | null;
  getPromptCount(): number;
  /** Logs the push and emits it on this device. Returns whether the app shows a banner. */
  send(memberId: string, payload: PushPayload): boolean;
  /** Taps a notification. Without a listener, this is the tap that launches the app. */
  open(target: PushTarget): void;
}

export function createFakePushService(
  createToken: () => string,
  log: (message: string) => void,
): FakePushService {
  const settings: FakePushService['settings'] = {
    permission: 'granted',
    permissionAnswer: 'granted',
  };
  const receiveListeners = new Set<(payload: PushPayload) => boolean>();
  const openListeners = new Set<(target: PushTarget) => void>();
  let token: string | null = null;
  let promptCount = 0;
  let launchTarget: PushTarget | null = null;

  return {
    settings,
    getToken: () => token,
    getPromptCount: () => promptCount,
    getPermission: async () => settings.permission,
    async register() {
      if (settings.permission === 'undetermined') {
        promptCount += 1;
        settings.permission = settings.permissionAnswer;
      }
      if (settings.permission === 'denied') return null;
      token ??= createToken();
      return { token, platform: 'ios' };
    },
    async unregister() {
      token = null;
    },
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    onOpen(listener) {
      openListeners.add(listener);
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      return () => openListeners.delete(listener);
    },
    send(memberId, payload) {
      log(`Push to member ${memberId}: ${payload.title}: ${payload.body}`);
      return [...receiveListeners].map((listener) => listener(payload)).includes(true);
    },
    open(target) {
      if (openListeners.size === 0) launchTarget = target;
      openListeners.forEach((listener) => listener(target));
    },
  };
}
