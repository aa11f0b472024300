import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Invite } from '@domain/documents';
import { formatInviteCode } from '@domain/invites';

import { useShareText } from '@/hooks/use-share-text';
import { formatInvitationText } from '@/utils/invitation-text';

import { IconButton } from './icon-button';
import { ListRow } from './list-row';

interface OpenInviteRowProps {
  invite: Invite;
  onOpenMenu(): void;
}

export function OpenInviteRow({ invite, onOpenMenu }: OpenInviteRowProps): ReactNode {
  const shareText = useShareText();
  const displayCode = formatInviteCode(invite.code);

  return (
    <ListRow
      title={displayCode}
      subtitle={`Expires in ${formatDistanceToNowStrict(invite.expires_at)}`}
      emphasized
      titleStyle={styles.code}
      actions={
        <>
          <IconButton
            icon={Share}
            label={`Share ${displayCode}`}
            variant="plain"
            iconSize={20}
            onPress={() => shareText(formatInvitationText(invite))}
          />
          <IconButton
            icon={Ellipsis}
            label={`Options for ${displayCode}`}
            variant="plain"
            iconSize={20}
            onPress={onOpenMenu}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1.5 },
});
