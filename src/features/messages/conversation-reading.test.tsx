import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { DAY_MS } from '@domain/limits';

import { setAppState } from '../../../tests/support/app-state';
import {
  createMemberPair,
  openConversation,
  openMessageOptions,
} from '../../../tests/support/conversation-screen';
import { pressButton } from '../../../tests/support/form-actions';
import { createMessageHistory } from '../../../tests/support/message-history';
import { readMessages } from '../../../tests/support/stored-documents';
import { callAs, sendTestMessage, testClock } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

let alex, maya;

beforeEach(async () => {
  ({ alex, maya } = await createMemberPair());
});

function receiveMessage(text) {
  return sendTestMessage(maya, { recipient: alex, text });
}

async function countUnreadMessages() {
  return (await readMessages(alex, maya)).filter(({ read_at }) => read_at === null).length;
}

function countQueuedReadMarks({ storage }) {
  return [...storage.items.values()].filter((value) => value.includes('conversationRead')).length;
}

test('opening a conversation marks every message as read, beyond the first page too', async () => {
  await createMessageHistory(maya, alex, 45);

  await openConversation(alex, maya);

  await waitUntil(async () => expect(await countUnreadMessages()).toBe(0));
});

test('a message that arrives in the background is read only on return', async () => {
  const { device } = await openConversation(alex, maya);
  setAppState('background');
  await receiveMessage('While you were away');
  await screen.findByText('While you were away');
  expect(countQueuedReadMarks(device)).toBe(0);
  expect(await countUnreadMessages()).toBe(1);

  setAppState('active');

  await waitUntil(async () => expect(await countUnreadMessages()).toBe(0));
});

test('a message that arrives under another screen is read only on return', async () => {
  const app = await openConversation(alex, maya);
  router.push('/blocked');
  await screen.findByText('Nobody is blocked');
  await receiveMessage('While you were away');
  await screen.findByLabelText('While you were away', { includeHiddenElements: true });
  expect(countQueuedReadMarks(app.device)).toBe(0);
  expect(await countUnreadMessages()).toBe(1);

  router.back();

  await waitUntil(async () => expect(await countUnreadMessages()).toBe(0));
});

test('each day has a separator', async () => {
  testClock.set(Date.now() - DAY_MS);
  await receiveMessage('Earlier');
  testClock.reset();
  await receiveMessage('Later');

  await openConversation(alex, maya);

  const separators = screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ });
  expect(separators.map(({ props }) => props.children)).toEqual(['Today', 'Yesterday']);
});

test('reaching the oldest loaded message appends the next page', async () => {
  await createMessageHistory(maya, alex, 45);
  await openConversation(alex, maya);
  const getTexts = () => screen.getByLabelText('Messages').props.data.map(({ text }) => text);
  const firstPage = getTexts();

  fireEvent(screen.getByLabelText('Messages'), 'endReached');

  await waitUntil(() => expect(getTexts()).toHaveLength(45));
  expect(firstPage).toHaveLength(30);
  expect(getTexts().slice(0, 30)).toEqual(firstPage);
});

test('a new message does not render the earlier rows again', async () => {
  await receiveMessage('Earlier');
  await openConversation(alex, maya);
  const propsBefore = screen.getByText('Earlier').props;

  await receiveMessage('Later');
  await screen.findByText('Later');

  expect(screen.getByText('Earlier').props === propsBefore).toBe(true);
});

test('a tap on a link opens it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await receiveMessage('The plan is at example.com/plan.');
  await openConversation(alex, maya);

  fireEvent.press(screen.getByRole('link', { name: 'example.com/plan' }));

  expect(openUrl).toHaveBeenCalledWith('https://example.com/plan');
});

test('a long press copies the message', async () => {
  await receiveMessage('Gate code 4417');
  await openConversation(alex, maya);

  await openMessageOptions('Gate code 4417');
  await pressButton('Copy');

  await screen.findByText('Message copied');
  expect(await getStringAsync()).toBe('Gate code 4417');
});

test('right-to-left text is aligned to the right', async () => {
  await receiveMessage('مرحبا بالفريق');

  await openConversation(alex, maya);

  expect(screen.getByText('مرحبا بالفريق')).toHaveStyle({ textAlign: 'right' });
});

test('a conversation with a former member keeps its messages and is read-only', async () => {
  await receiveMessage('Goodbye');
  await openConversation(alex, maya);

  await callAs(maya)('deleteAccount', {});

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
  expect(screen.getByText('Goodbye')).toBeOnTheScreen();
  expect(screen.queryByPlaceholderText('Message')).toBeNull();
});
