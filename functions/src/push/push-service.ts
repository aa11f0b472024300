import type { PushPayload } from '@domain/push';

/** The server half of PushService. */
export interface PushService {
  /** Sends to the member's device if it is registered and their settings allow `payload`. */
  send(memberId: string, payload: PushPayload): Promise<void>;
}
