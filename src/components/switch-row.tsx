import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useColorTokens } from '@/hooks/use-color-tokens';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tileColor' | 'disabled' | 'disabledReason'
> {
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the control, so the switch itself takes no touches and no focus. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColorTokens();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={rowProps.disabled === true || rowProps.disabledReason !== undefined}
            trackColor={{ false: colors.separator, true: colors.switchOn }}
            thumbColor={colors.onAccent}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
