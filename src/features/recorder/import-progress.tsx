import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { MEDIA_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

/** Replaces the camera during an import, so that the trim editor can have the audio session. */
export function ImportProgress(): ReactNode {
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={MEDIA_COLORS.foreground} />
      <AppText color="textSecondary">Preparing your video…</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
