import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraHandle } from '@/services/camera-service';
import { playHaptic } from '@/utils/haptics';

import {
  IDLE_RECORDING_STATE,
  startCameraRecording,
  type CameraRecording,
  type RecordingResult,
  type RecordingState,
  type StopReason,
} from './camera-recording';

export interface RecordingControls extends RecordingState {
  start(camera: CameraHandle): void;
  stop(reason: StopReason): void;
  togglePause(): void;
}

/** Stops the recording when the app goes to the background or the screen loses focus. */
export function useCameraRecording(onEnd: (result: RecordingResult) => void): RecordingControls {
  const [state, setState] = useState(IDLE_RECORDING_STATE);
  const activeRecording = useRef<CameraRecording | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') activeRecording.current?.stop('interrupted');
    });
    return () => subscription.remove();
  }, []);

  // useFocusEffect runs its cleanup whenever the callback's identity changes.
  useFocusEffect(useCallback(() => () => activeRecording.current?.stop('interrupted'), []));

  const handleResult = useEffectEvent((result: RecordingResult) => {
    playHaptic('impact');
    activeRecording.current = null;
    onEnd(result);
    setState(IDLE_RECORDING_STATE);
  });
  const isActive = state.status !== 'idle';
  useEffect(() => {
    if (isActive) void activeRecording.current?.result.then((result) => handleResult(result));
  }, [isActive]);

  function startRecording(camera: CameraHandle): void {
    // On iOS a second concurrent recording never settles.
    if (activeRecording.current) return;
    playHaptic('impact');
    activeRecording.current = startCameraRecording(camera, setState);
  }

  return {
    ...state,
    start: startRecording,
    stop: (reason) => activeRecording.current?.stop(reason),
    togglePause: () => activeRecording.current?.togglePause(),
  };
}
