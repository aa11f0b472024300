import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import type { SheetAction } from '@/components/action-sheet';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { MenuButton } from './menu-button';
import { useSaveToDevice } from './use-file-export';
import { useLinkSharing, useShareLink } from './use-share-link';
import type { HeaderVariant } from './video-detail-header';
import type { VideoOverview } from './video-overview';

interface OwnerActionProps {
  overview: VideoOverview;
  /** Undefined for a profile video, which is replaced from My profile. */
  onDelete?(): void;
}

function useOwnerActions({
  overview,
  onDelete,
}: OwnerActionProps): (SheetAction & { loading?: boolean })[] {
  const { start, isPending } = useSaveToDevice(overview);
  const disabledReason = useOfflineReason();
  const saveAction = {
    label: 'Save to device',
    icon: Download,
    loading: isPending,
    onPress: start,
  };
  if (!onDelete) return [saveAction];
  return [
    saveAction,
    { label: 'Delete', icon: Trash, destructive: true, disabledReason, onPress: onDelete },
  ];
}

export function OwnerActionSection(props: OwnerActionProps): ReactNode {
  return (
    <ListSection>
      {useOwnerActions(props).map(({ label, ...rowProps }) => (
        <ListRow key={label} title={label} {...rowProps} />
      ))}
    </ListSection>
  );
}

export function OwnerMenu(props: OwnerActionProps & { variant: HeaderVariant }): ReactNode {
  const { overview, variant } = props;
  const ownerActions = useOwnerActions(props);
  const linkState = useShareLink(overview.videoId);
  const { copyLink } = useLinkSharing();
  const linkActions =
    linkState.status === 'active'
      ? [{ label: 'Copy share link', icon: Copy, onPress: () => copyLink(linkState.link.token) }]
      : [];
  return (
    <MenuButton
      title={overview.title}
      variant={variant}
      actions={[...linkActions, ...ownerActions]}
    />
  );
}
