import type { UseMutationResult } from '@tanstack/react-query';
import { getDocsFromServer, limit, query, where } from 'firebase/firestore';

import { MAX_RECIPIENT_COUNT } from '@domain/limits';
import { Refusal } from '@domain/refusals';

import { useCurrentMember } from '@/hooks/use-current-member';
import { useRetryingMutation } from '@/hooks/use-retrying-mutation';
import { useServices } from '@/hooks/use-services';
import { createDirectoryQuery } from '@/services/member-queries';

// The sender is in the result, and one further member shows that the limit is exceeded.
const READ_LIMIT = MAX_RECIPIENT_COUNT + 2;

/** Reads the other active members of the member's organization and passes on their ids. */
export function useAddOrganization(
  addRecipients: (memberIds: string[]) => void,
): UseMutationResult<string[], Error, void> {
  const { collections } = useServices().backend;
  const member = useCurrentMember();

  async function fetchColleagueIds(): Promise<string[]> {
    const snapshot = await getDocsFromServer(
      query(
        createDirectoryQuery(collections, []),
        where('organization_id', '==', member.organization_id),
        limit(READ_LIMIT),
      ),
    );
    const colleagueIds = snapshot.docs.map(({ id }) => id).filter((id) => id !== member.id);
    if (colleagueIds.length === 0) {
      throw new Refusal('recipientRequired', 'Nobody else in your organization has joined yet.');
    }
    return colleagueIds;
  }

  return useRetryingMutation(fetchColleagueIds, { onSuccess: addRecipients });
}
