import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { fillFields, pressButton, submitInviteCode } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { storeInvite } from '../../../tests/support/store-invite';
import { readInvite } from '../../../tests/support/stored-documents';
import { createTestUser } from '../../../tests/support/test-server';

const FORMAT_MESSAGE = 'A code has 8 characters: A–Z and 0–9.';

test('explains a short code on Continue', async () => {
  await renderApp();

  await submitInviteCode('K7Q2');

  expect(await screen.findByText(FORMAT_MESSAGE)).toBeOnTheScreen();
});

test.each(['K7Q!', 'K7Q2M9XAB'])('explains "%s" while it is typed', async (text) => {
  await renderApp();

  await fillFields({ 'Invite code': text });

  expect(await screen.findByText(FORMAT_MESSAGE)).toBeOnTheScreen();
});

test.each([
  ['revoked', { status: 'revoked' }],
  ['expired', { expires_at: Date.now() - 1 }],
])('refuses a code that is %s', async (_description, overrides) => {
  const { code } = await storeInvite(overrides);
  await renderApp();

  await submitInviteCode(code);

  expect(await screen.findByText('Invite not valid')).toBeOnTheScreen();
});

test('opens Sign up for a valid code without using it', async () => {
  const { code } = await storeInvite();
  await renderApp();

  await submitInviteCode(code.toLowerCase());

  expect(await screen.findByText('Create your account')).toBeOnTheScreen();
  expect((await readInvite(code)).status).toBe('open');
});

test('fills in the code of an invite link', async () => {
  await renderApp({ initialUrl: '/welcome?code=K7Q2M9XA' });

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7Q2M9XA');
});

test('pastes a code from the clipboard', async () => {
  await setStringAsync('k7q2 m9xa');
  await renderApp();

  await pressButton('Paste code');

  expect(await screen.findByDisplayValue('K7Q2M9XA')).toBeOnTheScreen();
});

test('offers Retry for a code that was submitted offline', async () => {
  const { code } = await storeInvite();
  const { device } = await renderApp();
  device.setAirplaneMode(true);
  await submitInviteCode(code);
  await screen.findByText(/You’re offline/);

  device.setAirplaneMode(false);
  await pressButton('Retry');

  expect(await screen.findByText('Create your account')).toBeOnTheScreen();
});

describe('a signed-in account with no member', () => {
  test('redeems a code without signing up again', async () => {
    const { code } = await storeInvite();
    await renderApp({ member: await createTestUser() });

    await submitInviteCode(code);

    expect(await screen.findByText('Introduce yourself')).toBeOnTheScreen();
  });

  test('can sign out', async () => {
    await renderApp({ member: await createTestUser() });

    await pressButton('Sign out');

    expect(await screen.findByText('Already a member?')).toBeOnTheScreen();
  });
});
