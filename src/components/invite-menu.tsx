import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useState, type ReactNode } from 'react';

import { formatInviteCode } from '@domain/invites';

import { useCallable } from '@/hooks/use-callable';
import { useSnackbar } from '@/hooks/use-snackbar';
import { getErrorMessage } from '@/utils/error-message';

import { ActionSheet } from './action-sheet';
import { ConfirmationSheet } from './confirmation-sheet';

interface InviteMenuProps {
  /** Null while the menu is closed. */
  code: string | null;
  onClose(): void;
}

/** Copies or revokes an open invite. */
export function InviteMenu({ code, onClose }: InviteMenuProps): ReactNode {
  const { showSnackbar } = useSnackbar();
  const [codeToRevoke, setCodeToRevoke] = useState<string | null>(null);
  const revokeInvite = useCallable('revokeInvite', {
    onSuccess: () => {
      setCodeToRevoke(null);
      showSnackbar('Invite revoked');
    },
  });

  async function copyCode(): Promise<void> {
    await setStringAsync(code ?? '');
    showSnackbar('Code copied');
  }

  function askToRevoke(): void {
    revokeInvite.reset();
    setCodeToRevoke(code);
  }

  return (
    <>
      <ActionSheet
        visible={code !== null}
        onClose={onClose}
        title={formatInviteCode(code ?? '')}
        actions={[
          { label: 'Copy code', icon: Copy, onPress: copyCode },
          { label: 'Revoke', icon: TicketX, destructive: true, onPress: askToRevoke },
        ]}
      />
      <ConfirmationSheet
        visible={codeToRevoke !== null}
        onClose={() => setCodeToRevoke(null)}
        title={`Revoke ${formatInviteCode(codeToRevoke ?? '')}?`}
        message="Nobody will be able to join with this code."
        confirmLabel="Revoke invite"
        onConfirm={() => codeToRevoke && revokeInvite.mutate({ code: codeToRevoke })}
        pending={revokeInvite.isPending}
        error={revokeInvite.error && getErrorMessage(revokeInvite.error)}
      />
    </>
  );
}
