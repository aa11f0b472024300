import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Linking } from 'react-native';

import { getSamplePath } from '../../../dev/samples/sample-path';
import { pressButton } from '../../../tests/support/form-actions';
import {
  createColleagues,
  findRow,
  openRow,
  openVideoDetail,
} from '../../../tests/support/inbox-steps';
import { getVideoPlayers } from '../../../tests/support/mocks/expo-video';
import { renderApp } from '../../../tests/support/render-app';
import { readAccount, readDelivery, readDocuments } from '../../../tests/support/stored-documents';
import {
  callAs,
  createTestMember,
  sendTestVideo,
  testContext,
} from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

const UNAVAILABLE_TEXT = 'This video is no longer available';

let maya, priya, tom;

beforeEach(async () => {
  [maya, priya, tom] = await createColleagues();
});

async function openReceivedVideo(options = {}) {
  const { videoId } = await sendTestVideo(priya, { recipients: [maya], ...options });
  return { videoId, ...(await openVideoDetail(maya)) };
}

function waitForDelivery(videoId: string, expectedFields: object) {
  return waitUntil(async () =>
    expect(await readDelivery(videoId, maya)).toMatchObject(expectedFields),
  );
}

describe('the content', () => {
  test('has the sender, the other recipient and the text', async () => {
    await openReceivedVideo({ recipients: [maya, tom], body: 'The pad is ready.' });

    await screen.findByRole('button', { name: /^Priya Nair, To you and Tom Lindqvist · / });
    expect(await screen.findByText('The pad is ready.')).toBeOnTheScreen();
  });

  test('opens an address that is written in the text', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openReceivedVideo({ body: 'The plan is at example.com/permits.' });

    fireEvent.press(await screen.findByRole('link', { name: 'example.com/permits' }));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/permits');
  });

  test('lists several other recipients without their viewed state', async () => {
    const jun = await createTestMember({ display_name: 'Jun Park' });
    await openReceivedVideo({ recipients: [maya, tom, jun] });

    await screen.findByRole('button', { name: 'Jun Park' });
    expect(screen.queryByText(/watched/i)).not.toBeOnTheScreen();
  });

  test('has none of the sender’s controls', async () => {
    await openReceivedVideo({ hasShareLink: true });

    await pressButton('More options');

    await screen.findByRole('button', { name: 'Report video' });
    expect(
      screen.queryByRole('button', { name: /Delete|share link|Save to device/ }),
    ).not.toBeOnTheScreen();
  });

  test('links a reply to its original', async () => {
    const original = await sendTestVideo(maya, { recipients: [priya], title: 'Question' });
    const { getPathname } = await openReceivedVideo({ replyTo: original.videoId });
    await screen.findByText('In reply to');

    await openRow('Question');

    expect(getPathname()).toBe(`/videos/${original.videoId}`);
  });

  test('says so when the original of a reply has been deleted', async () => {
    const original = await sendTestVideo(maya, { recipients: [priya], title: 'Question' });
    await openReceivedVideo({ replyTo: original.videoId });

    await callAs(maya)('deleteVideo', { videoId: original.videoId });

    expect(await screen.findByText('Video not available')).toBeOnTheScreen();
  });

  test('gives way to a notice, and stops playing, when the sender deletes the video', async () => {
    const { videoId } = await openReceivedVideo();

    await callAs(priya)('deleteVideo', { videoId });

    await screen.findByText(UNAVAILABLE_TEXT);
    await waitFor(() => expect(getVideoPlayers()).toEqual([]));
  });

  test('is gone from the Inbox too when the sender deletes the open video', async () => {
    const { videoId } = await openReceivedVideo({
      attachments: [{ url: 'https://example.com/a' }],
    });
    await screen.findByText('example.com/a');

    await callAs(priya)('deleteVideo', { videoId });
    await pressButton('Go back');

    expect(await screen.findByText('No videos yet — record your first :45')).toBeOnTheScreen();
  });

  test('is completed on reconnection after it was opened offline', async () => {
    const attachments = [{ url: 'https://example.com/a' }];
    await sendTestVideo(priya, { recipients: [maya], body: 'The pad is ready.', attachments });
    const { device } = await renderApp({ member: maya });
    await findRow('Weekly update');
    device.setAirplaneMode(true);
    await openRow('Weekly update');
    await screen.findByText('You’ll see the attachments when you’re back online.');

    device.setAirplaneMode(false);

    expect(await screen.findByText('example.com/a')).toBeOnTheScreen();
    expect(await screen.findByText('The pad is ready.')).toBeOnTheScreen();
  });

  test('is withheld from a member who did not receive the video', async () => {
    const { videoId } = await sendTestVideo(priya, { recipients: [tom] });

    await renderApp({ member: maya, initialUrl: `/videos/${videoId}` });

    expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });

  test('is a notice for a malformed address', async () => {
    await renderApp({ member: maya, initialUrl: '/videos/a%2Fb' });

    expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });
});

