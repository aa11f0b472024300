import { useState } from 'react';

import type { VideoDraft } from '@/services/drafts/draft-types';

import { useDraft } from './use-drafts';

/** Keeps the last version of a sent or discarded draft, for the screen's exit animation. */
export function useRetainedDraft(draftId: string): VideoDraft | null {
  const draft = useDraft(draftId);
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) setLastDraft(draft);
  return draft ?? lastDraft;
}
