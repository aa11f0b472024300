import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CountBadge } from '@/components/count-badge';
import { PRESSED_OPACITY, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';

// The listeners behind the badges read at most 10 documents.
const MAX_EXACT_COUNT = 9;

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  unreadCount: number;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({
  label,
  icon: Icon,
  unreadCount,
  isSelected,
  onPress,
}: TabButtonProps): ReactNode {
  const colors = useColorTokens();
  const color = isSelected ? 'accent' : 'textSecondary';
  const countText = unreadCount > MAX_EXACT_COUNT ? `more than ${MAX_EXACT_COUNT}` : unreadCount;

  return (
    <Pressable
      role="tab"
      aria-label={unreadCount > 0 ? `${label}, ${countText} unread` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View>
        <Icon size={25} color={colors[color]} />
        <CountBadge count={unreadCount} maxCount={MAX_EXACT_COUNT} style={styles.badge} />
      </View>
      <AppText
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', minHeight: 50, paddingTop: SPACING.sm },
  pressed: { opacity: PRESSED_OPACITY },
  badge: { position: 'absolute', top: -SPACING.xs, left: 17 },
  label: { fontSize: 11 },
});
