import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxItem } from '@/services/outbox/outbox-types';
import { getOutboxStatus, type OutboxStatus } from '@/utils/outbox-status';

import { useAccountSession } from './use-account-session';
import { useIsOnline } from './use-network-state';

/** Renders the caller again only when this item's status changes. */
export function useOutboxStatus(item: OutboxItem): OutboxStatus {
  const isOnline = useIsOnline();
  return useStore(
    useAccountSession().transfers,
    useShallow((statuses) => getOutboxStatus(item, statuses, isOnline)),
  );
}
