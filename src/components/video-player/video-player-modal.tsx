import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MediaModal } from '../media-modal';
import { VideoPlayer, type VideoPlayerProps } from './video-player';

interface VideoPlayerModalProps extends Pick<VideoPlayerProps, 'source' | 'poster' | 'durationMs'> {
  visible: boolean;
  title?: string;
  onClose(): void;
}

/** Plays a video over the whole screen, for places that show only a small thumbnail. */
export function VideoPlayerModal({
  visible,
  title,
  onClose,
  ...playerProps
}: VideoPlayerModalProps): ReactNode {
  if (!visible) return null;
  return (
    <MediaModal title={title} onClose={onClose}>
      <VideoPlayer {...playerProps} autoPlay style={styles.player} />
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
});
