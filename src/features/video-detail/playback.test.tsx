import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../tests/support/form-actions';
import {
  createColleagues,
  findRow,
  openRow,
  openVideoDetail,
  waitForPlayback,
} from '../../../tests/support/inbox-steps';
import { getVideoPlayers } from '../../../tests/support/mocks/expo-video';
import { renderApp } from '../../../tests/support/render-app';
import { sendTestVideo } from '../../../tests/support/test-server';

let maya, priya, videoId;

beforeEach(async () => {
  [maya, priya] = await createColleagues();
  ({ videoId } = await sendTestVideo(priya, { recipients: [maya] }));
});

async function startPlayback() {
  const app = await openVideoDetail(maya);
  return { app, player: await waitForPlayback() };
}

test('plays the video on opening, uncropped', async () => {
  const { player } = await startPlayback();

  expect(player.uri).toContain(`${videoId}/video.mp4`);
  expect(screen.getByTestId('video-view')).toHaveProp('contentFit', 'contain');
});

test('pauses and resumes', async () => {
  const { player } = await startPlayback();

  await pressButton('Pause');
  expect(player.playing).toBe(false);
  await pressButton('Play');

  expect(player.playing).toBe(true);
});

test('lets a screen reader scrub in steps, within the clip', async () => {
  const { player } = await startPlayback();
  player.simulateProgress(4);
  const slider = await screen.findByRole('adjustable', { value: { text: '0:04 of 0:12' } });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(player.currentTime).toBe(9);
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(player.currentTime).toBe(12);
});

test('remembers the speed across a restart, and keeps the pitch', async () => {
  const { app } = await startPlayback();
  await pressButton('Playback speed, 1×');
  await pressButton('Playback speed, 1.5×');
  await screen.findByRole('button', { name: 'Playback speed, 2×' });

  await app.restart(`/videos/${videoId}`);

  const player = await waitForPlayback();
  await waitFor(() => expect(player).toMatchObject({ playbackRate: 2, preservesPitch: true }));
});

test('sets a new speed only on resuming, because iOS would start a paused player', async () => {
  const { player } = await startPlayback();
  await pressButton('Pause');
  await screen.findByRole('button', { name: 'Play' });

  await pressButton('Playback speed, 1×');
  await screen.findByRole('button', { name: 'Playback speed, 1.5×' });
  expect(player.playbackRate).toBe(1);
  await pressButton('Play');

  await waitFor(() => expect(player.playbackRate).toBe(1.5));
});

test('goes full screen with the system’s controls', async () => {
  await startPlayback();

  await pressButton('Full screen');

  await waitFor(() => expect(screen.getByTestId('video-view')).toHaveProp('nativeControls', true));
});

test('replays from the start after the end', async () => {
  const { player } = await startPlayback();
  player.simulateProgress(12);
  player.simulateEnd();

  await pressButton('Replay');

  expect(player).toMatchObject({ playing: true, currentTime: 0 });
});

test('offers the next unread video at the end, until none is left', async () => {
  await sendTestVideo(priya, { recipients: [maya], title: 'Second update' });
  const { player } = await startPlayback();
  player.simulateEnd();

  await pressButton('Next unread');

  await screen.findByRole('heading', { name: 'Second update' });
  (await waitForPlayback()).simulateEnd();
  await screen.findByRole('button', { name: 'Replay' });
  expect(screen.queryByRole('button', { name: 'Next unread' })).not.toBeOnTheScreen();
});

test('shows that it is buffering', async () => {
  const { player } = await startPlayback();

  player.simulateStatus('loading');

  expect(await screen.findByRole('progressbar', { name: 'Loading video' })).toBeOnTheScreen();
});

test('resumes at the same position when a failure is retried', async () => {
  const { player } = await startPlayback();
  player.simulateProgress(7);
  player.simulateStatus('error');
  await screen.findByText('Couldn’t play this video');

  await pressButton('Retry playback');

  const nextPlayer = await waitForPlayback();
  expect(nextPlayer).not.toBe(player);
  expect(nextPlayer.currentTime).toBe(7);
});

test('says that a video is not saved while offline, and plays it on reconnection', async () => {
  const { device } = await renderApp({ member: maya });
  await findRow('Weekly update');
  device.setAirplaneMode(true);
  await openRow('Weekly update');
  await screen.findByText('This video isn’t saved on this device.');

  device.setAirplaneMode(false);

  expect((await waitForPlayback()).playing).toBe(true);
});

test('holds no native player while the camera is open', async () => {
  await startPlayback();

  await pressButton('Reply with video');

  await screen.findByRole('button', { name: 'Start recording' });
  expect(getVideoPlayers()).toEqual([]);
});

test('waits for Play, at the same position, after another screen has covered it', async () => {
  const { player } = await startPlayback();
  player.simulateProgress(5);
  await pressButton('Reply with text');
  await waitFor(() => expect(getVideoPlayers()).toEqual([]));

  await pressButton('Back');
  await pressButton('Play video');

  expect((await waitForPlayback()).currentTime).toBe(5);
});
