import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';

import type { SheetAction } from '@/components/action-sheet';
import { BlockMemberSheet } from '@/components/block-member-sheet';
import { RemoveFromInboxSheet } from '@/components/remove-from-inbox-sheet';
import { ReportSheet } from '@/components/report-sheet';
import { useGoBack } from '@/hooks/use-go-back';
import { useMember } from '@/hooks/use-member';
import { useMemberBlock } from '@/hooks/use-member-block';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useRecipientActions } from '@/hooks/use-recipient-actions';

import { MenuButton } from './menu-button';
import type { HeaderVariant } from './video-detail-header';
import type { VideoOverview } from './video-overview';

interface ViewerMenuProps {
  overview: VideoOverview;
  variant: HeaderVariant;
}

/** The menu for another member's video. */
export function ViewerMenu({ overview, variant }: ViewerMenuProps): ReactNode {
  const { ownerId, videoId, delivery } = overview;
  const goBack = useGoBack();
  const owner = useMember(ownerId);
  const { isBlocked } = useMemberBlock(ownerId);
  const disabledReason = useOfflineReason();
  const [openSheet, setOpenSheet] = useState<'remove' | 'report' | 'block' | null>(null);

  const actions: SheetAction[] = [
    ...useRecipientActions(delivery, () => setOpenSheet('remove')),
    { label: 'Report video', icon: Flag, disabledReason, onPress: () => setOpenSheet('report') },
  ];
  if (owner) {
    actions.push({
      label: `${isBlocked ? 'Unblock' : 'Block'} ${owner.display_name}`,
      icon: Ban,
      destructive: !isBlocked,
      disabledReason,
      onPress: () => setOpenSheet('block'),
    });
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <MenuButton title={overview.title} variant={variant} actions={actions} />
      <RemoveFromInboxSheet
        delivery={openSheet === 'remove' ? delivery : null}
        onClose={closeSheet}
        onRemoved={goBack}
      />
      <ReportSheet
        subject={openSheet === 'report' ? { type: 'video', videoId } : null}
        onClose={closeSheet}
      />
      {owner && (
        <BlockMemberSheet member={owner} isVisible={openSheet === 'block'} onClose={closeSheet} />
      )}
    </>
  );
}
