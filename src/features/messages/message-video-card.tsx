import { useRouter } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Delivery } from '@domain/documents';
import { formatCount, formatVideoDuration } from '@domain/format';
import { getThumbnailKey } from '@domain/media-keys';

import { AppText } from '@/components/app-text';
import { ProgressRing } from '@/components/progress-ring';
import { VideoThumbnail } from '@/components/video-thumbnail';
import { PRESSED_OPACITY, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useDelivery } from '@/hooks/use-delivery';
import type { MediaSource } from '@/hooks/use-media-source-uri';
import { useTransferStatus } from '@/hooks/use-transfer-status';
import type { VideoDraft } from '@/services/drafts/draft-types';

import { BUBBLE_RADIUS } from './bubble-layout';
import { VIDEO_DELETED_LABEL } from './message-labels';

const CARD_WIDTH = 208;
const THUMBNAIL_HEIGHT = 260;

interface CardContent {
  title: string;
  durationMs: number;
  attachmentCount: number;
  thumbnail: MediaSource;
}

function getDeliveryContent(delivery: Delivery): CardContent {
  return {
    title: delivery.title,
    durationMs: delivery.duration_ms,
    attachmentCount: delivery.attachment_count,
    thumbnail: { key: getThumbnailKey({ ownerId: delivery.owner_id, videoId: delivery.video_id }) },
  };
}

function getDraftContent({ title, clip, attachments }: VideoDraft): CardContent {
  return {
    title,
    durationMs: clip.durationMs,
    attachmentCount: attachments.length,
    thumbnail: { path: clip.thumbnailPath },
  };
}

interface MessageVideoCardProps {
  /** Null while the video is only `draft`, a recording on this device. */
  videoId: string | null;
  draft: VideoDraft | null;
  isPending: boolean;
  onShowOptions(): void;
}

export function MessageVideoCard(props: MessageVideoCardProps): ReactNode {
  const { videoId, draft, isPending, onShowOptions } = props;
  const router = useRouter();
  const colors = useColorTokens();
  const delivery = useDelivery(videoId);
  const transfer = useTransferStatus(draft?.videoId ?? null);
  // The recording stays on the card until the delivery that replaces it has loaded.
  const [draftContent] = useState(draft && getDraftContent(draft));
  const content = delivery ? getDeliveryContent(delivery) : draftContent;
  const isDeleted = videoId !== null && delivery === null;
  const attachmentLabel = content?.attachmentCount
    ? formatCount(content.attachmentCount, 'attachment')
    : null;
  const accessibleName = [
    'Video',
    content?.title,
    content && formatVideoDuration(content.durationMs),
    attachmentLabel,
  ];

  return (
    <Pressable
      role="button"
      aria-label={isDeleted ? VIDEO_DELETED_LABEL : accessibleName.filter(Boolean).join(', ')}
      onPress={
        isPending || isDeleted
          ? onShowOptions
          : () => router.push(`/videos/${videoId ?? draft?.videoId}`)
      }
      onLongPress={onShowOptions}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.surface },
        pressed && styles.pressed,
      ]}
    >
      {isDeleted ? (
        <View style={styles.deleted}>
          <VideoOff size={20} color={colors.textSecondary} />
          <AppText variant="subhead" color="textSecondary" style={styles.deletedLabel}>
            {VIDEO_DELETED_LABEL}
          </AppText>
        </View>
      ) : (
        <>
          {content ? (
            <VideoThumbnail
              source={content.thumbnail}
              durationMs={content.durationMs}
              showsPlayIcon={!isPending}
              style={styles.thumbnail}
            >
              {isPending && transfer?.phase === 'uploading' && (
                <ProgressRing progress={transfer.fraction} label="Uploading" size={44} />
              )}
            </VideoThumbnail>
          ) : (
            <View style={[styles.thumbnail, { backgroundColor: colors.surfacePressed }]} />
          )}
          <View style={styles.caption}>
            <AppText variant="subhead" weight="semibold" numberOfLines={2}>
              {content?.title ?? 'Video'}
            </AppText>
            {attachmentLabel !== null && (
              <AppText variant="footnote" color="textSecondary">
                {attachmentLabel}
              </AppText>
            )}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    overflow: 'hidden',
    borderRadius: BUBBLE_RADIUS,
    borderCurve: 'continuous',
  },
  pressed: { opacity: PRESSED_OPACITY },
  thumbnail: { width: CARD_WIDTH, height: THUMBNAIL_HEIGHT, borderRadius: 0 },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: 9 },
  deleted: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: 14 },
  deletedLabel: { flex: 1 },
});
