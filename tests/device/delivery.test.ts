import { getAttachmentKey } from '@domain/media-keys';

import {
  attachDocument,
  createDeviceFor,
  failCalls,
  getDrafts,
  getItems,
  holdUploads,
  listLocalFiles,
  loseReplies,
  recordCalls,
  recordEvents,
  recoverFromFaults,
  setUpSender,
} from '../support/sending';
import { readMessages } from '../support/stored-documents';
import { callAs, createTestMember, sentPushes, testContext } from '../support/test-server';

describe('a lost reply', () => {
  test('leaves one message and one push', async () => {
    const { device, sendText, readTexts } = await setUpSender();
    loseReplies(device, 'sendMessage');

    await sendText('Hello');
    await recoverFromFaults(device);

    expect(await readTexts()).toEqual(['Hello']);
    expect(sentPushes).toHaveLength(1);
    expect(getItems(device)).toEqual([]);
  });

  test('leaves one delivery, one link and one push', async () => {
    const { device, sender, sendVideo, readTitles } = await setUpSender();
    const events = recordEvents(device);
    loseReplies(device, 'sendVideo');

    await sendVideo({ hasShareLink: true });
    await recoverFromFaults(device);

    const links = await testContext.collections.shareLinks.where('owner_id', '==', sender.id).get();
    expect(await readTitles()).toEqual(['Site update']);
    expect(links.size).toBe(1);
    expect(sentPushes).toHaveLength(1);
    expect(events).toMatchObject([{ type: 'sent', shareToken: links.docs[0]!.id }]);
  });

  test('does not bring back a video that the sender deleted before the retry', async () => {
    const { device, sender, sendVideo, readTitles } = await setUpSender();
    loseReplies(device, 'sendVideo');
    const { videoId } = await sendVideo();
    await device.waitUntilIdle();

    await callAs(sender)('deleteVideo', { videoId });
    await recoverFromFaults(device);

    expect(await readTitles()).toEqual([]);
    expect(getItems(device)).toEqual([]);
  });
});

describe('order', () => {
  test('two messages queued offline arrive in order after a restart', async () => {
    const { device, sendText, readTexts } = await setUpSender();
    device.setOnline(false);
    await sendText('First');
    await sendText('Second');

    await device.restart();
    device.setOnline(true);
    await device.waitUntilIdle();

    expect(await readTexts()).toEqual(['First', 'Second']);
  });

  test('two videos queued offline arrive in order after a restart', async () => {
    const { device, sendVideo, readTitles } = await setUpSender();
    device.setOnline(false);
    await sendVideo({ title: 'First' });
    await sendVideo({ title: 'Second' });
    device.appProcess.kill();

    device.setOnline(true);
    await device.restart();
    await device.waitUntilIdle();

    expect(await readTitles()).toEqual(['First', 'Second']);
  });

  test('text waits for a slow video in the same conversation', async () => {
    const { device, sender, recipient, sendVideo, sendText, readTexts } = await setUpSender();
    const releaseUploads = holdUploads(device);
    const { videoId } = await sendVideo({}, { type: 'conversation', memberId: recipient.id });
    await sendText('After the video');
    await device.waitUntilIdle();
    expect(await readTexts()).toEqual([]);

    releaseUploads();
    await device.waitUntilIdle();

    expect(await readMessages(sender, recipient)).toMatchObject([
      { video_id: videoId },
      { text: 'After the video' },
    ]);
  });

  test('a slow video does not hold up another conversation', async () => {
    const { device, recipient, sendVideo, sendText, readTexts } = await setUpSender();
    const otherMember = await createTestMember();
    holdUploads(device);

    await sendVideo({}, { type: 'conversation', memberId: recipient.id });
    await sendText('Elsewhere', otherMember.id);
    await device.waitUntilIdle();

    expect(await readTexts(otherMember.id)).toEqual(['Elsewhere']);
  });

  test('a failed item does not hold up its conversation', async () => {
    const { device, recipient, sendText, readTexts } = await setUpSender();
    const unknownVideo = { recipientId: recipient.id, text: '', videoId: crypto.randomUUID() };

    await device.session.outbox.sendMessage(unknownVideo);
    await sendText('Next');
    await device.waitUntilIdle();

    expect(await readTexts()).toEqual(['Next']);
    expect(getItems(device)).toMatchObject([{ state: 'failed' }]);
  });
});

describe('a double tap on Send', () => {
  test('sends a video once', async () => {
    const { device, createVideoDraft, readTitles } = await setUpSender();
    const { id } = await createVideoDraft();
    const { outbox } = device.session;

    await Promise.all([outbox.sendDraft(id), outbox.sendDraft(id)]);
    await device.waitUntilIdle();
    await outbox.sendDraft(id);
    await device.waitUntilIdle();

    expect(await readTitles()).toEqual(['Site update']);
  });

  test('sends a message once', async () => {
    const { device, sendText, readTexts } = await setUpSender();

    await Promise.all([sendText('Yes'), sendText('Yes')]);
    await device.waitUntilIdle();

    expect(await readTexts()).toEqual(['Yes']);
  });

  test('is not confused with the same text sent twice on purpose', async () => {
    const { device, sendText, readTexts } = await setUpSender();

    await sendText('Yes');
    await sendText('Yes');
    await device.waitUntilIdle();

    expect(await readTexts()).toEqual(['Yes', 'Yes']);
  });
});

