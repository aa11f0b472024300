import { useRouter } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { VerifiedMark } from '@/components/verified-mark';
import { useCurrentMember } from '@/hooks/use-current-member';

import { RosterRow } from './roster-row';
import { RosterSheets, type RosterSelection } from './roster-sheets';
import { useRoster } from './use-roster';

export function OrganizationScreen(): ReactNode {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const admin = useCurrentMember();
  const roster = useRoster();
  const [selection, setSelection] = useState<RosterSelection | null>(null);

  return (
    <Screen>
      <ScreenHeader title="Organization" />
      <PagedList
        offlineDetail="Showing saved members"
        list={roster}
        label="Members"
        title="Members"
        layout="member"
        getKey={(member) => member.id}
        renderRow={(member) => (
          <RosterRow
            member={member}
            isSelf={member.id === admin.id}
            onPress={() => setSelection({ member, action: null })}
          />
        )}
        header={
          <ListSection>
            <ListRow
              title={admin.organization ?? ''}
              titleAccessory={<VerifiedMark />}
              subtitle="You’re an admin"
              icon={Building2}
              tileColor="blue"
              emphasized
            />
            <ListRow
              title="Invite codes"
              subtitle="Bring in your whole team"
              icon={Ticket}
              tileColor="indigo"
              chevron
              onPress={() => router.push('/organization/invites')}
            />
          </ListSection>
        }
        errorTitle="Couldn’t load members"
        emptyState={<EmptyState icon={Users} title="No members yet" />}
        bottomInset={insets.bottom}
      />
      <RosterSheets selection={selection} onChangeSelection={setSelection} />
    </Screen>
  );
}
