import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { formatInviteCode } from '@domain/invites';
import { DAY_MS, INVITE_LIFETIME_DAYS } from '@domain/limits';

import { fillFields, pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { readInvite } from '../../../tests/support/stored-documents';
import { createTestOrganizationInvites } from '../../../tests/support/test-invites';
import { createTestOrganization } from '../../../tests/support/test-organization';
import { testClock, testContext } from '../../../tests/support/test-server';

let admin, shareSpy;

beforeEach(async () => {
  ({ admin } = await createTestOrganization());
  shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
});

function openInviteCodes() {
  return renderApp({ member: admin, initialUrl: '/organization/invites' });
}

async function submitCount(countText) {
  await pressButton('Create codes');
  await fillFields({ 'Number of codes': countText });
  await pressButton('Create');
}

function getSharedCodes() {
  return shareSpy.mock.lastCall[0].message.split('\n').slice(1);
}

test('100 new codes are shared as a list, without earlier codes', async () => {
  const [earlierCode] = await createTestOrganizationInvites(admin);
  await openInviteCodes();

  await submitCount('100');
  await pressButton('Share as a list');

  expect(new Set(getSharedCodes()).size).toBe(100);
  expect(getSharedCodes()).not.toContain(formatInviteCode(earlierCode));
});

test.each([
  ['101', 'You can create up to 100 codes at once.'],
  ['0', 'Create at least 1 code.'],
  ['', 'Create at least 1 code.'],
])('a count of %j is refused beside the field', async (countText, expectedMessage) => {
  await openInviteCodes();

  await submitCount(countText);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the shared list holds the open codes, and no expired or admin code', async () => {
  testClock.set(Date.now() - (INVITE_LIFETIME_DAYS + 1) * DAY_MS);
  await createTestOrganizationInvites(admin);
  testClock.reset();
  const [adminCode, ...codes] = await createTestOrganizationInvites(admin, 3);
  await testContext.collections.invites.doc(adminCode).update({ role: 'admin' });
  await openInviteCodes();

  await pressButton('Share 2 codes');

  expect(getSharedCodes().sort()).toEqual(codes.map(formatInviteCode));
});

test('a revoked code leaves the list', async () => {
  const [code] = await createTestOrganizationInvites(admin);
  await openInviteCodes();

  await pressButton(`Options for ${formatInviteCode(code)}`);
  await pressButton('Revoke');
  await pressButton('Revoke invite');

  expect(await screen.findByText('No open codes')).toBeOnTheScreen();
  expect(await readInvite(code)).toMatchObject({ status: 'revoked' });
});
