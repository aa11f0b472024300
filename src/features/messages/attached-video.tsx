import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { useDelivery } from '@/hooks/use-delivery';

import { VIDEO_DELETED_LABEL } from './message-labels';
import { SentVideoRow } from './sent-video-row';

interface AttachedVideoProps {
  videoId: string;
  onRemove(): void;
}

/** The video that the next message will carry. */
export function AttachedVideo({ videoId, onRemove }: AttachedVideoProps): ReactNode {
  const delivery = useDelivery(videoId);
  const removeButton = (
    <IconButton
      icon={X}
      label="Remove video"
      variant="plain"
      color="textSecondary"
      onPress={onRemove}
    />
  );
  return (
    <ListSection>
      {delivery ? (
        <SentVideoRow delivery={delivery} actions={removeButton} />
      ) : (
        <ListRow title={delivery === null ? VIDEO_DELETED_LABEL : 'Video'} actions={removeButton} />
      )}
    </ListSection>
  );
}
