import { screen } from '@testing-library/react-native';

import { getAccountKeyPrefix } from '@/services/account-storage/storage-keys';

import { recordClip } from '../../../tests/support/capture-steps';
import {
  createMemberPair,
  getComposerText,
  openConversation,
  submitMessage,
  typeMessage,
} from '../../../tests/support/conversation-screen';
import { fillFields, pressButton } from '../../../tests/support/form-actions';
import { readMessages } from '../../../tests/support/stored-documents';
import { createTestDevice } from '../../../tests/support/test-device';
import { callAs, sendTestMessage, sendTestVideo } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

let alex, maya;

beforeEach(async () => {
  ({ alex, maya } = await createMemberPair());
});

async function openSentVideos() {
  await pressButton('Attach a video');
  await pressButton('Choose one you’ve sent');
}

async function attachSentVideo(title) {
  await openSentVideos();
  await pressButton(new RegExp(`^${title}`));
  await screen.findByRole('button', { name: 'Remove video' });
}

test.each([
  ['with text', 'Have a look', 'Have a look'],
  ['without text', '', null],
])('a video that was sent before is sent again %s', async (_description, text, expectedText) => {
  const { videoId } = await sendTestVideo(alex, { title: 'Roadmap' });
  await openConversation(alex, maya);
  await attachSentVideo('Roadmap');

  await submitMessage(text);

  await screen.findByText('Sent');
  expect(screen.getByRole('button', { name: /^Video, Roadmap/ })).toBeOnTheScreen();
  expect(await readMessages(alex, maya)).toMatchObject([{ video_id: videoId, text: expectedText }]);
});

test('another member’s video is not offered', async () => {
  await sendTestVideo(maya, { title: 'Menu', recipients: [alex] });
  await openConversation(alex, maya);

  await openSentVideos();

  expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
});

test('a message with another member’s video is refused and keeps its text', async () => {
  const { videoId } = await sendTestVideo(maya, { title: 'Menu', recipients: [alex] });
  const device = createTestDevice();
  await device.storage.setItem(
    `${getAccountKeyPrefix(alex.id)}unsent-message/${maya.id}`,
    JSON.stringify({ text: '', videoId }),
  );
  await openConversation(alex, maya, { device });
  await screen.findByRole('button', { name: 'Remove video' });

  await submitMessage('Have a look');

  expect(await screen.findByText('You can only send your own videos.')).toBeOnTheScreen();
  expect(screen.getByText('Have a look')).toBeOnTheScreen();
});

test('a removed video is not sent', async () => {
  await sendTestVideo(alex, { title: 'Roadmap' });
  await openConversation(alex, maya);
  await attachSentVideo('Roadmap');

  await pressButton('Remove video');
  await submitMessage('Only text');

  await screen.findByText('Sent');
  expect(await readMessages(alex, maya)).toMatchObject([{ video_id: null }]);
});

test('a new recording arrives in the conversation and the typed text stays', async () => {
  const app = await openConversation(alex, maya);
  await typeMessage('More to follow');

  await pressButton('Attach a video');
  await pressButton('Record a video');
  await recordClip(app);
  await fillFields({ Title: 'Site tour' });
  await pressButton('Send');

  await screen.findByText('Sent');
  expect(screen.getByRole('button', { name: /^Video, Site tour/ })).toBeOnTheScreen();
  expect(getComposerText()).toBe('More to follow');
});

test('a tap on a video card opens the video', async () => {
  const { videoId } = await sendTestMessage(maya, { recipient: alex, video: { title: 'Menu' } });
  const app = await openConversation(alex, maya);

  await pressButton(/^Video, Menu/);

  await waitUntil(() => expect(app.getPathname()).toBe(`/videos/${videoId}`));
});

test('a deleted video’s card says "Video deleted" and the text stays', async () => {
  const message = { recipient: alex, text: 'Have a look', video: { title: 'Menu' } };
  const { videoId } = await sendTestMessage(maya, message);
  await openConversation(alex, maya);
  await screen.findByText('Menu');

  await callAs(maya)('deleteVideo', { videoId });

  expect(await screen.findByText('Video deleted')).toBeOnTheScreen();
  expect(screen.getByText('Have a look')).toBeOnTheScreen();
});
