import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Share } from 'react-native';

import { DAY_MS } from '@domain/limits';

import { pressButton } from '../../../tests/support/form-actions';
import { createColleagues, findRow, openVideoDetail } from '../../../tests/support/inbox-steps';
import { renderApp } from '../../../tests/support/render-app';
import { readDocuments } from '../../../tests/support/stored-documents';
import {
  callAs,
  createTestMember,
  publishTestProfileVideo,
  sendTestVideo,
  testContext,
} from '../../../tests/support/test-server';

let maya, priya, tom;

beforeEach(async () => {
  [maya, priya, tom] = await createColleagues();
});

async function openSentVideo(options = {}) {
  const video = await sendTestVideo(maya, { recipients: [priya, tom], ...options });
  return { ...video, ...(await openVideoDetail(maya)) };
}

function readShareLinks(videoId: string) {
  return readDocuments(testContext.collections.shareLinks.where('video_id', '==', videoId));
}

describe('the recipients', () => {
  test('show who has watched and reacted, live', async () => {
    const { videoId } = await openSentVideo();
    await screen.findByRole('button', { name: 'Priya Nair, Not watched yet' });

    await callAs(priya)('markVideoViewed', { videoId });
    await callAs(priya)('setReaction', { videoId, reaction: 'like' });

    await screen.findByRole('button', { name: /^Priya Nair, Watched \d+:\d\d.*, reacted Like$/ });
    expect(await screen.findByText('Recipients · watched by 1 of 2')).toBeOnTheScreen();
  });

  test('are collapsed when there are many, and can all be shown', async () => {
    const recipients = await Promise.all(Array.from({ length: 26 }, () => createTestMember()));
    await openSentVideo({ recipients });

    await pressButton('Show more recipients, 22 hidden');
    await pressButton('Show more recipients, 2 hidden');

    await waitFor(() => expect(screen.getAllByText('Not watched yet')).toHaveLength(26));
    expect(screen.queryByText('Show more')).not.toBeOnTheScreen();
  });

  test('have their replies listed, live', async () => {
    const { videoId } = await openSentVideo();

    await sendTestVideo(priya, { recipients: [maya], replyTo: videoId, title: 'Answer' });

    expect(await findRow('Answer')).toHaveAccessibleName(/^Priya Nair, /);
    expect(screen.getByRole('heading', { name: 'Replies' })).toBeOnTheScreen();
  });
});

describe('the share link', () => {
  test('is created with the chosen expiry, and copied', async () => {
    const { videoId } = await openSentVideo();

    await pressButton(/^Create share link/);
    await pressButton('Expires in 7 days');

    await screen.findByText('Link created and copied');
    const [link] = await readShareLinks(videoId);
    expect(Math.round((link.expires_at - link.created_at) / DAY_MS)).toBe(7);
    expect(await getStringAsync()).toBe(`${testContext.shareBaseUrl}/${link.token}`);
  });

  test('keeps its token when the expiry changes', async () => {
    const { videoId, shareToken } = await openSentVideo({ hasShareLink: true });
    await screen.findByText('0 views · never expires');

    await pressButton('Change expiry');
    await pressButton('Expires in 1 day');

    await screen.findByText(/^0 views · expires /);
    expect(await readShareLinks(videoId)).toMatchObject([{ token: shareToken }]);
  });

  test('is handed to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { shareToken } = await openSentVideo({ hasShareLink: true });

    await pressButton('Share…');

    expect(share).toHaveBeenCalledWith({ message: `${testContext.shareBaseUrl}/${shareToken}` });
  });

  test('can be replaced once it has expired', async () => {
    const { shareToken } = await sendTestVideo(maya, { hasShareLink: true });
    await testContext.collections.shareLinks
      .doc(shareToken!)
      .update({ expires_at: Date.now() - DAY_MS, view_count: 3 });
    await openVideoDetail(maya);

    await pressButton('Create share link, The last link expired after 3 views');
    await pressButton('Never expires');

    expect(await screen.findByText('0 views · never expires')).toBeOnTheScreen();
  });

  test('cannot be created offline, and the row says why', async () => {
    const { device } = await openSentVideo();
    await screen.findByText('Create share link');

    device.setAirplaneMode(true);

    const name = 'Create share link, Needs a connection';
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  test('can be copied offline, but not revoked', async () => {
    const { device, shareToken } = await openSentVideo({ hasShareLink: true });
    await screen.findByText('Revoke link');
    device.setAirplaneMode(true);

    await pressButton('Copy share link');

    await screen.findByText('Link copied');
    expect(await getStringAsync()).toContain(shareToken);
    expect(screen.getByRole('button', { name: 'Revoke link, Needs a connection' })).toBeDisabled();
  });
});

describe('Save to device', () => {
  test('hands an MP4 file to the media library', async () => {
    const { device } = await openSentVideo();

    await pressButton('Save to device');

    await screen.findByText('Saved to your photo library');
    const savedPaths = device.mediaLibrary.savedUris.map((uri) => fileURLToPath(uri));
    expect(savedPaths).toEqual([expect.stringMatching(/Weekly update\.mp4$/)]);
    expect(statSync(savedPaths[0]!).size).toBeGreaterThan(0);
  });

  test('offers Settings when access is denied', async () => {
    const { device } = await openSentVideo();
    device.mediaLibrary.settings.permissionAnswer = 'denied';

    await pressButton('Save to device');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('the member’s own profile video', () => {
  async function openProfileVideo() {
    const { videoId } = await publishTestProfileVideo(maya);
    await renderApp({ member: maya, initialUrl: `/videos/${videoId}` });
    await screen.findByRole('heading', { name: 'Profile video' });
  }

  test('can be shared by link', async () => {
    await openProfileVideo();

    await pressButton(/^Create share link/);
    await pressButton('Never expires');

    expect(await screen.findByText('0 views · never expires')).toBeOnTheScreen();
  });

  test('can be saved, but not answered or deleted', async () => {
    await openProfileVideo();

    expect(screen.getByRole('button', { name: 'Save to device' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Delete|Reply)/ })).not.toBeOnTheScreen();
  });
});
