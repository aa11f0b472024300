import { useEffect } from 'react';

import { useAccountSession } from './use-account-session';

/** Uploads the draft while the member is still looking at it, so that Send is one small call. */
export function useDraftUpload(draftId: string): void {
  const { drafts } = useAccountSession();
  useEffect(() => drafts.startUpload(draftId), [drafts, draftId]);
}
