import { useState } from 'react';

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

function useDirectory(searchWords: string[] | null): LiveList<Member> {
  const { collections } = useServices().backend;
  return useLiveList(
    ['directory', searchWords],
    searchWords && createDirectoryQuery(collections, searchWords),
    { pageSize: MEMBER_PAGE_SIZE, isPersisted: searchWords?.length === 0 },
  );
}

/** Loads the directory's first page if none is stored, so that recipients can be picked offline. */
export function useDirectoryPrefetch(): void {
  const [isStored, setIsStored] = useState(false);
  const { items } = useDirectory(isStored ? null : []);
  if (items && !isStored) setIsStored(true);
}

function getSearchResults(
  searchWords: string[],
  results: LiveList<Member>,
  directory: LiveList<Member>,
): Member[] | undefined {
  // Text with no letter or digit matches nobody.
  if (searchWords.length === 0) {
    return [];
  }
  if (results.items) {
    // Sorting several pages would move rows while the member scrolls.
    const isSinglePage = results.items.length < MEMBER_PAGE_SIZE;
    return isSinglePage ? [...results.items].sort(compareNames) : results.items;
  }
  // Until the database answers, and offline, the loaded part of the directory gives the matches.
  const loadedMatches = directory.items?.filter(({ search_terms }) =>
    searchWords.every((word) => search_terms[word] === true),
  );
  return loadedMatches?.length ? loadedMatches : undefined;
}

/** The other members who match `searchText`, or all of them if it is empty. */
export function useMemberSearch(searchText: string): LiveList<Member> {
  const { memberId } = useAccountSession();
  const searchWords = getSearchWords(searchText);
  const directory = useDirectory([]);
  const results = useDirectory(searchWords.length > 0 ? searchWords : null);

  const list =
    searchText === ''
      ? directory
      : { ...results, items: getSearchResults(searchWords, results, directory) };
  return { ...list, items: list.items?.filter(({ id }) => id !== memberId) };
}
