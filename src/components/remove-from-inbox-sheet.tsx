import type { ReactNode } from 'react';

import { useCallable } from '@/hooks/use-callable';
import { useSnackbar } from '@/hooks/use-snackbar';
import { getErrorMessage } from '@/utils/error-message';
import type { Delivery } from '@domain/documents';

import { ConfirmationSheet } from './confirmation-sheet';

interface RemoveFromInboxSheetProps {
  /** Null while the sheet is closed. */
  delivery: Delivery | null;
  onClose(): void;
  /** Called after the removal, once the sheet is gone. */
  onRemoved?(): void;
}

export function RemoveFromInboxSheet({
  delivery,
  onClose,
  onRemoved,
}: RemoveFromInboxSheetProps): ReactNode {
  const { showSnackbar } = useSnackbar();
  const removal = useCallable('removeFromInbox', { onSuccess: onClose });

  function finishRemoval(): void {
    if (removal.isSuccess) {
      showSnackbar('Removed from your Inbox');
      onRemoved?.();
    }
    removal.reset();
  }

  return (
    <ConfirmationSheet
      visible={delivery !== null}
      title={`Remove “${delivery?.title}” from your Inbox?`}
      message="It stays available to the sender and the other recipients."
      confirmLabel="Remove"
      pending={removal.isPending}
      error={removal.error && getErrorMessage(removal.error)}
      onConfirm={() => delivery && removal.mutate({ videoId: delivery.video_id })}
      onClose={onClose}
      onDismissed={finishRemoval}
    />
  );
}
