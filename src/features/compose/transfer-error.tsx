import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { InlineError } from '@/components/inline-error';
import { useAccountSession } from '@/hooks/use-account-session';

interface TransferErrorProps {
  draftId: string;
  /** The draft's `videoId`, or the `id` of one of its files. */
  transferId: string;
}

/** Shows the server's refusal of an upload. Other failures are retried without a message. */
export function TransferError({ draftId, transferId }: TransferErrorProps): ReactNode {
  const { drafts, transfers } = useAccountSession();
  const message = useStore(transfers, (statuses) => {
    const status = statuses[transferId];
    return status?.phase === 'failed' ? status.message : null;
  });

  if (message === null) return null;
  return <InlineError message={message} onRetry={() => drafts.startUpload(draftId)} />;
}
