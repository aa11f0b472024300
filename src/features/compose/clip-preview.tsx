import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { formatVideoDuration } from '@domain/format';

import { VideoPlayerModal } from '@/components/video-player/video-player-modal';
import { VideoThumbnail } from '@/components/video-thumbnail';
import { MEDIA_COLORS } from '@/constants/colors';
import { PRESSED_OPACITY, RADII, SPACING } from '@/constants/layout';
import { useTransferStatus } from '@/hooks/use-transfer-status';
import type { VideoDraft } from '@/services/drafts/draft-types';

import { TransferIndicator } from './transfer-indicator';

/** A thumbnail that plays the clip over the whole screen and shows the state of its upload. */
export function ClipPreview({ draft }: { draft: VideoDraft }): ReactNode {
  const [isPlaying, setIsPlaying] = useState(false);
  const status = useTransferStatus(draft.videoId);
  const { path, thumbnailPath, durationMs } = draft.clip;

  function playClip(): void {
    Keyboard.dismiss();
    setIsPlaying(true);
  }

  return (
    <View style={styles.preview}>
      <Pressable
        role="button"
        aria-label={`Play preview, ${formatVideoDuration(durationMs)}`}
        onPress={playClip}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <VideoThumbnail
          source={{ path: thumbnailPath }}
          durationMs={durationMs}
          showsPlayIcon
          style={styles.thumbnail}
        />
      </Pressable>
      {status && (
        <View style={styles.badge}>
          <TransferIndicator status={status} subject="video" size={16} />
        </View>
      )}
      <VideoPlayerModal
        visible={isPlaying}
        title="Preview"
        source={{ path }}
        poster={{ path: thumbnailPath }}
        durationMs={durationMs}
        onClose={() => setIsPlaying(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'flex-start' },
  pressed: { opacity: PRESSED_OPACITY },
  thumbnail: { width: 108, height: 168, borderRadius: RADII.control },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    end: SPACING.xs,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.glass,
    pointerEvents: 'none',
  },
});
