import { useRouter } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';

import { ActionSheet } from '@/components/action-sheet';
import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { InlineError } from '@/components/inline-error';
import { ListSection } from '@/components/list-section';
import { SkeletonRows } from '@/components/skeleton-rows';
import { useDeliveryList } from '@/hooks/use-delivery-list';
import { getErrorMessage } from '@/utils/error-message';

import { SentVideoRow } from './sent-video-row';

interface AttachVideoButtonProps {
  recipientId: string;
  onChoose(videoId: string): void;
}

export function AttachVideoButton({ recipientId, onChoose }: AttachVideoButtonProps): ReactNode {
  const router = useRouter();
  const [openSheet, setOpenSheet] = useState<'sources' | 'sentVideos' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <IconButton
        icon={Video}
        label="Attach a video"
        color="accent"
        onPress={() => setOpenSheet('sources')}
      />
      <ActionSheet
        visible={openSheet === 'sources'}
        onClose={closeSheet}
        title="Attach a video"
        actions={[
          {
            label: 'Record a video',
            icon: Video,
            onPress: () => router.push(`/record?conversation=${recipientId}`),
          },
          {
            label: 'Choose one you’ve sent',
            icon: Film,
            onPress: () => setOpenSheet('sentVideos'),
          },
        ]}
      />
      <BottomSheet visible={openSheet === 'sentVideos'} onClose={closeSheet} title="Your videos">
        <SentVideoList
          onChoose={(videoId) => {
            onChoose(videoId);
            closeSheet();
          }}
        />
        <Button label="Cancel" variant="secondary" onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}

function SentVideoList({ onChoose }: Pick<AttachVideoButtonProps, 'onChoose'>): ReactNode {
  const { items, hasMore, isLoadingMore, loadMore, error, retry } = useDeliveryList('sent');
  if (error) {
    return <InlineError message={getErrorMessage(error)} onRetry={retry} />;
  }
  if (!items) {
    return <SkeletonRows layout="member" rowCount={3} />;
  }
  if (items.length === 0) {
    return <EmptyState icon={Film} title="No videos yet" message="Videos you send appear here." />;
  }
  return (
    <>
      <ListSection>
        {items.map((delivery) => (
          <SentVideoRow
            key={delivery.video_id}
            delivery={delivery}
            onPress={() => onChoose(delivery.video_id)}
          />
        ))}
      </ListSection>
      {hasMore && (
        <Button label="Show more" variant="text" loading={isLoadingMore} onPress={loadMore} />
      )}
    </>
  );
}
