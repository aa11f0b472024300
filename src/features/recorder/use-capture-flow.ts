import { useState } from 'react';

import { Refusal } from '@domain/refusals';

import { useServices } from '@/hooks/use-services';
import type { CameraHandle } from '@/services/camera-service';
import { isStorageFull, STORAGE_FULL_MESSAGE } from '@/services/clips/device-failure';

import type { RecordingResult } from './camera-recording';
import { useCameraRecording, type RecordingControls } from './use-camera-recording';
import type { RecordingTarget } from './use-recording-target';
import { useSaveTake, type SavedTake, type TakeSource } from './use-save-take';

const CAMERA_STOPPED_MESSAGE = 'The camera stopped, so nothing was recorded. Try again.';

interface CaptureFlowOptions {
  target: RecordingTarget;
  notes: string;
  onSaved(take: SavedTake): void;
  onDiscardAndClose(): void;
}

export interface CaptureFlow {
  recording: RecordingControls;
  /** The source of the clip that is being prepared and stored. */
  savingSource: TakeSource['type'] | null;
  failure: { message: string; retry?(): void } | null;
  /** Changes after a camera failure. A frozen camera recovers only by being mounted again. */
  cameraKey: number;
  importVideo(source: 'library' | 'systemCamera'): void;
}

/** Leads from the shutter or an import to a stored draft, or to a message that says why not. */
export function useCaptureFlow(options: CaptureFlowOptions): CaptureFlow {
  const { fileStore } = useServices();
  const [cameraMessage, setCameraMessage] = useState<string | null>(null);
  const [cameraKey, setCameraKey] = useState(0);
  const saveTake = useSaveTake(options.target, options.notes, options.onSaved);

  async function reportCameraFailure(): Promise<void> {
    setCameraKey((key) => key + 1);
    setCameraMessage(
      (await isStorageFull(fileStore)) ? STORAGE_FULL_MESSAGE : CAMERA_STOPPED_MESSAGE,
    );
  }

  function handleRecordingEnd({ uri, reason }: RecordingResult): void {
    if (reason === 'restart' || reason === 'discardAndClose') {
      if (uri !== null) void fileStore.remove(uri);
      if (reason === 'discardAndClose') options.onDiscardAndClose();
      else if (uri === null) setCameraKey((key) => key + 1);
    } else if (uri === null) {
      void reportCameraFailure();
    } else {
      saveTake.run({ type: 'recording', uri, reason });
    }
  }
  const recording = useCameraRecording(handleRecordingEnd);

  async function startRecording(camera: CameraHandle): Promise<void> {
    saveTake.clearFailure();
    // Android discards a recording that runs out of space, so it is refused before it begins.
    const isFull = await isStorageFull(fileStore);
    setCameraMessage(isFull ? STORAGE_FULL_MESSAGE : null);
    if (!isFull) recording.start(camera);
  }

  function importVideo(type: 'library' | 'systemCamera'): void {
    setCameraMessage(null);
    saveTake.run({ type });
  }

  function getFailure(): CaptureFlow['failure'] {
    if (saveTake.status !== 'failed') return cameraMessage ? { message: cameraMessage } : null;
    const { message, input, error } = saveTake;
    const isClipRefused = error instanceof Refusal && error.reason !== 'deviceWriteFailed';
    const canRetry = input.type === 'recording' && !isClipRefused;
    return canRetry ? { message, retry: () => saveTake.run(input) } : { message };
  }

  return {
    recording: { ...recording, start: (camera) => void startRecording(camera) },
    savingSource: saveTake.status === 'pending' ? saveTake.input.type : null,
    failure: getFailure(),
    cameraKey,
    importVideo,
  };
}
