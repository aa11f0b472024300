import { join } from 'node:path';

import { MAX_FILE_BYTES } from '@domain/limits';
import { REFUSAL_MESSAGES } from '@domain/refusals';

import { eraseAccountData } from '@/services/account-session';
import { getRecordKeyPrefix } from '@/services/account-storage/storage-keys';

import {
  attachDocument,
  fillDisk,
  getDrafts,
  getItems,
  listLocalFiles,
  recordEvents,
  recoverFromFaults,
  setUpSender,
} from '../support/sending';

afterEach(() => jest.restoreAllMocks());

test('a draft reopens with all of its fields and files', async () => {
  const { device, createVideoDraft } = await setUpSender();
  const { id } = await createVideoDraft({ notes: 'Mention the permit' });
  await device.session.drafts.update(id, { body: 'Two permits are open.', hasShareLink: true });
  await device.session.drafts.addLink(id, 'https://example.com/plan');
  await attachDocument(device, id);
  const savedDrafts = getDrafts(device);

  await device.restart();

  expect(getDrafts(device)).toEqual(savedDrafts);
  expect(await listLocalFiles(device)).toHaveLength(3);
});

test('drafts and queued files still open after the document directory has moved', async () => {
  const { device, createVideoDraft, sendVideo, readTitles } = await setUpSender();
  device.setOnline(false);
  const draft = await createVideoDraft({ title: 'Draft' });
  await sendVideo({ title: 'Queued' });

  await device.fileStore.moveRoot(join(device.directory, 'container-after-update'));
  await device.restart();
  device.setOnline(true);
  await device.session.outbox.sendDraft(draft.id);
  await device.waitUntilIdle();

  expect(await readTitles()).toEqual(['Queued', 'Draft']);
});

describe('a crash', () => {
  // The writes of a send: draft to outbox item, the dispatch flag, and the removal.
  const crashPoints = [0, 1, 2].flatMap((writeIndex) => [
    { writeIndex, moment: 'before' },
    { writeIndex, moment: 'after' },
  ]);

  test.each(crashPoints)(
    '$moment write $writeIndex of a send leaves either the draft or one delivery',
    async ({ writeIndex, moment }) => {
      const { device, createVideoDraft, readTitles } = await setUpSender();
      const draft = await createVideoDraft();
      let writeCount = 0;
      device.hooks.writeStorage = async (write) => {
        const shouldCrash = writeCount++ === writeIndex;
        if (!shouldCrash || moment === 'after') await write();
        if (shouldCrash) device.appProcess.kill();
      };
      void device.session.outbox.sendDraft(draft.id);
      await device.waitUntilIdle();
      expect(device.appProcess.isAlive()).toBe(false);

      // A repeated send logs that its files have already moved to the cache.
      jest.spyOn(console, 'warn').mockImplementation(() => undefined);
      await device.restart();
      await device.waitUntilIdle();

      const draftTitles = getDrafts(device).map(({ title }) => title);
      expect([...draftTitles, ...(await readTitles())]).toEqual(['Site update']);
      expect(getItems(device)).toEqual([]);
    },
  );

  test('that leaves a file without a record is cleaned up at the next launch', async () => {
    const { device, createVideoDraft } = await setUpSender();
    await createVideoDraft();
    device.storedValues.clear();

    await device.restart();

    expect(await listLocalFiles(device)).toEqual([]);
  });
});

describe('an unreadable record', () => {
  async function setUpDamagedRecord() {
    const setup = await setUpSender();
    const { device, sender, sendText, sendVideo } = setup;
    device.setOnline(false);
    await sendText('First');
    const draft = await sendVideo();
    await sendText('Second');
    const key = getRecordKeyPrefix(sender.id) + draft.id;
    const damagedText = device.storedValues.get(key)!.slice(0, 40);
    device.storedValues.set(key, damagedText);
    await device.restart();
    return { ...setup, damagedText };
  }

  test('is reported, and the others still send', async () => {
    const { device, readTexts } = await setUpDamagedRecord();
    const events = recordEvents(device);

    device.setOnline(true);
    await device.waitUntilIdle();

    expect(events[0]).toEqual({ type: 'recordsQuarantined', count: 1 });
    expect(await readTexts()).toEqual(['First', 'Second']);
  });

  test('stays in quarantine with its files, and is not reported again', async () => {
    const { device, damagedText } = await setUpDamagedRecord();

    await device.restart();
    const events = recordEvents(device);
    await device.waitUntilIdle();

    expect(events).toEqual([]);
    expect([...device.storedValues.values()]).toContain(damagedText);
    expect(await listLocalFiles(device)).toHaveLength(2);
  });
});

