import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MEDIA_COLORS, type ColorName } from '@/constants/colors';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, RADII } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { GlassSurface } from './glass-surface';

interface IconButtonProps {
  icon: LucideIcon;
  /** The name that screen readers announce. */
  label: string;
  onPress(): void;
  variant?: 'surface' | 'glass' | 'accent' | 'plain';
  /** `square` has the corners of a Button, to stand beside one. */
  shape?: 'circle' | 'square';
  size?: number;
  iconSize?: number;
  color?: ColorName;
  /** Fills the icon, as for play and pause. */
  filled?: boolean;
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  shape = 'circle',
  size = MIN_TOUCH_TARGET,
  iconSize = 22,
  color,
  filled = false,
  selected,
  disabled = false,
  style,
}: IconButtonProps): ReactNode {
  const colors = useColorTokens();
  const borderRadius = shape === 'circle' ? size / 2 : RADII.control;
  const { foreground, resting, pressedFill } = {
    surface: {
      foreground: colors.text,
      resting: colors.surface,
      pressedFill: colors.surfacePressed,
    },
    plain: { foreground: colors.text, resting: undefined, pressedFill: colors.surfacePressed },
    glass: {
      foreground: MEDIA_COLORS.foreground,
      resting: undefined,
      pressedFill: MEDIA_COLORS.track,
    },
    accent: {
      foreground: colors.onAccent,
      resting: colors.accentFill,
      pressedFill: colors.accentFillPressed,
    },
  }[variant];
  const iconColor = color ? colors[color] : foreground;
  const isGlass = variant === 'glass';
  // Liquid Glass stops rendering under a translucent ancestor, so there only the icon is dimmed.
  const icon = (
    <Icon
      size={iconSize}
      color={iconColor}
      fill={filled ? iconColor : 'none'}
      style={isGlass && disabled ? styles.disabled : undefined}
    />
  );

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET - size) / 2)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.centered,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: pressed ? pressedFill : resting,
        },
        pressed && styles.pressed,
        disabled && !isGlass && styles.disabled,
        style,
      ]}
    >
      {isGlass ? (
        <GlassSurface style={[StyleSheet.absoluteFill, styles.centered, { borderRadius }]}>
          {icon}
        </GlassSurface>
      ) : (
        icon
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  pressed: { transform: [{ scale: 0.95 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
