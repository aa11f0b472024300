import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { createTestMember, createTestUser, testContext } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

async function submitPassword(member, password = member.password) {
  const app = await renderApp({ member, initialUrl: '/delete-account' });
  await fillFields({ Password: password });
  await pressButton('Delete account');
  return app;
}

async function deleteAccount(member) {
  const app = await submitPassword(member);
  await pressButton('Delete permanently');
  return app;
}

test.each(['active', 'deactivated'])('deletes a member who is %s and signs out', async (status) => {
  const member = await createTestMember({ status });

  await deleteAccount(member);

  await screen.findByText('Already a member?');
  expect((await testContext.collections.members.doc(member.id).get()).exists).toBe(false);
  await expect(testContext.auth.getUser(member.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('deletes an account that never redeemed an invite', async () => {
  const user = await createTestUser();

  await deleteAccount(user);

  await screen.findByText('Already a member?');
  await expect(testContext.auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('leaves nothing of the account in the device’s storage', async () => {
  const member = await createTestMember();

  const { device } = await deleteAccount(member);

  await screen.findByText('Already a member?');
  await waitUntil(() => expect(JSON.stringify([...device.storage.items])).not.toContain(member.id));
});

test('refuses a wrong password', async () => {
  await submitPassword(await createTestMember(), 'not the password');

  expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
});

test('asks the last admin to choose a successor', async () => {
  const organizationId = crypto.randomUUID();
  await createTestMember({ organization_id: organizationId });

  await deleteAccount(await createTestMember({ organization_id: organizationId, role: 'admin' }));

  expect(await screen.findByText(/You’re the only admin/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose an admin' })).toBeOnTheScreen();
});

test('finishes an interrupted deletion at launch', async () => {
  await renderApp({ member: await createTestMember({ status: 'deleting' }) });

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
});
