import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';
import { Button } from './button';

interface InlineErrorProps {
  message: string;
  onRetry?(): void;
  style?: StyleProp<ViewStyle>;
}

export function InlineError({ message, onRetry, style }: InlineErrorProps): ReactNode {
  const colors = useColorTokens();

  // iOS has no live regions, so the message is announced explicitly.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.row, style]}>
      <CircleAlert size={16} color={colors.accent} />
      <AppText role="alert" variant="subhead" color="accent" style={styles.message}>
        {message}
      </AppText>
      {onRetry && <Button label="Retry" variant="secondary" size="small" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
