import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';

import type { Member } from '@domain/documents';

import { useMemberBlock } from '@/hooks/use-member-block';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { ActionSheet, type SheetAction } from './action-sheet';
import { BlockMemberSheet } from './block-member-sheet';
import { IconButton } from './icon-button';
import { ReportSheet } from './report-sheet';

interface MemberMenuProps {
  member: Member;
  variant?: 'surface' | 'glass';
  /** Listed above Report and Block. */
  extraActions?: SheetAction[];
}

/** The header button that reports, blocks or unblocks `member`. */
export function MemberMenu({ member, variant, extraActions = [] }: MemberMenuProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'block' | 'report' | null>(null);
  const { isBlocked } = useMemberBlock(member.id);
  const disabledReason = useOfflineReason();

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More options"
        variant={variant}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={member.display_name}
        actions={[
          ...extraActions,
          { label: 'Report', icon: Flag, disabledReason, onPress: () => setOpenSheet('report') },
          {
            label: isBlocked ? 'Unblock' : 'Block',
            icon: Ban,
            destructive: !isBlocked,
            disabledReason,
            onPress: () => setOpenSheet('block'),
          },
        ]}
      />
      <BlockMemberSheet member={member} isVisible={openSheet === 'block'} onClose={closeSheet} />
      <ReportSheet
        subject={openSheet === 'report' ? { type: 'member', memberId: member.id } : null}
        onClose={closeSheet}
      />
    </>
  );
}
