import * as Notifications from 'expo-notifications';

import {
  ANDROID_CHANNEL_ID,
  pushRegistrationSchema,
  pushTargetSchema,
  type PushRegistration,
  type PushTarget,
} from '@domain/push';

import type { PushPermission, PushService } from '@/services/push-service';

function parseTarget(notification: Notifications.Notification): PushTarget | undefined {
  return pushTargetSchema.safeParse(notification.request.content.data).data;
}

async function getPermission(): Promise<PushPermission> {
  // Android 13 and later report `status: 'denied'` before the first prompt.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestRegistration(): Promise<PushRegistration | null> {
  // Android needs a channel before the prompt; on iOS this call does nothing.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Videos and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
  if ((await getPermission()) === 'undetermined') {
    await Notifications.requestPermissionsAsync();
  }
  if ((await getPermission()) !== 'granted') {
    return null;
  }
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  return pushRegistrationSchema.parse({ token: data, platform: type });
}

async function removeRegistration(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}

const onReceive: PushService['onReceive'] = (listener) => {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const { title, body } = notification.request.content;
      const target = parseTarget(notification);
      const isShown =
        target !== undefined && listener({ title: title ?? '', body: body ?? '', target });
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Android shows no banner for a silent notification.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
};

const onOpen: PushService['onOpen'] = (listener) => {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    // The native module keeps the last tap, which the next subscriber would open again.
    Notifications.clearLastNotificationResponse();
    const target = response && parseTarget(response.notification);
    if (target) {
      listener(target);
    }
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

export function createNotificationsPushService(): PushService {
  return {
    getPermission,
    register: requestRegistration,
    unregister: removeRegistration,
    onReceive,
    onOpen,
  };
}
