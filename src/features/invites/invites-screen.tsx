import { FlashList } from '@shopify/flash-list';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { ListCell } from '@/components/list-section';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen, ScreenFooter } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionHeader } from '@/components/section-header';
import { SkeletonRows } from '@/components/skeleton-rows';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useAccount } from '@/hooks/use-account';
import { useIsOnline } from '@/hooks/use-network-state';
import { getErrorMessage } from '@/utils/error-message';

import { CreateInviteButton } from './create-invite-button';
import { EarlierInviteRow } from './earlier-invite-row';
import { InviteAllowanceCard } from './invite-allowance-card';
import { OpenInvitesSection } from './open-invites-section';
import { useInvites } from './use-invites';

export function InvitesScreen(): ReactNode {
  const invitesLeft = useAccount()?.invites_left;
  const isOnline = useIsOnline();
  return (
    <Screen>
      <ScreenHeader title="Invites" />
      <OfflineBanner detail="Connect to create invites" style={styles.banner} />
      <View style={styles.body}>
        <InviteList invitesLeft={invitesLeft} />
      </View>
      <ScreenFooter>
        <CreateInviteButton disabled={!invitesLeft || !isOnline} />
      </ScreenFooter>
    </Screen>
  );
}

function InviteList({ invitesLeft }: { invitesLeft: number | undefined }): ReactNode {
  const { lists, error, retry, loadMore } = useInvites();
  if (error) {
    return (
      <ErrorState
        title="Couldn’t load your invites"
        message={getErrorMessage(error)}
        onRetry={retry}
      />
    );
  }
  if (!lists || invitesLeft === undefined) {
    return <SkeletonRows layout="text" rowCount={4} style={styles.content} />;
  }

  const { open, earlier } = lists;
  const header = (
    <View style={styles.header}>
      <InviteAllowanceCard invitesLeft={invitesLeft} />
      <OpenInvitesSection invites={open} />
      {earlier.length > 0 && <SectionHeader title="Earlier" />}
      {open.length === 0 && earlier.length === 0 && (
        <EmptyState
          icon={Ticket}
          title="No invites yet"
          message="Create a code and share it with someone you work with."
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={earlier}
      keyExtractor={(invite) => invite.code}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === earlier.length - 1}>
          <EarlierInviteRow invite={item} />
        </ListCell>
      )}
      ListHeaderComponent={header}
      onEndReached={loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  body: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  header: { gap: SPACING.lg },
});
