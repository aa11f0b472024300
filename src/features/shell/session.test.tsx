import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signOut } from 'firebase/auth';

import { addTestCleanup } from '../../../tests/support/cleanup';
import { pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import {
  createTestMember,
  createTestUser,
  sendTestVideo,
  testContext,
} from '../../../tests/support/test-server';

async function waitForPathname(app, expectedPathname) {
  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
}

/** Holds every `fetch` until the returned function is called. */
function stallRequests() {
  const { fetch } = globalThis;
  let resumeRequests;
  const resumption = new Promise((resolve) => (resumeRequests = resolve));
  const spy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((...parameters) => resumption.then(() => fetch(...parameters)));
  addTestCleanup(() => spy.mockRestore());
  return resumeRequests;
}

test('opens Welcome when nobody is signed in', async () => {
  await waitForPathname(await renderApp(), '/welcome');
});

test('opens Welcome instead of a member’s screen when nobody is signed in', async () => {
  await waitForPathname(await renderApp({ initialUrl: '/settings' }), '/welcome');
});

test('returns an account without a member to code entry', async () => {
  await waitForPathname(await renderApp({ member: await createTestUser() }), '/welcome');
});

test('opens Profile setup until the member has a name', async () => {
  const member = await createTestMember({ display_name: '' });
  await waitForPathname(await renderApp({ member }), '/profile-setup');
});

test('opens the Inbox for an unknown link', async () => {
  const app = await renderApp({ member: await createTestMember(), initialUrl: '/no-such-screen' });
  await waitForPathname(app, '/');
});

test('opens Welcome for an unknown link when nobody is signed in', async () => {
  const app = await renderApp({ initialUrl: '/no-such-screen' });
  await waitForPathname(app, '/welcome');
});

test('leads Back to Welcome from a screen that a link opened when nobody is signed in', async () => {
  const app = await renderApp({ initialUrl: '/sign-in' });

  await pressButton('Back');

  await waitForPathname(app, '/welcome');
});

test('closes the open screens of a member who is deactivated', async () => {
  const member = await createTestMember();
  const app = await renderApp({ member, initialUrl: '/settings' });
  await screen.findByText('Sign out');

  await testContext.collections.members.doc(member.id).update({ status: 'deactivated' });

  await waitForPathname(app, '/deactivated');
  expect(router.canGoBack()).toBe(false);
});

test('erases the stored cache at sign-out', async () => {
  const [sender, member] = await Promise.all([createTestMember(), createTestMember()]);
  await sendTestVideo(sender, { recipients: [member], title: 'Quarterly figures' });
  const app = await renderApp({ member });
  const { storage, services } = app.device;
  await waitFor(async () =>
    expect(await storage.getItem('query-cache')).toContain('Quarterly figures'),
  );

  await signOut(services.backend.auth);

  await waitForPathname(app, '/welcome');
  await waitFor(async () => expect(await storage.getItem('query-cache')).toBeNull());
});

test('shows the stored Inbox while Auth waits on a stalled connection', async () => {
  const [sender, member] = await Promise.all([createTestMember(), createTestMember()]);
  await sendTestVideo(sender, { recipients: [member], title: 'Quarterly figures' });
  const app = await renderApp({ member });
  await waitFor(async () =>
    expect(await app.device.storage.getItem('query-cache')).toContain('Quarterly figures'),
  );
  const resumeRequests = stallRequests();

  const { device } = await app.restart();

  expect(await screen.findByText('Quarterly figures')).toBeOnTheScreen();
  expect(device.services.backend.auth.currentUser).toBeNull();
  resumeRequests();
});

test('offers Retry at an offline launch that has no stored profile', async () => {
  const app = await renderApp({ member: await createTestUser() });
  await waitForPathname(app, '/welcome');
  app.device.setAirplaneMode(true);
  await waitFor(async () =>
    expect(await app.device.storage.getItem('query-cache')).toContain('members/'),
  );
  await app.device.storage.removeItem('query-cache');

  await app.restart();

  expect(await screen.findByText('Couldn’t load your account')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
