import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { MAX_VIDEO_DURATION_MS } from '@domain/limits';

import { MEDIA_COLORS } from '@/constants/colors';
import { DISABLED_OPACITY } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { getRemainingMs, type RecordingClock } from './recording-clock';

const BUTTON_SIZE = 84;
const RING_WIDTH = 5;
const CENTER = BUTTON_SIZE / 2;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
const DISC_SIZE = 66;
const SQUARE_SIZE = 32;
const SQUARE_RADIUS = 8;
const MORPH_MS = 200;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ShutterButtonProps {
  isRecording: boolean;
  clock: RecordingClock;
  disabled: boolean;
  onPress(): void;
}

/** Both animations run on the UI thread, so a recording causes no re-render here. */
export function ShutterButton({
  isRecording,
  clock,
  disabled,
  onPress,
}: ShutterButtonProps): ReactNode {
  const colors = useColorTokens();
  const morph = useSharedValue(0);
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    morph.set(withTiming(isRecording ? 1 : 0, { duration: MORPH_MS }));
  }, [isRecording, morph]);

  useEffect(() => {
    const duration = getRemainingMs(clock);
    // The ring shows elapsed time. With reduced motion it would otherwise jump to its end.
    const timing = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    remainingFraction.set(
      clock.runningSinceMs === null ? duration / MAX_VIDEO_DURATION_MS : withTiming(0, timing),
    );
  }, [clock, remainingFraction]);

  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * remainingFraction.get(),
  }));
  const shapeStyle = useAnimatedStyle(() => {
    const size = interpolate(morph.get(), [0, 1], [DISC_SIZE, SQUARE_SIZE]);
    const borderRadius = interpolate(morph.get(), [0, 1], [DISC_SIZE / 2, SQUARE_RADIUS]);
    return { width: size, height: size, borderRadius };
  });

  return (
    <Pressable
      role="button"
      aria-label={isRecording ? 'Stop recording' : 'Start recording'}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Svg width={BUTTON_SIZE} height={BUTTON_SIZE} style={styles.ring}>
        <Circle {...RING} stroke={isRecording ? MEDIA_COLORS.track : MEDIA_COLORS.foreground} />
        <AnimatedCircle
          {...RING}
          stroke={isRecording ? colors.accentFill : MEDIA_COLORS.transparent}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
          animatedProps={progressProps}
        />
      </Svg>
      <Animated.View style={[{ backgroundColor: colors.accentFill }, shapeStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CENTER,
    backgroundColor: MEDIA_COLORS.glass,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  pressed: { transform: [{ scale: 0.94 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
