import { useRouter } from 'expo-router';
import ArchiveX from 'lucide-react-native/icons/archive-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import VideoIcon from 'lucide-react-native/icons/video';

import type { SheetAction } from '@/components/action-sheet';
import type { Delivery } from '@domain/documents';

import { useOfflineReason } from './use-offline-reason';

interface ReplyActions {
  replyWithVideo(delivery: Delivery): void;
  replyWithText(delivery: Delivery): void;
}

export function useReplyActions(): ReplyActions {
  const router = useRouter();
  return {
    replyWithVideo: ({ owner_id: to, video_id: replyTo }) =>
      router.push({ pathname: '/record', params: { to, replyTo } }),
    replyWithText: (delivery) => router.push(`/conversations/${delivery.owner_id}`),
  };
}

/** The menu items for a received video. `onRemove` asks before it removes the Inbox row. */
export function useRecipientActions(
  delivery: Delivery | null,
  onRemove: () => void,
): SheetAction[] {
  const { replyWithVideo, replyWithText } = useReplyActions();
  const disabledReason = useOfflineReason();
  if (!delivery) return [];

  const replyActions = [
    { label: 'Reply with video', icon: VideoIcon, onPress: () => replyWithVideo(delivery) },
    { label: 'Reply with text', icon: MessageCircle, onPress: () => replyWithText(delivery) },
  ];
  const removeAction = {
    label: 'Remove from my Inbox',
    icon: ArchiveX,
    disabledReason,
    onPress: onRemove,
  };
  return delivery.in_inbox ? [...replyActions, removeAction] : replyActions;
}
