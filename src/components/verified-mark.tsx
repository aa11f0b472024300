import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColorTokens } from '@/hooks/use-color-tokens';

export const VERIFIED_LABEL = 'Verified organization';

/** Marks a member who joined with their organization's code. */
export function VerifiedMark({ size = 16 }: { size?: number }): ReactNode {
  const colors = useColorTokens();
  return (
    <View accessible role="img" aria-label={VERIFIED_LABEL}>
      <BadgeCheck size={size} color={colors.blue} />
    </View>
  );
}
