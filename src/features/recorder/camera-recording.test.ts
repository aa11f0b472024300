import { startCameraRecording } from './camera-recording';
import { getRemainingMs } from './recording-clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The camera ends a recording only when the test says so. */
function startWithManualCamera() {
  const output = {};
  const camera = {
    record: jest.fn(
      () => new Promise((resolve, reject) => Object.assign(output, { resolve, reject })),
    ),
    stop: jest.fn(),
    canPause: () => true,
    togglePause: jest.fn(async () => undefined),
  };
  const states = [];
  const recording = startCameraRecording(camera, (state) => states.push(state));
  return { camera, output, recording, getState: () => states.at(-1) };
}

test('passes the 45-second limit to the camera', () => {
  expect(startWithManualCamera().camera.record).toHaveBeenCalledWith(45);
});

test('stops at 45,000 ms even if the camera ignores its limit', () => {
  const { camera } = startWithManualCamera();

  jest.advanceTimersByTime(44_999);
  expect(camera.stop).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(camera.stop).toHaveBeenCalledTimes(1);
});

test('does not count paused time', () => {
  const { camera, recording, getState } = startWithManualCamera();

  jest.advanceTimersByTime(10_000);
  recording.togglePause();
  jest.advanceTimersByTime(120_000);
  recording.togglePause();
  jest.advanceTimersByTime(5_000);

  expect(getRemainingMs(getState().clock)).toBe(30_000);
  expect(camera.stop).not.toHaveBeenCalled();
});

test('reports the reason of the first stop', async () => {
  const { output, recording } = startWithManualCamera();

  recording.stop('restart');
  recording.stop('interrupted');
  output.resolve('file:///take.mov');

  expect(await recording.result).toEqual({ uri: 'file:///take.mov', reason: 'restart' });
});

test('reports an end from the camera’s side as an interruption', async () => {
  const { output, recording } = startWithManualCamera();

  output.resolve('file:///take.mov');

  expect(await recording.result).toEqual({ uri: 'file:///take.mov', reason: 'interrupted' });
});

test('ends without a file when the camera rejects', async () => {
  const { output, recording } = startWithManualCamera();

  output.reject(new Error('The capture session failed.'));

  expect((await recording.result).uri).toBeNull();
});

test('repeats a stop that the camera ignores', () => {
  const { camera, recording } = startWithManualCamera();

  recording.stop('finished');
  jest.advanceTimersByTime(1_000);

  expect(camera.stop).toHaveBeenCalledTimes(2);
});

test('ends without a file when the camera is frozen', async () => {
  const { recording } = startWithManualCamera();

  recording.stop('finished');
  jest.advanceTimersByTime(10_000);

  expect((await recording.result).uri).toBeNull();
});

test('stops when pausing fails', async () => {
  const { camera, recording, getState } = startWithManualCamera();
  camera.togglePause.mockRejectedValue(new Error('Unsupported'));

  recording.togglePause();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().status).toBe('stopping');
});

test('leaves no timer behind', async () => {
  const { output, recording } = startWithManualCamera();

  recording.stop('finished');
  output.resolve('file:///take.mov');
  await recording.result;

  expect(jest.getTimerCount()).toBe(0);
});
