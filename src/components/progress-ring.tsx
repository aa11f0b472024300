import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { MEDIA_COLORS } from '@/constants/colors';

import { getProgressAccessibilityProps } from './progress-bar';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size?: number;
  strokeWidth?: number;
  color?: string;
  trackColor?: string;
}

/** The default colors are for use over a thumbnail. */
export function ProgressRing({
  progress,
  label,
  size = 28,
  strokeWidth = 3,
  color = MEDIA_COLORS.foreground,
  trackColor = MEDIA_COLORS.track,
}: ProgressRingProps): ReactNode {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View {...getProgressAccessibilityProps(label, progress)}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={trackColor} />
        <Circle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - progress)}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
    </View>
  );
}
