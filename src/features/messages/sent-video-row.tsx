import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Delivery } from '@domain/documents';
import { formatVideoDuration, joinDetails } from '@domain/format';
import { getThumbnailKey } from '@domain/media-keys';

import { ListRow, type ListRowProps } from '@/components/list-row';
import { VideoThumbnail } from '@/components/video-thumbnail';
import { useTodayMs } from '@/hooks/use-today';
import { formatListTime } from '@/utils/format-time';

interface SentVideoRowProps extends Pick<ListRowProps, 'onPress' | 'actions'> {
  delivery: Delivery;
}

export function SentVideoRow({ delivery, ...rowProps }: SentVideoRowProps): ReactNode {
  const todayMs = useTodayMs();
  const key = getThumbnailKey({ ownerId: delivery.owner_id, videoId: delivery.video_id });
  return (
    <ListRow
      {...rowProps}
      title={delivery.title}
      subtitle={joinDetails(
        formatVideoDuration(delivery.duration_ms),
        formatListTime(delivery.created_at, todayMs),
      )}
      leading={<VideoThumbnail source={{ key }} style={styles.thumbnail} />}
      emphasized
      numberOfLines={1}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 42, height: 56 },
});
