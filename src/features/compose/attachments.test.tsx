import { screen, waitFor } from '@testing-library/react-native';

import { MAX_FILE_BYTES } from '@domain/limits';

import {
  attachFiles,
  attachLink,
  listTemporaryFiles,
  openCompose,
  readStoredDrafts,
  waitForDelivery,
} from '../../../tests/support/capture-steps';
import { fillFields, pressButton } from '../../../tests/support/form-actions';
import { readDocuments } from '../../../tests/support/stored-documents';
import { createTestMember, testContext } from '../../../tests/support/test-server';

const createPdfChoice = (fileName) => ({ sample: 'site-report.pdf', fileName });
const RENAMED_EXECUTABLE = { bytes: Buffer.from('MZ'.padEnd(512, '\0')), fileName: 'setup.pdf' };

const readAttachments = (app) => readStoredDrafts(app)[0].attachments;

async function composeToRecipient() {
  const recipient = await createTestMember();
  const app = await openCompose({ url: `/record?to=${recipient.id}` });
  await fillFields({ Title: 'Reports' });
  return { app, recipient };
}

async function sendAndReadAttachments(app, recipient) {
  await pressButton('Send');
  const { video_id: videoId } = await waitForDelivery(app.member, recipient);
  return readDocuments(testContext.collections.getAttachments(videoId).orderBy('position'));
}

describe('files', () => {
  test('a document is uploaded when picked and shows the type that the server found', async () => {
    const app = await openCompose();

    await attachFiles(app, 'files', { sample: 'budget.xlsx', fileName: 'budget' });

    expect(await screen.findByText(/^XLSX · /)).toBeOnTheScreen();
    expect(screen.getByText('Files 1/3')).toBeOnTheScreen();
  });

  test('a document and an image show their progress', async () => {
    const app = await openCompose();
    app.device.services.mediaStore.setMode('slow');

    await attachFiles(app, 'files', 'site-report.pdf');
    expect(await screen.findByText(/^Uploading \d+%$/)).toBeOnTheScreen();
    await attachFiles(app, 'images', 'coffee.jpg');
    expect(await screen.findByLabelText('Uploading coffee.jpg')).toBeOnTheScreen();
  });

  test('unusual and repeated names arrive intact and in order', async () => {
    const { app, recipient } = await composeToRecipient();
    const fileNames = ['Q3 #1 50%20 отчёт.pdf', 'REPORT.PDF', 'REPORT.PDF'];
    await attachFiles(app, 'files', ...fileNames.map(createPdfChoice));
    await screen.findByText('Files 3/3');

    const attachments = await sendAndReadAttachments(app, recipient);

    expect(attachments.map(({ file_name }) => file_name)).toEqual(fileNames);
  });

  test('a removed image is not sent', async () => {
    const { app, recipient } = await composeToRecipient();
    await attachFiles(app, 'images', 'coffee.jpg', 'workshop.jpg');
    await screen.findByText('Images 2/5');

    await pressButton('Remove coffee.jpg');
    await screen.findByText('Images 1/5');

    expect(await sendAndReadAttachments(app, recipient)).toMatchObject([
      { file_name: 'workshop.jpg' },
    ]);
  });

  test('an image opens in the viewer', async () => {
    const app = await openCompose();
    await attachFiles(app, 'images', 'coffee.jpg', 'workshop.jpg');

    await pressButton('workshop.jpg');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  test('of four documents the first three are kept, with the limit message', async () => {
    const app = await openCompose();

    await attachFiles(app, 'files', ...['1.pdf', '2.pdf', '3.pdf', '4.pdf'].map(createPdfChoice));

    expect(await screen.findByText('You can attach up to 3 documents.')).toBeOnTheScreen();
    expect(readAttachments(app).map(({ fileName }) => fileName)).toEqual([
      '1.pdf',
      '2.pdf',
      '3.pdf',
    ]);
    expect(await listTemporaryFiles(app.device)).toEqual([]);
  });

  test.each([
    [0, '“refused.pdf” is empty.'],
    [MAX_FILE_BYTES.document + 1, '“refused.pdf” is larger than 25 MB.'],
  ])('a file of %i bytes is refused by name and clears nothing', async (sizeBytes, message) => {
    const { app } = await composeToRecipient();
    const refusedFile = { bytes: new Uint8Array(sizeBytes), fileName: 'refused.pdf' };

    await attachFiles(app, 'files', refusedFile, 'site-report.pdf');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(readStoredDrafts(app)).toMatchObject([
      { title: 'Reports', attachments: [{ fileName: 'site-report.pdf' }] },
    ]);
  });

  test('the server’s refusal names the file and the allowed types', async () => {
    const app = await openCompose();

    await attachFiles(app, 'files', RENAMED_EXECUTABLE);

    expect(
      await screen.findByText('“setup.pdf” can’t be attached. Use a PDF, DOCX, XLSX or PPTX file.'),
    ).toBeOnTheScreen();
  });

  test('a refused file holds up Send until it is removed', async () => {
    const { app, recipient } = await composeToRecipient();
    await attachFiles(app, 'files', RENAMED_EXECUTABLE);
    await screen.findByText('Can’t be attached');
    await pressButton('Send');
    await screen.findByText('Remove “setup.pdf” to send this video.');

    await pressButton('Remove setup.pdf');
    await waitFor(() => expect(screen.queryByText(/setup\.pdf/)).not.toBeOnTheScreen());

    expect(await sendAndReadAttachments(app, recipient)).toEqual([]);
  });

  test('a picker failure is reported', async () => {
    const app = await openCompose();
    jest.spyOn(app.device.pickers, 'pickImages').mockRejectedValue(new Error('Decoding failed'));

    await pressButton(/^Add images/);

    expect(await screen.findByText(/^Couldn’t attach that file/)).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a link is trimmed, may have an upper-case scheme, and shows its host', async () => {
    const app = await openCompose();

    await attachLink('  HTTPS://www.example.com/Plan ');

    expect(await screen.findByText('example.com')).toBeOnTheScreen();
    expect(readAttachments(app)).toMatchObject([{ url: 'https://www.example.com/Plan' }]);
  });

  test.each(['example.com', 'ftp://example.com', 'javascript:alert(1)'])(
    '%s is refused and stays in the field',
    async (url) => {
      const app = await openCompose();

      await attachLink(url);

      expect(
        await screen.findByText('A link must start with http:// or https://'),
      ).toBeOnTheScreen();
      expect(screen.getByLabelText('Web address')).toHaveDisplayValue(url);
      expect(readAttachments(app)).toEqual([]);
    },
  );

  test('a sixth link is refused with the limit message', async () => {
    await openCompose();
    for (let count = 1; count <= 5; count += 1) {
      await attachLink(`https://example.com/${count}`);
      await waitFor(() => expect(screen.queryByLabelText('Web address')).not.toBeOnTheScreen());
    }

    await pressButton('Add links, 5 of 5 attached');

    expect(await screen.findByText('You can attach up to 5 links.')).toBeOnTheScreen();
  });
});
