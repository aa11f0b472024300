import { REFUSAL_MESSAGES } from '@domain/refusals';

import {
  attachDocument,
  failCalls,
  getDrafts,
  getItems,
  holdUploads,
  listBucketKeys,
  listLocalFiles,
  loseReplies,
  readInbox,
  recordCalls,
  recoverFromFaults,
  setUpSender,
} from '../support/sending';
import { callAs, testContext } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

async function setUpDispatchedMessage(injectFault: typeof failCalls) {
  const setup = await setUpSender();
  const { device, sendText } = setup;
  injectFault(device, 'sendMessage');
  await sendText('Hello');
  await device.waitUntilIdle();
  device.clearFaults();
  return { ...setup, outbox: device.session.outbox, localId: getItems(device)[0]!.local_id };
}

describe('Cancel', () => {
  test('during the upload delivers nothing and leaves no media', async () => {
    const { device, sender, sendVideo, readTitles } = await setUpSender();
    const releaseUploads = holdUploads(device);
    const { videoId } = await sendVideo();
    await device.waitUntilIdle();

    expect(await device.session.outbox.cancel(getItems(device)[0]!.local_id)).toBe('cancelled');
    releaseUploads();
    await device.waitUntilIdle();

    expect(await readTitles()).toEqual([]);
    expect(await listBucketKeys({ ownerId: sender.id, videoId })).toEqual([]);
    expect(await listLocalFiles(device)).toEqual([]);
    expect(getItems(device)).toEqual([]);
  });

  test('during processing delivers nothing and leaves no media', async () => {
    const { device, sender, sendVideo, readTitles } = await setUpSender();
    const { mediaStore } = testContext;
    const writeObject = mediaStore.write.bind(mediaStore);
    let outcome: string | undefined;
    jest.spyOn(mediaStore, 'write').mockImplementationOnce(async (key, content) => {
      outcome = await device.session.outbox.cancel(getItems(device)[0]!.local_id);
      await waitUntil(() => getItems(device).length === 0);
      await writeObject(key, content);
    });

    const { videoId } = await sendVideo();
    await device.waitUntilIdle();

    expect(outcome).toBe('cancelled');
    expect(await readTitles()).toEqual([]);
    expect(await listBucketKeys({ ownerId: sender.id, videoId })).toEqual([]);
  });

  test('works offline for an item that never left the phone', async () => {
    const { device, sendText, readTexts } = await setUpSender();
    device.setOnline(false);
    await sendText('Hello');
    await device.restart();

    expect(await device.session.outbox.cancel(getItems(device)[0]!.local_id)).toBe('cancelled');
    device.setOnline(true);
    await device.waitUntilIdle();

    expect(await readTexts()).toEqual([]);
  });

  test('needs a connection for an item that may have been sent', async () => {
    const { device, localId } = await setUpDispatchedMessage(loseReplies);
    device.setOnline(false);
    await device.restart();

    await expect(device.session.outbox.cancel(localId)).rejects.toThrow(
      REFUSAL_MESSAGES.cancelNeedsConnection,
    );
    expect(getItems(device)).toHaveLength(1);
  });

  test('after a lost reply says that the message was already sent', async () => {
    const { device, outbox, localId, readTexts } = await setUpDispatchedMessage(loseReplies);

    expect(await outbox.cancel(localId)).toBe('alreadySent');
    await device.waitUntilIdle();

    expect(await readTexts()).toEqual(['Hello']);
    expect(getItems(device)).toEqual([]);
  });

  test('stops a request that reaches the server late', async () => {
    const { device, sendText, readTexts } = await setUpSender();
    let sendLateRequest!: () => Promise<unknown>;
    device.hooks.call = (_name, send) => {
      sendLateRequest = send;
      device.clearFaults();
      return new Promise(() => undefined);
    };
    await sendText('Hello');
    await device.waitUntilIdle();

    expect(await device.session.outbox.cancel(getItems(device)[0]!.local_id)).toBe('cancelled');

    await expect(sendLateRequest()).rejects.toThrow(REFUSAL_MESSAGES.sendCancelled);
    expect(await readTexts()).toEqual([]);
  });

  test('gives the same answer when it is repeated', async () => {
    const { outbox, localId } = await setUpDispatchedMessage(failCalls);

    expect([await outbox.cancel(localId), await outbox.cancel(localId)]).toEqual([
      'cancelled',
      'cancelled',
    ]);
  });

  test('whose own reply is lost leaves a failed item that Retry sends once', async () => {
    const { device, outbox, localId, readTexts } = await setUpDispatchedMessage(failCalls);
    loseReplies(device, 'cancelSend');

    await expect(outbox.cancel(localId)).rejects.toThrow('The reply was lost.');
    await recoverFromFaults(device);
    expect(getItems(device)).toMatchObject([{ failure_message: REFUSAL_MESSAGES.sendCancelled }]);

    await outbox.retry(localId);
    await device.waitUntilIdle();
    expect(await readTexts()).toEqual(['Hello']);
  });
});

describe('Edit', () => {
  test('after a lost reply says that the video was already sent', async () => {
    const { device, sendVideo, readTitles } = await setUpSender();
    loseReplies(device, 'sendVideo');
    await sendVideo();
    await device.waitUntilIdle();
    device.clearFaults();

    const result = await device.session.outbox.edit(getItems(device)[0]!.local_id);
    await device.waitUntilIdle();

    expect(result).toEqual({ outcome: 'alreadySent' });
    expect([...getDrafts(device), ...getItems(device)]).toEqual([]);
    expect(await readTitles()).toEqual(['Site update']);
  });

  test('hands back the text of a message', async () => {
    const { outbox, localId, recipient } = await setUpDispatchedMessage(failCalls);

    expect(await outbox.edit(localId)).toEqual({
      outcome: 'restoredMessage',
      message: { recipientId: recipient.id, text: 'Hello', videoId: null },
    });
  });

  test('restores a draft that is then sent under a new id, with its files', async () => {
    const { device, recipient, createVideoDraft } = await setUpSender();
    const { drafts, outbox } = device.session;
    const draft = await createVideoDraft();
    await attachDocument(device, draft.id);
    failCalls(device, 'sendVideo');
    await outbox.sendDraft(draft.id);
    await device.waitUntilIdle();

    await outbox.edit(getItems(device)[0]!.local_id);
    device.clearFaults();
    await drafts.update(draft.id, { title: 'Corrected' });
    await outbox.sendDraft(draft.id);
    await device.waitUntilIdle();

    const inbox = await readInbox(recipient.id);
    expect(inbox).toMatchObject([{ title: 'Corrected', attachment_count: 1 }]);
    expect(inbox[0]!.video_id).not.toBe(draft.videoId);
  });

  test('keeps the upload of a send that the server refused', async () => {
    const { device, sender, recipient, sendVideo } = await setUpSender();
    const { drafts, outbox } = device.session;
    await callAs(recipient)('setMemberBlocked', { memberId: sender.id, isBlocked: true });
    const draft = await sendVideo();
    await device.waitUntilIdle();
    const calls = recordCalls(device);

    await outbox.edit(getItems(device)[0]!.local_id);
    await drafts.update(draft.id, { recipientIds: [], hasShareLink: true });
    await outbox.sendDraft(draft.id);
    await device.waitUntilIdle();

    expect(calls).toEqual(['sendVideo']);
    expect(getItems(device)).toEqual([]);
  });
});
