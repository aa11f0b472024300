import type { PushPayload, PushRegistration, PushTarget } from '@domain/push';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The device half of PushService. `send` is the server half, in the functions. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Asks for permission if it is undetermined. Resolves with null if it is denied. */
  register(): Promise<PushRegistration | null>;
  /** Stops pushes to this device and clears its notifications. */
  unregister(): Promise<void>;
  /** Handles pushes in the foreground. `listener` returns whether to show a banner. */
  onReceive(listener: (payload: PushPayload) => boolean): () => void;
  /** Handles taps on notifications, including the tap that launched the app. */
  onOpen(listener: (target: PushTarget) => void): () => void;
}
