import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building-2';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { LargeTitleHeader } from '@/components/screen-header';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useAccount } from '@/hooks/use-account';
import { useCurrentMember } from '@/hooks/use-current-member';

import { MyProfileSummary } from './my-profile-summary';

export function MyProfileScreen(): ReactNode {
  const router = useRouter();
  const member = useCurrentMember();
  const account = useAccount();

  return (
    <Screen>
      <LargeTitleHeader
        title="My profile"
        actions={
          <IconButton
            icon={Pencil}
            label="Edit profile"
            onPress={() => router.push('/edit-profile')}
          />
        }
      />
      <OfflineBanner detail="Showing your saved profile" style={styles.banner} />
      <ScrollView contentContainerStyle={styles.content}>
        <MyProfileSummary member={member} />
        <ListSection>
          {member.profile_video_id !== null && (
            <ListRow
              title="Share profile video"
              icon={Link}
              tileColor="success"
              chevron
              onPress={() => router.push(`/videos/${member.profile_video_id}`)}
            />
          )}
          <ListRow
            title="Invites"
            value={account && `${account.invites_left} left`}
            icon={Ticket}
            tileColor="indigo"
            chevron
            onPress={() => router.push('/invites')}
          />
          <ListRow
            title="Members"
            icon={Users}
            tileColor="blue"
            chevron
            onPress={() => router.push('/members')}
          />
          {member.role === 'admin' && (
            <ListRow
              title="Organization"
              value="Admin"
              icon={Building}
              tileColor="warning"
              chevron
              onPress={() => router.push('/organization')}
            />
          )}
          <ListRow
            title="Settings"
            icon={Settings}
            tileColor="textSecondary"
            chevron
            onPress={() => router.push('/settings')}
          />
        </ListSection>
        <ListSection>
          <ListRow
            title="Delete account"
            icon={Trash}
            tileColor="accent"
            destructive
            onPress={() => router.push('/delete-account')}
          />
        </ListSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});
