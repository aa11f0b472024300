import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { useAuthEmail } from '@/hooks/use-auth-email';
import { useSignOutMutation } from '@/hooks/use-sign-out-mutation';

export function SignOutSection(): ReactNode {
  const email = useAuthEmail();
  const signOut = useSignOutMutation();
  const [sheetStatus, setSheetStatus] = useState<'closed' | 'asking' | 'confirmed'>('closed');

  return (
    <>
      <ListSection title="Account">
        <ListRow
          title="Sign out"
          subtitle={email}
          icon={LogOut}
          tileColor="accent"
          destructive
          loading={signOut.isPending}
          onPress={() => setSheetStatus('asking')}
        />
      </ListSection>
      <ConfirmationSheet
        visible={sheetStatus === 'asking'}
        title="Sign out of Briefcast?"
        message="Drafts and anything not yet sent stay on this phone until you sign in again."
        confirmLabel="Sign out"
        onConfirm={() => setSheetStatus('confirmed')}
        onClose={() => setSheetStatus('closed')}
        onDismissed={sheetStatus === 'confirmed' ? signOut.mutate : undefined}
      />
    </>
  );
}
