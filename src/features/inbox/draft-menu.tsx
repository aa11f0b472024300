import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ActionSheet } from '@/components/action-sheet';
import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { useAccountSession } from '@/hooks/use-account-session';
import { useSnackbar } from '@/hooks/use-snackbar';
import type { VideoDraft } from '@/services/drafts/draft-types';
import { getErrorMessage } from '@/utils/error-message';

import { getDraftTitle } from './inbox-entries';

interface DraftMenuProps {
  /** Null while the menu is closed. */
  draft: VideoDraft | null;
  onOpenDraft(draft: VideoDraft): void;
  onClose(): void;
}

export function DraftMenu({ draft, onOpenDraft, onClose }: DraftMenuProps): ReactNode {
  const { drafts } = useAccountSession();
  const { showSnackbar } = useSnackbar();
  const [draftToDiscard, setDraftToDiscard] = useState<VideoDraft | null>(null);
  const discard = useMutation({
    mutationFn: (draftId: string) => drafts.discard(draftId),
    onSuccess: () => {
      setDraftToDiscard(null);
      showSnackbar('Draft discarded');
    },
  });

  return (
    <>
      <ActionSheet
        visible={draft !== null}
        title={draft ? getDraftTitle(draft) : undefined}
        actions={[
          { label: 'Open draft', icon: Pencil, onPress: () => draft && onOpenDraft(draft) },
          {
            label: 'Discard draft',
            icon: Trash,
            destructive: true,
            onPress: () => setDraftToDiscard(draft),
          },
        ]}
        onClose={onClose}
      />
      <ConfirmationSheet
        visible={draftToDiscard !== null}
        title={draftToDiscard ? `Discard “${getDraftTitle(draftToDiscard)}”?` : ''}
        message="The recording and its attachments will be deleted. This can’t be undone."
        confirmLabel="Discard"
        pending={discard.isPending}
        error={discard.error && getErrorMessage(discard.error)}
        onConfirm={() => draftToDiscard && discard.mutate(draftToDiscard.id)}
        onClose={() => setDraftToDiscard(null)}
        onDismissed={discard.reset}
      />
    </>
  );
}
