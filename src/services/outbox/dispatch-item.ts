import type { CallableResponse } from '@domain/callables';

import type { CallFunction } from '../backend';
import { getDraftContent } from '../drafts/draft-content';
import type { VideoDraft } from '../drafts/draft-types';
import type { OutboxItem } from './outbox-types';

/** Only a send to Inboxes has a response. */
export type DispatchResponse = CallableResponse<'sendVideo'> | void;

function dispatchVideo(
  callFunction: CallFunction,
  localId: string,
  draft: VideoDraft,
): Promise<DispatchResponse> {
  const { videoId, destination, recipientIds, hasShareLink, replyTo } = draft;
  const content = getDraftContent(draft);
  switch (destination.type) {
    case 'inbox':
      return callFunction('sendVideo', { videoId, content, recipientIds, hasShareLink, replyTo });
    case 'conversation':
      return callFunction('sendMessage', {
        messageId: localId,
        recipientId: destination.memberId,
        text: '',
        video: { videoId, content },
      });
    case 'profile':
      return callFunction('setProfileVideo', { videoId });
  }
}

/** Makes the one call that delivers an item. The server applies each id once. */
export function dispatchItem(
  callFunction: CallFunction,
  { local_id: localId, payload }: OutboxItem,
): Promise<DispatchResponse> {
  switch (payload.type) {
    case 'video':
      return dispatchVideo(callFunction, localId, payload.draft);
    case 'message':
      return callFunction('sendMessage', {
        messageId: localId,
        recipientId: payload.recipientId,
        text: payload.text,
        video: payload.videoId === null ? null : { videoId: payload.videoId, content: null },
      });
    case 'videoViewed':
      return callFunction('markVideoViewed', { videoId: payload.videoId });
    case 'conversationRead':
      return callFunction('markConversationRead', {
        memberId: payload.memberId,
        throughMs: payload.throughMs,
      });
    case 'discardUpload':
      // Unlike deleteVideo, this call can never remove a video that has been sent.
      return callFunction('cancelSend', { videoId: payload.videoId, message: null }).then(
        () => undefined,
      );
  }
}
