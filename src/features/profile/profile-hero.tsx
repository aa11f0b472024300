import { LinearGradient } from 'expo-linear-gradient';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAvatarColor } from '@domain/avatar';
import type { Member } from '@domain/documents';
import { formatVideoDuration, joinDetails } from '@domain/format';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { MediaImage } from '@/components/media-image';
import { VideoPlayerModal } from '@/components/video-player/video-player-modal';
import { MEDIA_COLORS } from '@/constants/colors';
import { FORM_MARGIN, PRESSED_OPACITY, RADII, SPACING } from '@/constants/layout';

import { usePublishedProfileVideo } from './use-profile-video';

export const VIDEO_HEIGHT_RATIO = 0.6;
const INITIALS_HEIGHT_RATIO = 0.44;

/** The poster fills the top of the screen. Playback is full screen, so it shows the whole frame. */
export function ProfileHero({ member }: { member: Member }): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const video = usePublishedProfileVideo(member);
  const [isPlaying, setIsPlaying] = useState(false);

  if (!video) {
    return (
      <View style={[styles.initials, { height: windowHeight * INITIALS_HEIGHT_RATIO }]}>
        <LinearGradient
          colors={[getAvatarColor(member.id), MEDIA_COLORS.background]}
          style={[StyleSheet.absoluteFill, styles.tint]}
        />
        <Avatar memberId={member.id} name={member.display_name} size={136} />
      </View>
    );
  }

  const duration = video.durationMs === undefined ? null : formatVideoDuration(video.durationMs);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Play profile video"
        onPress={() => setIsPlaying(true)}
        style={({ pressed }) => [
          styles.poster,
          { height: windowHeight * VIDEO_HEIGHT_RATIO },
          pressed && styles.pressed,
        ]}
      >
        <MediaImage source={video.poster} style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[MEDIA_COLORS.transparent, MEDIA_COLORS.background]}
          locations={[0.62, 1]}
          style={StyleSheet.absoluteFill}
        />
        {/* The face is usually in the center, so the play control stays out of it. */}
        <View style={styles.playLabel}>
          <Play size={16} color={MEDIA_COLORS.background} fill={MEDIA_COLORS.background} />
          <AppText variant="subhead" weight="semibold" tabular style={styles.playText}>
            {joinDetails('Play intro', duration)}
          </AppText>
        </View>
      </Pressable>
      <VideoPlayerModal {...video} visible={isPlaying} onClose={() => setIsPlaying(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  pressed: { opacity: PRESSED_OPACITY },
  playLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: FORM_MARGIN,
    marginBottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.foreground,
  },
  playText: { color: MEDIA_COLORS.background },
  initials: { alignItems: 'center', justifyContent: 'center', paddingTop: SPACING.xxl * 2 },
  tint: { opacity: 0.5 },
});