describe('the attachments', () => {
  test.each(['REPORT.PDF', 'Q3 #1 50%20 отчёт.pdf'])(
    'hand the document %s to the system sheet intact',
    async (fileName) => {
      const attachments = [{ sample: 'site-report.pdf', fileName }];
      const { device } = await openReceivedVideo({ attachments });

      fireEvent.press(await screen.findByText(fileName));

      await waitFor(() => expect(device.fileStore.sharedFiles).toHaveLength(1));
      const { uri, mimeType } = device.fileStore.sharedFiles[0]!;
      expect([path.basename(fileURLToPath(uri)), mimeType]).toEqual([fileName, 'application/pdf']);
      const expectedBytes = readFileSync(getSamplePath('site-report.pdf'));
      expect(readFileSync(fileURLToPath(uri)).equals(expectedBytes)).toBe(true);
    },
  );

  test('explain why a document does not open offline', async () => {
    const { device } = await openReceivedVideo({ attachments: [{ sample: 'budget.xlsx' }] });
    await screen.findByText('budget.xlsx');
    device.setAirplaneMode(true);

    await pressButton(/^budget\.xlsx/);

    expect(
      await screen.findByText(/^Couldn’t open the document. You’re offline/),
    ).toBeOnTheScreen();
  });

  test('show a link’s host and open its address', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openReceivedVideo({ attachments: [{ url: 'https://www.example.com/plan' }] });

    fireEvent.press(await screen.findByRole('link', { name: /^example\.com, / }));

    expect(openUrl).toHaveBeenCalledWith('https://www.example.com/plan');
  });

  test('open in the viewer at the chosen image, and page from there', async () => {
    await openReceivedVideo({ attachments: [{ sample: 'coffee.jpg' }, { sample: 'tom.jpg' }] });

    await pressButton('Image 2 of 2');
    await screen.findByRole('heading', { name: '2 of 2' });
    await pressButton('Previous image');

    expect(await screen.findByRole('heading', { name: '1 of 2' })).toBeOnTheScreen();
  });
});

describe('the actions', () => {
  test('opening marks the video as viewed', async () => {
    const { videoId } = await openReceivedVideo();

    await waitForDelivery(videoId, { viewed_at: expect.any(Number) });
  });

  test('Reply with text opens the conversation with the sender', async () => {
    const { getPathname } = await openReceivedVideo();

    await pressButton('Reply with text');

    await waitFor(() => expect(getPathname()).toBe(`/conversations/${priya.id}`));
  });

  test('a reaction is stored, and choosing it again removes it', async () => {
    const { videoId } = await openReceivedVideo();
    await pressButton('React');
    await pressButton('Love');
    await waitForDelivery(videoId, { reaction: 'love' });

    await pressButton('Your reaction: Love');
    await pressButton('Love');

    await waitForDelivery(videoId, { reaction: null });
  });

  test('reactions are disabled offline, with the reason', async () => {
    const { device } = await openReceivedVideo();
    device.setAirplaneMode(true);

    await pressButton('React');

    await screen.findByText('Needs a connection');
    expect(screen.getByRole('button', { name: 'Like' })).toBeDisabled();
  });

  test('Remove from my Inbox returns to an Inbox without the video', async () => {
    await openReceivedVideo();

    await pressButton('More options');
    await pressButton('Remove from my Inbox');
    await pressButton('Remove');

    expect(await screen.findByText('No videos yet — record your first :45')).toBeOnTheScreen();
  });

  test('Report stores a report about the video', async () => {
    await openReceivedVideo();

    await pressButton('More options');
    await pressButton('Report video');
    fireEvent.press(await screen.findByRole('radio', { name: /^Spam/ }));
    await pressButton('Send report');

    const reports = testContext.firestore.collection('reports').where('reporter_id', '==', maya.id);
    await waitUntil(async () =>
      expect(await readDocuments(reports)).toMatchObject([{ subject: { type: 'video' } }]),
    );
  });

  test('Block blocks the sender', async () => {
    await openReceivedVideo();

    await pressButton('More options');
    await pressButton('Block Priya Nair');
    await pressButton('Block');

    await waitUntil(async () =>
      expect((await readAccount(maya)).blocked_member_ids).toEqual([priya.id]),
    );
  });
});
