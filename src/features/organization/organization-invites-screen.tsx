import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';

import { formatCount } from '@domain/format';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { InviteMenu } from '@/components/invite-menu';
import { OpenInviteRow } from '@/components/open-invite-row';
import { PagedList } from '@/components/paged-list';
import { Screen, ScreenFooter } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useCurrentMember } from '@/hooks/use-current-member';
import { useIsOnline } from '@/hooks/use-network-state';

import { CreateCodesSheet } from './create-codes-sheet';
import { useOrganizationInvites } from './use-organization-invites';
import { useShareCodes } from './use-share-codes';

export function OrganizationInvitesScreen(): ReactNode {
  const { organization } = useCurrentMember();
  const isOnline = useIsOnline();
  const invites = useOrganizationInvites();
  const shareCodes = useShareCodes();
  const [menuCode, setMenuCode] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const codes = invites.items?.map(({ code }) => code) ?? [];

  return (
    <Screen>
      <ScreenHeader title="Invite codes" />
      <PagedList
        list={invites}
        label="Open codes"
        title="Open"
        layout="text"
        getKey={(invite) => invite.code}
        renderRow={(invite) => (
          <OpenInviteRow invite={invite} onOpenMenu={() => setMenuCode(invite.code)} />
        )}
        offlineDetail="Connect to create codes"
        errorTitle="Couldn’t load codes"
        emptyState={
          <EmptyState
            icon={Ticket}
            title="No open codes"
            message={`Each code adds one verified member to ${organization}.`}
          />
        }
      />
      <ScreenFooter>
        {codes.length > 0 && (
          <Button
            label={`Share ${formatCount(codes.length, 'code')}`}
            icon={Share}
            variant="secondary"
            onPress={() => shareCodes(codes)}
          />
        )}
        <Button
          label="Create codes"
          icon={Plus}
          disabled={!isOnline}
          onPress={() => setIsCreating(true)}
        />
      </ScreenFooter>
      <InviteMenu code={menuCode} onClose={() => setMenuCode(null)} />
      <CreateCodesSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
