import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openRecorder, readStoredDrafts, recordClip } from '../../../tests/support/capture-steps';
import { pressButton } from '../../../tests/support/form-actions';
import { recordProfileVideo } from '../../../tests/support/record-profile-video';
import { renderApp } from '../../../tests/support/render-app';
import { readMember } from '../../../tests/support/stored-documents';
import { createTestMember } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

async function openReview() {
  const app = await openRecorder({ url: '/record?mode=profile' });
  await recordClip(app);
  await screen.findByRole('button', { name: 'Use video' });
  return app;
}

test('a take is published only after Use video', async () => {
  const app = await openReview();
  const [{ videoId }] = readStoredDrafts(app);
  expect((await readMember(app.member)).profile_video_id).toBeNull();

  await pressButton('Use video');

  await waitUntil(async () => (await readMember(app.member)).profile_video_id === videoId);
});

test('Use video returns to Profile setup', async () => {
  const member = await createTestMember({ display_name: '' });
  const app = await renderApp({ member });
  await pressButton(/Record profile video/);

  await recordProfileVideo(app.device);

  await waitFor(() => expect(app.getPathname()).toBe('/profile-setup'));
  await waitUntil(async () => (await readMember(member)).profile_video_id !== null);
});

test('Retake replaces the take under review', async () => {
  const app = await openReview();

  await pressButton('Retake');
  await recordClip(app, 20_000);

  await screen.findByRole('button', { name: 'Use video' });
  const drafts = readStoredDrafts(app);
  expect(drafts).toHaveLength(1);
  expect(drafts[0].clip.durationMs).toBeGreaterThanOrEqual(20_000);
});

test('closing the camera during a retake returns to the review', async () => {
  await openReview();
  await pressButton('Retake');
  await screen.findByRole('timer');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Use video' })).toBeOnTheScreen();
});

test('a discarded take leaves no draft', async () => {
  const app = await openReview();

  await pressButton('Close');
  await pressButton('Discard video');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(readStoredDrafts(app)).toEqual([]);
});

test('a take that was left as a draft reopens in the review', async () => {
  const app = await openReview();
  const [draft] = readStoredDrafts(app);
  await app.restart();
  await screen.findByRole('heading', { name: 'Inbox' });

  router.push(`/compose/${draft.id}`);

  expect(await screen.findByRole('button', { name: 'Use video' })).toBeOnTheScreen();
});
