import type { ReactNode } from 'react';

import type { Member } from '@domain/documents';

import { getMemberDetails, getMemberName, isVerifiedMember } from '@/utils/member-text';

import { ListRow, type ListRowProps } from './list-row';
import { MemberAvatar } from './member-avatar';
import { VERIFIED_LABEL, VerifiedMark } from './verified-mark';

interface MemberRowProps extends Partial<ListRowProps> {
  member: Member | null | undefined;
}

/** A ListRow with the member's avatar, name, job title and organization. */
export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactNode {
  const isVerified = isVerifiedMember(member);
  const name = getMemberName(member);
  const details = getMemberDetails(member);
  return (
    <ListRow
      title={name}
      titleAccessory={isVerified && <VerifiedMark />}
      subtitle={details}
      aria-label={[name, details, isVerified && VERIFIED_LABEL].filter(Boolean).join(', ')}
      leading={<MemberAvatar member={member} />}
      emphasized
      numberOfLines={1}
      {...rowProps}
    />
  );
}
