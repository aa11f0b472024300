import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { formatInviteCode } from '@domain/invites';

import { pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { storeInvite } from '../../../tests/support/store-invite';
import { readInvite } from '../../../tests/support/stored-documents';
import { createTestInvite } from '../../../tests/support/test-invites';
import { createTestMember } from '../../../tests/support/test-server';

let member;

beforeEach(async () => {
  member = await createTestMember();
});

function openInvites() {
  return renderApp({ member, initialUrl: '/invites' });
}

test('creates an invite that expires in 14 days and lowers the allowance', async () => {
  await openInvites();
  await screen.findByText('No invites yet');

  await pressButton('Create invite');

  expect(await screen.findByText('Expires in 14 days')).toBeOnTheScreen();
  expect(await screen.findByText('4 invites left')).toBeOnTheScreen();
});

test('disables Create invite and says why at 0 left', async () => {
  for (let index = 0; index < 5; index += 1) await createTestInvite(member);

  await openInvites();

  await screen.findByText(/You have no invites left/);
  expect(screen.getByRole('button', { name: 'Create invite' })).toBeDisabled();
});

test('shares the code with a link that fills it in', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const code = await createTestInvite(member);
  await openInvites();

  await pressButton(`Share ${formatInviteCode(code)}`);

  const [{ message }] = share.mock.lastCall;
  expect(message).toContain(formatInviteCode(code));
  expect(message).toContain(`://welcome?code=${code}`);
});

test('copies the code', async () => {
  const code = await createTestInvite(member);
  await openInvites();

  await pressButton(/^Options for/);
  await pressButton('Copy code');

  await screen.findByText('Code copied');
  expect(await getStringAsync()).toBe(code);
});

test('revokes an invite after a confirmation that names it', async () => {
  const code = await createTestInvite(member);
  await openInvites();

  await pressButton(/^Options for/);
  await pressButton('Revoke');
  await screen.findByText(`Revoke ${formatInviteCode(code)}?`);
  await pressButton('Revoke invite');

  await screen.findByText('Revoked');
  expect((await readInvite(code)).status).toBe('revoked');
});

test('names the member who used an invite', async () => {
  const invitee = await createTestMember({ display_name: 'Jun Park' });
  await storeInvite({ issued_by: member.id, status: 'used', used_by: invitee.id });

  await openInvites();

  expect(await screen.findByText('Used by Jun Park')).toBeOnTheScreen();
});

test('returns the allowance of an expired invite on opening', async () => {
  member = await createTestMember({ account: { invites_left: 4 } });
  await storeInvite({ issued_by: member.id, expires_at: Date.now() - 1 });

  await openInvites();

  expect(await screen.findByText(/^Expired /)).toBeOnTheScreen();
  expect(await screen.findByText('5 invites left')).toBeOnTheScreen();
});

test('disables Create invite offline and says why', async () => {
  const { device } = await openInvites();
  await screen.findByText('No invites yet');

  device.setAirplaneMode(true);

  expect(await screen.findByText(/Connect to create invites/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create invite' })).toBeDisabled();
});
