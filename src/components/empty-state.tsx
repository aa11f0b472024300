import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';
import { Button } from './button';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void; loading?: boolean };
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  action,
  style,
  children,
}: EmptyStateProps): ReactNode {
  const colors = useColorTokens();
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.iconCircle, { backgroundColor: colors.accentSoft }]}>
        <Icon size={36} strokeWidth={1.8} color={colors.accent} />
      </View>
      <AppText role="heading" variant="title" weight="semibold" centered>
        {title}
      </AppText>
      {message ? (
        <AppText variant="subhead" color="textSecondary" centered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
  },
  message: { maxWidth: 296 },
  action: { marginTop: SPACING.lg },
});
