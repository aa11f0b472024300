import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { FormScreen } from '@/components/form-screen';
import { SignOutButton } from '@/components/sign-out-button';
import { SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

export function DeletionProgress({ canSignOut }: { canSignOut: boolean }): ReactNode {
  const colors = useColorTokens();
  return (
    <FormScreen footer={canSignOut && <SignOutButton variant="secondary" />}>
      <EmptyState
        icon={Trash}
        title="Deleting your account"
        message="This can take a few minutes. Once started, it finishes even if you close the app."
      >
        <ActivityIndicator
          aria-label="Deleting"
          color={colors.textSecondary}
          style={styles.spinner}
        />
      </EmptyState>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: SPACING.lg },
});
