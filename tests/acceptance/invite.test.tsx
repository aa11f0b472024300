import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, submitInviteCode } from '../support/form-actions';
import { renderApp } from '../support/render-app';
import { storeInvite } from '../support/store-invite';
import { readInvite } from '../support/stored-documents';
import { redeemTestInvite } from '../support/test-invites';
import { createTestUser } from '../support/test-server';

test('check 1: signing up with a valid invite opens Profile setup and uses the invite', async () => {
  const { code } = await storeInvite();
  const { device } = await renderApp();

  await submitInviteCode(code);
  await fillFields({ 'E-mail': `${crypto.randomUUID()}@example.com`, Password: 'long enough' });
  await pressButton('Create account');

  expect(await screen.findByText('Introduce yourself')).toBeOnTheScreen();
  expect(await readInvite(code)).toMatchObject({
    status: 'used',
    used_by: device.services.backend.auth.currentUser.uid,
  });
});

test('check 2: a used invite shows "Invite not valid"', async () => {
  const { code } = await storeInvite();
  await redeemTestInvite(await createTestUser(), code);
  await renderApp();

  await submitInviteCode(code);

  expect(await screen.findByText('Invite not valid')).toBeOnTheScreen();
});
