import type { UseMutationResult } from '@tanstack/react-query';

import { useRetryingMutation, type MutationCallbacks } from '@/hooks/use-retrying-mutation';
import { useServices } from '@/hooks/use-services';

export type RosterAction = 'promote' | 'deactivate' | 'reactivate';

interface RosterChange {
  action: RosterAction;
  memberId: string;
}

export function useRosterAction(
  callbacks: MutationCallbacks<void, RosterChange>,
): UseMutationResult<void, Error, RosterChange> {
  const { callFunction } = useServices().backend;
  return useRetryingMutation(({ action, memberId }: RosterChange) => {
    if (action === 'promote') {
      return callFunction('promoteToAdmin', { memberId });
    }
    const status = action === 'deactivate' ? 'deactivated' : 'active';
    return callFunction('setMemberStatus', { memberId, status });
  }, callbacks);
}
