import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';
import { Button } from './button';

const TONE_COLORS = {
  warning: { icon: 'warning', background: 'warningSoft' },
  error: { icon: 'accent', background: 'accentSoft' },
  info: { icon: 'textSecondary', background: 'surface' },
} as const;

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: keyof typeof TONE_COLORS;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon: Icon,
  title,
  message,
  tone = 'warning',
  action,
  style,
}: BannerProps): ReactNode {
  const colors = useColorTokens();
  const toneColors = TONE_COLORS[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[toneColors.background] }, style]}>
      <Icon size={18} color={colors[toneColors.icon]} />
      <View accessible role="alert" aria-live="polite" style={styles.text}>
        <AppText variant="subhead" weight="semibold" style={styles.line}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="subhead" color="textSecondary" style={styles.line}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="text" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderCurve: 'continuous',
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingVertical: 10,
  },
  line: { flexShrink: 1 },
});
