import { DAY_MS } from '@domain/limits';

import { readDelivery, readShareLink } from '../../../tests/support/test-media';
import {
  callAs,
  createTestMember,
  sendTestVideo,
  testClock,
  uploadTestVideo,
} from '../../../tests/support/test-server';

let owner, recipient, call, video, token, nowMs;

function createLink({ videoId } = video, expiryDays = null) {
  return call('createShareLink', { videoId, expiryDays });
}

beforeEach(async () => {
  nowMs = Date.now();
  testClock.set(nowMs);
  [owner, recipient] = await Promise.all([createTestMember(), createTestMember()]);
  call = callAs(owner);
  video = await sendTestVideo(owner, { recipients: [recipient] });
  ({ token } = await createLink(video, 7));
});

test('a link has a token of 22 characters and the chosen expiry', async () => {
  expect(await readShareLink(token)).toMatchObject({
    token: expect.stringMatching(/^[A-Za-z0-9]{22}$/),
    expires_at: nowMs + 7 * DAY_MS,
  });
});

test('creating a link again returns the active one', async () => {
  expect(await createLink()).toEqual({ token });
});

test('a link that is created after a revocation has a new token', async () => {
  await call('revokeShareLink', { token });

  expect((await createLink()).token).not.toBe(token);
});

test('a new link replaces an expired one for good', async () => {
  testClock.advance(7 * DAY_MS);

  await createLink();

  expect(await readShareLink(token)).toMatchObject({ revoked: true });
});

test('the sender’s row shows a view count only until the revocation', async () => {
  expect(await readDelivery(video, owner)).toMatchObject({ link_view_count: 0 });

  await call('revokeShareLink', { token });

  expect(await readDelivery(video, owner)).toMatchObject({ link_view_count: null });
});

test('repeating a revocation leaves the newer link’s count alone', async () => {
  await call('revokeShareLink', { token });
  await createLink();

  await call('revokeShareLink', { token });

  expect(await readDelivery(video, owner)).toMatchObject({ link_view_count: 0 });
});

test('the expiry can be removed', async () => {
  await call('setShareLinkExpiry', { token, expiryDays: null });

  expect(await readShareLink(token)).toMatchObject({ expires_at: null });
});

test('the expiry of a revoked link cannot be changed', async () => {
  await call('revokeShareLink', { token });

  await expect(call('setShareLinkExpiry', { token, expiryDays: 30 })).rejects.toMatchObject({
    reason: 'shareLinkRevoked',
  });
});

test('an unsent video cannot have a link', async () => {
  await expect(createLink(await uploadTestVideo(owner))).rejects.toMatchObject({
    reason: 'videoUnavailable',
  });
});

test.each(['createShareLink', 'setShareLinkExpiry', 'revokeShareLink'])(
  '%s refuses a recipient',
  async (name) => {
    const request = { videoId: video.videoId, token, expiryDays: 1 };

    await expect(callAs(recipient)(name, request)).rejects.toMatchObject({ reason: 'notAllowed' });
  },
);
