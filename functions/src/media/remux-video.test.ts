import { createMp4, getPacketMarker, replaceBoxTypes } from '../../../tests/support/synthetic-mp4';
import { remuxVideo } from './remux-video';

async function remuxToBuffer(options) {
  const { content } = await remuxVideo(await createMp4(options));
  return Buffer.from(await content.arrayBuffer());
}

describe('duration', () => {
  test.each([1_000, 45_000])('accepts %i ms', async (durationMs) => {
    expect(await remuxVideo(await createMp4({ durationMs }))).toMatchObject({ durationMs });
  });

  test('refuses 45,001 ms', async () => {
    const file = await createMp4({ durationMs: 45_001 });

    await expect(remuxVideo(file)).rejects.toThrow('Video exceeds 45 seconds');
  });

  test('refuses 999 ms', async () => {
    const file = await createMp4({ durationMs: 999 });

    await expect(remuxVideo(file)).rejects.toMatchObject({ reason: 'videoTooShort' });
  });

  test('is measured from the packets when the headers declare less', async () => {
    const file = await createMp4({ durationMs: 60_000, tracks: ['video'] });
    for (const header of ['mvhd', 'mdhd']) file.writeUInt32BE(1, file.indexOf(header) + 20);

    await expect(remuxVideo(file)).rejects.toMatchObject({ reason: 'videoTooLong' });
  });

  test.each([
    ['a MOV file', { container: 'mov' }],
    ['a fragmented file', { fastStart: 'fragmented' }],
    ['a file without sound', { tracks: ['video'] }],
  ])('is measured for %s', async (_description, options) => {
    expect(await remuxVideo(await createMp4(options))).toMatchObject({ durationMs: 3_000 });
  });
});

describe('output', () => {
  test('has its index before its media', async () => {
    const output = await remuxToBuffer({ fastStart: false });

    expect(output.indexOf('moov')).toBeLessThan(output.indexOf('mdat'));
  });

  test('keeps every packet of an untrimmed clip', async () => {
    const output = await remuxToBuffer({ durationMs: 3_000 });

    expect(output.toString('latin1').match(/<(video|audio) \d+>/g)).toHaveLength(60);
  });

  test('interleaves picture and sound, so playback can start before the download ends', async () => {
    const output = await remuxToBuffer({ durationMs: 10_000 });

    expect(output.indexOf(getPacketMarker('audio', 0))).toBeLessThan(
      output.indexOf(getPacketMarker('video', 2_000)),
    );
  });

  test('keeps the rotation and reports the rotated size', async () => {
    const output = await remuxToBuffer({ rotation: 90 });

    expect(await remuxVideo(output)).toMatchObject({ width: 960, height: 540 });
  });

  test('drops the location', async () => {
    const location = '+48.8584+002.2945/';
    expect((await createMp4({ location })).includes(location)).toBe(true);

    expect((await remuxToBuffer({ location })).includes(location)).toBe(false);
  });
});

describe('a clip trimmed by an edit list', () => {
  const trimmedClip = { durationMs: 60_000, hiddenStartMs: 2_500, visibleDurationMs: 5_000 };

  async function listMediaTimes(track) {
    const text = (await remuxToBuffer(trimmedClip)).toString('latin1');
    return [...text.matchAll(new RegExp(`<${track} (\\d+)>`, 'g'))].map(([, time]) => Number(time));
  }

  test('has the duration of its visible part', async () => {
    expect(await remuxVideo(await createMp4(trimmedClip))).toMatchObject({ durationMs: 5_000 });
  });

  test('keeps only the frames from the first visible key frame to the cut', async () => {
    const times = await listMediaTimes('video');

    expect([times[0], times.at(-1)]).toEqual([3_000, 7_400]);
  });

  test('keeps only the visible sound and one packet that primes the decoder', async () => {
    const times = await listMediaTimes('audio');

    expect([times[0], times.at(-1)]).toEqual([2_400, 7_400]);
  });

  test('is refused if its picture depends on the cut footage for too long', async () => {
    const file = await createMp4({ ...trimmedClip, keyFrameIntervalMs: 10_000 });

    await expect(remuxVideo(file)).rejects.toMatchObject({ reason: 'videoEditUnsupported' });
  });
});

describe('a clip with two edits', () => {
  /** The first edit shows 1 s from the start; the second shows 3 s from `secondStartMs`. */
  async function createTwoEditClip(secondStartMs) {
    // A delayed start makes the muxer write two entries.
    const file = await createMp4({ tracks: ['video'], hiddenStartMs: -1_000 });
    const mediaTimescale = file.readUInt32BE(file.indexOf('mdhd') + 16);
    file.writeInt32BE(0, file.indexOf('elst') + 16);
    file.writeInt32BE((secondStartMs * mediaTimescale) / 1000, file.indexOf('elst') + 28);
    return file;
  }

  beforeEach(() => jest.spyOn(console, 'warn').mockReturnValueOnce());

  test('is accepted if the second continues the first', async () => {
    expect(await remuxVideo(await createTwoEditClip(1_000))).toMatchObject({ durationMs: 3_000 });
  });

  test('is refused if footage is cut out between them', async () => {
    await expect(remuxVideo(await createTwoEditClip(2_000))).rejects.toMatchObject({
      reason: 'videoEditUnsupported',
    });
  });
});

describe('an unusable file is refused with its cause', () => {
  test.each([false, 'in-memory', 'fragmented'])('truncated, fastStart %s', async (fastStart) => {
    const file = await createMp4({ fastStart });

    await expect(remuxVideo(file.subarray(0, file.length * 0.7))).rejects.toMatchObject({
      reason: 'videoTruncated',
    });
  });

  test('audio only', async () => {
    const file = await createMp4({ tracks: ['audio'] });

    await expect(remuxVideo(file)).rejects.toMatchObject({ reason: 'videoAudioOnly' });
  });

  test.each([
    ['mp4v', /avc1|avcC/g, 'videoCodecUnsupported'],
    ['alac', /mp4a|esds/g, 'audioCodecUnsupported'],
  ])('the codec %s', async (replacement, pattern, reason) => {
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    const file = replaceBoxTypes(await createMp4(), pattern, replacement);

    await expect(remuxVideo(file)).rejects.toMatchObject({ reason });
  });

  test('not a video', async () => {
    await expect(remuxVideo(Buffer.from('Meeting notes for Monday'))).rejects.toMatchObject({
      reason: 'videoUnreadable',
    });
  });
});
