import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { pressButton } from '../support/form-actions';
import {
  createColleagues,
  findRow,
  getRowTitles,
  openVideoDetail,
  waitForStoredInbox,
} from '../support/inbox-steps';
import { renderApp } from '../support/render-app';
import { readDocuments, readVideo } from '../support/stored-documents';
import { openTestPage } from '../support/test-browser';
import { sendTestVideo, testContext } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const UNAVAILABLE_TEXT = 'This video is no longer available';

async function sendVideoWithLink() {
  const [sender, recipient] = await createColleagues();
  const { videoId } = await sendTestVideo(sender, {
    recipients: [recipient],
    hasShareLink: true,
    attachments: [
      { sample: 'site-report.pdf', fileName: 'Site report.pdf' },
      { url: 'https://example.com/launch-plan' },
    ],
  });
  return { sender, recipient, videoId };
}

/** Copies the link from Video detail and opens it in a browser that has no session. */
async function openCopiedLink(sender) {
  await openVideoDetail(sender);
  await pressButton('Copy share link');
  await screen.findByText('Link copied');
  const page = await openTestPage();
  await page.goto(await getStringAsync());
  await page.getByRole('heading', { name: 'Weekly update' }).waitFor();
  return page;
}

test('check 6: a copied link plays signed out, lists the attachments and counts one view', async () => {
  const { sender, videoId } = await sendVideoWithLink();

  const page = await openCopiedLink(sender);
  await page.getByRole('button', { name: /^Play video/ }).click();

  await waitUntil(async () =>
    expect(await page.evaluate('document.querySelector("video").currentTime')).toBeGreaterThan(0.5),
  );
  expect(await page.evaluate('document.querySelector("video").videoWidth')).toBeGreaterThan(0);
  expect(await page.getByRole('link', { name: /Site report\.pdf/ }).count()).toBe(1);
  expect(await page.getByRole('link', { name: /example\.com/ }).count()).toBe(1);
  await screen.findByText('1 view · never expires');
  const links = testContext.collections.shareLinks.where('video_id', '==', videoId);
  expect(await readDocuments(links)).toMatchObject([{ view_count: 1 }]);
});

test('check 7: a revoked link shows that the video is no longer available', async () => {
  const { sender } = await sendVideoWithLink();
  const page = await openCopiedLink(sender);

  await pressButton('Revoke link');
  await pressButton('Revoke');
  await screen.findByText('Link revoked');
  await page.reload();

  expect(await page.getByRole('heading').textContent()).toBe(UNAVAILABLE_TEXT);
  expect(await page.locator('video').count()).toBe(0);
});

test('check 11: a deleted video is gone from the recipient’s Inbox and its link is dead', async () => {
  const { sender, recipient, videoId } = await sendVideoWithLink();
  const recipientApp = await renderApp({ member: recipient });
  await findRow('Weekly update');
  await waitForStoredInbox(recipientApp.device);
  const page = await openCopiedLink(sender);

  await pressButton('Delete');
  await screen.findByText('Delete “Weekly update”?');
  await pressButton('Delete video');
  await screen.findByText('Video deleted');

  await recipientApp.restart();
  await screen.findByText('No videos yet — record your first :45');
  expect(getRowTitles()).toEqual([]);
  await page.reload();
  expect(await page.getByRole('heading').textContent()).toBe(UNAVAILABLE_TEXT);
  expect((await readVideo(videoId)).status).toBe('deleted');
});
