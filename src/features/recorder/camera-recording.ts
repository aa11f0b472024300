import { MAX_VIDEO_DURATION_MS } from '@domain/limits';

import type { CameraHandle } from '@/services/camera-service';

import {
  getRemainingMs,
  INITIAL_CLOCK,
  startClock,
  stopClock,
  type RecordingClock,
} from './recording-clock';

const STOP_INTERVAL_MS = 1_000;
const MAX_STOP_ATTEMPT_COUNT = 10;

export interface RecordingState {
  status: 'idle' | 'recording' | 'paused' | 'stopping';
  clock: RecordingClock;
  canPause: boolean;
}

export const IDLE_RECORDING_STATE: RecordingState = {
  status: 'idle',
  clock: INITIAL_CLOCK,
  canPause: false,
};

/** `interrupted` covers backgrounding and every end that the camera brings about by itself. */
export type StopReason =
  'finished' | 'interrupted' | 'restart' | 'saveAndClose' | 'discardAndClose';

export interface RecordingResult {
  /** Null if the camera failed or did not answer. */
  uri: string | null;
  reason: StopReason;
}

export interface CameraRecording {
  result: Promise<RecordingResult>;
  /** Only the first call has an effect. */
  stop(reason: StopReason): void;
  togglePause(): void;
}

/** Starts one recording, which stops by itself after 45 seconds of recorded time. */
export function startCameraRecording(
  camera: CameraHandle,
  onStateChange: (state: RecordingState) => void,
): CameraRecording {
  let state: RecordingState = { ...IDLE_RECORDING_STATE, canPause: camera.canPause() };
  let stopReason: StopReason | null = null;
  let limitTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let stopIntervalId: ReturnType<typeof setInterval> | undefined;
  let resolveResult: (result: RecordingResult) => void;
  const result = new Promise<RecordingResult>((resolve) => {
    resolveResult = resolve;
  });

  function setStatus(status: RecordingState['status']): void {
    clearTimeout(limitTimeoutId);
    const clock = status === 'recording' ? startClock(state.clock) : stopClock(state.clock);
    if (status === 'recording') {
      limitTimeoutId = setTimeout(() => stopRecording('finished'), getRemainingMs(clock));
    }
    state = { ...state, status, clock };
    onStateChange(state);
  }

  function finishRecording(uri: string | null): void {
    clearInterval(stopIntervalId);
    if (stopReason === null) setStatus('stopping');
    stopReason ??= 'interrupted';
    resolveResult({ uri, reason: stopReason });
  }

  function stopRecording(reason: StopReason): void {
    if (stopReason !== null) return;
    stopReason = reason;
    setStatus('stopping');

    // iOS ignores a stop that arrives before capture has begun, and a call can freeze capture.
    // Attempts are counted instead of time, which also passes while the app is suspended.
    let attemptCount = 1;
    stopIntervalId = setInterval(() => {
      attemptCount += 1;
      if (attemptCount > MAX_STOP_ATTEMPT_COUNT) finishRecording(null);
      else camera.stop();
    }, STOP_INTERVAL_MS);
    camera.stop();
  }

  function togglePause(): void {
    if (stopReason !== null) return;
    setStatus(state.status === 'paused' ? 'recording' : 'paused');
    // The camera reports no pause state, so after a failed toggle the clock cannot be trusted.
    camera.togglePause().catch(() => stopRecording('interrupted'));
  }

  setStatus('recording');
  camera.record(MAX_VIDEO_DURATION_MS / 1000).then(finishRecording, () => finishRecording(null));
  return { result, stop: stopRecording, togglePause };
}
