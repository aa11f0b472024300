import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColorTokens } from '@/hooks/use-color-tokens';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

interface SkeletonProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Pulses its blocks together and presents them to screen readers as one "Loading" element. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = 6,
}: SkeletonBlockProps): ReactNode {
  const colors = useColorTokens();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfacePressed }} />
  );
}
