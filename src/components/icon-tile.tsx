import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

export type TileColor = 'accent' | 'blue' | 'indigo' | 'success' | 'warning' | 'textSecondary';

const TILE_ALPHA_HEX = '26';

interface IconTileProps {
  icon: LucideIcon;
  color: TileColor;
}

export function IconTile({ icon: Icon, color }: IconTileProps): ReactNode {
  const tint = useColorTokens()[color];
  return (
    <View style={[styles.tile, { backgroundColor: `${tint}${TILE_ALPHA_HEX}` }]}>
      <Icon size={20} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    borderCurve: 'continuous',
  },
});
