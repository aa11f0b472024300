import { useLocalSearchParams } from 'expo-router';

import { memberIdSchema, uuidSchema } from '@domain/ids';

import { useAccountSession } from '@/hooks/use-account-session';
import { useDelivery } from '@/hooks/use-delivery';
import { useDraft } from '@/hooks/use-drafts';
import { useMember } from '@/hooks/use-member';
import type { DraftFields, VideoDestination, VideoDraft } from '@/services/drafts/draft-types';

import { buildReplyTitle } from './reply-title';

type RecorderParams = Partial<
  Record<'to' | 'replyTo' | 'conversation' | 'mode' | 'draftId', string>
>;

export interface RecordingTarget {
  destination: VideoDestination;
  /** The initial fields of a new draft. */
  fields: Partial<DraftFields>;
  /** The draft whose clip the recording replaces. */
  draft: VideoDraft | null;
  /** Tells the member what the recording is for. */
  caption: string | null;
}

/** Reads the route's parameters. A link can supply them, so malformed ids are ignored. */
export function useRecordingTarget(): RecordingTarget {
  const params = useLocalSearchParams<RecorderParams>();
  const { memberId } = useAccountSession();
  const addresseeId = memberIdSchema.safeParse(params.conversation ?? params.to).data;
  const recipientId = addresseeId && addresseeId !== memberId ? addresseeId : null;
  const replyTo = uuidSchema.safeParse(params.replyTo).data ?? null;

  const draft = useDraft(params.draftId);
  const recipientName = useMember(recipientId)?.display_name;
  const originalTitle = useDelivery(replyTo)?.title;

  if (params.mode === 'profile') {
    const caption = 'Say who you are and what you work on';
    return { destination: { type: 'profile' }, fields: {}, draft, caption };
  }
  if (draft) {
    const { destination, title, body, recipientIds, hasShareLink } = draft;
    const fields = { title, body, recipientIds, hasShareLink, replyTo: draft.replyTo };
    return { destination, fields, draft, caption: 'A new take replaces the current one' };
  }
  return {
    destination:
      params.conversation && recipientId
        ? { type: 'conversation', memberId: recipientId }
        : { type: 'inbox' },
    fields: {
      title: originalTitle ? buildReplyTitle(originalTitle) : '',
      recipientIds: recipientId ? [recipientId] : [],
      replyTo,
    },
    draft: null,
    caption: recipientName ? `${replyTo ? 'Reply to' : 'To'} ${recipientName}` : null,
  };
}
