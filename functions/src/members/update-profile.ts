import { buildSearchTerms, normalizeForSearch } from '@domain/search-terms';

import { defineMemberCallable } from '../callable';
import { writeEachDocument } from '../for-each-page';
import type { DatabaseContext } from '../server-context';

/** Selects only outdated rows, so a repeated call continues where an interrupted one stopped. */
async function renameDeliveries(
  context: DatabaseContext,
  ownerId: string,
  ownerName: string,
): Promise<void> {
  const { deliveries, members } = context.collections;
  await writeEachDocument(
    deliveries.where('owner_id', '==', ownerId).where('owner_name', '!=', ownerName),
    (batch, snapshot) =>
      batch.update(snapshot.ref, {
        owner_name: ownerName,
        search_terms: buildSearchTerms(snapshot.data().title, ownerName),
      }),
  );
  // This pass may have overwritten the rows of a later, concurrent rename.
  const owner = (await members.doc(ownerId).get()).data();
  if (owner && owner.display_name !== ownerName) {
    await renameDeliveries(context, ownerId, owner.display_name);
  }
}

export const updateProfile = defineMemberCallable(
  'updateProfile',
  async (context, member, profile) => {
    const organization = member.organization_id ? member.organization : profile.organization;
    await context.collections.members.doc(member.id).update({
      display_name: profile.displayName,
      sort_name: normalizeForSearch(profile.displayName) || profile.displayName,
      title: profile.jobTitle || null,
      organization: organization || null,
      bio: profile.bio || null,
      search_terms: buildSearchTerms(profile.displayName, organization),
    });
    await renameDeliveries(context, member.id, profile.displayName);
  },
);
