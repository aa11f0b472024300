import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';

interface CountBadgeProps {
  count: number;
  /** A higher count shows as this number and a plus sign. */
  maxCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a count of 0. */
export function CountBadge({ count, maxCount = 99, style }: CountBadgeProps): ReactNode {
  const colors = useColorTokens();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentFill }, style]}>
      <AppText
        variant="caption"
        color="onAccent"
        tabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count > maxCount ? `${maxCount}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
  },
});
