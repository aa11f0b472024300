import 'react-native-gesture-handler/jestSetup';

import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { COLOR_TOKENS } from '@/constants/colors';

import {
  listTemporaryFiles,
  openRecorder,
  readStoredDrafts,
  recordClip,
  startRecording,
  waitForCompose,
} from '../../../tests/support/capture-steps';
import { addTestCleanup } from '../../../tests/support/cleanup';
import { pressButton } from '../../../tests/support/form-actions';
import { createTestDevice } from '../../../tests/support/test-device';

function advanceRecordingClock(durationMs) {
  const getTimeMs = performance.now.bind(performance);
  const now = jest.spyOn(performance, 'now').mockImplementation(() => getTimeMs() + durationMs);
  addTestCleanup(() => now.mockRestore());
}

const getPreviewProps = ({ device }) => screen.UNSAFE_getByType(device.camera.Preview).props;

describe('recording', () => {
  test('the countdown starts at 0:45', async () => {
    await openRecorder();

    expect(await screen.findByRole('timer', { name: '45 seconds left' })).toHaveTextContent('0:45');
  });

  test('the countdown does not re-render the camera', async () => {
    const app = await openRecorder();
    await startRecording(app, 0);
    const previewProps = getPreviewProps(app);

    advanceRecordingClock(10_000);

    await screen.findByText(/^0:(3[0-5]|2\d)$/);
    expect(getPreviewProps(app) === previewProps).toBe(true);
  });

  test('the camera keeps the screen awake', async () => {
    const useKeepAwake = jest.spyOn(jest.requireActual('expo-keep-awake'), 'useKeepAwake');

    await openRecorder();
    await screen.findByRole('timer');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('the last ten seconds have the warning color and one haptic', async () => {
    const notify = jest.spyOn(Haptics, 'notificationAsync');
    await startRecording(await openRecorder(), 0);

    advanceRecordingClock(35_000);

    expect(await screen.findByText(/^0:(10|0\d)$/)).toHaveStyle({
      color: COLOR_TOKENS.dark.warning,
    });
    await waitFor(() =>
      expect(notify.mock.calls).toEqual([[Haptics.NotificationFeedbackType.Warning]]),
    );
  });

  test('the draft is stored when the recording ends, and Compose replaces the Recorder', async () => {
    const app = await openRecorder();

    await recordClip(app);

    await waitForCompose(app);
    expect(readStoredDrafts(app)).toHaveLength(1);
    router.back();
    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  test('a recording under 1 second is discarded with a message', async () => {
    const app = await openRecorder();
    jest.spyOn(app.device.videoEditor, 'measureDurationMs').mockResolvedValue(999);

    await recordClip(app, 0);

    expect(await screen.findByText('Video is shorter than 1 second.')).toBeOnTheScreen();
    expect(readStoredDrafts(app)).toEqual([]);
    expect(await listTemporaryFiles(app.device)).toEqual([]);
  });

  test('a paused recording can be resumed', async () => {
    await startRecording(await openRecorder(), 2_000);

    await pressButton('Pause recording');
    expect(await screen.findByRole('timer', { name: /^Paused/ })).toBeOnTheScreen();
    await pressButton('Resume recording');

    expect(await screen.findByRole('timer', { name: /^\d+ seconds left/ })).toBeOnTheScreen();
  });

  test('a device that cannot pause shows the locked camera switch instead', async () => {
    const device = createTestDevice();
    device.camera.settings.canPause = false;

    await startRecording(await openRecorder({ device }), 0);

    expect(screen.queryByRole('button', { name: 'Pause recording' })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Switch to back camera' })).toBeDisabled();
  });

  test('Retake discards the take and resets the countdown', async () => {
    const app = await openRecorder();
    await startRecording(app, 5_000);

    await pressButton('Retake');
    await pressButton('Discard and retake');

    await screen.findByRole('button', { name: 'Start recording' });
    expect(screen.getByRole('timer')).toHaveTextContent('0:45');
    expect(readStoredDrafts(app)).toEqual([]);
    await waitFor(async () => expect(await listTemporaryFiles(app.device)).toEqual([]));
  });
});

describe('lenses', () => {
  test('the front camera is the default and has no light', async () => {
    const app = await openRecorder();
    await screen.findByRole('button', { name: 'Switch to back camera' });

    expect(getPreviewProps(app).facing).toBe('front');
    expect(screen.queryByRole('button', { name: 'Turn light on' })).not.toBeOnTheScreen();
  });

  test('the back camera’s light goes off on a switch to the front camera', async () => {
    const app = await openRecorder();
    await pressButton('Switch to back camera');
    await pressButton('Turn light on');
    await waitFor(() =>
      expect(getPreviewProps(app)).toMatchObject({ facing: 'back', isTorchOn: true }),
    );

    await pressButton('Switch to front camera');

    await waitFor(() =>
      expect(getPreviewProps(app)).toMatchObject({ facing: 'front', isTorchOn: false }),
    );
  });

  test('a pinch zooms the back camera', async () => {
    const app = await openRecorder();
    await pressButton('Switch to back camera');
    await screen.findByRole('button', { name: 'Switch to front camera' });

    fireGestureHandler(getByGestureTestId('camera-zoom'), [
      { state: State.ACTIVE, scale: 1 },
      { state: State.ACTIVE, scale: 2 },
    ]);

    await waitFor(() => expect(getPreviewProps(app).zoom).toBeCloseTo(0.15));
  });
});

describe('closing', () => {
  test('an idle Recorder closes without a question', async () => {
    const app = await openRecorder();
    await screen.findByRole('timer');

    await pressButton('Close');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  test('the system’s back action asks while recording', async () => {
    const app = await openRecorder();
    await startRecording(app, 3_000);

    router.back();

    expect(await screen.findByText('Keep this recording?')).toBeOnTheScreen();
    expect(app.device.camera.isRecording()).toBe(true);
  });

  test.each([
    ['Save as draft', 1],
    ['Discard recording', 0],
  ])('"%s" leaves with %i drafts', async (choice, expectedCount) => {
    const app = await openRecorder();
    await startRecording(app, 3_000);

    await pressButton('Close');
    await pressButton(choice);

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(readStoredDrafts(app)).toHaveLength(expectedCount);
  });
});
