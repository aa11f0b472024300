import { LinearGradient } from 'expo-linear-gradient';
import Maximize from 'lucide-react-native/icons/maximize';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MEDIA_COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

import { AppText } from '../app-text';
import { IconButton } from '../icon-button';
import { PlaybackTimeline } from './playback-timeline';
import type { Playback } from './use-playback';
import { usePlaybackRate } from './use-playback-rate';

interface PlaybackControlsProps {
  playback: Playback;
  durationMs: number;
  onEnterFullScreen(): void;
}

export function PlaybackControls({
  playback,
  durationMs,
  onEnterFullScreen,
}: PlaybackControlsProps): ReactNode {
  const { rate, selectNextRate } = usePlaybackRate();
  const isPlaying = playback.phase === 'playing';
  return (
    <LinearGradient
      colors={[MEDIA_COLORS.transparent, MEDIA_COLORS.scrim, MEDIA_COLORS.scrim]}
      style={styles.bar}
    >
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="plain"
        iconSize={20}
        filled
        onPress={playback.togglePlayback}
      />
      <PlaybackTimeline playback={playback} expectedDurationMs={durationMs} />
      <Pressable
        role="button"
        aria-label={`Playback speed, ${rate}×`}
        onPress={selectNextRate}
        style={({ pressed }) => [styles.rateButton, pressed && styles.pressed]}
      >
        <View style={styles.ratePill}>
          <AppText
            variant="footnote"
            weight="bold"
            centered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {rate}×
          </AppText>
        </View>
      </Pressable>
      <IconButton
        icon={Maximize}
        label="Full screen"
        variant="plain"
        iconSize={20}
        onPress={onEnterFullScreen}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  rateButton: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', marginStart: SPACING.sm },
  ratePill: {
    minWidth: MIN_TOUCH_TARGET + SPACING.xs,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.glass,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
