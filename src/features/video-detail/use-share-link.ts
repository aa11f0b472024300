import { setStringAsync } from 'expo-clipboard';
import { orderBy, query, where } from 'firebase/firestore';
import { useState } from 'react';

import { useCurrentMember } from '@/hooks/use-current-member';
import { useLiveList } from '@/hooks/use-live-list';
import { useServices } from '@/hooks/use-services';
import { useShareText } from '@/hooks/use-share-text';
import { useSnackbar } from '@/hooks/use-snackbar';
import type { ShareLink } from '@domain/documents';
import { buildShareUrl, isShareLinkActive } from '@domain/share-links';

export type ShareLinkState =
  | { status: 'loading' }
  | { status: 'failed'; retry(): void }
  | { status: 'none' }
  | { status: 'active' | 'expired'; link: ShareLink };

/** The state of the newest link of one of the member's videos. No earlier link can be active. */
export function useShareLink(videoId: string): ShareLinkState {
  const { shareLinks } = useServices().backend.collections;
  const memberId = useCurrentMember().id;
  const [openedAtMs] = useState(Date.now);
  const { items, error, retry } = useLiveList(
    ['shareLinks', videoId],
    query(
      shareLinks,
      where('owner_id', '==', memberId),
      where('video_id', '==', videoId),
      orderBy('created_at', 'desc'),
    ),
    { pageSize: 1 },
  );

  if (!items) return error ? { status: 'failed', retry } : { status: 'loading' };
  const [link] = items;
  if (!link || link.revoked) return { status: 'none' };
  return { status: isShareLinkActive(link, openedAtMs) ? 'active' : 'expired', link };
}

interface LinkSharing {
  copyLink(token: string, confirmation?: string): void;
  shareLink(token: string): void;
}

export function useLinkSharing(): LinkSharing {
  const { shareBaseUrl } = useServices().config;
  const { showSnackbar } = useSnackbar();
  const shareText = useShareText();
  return {
    copyLink(token, confirmation = 'Link copied') {
      setStringAsync(buildShareUrl(shareBaseUrl, token)).then(
        () => showSnackbar(confirmation),
        () => showSnackbar('Couldn’t copy the link. Try again.', { tone: 'error' }),
      );
    },
    shareLink: (token) => shareText(buildShareUrl(shareBaseUrl, token)),
  };
}
