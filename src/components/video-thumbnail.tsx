import VideoIcon from 'lucide-react-native/icons/video';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MEDIA_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { MediaSource } from '@/hooks/use-media-source-uri';
import { formatVideoDuration } from '@domain/format';

import { AppText } from './app-text';
import { MediaImage } from './media-image';
import { PlayBadge } from './play-badge';

const PLAY_BADGE_SIZE = 32;

interface VideoThumbnailProps extends PropsWithChildren {
  source: MediaSource;
  durationMs?: number;
  showsPlayIcon?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** `children` are centered over a dimmed image, for a status such as upload progress. */
export function VideoThumbnail({
  source,
  durationMs,
  showsPlayIcon = false,
  style,
  children,
}: VideoThumbnailProps): ReactNode {
  const colors = useColorTokens();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfacePressed }, style]}>
      {!showsPlayIcon && <VideoIcon size={20} color={colors.textSecondary} />}
      <MediaImage source={source} style={StyleSheet.absoluteFill} />
      {showsPlayIcon && (
        <View style={styles.playBadge}>
          <PlayBadge size={PLAY_BADGE_SIZE} />
        </View>
      )}
      {children ? <View style={styles.overlay}>{children}</View> : null}
      {durationMs !== undefined && (
        <View style={styles.durationBadge}>
          <AppText
            variant="caption"
            color="onAccent"
            tabular
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatVideoDuration(durationMs)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 60,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    borderCurve: 'continuous',
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: MEDIA_COLORS.scrim,
  },
  // In the center it would cover the speaker's face.
  playBadge: { position: 'absolute', start: 6, bottom: 6 },
  durationBadge: {
    position: 'absolute',
    end: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: 5,
    borderRadius: 6,
    backgroundColor: MEDIA_COLORS.glass,
  },
});
