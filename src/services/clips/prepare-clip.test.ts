import { MAX_FILE_BYTES } from '@domain/limits';

import { createModelClipServices } from '../../../tests/support/clip-services';
import { prepareClip } from './prepare-clip';

let services;
beforeEach(() => {
  services = createModelClipServices();
});

test.each([1_000, 45_000])('keeps a clip of %i ms as it is', async (durationMs) => {
  const uri = services.addFile({ durationMs });

  expect(await prepareClip(services, uri)).toMatchObject({ uri, durationMs });
});

test('trims a clip of 45,001 ms and removes the original', async () => {
  const clip = await prepareClip(services, services.addFile({ durationMs: 45_001 }));

  expect(clip.durationMs).toBe(44_830);
  expect(services.listUris()).toEqual([clip.uri, clip.thumbnailUri]);
});

test('trims again, lower, when the cut still exceeds 45,000 ms', async () => {
  services.videoEditor.trim.mockImplementation(async (_uri, endMs) =>
    services.addFile({ durationMs: endMs + 500 }),
  );

  const clip = await prepareClip(services, services.addFile({ durationMs: 45_300 }));

  expect(clip.durationMs).toBe(44_700);
  expect(services.listUris()).toEqual([clip.uri, clip.thumbnailUri]);
});

test('refuses a clip that no cut brings within the limit', async () => {
  services.videoEditor.trim.mockImplementation(async () =>
    services.addFile({ durationMs: 45_100 }),
  );

  await expect(prepareClip(services, services.addFile({ durationMs: 45_100 }))).rejects.toThrow(
    'Video exceeds 45 seconds',
  );
});

test.each([
  ['videoTooShort', { durationMs: 999 }],
  ['videoUnreadable', { durationMs: null }],
  ['fileTooLarge', { durationMs: 45_100, sizeBytes: MAX_FILE_BYTES.source + 1 }],
])('refuses with %s and leaves no file', async (reason, file) => {
  await expect(prepareClip(services, services.addFile(file))).rejects.toMatchObject({ reason });

  expect(services.listUris()).toEqual([]);
});

test('keeps the recording for another attempt when the thumbnail cannot be written', async () => {
  const uri = services.addFile({ durationMs: 45_100 });
  services.videoEditor.createThumbnail.mockRejectedValue(new Error('ENOSPC'));

  await expect(prepareClip(services, uri)).rejects.toThrow('ENOSPC');

  expect(services.listUris()).toEqual([uri]);
});
