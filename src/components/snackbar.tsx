import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { COLOR_TOKENS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, RADII, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { SnackbarOptions } from '@/hooks/use-snackbar';

import { AppText } from './app-text';

// The snackbar is dark in both schemes.
const TONES = {
  success: { Icon: CircleCheck, iconColor: COLOR_TOKENS.dark.success },
  error: { Icon: CircleAlert, iconColor: COLOR_TOKENS.dark.warning },
  info: { Icon: Info, iconColor: COLOR_TOKENS.dark.text },
};

interface SnackbarProps extends SnackbarOptions {
  message: string;
  onHide(): void;
}

export function Snackbar({ message, tone = 'success', action, onHide }: SnackbarProps): ReactNode {
  const colors = useColorTokens();
  const { Icon, iconColor } = TONES[tone];

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.snackbar, { backgroundColor: colors.snackbar }, !action && styles.inert]}
    >
      <Icon size={18} color={iconColor} style={styles.icon} />
      <AppText variant="subhead" weight="medium" color="onAccent" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText variant="subhead" weight="bold" color="onAccent" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Pressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    borderCurve: 'continuous',
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  inert: { pointerEvents: 'none' },
  icon: { flexShrink: 0 },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingStart: SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { opacity: PRESSED_OPACITY },
});
