import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { VideoRow } from '@/components/video-row';
import { VideoThumbnail } from '@/components/video-thumbnail';
import { useRecipientNames } from '@/hooks/use-recipient-names';
import type { VideoDraft } from '@/services/drafts/draft-types';
import { formatCount } from '@domain/format';

import { getDraftRecipientIds, getDraftTitle } from './inbox-entries';

interface DraftRowProps {
  draft: VideoDraft;
  onOpen(): void;
  onOpenMenu(): void;
}

export function DraftRow({ draft, onOpen, onOpenMenu }: DraftRowProps): ReactNode {
  const recipientIds = getDraftRecipientIds(draft);
  const recipientNames = useRecipientNames(recipientIds);
  const title = getDraftTitle(draft);
  const { thumbnailPath, durationMs } = draft.clip;
  const attachmentCount = draft.attachments.length;

  return (
    <VideoRow
      thumbnail={<VideoThumbnail source={{ path: thumbnailPath }} durationMs={durationMs} />}
      caption={recipientIds.length > 0 ? `Draft to ${recipientNames}` : 'Draft'}
      timeMs={draft.updatedAt}
      title={title}
      durationMs={durationMs}
      detail={
        attachmentCount > 0
          ? { text: formatCount(attachmentCount, 'attachment'), icon: Paperclip }
          : { text: 'Saved on this device' }
      }
      action={
        <IconButton
          icon={Ellipsis}
          label={`More options for ${title}`}
          variant="plain"
          color="textSecondary"
          onPress={onOpenMenu}
        />
      }
      onPress={onOpen}
      onLongPress={onOpenMenu}
    />
  );
}
