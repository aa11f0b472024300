import { useState, type ReactNode } from 'react';

import type { Member } from '@domain/documents';

import { useMemberBlock } from '@/hooks/use-member-block';

import { ConfirmationSheet } from './confirmation-sheet';

interface BlockMemberSheetProps {
  member: Member;
  isVisible: boolean;
  onClose(): void;
}

/** Asks to block `member`, or to unblock them if they are blocked. */
export function BlockMemberSheet({ member, isVisible, onClose }: BlockMemberSheetProps): ReactNode {
  const { isBlocked, isPending, setBlocked } = useMemberBlock(member.id);
  // The account's listener can report the change before the call returns and closes the sheet.
  const [isRequestedBlocked, setIsRequestedBlocked] = useState(false);
  const willBlock = isPending ? isRequestedBlocked : !isBlocked;
  const verb = willBlock ? 'Block' : 'Unblock';

  function confirmChange(): void {
    setIsRequestedBlocked(willBlock);
    setBlocked(willBlock, onClose);
  }

  return (
    <ConfirmationSheet
      visible={isVisible}
      onClose={onClose}
      title={`${verb} ${member.display_name}?`}
      message={
        willBlock
          ? 'Their messages, videos and reactions will no longer reach you. They won’t be told.'
          : 'They will be able to send you messages and videos again.'
      }
      confirmLabel={verb}
      pending={isPending}
      onConfirm={confirmChange}
    />
  );
}
