import { collection, type CollectionReference, type Firestore } from 'firebase/firestore';

import type {
  Account,
  Attachment,
  Conversation,
  Delivery,
  Invite,
  Member,
  Message,
  ShareLink,
  Video,
} from '@domain/documents';

export interface Collections {
  members: CollectionReference<Member>;
  accounts: CollectionReference<Account>;
  invites: CollectionReference<Invite>;
  videos: CollectionReference<Video>;
  deliveries: CollectionReference<Delivery>;
  shareLinks: CollectionReference<ShareLink>;
  conversations: CollectionReference<Conversation>;
  getAttachments(videoId: string): CollectionReference<Attachment>;
  getMessages(conversationId: string): CollectionReference<Message>;
}

export function createCollections(firestore: Firestore): Collections {
  function getCollection<Data>(path: string): CollectionReference<Data> {
    return collection(firestore, path) as CollectionReference<Data>;
  }

  return {
    members: getCollection('members'),
    accounts: getCollection('accounts'),
    invites: getCollection('invites'),
    videos: getCollection('videos'),
    deliveries: getCollection('deliveries'),
    shareLinks: getCollection('share_links'),
    conversations: getCollection('conversations'),
    getAttachments: (videoId) => getCollection(`videos/${videoId}/attachments`),
    getMessages: (conversationId) => getCollection(`conversations/${conversationId}/messages`),
  };
}
