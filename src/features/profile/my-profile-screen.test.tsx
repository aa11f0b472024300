import { screen } from '@testing-library/react-native';

import { FAKE_REFUSAL_MESSAGE } from '../../../dev/fakes/fake-media-store';
import { pressButton } from '../../../tests/support/form-actions';
import { recordProfileVideo } from '../../../tests/support/record-profile-video';
import { renderApp } from '../../../tests/support/render-app';
import { createTestMember, publishTestProfileVideo } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

async function openMyProfile(overrides = {}) {
  return renderApp({ member: await createTestMember(overrides), initialUrl: '/profile' });
}

test('shows the remaining invite allowance', async () => {
  await openMyProfile({ account: { invites_left: 3 } });

  expect(await screen.findByRole('button', { name: 'Invites, 3 left' })).toBeOnTheScreen();
});

test('offers Organization to an admin', async () => {
  await openMyProfile({ role: 'admin', organization_id: crypto.randomUUID() });

  expect(await screen.findByRole('button', { name: /^Organization/ })).toBeOnTheScreen();
});

test('does not offer Organization to an ordinary member', async () => {
  await openMyProfile({ organization_id: crypto.randomUUID() });

  await screen.findByRole('button', { name: 'Settings' });
  expect(screen.queryByRole('button', { name: /^Organization/ })).toBeNull();
});

test('opens the profile video in Video detail for sharing', async () => {
  const member = await createTestMember();
  const { videoId } = await publishTestProfileVideo(member);
  const { getPathname } = await renderApp({ member, initialUrl: '/profile' });

  await pressButton('Share profile video');

  await waitUntil(() => expect(getPathname()).toBe(`/videos/${videoId}`));
});

test('shows why a profile video failed and publishes it on Retry', async () => {
  const { device } = await openMyProfile();
  device.services.mediaStore.setMode('refusing');
  await pressButton('Record video');
  await recordProfileVideo(device);
  await screen.findByText('New profile video');
  await screen.findByText(FAKE_REFUSAL_MESSAGE);

  device.services.mediaStore.setMode('normal');
  await pressButton(/^Retry/);

  expect(await screen.findByRole('button', { name: 'Share profile video' })).toBeOnTheScreen();
});
