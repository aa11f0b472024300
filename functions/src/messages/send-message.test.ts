import { getOutcome } from '../../../tests/support/call-outcomes';
import {
  readConversation,
  readDelivery,
  readMessages,
} from '../../../tests/support/stored-documents';
import {
  callAs,
  createTestMember,
  createTestMemberWithDevice,
  publishTestProfileVideo,
  sendTestMessage,
  sendTestVideo,
  sentPushes,
  testClock,
  testContext,
  uploadTestVideo,
} from '../../../tests/support/test-server';

let sender;
let recipient;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([createTestMember(), createTestMemberWithDevice()]);
});

afterEach(() => jest.restoreAllMocks());

function buildRequest(overrides) {
  const messageId = crypto.randomUUID();
  return { messageId, recipientId: recipient.id, text: 'Hello', video: null, ...overrides };
}

function sendMessage(request) {
  return callAs(sender)('sendMessage', request);
}

async function readTexts() {
  return (await readMessages(sender, recipient)).map(({ text }) => text);
}

describe('a text message', () => {
  test('starts the conversation, unread for the recipient only', async () => {
    await sendMessage(buildRequest({ text: '  Hello  ' }));

    expect(await readMessages(sender, recipient)).toMatchObject([
      { sender_id: sender.id, text: 'Hello', video_id: null, read_at: null },
    ]);
    expect(await readConversation(sender, recipient)).toMatchObject({
      member_ids: [sender.id, recipient.id].sort(),
      last_message: { sender_id: sender.id, text: 'Hello' },
      unread_counts: { [sender.id]: 0, [recipient.id]: 1 },
      unread_member_ids: [recipient.id],
    });
  });

  test.each([
    ['emoji', '👩🏽‍💻 🇩🇪'],
    ['right-to-left text', 'مرحبا שלום'],
    ['markup and line breaks', '<b>one</b>\n\ntwo'],
    ['2,000 emoji', '🎬'.repeat(2000)],
  ])('keeps %s', async (_, text) => {
    await sendMessage(buildRequest({ text }));
    expect(await readTexts()).toEqual([text]);
  });

  test('is ordered after the previous one when the clock goes back', async () => {
    await sendMessage(buildRequest({ text: 'First' }));
    testClock.advance(-60_000);
    await sendMessage(buildRequest({ text: 'Second' }));

    expect(await readTexts()).toEqual(['First', 'Second']);
  });

  test('joins one conversation when both members write first at once', async () => {
    await Promise.all([
      sendTestMessage(sender, { recipient, text: 'Hi' }),
      sendTestMessage(recipient, { recipient: sender, text: 'Hey' }),
    ]);

    const { conversations } = testContext.collections;
    expect((await conversations.where('member_ids', 'array-contains', sender.id).get()).size).toBe(
      1,
    );
    expect((await readTexts()).sort()).toEqual(['Hey', 'Hi']);
    expect((await readConversation(sender, recipient)).unread_counts).toEqual({
      [sender.id]: 1,
      [recipient.id]: 1,
    });
  });

  test('sends a push that opens the conversation', async () => {
    await sendMessage(buildRequest());

    const target = { type: 'message', recipientId: recipient.id, senderId: sender.id };
    expect(sentPushes).toEqual([
      { memberId: recipient.id, payload: { title: sender.display_name, body: 'Hello', target } },
    ]);
  });

  test('arrives although its push fails', async () => {
    jest.spyOn(testContext.pushService, 'send').mockRejectedValue(new Error('Gateway is down.'));
    await sendMessage(buildRequest());
    expect(await readTexts()).toEqual(['Hello']);
  });
});

describe('a repeated request', () => {
  test('leaves one message, one unread count and one push', async () => {
    const request = buildRequest();

    await Promise.all([sendMessage(request), sendMessage(request)]);
    await sendMessage(request);

    expect(await readTexts()).toEqual(['Hello']);
    expect((await readConversation(sender, recipient)).unread_counts[recipient.id]).toBe(1);
    expect(sentPushes).toHaveLength(1);
  });

  test('succeeds after the recipient has left', async () => {
    const request = buildRequest();
    await sendMessage(request);
    await callAs(recipient)('deleteAccount', {});

    expect(await getOutcome(sendMessage(request))).toBe('success');
  });

  test('cannot take the id of the other member’s message', async () => {
    const { messageId } = await sendTestMessage(recipient, { recipient: sender, text: 'Mine' });

    expect(await getOutcome(sendMessage(buildRequest({ messageId })))).toBe('notAllowed');
    expect(await readTexts()).toEqual(['Mine']);
  });
});

