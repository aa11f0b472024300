import { useRouter } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Member } from '@domain/documents';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { SPACING } from '@/constants/layout';
import { getMemberDetails } from '@/utils/member-text';

import { OrganizationLabel } from './organization-label';
import { PROFILE_RECORDER_HREF } from './profile-routes';
import { ProfileUploadStatus } from './profile-upload-status';
import { ProfileVideoTile } from './profile-video-tile';
import { usePendingProfileVideo, usePublishedProfileVideo } from './use-profile-video';

/** Longer text, measured at the member's font scale, moves under the video for the full width. */
const MAX_INLINE_LENGTHS = { identity: 80, bio: 60 };

export function MyProfileSummary({ member }: { member: Member }): ReactNode {
  const router = useRouter();
  const publishedVideo = usePublishedProfileVideo(member);
  const pendingVideo = usePendingProfileVideo();
  const video = pendingVideo ?? publishedVideo;
  const { fontScale } = useWindowDimensions();
  const identityLength = (member.display_name + getMemberDetails(member)).length;
  const isIdentityInline = identityLength * fontScale <= MAX_INLINE_LENGTHS.identity;
  const isBioInline = (member.bio?.length ?? 0) * fontScale <= MAX_INLINE_LENGTHS.bio;
  const bio = member.bio ? <AppText variant="subhead">{member.bio}</AppText> : null;

  return (
    <>
      <View style={[styles.summary, isIdentityInline && styles.inlineSummary]}>
        <ProfileVideoTile video={video} size="large" />
        <View style={[styles.details, isIdentityInline && styles.inlineDetails]}>
          <View>
            <AppText variant="title">{member.display_name}</AppText>
            {member.title ? (
              <AppText variant="subhead" color="textSecondary">
                {member.title}
              </AppText>
            ) : null}
            <OrganizationLabel member={member} variant="subhead" />
          </View>
          {isBioInline && bio}
          <Chip
            icon={Video}
            label={video ? 'Replace video' : 'Record video'}
            onPress={() => router.push(PROFILE_RECORDER_HREF)}
            style={styles.recordChip}
          />
        </View>
      </View>
      {!isBioInline && bio}
      <ProfileUploadStatus item={pendingVideo?.item} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: SPACING.lg },
  inlineSummary: { flexDirection: 'row' },
  details: { alignSelf: 'stretch', gap: SPACING.sm },
  inlineDetails: { flex: 1, justifyContent: 'center' },
  recordChip: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
