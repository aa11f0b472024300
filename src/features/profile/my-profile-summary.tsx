import { useRouter } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@domain/documents';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { SPACING } from '@/constants/layout';

import { OrganizationLabel } from './organization-label';
import { PROFILE_RECORDER_HREF } from './profile-routes';
import { ProfileUploadStatus } from './profile-upload-status';
import { ProfileVideoTile } from './profile-video-tile';
import { usePendingProfileVideo, usePublishedProfileVideo } from './use-profile-video';

/** A longer bio moves under the video, where it has the full width. */
const MAX_INLINE_BIO_LENGTH = 60;

export function MyProfileSummary({ member }: { member: Member }): ReactNode {
  const router = useRouter();
  const publishedVideo = usePublishedProfileVideo(member);
  const pendingVideo = usePendingProfileVideo();
  const video = pendingVideo ?? publishedVideo;
  const isBioInline = (member.bio?.length ?? 0) <= MAX_INLINE_BIO_LENGTH;
  const bio = member.bio ? <AppText variant="subhead">{member.bio}</AppText> : null;

  return (
    <>
      <View style={styles.summary}>
        <ProfileVideoTile video={video} size="large" />
        <View style={styles.details}>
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
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  details: { flex: 1, alignSelf: 'center', gap: SPACING.sm },
  recordChip: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
