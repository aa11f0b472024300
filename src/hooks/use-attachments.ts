import { orderBy, query } from 'firebase/firestore';

import type { Attachment } from '@domain/documents';
import { MAX_ATTACHMENT_COUNTS } from '@domain/limits';

import { useLiveList, type LiveList } from './use-live-list';
import { useServices } from './use-services';

const MAX_ATTACHMENT_COUNT = Object.values(MAX_ATTACHMENT_COUNTS).reduce(
  (sum, count) => sum + count,
);

/** All attachments of a video, in the sender's order. */
export function useAttachments(videoId: string | null): LiveList<Attachment> {
  const { collections } = useServices().backend;
  return useLiveList(
    ['attachments', videoId],
    videoId ? query(collections.getAttachments(videoId), orderBy('position')) : null,
    { pageSize: MAX_ATTACHMENT_COUNT },
  );
}
