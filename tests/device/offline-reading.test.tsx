import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';

import { findRow, openRow } from '../support/inbox-steps';
import { renderApp } from '../support/render-app';
import { createTestMember, sendTestMessage, sendTestVideo } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

function getImageSources() {
  return screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source);
}

function waitForCachedThumbnail() {
  return waitFor(() =>
    expect(getImageSources()).toContainEqual(expect.stringMatching(/^file:.*thumbnail\.jpg$/)),
  );
}

/** Reads a video and a conversation online, then launches the app again in airplane mode. */
async function launchOfflineAfterReading() {
  const [member, sender] = await Promise.all([
    createTestMember(),
    createTestMember({ display_name: 'Maya Okafor' }),
  ]);
  await sendTestVideo(sender, {
    recipients: [member],
    title: 'Launch site',
    body: 'Two permits are open.',
    attachments: [{ sample: 'site-report.pdf' }],
  });
  await sendTestMessage(sender, { recipient: member, text: 'Earlier message' });
  await sendTestMessage(sender, { recipient: member, text: 'Latest message' });

  const app = await renderApp({ member });
  await waitForCachedThumbnail();
  await openRow('Launch site');
  await screen.findByText('site-report.pdf');
  await screen.findByText('Two permits are open.');
  router.push(`/conversations/${sender.id}`);
  await screen.findByText('Earlier message');
  await waitUntil(() => {
    const storedText = [...app.device.storage.items.values()].join();
    return ['Earlier message', 'site-report.pdf', 'Two permits'].every((text) =>
      storedText.includes(text),
    );
  });

  app.device.setAirplaneMode(true);
  return { app: await app.restart(), member, sender };
}

describe('a cold start in airplane mode', () => {
  test('shows the Inbox with its thumbnails and the Offline banner', async () => {
    await launchOfflineAfterReading();

    expect(await findRow('Launch site')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    await waitForCachedThumbnail();
  });

  test('shows the details of a video that was opened', async () => {
    await launchOfflineAfterReading();

    await openRow('Launch site');

    expect(await screen.findByText('Two permits are open.')).toBeOnTheScreen();
    expect(await screen.findByText('site-report.pdf')).toBeOnTheScreen();
  });

  test('shows the messages of a conversation', async () => {
    const { sender } = await launchOfflineAfterReading();
    await findRow('Launch site');

    router.push(`/conversations/${sender.id}`);

    expect(await screen.findByText('Earlier message')).toBeOnTheScreen();
  });

  test('does not wipe the stored rows for the next cold start', async () => {
    const { app } = await launchOfflineAfterReading();
    await findRow('Launch site');

    await app.restart();

    expect(await findRow('Launch site')).toBeOnTheScreen();
  });

  test('shows what has arrived since, once the connection returns', async () => {
    const { app, member, sender } = await launchOfflineAfterReading();
    await findRow('Launch site');
    await sendTestVideo(sender, { recipients: [member], title: 'While away' });

    app.device.setAirplaneMode(false);

    expect(await findRow('While away')).toBeOnTheScreen();
  });
});
