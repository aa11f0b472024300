import {
  buildSendRequest,
  isObjectStored,
  PDF_BYTES,
  readAttachments,
  uploadAttachment,
} from '../../../tests/support/test-media';
import {
  callAs,
  createTestMember,
  testContext,
  uploadTestVideo,
} from '../../../tests/support/test-server';
import { retryFileRemovals } from '../media/media-files';

let sender, video;

beforeEach(async () => {
  sender = await createTestMember();
  video = await uploadTestVideo(sender);
});

function sendWith(attachments) {
  const content = { ...video.content, attachments };
  return callAs(sender)('sendVideo', buildSendRequest(video, [], { content, hasShareLink: true }));
}

function createLink(url) {
  return { type: 'link', id: crypto.randomUUID(), url };
}

test('keeps the order and takes size and type from the stored bytes', async () => {
  const { attachment } = await uploadAttachment(video, { fileName: 'report.docx' });

  await sendWith([createLink(' HTTPS://example.com/Plan '), attachment]);

  expect(await readAttachments(video)).toMatchObject([
    { position: 0, url: 'https://example.com/Plan' },
    { position: 1, mime: 'application/pdf', size_bytes: PDF_BYTES.length },
  ]);
});

test.each([
  ['punctuation and another script', ['Q3 #1 50%20 отчёт.pdf']],
  ['200 characters', [`${'n'.repeat(196)}.pdf`]],
  ['a duplicate', ['REPORT.PDF', 'REPORT.PDF']],
])('keeps file names with %s', async (_description, fileNames) => {
  const uploads = await Promise.all(
    fileNames.map((fileName) => uploadAttachment(video, { fileName })),
  );

  await sendWith(uploads.map(({ attachment }) => attachment));

  expect((await readAttachments(video)).map(({ file_name }) => file_name)).toEqual(fileNames);
});

test('inspects a file that the client did not have verified', async () => {
  const { attachment } = await uploadAttachment(video, { type: 'image', fileName: 'photo.jpg' });

  await expect(sendWith([attachment])).rejects.toMatchObject({ reason: 'fileTypeUnsupported' });
});

test('refuses a file that was not uploaded', async () => {
  const attachment = { type: 'document', id: crypto.randomUUID(), fileName: 'report.pdf' };

  await expect(sendWith([attachment])).rejects.toMatchObject({ reason: 'uploadIncomplete' });
});

test('refuses a sixth link', async () => {
  const links = Array.from({ length: 6 }, () => createLink('https://example.com'));

  await expect(sendWith(links)).rejects.toThrow('You can attach up to 5 links.');
});

test('refuses a link with another scheme', async () => {
  await expect(sendWith([createLink('ftp://example.com')])).rejects.toThrow(
    'A link must start with http:// or https://',
  );
});

test('has an uploaded file that was left out removed', async () => {
  const { key } = await uploadAttachment(video, { fileName: 'draft.pdf' });
  await sendWith([]);

  await retryFileRemovals(testContext);

  expect(await isObjectStored(key)).toBe(false);
});
