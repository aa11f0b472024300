import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  attachFiles,
  attachLink,
  openCompose,
  openRecorder,
  readStoredDrafts,
  recordClip,
  waitForCompose,
  waitForVideoStatus,
} from '../../../tests/support/capture-steps';
import { fillFields, pressButton } from '../../../tests/support/form-actions';
import { getVideoPlayers } from '../../../tests/support/mocks/expo-video';
import { readVideo } from '../../../tests/support/stored-documents';
import { createTestMember } from '../../../tests/support/test-server';

const waitForInbox = (app) => waitFor(() => expect(app.getPathname()).toBe('/'));

describe('saving', () => {
  test('after the app is killed, the draft reopens with all of its fields and files', async () => {
    const recipient = await createTestMember();
    const app = await openCompose({ url: `/record?to=${recipient.id}` });
    await fillFields({ Title: 'Handover', Text: 'Keys are in the office' });
    fireEvent.press(screen.getByRole('switch'));
    await attachFiles(app, 'files', 'site-report.pdf');
    await attachLink('https://example.com/rota');
    await screen.findByText('example.com/rota');

    await app.restart();
    await pressButton('Drafts');
    await pressButton(/^Draft.*Handover/);

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Keys are in the office');
    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.getByText('site-report.pdf')).toBeOnTheScreen();
    expect(screen.getByText('example.com/rota')).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: `Recipient ${recipient.display_name}` }),
    ).toBeOnTheScreen();
  });

  test('Save draft needs no title or recipient', async () => {
    const app = await openCompose();

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    await waitForInbox(app);
    expect(readStoredDrafts(app)).toHaveLength(1);
  });

  test('the system’s back action keeps text that exceeds its limit', async () => {
    const app = await openCompose();
    await fillFields({ Title: 'x'.repeat(90) });
    await screen.findByText('90/80');

    router.back();

    await waitForInbox(app);
    expect(readStoredDrafts(app)[0].title).toHaveLength(90);
  });

  test('a failed write is reported until a later one succeeds', async () => {
    const app = await openCompose();
    const setItem = jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('Full'));
    await fillFields({ Title: 'H' });
    await screen.findByText('Couldn’t save your latest changes.');

    setItem.mockRestore();
    await fillFields({ Title: 'Handover' });

    await waitFor(() => expect(screen.queryByText(/latest changes/)).not.toBeOnTheScreen());
  });
});

describe('closing', () => {
  test('names the draft and can keep it', async () => {
    const app = await openCompose();
    await fillFields({ Title: 'Handover' });

    await pressButton('Close');
    await screen.findByText('Keep “Handover”?');
    await pressButton('Keep as draft');

    await waitForInbox(app);
    expect(readStoredDrafts(app)).toMatchObject([{ title: 'Handover' }]);
  });

  test('discarding removes the local and the uploaded media', async () => {
    const app = await openCompose();
    const { fileStore } = app.device;
    const [{ videoId, clip }] = readStoredDrafts(app);
    await waitForVideoStatus(videoId, 'ready');

    await pressButton('Close');
    await pressButton('Discard video');

    await waitForVideoStatus(videoId, 'deleted');
    await waitForInbox(app);
    expect(await fileStore.getSize(fileStore.resolveUri('document', clip.path))).toBeNull();
  });

  test('a draft that no longer exists says so', async () => {
    await openRecorder({ url: `/compose/${crypto.randomUUID()}` });

    expect(await screen.findByText('This draft is gone')).toBeOnTheScreen();
  });
});

describe('the clip', () => {
  test('the preview plays the local file', async () => {
    const app = await openCompose();

    await pressButton(/^Play preview/);

    const { path } = readStoredDrafts(app)[0].clip;
    await waitFor(() =>
      expect(getVideoPlayers()).toMatchObject([
        { uri: expect.stringContaining(path), playing: true },
      ]),
    );
  });

  test('Trim replaces the upload with the shorter clip', async () => {
    const app = await openRecorder();
    await recordClip(app, 20_000);
    await waitForCompose(app);
    const [{ videoId: earlierVideoId }] = readStoredDrafts(app);
    await waitForVideoStatus(earlierVideoId, 'ready');
    app.device.videoEditor.settings.trimEditorEndMs = 5_000;

    await pressButton('Trim');

    await screen.findByRole('button', { name: 'Play preview, 0:05' });
    const [{ videoId }] = readStoredDrafts(app);
    await waitForVideoStatus(earlierVideoId, 'deleted');
    await waitForVideoStatus(videoId, 'ready');
    expect((await readVideo(videoId)).duration_ms).toBeLessThan(5_500);
  });

  test('a trim to under 1 second is refused, and the clip stays', async () => {
    const app = await openCompose();
    const [{ clip }] = readStoredDrafts(app);
    app.device.videoEditor.settings.trimEditorEndMs = 400;

    await pressButton('Trim');

    expect(await screen.findByText('Video is shorter than 1 second.')).toBeOnTheScreen();
    expect(readStoredDrafts(app)).toMatchObject([{ clip }]);
  });

  test('Send is disabled until a trim has finished', async () => {
    const app = await openCompose();
    jest
      .spyOn(app.device.videoEditor, 'openTrimEditor')
      .mockReturnValue(new Promise(() => undefined));

    await pressButton('Trim');

    expect(await screen.findByRole('button', { name: 'Send', disabled: true })).toBeOnTheScreen();
  });
});
