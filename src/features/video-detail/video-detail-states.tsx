import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useGoBack } from '@/hooks/use-go-back';
import { useVideoCaches } from '@/hooks/use-video-caches';
import { evictVideo } from '@/services/video-eviction';
import { getErrorMessage } from '@/utils/error-message';
import { REFUSAL_MESSAGES } from '@domain/refusals';

import { usePlayerHeight } from './use-player-height';

export function VideoDetailSkeleton(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen fullBleed>
      <Skeleton>
        <SkeletonBlock height={usePlayerHeight()} radius={0} />
        <View style={styles.skeletonText}>
          <SkeletonBlock width="70%" height={22} />
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock width="90%" height={14} />
        </View>
      </Skeleton>
      <ScreenHeader style={[styles.floatingHeader, { top: insets.top }]} />
    </Screen>
  );
}

export function VideoLoadError({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
      <ErrorState
        title="Couldn’t load this video"
        message={getErrorMessage(error)}
        onRetry={onRetry}
      />
    </Screen>
  );
}

/** Also removes whatever the device still holds of `videoId`. */
export function VideoUnavailable({ videoId }: { videoId?: string }): ReactNode {
  const goBack = useGoBack();
  const caches = useVideoCaches();
  const evictCachedCopies = useEffectEvent((id: string) => void evictVideo(caches, id));
  useEffect(() => {
    if (videoId) evictCachedCopies(videoId);
  }, [videoId]);

  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        icon={VideoOff}
        title={REFUSAL_MESSAGES.videoUnavailable}
        message="It was deleted, or it wasn’t sent to you."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletonText: { gap: SPACING.lg, padding: SCREEN_MARGIN },
  floatingHeader: { position: 'absolute', start: 0, end: 0 },
});
