import { LinearGradient } from 'expo-linear-gradient';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAvatarColor } from '@domain/avatar';
import type { Member } from '@domain/documents';

import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/icon-button';
import { MediaImage } from '@/components/media-image';
import { VideoPlayerModal } from '@/components/video-player/video-player-modal';
import { MEDIA_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { usePublishedProfileVideo } from './use-profile-video';

const VIDEO_HEIGHT_RATIO = 0.6;
const INITIALS_HEIGHT_RATIO = 0.44;

/** The poster fills the top of the screen. Playback is full screen, so it shows the whole frame. */
export function ProfileHero({ member }: { member: Member }): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const video = usePublishedProfileVideo(member);
  const [isPlaying, setIsPlaying] = useState(false);

  if (!video) {
    return (
      <View
        style={[styles.hero, styles.initials, { height: windowHeight * INITIALS_HEIGHT_RATIO }]}
      >
        <LinearGradient
          colors={[getAvatarColor(member.id), MEDIA_COLORS.background]}
          style={[StyleSheet.absoluteFill, styles.tint]}
        />
        <Avatar memberId={member.id} name={member.display_name} size={136} />
      </View>
    );
  }

  return (
    <View style={[styles.hero, { height: windowHeight * VIDEO_HEIGHT_RATIO }]}>
      <MediaImage source={video.poster} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[
          MEDIA_COLORS.scrim,
          MEDIA_COLORS.transparent,
          MEDIA_COLORS.transparent,
          MEDIA_COLORS.background,
        ]}
        locations={[0, 0.25, 0.65, 1]}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        icon={Play}
        label="Play profile video"
        variant="glass"
        filled
        size={64}
        iconSize={26}
        onPress={() => setIsPlaying(true)}
      />
      <VideoPlayerModal {...video} visible={isPlaying} onClose={() => setIsPlaying(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'center' },
  initials: { paddingTop: SPACING.xxl * 2 },
  tint: { opacity: 0.5 },
});
