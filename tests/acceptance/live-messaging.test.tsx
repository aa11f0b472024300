import { screen } from '@testing-library/react-native';
import { onSnapshot } from 'firebase/firestore';

import { getConversationId } from '@domain/ids';

import { createMessagesQuery } from '@/services/conversation-queries';

import { createMemberPair, openConversation, submitMessage } from '../support/conversation-screen';
import { addTestCleanup } from '../support/cleanup';
import { createTestBackend } from '../support/test-backend';
import { waitUntil } from '../support/wait-until';

// The router renders one app at a time, so each half has one member on the screen and the other on
// a second client. The benchmark measures the 3 s budget.
test('check 8: text from A appears on B’s open conversation without a refresh', async () => {
  const { alex, maya } = await createMemberPair();
  const senderBackend = await createTestBackend(alex);
  await openConversation(maya, alex);

  await senderBackend.callFunction('sendMessage', {
    messageId: crypto.randomUUID(),
    recipientId: maya.id,
    text: 'Are we still on for Friday?',
    video: null,
  });

  expect(await screen.findByText('Are we still on for Friday?')).toBeOnTheScreen();
});

test('check 8: text typed on A’s screen reaches B’s listener', async () => {
  const { alex, maya } = await createMemberPair();
  const { collections } = await createTestBackend(maya);
  let receivedTexts = [];
  addTestCleanup(
    onSnapshot(
      createMessagesQuery(collections, getConversationId(alex.id, maya.id)),
      (snapshot) => {
        receivedTexts = snapshot.docs.map((message) => message.data().text);
      },
    ),
  );
  await openConversation(alex, maya);

  await submitMessage('Are we still on for Friday?');

  await waitUntil(() => expect(receivedTexts).toEqual(['Are we still on for Friday?']));
});
