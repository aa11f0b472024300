import type { ReactNode } from 'react';

import { InlineError } from '@/components/inline-error';
import { useAccountSession } from '@/hooks/use-account-session';
import { useTransferStatus } from '@/hooks/use-transfer-status';

interface TransferErrorProps {
  draftId: string;
  /** The draft's `videoId`, or the `id` of one of its files. */
  transferId: string;
}

/** Shows the server's refusal of an upload. Other failures are retried without a message. */
export function TransferError({ draftId, transferId }: TransferErrorProps): ReactNode {
  const { drafts } = useAccountSession();
  const status = useTransferStatus(transferId);

  if (status?.phase !== 'failed') return null;
  return <InlineError message={status.message} onRetry={() => drafts.startUpload(draftId)} />;
}
