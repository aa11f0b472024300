import { VideoView } from 'expo-video';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';

import { useMediaSourceUri, type MediaSource } from '@/hooks/use-media-source-uri';

import { PlaybackControls } from './playback-controls';
import {
  BufferingOverlay,
  EndOverlay,
  FailureOverlay,
  PauseOverlay,
  PlayOverlay,
} from './playback-overlays';
import { usePlayback } from './use-playback';
import { usePlaybackRate } from './use-playback-rate';

interface SharedPlaybackProps {
  durationMs: number;
  endOverlay: ReactNode;
  positionSecondsRef: RefObject<number>;
}

interface PlaybackSessionProps extends SharedPlaybackProps {
  source: MediaSource;
}

/** Resolves `source` and plays it. Retry renews the URL and replaces the native player. */
export function PlaybackSession({ source, ...playbackProps }: PlaybackSessionProps): ReactNode {
  const { uri, error, retry } = useMediaSourceUri(source);
  const [retryCount, setRetryCount] = useState(0);

  function retryPlayback(): void {
    if ('key' in source) retry();
    setRetryCount(retryCount + 1);
  }

  if (uri === null) {
    return error ? <FailureOverlay onRetry={retryPlayback} /> : <BufferingOverlay />;
  }
  return (
    <NativePlayback
      {...playbackProps}
      key={`${retryCount} ${uri}`}
      uri={uri}
      onRetry={retryPlayback}
    />
  );
}

interface NativePlaybackProps extends SharedPlaybackProps {
  uri: string;
  onRetry(): void;
}

function NativePlayback({
  uri,
  durationMs,
  endOverlay,
  positionSecondsRef,
  onRetry,
}: NativePlaybackProps): ReactNode {
  const view = useRef<VideoView>(null);
  const { rate } = usePlaybackRate();
  const playback = usePlayback(uri, rate, positionSecondsRef);
  const { player, phase, togglePlayback } = playback;
  const [isFullScreen, setIsFullScreen] = useState(false);

  if (phase === 'failed') return <FailureOverlay onRetry={onRetry} />;
  return (
    <>
      <VideoView
        ref={view}
        player={player}
        contentFit="contain"
        nativeControls={isFullScreen}
        fullscreenOptions={{ enable: true }}
        onFullscreenEnter={() => setIsFullScreen(true)}
        onFullscreenExit={() => setIsFullScreen(false)}
        allowsVideoFrameAnalysis={false}
        // A SurfaceView is opaque before its first frame, which would hide the poster.
        surfaceType="textureView"
        style={styles.video}
      />
      {phase === 'buffering' && <BufferingOverlay />}
      {phase === 'playing' && <PauseOverlay onPause={togglePlayback} />}
      {phase === 'paused' && <PlayOverlay onPlay={togglePlayback} />}
      {phase === 'ended' && <EndOverlay onReplay={togglePlayback}>{endOverlay}</EndOverlay>}
      <PlaybackControls
        playback={playback}
        durationMs={durationMs}
        onEnterFullScreen={() => void view.current?.enterFullscreen()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
