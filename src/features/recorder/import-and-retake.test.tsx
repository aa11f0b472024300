import { screen, waitFor } from '@testing-library/react-native';

import {
  attachLink,
  listTemporaryFiles,
  openCompose,
  openRecorder,
  readStoredDrafts,
  recordClip,
  startRecording,
  waitForCompose,
  waitForVideoStatus,
} from '../../../tests/support/capture-steps';
import { fillFields, pressButton } from '../../../tests/support/form-actions';

async function importVideo({ device }, choice) {
  device.pickers.chooseNext(choice);
  await pressButton('Import a video');
}

async function openRetake() {
  const app = await openCompose();
  const [earlierDraft] = readStoredDrafts(app);
  await pressButton('Retake');
  await screen.findByRole('timer');
  return { app, earlierDraft };
}

describe('import', () => {
  test('a video within the limit opens in Compose', async () => {
    const app = await openRecorder();

    await importVideo(app, 'coffee.mp4');

    expect(await screen.findByRole('button', { name: 'Play preview, 0:18' })).toBeOnTheScreen();
    expect(await listTemporaryFiles(app.device)).toEqual([]);
  });

  test('a longer video is cut in the trim editor first', async () => {
    const app = await openRecorder();
    app.device.videoEditor.settings.trimEditorEndMs = 20_000;

    await importVideo(app, 'camera.mp4');

    expect(await screen.findByRole('button', { name: 'Play preview, 0:20' })).toBeOnTheScreen();
  });

  test('cancelling the trim editor returns to the camera', async () => {
    const app = await openRecorder();
    let closeEditor;
    const editorResult = new Promise((resolve) => (closeEditor = resolve));
    jest.spyOn(app.device.videoEditor, 'openTrimEditor').mockReturnValue(editorResult);
    await importVideo(app, 'camera.mp4');
    await screen.findByText('Preparing your video…');

    closeEditor(null);

    await screen.findByRole('button', { name: 'Start recording', disabled: false });
    expect(readStoredDrafts(app)).toEqual([]);
  });

  test.each([
    ['cannot be read', /isn’t a video that Briefcast can read/, 'site-report.pdf', () => undefined],
    [
      'is under 1 second',
      /shorter than 1 second/,
      'coffee.mp4',
      (editor) => jest.spyOn(editor, 'measureDurationMs').mockResolvedValue(400),
    ],
    [
      'has an unsupported codec',
      /format isn’t supported/,
      'coffee.mp4',
      (editor) => jest.spyOn(editor, 'detectCodec').mockResolvedValue(null),
    ],
  ])(
    'a file that %s is refused, and the draft keeps its clip',
    async (_cause, message, file, prepareEditor) => {
      const { app, earlierDraft } = await openRetake();
      prepareEditor(app.device.videoEditor);

      await importVideo(app, file);

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(readStoredDrafts(app)).toMatchObject([{ clip: earlierDraft.clip }]);
    },
  );
});

describe('retake of a draft', () => {
  test('keeps the fields and attachments', async () => {
    const app = await openCompose();
    await fillFields({ Title: 'Floor plan' });
    await attachLink('https://example.com/plan');
    await screen.findByText('example.com/plan');

    await pressButton('Retake');
    await recordClip(app, 20_000);

    await screen.findByRole('button', { name: /^Play preview, 0:2\d/ });
    expect(readStoredDrafts(app)).toMatchObject([
      { title: 'Floor plan', attachments: [{ type: 'link' }] },
    ]);
  });

  test('replaces the upload that had begun', async () => {
    const { app, earlierDraft } = await openRetake();
    await waitForVideoStatus(earlierDraft.videoId, 'ready');

    await recordClip(app);

    await waitForVideoStatus(earlierDraft.videoId, 'deleted');
    await waitForVideoStatus(readStoredDrafts(app)[0].videoId, 'ready');
  });

  test('closing the camera returns to the earlier clip', async () => {
    const { app, earlierDraft } = await openRetake();

    await pressButton('Close');

    await waitForCompose(app);
    expect(readStoredDrafts(app)).toMatchObject([{ clip: earlierDraft.clip }]);
  });

  test('an interrupted take is stored beside the earlier one', async () => {
    const { app, earlierDraft } = await openRetake();
    await startRecording(app, 2_000);

    app.device.camera.interruptRecording();

    await screen.findByText(/saved as a separate draft/);
    await waitFor(() => expect(app.getPathname()).toBe(`/compose/${earlierDraft.id}`));
    expect(readStoredDrafts(app)).toMatchObject([{ clip: earlierDraft.clip }, {}]);
  });
});
