import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_REFUSAL_MESSAGE } from '../../../dev/fakes/fake-media-store';
import {
  addRecipients,
  openCompose,
  readStoredDrafts,
  waitForDelivery,
  waitForVideoStatus,
} from '../../../tests/support/capture-steps';
import { fillFields, pressButton } from '../../../tests/support/form-actions';
import { readDocuments, readMessages, readVideo } from '../../../tests/support/stored-documents';
import { createTestDevice } from '../../../tests/support/test-device';
import { createTestMember, testContext } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

async function composeToRecipient(options) {
  const recipient = await createTestMember();
  const app = await openCompose({ url: `/record?to=${recipient.id}`, ...options });
  await fillFields({ Title: 'Q1 plan' });
  return { app, recipient };
}

function createDeviceWithStoreMode(mode) {
  const device = createTestDevice();
  device.services.mediaStore.setMode(mode);
  return device;
}

const findShareSwitch = (options) =>
  screen.findByRole('switch', { name: /^Create share link/, ...options });

describe('the upload', () => {
  test('finishes before Send, while the video is still unsent', async () => {
    const app = await openCompose();

    await screen.findByLabelText('Uploaded video');

    const video = await readVideo(readStoredDrafts(app)[0].videoId);
    expect(video).toMatchObject({ status: 'ready', sent_at: null });
  });

  test('shows its progress', async () => {
    await openCompose({ device: createDeviceWithStoreMode('slow') });

    expect(await screen.findByRole('progressbar', { name: 'Uploading video' })).toBeOnTheScreen();
  });

  test('shows a refusal with Retry', async () => {
    const app = await openCompose({ device: createDeviceWithStoreMode('refusing') });
    await screen.findByText(FAKE_REFUSAL_MESSAGE);

    app.device.services.mediaStore.setMode('normal');
    await pressButton('Retry');

    await waitForVideoStatus(readStoredDrafts(app)[0].videoId, 'ready');
    expect(screen.queryByText(FAKE_REFUSAL_MESSAGE)).not.toBeOnTheScreen();
  });

  test('keeps a clip that the server measures as too long from being sent', async () => {
    const device = createTestDevice();
    const recipient = await createTestMember();
    const app = await openCompose({ device, url: `/record?to=${recipient.id}` });
    await fillFields({ Title: 'Q1 plan' });
    jest.spyOn(device.videoEditor, 'measureDurationMs').mockResolvedValue(44_000);
    device.pickers.chooseNext('camera.mp4');
    await pressButton('Retake');
    await pressButton('Import a video');
    await screen.findByText('Video exceeds 45 seconds');

    await pressButton('Send');

    expect(
      await screen.findByText('Retry the upload or retake the video first.'),
    ).toBeOnTheScreen();
    expect(readStoredDrafts(app)).toHaveLength(1);
  });
});

describe('Send', () => {
  test('leads to the Inbox, which shows the video', async () => {
    const recipient = await createTestMember();
    const app = await openCompose();
    await fillFields({ Title: ' Q1 plan ', Text: 'Three goals' });
    await addRecipients(recipient);

    await pressButton('Send');

    const delivery = await waitForDelivery(app.member, recipient);
    expect(await readVideo(delivery.video_id)).toMatchObject({
      title: 'Q1 plan',
      body: 'Three goals',
    });
    expect(app.getPathname()).toBe('/');
    expect(await screen.findByRole('button', { name: /Q1 plan/ })).toBeOnTheScreen();
  });

  test('sends once after a double tap', async () => {
    const { app, recipient } = await composeToRecipient();
    const sendButton = screen.getByRole('button', { name: 'Send' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    await waitForDelivery(app.member, recipient);
    const ownVideos = testContext.collections.videos.where('owner_id', '==', app.member.id);
    expect(await readDocuments(ownVideos)).toHaveLength(1);
  });

  test('does not wait for an unfinished upload', async () => {
    const { app } = await composeToRecipient({ device: createDeviceWithStoreMode('failing') });

    await pressButton('Send');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(await screen.findByText('Q1 plan')).toBeOnTheScreen();
  });

  test.each([
    ['Add a title.', { Title: '   ' }],
    ['The title can be at most 80 characters.', { Title: 'x'.repeat(81) }],
    ['The text can be at most 1,000 characters.', { Text: 'x'.repeat(1_001) }],
  ])('is refused with "%s", and the typed text stays', async (message, fields) => {
    await composeToRecipient();
    await fillFields(fields);

    await pressButton('Send');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    const [[label, text]] = Object.entries(fields);
    expect(screen.getByLabelText(label).props.value).toBe(text);
  });

  test('needs a recipient or a share link', async () => {
    await openCompose();
    await fillFields({ Title: 'Q1 plan' });
    await pressButton('Send');
    await screen.findByText('Add a recipient or create a share link.');

    fireEvent.press(await findShareSwitch());

    await waitFor(() => expect(screen.queryByText(/^Add a recipient or/)).not.toBeOnTheScreen());
  });

  test('from a conversation goes to that member and returns there', async () => {
    const recipient = await createTestMember();
    const app = await openCompose({ url: `/record?conversation=${recipient.id}` });
    await screen.findByText(recipient.display_name);
    expect(
      screen.queryByRole('button', { name: /^(Add recipients|Recipient)/ }),
    ).not.toBeOnTheScreen();
    await fillFields({ Title: 'Quick question' });

    await pressButton('Send');

    await waitUntil(async () => (await readMessages(app.member, recipient)).length === 1);
    expect(app.getPathname()).toBe(`/conversations/${recipient.id}`);
  });
});

describe('Create share link', () => {
  test('sends a video that has no recipients', async () => {
    const { member } = await openCompose();
    await fillFields({ Title: 'Proposal' });
    fireEvent.press(await findShareSwitch());

    await pressButton('Send');

    const ownLinks = testContext.collections.shareLinks.where('owner_id', '==', member.id);
    await waitUntil(async () => expect(await readDocuments(ownLinks)).toHaveLength(1));
  });

  test('is disabled offline, with the reason', async () => {
    const { device } = await openCompose();

    device.setAirplaneMode(true);

    expect(await findShareSwitch({ disabled: true })).toHaveAccessibleName(/Needs a connection/);
  });

  test('can still be turned off offline', async () => {
    const { device } = await openCompose();
    fireEvent.press(await findShareSwitch());
    device.setAirplaneMode(true);
    await screen.findByText('Created when you’re back online');

    fireEvent.press(await findShareSwitch({ checked: true }));

    expect(await findShareSwitch({ checked: false })).toBeDisabled();
  });
});
