import { pressButton } from './form-actions';
import type { TestDevice } from './test-device';
import { waitUntil } from './wait-until';

/** Records and accepts a take on the open Recorder in profile mode. */
export async function recordProfileVideo({ camera }: TestDevice): Promise<void> {
  await pressButton('Start recording');
  await waitUntil(() => camera.isRecording());
  camera.advanceRecording(3000);
  await pressButton('Stop recording');
  await pressButton('Use video');
}
