import { Asset } from 'expo-asset';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '@/services/camera-service';

export const SAMPLE_CLIP = Asset.fromModule(require('../samples/files/camera.mp4'));

function SampleViewfinder({ zoom }: { zoom: number }): ReactNode {
  const player = useVideoPlayer(SAMPLE_CLIP.uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
  });
  useEffect(() => player.play(), [player]);

  return (
    <VideoView
      player={player}
      contentFit="cover"
      nativeControls={false}
      style={[styles.video, { transform: [{ scale: 1 + zoom }] }]}
    />
  );
}

export function renderSampleViewfinder({ zoom }: CameraPreviewProps): ReactNode {
  return <SampleViewfinder zoom={zoom} />;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
