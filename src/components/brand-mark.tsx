import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColorTokens } from '@/hooks/use-color-tokens';

/** A three-quarter ring, for 45 of 60 seconds, around a record dot. */
export function BrandMark({ size = 64 }: { size?: number }): ReactNode {
  const colors = useColorTokens();
  return (
    <View accessible role="img" aria-label="Briefcast">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={colors.accentFill} />
        <Path
          d="M32 14a18 18 0 1 1-18 18"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={5.5}
          strokeLinecap="round"
        />
        <Circle cx={32} cy={32} r={7} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
