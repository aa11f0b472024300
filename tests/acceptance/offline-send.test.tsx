import { screen, waitFor } from '@testing-library/react-native';

import {
  openRecorder,
  recordClip,
  waitForCompose,
  waitForDelivery,
} from '../support/capture-steps';
import { fillFields, pressButton } from '../support/form-actions';
import { readInbox } from '../support/sending';
import { createTestMember } from '../support/test-server';

test('check 9: a video sent in airplane mode is queued, and sends when the connection returns', async () => {
  const recipient = await createTestMember();
  const app = await openRecorder({ url: `/record?to=${recipient.id}` });
  app.device.setAirplaneMode(true);

  await recordClip(app);
  await waitForCompose(app);
  await fillFields({ Title: 'Answer on the budget' });
  await pressButton('Send');

  await waitFor(() => {
    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Sends when you’re back online')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
  expect(await readInbox(recipient.id)).toEqual([]);

  app.device.setAirplaneMode(false);

  const delivery = await waitForDelivery(app.member, recipient);
  expect(delivery.title).toBe('Answer on the budget');
  expect(await screen.findByText('Not watched yet')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});
