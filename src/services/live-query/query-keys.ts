import type { QueryKey } from '@tanstack/react-query';

export function getDocumentQueryKey(path: string): QueryKey {
  return ['document', path];
}

/** The key of a list that is stored for offline reading. */
export function getListQueryKey(key: QueryKey): QueryKey {
  return ['list', ...key];
}

/** The key of a list, such as a search, that is dropped when nothing shows it. */
export function getTransientListQueryKey(key: QueryKey): QueryKey {
  return ['transientList', ...key];
}

export function isListKey(queryKey: QueryKey): boolean {
  return queryKey[0] === 'list';
}

export function isPersistedKey(queryKey: QueryKey): boolean {
  return queryKey[0] === 'document' || isListKey(queryKey);
}