test('when one of three recipients has left, the others get the video and the sender is told', async () => {
  const { device, recipient, sendVideo, readTitles } = await setUpSender();
  const [second, leaver] = await Promise.all([createTestMember(), createTestMember()]);
  const events = recordEvents(device);
  device.setOnline(false);
  await sendVideo({ recipientIds: [recipient.id, second.id, leaver.id] });

  await callAs(leaver)('deleteAccount', {});
  device.setOnline(true);
  await device.waitUntilIdle();

  expect(await readTitles(recipient.id)).toEqual(['Site update']);
  expect(await readTitles(second.id)).toEqual(['Site update']);
  expect(events).toMatchObject([{ type: 'sent', undeliveredIds: [leaver.id] }]);
});

test('a profile video is published', async () => {
  const { device, sender, sendVideo } = await setUpSender();

  const { videoId } = await sendVideo({ title: '', recipientIds: [] }, { type: 'profile' });
  await device.waitUntilIdle();

  const member = await testContext.collections.members.doc(sender.id).get();
  expect(member.data()?.profile_video_id).toBe(videoId);
});

test('the files of a sent video move to the media cache', async () => {
  const { device, sender, createVideoDraft } = await setUpSender();
  await attachDocument(device, (await createVideoDraft()).id);
  const { id, videoId, attachments } = getDrafts(device)[0]!;

  await device.session.outbox.sendDraft(id);
  await device.waitUntilIdle();

  const video = { ownerId: sender.id, videoId };
  expect(device.session.mediaCache.listKeys()).toEqual([
    expect.stringContaining('thumbnail.jpg'),
    expect.stringContaining('video.mp4'),
    getAttachmentKey(video, { type: 'document', id: attachments[0]!.id }),
  ]);
  expect(await listLocalFiles(device)).toEqual([]);
});

describe('accounts', () => {
  test('a queued send makes no call while another account is signed in', async () => {
    const { device, sendText } = await setUpSender();
    failCalls(device, 'sendMessage');
    await sendText('Private');
    await device.waitUntilIdle();
    const calls = recordCalls(device);

    device.auth.currentUser = { uid: (await createTestMember()).id };
    device.session.outbox.flush();
    await device.waitUntilIdle();

    expect(calls).toEqual([]);
  });

  test('drafts and queued sends stay hidden until their account signs in again', async () => {
    const { device, sender, createVideoDraft, sendText, readTexts } = await setUpSender();
    device.setOnline(false);
    await createVideoDraft();
    await sendText('Later');

    device.auth.currentUser = { uid: (await createTestMember()).id };
    await device.restart();
    device.setOnline(true);
    expect([...getDrafts(device), ...getItems(device)]).toEqual([]);

    device.auth.currentUser = { uid: sender.id };
    await device.restart();
    await device.waitUntilIdle();
    expect(await readTexts()).toEqual(['Later']);
    expect(getDrafts(device)).toHaveLength(1);
  });
});

describe('read marks', () => {
  async function setUpUnreadMessage() {
    const { device, sender, recipient, sendText } = await setUpSender();
    await sendText('Unread');
    await device.waitUntilIdle();
    const readMessage = async () => (await readMessages(sender, recipient))[0]!;
    return { sender, readMessage, readerDevice: await createDeviceFor(recipient) };
  }

  test('marks of one conversation collapse into the latest', async () => {
    const { sender, readerDevice } = await setUpUnreadMessage();
    readerDevice.setOnline(false);

    for (const throughMs of [1, 3, 2]) {
      await readerDevice.session.outbox.markConversationRead(sender.id, throughMs);
    }

    expect(getItems(readerDevice)).toMatchObject([{ payload: { throughMs: 3 } }]);
  });

  test('a mark keeps trying after five failures, since it has no Retry', async () => {
    const { sender, readMessage, readerDevice } = await setUpUnreadMessage();
    failCalls(readerDevice, 'markConversationRead');
    const { created_at } = await readMessage();
    await readerDevice.session.outbox.markConversationRead(sender.id, created_at);
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await readerDevice.waitUntilIdle();
      if (attempt === 9) readerDevice.clearFaults();
      readerDevice.advanceTime(256_000);
    }
    await readerDevice.waitUntilIdle();

    expect((await readMessage()).read_at).not.toBeNull();
    expect(getItems(readerDevice)).toEqual([]);
  });

  test('a mark that the server refuses leaves the outbox', async () => {
    const { device } = await setUpSender();

    await device.session.outbox.markVideoViewed('not-a-uuid');
    await device.waitUntilIdle();

    expect(getItems(device)).toEqual([]);
  });
});
