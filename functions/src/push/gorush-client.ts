/** A client for gorush's `POST /api/push`. */
import { z } from 'zod';

import { ANDROID_CHANNEL_ID, type PushPayload, type PushRegistration } from '@domain/push';
import { countCodePoints, truncateToCodePoints } from '@domain/text';

export interface GorushConfig {
  /** The gateway's origin, with any path prefix. Empty means that there are no pushes. */
  gatewayUrl: string;
  /** One of the gateway's `api.auth.tokens`. */
  gatewaySecret: string;
  iosBundleId: string;
  timeoutMs?: number;
}

export interface DevicePush {
  registration: PushRegistration;
  payload: PushPayload;
}

/** gorush's default `core.max_notification`. */
export const MAX_GORUSH_BATCH_SIZE = 100;

// The sender's reply waits for the gateway, because an instance gets no CPU once it has replied.
const DEFAULT_TIMEOUT_MS = 2_000;
// APNs and FCM accept 4,096 bytes, and one code point takes up to 6 bytes in JSON.
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 240;
const PLATFORM_CODES = { ios: 1, android: 2 } as const;

const responseSchema = z.object({
  logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string() })),
});

function addEllipsisIfTruncated(text: string, maxLength: number): string {
  return countCodePoints(text) > maxLength ? `${truncateToCodePoints(text, maxLength - 1)}…` : text;
}

function buildNotification({ registration, payload }: DevicePush, iosBundleId: string): object {
  return {
    tokens: [registration.token],
    platform: PLATFORM_CODES[registration.platform],
    title: addEllipsisIfTruncated(payload.title, MAX_TITLE_LENGTH),
    message: addEllipsisIfTruncated(payload.body, MAX_BODY_LENGTH),
    sound: 'default',
    priority: 'high',
    // expo-notifications reads a notification's data from the key `body`.
    data: { body: payload.target },
    // On Android, `topic` would broadcast to an FCM topic.
    ...(registration.platform === 'ios'
      ? { topic: iosBundleId }
      : { android: { notification: { channel_id: ANDROID_CHANNEL_ID } } }),
  };
}

/** Returns, for each push, the error of APNs or FCM, or null. gorush answers 200 either way. */
export async function postNotifications(
  { gatewayUrl, gatewaySecret, iosBundleId, timeoutMs = DEFAULT_TIMEOUT_MS }: GorushConfig,
  pushes: readonly DevicePush[],
): Promise<(string | null)[]> {
  // gorush masks tokens in its logs by default, so results are matched by `notif_id`.
  const notifications = pushes.map((push, index) => ({
    ...buildNotification(push, iosBundleId),
    notif_id: String(index),
  }));
  const response = await fetch(`${gatewayUrl.replace(/\/$/, '')}/api/push`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${gatewaySecret}` },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`The push gateway answered ${response.status}: ${responseText.slice(0, 200)}`);
  }
  const { logs } = responseSchema.parse(JSON.parse(responseText));
  const errorsById = new Map(logs.map((entry) => [entry.notif_id, entry.error]));
  return notifications.map(({ notif_id }) => errorsById.get(notif_id) ?? null);
}
