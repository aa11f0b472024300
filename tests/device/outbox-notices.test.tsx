import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { REFUSAL_MESSAGES } from '@domain/refusals';

import { getRecordKeyPrefix } from '@/services/account-storage/storage-keys';

import { addRecipients, openCompose } from '../support/capture-steps';
import {
  createMemberPair,
  openConversation,
  openMessageOptions,
  submitMessage,
} from '../support/conversation-screen';
import { fillFields, pressButton } from '../support/form-actions';
import { renderApp } from '../support/render-app';
import { readMessages } from '../support/stored-documents';
import { createTestDevice } from '../support/test-device';
import { callAs, createTestMember } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

test('a created share link can be copied from its notice', async () => {
  const { device } = await openCompose();
  await fillFields({ Title: 'Proposal' });
  fireEvent.press(screen.getByRole('switch', { name: /^Create share link/ }));
  await pressButton('Send');

  await screen.findByText('Share link created');
  await pressButton('Copy');

  await screen.findByText('Link copied');
  expect(await getStringAsync()).toMatch(
    new RegExp(`^${device.services.config.shareBaseUrl}/\\w{22}$`),
  );
});

test('the sender is told of a recipient who left while the video was queued', async () => {
  const [recipient, leaver] = await Promise.all([createTestMember(), createTestMember()]);
  const { device } = await openCompose({ url: `/record?to=${recipient.id}` });
  await fillFields({ Title: 'Plan' });
  await addRecipients(leaver);
  device.setAirplaneMode(true);
  await pressButton('Send');

  await callAs(leaver)('deleteAccount', {});
  device.setAirplaneMode(false);

  expect(
    await screen.findByText('“Plan” couldn’t be delivered to 1 of 2 recipients.'),
  ).toBeOnTheScreen();
});

test('an unreadable record is reported at launch', async () => {
  const member = await createTestMember();
  const device = createTestDevice();
  await device.storage.setItem(`${getRecordKeyPrefix(member.id)}damaged`, '{"version":');

  await renderApp({ member, device });

  expect(
    await screen.findByText('1 saved item on this phone couldn’t be read or sent.'),
  ).toBeOnTheScreen();
});

describe('cancelling a message whose reply never came', () => {
  async function sendWithoutReply() {
    const { alex, maya } = await createMemberPair();
    const device = createTestDevice();
    const { backend } = device.services;
    const { callFunction } = backend;
    const heldRequests = [];
    backend.callFunction = (name, request) =>
      name === 'sendMessage'
        ? new Promise(() => heldRequests.push(() => callFunction(name, request)))
        : callFunction(name, request);
    await openConversation(alex, maya, { device });
    await submitMessage('On my way');
    await waitUntil(() => heldRequests.length > 0);
    await openMessageOptions(/On my way/);
    await pressButton('Cancel send');
    await screen.findByText('Cancel sending “On my way”?');
    return { alex, maya, device, deliverRequest: heldRequests[0] };
  }

  test('says that it was already sent', async () => {
    const { alex, maya, deliverRequest } = await sendWithoutReply();
    await deliverRequest();

    await pressButton('Cancel send');

    expect(await screen.findByText('This was already sent.')).toBeOnTheScreen();
    expect(await readMessages(alex, maya)).toHaveLength(1);
  });

  test('asks for a connection while offline', async () => {
    const { device } = await sendWithoutReply();
    device.setAirplaneMode(true);

    await pressButton('Cancel send');

    expect(await screen.findByText(REFUSAL_MESSAGES.cancelNeedsConnection)).toBeOnTheScreen();
  });
});
