import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openCompose, waitForCompose } from '../../../tests/support/capture-steps';
import { fillFields, pressButton } from '../../../tests/support/form-actions';
import {
  createColleagues,
  findRow,
  getRowTitles,
  waitForRowTitles,
} from '../../../tests/support/inbox-steps';
import { createTestDevice } from '../../../tests/support/test-device';

async function composeVideo(device = createTestDevice()) {
  const [maya, priya] = await createColleagues();
  const app = await openCompose({ member: maya, device, url: `/record?to=${priya.id}` });
  await fillFields({ Title: 'Floor plan' });
  return app;
}

async function queueSendOffline() {
  const app = await composeVideo();
  app.device.setAirplaneMode(true);
  await pressButton('Send');
  await screen.findByText('Sends when you’re back online');
  return app;
}

/** The store starts refusing after Send, because Compose does not send a refused clip. */
async function failSend() {
  const app = await sendSlowly();
  app.device.services.mediaStore.setMode('refusing');
  await screen.findByText('Couldn’t send');
  app.device.services.mediaStore.setMode('normal');
  return app;
}

async function sendSlowly() {
  const device = createTestDevice();
  device.services.mediaStore.setMode('slow');
  const app = await composeVideo(device);
  await pressButton('Send');
  await findRow('Floor plan');
  return app;
}

async function saveDraft() {
  const app = await composeVideo();
  await pressButton('Save draft');
  await pressButton('Drafts');
  return app;
}

describe('a send', () => {
  test('has exactly one row from the queue until its delivery', async () => {
    const { device } = await queueSendOffline();
    const rowCounts = new Set<number>();

    device.setAirplaneMode(false);

    await waitFor(
      () => {
        rowCounts.add(getRowTitles().length);
        expect(screen.getByText('Not watched yet')).toBeOnTheScreen();
      },
      { interval: 5 },
    );
    expect([...rowCounts]).toEqual([1]);
  });

  test('shows its upload progress', async () => {
    await sendSlowly();

    expect(await screen.findByLabelText('Upload progress')).toBeOnTheScreen();
    expect(await findRow('Floor plan')).toHaveAccessibleName(/^You to Priya, .*Uploading/);
  });

  test('that failed is delivered by Retry', async () => {
    await failSend();

    await pressButton('Retry sending Floor plan');

    expect(await screen.findByText('Not watched yet')).toBeOnTheScreen();
  });

  test('that failed returns to Compose through Edit', async () => {
    const app = await failSend();

    fireEvent.press(await findRow('Floor plan'));
    await pressButton('Edit');

    await waitForCompose(app);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Floor plan');
  });

  test('leaves the list when it is cancelled', async () => {
    await queueSendOffline();

    fireEvent.press(await findRow('Floor plan'));
    await pressButton('Cancel send');
    await screen.findByRole('button', { name: 'Keep it' });
    await pressButton('Cancel send');

    await waitForRowTitles([]);
  });
});

describe('a draft', () => {
  test('is listed with its recipients', async () => {
    await saveDraft();

    await screen.findByText('Draft to Priya');
    expect(getRowTitles()).toEqual(['Floor plan']);
  });

  test('reopens in Compose', async () => {
    const app = await saveDraft();

    fireEvent.press(await findRow('Floor plan'));

    await waitForCompose(app);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Floor plan');
  });

  test('is discarded after a question that names it', async () => {
    await saveDraft();

    await pressButton('More options for Floor plan');
    await pressButton('Discard draft');
    await screen.findByText('Discard “Floor plan”?');
    await pressButton('Discard');

    expect(await screen.findByText('No drafts')).toBeOnTheScreen();
  });

  test('that is sent leaves All selected after a visit to another tab', async () => {
    const app = await saveDraft();
    fireEvent.press(await findRow('Floor plan'));
    await waitForCompose(app);
    await pressButton('Send');

    fireEvent.press(await screen.findByRole('tab', { name: 'Messages' }));
    await screen.findByText('No conversations');
    fireEvent.press(screen.getByRole('tab', { name: 'Inbox' }));

    expect(await screen.findByRole('button', { name: 'All' })).toBeSelected();
  });

  test('that is sent appears under All', async () => {
    const app = await saveDraft();
    fireEvent.press(await findRow('Floor plan'));
    await waitForCompose(app);

    await pressButton('Send');

    expect(await screen.findByText('Not watched yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'All' })).toBeSelected();
  });
});
