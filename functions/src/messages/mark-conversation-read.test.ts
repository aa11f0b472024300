import { createMessageHistory } from '../../../tests/support/message-history';
import { readConversation, readMessages } from '../../../tests/support/stored-documents';
import {
  callAs,
  createTestMember,
  sendTestMessage,
  testClock,
} from '../../../tests/support/test-server';

let sender;
let reader;

beforeEach(async () => {
  [sender, reader] = await Promise.all([createTestMember(), createTestMember()]);
});

function markRead(throughMs = Number.MAX_SAFE_INTEGER) {
  return callAs(reader)('markConversationRead', { memberId: sender.id, throughMs });
}

async function readReadTimes() {
  return (await readMessages(sender, reader)).map(({ read_at }) => read_at);
}

async function readUnreadCount() {
  return (await readConversation(sender, reader)).unread_counts[reader.id];
}

test('marks incoming messages and leaves the reader’s own unread', async () => {
  await sendTestMessage(sender, { recipient: reader, text: 'Question' });
  await sendTestMessage(reader, { recipient: sender, text: 'Answer' });

  await markRead();

  expect(await readReadTimes()).toEqual([expect.any(Number), null]);
  expect(await readConversation(sender, reader)).toMatchObject({
    unread_counts: { [reader.id]: 0, [sender.id]: 1 },
    unread_member_ids: [sender.id],
  });
});

test('leaves messages after throughMs unread', async () => {
  await createMessageHistory(sender, reader, 3);
  const [first] = await readMessages(sender, reader);

  await markRead(first.created_at);

  expect(await readReadTimes()).toEqual([expect.any(Number), null, null]);
  expect(await readUnreadCount()).toBe(2);
});

test('sets read_at only once', async () => {
  await sendTestMessage(sender, { recipient: reader, text: 'First' });
  await markRead();
  const [firstReadAt] = await readReadTimes();
  testClock.advance(60_000);
  await sendTestMessage(sender, { recipient: reader, text: 'Second' });

  await markRead();

  expect((await readReadTimes())[0]).toBe(firstReadAt);
});

test('marks 1,000 unread messages', async () => {
  await createMessageHistory(sender, reader, 1000);

  await markRead();

  expect(await readReadTimes()).not.toContain(null);
  expect(await readUnreadCount()).toBe(0);
});

test('keeps the count right while a message arrives', async () => {
  await createMessageHistory(sender, reader, 3);

  await Promise.all([markRead(), sendTestMessage(sender, { recipient: reader, text: 'More' })]);

  const unreadTimes = (await readReadTimes()).filter((readAt) => readAt === null);
  expect(await readUnreadCount()).toBe(unreadTimes.length);
});

test('clears the badge of a message whose video was deleted', async () => {
  const { videoId } = await sendTestMessage(sender, { recipient: reader, video: {} });
  await callAs(sender)('deleteVideo', { videoId });

  await markRead();

  expect(await readUnreadCount()).toBe(0);
});

test('creates no conversation where there is none', async () => {
  await markRead();
  expect(await readConversation(sender, reader)).toBeUndefined();
});
