import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';

import { ListCell } from './list-section';
import { Skeleton, SkeletonBlock } from './skeleton';

const LAYOUTS = {
  video: {
    isGrouped: false,
    padding: 8,
    leading: { width: 60, height: 80, radius: RADII.thumbnail },
  },
  conversation: { isGrouped: false, padding: 12, leading: { width: 48, height: 48, radius: 24 } },
  member: { isGrouped: true, padding: 10, leading: { width: 44, height: 44, radius: 22 } },
  text: { isGrouped: true, padding: 14, leading: null },
};

interface SkeletonRowsProps {
  layout: keyof typeof LAYOUTS;
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonRows({ layout, rowCount = 6, style }: SkeletonRowsProps): ReactNode {
  const { isGrouped, padding, leading } = LAYOUTS[layout];
  return (
    <Skeleton style={[!isGrouped && styles.separateCards, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <ListCell
          key={index}
          isFirst={!isGrouped || index === 0}
          isLast={!isGrouped || index === rowCount - 1}
        >
          <View style={[styles.row, { padding }]}>
            {leading && <SkeletonBlock {...leading} />}
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '62%' : '48%'} height={14} />
              <SkeletonBlock width="36%" height={10} />
            </View>
          </View>
        </ListCell>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  separateCards: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
