import { useDeliveryList } from '@/hooks/use-delivery-list';
import { useDrafts } from '@/hooks/use-drafts';
import type { LiveList } from '@/hooks/use-live-list';
import { useUnreadPredicate } from '@/hooks/use-viewed-marks';
import { isSenderDelivery } from '@/utils/delivery-summary';
import type { Delivery } from '@domain/documents';

import { mergeEntries, type InboxEntry, type InboxFilter } from './inbox-entries';
import { useSendEntries } from './use-send-entries';

export type InboxEntryList = Omit<LiveList<InboxEntry>, 'loadMore'> & { loadMore?(): void };

interface Inbox {
  list: InboxEntryList;
  draftCount: number;
  /** True if the member has no video under any filter. */
  isEmpty: boolean;
}

export function useInbox(filter: InboxFilter): Inbox {
  const allList = useDeliveryList('all');
  const filteredList = useDeliveryList(filter === 'drafts' ? 'all' : filter);
  const sends = useSendEntries((filter === 'sent' ? filteredList : allList).items);
  const drafts = useDrafts();
  const isUnread = useUnreadPredicate();

  const summary = {
    draftCount: drafts.length,
    isEmpty: allList.items?.length === 0 && sends.length === 0 && drafts.length === 0,
  };
  if (filter === 'drafts') {
    const items = drafts.map((draft) => ({ type: 'draft' as const, key: draft.id, draft }));
    return { ...summary, list: { ...allList, items, isLoadingMore: false, loadMore: undefined } };
  }

  const matchesFilter: (delivery: Delivery) => boolean = {
    all: () => true,
    unread: isUnread,
    sent: isSenderDelivery,
  }[filter];
  // Until a filter's own query answers, and offline, the rows of All that match stand in for it.
  const deliveries = (filteredList.items ?? allList.items ?? []).filter(matchesFilter);
  const entries = mergeEntries(filter === 'unread' ? [] : sends, deliveries);
  const isKnown = entries.length > 0 || filteredList.items !== undefined;
  return { ...summary, list: { ...filteredList, items: isKnown ? entries : undefined } };
}
