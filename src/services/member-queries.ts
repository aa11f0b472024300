import { FieldPath, orderBy, query, where, type Query } from 'firebase/firestore';

import type { Member } from '@domain/documents';

import type { Collections } from './collections';

/**
 * Active members with a finished profile who match every one of `searchWords`.
 * Firestore would need an index per word to order a search, so only browsing is ordered.
 */
export function createDirectoryQuery(
  collections: Collections,
  searchWords: string[],
): Query<Member> {
  const activeMembers = query(collections.members, where('status', '==', 'active'));
  if (searchWords.length === 0) {
    return query(activeMembers, where('sort_name', '>', ''), orderBy('sort_name'));
  }
  return query(
    activeMembers,
    ...searchWords.map((word) => where(new FieldPath('search_terms', word), '==', true)),
  );
}

/** Every member of an organization, including deactivated ones. */
export function createRosterQuery(
  { members }: Collections,
  organizationId: string | null,
): Query<Member> {
  return query(members, where('organization_id', '==', organizationId), orderBy('sort_name'));
}
