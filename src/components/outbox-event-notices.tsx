import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { formatCount } from '@domain/format';
import { buildShareUrl } from '@domain/share-links';

import { useAccountSession } from '@/hooks/use-account-session';
import { useServices } from '@/hooks/use-services';
import { useSnackbar, type SnackbarOptions } from '@/hooks/use-snackbar';
import type { OutboxEvent } from '@/services/outbox/outbox-types';

// A snackbar replaces the previous one, and a reconnection can complete several sends at once.
const NOTICE_INTERVAL_MS = 5_000;

interface Notice extends SnackbarOptions {
  message: string;
}

/** Tells the member what no row or bubble shows about their sends. */
export function OutboxEventNotices(): null {
  const { outbox } = useAccountSession();
  const { config } = useServices();
  const { showSnackbar } = useSnackbar();

  async function copyShareLink(token: string): Promise<void> {
    await setStringAsync(buildShareUrl(config.shareBaseUrl, token));
    showSnackbar('Link copied');
  }

  const createNotice = useEffectEvent((event: OutboxEvent): Notice | null => {
    if (event.type === 'recordsQuarantined') {
      const subject = formatCount(event.count, 'saved item');
      return { message: `${subject} on this phone couldn’t be read or sent.`, tone: 'error' };
    }
    const { item, undeliveredIds, shareToken } = event;
    if (item.payload.type !== 'video') return null;
    const { title, videoId, recipientIds } = item.payload.draft;
    if (undeliveredIds.length > 0) {
      const recipients =
        recipientIds.length === 1
          ? 'its recipient'
          : `${undeliveredIds.length} of ${recipientIds.length} recipients`;
      const openVideo = (): void =>
        router.push({ pathname: '/videos/[videoId]', params: { videoId } });
      return {
        message: `“${title}” couldn’t be delivered to ${recipients}.`,
        tone: 'error',
        action: { label: 'View', onPress: openVideo },
      };
    }
    if (shareToken === null) return null;
    const action = { label: 'Copy', onPress: () => void copyShareLink(shareToken) };
    return { message: 'Share link created', action };
  });

  useEffect(() => {
    const notices: Notice[] = [];
    let timer: ReturnType<typeof setTimeout> | null = null;

    function showNextNotice(): void {
      const notice = notices.shift();
      timer = notice ? setTimeout(showNextNotice, NOTICE_INTERVAL_MS) : null;
      if (notice) showSnackbar(notice.message, notice);
    }

    const unsubscribe = outbox.subscribeToEvents((event) => {
      const notice = createNotice(event);
      if (notice) notices.push(notice);
      if (timer === null) showNextNotice();
    });
    return () => {
      unsubscribe();
      if (timer !== null) clearTimeout(timer);
    };
  }, [outbox, showSnackbar]);

  return null;
}
