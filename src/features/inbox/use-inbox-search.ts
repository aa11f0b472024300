import { useCurrentMember } from '@/hooks/use-current-member';
import { useDeliveryList } from '@/hooks/use-delivery-list';
import { useLiveList, type LiveList } from '@/hooks/use-live-list';
import { useServices } from '@/hooks/use-services';
import { createInboxSearchQuery, DELIVERY_LIST_KEY } from '@/services/delivery-queries';
import type { Delivery } from '@domain/documents';

// The database returns matches in id order, so a large page keeps most searches to one sort.
const SEARCH_PAGE_SIZE = 50;

/** The Inbox rows whose title and sender have a word that starts with each of `searchWords`. */
export function useInboxSearch(searchWords: string[]): LiveList<Delivery> {
  const { collections } = useServices().backend;
  const memberId = useCurrentMember().id;
  const recentDeliveries = useDeliveryList('all').items ?? [];
  const results = useLiveList(
    [DELIVERY_LIST_KEY, 'search', searchWords],
    searchWords.length > 0 ? createInboxSearchQuery(collections, memberId, searchWords) : null,
    { pageSize: SEARCH_PAGE_SIZE, isPersisted: false, keepsPreviousItems: true },
  );

  // Loaded Inbox rows supply the newest matches, which a page may lack, and the matches offline.
  const recentMatches = recentDeliveries.filter((delivery) =>
    searchWords.every((word) => delivery.search_terms[word] === true),
  );
  if (results.items === undefined && recentMatches.length === 0) return results;

  const matches = [...recentMatches, ...(results.items ?? [])];
  const uniqueMatches = [...new Map(matches.map((match) => [match.video_id, match])).values()];
  return {
    ...results,
    items: uniqueMatches.sort((left, right) => right.created_at - left.created_at),
  };
}
