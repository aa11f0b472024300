import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../tests/support/form-actions';
import { getVideoPlayers } from '../../../tests/support/mocks/expo-video';
import { renderApp } from '../../../tests/support/render-app';
import { createTestMember, publishTestProfileVideo } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

async function openProfile({ id }) {
  return renderApp({ member: await createTestMember(), initialUrl: `/members/${id}` });
}

test('shows the member’s details', async () => {
  const details = {
    display_name: 'Tom Lindqvist',
    title: 'Workshop Lead',
    organization: 'Harbor Labs',
    bio: 'I build the prototypes.',
  };

  await openProfile(await createTestMember(details));

  for (const text of Object.values(details)) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test.each([
  [1, crypto.randomUUID()],
  [0, null],
])('shows %i verified marks for organization_id %s', async (expectedCount, organizationId) => {
  await openProfile(
    await createTestMember({ organization: 'Harbor Labs', organization_id: organizationId }),
  );

  await screen.findByText('Harbor Labs');
  expect(screen.queryAllByLabelText('Verified organization')).toHaveLength(expectedCount);
});

test('plays the profile video', async () => {
  const owner = await createTestMember();
  const { videoId } = await publishTestProfileVideo(owner);
  await openProfile(owner);

  await pressButton('Play profile video');

  await waitUntil(() => expect(getVideoPlayers().at(-1).uri).toContain(videoId));
});

test('opens the conversation from Message', async () => {
  const otherMember = await createTestMember();
  const { getPathname } = await openProfile(otherMember);

  await pressButton('Message');

  await waitUntil(() => expect(getPathname()).toBe(`/conversations/${otherMember.id}`));
});

test('replaces Message with a notice after blocking', async () => {
  await openProfile(await createTestMember({ display_name: 'Tom' }));

  await pressButton('More options');
  await pressButton('Block');
  await screen.findByText('Block Tom?');
  await pressButton('Block');

  await screen.findByRole('button', { name: 'Unblock' });
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

test('opens the report sheet from the menu', async () => {
  await openProfile(await createTestMember());

  await pressButton('More options');
  await pressButton('Report');

  expect(await screen.findByText('Report this member')).toBeOnTheScreen();
});

test('shows "Former member" for an id that no longer exists', async () => {
  await openProfile({ id: crypto.randomUUID() });

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});

test('offers only Edit profile on the member’s own profile', async () => {
  const member = await createTestMember();

  await renderApp({ member, initialUrl: `/members/${member.id}` });

  expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Message|More options)$/ })).not.toBeOnTheScreen();
});

test('disables Report and Block offline, with the reason', async () => {
  const { device } = await openProfile(await createTestMember());
  await pressButton('More options');

  device.setAirplaneMode(true);

  for (const name of ['Report, Needs a connection', 'Block, Needs a connection']) {
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  }
});
