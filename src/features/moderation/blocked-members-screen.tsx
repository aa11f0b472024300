import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { MemberRow } from '@/components/member-row';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/layout';
import { useMember } from '@/hooks/use-member';
import { useMemberBlock } from '@/hooks/use-member-block';
import { useIsOnline } from '@/hooks/use-network-state';
import { getMemberName } from '@/utils/member-text';

import { useBlockedMemberIds } from './use-blocked-member-ids';

export function BlockedMembersScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const list = useBlockedMemberIds();

  return (
    <Screen>
      <ScreenHeader title="Blocked" />
      <PagedList
        offlineDetail="Connect to unblock members"
        list={list}
        label="Blocked members"
        layout="member"
        getKey={(memberId) => memberId}
        renderRow={(memberId) => <BlockedMemberRow key={memberId} memberId={memberId} />}
        header={
          Boolean(list.items?.length) && (
            <AppText variant="footnote" color="textSecondary" style={styles.explanation}>
              Messages, videos and reactions from these members don’t reach you.
            </AppText>
          )
        }
        errorTitle="Couldn’t load blocked members"
        emptyState={
          <EmptyState
            icon={Ban}
            title="Nobody is blocked"
            message="You can block a member from their profile, a conversation or a video."
          />
        }
        bottomInset={insets.bottom}
      />
    </Screen>
  );
}

function BlockedMemberRow({ memberId }: { memberId: string }): ReactNode {
  const member = useMember(memberId);
  const { isPending, setBlocked } = useMemberBlock(memberId);
  const isOnline = useIsOnline();
  return (
    <MemberRow
      member={member}
      actions={
        <Button
          label="Unblock"
          aria-label={`Unblock ${getMemberName(member)}`}
          variant="text"
          size="small"
          loading={isPending}
          disabled={!isOnline}
          onPress={() => setBlocked(false)}
          style={styles.unblockButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.xs },
  unblockButton: { paddingEnd: SPACING.md },
});
