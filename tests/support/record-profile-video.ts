import { recordClip } from './capture-steps';
import { pressButton } from './form-actions';
import type { TestDevice } from './test-device';

/** Records and accepts a take on the open Recorder in profile mode. */
export async function recordProfileVideo(device: TestDevice): Promise<void> {
  await recordClip({ device });
  await pressButton('Use video');
}
