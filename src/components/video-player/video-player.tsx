import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MEDIA_COLORS } from '@/constants/colors';
import { ColorSchemeContext } from '@/hooks/use-color-tokens';
import { getMediaSourceId, type MediaSource } from '@/hooks/use-media-source-uri';

import { MediaImage } from '../media-image';
import { PlayOverlay } from './playback-overlays';
import { PlaybackSession } from './playback-session';

const BACKDROP_BLUR_RADIUS = 40;

export interface VideoPlayerProps {
  source: MediaSource;
  poster: MediaSource;
  durationMs?: number;
  autoPlay?: boolean;
  /** Shown under Replay when the video ends. */
  endOverlay?: ReactNode;
  /** Must give the player a size. */
  style?: StyleProp<ViewStyle>;
}

/** Shows the whole frame, letterboxed over a blurred copy of the poster. */
export function VideoPlayer({ poster, style, ...playbackProps }: VideoPlayerProps): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.frame, style]}>
        <MediaImage source={poster} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
        <MediaImage source={poster} contentFit="contain" style={StyleSheet.absoluteFill} />
        <FocusedPlayback key={getMediaSourceId(playbackProps.source)} {...playbackProps} />
      </View>
    </ColorSchemeContext>
  );
}

/**
 * Holds a native player only from Play until the screen loses focus. On iOS a live player sets
 * the shared audio session to playback only, and the camera would then record silence.
 */
function FocusedPlayback({
  source,
  durationMs = 0,
  autoPlay = false,
  endOverlay,
}: Omit<VideoPlayerProps, 'poster' | 'style'>): ReactNode {
  const isFocused = useIsFocused();
  const [isStarted, setIsStarted] = useState(autoPlay);
  const positionSecondsRef = useRef(0);
  if (isStarted && !isFocused) setIsStarted(false);

  if (!isStarted) return <PlayOverlay onPlay={() => setIsStarted(true)} />;
  return (
    <PlaybackSession
      source={source}
      durationMs={durationMs}
      endOverlay={endOverlay}
      positionSecondsRef={positionSecondsRef}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: MEDIA_COLORS.background },
  // The scale moves the blur's faded edges out of view.
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.55, transform: [{ scale: 1.3 }] },
});
