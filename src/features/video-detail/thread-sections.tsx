import ChevronDown from 'lucide-react-native/icons/chevron-down';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { DeliveryRow } from '@/components/delivery-row';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { SectionHeader } from '@/components/section-header';
import { SPACING } from '@/constants/layout';
import { useCurrentMember } from '@/hooks/use-current-member';
import { useDelivery } from '@/hooks/use-delivery';
import { useLiveList } from '@/hooks/use-live-list';
import { useServices } from '@/hooks/use-services';
import { createRepliesQuery, DELIVERY_LIST_KEY } from '@/services/delivery-queries';

const ORIGINAL_SECTION_TITLE = 'In reply to';
const REPLY_PAGE_SIZE = 10;

/** The video that this one answers. */
export function OriginalVideoSection({ videoId }: { videoId: string }): ReactNode {
  const original = useDelivery(videoId);
  if (original === undefined) return null;
  if (original === null) {
    return (
      <ListSection title={ORIGINAL_SECTION_TITLE}>
        <ListRow
          icon={VideoOff}
          title="Video not available"
          subtitle="It was deleted, or it wasn’t sent to you."
        />
      </ListSection>
    );
  }
  return (
    <View>
      <SectionHeader title={ORIGINAL_SECTION_TITLE} />
      <DeliveryRow delivery={original} />
    </View>
  );
}

/** The replies that the member sent or received. */
export function RepliesSection({ videoId }: { videoId: string }): ReactNode {
  const { collections } = useServices().backend;
  const memberId = useCurrentMember().id;
  const replies = useLiveList(
    [DELIVERY_LIST_KEY, 'replies', videoId],
    createRepliesQuery(collections, memberId, videoId),
    { pageSize: REPLY_PAGE_SIZE },
  );
  if (!replies.items?.length) return null;

  return (
    <View>
      <SectionHeader title="Replies" />
      <View style={styles.rows}>
        {replies.items.map((reply) => (
          <DeliveryRow key={reply.video_id} delivery={reply} isInReplyList />
        ))}
        {replies.hasMore && (
          <Button
            label="Show earlier replies"
            icon={ChevronDown}
            variant="text"
            size="small"
            loading={replies.isLoadingMore}
            onPress={replies.loadMore}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
});
