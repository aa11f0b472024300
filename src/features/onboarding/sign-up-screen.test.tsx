import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillFields, pressButton, submitInviteCode } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { storeInvite } from '../../../tests/support/store-invite';
import { createTestMember, testContext } from '../../../tests/support/test-server';

async function openSignUp() {
  const { code } = await storeInvite();
  const app = await renderApp();
  await submitInviteCode(code);
  await screen.findByText('Create your account');
  return { ...app, code };
}

async function submitSignUp({
  email = `${crypto.randomUUID()}@example.com`,
  password = 'long enough',
}) {
  await fillFields({ 'E-mail': email, Password: password });
  await pressButton('Create account');
}

test.each([
  [{ email: 'alex@' }, 'Enter a valid e-mail address.'],
  [{ password: '1234567' }, 'Use at least 8 characters.'],
])('explains the invalid field in %j', async (credentials, expectedMessage) => {
  await openSignUp();

  await submitSignUp(credentials);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('points an address that has an account to Sign in', async () => {
  const { email } = await createTestMember();
  await openSignUp();

  await submitSignUp({ email });

  expect(await screen.findByText(/already has an account. Sign in instead/)).toBeOnTheScreen();
});

test('accepts another code if the invite was revoked during sign-up', async () => {
  const { code } = await openSignUp();
  const otherInvite = await storeInvite();
  await testContext.collections.invites.doc(code).update({ status: 'revoked' });

  await submitSignUp({});
  await pressButton('Enter another code');
  await submitInviteCode(otherInvite.code);

  expect(await screen.findByText('Introduce yourself')).toBeOnTheScreen();
});

test.each([
  ['Terms of use', 'termsUrl'],
  ['Privacy policy', 'privacyUrl'],
])('opens the configured address for "%s"', async (label, configKey) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { device } = await openSignUp();

  await pressButton(label);

  expect(openUrl).toHaveBeenLastCalledWith(device.services.config[configKey]);
});

test('returns to Welcome when opened without a code', async () => {
  await renderApp({ initialUrl: '/sign-up' });

  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});
