import { FieldValue } from 'firebase-admin/firestore';

import { forEachPage, writeEachDocument } from '../for-each-page';
import { removeDiscardedFiles, type MediaFile } from '../media/media-files';
import type { ServerContext } from '../server-context';
import { eraseVideoDocuments } from '../videos/erase-video';
import { anonymizeConversations } from './anonymize-conversations';
import { deleteAuthUser } from './auth-users';
import { removeRecipient } from './remove-recipient';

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
    const files: MediaFile[] = [];
    // One transaction at a time, because concurrent ones contend for their query locks.
    for (const { id } of snapshots.filter((snapshot) => snapshot.data().status !== 'deleted')) {
      files.push(...(await eraseVideoDocuments(context, id)));
    }
    await removeDiscardedFiles(context, files);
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
