import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/action-sheet';
import { ConfirmationSheet } from '@/components/confirmation-sheet';

import type { StopReason } from './camera-recording';

export type RecorderPrompt = 'closeRecording' | 'restart' | 'discardNotes';

interface RecorderPromptsProps {
  prompt: RecorderPrompt | null;
  onClose(): void;
  onStop(reason: StopReason): void;
  onDiscardNotes(): void;
}

/** The questions that the Recorder asks before it drops a recording or typed notes. */
export function RecorderPrompts({
  prompt,
  onClose,
  onStop,
  onDiscardNotes,
}: RecorderPromptsProps): ReactNode {
  return (
    <>
      <ActionSheet
        visible={prompt === 'closeRecording'}
        onClose={onClose}
        title="Keep this recording?"
        actions={[
          { label: 'Save as draft', icon: Save, onPress: () => onStop('saveAndClose') },
          {
            label: 'Discard recording',
            icon: Trash,
            destructive: true,
            onPress: () => onStop('discardAndClose'),
          },
        ]}
      />
      <ConfirmationSheet
        visible={prompt === 'restart'}
        onClose={onClose}
        title="Discard this take?"
        message="The countdown goes back to 0:45. Your notes stay."
        confirmLabel="Discard and retake"
        cancelLabel="Keep recording"
        onConfirm={() => {
          onStop('restart');
          onClose();
        }}
      />
      <ActionSheet
        visible={prompt === 'discardNotes'}
        onClose={onClose}
        title="Discard your notes?"
        message="Notes are saved with a recording, and you haven’t made one yet."
        actions={[
          { label: 'Discard notes', icon: Trash, destructive: true, onPress: onDiscardNotes },
        ]}
      />
    </>
  );
}
