import { buildTimeline } from './timeline';

const NOON_MS = new Date(2027, 0, 10, 12).getTime();
const DAY_MS = 24 * 60 * 60_000;

function createMessage(id, fields = {}) {
  const defaults = { sender_id: 'me', text: id, video_id: null, read_at: null };
  return { id, created_at: NOON_MS, ...defaults, ...fields };
}

function createPendingMessage(id, { isConfirmed = false, createdAt = NOON_MS } = {}) {
  return { id, text: id, videoId: null, isConfirmed, item: { created_at: createdAt } };
}

function getField(fieldName, input) {
  const defaults = { memberId: 'me', messages: [], pendingMessages: [], hasOlderMessages: false };
  return buildTimeline({ ...defaults, ...input }).map((entry) => entry[fieldName]);
}

test('pending messages follow the delivered ones, in the order sent', () => {
  const messages = [createMessage('b'), createMessage('a')];
  const pendingMessages = [createPendingMessage('c'), createPendingMessage('d')];

  expect(getField('id', { messages, pendingMessages })).toEqual(['d', 'c', 'b', 'a']);
});

test('the server’s copy replaces a message that is still in the outbox', () => {
  const input = { messages: [createMessage('a')], pendingMessages: [createPendingMessage('a')] };

  expect(getField('receipt', input)).toEqual(['sent']);
});

test('a confirmed message reads as sent before the server’s copy arrives', () => {
  const pendingMessages = [createPendingMessage('a', { isConfirmed: true })];

  expect(getField('receipt', { pendingMessages })).toEqual(['sent']);
});

test('only the newest own message has a receipt', () => {
  const messages = [
    createMessage('c', { sender_id: 'other' }),
    createMessage('b', { read_at: NOON_MS }),
    createMessage('a', { read_at: NOON_MS }),
  ];

  expect(getField('receipt', { messages })).toEqual(['none', 'read', 'none']);
});

test('the first message of each day starts a day', () => {
  const yesterdayMessage = createMessage('a', { created_at: NOON_MS - DAY_MS });
  const messages = [createMessage('c'), createMessage('b'), yesterdayMessage];

  expect(getField('startsDay', { messages })).toEqual([false, true, true]);
});

test('the oldest loaded message starts no day while older ones exist', () => {
  const input = { messages: [createMessage('a')], hasOlderMessages: true };

  expect(getField('startsDay', input)).toEqual([false]);
});

test('a message that failed yesterday puts no earlier day below today', () => {
  const pendingMessages = [createPendingMessage('b', { createdAt: NOON_MS - DAY_MS })];

  expect(getField('startsDay', { messages: [createMessage('a')], pendingMessages })).toEqual([
    false,
    true,
  ]);
});

test('a change of sender or a pause starts a group', () => {
  const messages = [
    createMessage('d', { created_at: NOON_MS + 10 * 60_000 }),
    createMessage('c'),
    createMessage('b'),
    createMessage('a', { sender_id: 'other' }),
  ];

  expect(getField('startsGroup', { messages })).toEqual([true, false, true, true]);
});
