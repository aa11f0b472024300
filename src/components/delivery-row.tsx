import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Link from 'lucide-react-native/icons/link-2';
import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';

import { useOpenDelivery } from '@/hooks/use-delivery';
import { useSenderLine } from '@/hooks/use-recipient-names';
import { useUnreadPredicate } from '@/hooks/use-viewed-marks';
import {
  getVideoIdentity,
  isSenderDelivery,
  summarizeDelivery,
  type DeliverySummary,
} from '@/utils/delivery-summary';
import type { Delivery } from '@domain/documents';
import { getThumbnailKey } from '@domain/media-keys';

import { VideoRow } from './video-row';
import { VideoThumbnail } from './video-thumbnail';

const SUMMARY_ICONS: Partial<Record<DeliverySummary['kind'], LucideIcon>> = {
  watched: CheckCheck,
  unwatched: Check,
  link: Link,
  unshared: Lock,
  reply: Reply,
  attachments: Paperclip,
};

interface DeliveryRowProps {
  delivery: Delivery;
  isInReplyList?: boolean;
  /** Replaces the default action of opening Video detail. */
  onPress?(): void;
  onLongPress?(): void;
}

export function DeliveryRow({
  delivery,
  isInReplyList,
  onPress,
  onLongPress,
}: DeliveryRowProps): ReactNode {
  const openDelivery = useOpenDelivery();
  const isUnread = useUnreadPredicate();
  const isSent = isSenderDelivery(delivery);
  const senderLine = useSenderLine(
    isSent ? delivery.recipient_ids : [],
    delivery.link_view_count !== null,
  );
  const { kind, text } = summarizeDelivery(delivery, isInReplyList);

  return (
    <VideoRow
      thumbnail={
        <VideoThumbnail
          source={{ key: getThumbnailKey(getVideoIdentity(delivery)) }}
          durationMs={delivery.duration_ms}
        />
      }
      caption={isSent ? senderLine : delivery.owner_name}
      timeMs={delivery.created_at}
      title={delivery.title}
      durationMs={delivery.duration_ms}
      detail={{ text, icon: SUMMARY_ICONS[kind] }}
      isUnread={isUnread(delivery)}
      onPress={onPress ?? (() => openDelivery(delivery))}
      onLongPress={onLongPress}
    />
  );
}
