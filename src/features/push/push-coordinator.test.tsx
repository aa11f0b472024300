import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setAppState } from '../../../tests/support/app-state';
import {
  createMemberPair,
  openConversation,
  signOutInSettings,
  submitMessage,
} from '../../../tests/support/conversation-screen';
import { renderApp } from '../../../tests/support/render-app';
import { readAccount, readMessages } from '../../../tests/support/stored-documents';
import { createTestDevice } from '../../../tests/support/test-device';
import { sendTestVideo } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

let alex, maya, device, pushService;

beforeEach(async () => {
  ({ alex, maya } = await createMemberPair());
  device = createTestDevice();
  ({ pushService } = device);
});

async function launchApp() {
  const app = await renderApp({ member: alex, device });
  await screen.findByText(/^No videos yet/);
  return app;
}

function waitUntilRegistered() {
  return waitUntil(async () => {
    expect(pushService.getToken()).not.toBeNull();
    expect((await readAccount(alex)).push_token).toBe(pushService.getToken());
  });
}

function createMessageTarget(overrides = {}) {
  return { type: 'message', recipientId: alex.id, senderId: maya.id, ...overrides };
}

describe('permission', () => {
  test('it is requested after the first send and not at launch', async () => {
    pushService.settings.permission = 'undetermined';
    await openConversation(alex, maya, { device });
    expect(pushService.getPromptCount()).toBe(0);

    await submitMessage('Hello');

    await waitUntilRegistered();
    expect(pushService.getPromptCount()).toBe(1);
  });

  test('a denial leaves sending working and stores no token', async () => {
    Object.assign(pushService.settings, { permission: 'undetermined', permissionAnswer: 'denied' });
    await openConversation(alex, maya, { device });

    await submitMessage('Hello');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect((await readAccount(alex)).push_token).toBeNull();
  });

  test('it is not requested again, even if the system would allow that', async () => {
    Object.assign(pushService.settings, { permission: 'undetermined', permissionAnswer: 'denied' });
    await openConversation(alex, maya, { device });
    await submitMessage('Hello');
    await screen.findByText('Sent');
    pushService.settings.permission = 'undetermined';
    await openConversation(alex, maya, { device });

    await submitMessage('Again');

    await waitUntil(async () => (await readMessages(alex, maya)).length === 2);
    expect(pushService.getPromptCount()).toBe(1);
  });

  test('the device registers at launch if it was granted', async () => {
    await launchApp();

    await waitUntilRegistered();
  });

  test('the device registers on return from granting it in the system settings', async () => {
    pushService.settings.permission = 'denied';
    await launchApp();
    act(() => setAppState('background'));
    pushService.settings.permission = 'granted';

    setAppState('active');

    await waitUntilRegistered();
  });
});

describe('a tap on a notification', () => {
  test('opens the conversation', async () => {
    const app = await launchApp();

    pushService.open(createMessageTarget());

    await waitUntil(() => expect(app.getPathname()).toBe(`/conversations/${maya.id}`));
  });

  test('opens the video from a cold start, above the Inbox', async () => {
    const { videoId } = await sendTestVideo(maya, { recipients: [alex] });
    pushService.open({ type: 'video', recipientId: alex.id, videoId });

    const app = await renderApp({ member: alex, device });

    await waitUntil(() => expect(app.getPathname()).toBe(`/videos/${videoId}`));
    expect(router.canGoBack()).toBe(true);
  });

  test('opens nothing if it was meant for another account', async () => {
    pushService.open(createMessageTarget({ recipientId: 'another-account' }));

    const app = await launchApp();

    expect(app.getPathname()).toBe('/');
  });
});

test.each([
  ['the open conversation', {}, false],
  ['another conversation', { senderId: 'another-sender' }, true],
  ['another account', { senderId: 'another-sender', recipientId: 'another-account' }, false],
])('a push for %s (%j) shows a banner: %s', async (_description, overrides, isExpected) => {
  await openConversation(alex, maya, { device });
  const payload = { title: 'Maya', body: 'Hello', target: createMessageTarget(overrides) };

  expect(pushService.send(alex.id, payload)).toBe(isExpected);
});

describe('sign-out', () => {
  beforeEach(async () => {
    await launchApp();
    await waitUntilRegistered();
  });

  test('removes the token from the account and the device', async () => {
    await signOutInSettings();

    expect(pushService.getToken()).toBeNull();
    await waitUntil(async () => expect((await readAccount(alex)).push_token).toBeNull());
  });

  test('unregisters the device while offline', async () => {
    device.setAirplaneMode(true);

    await signOutInSettings();

    expect(pushService.getToken()).toBeNull();
  });

  test('completes if unregistering stalls, and repeats it on reconnection', async () => {
    device.setAirplaneMode(true);
    jest.spyOn(pushService, 'unregister').mockReturnValueOnce(new Promise(() => undefined));
    await signOutInSettings();
    expect(pushService.getToken()).not.toBeNull();

    device.setAirplaneMode(false);

    await waitUntil(() => expect(pushService.getToken()).toBeNull());
  });
});
