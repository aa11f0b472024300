import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** A 28 pt element before the label, such as an Avatar. */
  leading?: ReactNode;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  selected,
  icon: Icon,
  trailingIcon: TrailingIcon,
  leading,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ChipProps): ReactNode {
  const colors = useColorTokens();
  const labelColor = selected ? 'onInverse' : 'text';

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-selected={selected}
      disabled={disabled}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        leading !== undefined && styles.withLeading,
        { backgroundColor: selected ? colors.inverse : colors.surface },
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {leading}
      {Icon && <Icon size={16} color={colors[labelColor]} />}
      <AppText
        variant="subhead"
        weight="medium"
        color={labelColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && (
        <TrailingIcon size={14} color={selected ? colors.onInverse : colors.textSecondary} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingStart: 14,
    paddingEnd: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  withLeading: { paddingStart: SPACING.xs },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
