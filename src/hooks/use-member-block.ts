import { getErrorMessage } from '@/utils/error-message';
import { getMemberName } from '@/utils/member-text';

import { useAccount } from './use-account';
import { useCallable } from './use-callable';
import { useMember } from './use-member';
import { useSnackbar } from './use-snackbar';

export interface MemberBlock {
  isBlocked: boolean;
  isPending: boolean;
  /** Reports success and failure in a snackbar, and calls `onSettled` after either. */
  setBlocked(isBlocked: boolean, onSettled?: () => void): void;
}

export function useMemberBlock(memberId: string): MemberBlock {
  const account = useAccount();
  const name = getMemberName(useMember(memberId));
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending } = useCallable('setMemberBlocked', {
    onSuccess: (_response, { isBlocked }) =>
      showSnackbar(`${isBlocked ? 'Blocked' : 'Unblocked'} ${name}`),
    onError: (error) => showSnackbar(getErrorMessage(error), { tone: 'error' }),
  });

  return {
    isBlocked: account?.blocked_member_ids.includes(memberId) ?? false,
    isPending,
    setBlocked: (isBlocked, onSettled) => mutate({ memberId, isBlocked }, { onSettled }),
  };
}
