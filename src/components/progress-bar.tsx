import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

export function getProgressAccessibilityProps(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
  };
}

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, style }: ProgressBarProps): ReactNode {
  const colors = useColorTokens();
  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.track, { backgroundColor: colors.separator }, style]}
    >
      <View
        style={[styles.fill, { width: `${progress * 100}%`, backgroundColor: colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
