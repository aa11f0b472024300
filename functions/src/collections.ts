import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import type {
  Account,
  Attachment,
  Conversation,
  Delivery,
  Invite,
  Member,
  Message,
  Organization,
  ShareLink,
  Video,
} from '@domain/documents';

/** The collections that the app reads. An area declares its server-only collections itself. */
export interface Collections {
  members: CollectionReference<Member, Member>;
  accounts: CollectionReference<Account, Account>;
  organizations: CollectionReference<Organization, Organization>;
  invites: CollectionReference<Invite, Invite>;
  videos: CollectionReference<Video, Video>;
  deliveries: CollectionReference<Delivery, Delivery>;
  shareLinks: CollectionReference<ShareLink, ShareLink>;
  conversations: CollectionReference<Conversation, Conversation>;
  getAttachments(videoId: string): CollectionReference<Attachment, Attachment>;
  getMessages(conversationId: string): CollectionReference<Message, Message>;
}

export function getCollection<Data extends object>(
  firestore: Firestore,
  path: string,
): CollectionReference<Data, Data> {
  return firestore.collection(path) as CollectionReference<Data, Data>;
}

type Snapshots<References extends DocumentReference[]> = {
  [Index in keyof References]: Awaited<ReturnType<References[Index]['get']>>;
};

/** Reads documents of different types in one request. `getAll` types them all alike. */
export function getSnapshots<References extends DocumentReference[]>(
  transaction: Transaction,
  ...references: References
): Promise<Snapshots<References>> {
  return transaction.getAll(...references) as Promise<Snapshots<References>>;
}

export function createCollections(firestore: Firestore): Collections {
  return {
    members: getCollection(firestore, 'members'),
    accounts: getCollection(firestore, 'accounts'),
    organizations: getCollection(firestore, 'organizations'),
    invites: getCollection(firestore, 'invites'),
    videos: getCollection(firestore, 'videos'),
    deliveries: getCollection(firestore, 'deliveries'),
    shareLinks: getCollection(firestore, 'share_links'),
    conversations: getCollection(firestore, 'conversations'),
    getAttachments: (videoId) => getCollection(firestore, `videos/${videoId}/attachments`),
    getMessages: (conversationId) =>
      getCollection(firestore, `conversations/${conversationId}/messages`),
  };
}
