import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MEDIA_COLORS } from '@/constants/colors';
import { useServices } from '@/hooks/use-services';
import type { CameraPreviewProps } from '@/services/camera-service';

const START_TIMEOUT_MS = 10_000;
/** Doubling the distance between the fingers covers this share of the camera's zoom range. */
const ZOOM_PER_DOUBLING = 0.15;
/** The upper half of the range is digital zoom that is too coarse to use. */
const MAX_ZOOM = 0.5;

interface ViewfinderProps extends Omit<CameraPreviewProps, 'zoom'> {
  isReady: boolean;
}

/** The camera preview. A pinch zooms the back camera. */
export function Viewfinder({ isReady, ...previewProps }: ViewfinderProps): ReactNode {
  const { Preview } = useServices().camera;
  const [backZoom, setBackZoom] = useState(0);
  const isBackCamera = previewProps.facing === 'back';

  // A camera that another app or a call holds can stay silent instead of reporting an error.
  const reportTimeout = useEffectEvent(() => {
    previewProps.onError(new Error(`The camera was not ready after ${START_TIMEOUT_MS} ms`));
  });
  useEffect(() => {
    if (isReady) return;
    const timeoutId = setTimeout(() => reportTimeout(), START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isReady]);

  const pinchGesture = Gesture.Pinch()
    .withTestId('camera-zoom')
    .enabled(isBackCamera)
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      const zoomChange = Math.log2(scaleChange) * ZOOM_PER_DOUBLING;
      setBackZoom((zoom) => Math.min(MAX_ZOOM, Math.max(0, zoom + zoomChange)));
    });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.viewfinder}>
        <Preview {...previewProps} zoom={isBackCamera ? backZoom : 0} />
        <LinearGradient
          colors={[MEDIA_COLORS.scrim, MEDIA_COLORS.transparent]}
          style={styles.scrim}
        />
        <LinearGradient
          colors={[MEDIA_COLORS.transparent, MEDIA_COLORS.scrim]}
          style={styles.scrim}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewfinder: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  scrim: { height: '18%', pointerEvents: 'none' },
});
