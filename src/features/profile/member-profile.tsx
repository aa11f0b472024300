import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Member } from '@domain/documents';

import { ActionSheet } from '@/components/action-sheet';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { BlockMemberSheet } from '@/components/block-member-sheet';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ReportSheet } from '@/components/report-sheet';
import { Screen, ScreenFooter } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { MEDIA_COLORS } from '@/constants/colors';
import { BUTTON_HEIGHT, FORM_MARGIN, SPACING } from '@/constants/layout';
import { useMemberBlock } from '@/hooks/use-member-block';

import { OrganizationLabel } from './organization-label';
import { ProfileHero } from './profile-hero';

const MAX_LARGE_NAME_LENGTH = 28;
const HEADER_SCRIM_HEIGHT = 64;

export function MemberProfile({ member }: { member: Member }): ReactNode {
  const insets = useSafeAreaInsets();
  const { isBlocked } = useMemberBlock(member.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'block' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen fullBleed>
      <ScrollView bounces={false}>
        <ProfileHero member={member} />
        <View style={styles.details}>
          <AppText
            role="heading"
            variant={member.display_name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'largeTitle'}
          >
            {member.display_name}
          </AppText>
          {member.title ? <AppText color="textSecondary">{member.title}</AppText> : null}
          <OrganizationLabel member={member} variant="body" />
          {member.bio ? <AppText style={styles.bio}>{member.bio}</AppText> : null}
        </View>
      </ScrollView>
      <LinearGradient
        colors={[MEDIA_COLORS.scrim, MEDIA_COLORS.transparent]}
        style={[styles.header, styles.scrim, { height: insets.top + HEADER_SCRIM_HEIGHT }]}
      />
      <ScreenHeader
        variant="glass"
        style={[styles.header, { top: insets.top }]}
        actions={
          <IconButton
            icon={Ellipsis}
            label="More options"
            variant="glass"
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      <ScreenFooter style={styles.footer}>
        {isBlocked ? (
          <Banner
            icon={Ban}
            tone="info"
            title="You blocked this member"
            action={{ label: 'Unblock', onPress: () => setOpenSheet('block') }}
          />
        ) : (
          <ContactActions member={member} />
        )}
      </ScreenFooter>
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={member.display_name}
        actions={[
          { label: 'Report', icon: Flag, onPress: () => setOpenSheet('report') },
          {
            label: isBlocked ? 'Unblock' : 'Block',
            icon: Ban,
            destructive: !isBlocked,
            onPress: () => setOpenSheet('block'),
          },
        ]}
      />
      <BlockMemberSheet member={member} isVisible={openSheet === 'block'} onClose={closeSheet} />
      <ReportSheet
        subject={openSheet === 'report' ? { type: 'member', memberId: member.id } : null}
        onClose={closeSheet}
      />
    </Screen>
  );
}

function ContactActions({ member }: { member: Member }): ReactNode {
  const router = useRouter();
  if (member.status !== 'active') {
    return <Banner icon={Ban} tone="info" title="This member isn’t active" />;
  }
  return (
    <View style={styles.contactActions}>
      <Button
        label="Message"
        icon={MessageCircle}
        onPress={() => router.navigate(`/conversations/${member.id}`)}
        style={styles.messageButton}
      />
      <IconButton
        icon={Video}
        label="Send a video"
        shape="square"
        size={BUTTON_HEIGHT}
        onPress={() => router.push({ pathname: '/record', params: { to: member.id } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0 },
  scrim: { top: 0, pointerEvents: 'none' },
  details: { gap: 2, paddingHorizontal: FORM_MARGIN, paddingBottom: SPACING.lg },
  bio: { marginTop: SPACING.md },
  footer: { paddingHorizontal: FORM_MARGIN },
  contactActions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  messageButton: { flex: 1 },
});
