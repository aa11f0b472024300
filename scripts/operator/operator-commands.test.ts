import { execFile } from 'node:child_process';

import { getReports } from '../../functions/src/moderation/reports';
import { getOutcome } from '../../tests/support/call-outcomes';
import {
  readDelivery,
  readInvite,
  readMember,
  readVideo,
} from '../../tests/support/stored-documents';
import { createTestInvite, redeemTestInvite } from '../../tests/support/test-invites';
import { createTestOrganization } from '../../tests/support/test-organization';
import {
  callAs,
  createTestMember,
  createTestUser,
  sendTestVideo,
  testContext,
} from '../../tests/support/test-server';

/** The command inherits the variables that point firebase-admin at the emulators. */
function runNpmScript(name, args = [], variables = {}) {
  const options = { env: { ...process.env, ...variables } };
  return new Promise((resolve) => {
    execFile('npm', ['run', '--silent', name, '--', ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, lines: stdout.trim().split('\n'), stderr }),
    );
  });
}

describe('invites:create', () => {
  test('prints open codes without an issuer, one a line', async () => {
    const { lines } = await runNpmScript('invites:create', ['--count', '3']);

    expect(await Promise.all(lines.map(readInvite))).toMatchObject(
      Array(3).fill({ status: 'open', issued_by: null, organization_id: null, role: 'member' }),
    );
  });

  test('creates an organization whose code makes an admin', async () => {
    const name = `Atlas ${crypto.randomUUID()}`;
    const user = await createTestUser();

    const { lines } = await runNpmScript('invites:create', ['--organization', name, '--admin']);
    await redeemTestInvite(user, lines[0]);

    expect(await readMember(user)).toMatchObject({
      organization: name,
      organization_id: expect.any(String),
      role: 'admin',
    });
  });

  test('reuses an organization of the same name', async () => {
    const { id, name } = await createTestOrganization();
    const { lines } = await runNpmScript('invites:create', ['--organization', name]);
    expect(await readInvite(lines[0])).toMatchObject({ organization_id: id, role: 'member' });
  });
});

test('reports:list prints a report on one line, without control characters', async () => {
  const [reporter, author] = await Promise.all([createTestMember(), createTestMember()]);
  const details = 'one\ntwo \u001b[2J \u009b2J';
  const reportId = crypto.randomUUID();
  const subject = { type: 'member', memberId: author.id };
  await callAs(reporter)('createReport', { reportId, subject, reason: 'spam', details });

  const { lines } = await runNpmScript('reports:list', ['--limit', '1000']);

  const line = lines.find((candidate) => candidate.includes(reportId));
  expect(line).not.toMatch(/\p{Cc}/u);
  expect(JSON.parse(line)).toMatchObject({ author_id: author.id, reason: 'spam', details });
});

test('reports:list continues before a given time', async () => {
  await getReports(testContext).doc('older').set({ id: 'older', created_at: 1000 });
  await getReports(testContext).doc('newer').set({ id: 'newer', created_at: 2000 });

  const { lines } = await runNpmScript('reports:list', ['--before', '1970-01-01T00:00:02.000Z']);

  expect(lines.map((line) => JSON.parse(line).id)).toEqual(['older']);
});

test('videos:remove deletes the video for its recipients', async () => {
  const [sender, recipient] = await Promise.all([createTestMember(), createTestMember()]);
  const { videoId } = await sendTestVideo(sender, { recipients: [recipient] });

  await runNpmScript('videos:remove', [videoId]);

  expect((await readVideo(videoId)).status).toBe('deleted');
  expect(await readDelivery(videoId, recipient)).toBeUndefined();
});

test('members:deactivate revokes the member’s open codes', async () => {
  const member = await createTestMember();
  const code = await createTestInvite(member);

  await runNpmScript('members:deactivate', [member.id]);

  expect((await readMember(member)).status).toBe('deactivated');
  expect((await readInvite(code)).status).toBe('revoked');
});

test('only members:reactivate undoes the operator’s deactivation', async () => {
  const { admin, addMember } = await createTestOrganization();
  const member = await addMember();
  await runNpmScript('members:deactivate', [member.id]);

  const reactivation = callAs(admin)('setMemberStatus', { memberId: member.id, status: 'active' });
  expect(await getOutcome(reactivation)).toBe('deactivatedByOperator');

  await runNpmScript('members:reactivate', [member.id]);
  expect((await readMember(member)).status).toBe('active');
});

test.each([
  ['invites:create', ['--admin'], '--admin requires --organization'],
  ['invites:create', ['--count', 'many'], '--count is not valid'],
  ['videos:remove', ['00000000-0000-4000-8000-000000000000'], 'There is no video'],
  ['members:deactivate', ['nobody'], 'There is no member'],
])('%s %j fails with "%s"', async (name, args, expectedMessage) => {
  expect(await runNpmScript(name, args)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('a command names the missing project variable', async () => {
  const { stderr } = await runNpmScript('invites:create', [], { GCLOUD_PROJECT: '' });
  expect(stderr).toContain('Set GCLOUD_PROJECT');
});
