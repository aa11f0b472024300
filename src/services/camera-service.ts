import type { ComponentType, Ref } from 'react';

export type LensFacing = 'front' | 'back';

export interface CapturePermission {
  status: 'granted' | 'denied' | 'undetermined';
  canAskAgain: boolean;
}

export interface CapturePermissions {
  camera: CapturePermission;
  microphone: CapturePermission;
}

export interface CameraHandle {
  /** Resolves with the file's URI when the recording ends, or with null if there is no file. */
  record(maxDurationSeconds: number): Promise<string | null>;
  stop(): void;
  canPause(): boolean;
  togglePause(): Promise<void>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: LensFacing;
  /** From 0 to 1. */
  zoom: number;
  isTorchOn: boolean;
  onReady(): void;
  onError(error: Error): void;
}

export interface CameraService {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermissions(): Promise<CapturePermissions>;
  requestPermissions(): Promise<CapturePermissions>;
  /** Records with the system camera app. Resolves with null if the member cancels. */
  recordWithSystemCamera(maxDurationSeconds: number): Promise<string | null>;
}
