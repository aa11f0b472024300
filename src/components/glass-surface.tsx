import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MEDIA_COLORS } from '@/constants/colors';

/** A dark surface over video: Liquid Glass on iOS 26 and later, translucent black elsewhere. */
export function GlassSurface({ style, ...viewProps }: ViewProps): ReactNode {
  if (isLiquidGlassAvailable()) {
    return (
      <GlassView colorScheme="dark" tintColor={MEDIA_COLORS.glass} style={style} {...viewProps} />
    );
  }
  return <View style={[styles.translucent, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  translucent: { backgroundColor: MEDIA_COLORS.glass },
});
