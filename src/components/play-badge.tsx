import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEDIA_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';

const ICON_SCALE = 0.42;

/** The play symbol over a still frame. The enclosing control supplies the role and the name. */
export function PlayBadge({ size }: { size: number }): ReactNode {
  const color = MEDIA_COLORS.foreground;
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Play size={size * ICON_SCALE} color={color} fill={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.glass,
  },
});
