import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';

import type {
  CameraHandle,
  CameraPreviewProps,
  CameraService,
  CapturePermission,
  CapturePermissions,
} from '@/services/camera-service';

import { SimulatedRecording } from './simulated-recording';

const GRANTED: CapturePermission = { status: 'granted', canAskAgain: true };

export interface SampleCameraSettings {
  permissions: CapturePermissions;
  /** What the member chooses in a permission dialog. */
  permissionAnswer: 'granted' | 'denied';
  /** If set, the preview fails to start with this message. */
  previewErrorMessage: string | null;
  canPause: boolean;
  /** `noFile` resolves a recording with null, and `error` rejects it. */
  recordingOutcome: 'clip' | 'noFile' | 'error';
  /** The length of the system camera's clip, or null if the member cancels. */
  systemCameraDurationMs: number | null;
}

export interface SampleCamera extends CameraService {
  settings: SampleCameraSettings;
  isRecording(): boolean;
  /** Lengthens the current recording without waiting. Past its limit, the recording ends. */
  advanceRecording(durationMs: number): void;
  /** Ends the current recording from the camera's side, as an incoming call does. */
  interruptRecording(): void;
}

export interface SampleCameraOptions {
  /** Writes the first `durationMs` of the sample clip to a new file and returns its URI. */
  createClip(durationMs: number): Promise<string>;
  renderViewfinder?(props: CameraPreviewProps): ReactNode;
}

/** A camera for devices that have none. It records a sample clip. */
export function createSampleCamera({
  createClip,
  renderViewfinder,
}: SampleCameraOptions): SampleCamera {
  const settings: SampleCameraSettings = {
    permissions: { camera: GRANTED, microphone: GRANTED },
    permissionAnswer: 'granted',
    previewErrorMessage: null,
    canPause: true,
    recordingOutcome: 'clip',
    systemCameraDurationMs: 10_000,
  };
  let recording: SimulatedRecording | null = null;

  const handle: CameraHandle = {
    async record(maxDurationSeconds) {
      if (recording) throw new Error('record() was called during another recording.');
      const durationMs = await new Promise<number>((resolve) => {
        recording = new SimulatedRecording(maxDurationSeconds * 1000, resolve);
      });
      recording = null;
      if (settings.recordingOutcome === 'error') throw new Error('The capture session failed.');
      return settings.recordingOutcome === 'clip' ? createClip(durationMs) : null;
    },
    stop: () => recording?.stop(),
    canPause: () => settings.canPause,
    togglePause: async () => recording?.togglePause(),
  };

  function SamplePreview(props: CameraPreviewProps): ReactNode {
    const { ref, onReady, onError } = props;
    const reportStart = useEffectEvent(() => {
      if (settings.previewErrorMessage === null) onReady();
      else onError(new Error(settings.previewErrorMessage));
    });
    useImperativeHandle(ref, () => handle, []);
    useEffect(() => {
      // A native view reports its start after the mount, never during it.
      const timeout = setTimeout(() => reportStart(), 0);
      return () => {
        clearTimeout(timeout);
        handle.stop();
      };
    }, []);
    return settings.previewErrorMessage === null ? renderViewfinder?.(props) : null;
  }

  function answerDialog(permission: CapturePermission): CapturePermission {
    if (permission.status === 'granted' || !permission.canAskAgain) return permission;
    return settings.permissionAnswer === 'granted'
      ? GRANTED
      : { status: 'denied', canAskAgain: false };
  }

  return {
    Preview: SamplePreview,
    settings,
    isRecording: () => recording !== null,
    advanceRecording: (durationMs) => recording?.advance(durationMs),
    interruptRecording: handle.stop,
    getPermissions: async () => settings.permissions,
    async requestPermissions() {
      const { camera, microphone } = settings.permissions;
      settings.permissions = { camera: answerDialog(camera), microphone: answerDialog(microphone) };
      return settings.permissions;
    },
    async recordWithSystemCamera() {
      const durationMs = settings.systemCameraDurationMs;
      return durationMs === null ? null : createClip(durationMs);
    },
  };
}
