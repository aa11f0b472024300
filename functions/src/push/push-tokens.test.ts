import { readAccount } from '../../../tests/support/stored-documents';
import { callAs, createTestMember } from '../../../tests/support/test-server';

let member;
let token;

beforeEach(async () => {
  member = await createTestMember();
  token = crypto.randomUUID();
  await callAs(member)('registerPushToken', { token, platform: 'android' });
});

test('registering again keeps the token and its platform', async () => {
  await callAs(member)('registerPushToken', { token, platform: 'android' });
  expect(await readAccount(member)).toMatchObject({ push_token: token, push_platform: 'android' });
});

test('a token moves to the account that registers it last', async () => {
  const nextMember = await createTestMember();

  await callAs(nextMember)('registerPushToken', { token, platform: 'android' });

  expect((await readAccount(member)).push_token).toBeNull();
  expect((await readAccount(nextMember)).push_token).toBe(token);
});

test('unregistering removes the token', async () => {
  await callAs(member)('unregisterPushToken', { token });
  expect(await readAccount(member)).toMatchObject({ push_token: null, push_platform: null });
});

test('unregistering an earlier device keeps the current one', async () => {
  await callAs(member)('unregisterPushToken', { token: 'earlier-device' });
  expect((await readAccount(member)).push_token).toBe(token);
});

test('another member cannot unregister the token', async () => {
  await callAs(await createTestMember())('unregisterPushToken', { token });
  expect((await readAccount(member)).push_token).toBe(token);
});
