import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  createColleagues,
  findRow,
  openRow,
  readStoredQueries,
  waitForPlayback,
  waitForStoredInbox,
} from '../../../tests/support/inbox-steps';
import { renderApp } from '../../../tests/support/render-app';
import { createTestDevice, type TestDevice } from '../../../tests/support/test-device';
import { callAs, sendTestVideo } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

function listCachedFiles({ fileStore }: TestDevice, videoId: string) {
  const directory = fileURLToPath(fileStore.resolveUri('cache', '.'));
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => `${entry.parentPath}/${entry.name}`)
    .filter((path) => path.includes(videoId));
}

async function receiveAndPrefetch() {
  const [maya, priya] = await createColleagues();
  const { videoId } = await sendTestVideo(priya, {
    recipients: [maya],
    body: 'The pad is ready.',
    attachments: [{ url: 'https://example.com/plan' }],
  });
  const app = await renderApp({ member: maya, device: createTestDevice({ isWifi: true }) });
  await waitUntil(() => {
    expect(listCachedFiles(app.device, videoId)).toContainEqual(expect.stringMatching(/\.mp4$/));
    expect(readStoredQueries(app.device)).toMatch('The pad is ready.');
    expect(readStoredQueries(app.device)).toMatch('example.com/plan');
  });
  await waitForStoredInbox(app.device);
  return { app, maya, priya, videoId };
}

function waitForEviction(device: TestDevice, videoId: string) {
  return waitUntil(() => {
    expect(listCachedFiles(device, videoId)).toEqual([]);
    expect(readStoredQueries(device)).not.toMatch(
      /Weekly update|The pad is ready|example\.com\/plan/,
    );
  });
}

test('an unread video prefetched on Wi-Fi opens offline with its text and attachments', async () => {
  const { app } = await receiveAndPrefetch();
  app.device.setAirplaneMode(true);
  await app.restart();

  await openRow('Weekly update');

  expect((await waitForPlayback()).uri).toMatch(/^file:.*\.mp4$/);
  expect(screen.getByText('The pad is ready.')).toBeOnTheScreen();
  expect(screen.getByText('example.com/plan')).toBeOnTheScreen();
});

test('on a mobile connection a video streams instead of being prefetched', async () => {
  const [maya, priya] = await createColleagues();
  const { videoId } = await sendTestVideo(priya, { recipients: [maya] });
  const { device } = await renderApp({ member: maya });
  await waitUntil(() => expect(listCachedFiles(device, videoId)).toHaveLength(1));

  await openRow('Weekly update');

  expect((await waitForPlayback()).uri).toMatch(/^http:/);
});

test('a video that is deleted while the app is open leaves the device', async () => {
  const { app, priya, videoId } = await receiveAndPrefetch();

  await callAs(priya)('deleteVideo', { videoId });

  await waitForEviction(app.device, videoId);
});

test('a video that is deleted while the app is closed leaves the device at launch', async () => {
  const { app, priya, videoId } = await receiveAndPrefetch();
  app.device.setAirplaneMode(true);
  await callAs(priya)('deleteVideo', { videoId });
  await app.restart();
  await findRow('Weekly update');

  app.device.setAirplaneMode(false);

  await waitForEviction(app.device, videoId);
});

test('a deleted video that is no longer in the Inbox leaves the device at launch', async () => {
  const { app, maya, priya, videoId } = await receiveAndPrefetch();
  await callAs(maya)('removeFromInbox', { videoId });
  await screen.findByText('No videos yet — record your first :45');
  app.device.setAirplaneMode(true);
  await callAs(priya)('deleteVideo', { videoId });
  await app.restart();

  app.device.setAirplaneMode(false);

  await waitForEviction(app.device, videoId);
});
