/** The facts about an MP4 or MOV container that mediabunny does not expose. */

interface Box {
  type: string;
  content: Buffer;
  isTruncated: boolean;
}

/** A span of a track's media that players show. */
export interface Edit {
  /** Null for an empty edit, which only delays what follows. */
  mediaStartSeconds: number | null;
  durationSeconds: number;
  rate: number;
}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;

function* readBoxes(bytes: Buffer): Generator<Box> {
  let offset = 0;
  while (offset + HEADER_BYTES <= bytes.length) {
    // Size 1 means that a 64-bit size follows, and size 0 that the box extends to the end.
    const shortSize = bytes.readUInt32BE(offset);
    const isLarge = shortSize === 1 && offset + LARGE_HEADER_BYTES <= bytes.length;
    const headerBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
    const size = isLarge
      ? Number(bytes.readBigUInt64BE(offset + HEADER_BYTES))
      : shortSize || bytes.length - offset;
    if (size < headerBytes) return;
    yield {
      type: bytes.toString('latin1', offset + 4, offset + HEADER_BYTES),
      content: bytes.subarray(offset + headerBytes, offset + size),
      isTruncated: offset + size > bytes.length,
    };
    offset += size;
  }
}

function* findBoxes(bytes: Buffer, [type, ...childTypes]: string[]): Generator<Buffer> {
  for (const box of readBoxes(bytes)) {
    if (box.type !== type) continue;
    yield* childTypes.length === 0 ? [box.content] : findBoxes(box.content, childTypes);
  }
}

function findBox(bytes: Buffer, ...path: string[]): Buffer | undefined {
  const [content] = findBoxes(bytes, path);
  return content;
}

/** The timescale of `mvhd` and `mdhd`, and the id of `tkhd`, follow two 32- or 64-bit dates. */
function readFieldAfterDates(header: Buffer | undefined): number {
  return header?.readUInt32BE(header[0] === 1 ? 20 : 12) ?? 0;
}

export function isContainerTruncated(file: Buffer): boolean {
  // Other boxes are not checked, because phones append trailers that are not boxes.
  for (const { type, isTruncated } of readBoxes(file)) {
    if (isTruncated && ['moov', 'moof', 'mdat'].includes(type)) return true;
  }
  // An interrupted recording has media but no index. A HEIF image has its index in `meta`.
  return Boolean(findBox(file, 'mdat')) && !findBox(file, 'moov') && !findBox(file, 'meta');
}

/** Returns no edits for a fragmented file, whose edit list predates its fragments. */
export function readEdits(file: Buffer, trackId: number): Edit[] {
  const track = [...findBoxes(file, ['moov', 'trak'])].find(
    (candidate) => readFieldAfterDates(findBox(candidate, 'tkhd')) === trackId,
  );
  const list = track && findBox(track, 'edts', 'elst');
  if (!list || findBox(file, 'moof')) return [];

  const movieTimescale = readFieldAfterDates(findBox(file, 'moov', 'mvhd'));
  const mediaTimescale = readFieldAfterDates(findBox(track, 'mdia', 'mdhd'));
  const timeBytes = list[0] === 1 ? 8 : 4;
  const entryBytes = 2 * timeBytes + 4;
  const readTime = (offset: number): number =>
    timeBytes === 8 ? Number(list.readBigInt64BE(offset)) : list.readInt32BE(offset);

  const entryCount = Math.min(list.readUInt32BE(4), Math.floor(list.length / entryBytes));
  return Array.from({ length: entryCount }, (_, index) => {
    const offset = 8 + index * entryBytes;
    const mediaTime = readTime(offset + timeBytes);
    return {
      mediaStartSeconds: mediaTime === -1 ? null : mediaTime / mediaTimescale,
      durationSeconds: readTime(offset) / movieTimescale,
      rate: list.readInt32BE(offset + 2 * timeBytes) / 0x10000,
    };
  });
}
