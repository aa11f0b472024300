import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { SPACING } from '@/constants/layout';
import { useCurrentMember } from '@/hooks/use-current-member';

import { PROFILE_RECORDER_HREF } from './profile-routes';
import { ProfileUploadStatus } from './profile-upload-status';
import { ProfileVideoTile } from './profile-video-tile';
import { usePendingProfileVideo, usePublishedProfileVideo } from './use-profile-video';

export function ProfileVideoField(): ReactNode {
  const router = useRouter();
  const publishedVideo = usePublishedProfileVideo(useCurrentMember());
  const pendingVideo = usePendingProfileVideo();
  const video = pendingVideo ?? publishedVideo;

  return (
    <>
      <ListSection>
        <View style={styles.card}>
          <ProfileVideoTile video={video} size="small" />
          <View style={styles.row}>
            <ListRow
              title={video ? 'Replace profile video' : 'Record profile video'}
              subtitle={video ? 'Record a new introduction.' : 'Say who you are.'}
              emphasized
              chevron
              onPress={() => router.push(PROFILE_RECORDER_HREF)}
            />
          </View>
        </View>
      </ListSection>
      <ProfileUploadStatus item={pendingVideo?.item} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    paddingVertical: SPACING.md,
  },
  row: { flex: 1 },
});
