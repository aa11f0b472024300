import type { Member } from '@domain/documents';
import { getSearchWords } from '@domain/search-terms';

import { createDirectoryQuery } from '@/services/member-queries';

import { useAccountSession } from './use-account-session';
import { useLiveList, type LiveList } from './use-live-list';
import { useServices } from './use-services';

export const MEMBER_PAGE_SIZE = 25;

function compareNames(first: Member, second: Member): number {
  return first.sort_name.localeCompare(second.sort_name);
}

/** The other members who match `searchText`, or all of them if it is blank. */
export function useMemberSearch(searchText: string): LiveList<Member> {
  const { collections } = useServices().backend;
  const { memberId } = useAccountSession();
  const searchWords = getSearchWords(searchText);
  const isBrowsing = searchText.trim() === '';
  const list = useLiveList(
    ['directory', searchWords],
    createDirectoryQuery(collections, searchWords),
    { pageSize: MEMBER_PAGE_SIZE, isPersisted: searchWords.length === 0, keepsPreviousItems: true },
  );

  // Text with no letter or digit matches nobody.
  if (!isBrowsing && searchWords.length === 0) {
    return { ...list, items: [], hasMore: false, isLoadingMore: false };
  }
  const members = list.items?.filter(({ id }) => id !== memberId);
  // Sorting several pages of results would move rows while the member scrolls.
  const isSinglePage = (list.items?.length ?? 0) < MEMBER_PAGE_SIZE;
  return { ...list, items: !isBrowsing && isSinglePage ? members?.sort(compareNames) : members };
}
