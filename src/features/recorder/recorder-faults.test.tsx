import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { setAppState } from '../../../tests/support/app-state';
import {
  openRecorder,
  readStoredDrafts,
  recordClip,
  startRecording,
  waitForCompose,
} from '../../../tests/support/capture-steps';
import { pressButton } from '../../../tests/support/form-actions';
import { createTestDevice } from '../../../tests/support/test-device';

const GRANTED = { status: 'granted', canAskAgain: true };
const BLOCKED = { status: 'denied', canAskAgain: false };
const UNDETERMINED = { status: 'undetermined', canAskAgain: true };

function openWithCamera(settings) {
  const device = createTestDevice();
  Object.assign(device.camera.settings, settings);
  return openRecorder({ device });
}

describe('permissions', () => {
  test('both are requested on first use', async () => {
    const app = await openWithCamera({
      permissions: { camera: UNDETERMINED, microphone: UNDETERMINED },
    });

    await screen.findByRole('button', { name: 'Start recording' });
    expect(app.device.camera.settings.permissions).toEqual({
      camera: GRANTED,
      microphone: GRANTED,
    });
  });

  test.each([
    ['camera', { camera: BLOCKED, microphone: GRANTED }],
    ['microphone', { camera: GRANTED, microphone: BLOCKED }],
    ['camera and microphone', { camera: BLOCKED, microphone: BLOCKED }],
  ])('a denial names the %s', async (subject, permissions) => {
    await openWithCamera({ permissions });

    expect(await screen.findByText(`Allow ${subject} access`)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start recording' })).not.toBeOnTheScreen();
  });

  test('the camera opens on return from Settings', async () => {
    const { device } = await openWithCamera({
      permissions: { camera: BLOCKED, microphone: GRANTED },
    });
    await pressButton('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    device.camera.settings.permissions = { camera: GRANTED, microphone: GRANTED };
    setAppState('active');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });

  test('a denial that is not final can be asked again', async () => {
    const microphone = { status: 'denied', canAskAgain: true };
    await openWithCamera({ permissions: { camera: GRANTED, microphone } });

    await pressButton('Ask again');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });
});

describe('a preview that cannot start', () => {
  test('offers the system camera, whose clip leads to Compose', async () => {
    const app = await openWithCamera({ previewErrorMessage: 'In use' });

    await pressButton('Use the camera app');

    await waitForCompose(app);
    expect(screen.getByRole('button', { name: 'Play preview, 0:10' })).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    const { device } = await openWithCamera({ previewErrorMessage: 'In use' });
    await screen.findByText('The camera didn’t start');

    device.camera.settings.previewErrorMessage = null;
    await pressButton('Try again');

    expect(
      await screen.findByRole('button', { name: 'Start recording', disabled: false }),
    ).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  test.each([
    ['backgrounding', () => setAppState('background')],
    ['a call', (device) => device.camera.interruptRecording()],
  ])('%s keeps the recording as a draft and says so', async (_cause, interrupt) => {
    const app = await openRecorder();
    await startRecording(app, 4_000);

    interrupt(app.device);

    await waitForCompose(app);
    expect(screen.getByText('Recording was interrupted')).toBeOnTheScreen();
    expect(readStoredDrafts(app)[0].clip.durationMs).toBeGreaterThanOrEqual(4_000);
  });

  test('reaching the camera’s own limit is not called an interruption', async () => {
    const app = await openRecorder();

    await startRecording(app, 46_000);

    await waitForCompose(app);
    expect(screen.queryByText('Recording was interrupted')).not.toBeOnTheScreen();
  });

  test('a screen that covers the Recorder stays open, and Compose follows it', async () => {
    const app = await openRecorder();
    await startRecording(app, 4_000);

    router.push('/settings');
    await waitFor(() => expect(readStoredDrafts(app)).toHaveLength(1));
    expect(app.getPathname()).toBe('/settings');
    router.back();

    await waitForCompose(app);
  });

  test.each(['noFile', 'error'])(
    'the outcome %s is reported, and the next take works',
    async (recordingOutcome) => {
      const app = await openWithCamera({ recordingOutcome });
      await recordClip(app);
      expect(await screen.findByText(/^The camera stopped/)).toBeOnTheScreen();

      app.device.camera.settings.recordingOutcome = 'clip';
      await recordClip(app);

      await waitForCompose(app);
    },
  );
});

describe('a full disk', () => {
  test('is reported before recording begins', async () => {
    const { device } = await openRecorder();
    jest.spyOn(device.services.fileStore, 'getFreeBytes').mockResolvedValue(0);

    await pressButton('Start recording');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(device.camera.isRecording()).toBe(false);
  });

  test('is named when it ends a recording', async () => {
    const app = await openWithCamera({ recordingOutcome: 'error' });
    await startRecording(app, 3_000);
    jest.spyOn(app.device.services.fileStore, 'getFreeBytes').mockResolvedValue(0);

    app.device.camera.interruptRecording();

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });

  test.each([
    ['the thumbnail', (device) => jest.spyOn(device.videoEditor, 'createThumbnail')],
    ['the draft’s files', (device) => jest.spyOn(device.services.fileStore, 'move')],
  ])('keeps the recording for Retry when %s cannot be written', async (_subject, spyOnWrite) => {
    const app = await openRecorder();
    spyOnWrite(app.device).mockRejectedValueOnce(new Error('ENOSPC'));
    await startRecording(app, 46_000);

    await pressButton('Retry');

    await waitForCompose(app);
    expect(readStoredDrafts(app)).toHaveLength(1);
  });
});