describe('a full disk', () => {
  test('refuses Send and keeps the draft', async () => {
    const { device, createVideoDraft } = await setUpSender();
    const draft = await createVideoDraft();
    fillDisk(device);

    await expect(device.session.outbox.sendDraft(draft.id)).rejects.toThrow(
      REFUSAL_MESSAGES.deviceWriteFailed,
    );

    expect(getDrafts(device)).toEqual([draft]);
    expect(getItems(device)).toEqual([]);
  });

  test('refuses a new draft and leaves the recording where it was', async () => {
    const { device } = await setUpSender();
    const clip = await device.prepareClip();
    fillDisk(device);

    await expect(device.session.drafts.create(clip, { type: 'inbox' }, {})).rejects.toThrow(
      REFUSAL_MESSAGES.deviceWriteFailed,
    );

    expect(await device.fileStore.getSize(clip.uri)).toBeGreaterThan(0);
  });

  test('fails a queued send with the cause, and Retry sends it once there is room', async () => {
    const { device, sendText, readTexts } = await setUpSender();
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    device.setOnline(false);
    await sendText('Hello');
    fillDisk(device);

    device.setOnline(true);
    await recoverFromFaults(device);
    const [item] = getItems(device);
    expect(item).toMatchObject({
      state: 'failed',
      failure_message: REFUSAL_MESSAGES.deviceWriteFailed,
    });

    await device.session.outbox.retry(item!.local_id);
    await device.waitUntilIdle();
    expect(await readTexts()).toEqual(['Hello']);
  });
});

describe('limits', () => {
  test('a fourth document is refused, also when all are added at once', async () => {
    const { device, createVideoDraft } = await setUpSender();
    const { id } = await createVideoDraft();

    const results = await Promise.allSettled([1, 2, 3, 4].map(() => attachDocument(device, id)));

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { message: 'You can attach up to 3 documents.' } },
    ]);
    expect(getDrafts(device)[0]!.attachments).toHaveLength(3);
  });

  test('a document that is one byte too large is refused by name', async () => {
    const { device, createVideoDraft } = await setUpSender();
    const { id } = await createVideoDraft();
    const uri = await device.copySample('site-report.pdf');
    const file = { uri, fileName: 'Plan.pdf', sizeBytes: MAX_FILE_BYTES.document + 1 };

    await expect(device.session.drafts.addFile(id, 'document', file)).rejects.toThrow(
      '“Plan.pdf” is larger than 25 MB.',
    );
  });

  test.each([
    [{ title: ' ' }, 'Add a title.'],
    [{ title: 'a'.repeat(81) }, 'The title can be at most 80 characters.'],
    [{ recipientIds: [] }, REFUSAL_MESSAGES.recipientRequired],
  ])('Send refuses %j and keeps the draft', async (fields, message) => {
    const { device, createVideoDraft } = await setUpSender();
    const draft = await createVideoDraft(fields);

    await expect(device.session.outbox.sendDraft(draft.id)).rejects.toThrow(message);

    expect(getDrafts(device)).toEqual([draft]);
  });
});

test('erasing an account removes its records and files, and no others', async () => {
  const { device, sender, createVideoDraft, sendVideo } = await setUpSender();
  device.setOnline(false);
  await createVideoDraft();
  await sendVideo();
  const otherKey = `${getRecordKeyPrefix(`${sender.id}2`)}record`;
  device.storedValues.set(otherKey, '{}');

  await eraseAccountData(device.appProcess.services, sender.id);

  expect([...device.storedValues.keys()]).toEqual([otherKey]);
  expect(await listLocalFiles(device)).toEqual([]);
});
