import { screen } from '@testing-library/react-native';

import { getVideoPlayers } from '../support/mocks/expo-video';
import { pressButton } from '../support/form-actions';
import { recordProfileVideo } from '../support/record-profile-video';
import { renderApp } from '../support/render-app';
import { createTestMember, publishTestProfileVideo, testContext } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

test('check 10: a new profile video replaces the old one, which becomes deleted', async () => {
  const { members, videos } = testContext.collections;
  const member = await createTestMember();
  const oldVideo = await publishTestProfileVideo(member);
  const { device } = await renderApp({ member, initialUrl: '/profile' });

  await pressButton('Replace video');
  await recordProfileVideo(device);

  await waitUntil(async () => {
    expect((await videos.doc(oldVideo.videoId).get()).data().status).toBe('deleted');
  });
  const newVideoId = (await members.doc(member.id).get()).data().profile_video_id;
  expect(newVideoId).not.toBe(oldVideo.videoId);
  await waitUntil(() => screen.queryByText('New profile video') === null);
  await pressButton('Play profile video');
  await waitUntil(() => expect(getVideoPlayers().at(-1).uri).toContain(newVideoId));
});
