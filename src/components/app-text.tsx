import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  FONT_WEIGHTS,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  centered?: boolean;
  /** Fixed-width digits, for timers and counters. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  centered,
  tabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColorTokens();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'largeTitle' ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
