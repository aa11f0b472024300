import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@domain/format';
import { INVITE_ALLOWANCE, INVITE_LIFETIME_DAYS } from '@domain/limits';
import { REFUSAL_MESSAGES } from '@domain/refusals';

import { AppText } from '@/components/app-text';
import { RADII, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

export function InviteAllowanceCard({ invitesLeft }: { invitesLeft: number }): ReactNode {
  const colors = useColorTokens();
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.surface }]}>
      <AppText variant="title">{`${formatCount(invitesLeft, 'invite')} left`}</AppText>
      <View style={styles.segments}>
        {Array.from({ length: INVITE_ALLOWANCE }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < invitesLeft ? colors.accent : colors.separator },
            ]}
          />
        ))}
      </View>
      <AppText variant="subhead" color="textSecondary">
        {invitesLeft === 0
          ? REFUSAL_MESSAGES.noInvitesLeft
          : `Each code works once and lasts ${INVITE_LIFETIME_DAYS} days.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  segments: { flexDirection: 'row', gap: SPACING.xs, marginBottom: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill },
});
