import { useState, type ReactNode } from 'react';

import type { Invite } from '@domain/documents';

import { InviteMenu } from '@/components/invite-menu';
import { ListSection } from '@/components/list-section';
import { OpenInviteRow } from '@/components/open-invite-row';

export function OpenInvitesSection({ invites }: { invites: Invite[] }): ReactNode {
  const [menuCode, setMenuCode] = useState<string | null>(null);
  return (
    <>
      {invites.length > 0 && (
        <ListSection title="Open">
          {invites.map((invite) => (
            <OpenInviteRow
              key={invite.code}
              invite={invite}
              onOpenMenu={() => setMenuCode(invite.code)}
            />
          ))}
        </ListSection>
      )}
      <InviteMenu code={menuCode} onClose={() => setMenuCode(null)} />
    </>
  );
}
