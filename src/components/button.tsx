import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  BUTTON_HEIGHT,
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface VariantColors {
  label: ColorName;
  fill?: { resting: ColorName; pressed: ColorName };
}

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  primary: { label: 'onAccent', fill: { resting: 'accentFill', pressed: 'accentFillPressed' } },
  secondary: { label: 'text', fill: { resting: 'surface', pressed: 'surfacePressed' } },
  destructive: { label: 'accent', fill: { resting: 'surface', pressed: 'surfacePressed' } },
  text: { label: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  loading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColorTokens();
  const { label: labelColor, fill } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        fill && (isSmall ? styles.smallFilled : styles.regularFilled),
        fill && { backgroundColor: colors[pressed ? fill.pressed : fill.resting] },
        !fill && pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!loading && Icon && <Icon size={isSmall ? 17 : 20} color={colors[labelColor]} />}
      <AppText
        variant={isSmall ? 'subhead' : 'body'}
        weight="semibold"
        color={labelColor}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  regularFilled: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.control,
    borderCurve: 'continuous',
  },
  smallFilled: { paddingHorizontal: SPACING.lg, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
