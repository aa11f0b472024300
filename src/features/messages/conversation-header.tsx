import { useRouter } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Member } from '@domain/documents';

import { AppText } from '@/components/app-text';
import { MemberAvatar } from '@/components/member-avatar';
import { MemberMenu } from '@/components/member-menu';
import { MemberName } from '@/components/member-name';
import { ScreenHeader } from '@/components/screen-header';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';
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

  const viewProfileAction = { label: 'View profile', icon: UserRound, onPress: openProfile };

  return (
    <ScreenHeader
      actions={member && <MemberMenu member={member} extraActions={[viewProfileAction]} />}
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
