import { screen } from '@testing-library/react-native';

import { getOrigin, readDevAddresses } from '../../../dev/addresses';
import { fillFields, pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { createTestMember, createTestUser } from '../../../tests/support/test-server';

async function openSignIn() {
  const app = await renderApp();
  await pressButton('Sign in');
  await screen.findByText('Welcome back');
  return app;
}

async function submitSignIn({ email, password }) {
  await fillFields({ 'E-mail': email, Password: password });
  await pressButton('Sign in');
}

async function requestPasswordReset(email) {
  await pressButton('Forgot your password?');
  await screen.findByText('Reset password');
  await fillFields({ 'E-mail': email });
  await pressButton('Send reset link');
}

test('opens the Inbox for a member', async () => {
  await openSignIn();

  await submitSignIn(await createTestMember());

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

test('opens Profile setup for a member who has not finished it', async () => {
  await openSignIn();

  await submitSignIn(await createTestMember({ display_name: '' }));

  expect(await screen.findByText('Introduce yourself')).toBeOnTheScreen();
});

test('returns to code entry for an account with no member', async () => {
  await openSignIn();

  await submitSignIn(await createTestUser());

  expect(await screen.findByText('One more step.')).toBeOnTheScreen();
});

test.each([
  ['a wrong password', { password: 'not the password' }],
  ['an unknown address', { email: 'nobody@example.com' }],
])('gives the same sentence for %s', async (_description, overrides) => {
  await openSignIn();

  await submitSignIn({ ...(await createTestMember()), ...overrides });

  expect(await screen.findByText('The e-mail address or password is incorrect.')).toBeOnTheScreen();
});

test('refuses offline and signs in on Retry once online', async () => {
  const { device } = await openSignIn();
  device.setAirplaneMode(true);
  await submitSignIn(await createTestMember());
  await screen.findByText(/You’re offline/);

  device.setAirplaneMode(false);
  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

test('sends a password reset e-mail', async () => {
  const { email } = await createTestMember();
  const { device } = await openSignIn();

  await requestPasswordReset(email);

  await screen.findByText('Check your e-mail');
  const { projectId } = device.services.backend.auth.app.options;
  const authOrigin = getOrigin(readDevAddresses(), 'auth');
  const response = await fetch(`${authOrigin}/emulator/v1/projects/${projectId}/oobCodes`);
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('does not reveal that an address has no account on reset', async () => {
  await openSignIn();

  await requestPasswordReset('nobody@example.com');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

test('offers a deactivated member only Sign out and Delete account', async () => {
  await openSignIn();

  await submitSignIn(await createTestMember({ status: 'deactivated' }));

  await screen.findByText('Your account is deactivated');
  const buttonNames = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(buttonNames).toEqual(['Sign out', 'Delete account']);
});
