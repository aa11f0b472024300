import { useEventListener } from 'expo';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MEDIA_COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { formatVideoDuration } from '@domain/format';

import { AppText } from '../app-text';
import type { Playback } from './use-playback';

const ACCESSIBILITY_STEP_SECONDS = 5;
const DRAG_ACTIVATION_DISTANCE = 4;
const THUMB_SIZE = 12;

interface PlaybackTimelineProps {
  playback: Playback;
  /** Shown until the player has read the file. */
  expectedDurationMs: number;
}

/** Holds the position, so that a time update renders only this component. */
export function PlaybackTimeline({
  playback,
  expectedDurationMs,
}: PlaybackTimelineProps): ReactNode {
  const { player, phase } = playback;
  const [durationSeconds, setDurationSeconds] = useState(expectedDurationMs / 1000);
  const [playerSeconds, setPlayerSeconds] = useState(0);
  const [dragSeconds, setDragSeconds] = useState<number | null>(null);
  const [trackWidth, setTrackWidth] = useState(1);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    setPlayerSeconds(currentTime);
    if (player.duration > 0) setDurationSeconds(player.duration);
  });

  const positionSeconds = phase === 'ended' ? durationSeconds : (dragSeconds ?? playerSeconds);
  const fraction = durationSeconds > 0 ? Math.min(1, positionSeconds / durationSeconds) : 0;
  const positionLabel = formatVideoDuration(positionSeconds * 1000);
  const durationLabel = formatVideoDuration(durationSeconds * 1000);

  function seekWithinClip(seconds: number): number {
    const targetSeconds = Math.min(Math.max(seconds, 0), durationSeconds);
    setPlayerSeconds(targetSeconds);
    playback.seekTo(targetSeconds);
    return targetSeconds;
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => setDragSeconds(seekWithinClip((x / trackWidth) * durationSeconds)))
    .onFinalize(() => setDragSeconds(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => seekWithinClip((x / trackWidth) * durationSeconds));

  return (
    <View style={styles.timeline}>
      <TimeLabel text={positionLabel} />
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View
          accessible
          // `role="slider"` does not give the view the trait that VoiceOver adjusts by swiping.
          accessibilityRole="adjustable"
          aria-label="Playback position"
          aria-valuetext={`${positionLabel} of ${durationLabel}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            seekWithinClip(positionSeconds + direction * ACCESSIBILITY_STEP_SECONDS);
          }}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={styles.track}>
            <View style={[styles.elapsed, { width: `${fraction * 100}%` }]} />
          </View>
          <View
            style={[
              styles.thumb,
              { left: fraction * trackWidth - THUMB_SIZE / 2 },
              dragSeconds !== null && styles.draggedThumb,
            ]}
          />
        </View>
      </GestureDetector>
      <TimeLabel text={durationLabel} />
    </View>
  );
}

function TimeLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText
      aria-hidden
      variant="footnote"
      weight="medium"
      tabular
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  slider: { flex: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.track,
  },
  elapsed: { height: '100%', backgroundColor: MEDIA_COLORS.foreground },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.foreground,
  },
  draggedThumb: { transform: [{ scale: 1.6 }] },
});
