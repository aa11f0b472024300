import { formatCount, FORMER_MEMBER_NAME } from '@domain/format';

import { useMember } from './use-member';

const NAMED_RECIPIENT_COUNT = 2;

/** "Priya, Tom +5". It reads at most two members, and gives a count until they are known. */
export function useRecipientNames(recipientIds: string[]): string {
  const firstMember = useMember(recipientIds[0] ?? null);
  const secondMember = useMember(recipientIds[1] ?? null);
  const names = [firstMember, secondMember]
    .slice(0, recipientIds.length)
    .map((member) => (member === null ? FORMER_MEMBER_NAME : member?.display_name.split(/\s/)[0]));

  if (names.includes(undefined)) return formatCount(recipientIds.length, 'member');
  const unnamedCount = recipientIds.length - NAMED_RECIPIENT_COUNT;
  return unnamedCount > 0 ? `${names.join(', ')} +${unnamedCount}` : names.join(', ');
}

/** The first line of a row for the member's own video. */
export function useSenderLine(recipientIds: string[], hasShareLink: boolean): string {
  const names = useRecipientNames(recipientIds);
  if (recipientIds.length > 0) return `You to ${names}`;
  return hasShareLink ? 'You · share link' : 'You';
}
