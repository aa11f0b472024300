import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@domain/documents';
import { getThumbnailKey } from '@domain/media-keys';

import { RADII } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useMediaUri } from '@/hooks/use-media-uri';
import { isFormerMember } from '@/utils/member-text';

import { Avatar } from './avatar';

interface MemberAvatarProps {
  /** Null for a former member; undefined while loading. */
  member: Member | null | undefined;
  size?: number;
}

/** The thumbnail of the member's profile video, or their initials. */
export function MemberAvatar({ member, size = 44 }: MemberAvatarProps): ReactNode {
  const colors = useColorTokens();
  const thumbnailKey =
    member?.status === 'active' && member.profile_video_id
      ? getThumbnailKey({ ownerId: member.id, videoId: member.profile_video_id })
      : null;
  const { uri } = useMediaUri(thumbnailKey);

  if (!member?.display_name || isFormerMember(member)) {
    return (
      <View
        aria-hidden
        style={[styles.blank, { width: size, height: size, backgroundColor: colors.separator }]}
      >
        {member !== undefined && <UserRound size={size / 2} color={colors.textSecondary} />}
      </View>
    );
  }
  return (
    <Avatar
      memberId={member.id}
      name={member.display_name}
      source={uri && thumbnailKey ? { uri, cacheKey: thumbnailKey } : null}
      size={size}
    />
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
