import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { getSourceKey, getVideoKey } from '@domain/media-keys';
import { Refusal } from '@domain/refusals';

import { addTestCleanup } from '../../tests/support/cleanup';
import { createManualClock } from '../faults/manual-clock';
import { getSamplePath } from '../samples/sample-path';
import { createFakeMediaStore } from './fake-media-store';
import { createNodeFileStore } from './node-file-store';

const CLIP_URI = pathToFileURL(getSamplePath('coffee.mp4')).href;
const VIDEO = { ownerId: 'maya', videoId: randomUUID() };

async function setUpStore(mode) {
  const directory = await mkdtemp(join(tmpdir(), 'briefcast-media-'));
  addTestCleanup(() => rm(directory, { recursive: true }));
  const fileStore = createNodeFileStore(directory);
  const clock = createManualClock();
  const store = createFakeMediaStore({ fileStore, clock });
  const fractions = [];
  store.setMode(mode);
  const upload = () =>
    store.upload(CLIP_URI, getSourceKey(VIDEO), (fraction) => fractions.push(fraction));
  return { store, fileStore, clock, fractions, upload };
}

test('an uploaded clip is served as a file URI', async () => {
  const { store, fileStore, upload } = await setUpStore('normal');

  await upload();

  const uri = await store.getUrl(getVideoKey(VIDEO));
  expect(await fileStore.getSize(uri)).toBe(await fileStore.getSize(CLIP_URI));
});

test('a deleted file has no URI', async () => {
  const { store, upload } = await setUpStore('normal');
  await upload();

  await store.delete(getSourceKey(VIDEO));

  await expect(store.getUrl(getVideoKey(VIDEO))).rejects.toBeInstanceOf(Refusal);
});

test('a slow upload reports progress as time passes, until the mode changes', async () => {
  const { store, clock, fractions, upload } = await setUpStore('slow');
  const completion = upload();

  clock.advance(500);
  store.setMode('normal');
  await completion;

  expect(fractions).toEqual([0.025, 1]);
});

test('a failing upload rejects with an error that may be retried', async () => {
  const { upload } = await setUpStore('failing');

  await expect(upload()).rejects.not.toBeInstanceOf(Refusal);
});

test('a refusing upload rejects with a Refusal', async () => {
  const { upload } = await setUpStore('refusing');

  await expect(upload()).rejects.toBeInstanceOf(Refusal);
});
