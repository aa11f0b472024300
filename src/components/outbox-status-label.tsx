import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useOutboxRetry } from '@/hooks/use-outbox-retry';
import { useOutboxStatus } from '@/hooks/use-outbox-status';
import type { OutboxItem } from '@/services/outbox/outbox-types';

import { AppText } from './app-text';
import { Button } from './button';

const ICON_SIZE = 14;

interface OutboxStatusLabelProps {
  item: OutboxItem;
  /** Replaces the generic label of a failed item with the cause. */
  showsFailureReason?: boolean;
}

export function OutboxStatusLabel({ item, showsFailureReason }: OutboxStatusLabelProps): ReactNode {
  const colors = useColorTokens();
  const retryItem = useOutboxRetry();
  const { phase, label } = useOutboxStatus(item);
  const hasFailed = phase === 'failed';
  const color = hasFailed ? 'warning' : 'textSecondary';

  return (
    <View style={styles.row}>
      {hasFailed && <CircleAlert size={ICON_SIZE} color={colors[color]} />}
      {phase === 'offline' && <Clock size={ICON_SIZE} color={colors[color]} />}
      <AppText variant="footnote" color={color} tabular style={styles.label}>
        {(showsFailureReason && item.failure_message) || label}
      </AppText>
      {hasFailed && (
        <Button
          label="Retry"
          variant="text"
          size="small"
          onPress={() => retryItem(item.local_id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
