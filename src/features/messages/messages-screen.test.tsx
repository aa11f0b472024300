import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '@domain/limits';

import { setAppState } from '../../../tests/support/app-state';
import { addTestCleanup } from '../../../tests/support/cleanup';
import {
  createMemberPair,
  getComposerText,
  openConversation,
  submitMessage,
  switchAccount,
  typeMessage,
} from '../../../tests/support/conversation-screen';
import { pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { readMessages } from '../../../tests/support/stored-documents';
import { callAs, createTestMember, sendTestMessage } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

function findRow(name) {
  return screen.findByRole('button', { name });
}

function waitUntilStored({ storage }, text) {
  return waitUntil(async () => (await storage.getItem('query-cache'))?.includes(text) === true);
}

test('a member with no messages sees "No conversations"', async () => {
  await renderApp({ member: await createTestMember(), initialUrl: '/messages' });

  expect(await screen.findByText('No conversations')).toBeOnTheScreen();
});

test('rows show the last message and the unread count, newest first', async () => {
  const { alex, maya } = await createMemberPair();
  const tom = await createTestMember({ display_name: 'Tom Lindqvist' });
  await sendTestMessage(alex, { recipient: tom, text: 'See you there' });
  await sendTestMessage(maya, { recipient: alex, text: 'Hello' });
  await sendTestMessage(maya, { recipient: alex, text: 'Can you confirm?' });

  await renderApp({ member: alex, initialUrl: '/messages' });

  await waitUntil(() => {
    const rows = screen.getAllByRole('button', { name: /^(Maya|Tom)/ });
    expect(rows.length).toBe(2);
    expect(rows[0]).toHaveAccessibleName(/^Maya Okafor, 2 unread, Can you confirm\?/);
    expect(rows[1]).toHaveAccessibleName(/^Tom Lindqvist, You: See you there/);
  });
});

test('a row says "Yesterday" when the app returns to the foreground a day later', async () => {
  const { alex, maya } = await createMemberPair();
  await sendTestMessage(maya, { recipient: alex, text: 'Hello' });
  await renderApp({ member: alex, initialUrl: '/messages' });
  await findRow(/^Maya Okafor, 1 unread, Hello, \d+:\d+/);

  const getRealTimeMs = Date.now;
  const dateSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + DAY_MS);
  addTestCleanup(() => dateSpy.mockRestore());
  setAppState('active');

  expect(await findRow(/^Maya Okafor, 1 unread, Hello, Yesterday/)).toBeOnTheScreen();
});

test('the tab counts the unread messages of every conversation as they arrive', async () => {
  const { alex, maya } = await createMemberPair();
  await sendTestMessage(maya, { recipient: alex, text: 'One' });
  await renderApp({ member: alex });
  await screen.findByRole('tab', { name: 'Messages, 1 unread' });

  await sendTestMessage(maya, { recipient: alex, text: 'Two' });
  await sendTestMessage(await createTestMember(), { recipient: alex, text: 'Three' });

  expect(await screen.findByRole('tab', { name: 'Messages, 3 unread' })).toBeOnTheScreen();
});

test('a video’s title leaves the row when the video is deleted', async () => {
  const { alex, maya } = await createMemberPair();
  const { videoId } = await sendTestMessage(maya, { recipient: alex, video: { title: 'Menu' } });
  await renderApp({ member: alex, initialUrl: '/messages' });
  await screen.findByText('Video · Menu');

  await callAs(maya)('deleteVideo', { videoId });

  expect(await screen.findByText('Video deleted')).toBeOnTheScreen();
});

test('an unread message whose video was deleted can still be read away', async () => {
  const { alex, maya } = await createMemberPair();
  const { videoId } = await sendTestMessage(maya, { recipient: alex, video: { title: 'Menu' } });
  await callAs(maya)('deleteVideo', { videoId });
  await renderApp({ member: alex, initialUrl: '/messages' });

  await pressButton(/^Maya Okafor/);
  await waitUntil(async () => (await readMessages(alex, maya))[0].read_at !== null);
  router.back();

  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
});

test('an unread message leaves no badge when its sender deletes their account', async () => {
  const { alex, maya } = await createMemberPair();
  await sendTestMessage(maya, { recipient: alex, text: 'Goodbye' });
  await renderApp({ member: alex, initialUrl: '/messages' });
  await screen.findByRole('tab', { name: 'Messages, 1 unread' });

  await callAs(maya)('deleteAccount', {});

  expect(await findRow(/^Former member, Goodbye/)).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
});

test('a conversation that exists only in the outbox has a row', async () => {
  const { alex, maya } = await createMemberPair();
  const { device } = await openConversation(alex, maya);
  device.setAirplaneMode(true);
  await submitMessage('From the train');
  await screen.findByText('Sends when you’re back online');

  router.push('/messages');

  expect(await findRow(/^Maya Okafor, Waiting to send, You: From the train/)).toBeOnTheScreen();
});

test('a failed send is marked on its row', async () => {
  const { alex, maya } = await createMemberPair();
  await callAs(maya)('setMemberBlocked', { memberId: alex.id, isBlocked: true });
  await openConversation(alex, maya);
  await submitMessage('Hello');

  router.push('/messages');

  expect(await findRow(/^Maya Okafor, Not sent, You: Hello/)).toBeOnTheScreen();
});

test('a cold start offline shows the saved conversations and the Offline banner', async () => {
  const { alex, maya } = await createMemberPair();
  await sendTestMessage(maya, { recipient: alex, text: 'Saved for later' });
  const app = await renderApp({ member: alex, initialUrl: '/messages' });
  await waitUntilStored(app.device, 'Maya Okafor');
  app.device.setAirplaneMode(true);

  await app.restart('/messages');

  expect(await findRow(/^Maya Okafor, 1 unread, Saved for later/)).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('an unread conversation can be read offline, which clears the tab’s count', async () => {
  const { alex, maya } = await createMemberPair();
  await sendTestMessage(maya, { recipient: alex, text: 'Read me offline' });
  const { device } = await renderApp({ member: alex, initialUrl: '/messages' });
  await screen.findByRole('tab', { name: 'Messages, 1 unread' });
  await findRow(/^Maya Okafor, 1 unread/);
  await waitUntilStored(device, '"conversation_id"');
  device.setAirplaneMode(true);

  await pressButton(/^Maya Okafor/);
  await screen.findByText('Read me offline');
  router.back();

  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
  expect(await readMessages(alex, maya)).toMatchObject([{ read_at: null }]);
});

test('after a switch of accounts nothing of the first account’s messages shows', async () => {
  const { alex, maya } = await createMemberPair();
  await sendTestMessage(maya, { recipient: alex, text: 'For Alex only' });
  await openConversation(alex, maya);
  await typeMessage('An unsent reply');

  await switchAccount(await createTestMember());

  router.navigate('/messages');
  await screen.findByText('No conversations');
  router.push(`/conversations/${maya.id}`);
  await screen.findByText('No messages yet');
  expect(getComposerText()).toBe('');
  expect(screen.queryByText(/For Alex only/, { includeHiddenElements: true })).toBeNull();
});
