import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { VideoPlayer } from '@/components/video-player/video-player';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useCurrentMember } from '@/hooks/use-current-member';
import { useMarkViewed } from '@/hooks/use-viewed-marks';
import { getThumbnailKey, getVideoKey } from '@domain/media-keys';

import { AttachmentSection } from './attachment-section';
import { NextUnreadButton } from './next-unread-button';
import { OwnerActionSection, OwnerMenu } from './owner-actions';
import { CoRecipientSection, WatchedBySection } from './recipient-sections';
import { ReplyFooter } from './reply-footer';
import { ShareLinkSection } from './share-link-section';
import { OriginalVideoSection, RepliesSection } from './thread-sections';
import { usePlayerHeight } from './use-player-height';
import { VideoDescription } from './video-description';
import { HEADER_HEIGHT, VideoDetailHeader } from './video-detail-header';
import type { VideoOverview } from './video-overview';
import { ViewerMenu } from './viewer-menu';

interface VideoDetailContentProps {
  overview: VideoOverview;
  onDelete(): void;
}

export function VideoDetailContent({ overview, onDelete }: VideoDetailContentProps): ReactNode {
  const { videoId, delivery } = overview;
  const insets = useSafeAreaInsets();
  const playerHeight = usePlayerHeight();
  const [isScrolledPastPlayer, setIsScrolledPastPlayer] = useState(false);
  const isOwner = useCurrentMember().id === overview.ownerId;
  const receivedDelivery = isOwner ? null : delivery;
  const ownerActionProps = { overview, onDelete: delivery ? onDelete : undefined };
  useMarkViewed(receivedDelivery);

  return (
    <Screen fullBleed>
      <VideoDetailHeader title={overview.title} isOverPlayer={!isScrolledPastPlayer}>
        {(variant) =>
          isOwner ? (
            <OwnerMenu {...ownerActionProps} variant={variant} />
          ) : (
            <ViewerMenu overview={overview} variant={variant} />
          )
        }
      </VideoDetailHeader>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setIsScrolledPastPlayer(contentOffset.y > playerHeight - insets.top - HEADER_HEIGHT)
        }
        contentContainerStyle={{ paddingBottom: receivedDelivery ? 0 : insets.bottom }}
      >
        <VideoPlayer
          autoPlay
          source={{ key: getVideoKey(overview) }}
          poster={{ key: getThumbnailKey(overview) }}
          durationMs={overview.durationMs}
          endOverlay={<NextUnreadButton currentVideoId={videoId} />}
          style={{ height: playerHeight }}
        />
        <View style={styles.sections}>
          <OfflineBanner detail="Showing what’s saved" />
          <VideoDescription overview={overview} />
          {delivery && delivery.attachment_count > 0 && <AttachmentSection delivery={delivery} />}
          {receivedDelivery && <CoRecipientSection delivery={receivedDelivery} />}
          {isOwner && delivery && <WatchedBySection senderDelivery={delivery} />}
          {isOwner && <ShareLinkSection videoId={videoId} title={overview.title} />}
          {delivery?.reply_to ? <OriginalVideoSection videoId={delivery.reply_to} /> : null}
          {delivery && <RepliesSection videoId={videoId} />}
          {isOwner && <OwnerActionSection {...ownerActionProps} />}
        </View>
      </ScrollView>
      {receivedDelivery && <ReplyFooter delivery={receivedDelivery} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg, padding: SCREEN_MARGIN },
});
