import { screen } from '@testing-library/react-native';

import { MAX_ATTEMPT_COUNT } from '@domain/limits';

import { setAppState } from '../../../tests/support/app-state';
import {
  createMemberPair,
  openConversation,
  submitMessage,
} from '../../../tests/support/conversation-screen';
import { readMessages } from '../../../tests/support/stored-documents';
import { waitUntil } from '../../../tests/support/wait-until';

/** Fails the first five calls of sendMessage, after the server has run them if `isCommitted`. */
async function exhaustAttempts({ isCommitted }) {
  const { alex, maya } = await createMemberPair();
  const { device } = await openConversation(alex, maya);
  const { backend } = device.services;
  const { callFunction } = backend;
  let attemptCount = 0;
  jest.spyOn(backend, 'callFunction').mockImplementation(async (name, request) => {
    if (name !== 'sendMessage' || ++attemptCount > MAX_ATTEMPT_COUNT) {
      return callFunction(name, request);
    }
    if (isCommitted) await callFunction(name, request);
    throw new Error('The connection was lost.');
  });

  await submitMessage('See you at noon');
  // Returning to the foreground ends the wait between attempts.
  await waitUntil(() => {
    setAppState('active');
    return attemptCount >= MAX_ATTEMPT_COUNT;
  });
  return {
    readStoredMessages: () => readMessages(alex, maya),
    countOutboxRecords: () =>
      [...device.storage.items.keys()].filter((key) => key.includes('/records/')).length,
  };
}

test('completes a failed message that the server has committed', async () => {
  const { readStoredMessages, countOutboxRecords } = await exhaustAttempts({ isCommitted: true });

  await waitUntil(() => countOutboxRecords() === 0);

  expect(await readStoredMessages()).toHaveLength(1);
});

test('leaves a failed message that never arrived for the member to retry', async () => {
  const { readStoredMessages } = await exhaustAttempts({ isCommitted: false });

  await screen.findByRole('button', { name: /^Retry/ });

  expect(await readStoredMessages()).toEqual([]);
});
