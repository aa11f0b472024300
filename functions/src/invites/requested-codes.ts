import type { Transaction } from 'firebase-admin/firestore';

import type { DatabaseContext } from '../server-context';

/** Returns the codes that an earlier call with the same `requestId` issued, sorted. */
export async function getRequestedCodes(
  { collections }: DatabaseContext,
  transaction: Transaction,
  memberId: string,
  requestId: string,
): Promise<string[]> {
  const { docs } = await transaction.get(
    collections.invites.where('request_id', '==', requestId).where('issued_by', '==', memberId),
  );
  return docs.map(({ id }) => id);
}
