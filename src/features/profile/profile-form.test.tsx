import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../tests/support/form-actions';
import { recordProfileVideo } from '../../../tests/support/record-profile-video';
import { renderApp } from '../../../tests/support/render-app';
import { readMember } from '../../../tests/support/stored-documents';
import { createTestMember } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

async function openProfileSetup(overrides = {}) {
  const member = await createTestMember({ display_name: '', ...overrides });
  return { member, ...(await renderApp({ member })) };
}

async function openEditProfile() {
  const member = await createTestMember({ display_name: 'Alex Morgan' });
  const app = await renderApp({ member, initialUrl: '/profile' });
  await pressButton('Edit profile');
  return app;
}

describe('Profile setup', () => {
  test('saves the profile and opens the Inbox', async () => {
    const { member } = await openProfileSetup();

    await fillFields({
      'Display name': ' José Álvarez ',
      'Job title': 'Site Lead',
      Organization: 'Harbor Labs',
      Bio: 'שלום 👋',
    });
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Inbox' });
    expect(await readMember(member)).toMatchObject({
      display_name: 'José Álvarez',
      title: 'Site Lead',
      organization: 'Harbor Labs',
      bio: 'שלום 👋',
    });
  });

  test('requires a display name', async () => {
    await openProfileSetup();

    await fillFields({ 'Display name': '   ' });
    await pressButton('Save');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  test('counts the bio in code points', async () => {
    await openProfileSetup();

    await fillFields({ Bio: '🙂'.repeat(280) });

    expect(await screen.findByText('280/280')).toBeOnTheScreen();
  });

  test('refuses a bio of 281 characters and keeps the text', async () => {
    await openProfileSetup();

    await fillFields({ 'Display name': 'Alex', Bio: 'a'.repeat(281) });
    await pressButton('Save');

    await screen.findByText('The bio can be at most 280 characters.');
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('a'.repeat(281));
  });

  test('locks a verified organization', async () => {
    await openProfileSetup({ organization: 'Harbor Labs', organization_id: crypto.randomUUID() });

    expect(await screen.findByDisplayValue('Harbor Labs')).toHaveProp('readOnly', true);
  });

  test('publishes a profile video and keeps the typed text', async () => {
    const { member, device } = await openProfileSetup();
    await fillFields({ 'Display name': 'Alex Morgan' });

    await pressButton(/^Record profile video/);
    await recordProfileVideo(device);

    await waitUntil(async () => (await readMember(member)).profile_video_id !== null);
    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Alex Morgan');
  });
});

describe('Edit profile', () => {
  test('leads to the Inbox after saving', async () => {
    await openEditProfile();

    await fillFields({ 'Job title': 'Head of Operations' });
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
  });

  test('shows the change on My profile after saving', async () => {
    await openEditProfile();

    await fillFields({ 'Job title': 'Head of Operations' });
    await pressButton('Save');
    fireEvent.press(await screen.findByRole('tab', { name: 'My profile' }));

    expect(await screen.findByText('Head of Operations')).toBeOnTheScreen();
  });

  test('keeps the text when saving fails offline', async () => {
    const { device } = await openEditProfile();
    await fillFields({ 'Job title': 'Head of Operations' });
    device.setAirplaneMode(true);

    await pressButton('Save');

    await screen.findByText(/You’re offline/);
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Head of Operations');
  });

  test('leaves with unsaved changes only after confirmation', async () => {
    const { getPathname } = await openEditProfile();
    await fillFields({ Bio: 'Unsaved' });
    await screen.findByText('7/280');

    await pressButton('Back');
    await screen.findByText('Discard your profile changes?');
    expect(getPathname()).toBe('/edit-profile');
    await pressButton('Discard changes');

    await waitUntil(() => expect(getPathname()).toBe('/profile'));
  });
});
