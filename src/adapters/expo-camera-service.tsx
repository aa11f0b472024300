import { Camera, CameraView } from 'expo-camera';
import { CameraType, launchCameraAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { VIDEO_BITS_PER_SECOND, VIDEO_SHORT_EDGE_PIXELS } from '@/constants/video-encoding';
import type {
  CameraPreviewProps,
  CameraService,
  CapturePermissions,
} from '@/services/camera-service';

function ExpoCameraPreview({
  ref,
  facing,
  zoom,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const cameraView = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async record(maxDuration) {
        // Without `codec`, iOS records HEVC and ignores `videoBitrate`.
        const recording = await cameraView.current?.recordAsync({ maxDuration, codec: 'avc1' });
        return recording?.uri ?? null;
      },
      stop: () => cameraView.current?.stopRecording(),
      canPause: () =>
        cameraView.current?.getSupportedFeatures().toggleRecordingAsyncAvailable ?? false,
      togglePause: async () => cameraView.current?.toggleRecordingAsync(),
    }),
    [],
  );

  return (
    <CameraView
      ref={cameraView}
      mode="video"
      videoQuality={`${VIDEO_SHORT_EDGE_PIXELS}p`}
      videoBitrate={VIDEO_BITS_PER_SECOND}
      facing={facing}
      zoom={zoom}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function getPermissions(): Promise<CapturePermissions> {
  return {
    camera: await Camera.getCameraPermissionsAsync(),
    microphone: await Camera.getMicrophonePermissionsAsync(),
  };
}

// Android shows one permission dialog at a time, so the requests run in sequence.
async function requestPermissions(): Promise<CapturePermissions> {
  return {
    camera: await Camera.requestCameraPermissionsAsync(),
    microphone: await Camera.requestMicrophonePermissionsAsync(),
  };
}

async function recordWithSystemCamera(videoMaxDuration: number): Promise<string | null> {
  const { assets } = await launchCameraAsync({
    mediaTypes: 'videos',
    cameraType: CameraType.front,
    videoMaxDuration,
  });
  return assets?.[0]?.uri ?? null;
}

export const expoCameraService: CameraService = {
  Preview: ExpoCameraPreview,
  getPermissions,
  requestPermissions,
  recordWithSystemCamera,
};
