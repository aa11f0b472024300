import { getDraftFiles } from '@/services/drafts/draft-content';
import type { TransferStatus } from '@/services/drafts/draft-types';
import type { OutboxItem } from '@/services/outbox/outbox-types';

export interface OutboxStatus {
  phase: 'offline' | 'queued' | 'uploading' | 'processing' | 'sending' | 'failed';
  label: string;
  /** From 0 to 1 while uploading, otherwise null. */
  fraction: number | null;
}

type TransferStatuses = Record<string, TransferStatus | undefined>;

function getTransferStatuses(
  { payload }: OutboxItem,
  statuses: TransferStatuses,
): TransferStatus[] {
  if (payload.type !== 'video') return [];
  const ids = [payload.draft.videoId, ...getDraftFiles(payload.draft).map((file) => file.id)];
  return ids.flatMap((id) => statuses[id] ?? []);
}

export function getOutboxStatus(
  item: OutboxItem,
  statuses: TransferStatuses,
  isOnline: boolean,
): OutboxStatus {
  if (item.state === 'failed') return { phase: 'failed', label: 'Couldn’t send', fraction: null };
  if (!isOnline) {
    return { phase: 'offline', label: 'Sends when you’re back online', fraction: null };
  }

  const transfers = getTransferStatuses(item, statuses);
  const fractions = transfers.flatMap((status) =>
    status.phase === 'uploading' ? [status.fraction] : [],
  );
  if (fractions.length > 0) {
    // The files upload in parallel, so the slowest one decides when the send can go.
    const fraction = Math.min(...fractions);
    return { phase: 'uploading', label: `Uploading ${Math.round(fraction * 100)}%`, fraction };
  }
  if (transfers.some((status) => status.phase === 'processing')) {
    return { phase: 'processing', label: 'Processing…', fraction: null };
  }
  if (item.state === 'sending') return { phase: 'sending', label: 'Sending…', fraction: null };
  const label = item.attempts > 0 ? 'Trying again soon…' : 'Waiting to send…';
  return { phase: 'queued', label, fraction: null };
}
