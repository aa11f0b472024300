import { buildConversationSummaries } from './conversation-summaries';

function createConversation(otherMemberId, lastMessageAt, unreadCount = 0) {
  return {
    member_a: 'me',
    member_b: otherMemberId,
    last_message: { id: 'last', sender_id: otherMemberId, text: 'Delivered', video_id: null },
    last_message_at: lastMessageAt,
    unread_counts: { me: unreadCount },
  };
}

function createPendingMessage(recipientId, createdAt, state = 'queued') {
  const item = { created_at: createdAt, state, payload: { type: 'message' } };
  return { recipientId, text: `Pending ${createdAt}`, videoId: null, isConfirmed: false, item };
}

function buildSummaries(input) {
  const defaults = { memberId: 'me', conversations: [], pendingMessages: [], outboxItems: [] };
  return buildConversationSummaries({ ...defaults, ...input });
}

test('a queued message moves its conversation to the top', () => {
  const summaries = buildSummaries({
    conversations: [createConversation('maya', 20), createConversation('tom', 10)],
    pendingMessages: [createPendingMessage('tom', 30)],
  });

  expect(summaries.map(({ otherMemberId }) => otherMemberId)).toEqual(['tom', 'maya']);
});

test('a failed message keeps its sign but not the preview once a newer message arrives', () => {
  const summaries = buildSummaries({
    conversations: [createConversation('maya', 20)],
    pendingMessages: [createPendingMessage('maya', 10, 'failed')],
  });

  expect(summaries).toMatchObject([{ text: 'Delivered', sendState: 'failed' }]);
});

test('a later queued message does not hide a failure', () => {
  const summaries = buildSummaries({
    pendingMessages: [createPendingMessage('maya', 10, 'failed'), createPendingMessage('maya', 20)],
  });

  expect(summaries).toMatchObject([{ text: 'Pending 20', sendState: 'failed' }]);
});

test.each([
  [20, 0],
  [19, 2],
])('a read mark queued through %i leaves %i unread', (throughMs, unreadCount) => {
  const summaries = buildSummaries({
    conversations: [createConversation('maya', 20, 2)],
    outboxItems: [{ payload: { type: 'conversationRead', memberId: 'maya', throughMs } }],
  });

  expect(summaries).toMatchObject([{ unreadCount }]);
});
