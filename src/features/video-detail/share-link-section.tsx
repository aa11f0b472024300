import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link-2';
import LinkOff from 'lucide-react-native/icons/link-2-off';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { SkeletonRows } from '@/components/skeleton-rows';
import { useCallable } from '@/hooks/use-callable';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useSnackbar } from '@/hooks/use-snackbar';
import { getErrorMessage } from '@/utils/error-message';
import { formatShortDate } from '@/utils/format-time';
import type { ShareLink } from '@domain/documents';
import { formatCount, joinDetails } from '@domain/format';
import type { ExpiryDays } from '@domain/share-links';

import { LinkExpirySheet } from './link-expiry-sheet';
import { SectionError } from './section-error';
import { useFailureSnackbar } from './use-failure-snackbar';
import { useLinkSharing, useShareLink } from './use-share-link';

const SECTION_TITLE = 'Share link';

interface ShareLinkSectionProps {
  videoId: string;
  title: string;
}

export function ShareLinkSection({ videoId, title }: ShareLinkSectionProps): ReactNode {
  const state = useShareLink(videoId);
  const { showSnackbar } = useSnackbar();
  // Held here because the listener reports the revocation before the call returns.
  const [tokenToRevoke, setTokenToRevoke] = useState<string | null>(null);
  const revocation = useCallable('revokeShareLink', {
    onSuccess: () => {
      setTokenToRevoke(null);
      showSnackbar('Link revoked');
    },
  });

  return (
    <>
      {state.status === 'loading' && <SkeletonRows layout="text" rowCount={1} />}
      {state.status === 'failed' && <SectionError subject="the share link" onRetry={state.retry} />}
      {state.status === 'none' && <LinkCreation videoId={videoId} />}
      {state.status === 'expired' && <LinkCreation videoId={videoId} expiredLink={state.link} />}
      {state.status === 'active' && (
        <ActiveLink link={state.link} onRevoke={() => setTokenToRevoke(state.link.token)} />
      )}
      <ConfirmationSheet
        visible={tokenToRevoke !== null}
        title={`Revoke the link to “${title}”?`}
        message="It stops working for everyone who has it. You can create a new link later."
        confirmLabel="Revoke"
        pending={revocation.isPending}
        error={revocation.error && getErrorMessage(revocation.error)}
        onConfirm={() => tokenToRevoke && revocation.mutate({ token: tokenToRevoke })}
        onClose={() => setTokenToRevoke(null)}
        onDismissed={revocation.reset}
      />
    </>
  );
}

interface LinkCreationProps {
  videoId: string;
  expiredLink?: ShareLink;
}

function LinkCreation({ videoId, expiredLink }: LinkCreationProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const offlineReason = useOfflineReason();
  const showFailure = useFailureSnackbar();
  const { copyLink } = useLinkSharing();
  const { mutate, isPending } = useCallable('createShareLink', {
    onSuccess: ({ token }) => copyLink(token, 'Link created and copied'),
  });

  function createLink(expiryDays: ExpiryDays): void {
    mutate(
      { videoId, expiryDays },
      { onError: (error) => showFailure(error, () => createLink(expiryDays)) },
    );
  }

  return (
    <>
      <ListSection title={SECTION_TITLE}>
        <ListRow
          icon={Link}
          tileColor="blue"
          title="Create share link"
          subtitle={
            expiredLink
              ? `The last link expired after ${formatCount(expiredLink.view_count, 'view')}`
              : 'Anyone with the link can watch'
          }
          disabledReason={offlineReason}
          loading={isPending}
          chevron={!isPending}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListSection>
      <LinkExpirySheet
        visible={isSheetVisible}
        title="Create share link"
        message="Anyone with the link can watch the video and open its attachments, without an account."
        onSelect={createLink}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function ActiveLink({ link, onRevoke }: { link: ShareLink; onRevoke(): void }): ReactNode {
  const { token, view_count: viewCount, expires_at: expiresAt } = link;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const offlineReason = useOfflineReason();
  const { showSnackbar } = useSnackbar();
  const showFailure = useFailureSnackbar();
  const { copyLink, shareLink } = useLinkSharing();
  const { mutate, isPending } = useCallable('setShareLinkExpiry', {
    onSuccess: () => showSnackbar('Expiry changed'),
  });
  const expiry = expiresAt === null ? 'never expires' : `expires ${formatShortDate(expiresAt)}`;

  function changeExpiry(expiryDays: ExpiryDays): void {
    mutate(
      { token, expiryDays },
      { onError: (error) => showFailure(error, () => changeExpiry(expiryDays)) },
    );
  }

  return (
    <>
      <ListSection title={SECTION_TITLE}>
        <ListRow
          icon={Globe}
          tileColor="success"
          title="Anyone with the link"
          subtitle={joinDetails(formatCount(viewCount, 'view'), expiry)}
        />
        <ListRow icon={Copy} title="Copy share link" onPress={() => copyLink(token)} />
        <ListRow icon={ShareIcon} title="Share…" onPress={() => shareLink(token)} />
        <ListRow
          icon={CalendarClock}
          title="Change expiry"
          disabledReason={offlineReason}
          loading={isPending}
          onPress={() => setIsSheetVisible(true)}
        />
        <ListRow
          icon={LinkOff}
          title="Revoke link"
          destructive
          disabledReason={offlineReason}
          onPress={onRevoke}
        />
      </ListSection>
      <LinkExpirySheet
        visible={isSheetVisible}
        title="Change expiry"
        message="The time counts from now. The link’s address stays the same."
        onSelect={changeExpiry}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
