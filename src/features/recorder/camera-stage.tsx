import { useKeepAwake } from 'expo-keep-awake';
import Images from 'lucide-react-native/icons/images';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/layout';
import type { CameraHandle, LensFacing } from '@/services/camera-service';

import { ShutterButton } from './shutter-button';
import type { RecordingControls } from './use-camera-recording';
import { Viewfinder } from './viewfinder';

const SIDE_BUTTON = { variant: 'glass', size: 52 } as const;

interface CameraStageProps extends PropsWithChildren {
  recording: RecordingControls;
  facing: LensFacing;
  isSaving: boolean;
  onFacingChange(facing: LensFacing): void;
  onImport(): void;
  onRestart(): void;
  onError(): void;
}

/** The live camera and its controls. `children` fill the space above the controls. */
export function CameraStage(props: CameraStageProps): ReactNode {
  const { recording, facing, isSaving, children } = props;
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const isRecording = recording.status !== 'idle';
  const isPaused = recording.status === 'paused';
  const isBusy = isSaving || recording.status === 'stopping';

  function toggleRecording(): void {
    if (isRecording) recording.stop('finished');
    else if (camera.current) recording.start(camera.current);
  }

  function switchCamera(): void {
    setIsTorchOn(false);
    props.onFacingChange(facing === 'front' ? 'back' : 'front');
  }

  return (
    <>
      <Viewfinder
        ref={camera}
        facing={facing}
        isTorchOn={isTorchOn}
        isReady={isReady}
        onReady={() => setIsReady(true)}
        onError={props.onError}
      />
      {children}
      <View style={[styles.controls, { paddingBottom: insets.bottom + SPACING.xl }]}>
        <IconButton
          {...SIDE_BUTTON}
          icon={isRecording ? RotateCcw : Images}
          label={isRecording ? 'Retake' : 'Import a video'}
          disabled={isBusy}
          onPress={isRecording ? props.onRestart : props.onImport}
        />
        <ShutterButton
          isRecording={isRecording}
          clock={recording.clock}
          disabled={!isReady || isBusy}
          onPress={toggleRecording}
        />
        {recording.canPause ? (
          <IconButton
            {...SIDE_BUTTON}
            icon={isPaused ? Play : Pause}
            label={isPaused ? 'Resume recording' : 'Pause recording'}
            filled
            disabled={isBusy}
            onPress={recording.togglePause}
          />
        ) : (
          <IconButton
            {...SIDE_BUTTON}
            icon={SwitchCamera}
            label={facing === 'front' ? 'Switch to back camera' : 'Switch to front camera'}
            // Changing the lens would end the recording.
            disabled={isRecording || isBusy}
            onPress={switchCamera}
          />
        )}
      </View>
      {facing === 'back' && (
        <IconButton
          variant="glass"
          icon={isTorchOn ? Zap : ZapOff}
          label={isTorchOn ? 'Turn light off' : 'Turn light on'}
          color={isTorchOn ? 'warning' : undefined}
          filled={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torchButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingTop: SPACING.lg,
    pointerEvents: 'box-none',
  },
  torchButton: { position: 'absolute', top: '56%', end: SPACING.lg },
});
