import { createRefusal, REFUSAL_MESSAGES } from '@domain/refusals';

import { UNREACHABLE_MESSAGE } from '@/services/connection-error';
import { STALL_TIMEOUT_MS } from '@/services/stall-timeout';

import {
  failCalls,
  getItems,
  recordCalls,
  recoverFromFaults,
  setUpSender,
} from '../support/sending';
import { callAs, testContext } from '../support/test-server';

async function setUpFailedMessage() {
  const setup = await setUpSender();
  const { device, sendText } = setup;
  failCalls(device, 'sendMessage');
  await sendText('Hello');
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await device.waitUntilIdle();
    device.advanceTime(16_000);
  }
  return setup;
}

test('ten minutes offline use no attempts', async () => {
  const { device, sendText, readTexts } = await setUpSender();
  device.setOnline(false);
  await sendText('Hello');

  for (let minute = 0; minute < 10; minute += 1) {
    device.advanceTime(60_000);
    await device.waitUntilIdle();
  }
  expect(getItems(device)).toMatchObject([{ state: 'queued', attempts: 0 }]);

  device.setOnline(true);
  await device.waitUntilIdle();
  expect(await readTexts()).toEqual(['Hello']);
});

test('losing the connection during an attempt does not count as a failure', async () => {
  const { device, sendVideo } = await setUpSender();
  device.hooks.uploadPart = (_part, send) => {
    device.setOnline(false);
    return send();
  };

  await sendVideo();
  await device.waitUntilIdle();

  expect(getItems(device)).toMatchObject([{ state: 'queued', attempts: 0 }]);
});

test('five failures wait 2, 4, 8 and 16 seconds, and then the item is failed', async () => {
  const { device, sendText } = await setUpSender();
  const attemptSeconds: number[] = [];
  let elapsedSeconds = 0;
  device.hooks.call = async () => {
    attemptSeconds.push(elapsedSeconds);
    throw new Error('The request was lost.');
  };

  await sendText('Hello');
  while (elapsedSeconds < 70) {
    await device.waitUntilIdle();
    elapsedSeconds += 1;
    device.advanceTime(1_000);
  }

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30]);
  expect(getItems(device)).toMatchObject([
    { state: 'failed', attempts: 5, failure_message: UNREACHABLE_MESSAGE },
  ]);
});

test('a failed item keeps its reason across a restart and waits for Retry', async () => {
  const { device, readTexts } = await setUpFailedMessage();
  device.clearFaults();

  await device.restart();
  await device.waitUntilIdle();

  expect(getItems(device)).toMatchObject([
    { state: 'failed', failure_message: UNREACHABLE_MESSAGE },
  ]);
  expect(await readTexts()).toEqual([]);
});

test('Retry starts a new series of attempts', async () => {
  const { device, readTexts } = await setUpFailedMessage();

  await device.session.outbox.retry(getItems(device)[0]!.local_id);
  await device.waitUntilIdle();
  expect(getItems(device)).toMatchObject([{ state: 'queued', attempts: 1 }]);

  await recoverFromFaults(device);
  expect(await readTexts()).toEqual(['Hello']);
});

test('a refusal fails the item at once with its message', async () => {
  const { device, sender, recipient, sendText } = await setUpSender();
  await callAs(recipient)('setMemberBlocked', { memberId: sender.id, isBlocked: true });
  const calls = recordCalls(device);

  await sendText('Hello');
  await recoverFromFaults(device);

  expect(getItems(device)).toMatchObject([
    { state: 'failed', failure_message: REFUSAL_MESSAGES.undeliverable },
  ]);
  expect(calls).toEqual(['sendMessage']);
});

test('a call that went out without a token is retried', async () => {
  const { device, sendText, readTexts } = await setUpSender();
  device.hooks.call = () => Promise.reject(createRefusal('signedOut'));

  await sendText('Hello');
  await recoverFromFaults(device);

  expect(await readTexts()).toEqual(['Hello']);
});

test('a stalled upload times out and is retried', async () => {
  const { device, sendVideo, readTitles } = await setUpSender();
  device.hooks.uploadPart = ({ signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted.'))),
    );
  await sendVideo();
  await device.waitUntilIdle();

  device.advanceTime(STALL_TIMEOUT_MS);
  await device.waitUntilIdle();
  expect(getItems(device)).toMatchObject([{ state: 'queued', attempts: 1 }]);

  await recoverFromFaults(device);
  expect(await readTitles()).toEqual(['Site update']);
});

test('a retry completes a video whose function died during processing', async () => {
  const { device, sendVideo, readTitles } = await setUpSender();
  // The handler stops for good after it has claimed the video, and the device's call fails.
  const handlerDeath = new Promise<never>((_resolve, reject) => {
    jest.spyOn(testContext.mediaStore, 'write').mockImplementationOnce(() => {
      reject(new Error('The function instance died.'));
      return new Promise(() => undefined);
    });
  });
  const { videoId } = await sendVideo();
  device.hooks.call = (name, send) =>
    name === 'processVideo'
      ? Promise.race([
          callAs({ id: device.session.memberId })(name, { videoId, kind: 'message' }),
          handlerDeath,
        ])
      : send();
  await handlerDeath.catch(() => device.clearFaults());
  const video = await testContext.collections.videos.doc(videoId).get();
  expect(video.data()?.status).toBe('processing');

  for (const waitMs of [2_000, 4_000, 8_000, 16_000]) {
    await device.waitUntilIdle();
    device.advanceTime(waitMs);
  }
  await device.waitUntilIdle();

  expect(await readTitles()).toEqual(['Site update']);
});