describe('refusals', () => {
  test.each([
    ['whitespace', ' \n\t ', 'Write a message or attach a video.'],
    ['2,001 characters', 'a'.repeat(2001), 'A message can be at most 2,000 characters.'],
  ])('%s is refused', (_, text, expectedMessage) =>
    expect(sendMessage(buildRequest({ text }))).rejects.toThrow(expectedMessage),
  );

  test('a member cannot message themselves', async () => {
    const request = buildRequest({ recipientId: sender.id });
    expect(await getOutcome(sendMessage(request))).toBe('recipientIsSender');
  });

  test.each([
    ['has left', () => callAs(recipient)('deleteAccount', {})],
    [
      'is deactivated',
      () => testContext.collections.members.doc(recipient.id).update({ status: 'deactivated' }),
    ],
    [
      'has blocked the sender',
      () => callAs(recipient)('setMemberBlocked', { memberId: sender.id, isBlocked: true }),
    ],
  ])('a recipient who %s gets no message and no push', async (_, makeUnreachable) => {
    await makeUnreachable();

    await expect(sendMessage(buildRequest())).rejects.toThrow('This can’t be delivered.');
    expect(await readConversation(sender, recipient)).toBeUndefined();
    expect(sentPushes).toEqual([]);
  });
});

describe('a video message', () => {
  test('publishes a new video to the recipient, with one push', async () => {
    const { videoId } = await sendTestMessage(sender, { recipient, video: { title: 'Demo' } });

    expect(await readMessages(sender, recipient)).toMatchObject([
      { text: null, video_id: videoId },
    ]);
    expect(await readDelivery(videoId, recipient)).toMatchObject({ title: 'Demo' });
    expect(sentPushes.map(({ payload }) => payload.body)).toEqual(['Video: Demo']);
  });

  test('keeps the new and the earlier recipients of a sent video from each other', async () => {
    const earlierRecipient = await createTestMember();
    const { videoId } = await sendTestVideo(sender, { recipients: [earlierRecipient] });

    await sendTestMessage(sender, { recipient, text: 'See this', video: { videoId } });

    expect((await readDelivery(videoId, recipient)).recipient_ids).toEqual([recipient.id]);
    expect((await readDelivery(videoId, earlierRecipient)).recipient_ids).toEqual([
      earlierRecipient.id,
    ]);
  });

  test('refuses another member’s video', async () => {
    const { videoId } = await sendTestVideo(await createTestMember(), { recipients: [sender] });

    const request = buildRequest({ video: { videoId, content: null } });

    await expect(sendMessage(request)).rejects.toThrow('You can only send your own videos.');
    expect(await readTexts()).toEqual([]);
  });

  test('refuses a profile video', async () => {
    const { videoId } = await publishTestProfileVideo(sender);
    const request = buildRequest({ video: { videoId, content: null } });
    expect(await getOutcome(sendMessage(request))).toBe('profileVideoNotSendable');
  });

  test('is not delivered to a recipient who has blocked the sender', async () => {
    const { videoId, content } = await uploadTestVideo(sender);
    await callAs(recipient)('setMemberBlocked', { memberId: sender.id, isBlocked: true });

    expect(await getOutcome(sendMessage(buildRequest({ video: { videoId, content } })))).toBe(
      'undeliverable',
    );
    expect(await readDelivery(videoId, recipient)).toBeUndefined();
  });
});

describe('cancelling', () => {
  function cancelSend({ messageId, recipientId }) {
    return callAs(sender)('cancelSend', { videoId: null, message: { messageId, recipientId } });
  }

  test('keeps a late request from being delivered', async () => {
    const request = buildRequest();

    expect(await cancelSend(request)).toEqual({ outcome: 'cancelled' });
    expect(await getOutcome(sendMessage(request))).toBe('sendCancelled');
  });

  test('reports a message that has been delivered', async () => {
    const request = buildRequest();
    await sendMessage(request);

    expect(await cancelSend(request)).toEqual({ outcome: 'alreadySent' });
  });

  test('agrees with a concurrent send on what happened', async () => {
    const request = buildRequest();

    const [{ outcome }] = await Promise.all([
      cancelSend(request),
      getOutcome(sendMessage(request)),
    ]);

    expect(await readTexts()).toEqual(outcome === 'cancelled' ? [] : ['Hello']);
  });
});
