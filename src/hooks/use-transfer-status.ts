import { useStore } from 'zustand';

import type { TransferStatus } from '@/services/drafts/draft-types';

import { useAccountSession } from './use-account-session';

/** `id` is a draft's `videoId` or an attachment's `id`. Returns null while nothing is under way. */
export function useTransferStatus(id: string | null): TransferStatus | null {
  return useStore(useAccountSession().transfers, (statuses) =>
    id === null ? null : (statuses[id] ?? null),
  );
}
