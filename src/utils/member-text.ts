import type { Member } from '@domain/documents';
import { FORMER_MEMBER_NAME, joinDetails } from '@domain/format';

/** True once the member has deleted their account. `undefined` means not loaded yet. */
export function isFormerMember(member: Member | null | undefined): boolean {
  return member === null || member?.status === 'deleting';
}

/** Returns an empty string while `member` is loading. */
export function getMemberName(member: Member | null | undefined): string {
  return isFormerMember(member) ? FORMER_MEMBER_NAME : (member?.display_name ?? '');
}

export function getMemberDetails(member: Member | null | undefined): string {
  return isFormerMember(member) ? '' : joinDetails(member?.title, member?.organization);
}

export function isVerifiedMember(member: Member | null | undefined): boolean {
  return !isFormerMember(member) && Boolean(member?.organization_id);
}
