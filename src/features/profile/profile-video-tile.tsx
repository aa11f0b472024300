import { useRouter } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { VideoPlayerModal } from '@/components/video-player/video-player-modal';
import { VideoThumbnail } from '@/components/video-thumbnail';
import { PRESSED_OPACITY, RADII } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { PROFILE_RECORDER_HREF } from './profile-routes';
import type { ProfileVideo } from './use-profile-video';

const TILE_SHAPES = {
  small: { width: 60, height: 80, borderRadius: RADII.thumbnail },
  large: { width: 120, height: 168, borderRadius: RADII.card },
};

interface ProfileVideoTileProps {
  video: ProfileVideo | null;
  size: keyof typeof TILE_SHAPES;
}

/** Plays the member's own profile video, or opens the Recorder if there is none. */
export function ProfileVideoTile({ video, size }: ProfileVideoTileProps): ReactNode {
  const colors = useColorTokens();
  const router = useRouter();
  const [isPlaying, setIsPlaying] = useState(false);
  const shape = TILE_SHAPES[size];

  if (!video) {
    return (
      <Pressable
        role="button"
        aria-label="Open the camera"
        onPress={() => router.push(PROFILE_RECORDER_HREF)}
        style={({ pressed }) => [
          styles.emptyTile,
          shape,
          { borderColor: colors.accent },
          pressed && styles.pressed,
        ]}
      >
        <Video size={size === 'large' ? 32 : 22} color={colors.accent} />
      </Pressable>
    );
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Play profile video"
        onPress={() => setIsPlaying(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <VideoThumbnail
          source={video.poster}
          durationMs={video.durationMs}
          showsPlayIcon={size === 'large'}
          style={shape}
        />
      </Pressable>
      <VideoPlayerModal
        visible={isPlaying}
        onClose={() => setIsPlaying(false)}
        source={video.source}
        poster={video.poster}
        durationMs={video.durationMs}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
