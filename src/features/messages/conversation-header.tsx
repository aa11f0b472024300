import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Member } from '@domain/documents';

import { ActionSheet } from '@/components/action-sheet';
import { AppText } from '@/components/app-text';
import { BlockMemberSheet } from '@/components/block-member-sheet';
import { IconButton } from '@/components/icon-button';
import { MemberAvatar } from '@/components/member-avatar';
import { MemberName } from '@/components/member-name';
import { ReportSheet } from '@/components/report-sheet';
import { ScreenHeader } from '@/components/screen-header';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useMemberBlock } from '@/hooks/use-member-block';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getMemberDetails, getMemberName } from '@/utils/member-text';

interface ConversationHeaderProps {
  member: Member | null | undefined;
}

export function ConversationHeader({ member }: ConversationHeaderProps): ReactNode {
  const router = useRouter();
  const colors = useColorTokens();
  const details = getMemberDetails(member);

  function openProfile(): void {
    router.push(`/members/${member?.id}`);
  }

  return (
    <ScreenHeader
      actions={member && <MemberMenu member={member} onOpenProfile={openProfile} />}
      style={[styles.header, { borderColor: colors.separator }]}
    >
      <Pressable
        role="button"
        aria-label={member ? `${member.display_name}, view profile` : getMemberName(null)}
        aria-hidden={member === undefined}
        disabled={!member}
        onPress={openProfile}
        style={({ pressed }) => [styles.member, pressed && styles.pressed]}
      >
        <MemberAvatar member={member} size={38} />
        <View style={styles.text}>
          <MemberName member={member} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} />
          {details !== '' && (
            <AppText
              variant="footnote"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {details}
            </AppText>
          )}
        </View>
      </Pressable>
    </ScreenHeader>
  );
}

interface MemberMenuProps {
  member: Member;
  onOpenProfile(): void;
}

function MemberMenu({ member, onOpenProfile }: MemberMenuProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'block' | 'report' | null>(null);
  const { isBlocked } = useMemberBlock(member.id);
  const disabledReason = useOfflineReason();

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={member.display_name}
        actions={[
          { label: 'View profile', icon: UserRound, onPress: onOpenProfile },
          { label: 'Report', icon: Flag, disabledReason, onPress: () => setOpenSheet('report') },
          {
            label: isBlocked ? 'Unblock' : 'Block',
            icon: Ban,
            destructive: !isBlocked,
            disabledReason,
            onPress: () => setOpenSheet('block'),
          },
        ]}
      />
      <BlockMemberSheet member={member} isVisible={openSheet === 'block'} onClose={closeSheet} />
      <ReportSheet
        subject={openSheet === 'report' ? { type: 'member', memberId: member.id } : null}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  member: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
