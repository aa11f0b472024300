import { RATE_LIMIT_WINDOW_MS, RATE_LIMITS } from '@domain/limits';

import { countOutcomes, getOutcome } from '../../../tests/support/call-outcomes';
import {
  callAs,
  createTestMember,
  sendTestMessage,
  sendTestVideo,
  testClock,
  testContext,
  uploadTestVideo,
} from '../../../tests/support/test-server';
import { enforceRateLimit, getRateLimitCounter } from './rate-limiter';

let member;
let recipient;

beforeEach(async () => {
  [member, recipient] = await Promise.all([createTestMember(), createTestMember()]);
  // A stopped clock keeps each test within one window.
  testClock.set(Date.now());
});

async function exhaustLimit(name) {
  const { reference, limit } = getRateLimitCounter(testContext, name, member.id);
  await reference.set({ count: limit });
}

function attemptReport(memberId = member.id) {
  return enforceRateLimit(testContext, 'report', memberId);
}

test('allows exactly the limit of attempts', async () => {
  for (let attempt = 0; attempt < RATE_LIMITS.report; attempt += 1) await attemptReport();
  expect(await getOutcome(attemptReport())).toBe('rateLimited');
});

test('allows the limit in one burst', async () => {
  const attempts = Array.from({ length: RATE_LIMITS.report }, () => attemptReport());
  expect(await countOutcomes(attempts)).toEqual({ success: RATE_LIMITS.report });
});

test('lets no burst exceed the limit', async () => {
  const attempts = Array.from({ length: RATE_LIMITS.report * 2 }, () => attemptReport());
  const { success = 0 } = await countOutcomes(attempts);
  expect(success).toBeLessThanOrEqual(RATE_LIMITS.report);
});

test('starts again in the next window', async () => {
  await exhaustLimit('report');
  testClock.advance(RATE_LIMIT_WINDOW_MS);
  expect(await getOutcome(attemptReport())).toBe('success');
});

test('counts each member separately', async () => {
  await exhaustLimit('report');
  expect(await getOutcome(attemptReport(recipient.id))).toBe('success');
});

test('counts each kind of attempt separately', async () => {
  await exhaustLimit('send');
  expect(await getOutcome(attemptReport())).toBe('success');
});

test.each([
  ['a message', 'send', () => sendTestMessage(member, { recipient, text: 'Hello' })],
  ['a video', 'send', () => sendTestVideo(member, { recipients: [recipient] })],
  ['an upload', 'upload', () => uploadTestVideo(member)],
  [
    'a report',
    'report',
    () =>
      callAs(member)('createReport', {
        reportId: crypto.randomUUID(),
        subject: { type: 'member', memberId: recipient.id },
        reason: 'spam',
        details: '',
      }),
  ],
])('refuses %s past the %s limit', async (_, name, attempt) => {
  await exhaustLimit(name);
  await expect(attempt()).rejects.toThrow('Too many attempts. Wait a few minutes, then try again.');
});
