import { createModelClipServices } from '../../../tests/support/clip-services';
import { importClip, trimStoredClip } from './import-clip';

let services;
beforeEach(() => {
  services = createModelClipServices();
});

describe('importClip', () => {
  test('converts a clip within the limit without opening the trim editor', async () => {
    const clip = await importClip(
      services,
      services.addFile({ durationMs: 45_000, codec: 'hevc' }),
    );

    expect(services.videoEditor.openTrimEditor).not.toHaveBeenCalled();
    expect(services.files.get(clip.uri).codec).toBe('h264');
  });

  test('keeps only the selection of a longer video', async () => {
    const clip = await importClip(services, services.addFile({ durationMs: 600_000 }));

    expect(clip.durationMs).toBe(30_000);
    expect(services.listUris()).toEqual([clip.uri, clip.thumbnailUri]);
  });

  test('returns null and leaves no file when the trim editor is cancelled', async () => {
    services.videoEditor.openTrimEditor.mockResolvedValue(null);

    expect(await importClip(services, services.addFile({ durationMs: 60_000 }))).toBeNull();
    expect(services.listUris()).toEqual([]);
  });

  test('trims the overshoot that the conversion adds', async () => {
    services.videoEditor.convert.mockImplementation(async () =>
      services.addFile({ durationMs: 45_023 }),
    );

    const clip = await importClip(services, services.addFile({ durationMs: 45_000 }));

    expect(clip.durationMs).toBeLessThanOrEqual(45_000);
  });

  test('keeps HEVC that the device cannot convert', async () => {
    const uri = services.addFile({ durationMs: 10_000, codec: 'hevc' });
    services.videoEditor.convert.mockRejectedValue(new Error('No encoder'));

    expect(await importClip(services, uri)).toMatchObject({ uri });
  });

  test('keeps the original when the encoder falls back to an unsupported codec', async () => {
    const uri = services.addFile({ durationMs: 10_000 });
    services.videoEditor.convert.mockImplementation(async () =>
      services.addFile({ durationMs: 10_000, codec: null }),
    );

    const clip = await importClip(services, uri);

    expect(services.listUris()).toEqual([uri, clip.thumbnailUri]);
  });

  test('accepts another codec once it has been converted', async () => {
    const clip = await importClip(services, services.addFile({ durationMs: 10_000, codec: null }));

    expect(services.files.get(clip.uri).codec).toBe('h264');
  });

  test('refuses another codec that cannot be converted, and leaves no file', async () => {
    services.videoEditor.convert.mockRejectedValue(new Error('No decoder'));

    await expect(
      importClip(services, services.addFile({ durationMs: 10_000, codec: null })),
    ).rejects.toMatchObject({ reason: 'videoCodecUnsupported' });
    expect(services.listUris()).toEqual([]);
  });
});

describe('trimStoredClip', () => {
  test('leaves the stored clip in place', async () => {
    const storedUri = services.addFile({ durationMs: 40_000 });

    const clip = await trimStoredClip(services, storedUri);

    expect(services.listUris()).toEqual([storedUri, clip.uri, clip.thumbnailUri]);
  });

  test('refuses a result in an unsupported codec', async () => {
    const storedUri = services.addFile({ durationMs: 40_000 });
    services.videoEditor.openTrimEditor.mockImplementation(async () =>
      services.addFile({ durationMs: 10_000, codec: null }),
    );

    await expect(trimStoredClip(services, storedUri)).rejects.toMatchObject({
      reason: 'videoCodecUnsupported',
    });
    expect(services.listUris()).toEqual([storedUri]);
  });
});
