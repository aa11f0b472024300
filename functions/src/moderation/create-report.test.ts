import { getOutcome } from '../../../tests/support/call-outcomes';
import { readDocuments } from '../../../tests/support/stored-documents';
import {
  callAs,
  createTestMember,
  publishTestProfileVideo,
  sendTestMessage,
  sendTestVideo,
  testContext,
} from '../../../tests/support/test-server';
import { getReports } from './reports';

let reporter;
let author;

beforeEach(async () => {
  reporter = await createTestMember();
  author = await createTestMember({ display_name: 'Sam Spam', bio: 'Buy now' });
});

function createReport(subject, overrides) {
  const request = { reportId: crypto.randomUUID(), subject, reason: 'spam', details: '' };
  return callAs(reporter)('createReport', { ...request, ...overrides });
}

function readReports() {
  return readDocuments(getReports(testContext).where('reporter_id', '==', reporter.id));
}

test('a report on a member keeps the reason, the details and the profile’s text', async () => {
  await createReport({ type: 'member', memberId: author.id }, { details: ' Sells things ' });

  expect(await readReports()).toMatchObject([
    {
      author_id: author.id,
      reason: 'spam',
      details: 'Sells things',
      subject_text: 'Sam Spam\nBuy now',
    },
  ]);
});

test('a report keeps a video’s text and links after the video is deleted', async () => {
  const { videoId } = await sendTestVideo(author, {
    recipients: [reporter],
    title: 'Offer',
    body: 'Today only',
    attachments: [{ url: 'https://example.com/offer' }],
  });

  await createReport({ type: 'video', videoId });
  await callAs(author)('deleteVideo', { videoId });

  expect(await readReports()).toMatchObject([
    { video_id: videoId, subject_text: 'Offer\nToday only\nhttps://example.com/offer' },
  ]);
});

test('a report keeps a message’s text', async () => {
  const { messageId } = await sendTestMessage(author, { recipient: reporter, text: 'Rude' });

  await createReport({ type: 'message', senderId: author.id, messageId });

  expect(await readReports()).toMatchObject([{ author_id: author.id, subject_text: 'Rude' }]);
});

test('any member can report a profile video', async () => {
  const { videoId } = await publishTestProfileVideo(author);
  await createReport({ type: 'video', videoId });
  expect(await readReports()).toMatchObject([{ video_id: videoId }]);
});

test('a repeated request leaves one report, even after its subject is gone', async () => {
  const subject = { type: 'member', memberId: author.id };
  const reportId = crypto.randomUUID();
  await createReport(subject, { reportId });
  await callAs(author)('deleteAccount', {});

  await createReport(subject, { reportId });

  expect(await readReports()).toHaveLength(1);
});

test('a video that the reporter cannot see is refused', async () => {
  const { videoId } = await sendTestVideo(author);
  expect(await getOutcome(createReport({ type: 'video', videoId }))).toBe('videoUnavailable');
});

test('a message of another conversation is refused', async () => {
  const recipient = await createTestMember();
  const { messageId } = await sendTestMessage(author, { recipient, text: 'Private' });

  const subject = { type: 'message', senderId: author.id, messageId };
  expect(await getOutcome(createReport(subject))).toBe('messageUnavailable');
});

test('a member cannot report themselves', async () => {
  const subject = { type: 'member', memberId: reporter.id };
  expect(await getOutcome(createReport(subject))).toBe('notAllowed');
});
