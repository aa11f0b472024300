import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { useAccountSession } from '@/hooks/use-account-session';
import { useGoBack } from '@/hooks/use-go-back';
import { useSnackbar } from '@/hooks/use-snackbar';
import type { VideoDraft } from '@/services/drafts/draft-types';

import { ActionSheet } from './action-sheet';

interface CloseDraftSheetProps {
  visible: boolean;
  draft: VideoDraft;
  onClose(): void;
  onSave(): void;
}

/** Asks whether to keep the draft on the current screen. Discarding it leaves the screen. */
export function CloseDraftSheet({
  visible,
  draft,
  onClose,
  onSave,
}: CloseDraftSheetProps): ReactNode {
  const { drafts } = useAccountSession();
  const { showSnackbar } = useSnackbar();
  const goBack = useGoBack();
  const title = draft.title.trim();

  async function discardDraft(): Promise<void> {
    try {
      await drafts.discard(draft.id);
      showSnackbar('Draft discarded');
      goBack();
    } catch {
      showSnackbar('Couldn’t discard the draft. Try again.', { tone: 'error' });
    }
  }

  return (
    <ActionSheet
      visible={visible}
      onClose={onClose}
      title={title ? `Keep “${title}”?` : 'Keep this video?'}
      message="Drafts are in your Inbox, and only you can see them."
      actions={[
        { label: 'Keep as draft', icon: Save, onPress: onSave },
        {
          label: 'Discard video',
          icon: Trash,
          destructive: true,
          onPress: () => void discardDraft(),
        },
      ]}
    />
  );
}
