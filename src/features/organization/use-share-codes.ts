import { formatInviteCode } from '@domain/invites';

import { useCurrentMember } from '@/hooks/use-current-member';
import { useShareText } from '@/hooks/use-share-text';

/** Shares invite codes one per line, so that they paste into a spreadsheet column. */
export function useShareCodes(): (codes: string[]) => void {
  const { organization } = useCurrentMember();
  const shareText = useShareText();
  const heading = `Invite codes for ${organization} on Briefcast. Each works once.`;
  return (codes) => shareText([heading, ...codes.map(formatInviteCode)].join('\n'));
}
