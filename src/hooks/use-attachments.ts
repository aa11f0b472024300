import { orderBy, query } from 'firebase/firestore';

import type { Attachment } from '@domain/documents';
import { MAX_ATTACHMENT_COUNTS } from '@domain/limits';

import { useLiveList, type LiveList } from './use-live-list';
import { useServices } from './use-services';

const MAX_ATTACHMENT_COUNT =
  MAX_ATTACHMENT_COUNTS.image + MAX_ATTACHMENT_COUNTS.document + MAX_ATTACHMENT_COUNTS.link;

/** All attachments of a video, in the sender's order. */
export function useAttachments(videoId: string | null): LiveList<Attachment> {
  const { collections } = useServices().backend;
  return useLiveList(
    ['attachments', videoId],
    videoId ? query(collections.getAttachments(videoId), orderBy('position')) : null,
    { pageSize: MAX_ATTACHMENT_COUNT },
  );
}
