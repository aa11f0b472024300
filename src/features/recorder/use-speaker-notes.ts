import { useState } from 'react';

import { useAccountSession } from '@/hooks/use-account-session';
import { useSnackbar } from '@/hooks/use-snackbar';
import type { VideoDraft } from '@/services/drafts/draft-types';

interface SpeakerNotes {
  text: string;
  isEmpty: boolean;
  /** True while there is text but no draft to hold it. */
  isUnsaved: boolean;
  isShown: boolean;
  isEditing: boolean;
  toggleLabel: string;
  setText(text: string): void;
  startEditing(): void;
  finishEditing(): void;
  toggleVisibility(): void;
}

/** For a retake, the notes are those of `draft`, and an edit is stored there. */
export function useSpeakerNotes(draft: VideoDraft | null): SpeakerNotes {
  const { drafts } = useAccountSession();
  const { showSnackbar } = useSnackbar();
  const [text, setText] = useState(draft?.notes ?? '');
  const [mode, setMode] = useState<'shown' | 'hidden' | 'editing'>('shown');
  const isEmpty = text.trim() === '';

  function finishEditing(): void {
    setMode('shown');
    if (!draft) return;
    drafts
      .update(draft.id, { notes: text })
      .catch(() => showSnackbar('Couldn’t save your notes.', { tone: 'error' }));
  }

  return {
    text,
    isEmpty,
    isUnsaved: !isEmpty && draft === null,
    isShown: !isEmpty && mode === 'shown',
    isEditing: mode === 'editing',
    toggleLabel: mode === 'shown' && !isEmpty ? 'Hide notes' : 'Show notes',
    setText,
    startEditing: () => setMode('editing'),
    finishEditing,
    toggleVisibility: () => setMode(mode === 'shown' ? 'hidden' : 'shown'),
  };
}
