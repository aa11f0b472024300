import { once } from 'node:events';

import express from 'express';

import { readAccount } from '../../../tests/support/stored-documents';
import { testContext } from '../../../tests/support/test-server';
import { createGorushPushService } from './gorush-push-service';

let gateway;
let requests;
let answerRequest;

/** Answers as gorush does in sync mode: 200, with a masked log entry for each failure. */
function answerWithErrors(getError) {
  return (notifications, response) => {
    const logs = notifications.filter(getError).map((notification) => ({
      notif_id: notification.notif_id,
      type: 'failed-push',
      token: '**********',
      error: getError(notification),
    }));
    response.json({ success: 'ok', counts: notifications.length, logs });
  };
}

beforeEach(async () => {
  requests = [];
  answerRequest = answerWithErrors(() => null);
  gateway = express()
    .post('/api/push', express.json({ limit: '1mb' }), ({ headers, body }, response) => {
      requests.push({ authorization: headers.authorization, notifications: body.notifications });
      return answerRequest(body.notifications, response);
    })
    .listen(0, '127.0.0.1');
  await once(gateway, 'listening');
});

afterEach(() => {
  gateway.closeAllConnections();
  gateway.close();
});

function createService(overrides) {
  return createGorushPushService({
    firestore: testContext.firestore,
    gatewayUrl: `http://127.0.0.1:${gateway.address().port}/`,
    gatewaySecret: 'secret',
    iosBundleId: 'app.briefcast.mobile',
    timeoutMs: 60_000,
    ...overrides,
  });
}

async function createAccount(overrides) {
  const id = crypto.randomUUID();
  const account = {
    push_token: `token-${id}`,
    push_platform: 'ios',
    notify_videos: true,
    notify_messages: true,
    ...overrides,
  };
  await testContext.collections.accounts.doc(id).set(account);
  return { id, ...account };
}

function buildPayload({ id }, overrides) {
  const target = { type: 'message', recipientId: id, senderId: 'sender' };
  return { title: 'Maya Chen', body: 'Hello', target, ...overrides };
}

function sendPush(account, payloadOverrides, service = createService()) {
  return service.send(account.id, buildPayload(account, payloadOverrides));
}

test('posts an iOS push with the secret, the bundle id and the target', async () => {
  const account = await createAccount();

  await sendPush(account);

  expect(requests).toMatchObject([{ authorization: 'Bearer secret' }]);
  expect(requests[0].notifications).toMatchObject([
    {
      tokens: [account.push_token],
      platform: 1,
      topic: 'app.briefcast.mobile',
      title: 'Maya Chen',
      message: 'Hello',
      data: { body: buildPayload(account).target },
    },
  ]);
});

test('posts an Android push with its channel and without a topic', async () => {
  await sendPush(await createAccount({ push_platform: 'android' }));

  const [notification] = requests[0].notifications;
  expect(notification).toMatchObject({
    platform: 2,
    android: { notification: { channel_id: 'default' } },
  });
  expect(notification).not.toHaveProperty('topic');
});

test.each(['🎬', '\u0001'])('keeps 2,000 times %j within 4,096 bytes', async (character) => {
  const text = character.repeat(2000);

  await sendPush(await createAccount(), { title: text, body: text });

  const [notification] = requests[0].notifications;
  expect(Buffer.byteLength(JSON.stringify(notification))).toBeLessThan(4096);
  expect(notification.message.endsWith(`${character}…`)).toBe(true);
});

test('posts 200 pushes in two requests', async () => {
  const accounts = await Promise.all(Array.from({ length: 200 }, () => createAccount()));
  const service = createService();

  await Promise.all(accounts.map((account) => sendPush(account, {}, service)));

  expect(requests.map(({ notifications }) => notifications.length)).toEqual([100, 100]);
});

test.each([
  ['has no device', { push_token: null }],
  ['has turned off message notifications', { notify_messages: false }],
])('posts nothing for a member who %s', async (_, overrides) => {
  await sendPush(await createAccount(overrides));
  expect(requests).toEqual([]);
});

test('applies the video setting to videos only', async () => {
  const account = await createAccount({ notify_videos: false });
  const target = { type: 'video', recipientId: account.id, videoId: crypto.randomUUID() };

  await sendPush(account, { target });
  await sendPush(account);

  expect(requests).toMatchObject([{ notifications: [{ data: { body: { type: 'message' } } }] }]);
});

test('posts nothing without a gateway address', async () => {
  await sendPush(await createAccount(), {}, createService({ gatewayUrl: '' }));
  expect(requests).toEqual([]);
});

test.each(['Unregistered', 'BadDeviceToken', 'NotRegistered', 'Requested entity was not found.'])(
  'removes only the token that failed with "%s"',
  async (error) => {
    const [valid, invalid] = await Promise.all([createAccount(), createAccount()]);
    answerRequest = answerWithErrors(({ tokens }) => tokens[0] === invalid.push_token && error);
    const service = createService();

    await Promise.all([sendPush(valid, {}, service), sendPush(invalid, {}, service)]);

    expect((await readAccount(valid)).push_token).toBe(valid.push_token);
    expect((await readAccount(invalid)).push_token).toBeNull();
  },
);

test('keeps the token after a temporary failure', async () => {
  const account = await createAccount();
  answerRequest = answerWithErrors(() => 'ServiceUnavailable');

  await sendPush(account);

  expect((await readAccount(account)).push_token).toBe(account.push_token);
});

test('keeps a token that was registered while the old one failed', async () => {
  const account = await createAccount();
  answerRequest = async (notifications, response) => {
    await testContext.collections.accounts.doc(account.id).update({ push_token: 'renewed' });
    answerWithErrors(() => 'Unregistered')(notifications, response);
  };

  await sendPush(account);

  expect((await readAccount(account)).push_token).toBe('renewed');
});

test('rejects with the status if the gateway refuses', async () => {
  answerRequest = (_, response) => response.status(401).json({ message: 'Unauthorized' });
  await expect(sendPush(await createAccount())).rejects.toThrow('The push gateway answered 401');
});

test('rejects after the timeout if the gateway never answers', async () => {
  answerRequest = () => undefined;
  const sending = sendPush(await createAccount(), {}, createService({ timeoutMs: 50 }));
  await expect(sending).rejects.toMatchObject({ name: 'TimeoutError' });
});
