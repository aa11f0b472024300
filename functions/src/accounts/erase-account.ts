import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { forEachPage, writeEachDocument } from '../for-each-page';
import type { ServerContext } from '../server-context';
import { eraseVideo } from '../videos/erase-video';
import { anonymizeConversations } from './anonymize-conversations';
import { deleteAuthUser } from './auth-users';
import { removeRecipient } from './remove-recipient';

const CONCURRENCY = 8;

async function eraseInvites({ collections }: ServerContext, memberId: string): Promise<void> {
  await writeEachDocument(
    collections.invites.where('issued_by', '==', memberId),
    (batch, snapshot) =>
      snapshot.data().status === 'used'
        ? batch.update(snapshot.ref, { issued_by: null })
        : batch.delete(snapshot.ref),
  );
  await writeEachDocument(collections.invites.where('used_by', '==', memberId), (batch, { ref }) =>
    batch.update(ref, { used_by: null }),
  );
}

function eraseVideos(context: ServerContext, memberId: string): Promise<void> {
  const videos = context.collections.videos.where('owner_id', '==', memberId);
  return forEachPage(videos, async (snapshots) => {
    const remaining = snapshots.filter((snapshot) => snapshot.data().status !== 'deleted');
    await pMap(remaining, ({ id }) => eraseVideo(context, id), { concurrency: CONCURRENCY });
  });
}

function removeFromBlockLists({ collections }: ServerContext, memberId: string): Promise<void> {
  return writeEachDocument(
    collections.accounts.where('blocked_member_ids', 'array-contains', memberId),
    (batch, { ref }) => batch.update(ref, { blocked_member_ids: FieldValue.arrayRemove(memberId) }),
  );
}

/** Erases a member whose status is `deleting`. Every step is safe to repeat. */
export async function eraseAccount(context: ServerContext, memberId: string): Promise<void> {
  const { auth, firestore, collections } = context;
  await eraseInvites(context, memberId);
  await eraseVideos(context, memberId);
  await removeRecipient(context, memberId);
  await anonymizeConversations(context, memberId);
  await removeFromBlockLists(context, memberId);
  await firestore.recursiveDelete(collections.accounts.doc(memberId));
  await deleteAuthUser(auth, memberId);
  // The Member goes last: while it exists, the scheduled job resumes the deletion.
  await collections.members.doc(memberId).delete();
}
