import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Member } from '@domain/documents';

import { AppText } from '@/components/app-text';
import { MemberMenu } from '@/components/member-menu';
import { Screen, ScreenFooter } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { MEDIA_COLORS } from '@/constants/colors';
import { FORM_MARGIN, SPACING } from '@/constants/layout';
import { useCurrentMember } from '@/hooks/use-current-member';

import { OrganizationLabel } from './organization-label';
import { OtherProfileActions, OwnProfileActions } from './profile-actions';
import { ProfileHero } from './profile-hero';

const MAX_LARGE_NAME_LENGTH = 28;
const HEADER_SCRIM_HEIGHT = 64;

export function MemberProfile({ member }: { member: Member }): ReactNode {
  const insets = useSafeAreaInsets();
  const isOwn = useCurrentMember().id === member.id;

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
        actions={!isOwn && <MemberMenu member={member} variant="glass" />}
      />
      <ScreenFooter style={styles.footer}>
        {isOwn ? <OwnProfileActions /> : <OtherProfileActions member={member} />}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0 },
  scrim: { top: 0, pointerEvents: 'none' },
  details: { gap: 2, paddingHorizontal: FORM_MARGIN, paddingBottom: SPACING.lg },
  bio: { marginTop: SPACING.md },
  footer: { paddingHorizontal: FORM_MARGIN },
});
