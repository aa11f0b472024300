import { fireEvent, screen } from '@testing-library/react-native';

import { getReports } from '../../../functions/src/moderation/reports';
import {
  createMemberPair,
  openConversation,
  openMessageOptions,
} from '../../../tests/support/conversation-screen';
import { fillFields, pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { readAccount, readDocuments } from '../../../tests/support/stored-documents';
import { callAs, sendTestMessage, testContext } from '../../../tests/support/test-server';

let alex, maya;

beforeEach(async () => {
  ({ alex, maya } = await createMemberPair());
});

function blockMaya() {
  return callAs(alex)('setMemberBlocked', { memberId: maya.id, isBlocked: true });
}

function readReports() {
  return readDocuments(getReports(testContext).where('reporter_id', '==', alex.id));
}

async function startMemberReport() {
  await pressButton('More options');
  await pressButton('Report');
  await screen.findByText('Report this member');
}

async function selectReason(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

describe('blocking', () => {
  test('blocking from a conversation replaces the composer with Unblock', async () => {
    await openConversation(alex, maya);

    await pressButton('More options');
    await pressButton('Block');
    await screen.findByText('Block Maya Okafor?');
    await pressButton('Block');

    expect(await screen.findByText(/^You blocked Maya Okafor/)).toBeOnTheScreen();
    expect(screen.queryByPlaceholderText('Message')).toBeNull();
  });

  test('Unblock in a conversation brings the composer back', async () => {
    await blockMaya();
    await openConversation(alex, maya);

    await pressButton('Unblock');

    expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
  });

  test('Unblock removes the member from the Blocked list', async () => {
    await blockMaya();
    await renderApp({ member: alex, initialUrl: '/blocked' });

    await pressButton('Unblock Maya Okafor');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
    expect((await readAccount(alex)).blocked_member_ids).toEqual([]);
  });

  test('Block and Report are disabled offline, with the reason', async () => {
    const { device } = await openConversation(alex, maya);
    device.setAirplaneMode(true);

    await pressButton('More options');

    expect(await screen.findByRole('button', { name: 'Block, Needs a connection' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Report, Needs a connection' })).toBeDisabled();
  });
});

describe('reporting', () => {
  test('a reported message is stored with the reason, the details and its text', async () => {
    await sendTestMessage(maya, { recipient: alex, text: 'Buy my course' });
    await openConversation(alex, maya);

    await openMessageOptions('Buy my course');
    await pressButton('Report');
    await selectReason('Spam');
    await fillFields({ 'Details (optional)': 'Third time this week' });
    await pressButton('Send report');

    await screen.findByText('Report sent');
    expect(await readReports()).toMatchObject([
      { reason: 'spam', details: 'Third time this week', subject_text: 'Buy my course' },
    ]);
  });

  test('a member’s own message cannot be reported', async () => {
    await sendTestMessage(alex, { recipient: maya, text: 'Hello' });
    await openConversation(alex, maya);

    await openMessageOptions('You: Hello');

    await screen.findByRole('button', { name: 'Copy' });
    expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
  });

  test('a report needs a reason', async () => {
    await openConversation(alex, maya);

    await startMemberReport();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('details past the limit are refused beside the field', async () => {
    await openConversation(alex, maya);
    await startMemberReport();
    await selectReason('Something else');

    await fillFields({ 'Details (optional)': 'a'.repeat(1001) });

    expect(await screen.findByText('Details can be at most 1,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('a report that fails shows the cause and keeps its details', async () => {
    const { device } = await openConversation(alex, maya);
    await startMemberReport();
    await selectReason('Spam');
    await fillFields({ 'Details (optional)': 'Keep this' });
    device.setAirplaneMode(true);

    await pressButton('Send report');

    expect(await screen.findByText(/^You’re offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Keep this')).toBeOnTheScreen();
  });
});
