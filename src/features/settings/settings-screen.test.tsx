import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { createTestDevice } from '../../../tests/support/test-device';
import { readAccount } from '../../../tests/support/stored-documents';
import { createTestMember } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

async function openSettings(permission = 'granted') {
  const member = await createTestMember();
  const device = createTestDevice();
  device.pushService.settings.permission = permission;
  return { member, ...(await renderApp({ member, device, initialUrl: '/settings' })) };
}

test.each([
  ['New videos', { notify_videos: false, notify_messages: true }],
  ['New messages', { notify_videos: true, notify_messages: false }],
])('stores the "%s" switch', async (name, expectedSettings) => {
  const { member } = await openSettings();

  fireEvent.press(await screen.findByRole('switch', { name, checked: true }));

  await waitUntil(async () => expect(await readAccount(member)).toMatchObject(expectedSettings));
});

test('opens the system settings when notifications are denied', async () => {
  const openSystemSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openSettings('denied');

  await pressButton(/^Open Settings/);

  expect(openSystemSettings).toHaveBeenCalled();
});

test('registers the device from "Turn on notifications"', async () => {
  const { member, device } = await openSettings('undetermined');

  await pressButton(/^Turn on notifications/);

  await waitUntil(async () => (await readAccount(member)).push_token !== null);
  expect((await readAccount(member)).push_token).toBe(device.pushService.getToken());
});

test('keeps the appearance after a restart', async () => {
  const app = await openSettings();
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await screen.findByRole('radio', { name: 'Dark', checked: true });

  await app.restart('/settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: '#FFFFFF',
  });
});

test('shows the version', async () => {
  const { device } = await openSettings();

  expect(await screen.findByText(`Briefcast ${device.services.config.version}`)).toBeOnTheScreen();
});

test('signs out while offline', async () => {
  const { device } = await openSettings();
  await pressButton(/^Sign out/);
  await screen.findByText('Sign out of Briefcast?');
  device.setAirplaneMode(true);

  fireEvent.press(screen.getByLabelText('Sign out'));

  expect(await screen.findByText('Already a member?')).toBeOnTheScreen();
});
