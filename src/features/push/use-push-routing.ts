import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { PushTarget } from '@domain/push';

import { useAccountSession } from '@/hooks/use-account-session';
import { useServices } from '@/hooks/use-services';

function getTargetPath(target: PushTarget): `/videos/${string}` | `/conversations/${string}` {
  return target.type === 'video'
    ? `/videos/${target.videoId}`
    : `/conversations/${target.senderId}`;
}

/** Opens a tapped notification, and hides the banner for what is already on screen. */
export function usePushRouting(): void {
  const { pushService } = useServices();
  const { memberId } = useAccountSession();
  const router = useRouter();
  const pathname = usePathname();

  function isRelevant(target: PushTarget): boolean {
    return target.recipientId === memberId && getTargetPath(target) !== pathname;
  }

  // A banner's sound would be recorded into the video.
  const shouldShowBanner = useEffectEvent(
    (target: PushTarget) => isRelevant(target) && pathname !== '/record',
  );
  const openTarget = useEffectEvent((target: PushTarget) => {
    if (isRelevant(target)) {
      router.push(getTargetPath(target));
    }
  });

  useEffect(() => pushService.onReceive(({ target }) => shouldShowBanner(target)), [pushService]);
  useEffect(() => pushService.onOpen((target) => openTarget(target)), [pushService]);
}
