import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { MessageInput } from '@/services/outbox/outbox-types';

import { useAccountSession } from './use-account-session';
import { useSnackbar } from './use-snackbar';

export interface Withdrawal {
  action: 'cancel' | 'edit';
  localId: string;
}

interface WithdrawalCallbacks {
  onDone(): void;
  onEditMessage?(message: MessageInput): void;
}

/** Cancels an outbox item, or takes it back for editing. */
export function useOutboxWithdrawal({
  onDone,
  onEditMessage,
}: WithdrawalCallbacks): UseMutationResult<void, Error, Withdrawal> {
  const { outbox } = useAccountSession();
  const { showSnackbar } = useSnackbar();

  async function withdrawItem({ action, localId }: Withdrawal): Promise<void> {
    const result =
      action === 'edit' ? await outbox.edit(localId) : { outcome: await outbox.cancel(localId) };
    onDone();
    switch (result.outcome) {
      case 'alreadySent':
        return showSnackbar('This was already sent.', { tone: 'info' });
      case 'cancelled':
        return showSnackbar('Send cancelled');
      case 'restoredMessage':
        return onEditMessage?.(result.message);
      case 'restoredDraft':
        return router.push({ pathname: '/compose/[draftId]', params: { draftId: result.draftId } });
    }
  }

  return useMutation({ mutationFn: withdrawItem, networkMode: 'always' });
}
