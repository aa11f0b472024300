import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { getErrorMessage } from '@/utils/error-message';

interface LaunchScreenProps {
  error: Error | null;
  onRetry(): void;
}

/** Shows when a signed-in member's profile is not stored on the device and must be fetched. */
export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactNode {
  const colors = useColorTokens();
  return (
    <Screen fullBleed style={styles.screen}>
      {error ? (
        <ErrorState
          title="Couldn’t load your account"
          message={getErrorMessage(error)}
          onRetry={onRetry}
        />
      ) : (
        <ActivityIndicator aria-label="Loading your account" color={colors.textSecondary} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'center' },
});
