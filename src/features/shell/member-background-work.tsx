import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { OutboxEventNotices } from '@/components/outbox-event-notices';
import { VideoCacheSync } from '@/features/inbox/video-cache-sync';
import { PushCoordinator } from '@/features/push/push-coordinator';
import { useAccountSession } from '@/hooks/use-account-session';
import { useDirectoryPrefetch } from '@/hooks/use-member-search';

import { LostReplyRecovery } from './lost-reply-recovery';

/** What runs, whichever screen is open, while an active member is signed in. */
export function MemberBackgroundWork(): ReactNode {
  const { outbox } = useAccountSession();
  useDirectoryPrefetch();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        outbox.flush();
      }
    });
    return () => subscription.remove();
  }, [outbox]);

  return (
    <>
      <OutboxEventNotices />
      <LostReplyRecovery />
      <PushCoordinator />
      <VideoCacheSync />
    </>
  );
}
