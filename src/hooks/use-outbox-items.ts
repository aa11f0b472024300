import { useStore } from 'zustand';

import type { OutboxItem } from '@/services/outbox/outbox-types';

import { useAccountSession } from './use-account-session';

/** Oldest first, including read marks. Upload progress does not change this list. */
export function useOutboxItems(): OutboxItem[] {
  return useStore(useAccountSession().outbox.state, (state) => state.items);
}
