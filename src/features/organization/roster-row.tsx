import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@domain/documents';

import { AppText } from '@/components/app-text';
import { ListRow } from '@/components/list-row';
import { MemberAvatar } from '@/components/member-avatar';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';

/** A member who has redeemed a code has no name until Profile setup is saved. */
export function getRosterName(member: Member): string {
  return member.display_name || 'New member';
}

function getStatusLabel(member: Member): string | null {
  if (member.status === 'deactivated') {
    return 'Deactivated';
  }
  return member.role === 'admin' ? 'Admin' : null;
}

interface RosterRowProps {
  member: Member;
  isSelf: boolean;
  onPress(): void;
}

export function RosterRow({ member, isSelf, onPress }: RosterRowProps): ReactNode {
  const colors = useColorTokens();
  const title = `${getRosterName(member)}${isSelf ? ' (you)' : ''}`;
  const subtitle = member.display_name === '' ? 'Setting up their profile' : member.title;
  const statusLabel = getStatusLabel(member);
  const isDeactivated = member.status === 'deactivated';

  return (
    <ListRow
      title={title}
      subtitle={subtitle ?? undefined}
      aria-label={[title, subtitle, statusLabel].filter(Boolean).join(', ')}
      leading={<MemberAvatar member={member} />}
      trailing={
        <>
          {statusLabel !== null && (
            <View
              style={[
                styles.tag,
                { backgroundColor: isDeactivated ? colors.warningSoft : colors.background },
              ]}
            >
              <AppText
                variant="caption"
                color={isDeactivated ? 'warning' : 'text'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {statusLabel}
              </AppText>
            </View>
          )}
          {!isSelf && <Ellipsis size={20} color={colors.textSecondary} />}
        </>
      }
      emphasized
      numberOfLines={1}
      onPress={isSelf ? undefined : onPress}
    />
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
