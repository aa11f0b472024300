import { screen } from '@testing-library/react-native';

import {
  addRecipients,
  attachFiles,
  attachLink,
  openCompose,
  openRecorder,
  readStoredDrafts,
  startRecording,
  waitForCompose,
  waitForDelivery,
  waitForVideoStatus,
} from '../support/capture-steps';
import { fillFields, pressButton } from '../support/form-actions';
import { renderApp } from '../support/render-app';
import { readVideo } from '../support/stored-documents';
import { createTestMember } from '../support/test-server';

test('check 3: a recording held past 45 seconds stops by itself at 45 seconds or less', async () => {
  const app = await openRecorder();

  await startRecording(app, 50_000);

  await waitForCompose(app);
  expect(app.device.camera.isRecording()).toBe(false);
  expect(screen.getByRole('button', { name: 'Play preview, 0:45' })).toBeOnTheScreen();
  const { videoId } = readStoredDrafts(app)[0];
  await waitForVideoStatus(videoId, 'ready');
  expect((await readVideo(videoId)).duration_ms).toBeLessThanOrEqual(45_000);
});

test('check 4: a video with a PDF and a link is unread in both recipients’ Inboxes', async () => {
  const recipients = [await createTestMember(), await createTestMember()];
  const app = await openCompose();

  await fillFields({ Title: 'Launch site walkthrough' });
  await attachFiles(app, 'files', 'site-report.pdf');
  await screen.findByText('site-report.pdf');
  await attachLink('https://example.com/launch-plan');
  await screen.findByText('example.com/launch-plan');
  await addRecipients(...recipients);
  await pressButton('Send');
  await Promise.all(recipients.map((recipient) => waitForDelivery(app.member, recipient)));

  for (const recipient of recipients) {
    await renderApp({ member: recipient });
    const row = await screen.findByRole('button', { name: /Launch site walkthrough/ });
    expect(row).toHaveAccessibleName(/unread/i);
    expect(row).toHaveTextContent(/2 attachments/);

    await pressButton(/Launch site walkthrough/);
    expect(await screen.findByText('site-report.pdf')).toBeOnTheScreen();
    expect(screen.getByText('example.com/launch-plan')).toBeOnTheScreen();
  }
});

test('check 5: a sixth image is refused with a limit message', async () => {
  const app = await openCompose();
  await attachFiles(app, 'images', 'coffee.jpg', 'maya.jpg', 'tom.jpg', 'jun.jpg', 'alex.jpg');
  await screen.findByText('Images 5/5');

  await attachFiles(app, 'images', 'mountains.jpg');

  expect(await screen.findByText('You can attach up to 5 images.')).toBeOnTheScreen();
  expect(readStoredDrafts(app)[0].attachments).toHaveLength(5);
});
