import type { ReactNode } from 'react';

import type { Invite } from '@domain/documents';
import { formatInviteCode } from '@domain/invites';

import { ListRow } from '@/components/list-row';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useMember } from '@/hooks/use-member';
import { formatShortDate } from '@/utils/format-time';
import { getMemberName } from '@/utils/member-text';

function formatOutcome(invite: Invite, inviteeName: string): string {
  if (invite.status === 'used') return inviteeName ? `Used by ${inviteeName}` : 'Used';
  return invite.status === 'revoked' ? 'Revoked' : `Expired ${formatShortDate(invite.expires_at)}`;
}

export function EarlierInviteRow({ invite }: { invite: Invite }): ReactNode {
  const colors = useColorTokens();
  const invitee = useMember(invite.used_by);
  return (
    <ListRow
      title={formatInviteCode(invite.code)}
      subtitle={formatOutcome(invite, getMemberName(invitee))}
      titleStyle={{ color: colors.textSecondary }}
    />
  );
}
