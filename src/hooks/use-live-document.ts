import type { DocumentReference } from 'firebase/firestore';

import { createLiveDocument } from '@/services/live-query/live-document';
import { getDocumentQueryKey } from '@/services/live-query/query-keys';

import { useLiveQuery, type LiveResult } from './use-live-query';

/** `data` is null if the document is missing or the rules deny it. */
export function useLiveDocument<Data>(
  reference: DocumentReference<Data> | null,
): LiveResult<Data | null> {
  return useLiveQuery(
    getDocumentQueryKey(reference?.path ?? ''),
    reference && createLiveDocument(reference),
  );
}
