import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import {
  createMemberPair,
  getComposerText,
  openConversation,
  submitMessage,
  typeMessage,
} from '../../../tests/support/conversation-screen';
import { pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { readMessages } from '../../../tests/support/stored-documents';
import { callAs, createTestMember } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

let alex, maya, app;

beforeEach(async () => {
  ({ alex, maya } = await createMemberPair());
  app = await openConversation(alex, maya);
});

function setAlexBlocked(isBlocked) {
  return callAs(maya)('setMemberBlocked', { memberId: alex.id, isBlocked });
}

async function readTexts() {
  return (await readMessages(alex, maya)).map(({ text }) => text);
}

test('a sent message leaves the composer and shows Sent, then Read', async () => {
  await submitMessage('Hello');
  await screen.findByText('Sent');
  expect(getComposerText()).toBe('');

  await callAs(maya)('markConversationRead', { memberId: alex.id, throughMs: Date.now() });

  expect(await screen.findByText(/^Read \d/)).toBeOnTheScreen();
});

test('the same bubble stays on screen from the outbox to the server’s copy', async () => {
  const { firestore } = app.device.services.backend;
  await disableNetwork(firestore);
  await submitMessage('Hello');
  const bubble = await screen.findByText('Hello');
  await screen.findByText('Sent');

  await callAs(maya)('markConversationRead', { memberId: alex.id, throughMs: Date.now() });
  await enableNetwork(firestore);
  await screen.findByText(/^Read \d/);

  expect(screen.getByText('Hello') === bubble).toBe(true);
});

test('a double tap on Send sends once', async () => {
  await typeMessage('Once');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await screen.findByText('Sent');
  expect(screen.getAllByText('Once')).toHaveLength(1);
  expect(await readTexts()).toEqual(['Once']);
});

test('a message written offline is queued, and sends when the connection returns', async () => {
  app.device.setAirplaneMode(true);
  await submitMessage('From the train');
  await screen.findByText('Sends when you’re back online');
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  app.device.setAirplaneMode(false);

  await screen.findByText('Sent');
  expect(await readTexts()).toEqual(['From the train']);
});

test.each([
  ['only whitespace', ' \n ', 'Write a message or attach a video.'],
  ['2,001 characters', 'a'.repeat(2001), 'A message can be at most 2,000 characters.'],
])('%s is refused and the text stays', async (_description, text, expectedMessage) => {
  await submitMessage(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getComposerText()).toBe(text);
});

test.each([
  ['2,000 emoji', '🎉'.repeat(2000)],
  ['joined emoji and right-to-left text', '👩🏽‍🚀 مرحبا بالفريق שלום'],
])('%s arrive unchanged', async (_description, text) => {
  await submitMessage(text);

  await screen.findByText('Sent');
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(await readTexts()).toEqual([text]);
});

test('a refused message stays with its reason, and Retry sends it', async () => {
  await setAlexBlocked(true);
  await submitMessage('Hello');
  await screen.findByText('This can’t be delivered.');
  await setAlexBlocked(false);

  await pressButton('Retry');

  await screen.findByText('Sent');
  expect(await readTexts()).toEqual(['Hello']);
});

test('Edit returns a queued message to the composer, before newer text', async () => {
  app.device.setAirplaneMode(true);
  await submitMessage('First thought');
  await waitUntil(() => getComposerText() === '');
  await typeMessage('Second thought');

  await pressButton('You: First thought');
  await pressButton('Edit');

  await waitUntil(() => expect(getComposerText()).toBe('First thought\nSecond thought'));
  expect(screen.queryByRole('button', { name: 'You: First thought' })).toBeNull();
});

test('Cancel removes a queued message', async () => {
  app.device.setAirplaneMode(true);
  await submitMessage('Never mind');

  await pressButton('You: Never mind');
  await pressButton('Cancel send');
  await screen.findByText('Cancel sending “Never mind”?');
  await pressButton('Cancel send');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a message to a member who left while it was queued keeps its text', async () => {
  app.device.setAirplaneMode(true);
  await submitMessage('Too late');
  await callAs(maya)('deleteAccount', {});

  app.device.setAirplaneMode(false);

  expect(await screen.findByText('This can’t be delivered.')).toBeOnTheScreen();
  expect(screen.getByText('Too late')).toBeOnTheScreen();
});

test('typed text stays available when the other member leaves', async () => {
  await typeMessage('Half a thought');

  await callAs(maya)('deleteAccount', {});

  expect(
    await screen.findByRole('button', { name: /^Half a thought, Not sent/ }),
  ).toBeOnTheScreen();
});

test('unsent text survives a restart', async () => {
  await typeMessage('Half a thought');

  await app.restart(`/conversations/${maya.id}`);

  await waitUntil(() => expect(getComposerText()).toBe('Half a thought'));
});

test('text typed in a second screen of the conversation is in the first after Back', async () => {
  await typeMessage('First part');
  await pressButton('Maya Okafor, view profile');
  await pressButton('Message');
  await waitFor(() => expect(app.getPathname()).toBe(`/conversations/${maya.id}`));
  await typeMessage('First part, second part');

  router.dismiss(2);

  await waitFor(() =>
    expect(screen.queryAllByLabelText('Send a video', { hidden: true })).toHaveLength(0),
  );
  expect(getComposerText()).toBe('First part, second part');
});

test('unsent text belongs to its own conversation', async () => {
  await typeMessage('For Maya');

  await openConversation(alex, await createTestMember(), { device: app.device });

  expect(getComposerText()).toBe('');
});

test('a link to a conversation with oneself opens the Messages tab', async () => {
  await renderApp({ device: app.device, initialUrl: `/conversations/${alex.id}` });

  expect(await screen.findByText('No conversations')).toBeOnTheScreen();
});
