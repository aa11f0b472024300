import { useStore } from 'zustand';

import type { VideoDraft } from '@/services/drafts/draft-types';

import { useAccountSession } from './use-account-session';

/** Newest first. */
export function useDrafts(): VideoDraft[] {
  return useStore(useAccountSession().drafts.state, (state) => state.drafts);
}

/** Returns null once the draft has been sent or discarded. */
export function useDraft(draftId: string | null | undefined): VideoDraft | null {
  return useStore(
    useAccountSession().drafts.state,
    (state) => state.drafts.find((draft) => draft.id === draftId) ?? null,
  );
}
